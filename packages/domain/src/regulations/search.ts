import type { Citation } from '@audit/contracts';

import { fold } from './folding.ts';
import { createResolver, type LoadedRegulations, type Resolver } from './resolver.ts';
import type { Citable } from './shelf.ts';
import { asPhrase, previewOfCitation, previewOfWords, type SearchPreview } from './snippets.ts';
import { findTerm, termsOf, type Term } from './textMatches.ts';
import { createWordIndex, type Passage, type WordIndex } from './wordIndex.ts';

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
}>;

const QUERY_LENGTH = 300;
/** How many of the best passages are checked for unquoted words standing together. */
const PHRASE_DEPTH = 50;

function passageOf({ reference, title, text }: Citable): Passage {
  return { heading: `${reference} ${title}`, text };
}

/** Costs nothing until it is asked. Keep it for as long as the loaded regulations stay the same. */
export function createLibrarySearch<Entry extends Citable>(
  loaded: LoadedRegulations<Entry>,
): LibrarySearch<Entry> {
  const { regulations } = loaded;
  let index: WordIndex | undefined;
  let built: Resolver<Entry> | undefined;
  const resolver = (): Resolver<Entry> => (built ??= createResolver(loaded));
  const foldedTexts = new Map<Entry, string>();

  function holds(regulation: Entry, term: Term): boolean {
    let folded = foldedTexts.get(regulation);
    if (folded === undefined) {
      folded = fold(`${passageOf(regulation).heading}\n${regulation.text}`);
      foldedTexts.set(regulation, folded);
    }
    return findTerm(folded, term) !== null;
  }

  function byWords(terms: readonly Term[], wanted: number): Entry[] {
    index ??= createWordIndex(regulations.map(passageOf));
    const phrases = terms.filter(({ words }) => words.length > 1);
    const whole = terms.length > 1 ? asPhrase(terms) : null;
    const [together, apart]: [Entry[], Entry[]] = [[], []];
    let count = 0;
    for (const position of index(terms)) {
      const regulation = regulations[position];
      if (!regulation || !phrases.every((phrase) => holds(regulation, phrase))) continue;
      const isTogether = whole && count < PHRASE_DEPTH && holds(regulation, whole);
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

  return { search, resolver };
}
