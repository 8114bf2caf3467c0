import type { Citation } from '@audit/contracts';

import { citationAt, citationOf, paragraphRange } from './citations.ts';
import { fold } from './folding.ts';
import type { Citable } from './shelf.ts';
import { findTerm, type Span, type Term } from './textMatches.ts';

export type SearchPreview = Readonly<{
  /** Down to the paragraph that the snippet is from. */
  citation: Citation;
  /** The line of the regulation's text that the snippet is from. */
  line: number;
  snippet: string;
  /** The matches within `snippet` and within the regulation's title. */
  marks: readonly Span[];
  titleMarks: readonly Span[];
}>;

const SNIPPET_LENGTH = 180;
const LEAD = 50;

function marksIn(text: string, terms: readonly Term[]): Span[] {
  const folded = fold(text);
  const spans: Span[] = [];
  for (const term of terms) {
    for (let span = findTerm(folded, term); span; span = findTerm(folded, term, span.end))
      spans.push(span);
  }
  let reached = 0;
  return spans
    .sort((a, b) => a.start - b.start || b.end - a.end)
    .filter(({ start, end }) => {
      const isClear = start >= reached;
      if (isClear) reached = end;
      return isClear;
    });
}

/** Some words either side of a place in a line, cut between words. */
function excerpt(line: string, around: number): string {
  const start =
    around <= LEAD ? 0 : Math.min(around, line.indexOf(' ', around - LEAD) + 1 || around);
  const limit = start + SNIPPET_LENGTH;
  const space = line.lastIndexOf(' ', limit);
  const end = limit >= line.length ? line.length : space > around + LEAD ? space : limit;
  return (
    (start > 0 ? '…' : '') +
    line.slice(start, end).replaceAll('\t', ' ') +
    (end < line.length ? '…' : '')
  );
}

/** The words as they were typed, one after another. */
export function asPhrase(terms: readonly Term[]): Term {
  return { words: terms.flatMap((term) => term.words), isOpen: terms.at(-1)?.isOpen ?? false };
}

/** Shows the first line with the whole phrase, or else the line with the most of its words. */
export function previewOfWords(regulation: Citable, terms: readonly Term[]): SearchPreview {
  const phrase = asPhrase(terms);
  let best = { line: 0, at: 0, score: 0 };
  for (const [line, folded] of fold(regulation.text).split('\n').entries()) {
    const whole = findTerm(folded, phrase);
    const spans = whole ? [whole] : terms.flatMap((term) => findTerm(folded, term) ?? []);
    const score = whole ? Infinity : spans.reduce((sum, { start, end }) => sum + end - start, 0);
    if (score > best.score)
      best = { line, at: Math.min(...spans.map(({ start }) => start)), score };
    if (whole) break;
  }
  const snippet = excerpt(regulation.text.split('\n', best.line + 1)[best.line] ?? '', best.at);
  return {
    citation: best.score > 0 ? citationAt(regulation, best.line) : citationOf(regulation),
    line: best.line,
    snippet,
    marks: marksIn(snippet, terms),
    titleMarks: marksIn(regulation.title, terms),
  };
}

export function previewOfCitation(regulation: Citable, citation: Citation): SearchPreview {
  const line = (citation.paragraph && paragraphRange(regulation, citation.paragraph)?.start) || 0;
  const snippet = excerpt(
    regulation.text
      .split('\n', line + 4)
      .slice(line)
      .join(' '),
    0,
  );
  return { citation, line, snippet, marks: [], titleMarks: [] };
}
