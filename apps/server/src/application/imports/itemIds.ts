import type { ChecklistItem } from '@audit/contracts';

import { derivedId, nameKey } from './ids.ts';

export type DraftItem = Omit<ChecklistItem, 'id' | 'regulationId'> & Readonly<{ section: string }>;
type Earlier = DraftItem & Readonly<{ id: string }>;

/** What is known of an item whose wording is in only one of the two versions. */
type Traits = Readonly<{
  at: number;
  words: Set<string>;
  cited: string;
  number: string;
  follows: string;
}>;

/** A trait that more items share than this tells none of them apart. */
const MOST_SHARING = 12;
const ENOUGH_LIKENESS = 0.6;

const citedBy = ({ citations }: DraftItem): string =>
  citations.map(({ reference }) => reference).join('\n');

function likeness(a: Traits, b: Traits): number {
  const shared = [...a.words].filter((word) => b.words.has(word)).length;
  const wording = (2 * shared) / (a.words.size + b.words.size || 1);
  const sameCited = a.cited ? 0.45 : 0.2;
  return (
    wording +
    (a.cited === b.cited ? sameCited : -0.1) +
    (a.number && a.number === b.number ? 0.25 : 0) +
    (a.follows === b.follows ? 0.2 : 0)
  );
}

/** `idAt` gives the ids that are already paired; an unpaired item is placed by the last of them above it. */
function unpaired(items: readonly DraftItem[], idAt: (at: number) => string | undefined): Traits[] {
  let [anchor, distance] = ['', 0];
  return items.flatMap((item, at) => {
    const id = idAt(at);
    [anchor, distance] = id ? [id, 0] : [anchor, distance + 1];
    if (id) return [];
    const words = new Set(
      nameKey(item.question)
        .split(' ')
        .filter((word) => word.length > 3 || /\d/.test(word)),
    );
    return {
      at,
      words,
      cited: citedBy(item),
      number: item.number,
      follows: `${anchor} ${distance}`,
    };
  });
}

function likeliestPairs(
  before: readonly Traits[],
  after: readonly Traits[],
): [was: number, is: number][] {
  const keysOf = ({ words, cited, number, follows }: Traits): string[] => [
    ...words,
    `§${cited}`,
    `#${number}`,
    `^${follows}`,
  ];
  const sharing = Map.groupBy(
    before.flatMap((old) => keysOf(old).map((key) => ({ key, old }))),
    ({ key }) => key,
  );
  const pairs = after.flatMap((item) => {
    const groups = keysOf(item).map((key) => sharing.get(key) ?? []);
    const candidates = new Set(
      groups.flatMap((group) => (group.length > MOST_SHARING ? [] : group.map(({ old }) => old))),
    );
    return [...candidates]
      .map((old) => ({ was: old.at, is: item.at, score: likeness(old, item) }))
      .filter(({ score }) => score >= ENOUGH_LIKENESS);
  });
  return pairs.sort((a, b) => b.score - a.score).map(({ was, is }) => [was, is]);
}

/**
 * An item takes over the id of the one that it was in the version before: first by the same
 * wording, wherever it now stands, then by likeness in wording, citations, number and place.
 */
export function itemIds(
  checklistId: string,
  items: readonly DraftItem[],
  earlier: readonly Earlier[],
): string[] {
  const ids: (string | undefined)[] = items.map(() => undefined);
  const taken = new Set<string>();
  const pair = (at: number, old: Earlier | undefined): void => {
    if (!old || ids[at] || taken.has(old.id)) return;
    ids[at] = old.id;
    taken.add(old.id);
  };

  const wordings = new Map([...earlier, ...items].map((item) => [item, nameKey(item.question)]));
  for (const context of [
    (item: DraftItem) => [item.section, citedBy(item), item.number],
    (item: DraftItem) => [item.section, citedBy(item)],
    (item: DraftItem) => [item.section],
    () => [],
  ]) {
    const keyOf = (item: DraftItem): string =>
      JSON.stringify([wordings.get(item), ...context(item)]);
    const free = Map.groupBy(earlier.filter(({ id }) => !taken.has(id)).reverse(), keyOf);
    items.forEach((item, at) => ids[at] ?? pair(at, free.get(keyOf(item))?.pop()));
  }
  const before = unpaired(earlier, (at) => [earlier[at]?.id].find((id) => id && taken.has(id)));
  for (const [was, is] of likeliestPairs(
    before,
    unpaired(items, (at) => ids[at]),
  ))
    pair(is, earlier[was]);

  const used = new Set(earlier.map(({ id }) => id));
  const repeats = new Map<string, number>();
  return items.map(({ section, question }, at) => {
    let id = ids[at];
    if (id) return id;
    const base = derivedId(checklistId, section, question);
    do {
      const count = repeats.get(base) ?? 0;
      repeats.set(base, count + 1);
      id = count === 0 ? base : `${base}-${count}`;
    } while (used.has(id));
    return id;
  });
}
