import type { ChecklistItem } from '@audit/contracts';

import { fold } from '../regulations/folding.ts';
import {
  recogniseReference,
  shownReference,
  type ReferenceRules,
} from '../regulations/readings.ts';
import { segmentsOf } from '../regulations/segments.ts';

type Searchable = Pick<ChecklistItem, 'number' | 'question' | 'guidance' | 'citations'>;

/** Dots on both sides, so that a plain `includes` matches whole segments. */
function keyOf(reference: string): string {
  const segments = segmentsOf(reference).flatMap((segment) => segment.split(/(?<=\d)(?=[a-z])/));
  return `.${segments.join('.')}.`;
}

/**
 * Finds items by number, by a reference in any spelling, or by words in any order, and keeps their
 * order. What is typed may stop short, unless it is exactly an item's number.
 */
export function itemSearch<Item extends Searchable>(
  items: readonly Item[],
  standards: readonly ReferenceRules[],
): (typed: string) => Item[] {
  const entries = items.map((item) => ({
    item,
    number: keyOf(item.number),
    references: item.citations.map(({ reference }) => keyOf(reference)).join(' '),
    words: fold(`${item.question} ${item.guidance}`),
  }));
  return (typed) => {
    const key = keyOf(typed);
    const isNumber = entries.some(({ number }) => number.startsWith(key));
    const keys = [typed, ...recogniseReference(typed, standards).map(shownReference)]
      .map(keyOf)
      .filter((candidate) => candidate !== '..');
    const whole = entries.filter(
      ({ number, references }) =>
        number.startsWith(key) || keys.some((candidate) => references.includes(candidate)),
    );
    if (isNumber) return whole.map(({ item }) => item);
    const words = fold(typed).split(' ').filter(Boolean);
    const begun = whole.length === 0 && key !== '..' ? key.slice(0, -1) : null;
    const matched = new Set(whole);
    return entries
      .filter(
        (entry) =>
          matched.has(entry) ||
          (begun !== null && entry.references.includes(begun)) ||
          words.every((word) => entry.words.includes(word)),
      )
      .map(({ item }) => item);
  };
}
