import type { PlacedMark } from '../../db/repositories/answerMarks.ts';

/** The answers of a checklist by position, with counts that one more answer updates at no cost. */
export type Tally = Readonly<{
  marks: ReadonlyMap<number, PlacedMark>;
  /** In one section, or in all of them. */
  answered(sectionId?: string): number;
  /** Null takes the item's answer away. */
  set(position: number, mark: PlacedMark | null): void;
}>;

export function tallyOf(initial: readonly PlacedMark[]): Tally {
  const marks = new Map<number, PlacedMark>();
  const counts = new Map<string | undefined, number>();

  function count(mark: PlacedMark | null | undefined, step: number): void {
    if (!mark?.result) return;
    for (const key of [mark.sectionId, undefined]) counts.set(key, (counts.get(key) ?? 0) + step);
  }

  function set(position: number, mark: PlacedMark | null): void {
    count(marks.get(position), -1);
    count(mark, 1);
    if (mark) marks.set(position, mark);
    else marks.delete(position);
  }

  for (const mark of initial) set(mark.position, mark);
  return { marks, set, answered: (sectionId) => counts.get(sectionId) ?? 0 };
}
