import type { ReferenceStyle, Standard } from '@audit/contracts';

import { formReader, type FormReader } from './forms.ts';
import { segmentsOf, tidy } from './segments.ts';

/** One way to understand what was typed. It says nothing of whether the regulation exists. */
export type Reading = Readonly<{
  standardId: string;
  /** The regulation as its issuer writes it, without the paragraph. */
  reference: string;
  paragraph: string | null;
  documentName: string;
}>;

export type DetailedReading = Reading &
  Readonly<{
    /** The rule's reference with Roman numerals as numbers. */
    order: string;
    /** Set on an AMC or GM: its prefix's place, its number and the paragraphs that it is about. */
    companion?: Readonly<{ rank: number; number: number; about: string }>;
  }>;

export type ReferenceRules = Pick<Standard, 'id' | 'code' | 'references'>;

/** The longest reference that a citation can hold. */
export const REFERENCE_LENGTH = 300;

const MARKER =
  /^[ ,.]{0,2}(?:(?:paragraph|para)\.? ?)?(\(? ?)(\d{1,3}(?!\d)|[ivx]{1,6}(?![a-z])|([a-z])\3?(?![a-z])) ?(\)?)/i;

type Compiled = Readonly<{ code: RegExp; forms: { read: FormReader; isDocument: boolean }[] }>;
const compiled = new WeakMap<ReferenceRules, Compiled>();

function compiledOf(standard: ReferenceRules): Compiled {
  let found = compiled.get(standard);
  if (!found) {
    const words = standard.code.split(/[^a-z\d\u00c0-\uffff]+/i).filter(Boolean);
    const end = /\d$/.test(standard.code) ? '\\d' : '[a-z]';
    found = {
      code: new RegExp(`^${words.join('[ ./_-]?') || '$'}(?!${end})[ .,:/_-]*`, 'i'),
      forms: standard.references.forms.map((form) => ({
        read: formReader(form),
        isDocument: form.written === form.document,
      })),
    };
    compiled.set(standard, found);
  }
  return found;
}

/** `SOLAS III/19` without `SOLAS`. */
export function withoutCode(standard: ReferenceRules, text: string): string {
  return text.replace(compiledOf(standard).code, '');
}

/** The path that `b 1`, `(b)(1)` or `.2.1` stands for; null if the text is anything else. */
function paragraphPath(typed: string, style: ReferenceStyle['paragraphs']): string | null {
  if (style === 'brackets' && /^\.\d/.test(typed)) return null;
  let path = '';
  let rest = typed.replace(/[ .]+$/, '');
  for (let depth = 0; rest; depth++) {
    const match = MARKER.exec(rest);
    if (!match) return null;
    const [all, opening, marker = '', , closing] = match;
    const bracketed = opening?.startsWith('(') || closing;
    if (style === 'dots' && !bracketed && /\d/.test(marker)) path += `.${marker}`;
    // Capitals mark only the deeper levels, as in (a)(1)(i)(A).
    else path += `(${depth < 3 ? marker.toLowerCase() : marker})`;
    rest = rest.slice(all.length);
  }
  return path;
}

function readRule(
  standard: ReferenceRules,
  text: string,
  inCompanion: boolean,
): DetailedReading | null {
  const { paragraphs } = standard.references;
  const uncoded = withoutCode(standard, text);
  const spellings = uncoded === text ? [text] : [text, uncoded];
  // Where paragraphs are lettered, 145a40b ends in one and ADR.OR.D.005A does not.
  const takesLetter = paragraphs === 'dots' || (text.includes('.') && /\d[A-Z](?!\w)/.test(text));
  for (const { read, isDocument } of compiledOf(standard).forms) {
    for (const spelling of spellings) {
      const match = read(spelling, takesLetter);
      if (!match) continue;
      const { rest, ...found } = match;
      const several = inCompanion && /^ ?\(\w+\)(?:[ ;,&-]{0,3}\(\w+\))*$/.test(rest);
      const path = paragraphPath(rest, paragraphs);
      const paragraph =
        several && (path === null || rest.includes(',')) ? rest.replaceAll(' ', '') : path;
      if (paragraph === null || (isDocument && paragraph)) continue;
      return { standardId: standard.id, ...found, paragraph: paragraph || null };
    }
  }
  return null;
}

function readCompanion(standard: ReferenceRules, text: string): DetailedReading | null {
  for (const [rank, prefix] of standard.references.companions.entries()) {
    if (text.slice(0, prefix.length).toLowerCase() !== prefix.toLowerCase()) continue;
    const after = text.slice(prefix.length);
    // The number may be the companion's own (AMC1 145.A.30) or open the rule (AMC 21.A.3).
    for (const number of [/^ ?\d{1,2}(?=[ a-z])/i.exec(after)?.[0] ?? '', '']) {
      const rule = readRule(standard, after.slice(number.length).trim(), true);
      if (!rule) continue;
      const about = rule.paragraph ?? '';
      const reference = `${prefix}${number.trim()} ${rule.reference}${about}`;
      return {
        ...rule,
        reference,
        paragraph: null,
        companion: { rank, number: Number(number), about },
      };
    }
  }
  return null;
}

/** Reads tidied text by the standard's own forms. */
export function formalReading(standard: ReferenceRules, text: string): DetailedReading | null {
  if (text.length > REFERENCE_LENGTH) return null;
  return readCompanion(standard, withoutCode(standard, text)) ?? readRule(standard, text, false);
}

/** Reads any numbering: a document's name, a number, and then paragraphs in brackets. */
export function plainReading(standard: ReferenceRules, text: string): DetailedReading {
  const [, reference = text, tail = ''] =
    /^(.{0,300}?\d[a-z]?)((?: ?\(\w{1,6}\)){1,8})$/i.exec(text) ?? [];
  const name =
    /^(.{0,300}?)[ ,]*(?:\b(?:regulation|reg|section|sec|clause|chapter|para|s)\b\.? ?|§ ?)?(?:\b[a-z]\.)?\d[\w.-]{0,40}$/i.exec(
      reference,
    )?.[1];
  return {
    standardId: standard.id,
    reference,
    paragraph: tail.replaceAll(' ', '') || null,
    documentName: (name ?? reference) || standard.code,
    order: reference,
  };
}

/** Reads what is known to be a reference of this standard. */
export function readingIn(standard: ReferenceRules, reference: string): DetailedReading {
  const text = tidy(reference);
  return formalReading(standard, text) ?? plainReading(standard, text);
}

/** The reference with its paragraph. */
export function shownReference(reading: Pick<Reading, 'reference' | 'paragraph'>): string {
  return reading.reference + (reading.paragraph ?? '');
}

export function preferredFirst<Entry>(
  entries: readonly Entry[],
  isPreferred: (entry: Entry) => boolean,
): Entry[] {
  return [...entries.filter(isPreferred), ...entries.filter((entry) => !isPreferred(entry))];
}

/** Every standard's reading of what was typed, the preferred standard's first. */
export function recogniseReference(
  typed: string,
  standards: readonly ReferenceRules[],
  preferredStandardId?: string,
): Reading[] {
  const text = tidy(typed);
  if (!text || text.length > REFERENCE_LENGTH) return [];
  return preferredFirst(standards, ({ id }) => id === preferredStandardId).flatMap((standard) => {
    const uncoded = withoutCode(standard, text);
    const isNamed = uncoded !== text && /\d/.test(uncoded);
    const found = formalReading(standard, text) ?? (isNamed ? plainReading(standard, text) : null);
    if (!found) return [];
    const { standardId, reference, paragraph, documentName } = found;
    return [{ standardId, reference, paragraph, documentName }];
  });
}

/** The same for every spelling of a reference. Regulation ids derive from it, so it must not change. */
export function referenceKey(standard: ReferenceRules, reference: string): string {
  const canonical = shownReference(readingIn(standard, reference));
  return segmentsOf(withoutCode(standard, canonical)).join('.') || canonical.toLowerCase();
}

/** Splits a cell at `;` and new lines, but not inside `AMC1 ADR.OR.B.015(b)(1);(2)`. */
export function splitReferences(cell: string): string[] {
  return cell
    .split(/[\r\n]|;(?![^\S\r\n]{0,3}\()/)
    .map(tidy)
    .filter(Boolean);
}
