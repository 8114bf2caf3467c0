import { fold } from './folding.ts';

/** Offsets into the original text; `end` is the first character after the span. */
export type Span = Readonly<{ start: number; end: number }>;

/** Words that must follow one another. Unless it was quoted, the last may be the start of a word. */
export type Term = Readonly<{ words: readonly string[]; isOpen: boolean }>;

const LETTER = 'a-z0-9\\u00df-\\u00f6\\u00f8-\\u1fff\\uac00-\\ud7af';
/** Chinese and Japanese have no spaces, so each of their characters is a word. */
const WORD = new RegExp(`[${LETTER}]+|[\\u3040-\\u9fff]`, 'g');
const IS_LETTER = new RegExp(`[${LETTER}]`);
const GAP = new RegExp(`[^${LETTER}\\u3040-\\u9fff]*`, 'y');
const WORD_END = new RegExp(`[${LETTER}]*`, 'y');

const MOST_TERMS = 24;
const SHORTEST_PREFIX = 3;

export function wordsOf(folded: string): string[] {
  return folded.match(WORD) ?? [];
}

export function termsOf(query: string): Term[] {
  const chunks = fold(query).match(/"[^"]*"?|[^\s"]+/g) ?? [];
  return chunks.slice(0, MOST_TERMS).flatMap((chunk) => {
    const words = wordsOf(chunk);
    const isOpen = !chunk.endsWith('"') && chunk.length >= SHORTEST_PREFIX;
    return words.length > 0 ? [{ words, isOpen }] : [];
  });
}

function skip(pattern: RegExp, text: string, from: number): number {
  pattern.lastIndex = from;
  pattern.test(text);
  return pattern.lastIndex;
}

function joins(folded: string, at: number): boolean {
  return IS_LETTER.test(folded.charAt(at)) && IS_LETTER.test(folded.charAt(at - 1));
}

function termEnd(folded: string, { words, isOpen }: Term, start: number): number {
  let at = start;
  for (const word of words) {
    if (at > start) at = skip(GAP, folded, at);
    if (!folded.startsWith(word, at) || joins(folded, at)) return -1;
    at += word.length;
  }
  if (!joins(folded, at)) return at;
  return isOpen ? skip(WORD_END, folded, at) : -1;
}

const phrasePatterns = new WeakMap<Term, RegExp>();

function phrasePattern(term: Term): RegExp {
  const pattern = phrasePatterns.get(term) ?? new RegExp(term.words.join(GAP.source));
  phrasePatterns.set(term, pattern);
  return pattern;
}

/** The next place where a term stands in folded text. */
export function findTerm(folded: string, term: Term, from = 0): Span | null {
  const first = term.words[0] ?? '';
  // Most passages lack the phrase, and one native search for it spares script every "the".
  if (term.words.length > 1 && from === 0 && !phrasePattern(term).test(folded)) return null;
  for (let at = folded.indexOf(first, from); at >= 0; at = folded.indexOf(first, at + 1)) {
    const end = termEnd(folded, term, at);
    if (end >= 0) return { start: at, end };
  }
  return null;
}

/** Every match of "find in this text": anywhere in a word, with case, accents and spacing ignored. */
export function findMatches(text: string, query: string): Span[] {
  const parts = fold(query)
    .replace(/^\s*"(.+)"\s*$/, '$1')
    .split(/\s+/)
    .filter(Boolean);
  if (parts.length === 0) return [];
  const escaped = parts.map((part) => part.replace(/[.*+?^${}()|[\]\\]/g, '\\$&'));
  return Array.from(fold(text).matchAll(new RegExp(escaped.join('\\s+'), 'g')), (match) => ({
    start: match.index,
    end: match.index + match[0].length,
  }));
}
