import type { Finding, Standard } from '@audit/contracts';

import { isBeyondPeriod } from '../regulations/dueDays.ts';
import { fold } from '../regulations/folding.ts';
import { isSubmitted } from './findings.ts';
import { formatDay, localDay } from './formats.ts';

export type FindingHint = Readonly<{
  kind:
    | 'no_evidence'
    | 'no_statement'
    | 'no_department'
    | 'likely_duplicate'
    | 'due_beyond_period'
    | 'due_passed';
  /** A sentence that stands beneath the finding's number or title. */
  message: string;
}>;

type Comparable = Pick<Finding, 'id' | 'number' | 'title' | 'itemIds'>;
export type TwinOf = (finding: Comparable) => Comparable | null;

const FILLERS = new Set('a an the is are was were of in on at for to and'.split(' '));

/** The same for titles that differ only in case, punctuation, word order, plurals or fillers. */
function titleKey(title: string): string {
  const words = fold(title)
    .split(/[\s,;:!?()"']+|\.(?!\d)/)
    .filter((word) => word && !FILLERS.has(word))
    .map((word) => word.replace(/(...)s$/, '$1'));
  return [...new Set(words)].sort().join(' ');
}

function keysOf({ title, itemIds }: Comparable): string[] {
  const words = titleKey(title);
  return [...(words ? [`title ${words}`] : []), ...itemIds.map((id) => `item ${id}`)];
}

/** Finds another of the findings with the same title or the same item, without comparing pairs. */
export function twinsAmong(findings: readonly Comparable[]): TwinOf {
  // Two holders are enough: at least one of them is not the finding that asks.
  const holders = new Map<string, Comparable[]>();
  for (const finding of findings) {
    for (const key of keysOf(finding)) {
      holders.set(key, [...(holders.get(key) ?? []), finding].slice(0, 2));
    }
  }
  return (finding) =>
    keysOf(finding)
      .flatMap((key) => holders.get(key) ?? [])
      .find(({ id }) => id !== finding.id) ?? null;
}

export type HintContext = Readonly<{
  /** Those whose periods apply to the finding. */
  standards: readonly Pick<Standard, 'periods'>[];
  twinOf: TwinOf;
  today: string;
}>;

/** What would make a finding harder to dispute. No hint blocks saving, closing or submitting. */
export function findingHints(finding: Finding, context: HintContext): FindingHint[] {
  if (isSubmitted(finding)) return [];
  const { proposedDue: due, level } = finding;
  const twin = context.twinOf(finding);
  const hints: FindingHint[] = [];
  if (!finding.evidence.trim() && finding.photoIds.length === 0) {
    hints.push({ kind: 'no_evidence', message: 'No evidence or photo is recorded.' });
  }
  if (!finding.description.trim()) {
    hints.push({ kind: 'no_statement', message: 'No statement is written.' });
  }
  if (!finding.departmentId) {
    hints.push({ kind: 'no_department', message: 'No department is responsible.' });
  }
  if (twin) {
    hints.push({ kind: 'likely_duplicate', message: `May duplicate finding ${twin.number}.` });
  }
  if (due && due < context.today) {
    hints.push({ kind: 'due_passed', message: `The due date, ${formatDay(due)}, has passed.` });
  } else if (
    due &&
    isBeyondPeriod(due, level, context.standards, localDay(Date.parse(finding.updatedAt)))
  ) {
    const message = 'The due date is beyond the period for this level.';
    hints.push({ kind: 'due_beyond_period', message });
  }
  return hints;
}
