import type { Answer, AnswerResult } from '@audit/contracts';

import { differingVersions } from './answers.ts';

/** As much of an answer as progress and filters need. */
export type AnswerMark = Pick<Answer, 'result' | 'authorId'> & Readonly<{ differs: boolean }>;

export type ItemFilter = AnswerResult | 'unanswered' | 'mine' | 'differ';

export function markOf(answer: Answer): AnswerMark {
  const { result, authorId } = answer;
  return { result, authorId, differs: differingVersions(answer).length > 0 };
}

export function passesFilter(
  filter: ItemFilter,
  mark: AnswerMark | undefined,
  userId: string,
): boolean {
  if (filter === 'unanswered') return !mark?.result;
  if (filter === 'mine') return mark?.authorId === userId && mark.result !== null;
  if (filter === 'differ') return mark?.differs === true;
  return mark?.result === filter;
}

/** The first unanswered position after `from`, going on from the top. It is `from` last of all. */
export function nextUnanswered(
  marks: ReadonlyMap<number, AnswerMark>,
  total: number,
  from = -1,
): number | null {
  for (let step = 1; step <= total; step++) {
    const position = (from + step) % total;
    if (!marks.get(position)?.result) return position;
  }
  return null;
}
