import type { Citation, Regulation } from '@audit/contracts';

import { citationOf } from './citations.ts';
import { referenceSortKey } from './ordering.ts';
import {
  formalReading,
  readingIn,
  referenceKey,
  shownReference,
  withoutCode,
  type Reading,
  type ReferenceRules,
} from './readings.ts';
import { looseKey, looseSegments, segmentsOf, tidy } from './segments.ts';

/** Of `text`, only whether it is empty matters here: that marks a reference-only entry. */
export type Citable = Pick<
  Regulation,
  'id' | 'standardId' | 'documentId' | 'reference' | 'title' | 'text' | 'outline'
> &
  Partial<Pick<Regulation, 'ruleId'>>;

export type Hit<Entry> = Readonly<{ regulation: Entry; paragraph: string | null }>;

/** One standard's loaded regulations, under each name that they go by. */
export type Shelf<Entry> = Readonly<{
  standard: ReferenceRules;
  find: (text: string, reading: Reading | undefined) => Hit<Entry>[];
  holds: (documentName: string) => boolean;
  nearest: (reading: Reading) => Citation | null;
}>;

type Sorted = { key: string; citation: Citation }[];

/** Of the entries on either side of where the key would stand, the one that begins more like it. */
function neighbour(sorted: Sorted, key: string): Citation | null {
  let [low, high] = [0, sorted.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((sorted[middle]?.key ?? '') < key) low = middle + 1;
    else high = middle;
  }
  const shared = (other = ''): number =>
    [...key].findIndex((letter, at) => letter !== other[at]) >>> 0;
  const [before, after] = [sorted[low - 1], sorted[low]];
  return (
    (before && shared(before.key) >= shared(after?.key) ? before : (after ?? before))?.citation ??
    null
  );
}

/** The issuer's name for a document that a user called, say, "MARPOL Annex I (oil)". */
function formalName(standard: ReferenceRules, name: string): string | null {
  const words = tidy(name).split(/[ _]/).slice(0, 8);
  for (let count = words.length; count > 0; count--) {
    const reading = formalReading(standard, words.slice(0, count).join(' '));
    if (reading && reading.reference === reading.documentName) return reading.reference;
  }
  return null;
}

function add<Entry>(map: Map<string, Entry[]>, key: string, entry: Entry): void {
  const entries = map.get(key);
  if (!entries) map.set(key, [entry]);
  else if (entries.at(-1) !== entry) entries.push(entry);
}

function cached<Key, Value>(make: (key: Key) => Value): (key: Key) => Value {
  const values = new Map<Key, Value>();
  return (key) => {
    if (!values.has(key)) values.set(key, make(key));
    return values.get(key) as Value;
  };
}

export function createShelf<Entry extends Citable>(
  standard: ReferenceRules,
  regulations: readonly Entry[],
  documentNames: ReadonlyMap<string, string>,
): Shelf<Entry> {
  const segments = (text: string): string[] => looseSegments(withoutCode(standard, text));
  const keyOf = (text: string): string => looseKey(segments(text));
  const documentSegments = cached(segments);
  const formalNameOf = cached((name: string) => formalName(standard, name));
  const byName = new Map<string, Entry[]>();
  const byDocument = new Map<string, Entry[]>();
  const canonical = new Map<Entry, string>();

  for (const regulation of regulations) {
    const name = documentNames.get(regulation.documentId) ?? '';
    const reference = tidy(regulation.reference);
    const formal = formalNameOf(name);
    // A bare "Reg. 17" takes its meaning from the document that it stands in.
    const inDocument =
      formal &&
      formalReading(standard, `${standard.code} ${withoutCode(standard, formal)} ${reference}`);
    const reading = inDocument || readingIn(standard, reference);
    const shown = shownReference(reading);
    const [full, document] = [segments(shown), documentSegments(reading.documentName)];
    canonical.set(regulation, shown);
    add(byName, looseKey(full), regulation);
    if (reference !== shown) add(byName, keyOf(reference), regulation);
    if (/:\d{4}/.test(shown)) add(byName, keyOf(shown.replace(/:\d{4}/, '')), regulation);
    if (document.length === 0) add(byName, keyOf(`${name} ${reference}`), regulation);
    // Without its prefix, the name of an AMC or GM is that of the paragraph which it explains.
    else if (!regulation.ruleId && document.every((segment, at) => segment === full[at])) {
      add(byName, looseKey(full.slice(document.length)), regulation);
    }
    if (!regulation.text) continue;
    for (const holder of new Set([looseKey(document), looseKey(documentSegments(name)), ''])) {
      add(byDocument, holder, regulation);
    }
  }

  const paragraphsOf = cached((regulation: Entry) => {
    const paths = new Map<string, string>();
    for (const { paragraph = '' } of regulation.outline) {
      // A line that opens two levels at once makes both citable.
      for (let path = paragraph; path; path = path.replace(/(\([^()]*\)|\.[^.()]*|.)$/, '')) {
        const key = looseSegments(path).join('.');
        if (paths.has(key)) break;
        paths.set(key, path);
      }
    }
    return paths;
  });

  function sorted(citations: Citation[], names: string[]): Sorted {
    return citations
      .map((citation, at) => ({ citation, key: referenceSortKey(standard, names[at] ?? '') }))
      .sort((a, b) => (a.key < b.key ? -1 : Number(a.key > b.key)));
  }

  const sortedDocument = cached((key: string) => {
    const entries = byDocument.get(key) ?? [];
    return sorted(
      entries.map((entry) => citationOf(entry)),
      entries.map((entry) => canonical.get(entry) ?? ''),
    );
  });

  /** Takes as much as it can for the regulation, and the rest for a paragraph or the title. */
  function lookUp(text: string): Hit<Entry>[] {
    const typed = segments(text);
    for (let length = typed.length; length > 0; length--) {
      const rest = typed.slice(length).join('.');
      const hits = (byName.get(looseKey(typed.slice(0, length))) ?? []).flatMap(
        (regulation): Hit<Entry>[] => {
          const paragraph = rest ? paragraphsOf(regulation).get(rest) : null;
          if (paragraph !== undefined) return [{ regulation, paragraph }];
          return rest === looseSegments(regulation.title).join('.')
            ? [{ regulation, paragraph: null }]
            : [];
        },
      );
      if (hits.length > 0) return hits;
    }
    return [];
  }

  function find(text: string, reading: Reading | undefined): Hit<Entry>[] {
    const shown = reading ? shownReference(reading) : text;
    const found = [...lookUp(text), ...(shown === text ? [] : lookUp(shown))];
    if (found.length === 0) {
      // With no text to check it against, any paragraph of a reference-only entry can be cited.
      const { reference, paragraph } = reading ?? readingIn(standard, text);
      const entries = byName.get(keyOf(reference)) ?? [];
      return entries.some((entry) => entry.text)
        ? []
        : entries.slice(0, 1).map((regulation) => ({ regulation, paragraph }));
    }
    let hits = [
      ...new Map(
        found.reverse().map((hit) => [`${hit.regulation.id} ${hit.paragraph}`, hit]),
      ).values(),
    ].reverse();
    if (hits.length === 1) return hits;
    if (hits.some((hit) => hit.regulation.text)) hits = hits.filter((hit) => hit.regulation.text);
    // Within one document 84.02 and 84.2 can both exist, and then the zero counts.
    const exact = referenceKey(standard, text);
    const same = hits.filter(
      (hit) =>
        referenceKey(standard, citationOf(hit.regulation, hit.paragraph).reference) === exact,
    );
    const isDoubtful =
      /\d[a-z]$/.test(text) || new Set(hits.map((hit) => hit.regulation.documentId)).size > 1;
    return same.length > 0 && !isDoubtful ? same : hits;
  }

  function nearest(reading: Reading): Citation | null {
    const key = referenceSortKey(standard, shownReference(reading));
    const [regulation] = byName.get(keyOf(reading.reference)) ?? [];
    if (!regulation) return neighbour(sortedDocument(keyOf(reading.documentName)), key);
    const depth = segmentsOf(reading.paragraph ?? '').length;
    const paths = ['', ...paragraphsOf(regulation).values()].filter(
      (path) => segmentsOf(path).length <= depth,
    );
    const citations = paths.map((path) => citationOf(regulation, path || null));
    return neighbour(
      sorted(
        citations,
        paths.map((path) => reading.reference + path),
      ),
      key,
    );
  }

  return { standard, find, nearest, holds: (name) => byDocument.has(keyOf(name)) };
}
