import type { Citation, Edition } from '@audit/contracts';

import { citationOf } from './citations.ts';
import {
  plainReading,
  preferredFirst,
  recogniseReference,
  REFERENCE_LENGTH,
  shownReference,
  type Reading,
  type ReferenceRules,
} from './readings.ts';
import { looseSegments, tidy } from './segments.ts';
import { createShelf, type Citable } from './shelf.ts';

/** Unless it is resolved, `citation` is the reference as its issuer writes it, with no regulation. */
export type ReferenceOutcome<Entry = Citable> = Readonly<{ citation: Citation }> &
  Readonly<
    | { status: 'resolved'; regulation: Entry }
    /** Its document is loaded, but lacks the regulation or the paragraph. */
    | { status: 'missing'; reading: Reading; nearest: Citation | null }
    | { status: 'not_loaded'; reading: Reading }
  >;

export type Resolution<Entry = Citable> =
  | ReferenceOutcome<Entry>
  | Readonly<{ status: 'ambiguous'; candidates: readonly ReferenceOutcome<Entry>[] }>
  | Readonly<{ status: 'unrecognised' }>;

export type Resolver<Entry = Citable> = Readonly<{
  /** All that the text can mean, the preferred standard's first: what a person chooses from. */
  candidates: (typed: string, preferredStandardId?: string) => ReferenceOutcome<Entry>[];
  /** Never chooses between candidates. */
  resolve: (typed: string, preferredStandardId?: string) => Resolution<Entry>;
  /** For a file declared to be of one standard, which settles a doubt between it and others. */
  resolveDeclared: (typed: string, standardId: string) => Resolution<Entry>;
}>;

export type LoadedRegulations<Entry> = Readonly<{
  standards: readonly ReferenceRules[];
  /** A document's name gives bare references, such as `Reg. 17`, their meaning. */
  editions: readonly Pick<Edition, 'documentId' | 'name'>[];
  regulations: readonly Entry[];
}>;

function resolution<Entry>(candidates: ReferenceOutcome<Entry>[]): Resolution<Entry> {
  if (candidates.length > 1) return { status: 'ambiguous', candidates };
  return candidates[0] ?? { status: 'unrecognised' };
}

/** Build it once; a look-up then costs the same however much is loaded. */
export function createResolver<Entry extends Citable>(
  loaded: LoadedRegulations<Entry>,
): Resolver<Entry> {
  const { standards, editions, regulations } = loaded;
  const names = new Map(editions.map((edition) => [edition.documentId, edition.name]));
  const shelves = standards.flatMap((standard) => {
    const own = regulations.filter((regulation) => regulation.standardId === standard.id);
    return own.length > 0 ? [createShelf(standard, own, names)] : [];
  });

  function unresolved(reading: Reading): ReferenceOutcome<Entry> {
    const { standardId, paragraph } = reading;
    const citation = {
      standardId,
      regulationId: null,
      paragraph,
      reference: shownReference(reading),
    };
    const shelf = shelves.find(({ standard }) => standard.id === standardId);
    return shelf?.holds(reading.documentName)
      ? { status: 'missing', citation, reading, nearest: shelf.nearest(reading) }
      : { status: 'not_loaded', citation, reading };
  }

  /** Readings of a numbering that no standard describes, by the manuals that go by its name. */
  function informalReadings(text: string): Reading[] {
    return shelves.flatMap(({ standard, holds }) => {
      const reading = plainReading(standard, text);
      return reading.documentName !== standard.code && holds(reading.documentName) ? [reading] : [];
    });
  }

  function candidates(typed: string, preferredId?: string): ReferenceOutcome<Entry>[] {
    const text = tidy(typed);
    if (!text || text.length > REFERENCE_LENGTH) return [];
    const readings = recogniseReference(text, standards, preferredId);
    const readingBy = (id?: string): Reading | undefined =>
      readings.find((reading) => reading.standardId === id);
    const hits = shelves.flatMap(({ standard, find }) =>
      find(text, readingBy(standard.id)).map(
        ({ regulation, paragraph }): ReferenceOutcome<Entry> => ({
          status: 'resolved',
          citation: citationOf(regulation, paragraph),
          regulation,
        }),
      ),
    );
    const isPreferred = (outcome: ReferenceOutcome<Entry>): boolean =>
      outcome.citation.standardId === preferredId;
    if (hits.some(isPreferred)) return preferredFirst(hits, isPreferred);

    // The preferred standard stays a candidate wherever the text could be one of its references.
    const preferred = standards.find(({ id }) => id === preferredId);
    const plain = preferred ? [plainReading(preferred, text)] : [];
    const isBare =
      /^\d/.test(looseSegments(text)[0] ?? '') && plain[0]?.documentName === preferred?.code;
    const couldBeOwn =
      isBare &&
      !readingBy(preferredId) &&
      (readings.length === 0 ||
        (preferred?.references.forms.length === 0 && /^[\d.]+(\(\w+\))*$/.test(text)));
    if (couldBeOwn) readings.unshift(...plain);
    if (hits.length > 0) {
      const own = readingBy(preferredId);
      const isRival =
        own && (couldBeOwn || !hits.some(({ citation }) => isSameDocument(citation, own)));
      return isRival ? [unresolved(own), ...hits] : hits;
    }

    const found = [readings, informalReadings(text), plain].find((some) => some.length > 0) ?? [];
    const outcomes = preferredFirst(found.map(unresolved), ({ status }) => status === 'missing');
    // Two standards that spell it alike, as FAA and Flag do 33 CFR, mean one regulation.
    const distinct = outcomes.filter(
      ({ citation }, at) =>
        outcomes.findIndex((other) => other.citation.reference === citation.reference) === at,
    );
    return preferredFirst(distinct, isPreferred);
  }

  /** Whether the text names its document outright, and that is loaded under another standard. */
  function isSameDocument(hit: Citation, own: Reading): boolean {
    const isSpeltOut = hit.reference.startsWith(own.documentName.split(' ')[0] ?? '');
    return isSpeltOut && hit.reference === shownReference(own);
  }

  return {
    candidates,
    resolve: (typed, preferredId) => resolution(candidates(typed, preferredId)),
    resolveDeclared(typed, standardId) {
      const all = candidates(typed, standardId);
      const own = all.filter(({ citation }) => citation.standardId === standardId);
      return resolution(own.length > 0 ? own : all);
    },
  };
}
