import type { ReferenceForm } from '@audit/contracts';

import { romanNumeral, romanValue } from './numerals.ts';

/** What a slot holds, as the issuer writes it and as it sorts. */
type Value = Readonly<{ written: string; order?: string }>;
type Slot = Readonly<{ pattern: string; read: (typed: string) => Value | null }>;

export type FormMatch = Readonly<{
  reference: string;
  documentName: string;
  /** The reference with its Roman numerals as numbers. */
  order: string;
  /** What follows the reference. */
  rest: string;
}>;

/** `takesLetter` says whether a letter straight after a number belongs to it, as in I/12A. */
export type FormReader = (typed: string, takesLetter: boolean) => FormMatch | null;

const GAP = '[ .,:/§_-]{0,4}';
const END = '(?!\\d)';

function slot(pattern: string, write = (typed: string) => typed.toUpperCase()): Slot {
  return { pattern, read: (typed) => ({ written: write(typed) }) };
}

const dotted = (typed: string): string => typed.toUpperCase().replace(/[ .]+/g, '.');

function roman(highest: number): Slot {
  return {
    pattern: `(?:[ivx]{1,6}(?![ivx])|\\d{1,2}${END})(?:-\\d${END})?`,
    read(typed) {
      const [main = '', sub] = typed.split('-');
      const value = romanValue(main) ?? Number(main);
      if (!(value >= 1 && value <= highest)) return null;
      const written = romanNumeral(value) + (sub ? `-${sub}` : '');
      return { written, order: `${value}.${sub ?? 0}` };
    },
  };
}

/** The pattern of a literal, in which a full stop stands for any gap. */
function literal(word: string): string {
  return word.replace(/\.|\b\/\b/g, GAP) + (/\d$/.test(word) ? END : '');
}

function anyOf(words: readonly string[]): string {
  const longestFirst = [...words].sort((a, b) => b.length - a.length);
  return `(?:${longestFirst.map(literal).join('|')})`;
}

function slotOf(kind: string, letter: string): Slot {
  const limit = /^roman(\d*)$/.exec(kind)?.[1];
  if (limit !== undefined) return roman(Math.min(Number(limit || 39), 39));
  switch (kind) {
    case 'number':
      return slot(`\\d{1,6}${END}`);
    case 'serial':
      return slot(`\\d{3,6}${END}`);
    case 'year':
      return slot(`(?:19|20)\\d\\d${END}`);
    case 'padded':
      return slot(`\\d{1,4}${END}${letter}`, (typed) =>
        typed.toUpperCase().replace(/\d+/, (digits) => digits.padStart(3, '0')),
      );
    case 'section':
      return slot(`\\d{1,5}${END}(?:-\\d{1,4}${END})?${letter}`);
    case 'decimal':
      return slot(`\\d{1,5}${END}(?:\\.\\d{1,3}${END}){0,2}`);
    case 'clause':
      return slot(`[12]?\\d${END}(?:[. ]\\d{1,3}${END}){0,8}`, dotted);
    case 'letters':
      return slot('\\b[a-z]{1,6}(?:[. ][a-z]{1,6}){0,3}(?![a-z])', dotted);
  }
  const words = kind.split('|');
  const squashed = (word: string): string => word.replace(/[^a-z\d]/gi, '').toUpperCase();
  const spellings = new Map(words.map((word) => [squashed(word), word]));
  return slot(anyOf(words), (typed) => spellings.get(squashed(typed)) ?? typed);
}

function compile(form: ReferenceForm, letter: string): (typed: string) => FormMatch | null {
  const slots: [name: string, slot: Slot][] = [];
  const pieces = form.typed.split(' ').map((piece) => {
    const [, name, kind] = /^\{(\w+):(.+)\}$/.exec(piece) ?? [];
    if (name && kind) {
      const named = slotOf(kind, letter);
      slots.push([name, named]);
      return `${GAP}(${named.pattern})`;
    }
    const words = GAP + anyOf(piece.replace(/\?$/, '').split('|'));
    return piece.endsWith('?') ? `(?:${words})?` : words;
  });
  const pattern = new RegExp(`^${pieces.join('')}`, 'i');

  return (typed) => {
    const match = pattern.exec(typed);
    if (!match) return null;
    const values = new Map<string, Value>();
    for (const [index, [name, { read }]] of slots.entries()) {
      const value = read(match[index + 1] ?? '');
      if (!value) return null;
      values.set(`{${name}}`, value);
    }
    const fill = (template: string, field: keyof Value): string =>
      template.replace(
        /\{\w+\}/g,
        (name) => values.get(name)?.[field] ?? values.get(name)?.written ?? name,
      );
    return {
      reference: fill(form.written, 'written'),
      documentName: fill(form.document, 'written'),
      order: fill(form.written, 'order'),
      rest: typed.slice(match[0].length),
    };
  };
}

export function formReader(form: ReferenceForm): FormReader {
  const [withLetter, without] = [compile(form, '(?:[a-z](?![a-z\\d]))?'), compile(form, '')];
  return (typed, takesLetter) => (takesLetter ? withLetter : without)(typed);
}
