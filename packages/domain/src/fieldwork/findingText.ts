import { LIMITS, type Audit, type Citation, type Finding, type Level } from '@audit/contracts';

import { referenceList } from '../regulations/citations.ts';
import { counted } from './counted.ts';
import { formatDay } from './formats.ts';
import { FINDING_STATE_WORDS } from './words.ts';

/** A finding with the words that its ids stand for. */
export type WordedFinding = Readonly<{
  finding: Finding;
  /** In the words of its first citation's standard. */
  level: string | null;
  category: string | null;
  department: string | null;
  location: string | null;
  author: string;
  /** Those that this device can number: none while the audit is not downloaded. */
  itemNumbers: readonly string[];
}>;

function clipped(text: string, limit: number): string {
  const characters = Array.from(text);
  if (characters.length <= limit) return text;
  const kept = characters.slice(0, limit - 1).join('');
  return `${kept.replace(/\s+\S{0,20}$/, '')}…`;
}

/** A valid title for a finding about a checklist question or an object inspected. */
export function proposedTitle(subject: string, level: Level): string {
  const lead = level === 'observation' ? 'Observed' : 'Not met';
  return clipped(`${lead}: ${subject.trim().replace(/\s+/g, ' ')}`, LIMITS.title);
}

export type CitedText = Readonly<{ citation: Citation; text: string }>;

/** The cited texts, each under its reference where there are several, then the auditor's own. */
export function joinRequirement(cited: readonly CitedText[], own: string): string {
  const blocks = cited
    .filter(({ text }) => text)
    .map(({ citation, text }) => (cited.length > 1 ? `${citation.reference}\n${text}` : text));
  return [clipped(blocks.join('\n\n'), LIMITS.requirement), own].filter(Boolean).join('\n\n');
}

/** Undoes `joinRequirement`. A frozen text that the citations do not give is kept whole. */
export function splitRequirement(
  requirement: string,
  cited: readonly CitedText[],
): Readonly<{ cited: readonly CitedText[]; own: string }> {
  const own = requirement.slice(joinRequirement(cited, '').length).replace(/^\n\n/, '');
  return joinRequirement(cited, own) === requirement
    ? { cited, own }
    : { cited: cited.map(({ citation }) => ({ citation, text: '' })), own: requirement };
}

/** The short facts that a finding has, in the order in which they are read. */
export function findingFacts(worded: WordedFinding): (readonly [name: string, value: string])[] {
  const { finding, itemNumbers } = worded;
  const facts = [
    [itemNumbers.length > 1 ? 'Items' : 'Item', itemNumbers.join(', ')],
    ['Category', worded.category],
    ['Department', worded.department],
    ['Location', worded.location],
    ['Due', finding.proposedDue && formatDay(finding.proposedDue)],
    ['Corrected on the spot', finding.correctedOnSpot && 'Yes'],
    ['Repeat finding', finding.repeat && 'Yes'],
    ['Raised by', worded.author],
    ['Workflow', finding.serverWorkflowId],
  ] as const;
  return facts.flatMap(([name, value]) => (value ? [[name, value] as const] : []));
}

/** Plain text for a message or an e-mail, which reads on its own. */
export function findingAsText(worded: WordedFinding, audit: Pick<Audit, 'title' | 'site'>): string {
  const { finding, level } = worded;
  const references = referenceList(finding.citations);
  const part = (name: string, ...lines: string[]): string[] =>
    lines.some((line) => line.trim()) ? [name, ...lines] : [];
  const photos = finding.photoIds.length;
  const blocks = [
    [
      `Finding ${finding.number}: ${finding.title}`,
      [level, FINDING_STATE_WORDS[finding.state]].filter(Boolean).join(' · '),
      [audit.title, audit.site].filter(Boolean).join(', '),
    ],
    part('REQUIREMENT', references, finding.requirement),
    part('EVIDENCE', finding.evidence, photos > 0 ? `${counted(photos, 'photo')} on record.` : ''),
    part('STATEMENT', finding.description),
    findingFacts(worded).map(([name, value]) => `${name}: ${value}`),
  ];
  return blocks
    .map((lines) => lines.filter(Boolean).join('\n'))
    .filter(Boolean)
    .join('\n\n');
}
