import type { AnswerResult, Checklist, ChecklistItem, Finding } from '@audit/contracts';

export type FindingGap = 'title' | 'level' | 'category' | 'regulation';

export type CloseBlocker =
  | Readonly<{ kind: 'unanswered' | 'needs_finding'; item: ChecklistItem }>
  | Readonly<{ kind: 'incomplete_finding'; finding: Finding; gaps: readonly FindingGap[] }>;

export function itemsOf(checklist: Pick<Checklist, 'sections'>): ChecklistItem[] {
  return checklist.sections.flatMap((section) => section.items);
}

/** A reference that was typed counts as a regulation, so closing is never stuck offline. */
export function findingGaps(finding: Finding): FindingGap[] {
  const has: Record<FindingGap, unknown> = {
    title: finding.title.trim(),
    level: finding.level,
    category: finding.categoryId,
    regulation: finding.regulationId ?? finding.citations[0],
  };
  return (Object.keys(has) as FindingGap[]).filter((gap) => !has[gap]);
}

/** Everything that stands in the way of "Close audit": items in their order, then findings. */
export function closeBlockers(
  items: readonly ChecklistItem[],
  resultsByItem: ReadonlyMap<string, AnswerResult | null>,
  findings: readonly Finding[],
): CloseBlocker[] {
  const covered = new Set(findings.flatMap((finding) => finding.itemIds));
  const blockers: CloseBlocker[] = [];
  for (const item of items) {
    const result = resultsByItem.get(item.id);
    if (!result) blockers.push({ kind: 'unanswered', item });
    else if (result === 'non_compliant' && !covered.has(item.id)) {
      blockers.push({ kind: 'needs_finding', item });
    }
  }
  for (const finding of findings) {
    const gaps = findingGaps(finding);
    if (gaps.length > 0) blockers.push({ kind: 'incomplete_finding', finding, gaps });
  }
  return blockers;
}

/** "a level, a category and a regulation" */
export function describeGaps(gaps: readonly FindingGap[]): string {
  return gaps
    .map((gap) => `a ${gap}`)
    .join(', ')
    .replace(/, (?!.*, )/, ' and ');
}

export function describeBlocker(blocker: CloseBlocker): string {
  if (blocker.kind === 'incomplete_finding') {
    return `Finding ${blocker.finding.number} needs ${describeGaps(blocker.gaps)}.`;
  }
  return blocker.kind === 'unanswered'
    ? `Item ${blocker.item.number} is unanswered.`
    : `Item ${blocker.item.number} is non-compliant and has no finding.`;
}

/** One line for a refusal: the first blocker, and how many follow. */
export function describeBlockers([first, ...others]: readonly CloseBlocker[]): string {
  const rest = others.length > 0 ? ` ${others.length} more to settle.` : '';
  return first ? describeBlocker(first) + rest : '';
}
