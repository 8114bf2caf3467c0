import { LEVELS, type Finding, type Level, type Standard } from '@audit/contracts';

import { levelWord, wordingStandard } from '../regulations/standards.ts';
import type { Progress } from './progress.ts';

type Graded = Pick<Finding, 'level' | 'citations'>;

export type LevelCount = Readonly<{ level: Level; word: string; count: number }>;

/**
 * Findings by level, in the words of each one's first citation, so a level can have several rows.
 * A level with no findings has one, in the words of the audit's own standard.
 */
export function levelCounts(
  findings: readonly Graded[],
  standards: readonly Standard[],
  ownStandardId: string | undefined,
): LevelCount[] {
  const own = standards.find(({ id }) => id === ownStandardId);
  return LEVELS.flatMap((level) => {
    const counts = new Map<string, number>();
    for (const { citations } of findings.filter((finding) => finding.level === level)) {
      const word = levelWord(wordingStandard(standards, citations), level);
      counts.set(word, (counts.get(word) ?? 0) + 1);
    }
    if (counts.size === 0) counts.set(levelWord(own, level), 0);
    return [...counts].map(([word, count]) => ({ level, word, count }));
  });
}

export type StandardTally = Progress & Readonly<{ standardId: string; findings: number }>;

/** An item or finding counts for each standard that it cites, or else for the audit's first. */
export function standardsCounted(
  cited: readonly string[],
  ofAudit: readonly string[],
): Set<string> {
  return new Set(cited.length > 0 ? cited : ofAudit.slice(0, 1));
}

export function standardTallies(
  standardIds: readonly string[],
  items: readonly Readonly<{ standardIds: readonly string[]; isAnswered: boolean }>[],
  findings: readonly Graded[],
): StandardTally[] {
  const blank = { answered: 0, total: 0, findings: 0 };
  const tallies = new Map(standardIds.map((id) => [id, { ...blank }]));
  function count(cited: readonly string[], field: keyof typeof blank): void {
    for (const id of standardsCounted(cited, standardIds)) {
      const tally = tallies.get(id) ?? { ...blank };
      tally[field] += 1;
      tallies.set(id, tally);
    }
  }
  for (const item of items) {
    count(item.standardIds, 'total');
    if (item.isAnswered) count(item.standardIds, 'answered');
  }
  for (const { citations } of findings) {
    count(
      citations.map(({ standardId }) => standardId),
      'findings',
    );
  }
  return [...tallies]
    .map(([standardId, tally]) => ({ standardId, ...tally }))
    .filter((tally) => tally.total + tally.findings > 0);
}
