import { romanValue } from './numerals.ts';
import { formalReading, plainReading, withoutCode, type ReferenceRules } from './readings.ts';
import { looseSegments, tidy } from './segments.ts';

/** Text that sorts as the issuer does when compared character by character. */
export function referenceSortKey(standard: ReferenceRules, reference: string): string {
  const text = tidy(reference);
  const { order, paragraph, companion } =
    formalReading(standard, text) ??
    // A bare chapter, such as IX, is a reference only once its standard is known.
    formalReading(standard, `${standard.code} ${text}`) ??
    plainReading(standard, text);
  const rule = looseSegments(withoutCode(standard, order)).map((segment) =>
    segment.replace(/\d+/g, sortable),
  );
  const within = companion
    ? ['1', paragraphKey(companion.about), sortable(companion.rank), sortable(companion.number)]
    : ['0', paragraphKey(paragraph ?? '')];
  // A field ends in a lower character than a segment does, so what is shorter comes first.
  return [rule.join('!'), ...within].join(' ');
}

function sortable(number: string | number): string {
  return String(number).padStart(9, '0');
}

function paragraphKey(path: string): string {
  let underLetter = false;
  const markers = (path.toLowerCase().match(/\d+|[a-z]+/g) ?? []).map((marker) => {
    if (/\d/.test(marker)) return sortable(marker);
    // (i) is a letter at the first lettered level, and a numeral below it.
    const numeral = underLetter ? romanValue(marker) : undefined;
    underLetter = true;
    return numeral ? sortable(numeral) : `${marker.length}${marker}`;
  });
  return markers.join('!');
}

/** A sorted copy, by segment and never as text or decimals. Equal references keep their order. */
export function sortByReference<Entry extends Readonly<{ reference: string }>>(
  standard: ReferenceRules,
  entries: readonly Entry[],
): Entry[] {
  return entries
    .map((entry) => ({ entry, key: referenceSortKey(standard, entry.reference) }))
    .sort((a, b) => (a.key < b.key ? -1 : Number(a.key > b.key)))
    .map(({ entry }) => entry);
}
