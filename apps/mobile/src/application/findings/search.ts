import type { Finding } from '@audit/contracts';
import { fold } from '@audit/domain';

import type { ListedFinding } from './auditFindings.ts';

// Entries are immutable, so each is folded once however much is typed.
const foldedTexts = new WeakMap<object, string>();

/** The entries that hold every typed word, whatever its case and accents. */
export function matching<Entry extends object>(
  entries: readonly Entry[],
  typed: string,
  textOf: (entry: Entry) => string,
): readonly Entry[] {
  const words = fold(typed).split(/\s+/).filter(Boolean);
  if (words.length === 0) return entries;
  return entries.filter((entry) => {
    const text = foldedTexts.get(entry) ?? fold(textOf(entry));
    foldedTexts.set(entry, text);
    return words.every((word) => text.includes(word));
  });
}

function wordsOf({ finding, itemNumbers, ...named }: ListedFinding): string {
  const { number, title, evidence, description, citations, serverWorkflowId } = finding;
  const written = [number, title, evidence, description, serverWorkflowId];
  const labels = [named.level, named.category, named.department, named.location, named.author];
  const references = citations.map(({ reference }) => reference);
  return [...written, ...labels, ...references, ...itemNumbers].join('\n');
}

export function searchFindings(
  findings: readonly ListedFinding[],
  typed: string,
): readonly ListedFinding[] {
  return matching(findings, typed, wordsOf);
}

/** Those that cite one of the same regulations first, then the latest. */
export function linkCandidates(findings: readonly ListedFinding[], to: Finding): ListedFinding[] {
  const cited = new Set(to.citations.flatMap(({ regulationId }) => regulationId ?? []));
  const rank = ({ finding }: ListedFinding): number =>
    Number(finding.citations.some(({ regulationId }) => cited.has(regulationId ?? '')));
  const time = ({ finding }: ListedFinding): number => Date.parse(finding.updatedAt);
  return [...findings].sort((a, b) => rank(b) - rank(a) || time(b) - time(a));
}
