import type { Citation, Edition, Regulation, Standard } from '@audit/contracts';
import {
  createResolver,
  recogniseReference,
  type Reading,
  type ReferenceOutcome,
} from '@audit/domain';

import { regulationsOf } from '../../db/repositories/content.ts';
import type { Db } from '../../db/tables.ts';
import { isReferenceOnlyDocument } from './ids.ts';
import type { Library } from './library.ts';

/** One reference of a checklist: its citation, one into a document that is not loaded, or a fault. */
export type Cited =
  Readonly<{ citation: Citation; notLoaded?: Reading }> | Readonly<{ fault: string }>;

type Outcome = ReferenceOutcome<Regulation>;

const MOST_WORDS = 12;

/** "145.109(a), (b) and 145.211" as three references. */
function spelledOut(typed: string): string[] {
  let last = '';
  return typed.split(/ ?(?:,(?: and)?|&|\band\b) ?/).map((piece) => {
    const paragraph = /(?: ?\(\w{1,6}\)){1,8}$/.exec(last);
    const depth = piece.split('(').length - 1;
    // "(2)" after "(a)(1)" takes the place of "(1)" alone.
    const kept = paragraph?.[0].split(/(?=\()/).slice(0, /^\(\d/.test(piece) ? -depth : 0) ?? [];
    last =
      piece.startsWith('(') && paragraph
        ? last.slice(0, paragraph.index) + kept.join('') + piece
        : piece;
    return last;
  });
}

/** Resolves against the newest edition of everything that the library holds. */
export async function citationReader(
  db: Db,
  library: Library,
  standard: Standard,
): Promise<(typed: string) => Cited[]> {
  const editions = library.editions.filter(
    ({ documentId }) => !isReferenceOnlyDocument(documentId),
  );
  const loaded: Regulation[][] = [];
  for (const edition of editions) loaded.push(await regulationsOf(db, edition));
  const standards = [...library.standards.filter(({ id }) => id !== standard.id), standard];
  const resolver = createResolver({ standards, editions, regulations: loaded.flat() });
  const byId = new Map(editions.map((edition) => [edition.documentId, edition]));
  const editionOf = (outcome: Outcome): Edition | undefined =>
    outcome.status === 'resolved' ? byId.get(outcome.regulation.documentId) : undefined;
  const isFormal = (typed: string): boolean =>
    recogniseReference(
      typed,
      standards.filter(({ references }) => references.forms.length > 0),
    ).length > 0;

  /** An issuer's regulation may be loaded twice: an organisation's copy wins, then a part over its whole title. */
  function sameRegulation(candidates: readonly Outcome[]): Outcome | undefined {
    const reference = candidates[0]?.citation.reference ?? '';
    const alike = candidates.every((one) => editionOf(one) && one.citation.reference === reference);
    if (!alike || !/\p{L}/u.test(reference) || !isFormal(reference)) return undefined;
    const rank = (outcome: Outcome): number =>
      (editionOf(outcome)?.orgId ? 0 : 2 ** 31) + (editionOf(outcome)?.regulationCount ?? 0);
    const [first, second] = candidates.toSorted((a, b) => rank(a) - rank(b)) as [Outcome, Outcome];
    const textOf = (outcome: Outcome): string =>
      outcome.status === 'resolved' ? outcome.regulation.text : '';
    return editionOf(first)?.orgId !== editionOf(second)?.orgId || textOf(first) === textOf(second)
      ? first
      : undefined;
  }

  function named(outcome: Outcome): string {
    const code = standards.find(({ id }) => id === outcome.citation.standardId)?.code;
    return `${outcome.citation.reference} (${[code, editionOf(outcome)?.name].filter(Boolean).join(', ')})`;
  }

  /** A loaded reference with words after it is a slip, not a document that is not loaded. */
  function loadedStart(typed: string): Citation | undefined {
    const words = typed.split(' ').slice(0, MOST_WORDS);
    for (let count = words.length - 1; count > 0; count--) {
      const found = resolver.resolveDeclared(words.slice(0, count).join(' '), standard.id);
      if (found.status === 'resolved') return found.citation;
    }
    return undefined;
  }

  function cite(typed: string): Cited {
    const found = resolver.resolveDeclared(typed, standard.id);
    if (found.status === 'unrecognised')
      return { fault: `"${typed.slice(0, 60)}" is not a reference.` };
    const outcome = found.status === 'ambiguous' ? sameRegulation(found.candidates) : found;
    if (!outcome) {
      const candidates = found.status === 'ambiguous' ? found.candidates.map(named) : [];
      return {
        fault: `"${typed}" could be ${candidates.join(' or ')}. Put the standard's code or the document's name before it.`,
      };
    }
    const { citation } = outcome;
    if (outcome.status === 'resolved') return { citation };
    const nearest = outcome.status === 'missing' ? outcome.nearest : loadedStart(typed);
    if (outcome.status === 'not_loaded' && !nearest)
      return { citation, notLoaded: outcome.reading };
    const holder =
      outcome.status === 'missing' ? outcome.reading.documentName : 'the loaded documents';
    return {
      fault: `"${typed}" is not in ${holder}.${nearest ? ` The nearest is ${nearest.reference}.` : ''}`,
    };
  }

  const known = new Map<string, Cited[]>();
  const isResolved = (cited: Cited): boolean => 'citation' in cited && !cited.notLoaded;
  function citeAll(typed: string): Cited[] {
    const whole = cite(typed);
    if (isResolved(whole) || typed.length > 300) return [whole];
    const pieces = spelledOut(typed);
    const isList =
      pieces.length > 1 &&
      pieces.every((piece) => /\d/.test(piece) && (isFormal(piece) || isResolved(cite(piece))));
    return isList ? pieces.map(cite) : [whole];
  }
  return (typed) => {
    if (!known.has(typed)) known.set(typed, citeAll(typed));
    return known.get(typed) ?? [];
  };
}
