import type { Citation } from '@audit/contracts';

import { fold } from './folding.ts';
import { createRanking } from './ranking.ts';
import { createResolver, type LoadedRegulations, type Resolver } from './resolver.ts';
import type { Citable } from './shelf.ts';
import { asPhrase, previewOfCitation, previewOfWords, type SearchPreview } from './snippets.ts';
import { findTerm, termsOf, type Term } from './textMatches.ts';
import { weighByIndex, weighByReading, type Passage, type Weigh } from './wordWeights.ts';

export type SearchHit<Entry = Citable> = Readonly<{
  regulation: Entry;
  /** `nearest` stands in for a reference that its loaded document lacks. */
  by: 'reference' | 'nearest' | 'words';
  /** Worked out when called, so that only the rows on screen cost anything. */
  preview: () => SearchPreview;
}>;

export type SearchResults<Entry = Citable> = Readonly<{
  hits: readonly SearchHit<Entry>[];
  /** Whether the limit left some out. */
  more: boolean;
  /** What the query means as a reference that is not on the device; each can be cited as it is. */
  absent: readonly Citation[];
}>;

export type LibrarySearch<Entry = Citable> = Readonly<{
  search: (
    query: string,
    options?: Readonly<{ preferredStandardId?: string; limit?: number }>,
  ) => SearchResults<Entry>;
  resolver: () => Resolver<Entry>;
  /** Builds one slice of the index that speeds up later searches. True once it is whole. */
  indexSome: () => boolean;
}>;

const QUERY_LENGTH = 300;
/** How many of the best passages are checked for unquoted words standing together. */
const PHRASE_DEPTH = 50;

function passageOf({ reference, title, text }: Citable): Passage {
  const heading = `${reference} ${title}\n`;
  return { folded: fold(heading + text), headingEnd: heading.length };
}

function once<Value>(make: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= make());
}

/** Costs nothing until it is asked. Keep it for as long as the loaded regulations stay the same. */
export function createLibrarySearch<Entry extends Citable>(
  loaded: LoadedRegulations<Entry>,
): LibrarySearch<Entry> {
  const { regulations } = loaded;
  const resolver = once(() => createResolver(loaded));
  const passages = once(() => regulations.map(passageOf));
  const ranking = once(() => createRanking(passages()));
  const indexing = once(() => weighByIndex(passages()));
  let indexed: Weigh | undefined;

  function indexSome(): boolean {
    indexed ??= indexing().next().value ?? undefined;
    return indexed !== undefined;
  }

  function holds(position: number, term: Term): boolean {
    return findTerm(passages()[position]?.folded ?? '', term) !== null;
  }

  function byWords(terms: readonly Term[], wanted: number): Entry[] {
    const phrases = terms.filter(({ words }) => words.length > 1);
    const whole = terms.length > 1 ? asPhrase(terms) : null;
    const [together, apart]: [Entry[], Entry[]] = [[], []];
    let count = 0;
    for (const position of ranking()(terms, indexed ?? weighByReading(passages()))) {
      const regulation = regulations[position];
      if (!regulation || !phrases.every((phrase) => holds(position, phrase))) continue;
      const isTogether = whole && count < PHRASE_DEPTH && holds(position, whole);
      (isTogether ? together : apart).push(regulation);
      if (++count >= Math.max(wanted, PHRASE_DEPTH)) break;
    }
    return [...together, ...apart];
  }

  function cited(regulation: Entry, citation: Citation, by: SearchHit['by']): SearchHit<Entry> {
    return { regulation, by, preview: () => previewOfCitation(regulation, citation) };
  }

  const search: LibrarySearch<Entry>['search'] = (
    typed,
    { preferredStandardId, limit = 50 } = {},
  ) => {
    const query = typed.slice(0, QUERY_LENGTH);
    const mayBeReference = /\d|^\s*(part|annex|chapter|ch)\b/i.test(query) && !query.includes('"');
    const outcomes = mayBeReference ? resolver().candidates(query, preferredStandardId) : [];
    const hits = outcomes.flatMap((outcome) =>
      outcome.status === 'resolved' ? cited(outcome.regulation, outcome.citation, 'reference') : [],
    );
    const listed = new Set(hits.map((hit) => hit.regulation));
    const terms = termsOf(query);
    for (const regulation of terms.length > 0 ? byWords(terms, limit + 1) : []) {
      if (listed.has(regulation)) continue;
      hits.push({ regulation, by: 'words', preview: () => previewOfWords(regulation, terms) });
    }
    for (const outcome of hits.length === 0 ? outcomes : []) {
      const nearest = outcome.status === 'missing' ? outcome.nearest : null;
      const regulation = nearest && regulations.find(({ id }) => id === nearest.regulationId);
      if (nearest && regulation) hits.push(cited(regulation, nearest, 'nearest'));
    }
    const absent = outcomes.flatMap(({ status, citation }) =>
      status === 'resolved' ? [] : citation,
    );
    return { hits: hits.slice(0, limit), more: hits.length > limit, absent };
  };

  return { search, resolver, indexSome };
}
