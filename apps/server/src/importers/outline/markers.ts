/** One way to count a marker: "(i)" is the ninth letter or the first numeral. */
export type Count = Readonly<{
  /** Markers of one list share it. */
  style: string;
  value: number;
  /** Put in after `value` by an amendment, as (1a) or (ca) is. */
  isInserted?: boolean;
}>;

export type Marker = Readonly<{
  label: string;
  counts: readonly Count[];
  /** Written `.1` in a path, where others are written `(1)`. */
  isDotted: boolean;
  /** All the numbers of one that spells its whole path, as 2.1.6 does. */
  numbers?: readonly number[];
  /** What it costs to take it for ordinary text; absent where it can be nothing but a marker. */
  doubt?: number;
}>;

export const NUMBERED = 'number.';

const LABEL = '\\d{1,3}(?:[a-z]|\\.\\d{1,2})?|[a-z](?:[.-]\\d)?|[a-z]{2,7}';
const BRACKETED = new RegExp(`^\\( ?(${LABEL}) ?\\) ?`, 'i');
const UNBRACKETED = /^(\d{1,3}|[a-z]|[ivx]{2,6})([.)]) /i;
const DOTTED = /^\.(\d{1,3})(?![\d.]) ?/;
/** An appendix puts its own name first, as in G135.2.1. */
const DECIMAL = /^(?:[A-Z]\d{1,3}\.)?([1-9]\d{0,2}(?:\.\d{1,3}){0,7})\.? (?=(.))/;
/** A heading, then the first marker of the next level: "Airframe ratings. (1) Class 1". */
const RUN_IN = /^.{1,200}?[.:—–] ?(?=\((?:1|i|a|A)\)[ (])/;
const ROMAN = /^(?=.)(xc|xl|l?x{0,3})(ix|iv|v?i{0,3})$/;
const DIGITS: Record<string, number> = { i: 1, v: 5, x: 10, l: 50, c: 100 };

function romanValue(numeral: string): number {
  const digits = [...numeral].map((digit) => DIGITS[digit] ?? 0);
  return digits.reduce(
    (sum, digit, at) => sum + (digit < (digits[at + 1] ?? 0) ? -digit : digit),
    0,
  );
}

function countsOf(label: string, shape: string): Count[] {
  if (/^\d/.test(label)) {
    return [{ style: `number${shape}`, value: parseInt(label), isInserted: /\D/.test(label) }];
  }
  const lower = label.toLowerCase();
  if (label !== lower && label !== label.toUpperCase()) return [];
  const style = `${label === lower ? 'small' : 'capital'}${shape}`;
  const letter = lower.charCodeAt(0) - 96;
  const counts: Count[] = [];
  // After (z) come (aa) and (bb).
  if (/^(.)\1{0,2}$/.test(lower)) counts.push({ style, value: letter + 26 * (lower.length - 1) });
  if (/^[a-z](?:[a-z]|[.-]\d)$/.test(label))
    counts.push({ style, value: letter, isInserted: true });
  if (ROMAN.test(lower)) counts.push({ style: `roman ${style}`, value: romanValue(lower) });
  return counts;
}

function firstUnbracketed(text: string): [marker: Marker, length: number] | null {
  const dotted = DOTTED.exec(text);
  if (dotted?.[1]) {
    const counts = countsOf(dotted[1], ' dotted');
    return [{ label: dotted[1], counts, isDotted: true, doubt: 4 }, dotted[0].length];
  }
  const [whole, label, shape] = UNBRACKETED.exec(text) ?? [];
  if (whole && label && shape) {
    return [{ label, counts: countsOf(label, shape), isDotted: false, doubt: 3.5 }, whole.length];
  }
  const [all, digits, next = ''] = DECIMAL.exec(text) ?? [];
  if (!all || !digits) return null;
  const numbers = digits.replace(/\.0$/, '').split('.').map(Number);
  // "24 m in length" opens no paragraph, and "2 Water supply" may.
  if (numbers.length === 1 && !/[\p{Lu}"“‘]/u.test(next)) return null;
  const doubt = numbers.length === 1 ? 0.9 : 2.5;
  return [{ label: digits, counts: [], isDotted: true, numbers, doubt }, all.length];
}

/** The markers that a line opens with, outermost first. Italic ones are a level of their own. */
export function markersOf(line: string, isItalic = false): Marker[] {
  const [first, length = 0] = firstUnbracketed(line) ?? [];
  const markers = first ? [first] : [];
  let rest = line.slice(length);
  while (markers.length < 6) {
    const heading = markers.length > 0 && !BRACKETED.test(rest) ? RUN_IN.exec(rest)?.[0] : '';
    const [whole, label] = BRACKETED.exec(rest.slice(heading?.length)) ?? [];
    if (!whole || !label) break;
    const counts = countsOf(label, isItalic && markers.length === 0 ? '(italic)' : '()');
    if (counts.length === 0) break;
    // A list within a sentence counts only if the next lines carry it on.
    const doubt = heading ? 0.9 : counts.every((count) => count.isInserted) ? 4 : undefined;
    markers.push({ label, counts, isDotted: false, doubt });
    rest = rest.slice((heading?.length ?? 0) + whole.length);
  }
  return markers;
}
