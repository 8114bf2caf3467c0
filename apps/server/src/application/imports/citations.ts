import type { Citation, Edition, Regulation, Standard } from '@audit/contracts';
import {
  createResolver,
  recogniseReference,
  type Reading,
  type ReferenceOutcome,
} from '@audit/domain';

import { regulationsOf } from '../../db/repositories/content.ts';
import { documentStamps } from '../../db/repositories/importOrder.ts';
import type { Db } from '../../db/tables.ts';
import { isReferenceOnlyDocument } from './ids.ts';
import type { Library } from './library.ts';

/** One reference of a checklist. `notLoaded` is set where its document is not in the library. */
type Cited =
  | Readonly<{ citation: Citation; notLoaded?: Reading; note?: string }>
  | Readonly<{ fault: string }>;

type Outcome = ReferenceOutcome<Regulation>;

const MOST_WORDS = 12;
const LONGEST_LIST = 300;

/** "145.109(a), (b) and 145.211" as three references. */
function spelledOut(typed: string): string[] {
  let last = '';
  return typed.split(/ ?(?:,(?: and)?|&|\band\b) ?/).map((piece) => {
    const paragraph = /(?: ?\(\w{1,6}\)){1,8}$/.exec(last);
    if (!paragraph || !piece.startsWith('(')) return (last = piece);
    // "(2)" after "(a)(1)" takes the place of "(1)", and "(b)" that of "(a)(1)".
    const markers = paragraph[0].trim().split(/ ?(?=\()/);
    const sortOf = (marker: string): number =>
      [/^\(\d/, /^\([A-Z]/, /^\([ivx]+\)/].findIndex((sort) => sort.test(marker));
    const replaced = markers.findLastIndex((marker) => sortOf(marker) === sortOf(piece));
    return (last = last.slice(0, paragraph.index) + markers.slice(0, replaced).join('') + piece);
  });
}

/** The CFR calls it "Appendix A to Part 43", without the title that its stored reference opens with. */
function appendixSpellings(typed: string, editions: readonly Edition[]): string[] {
  const [, own, appendix, part] =
    /^(\d+ CFR )?(Appendix \S+) (?:to|of) (Part \d+)$/i.exec(typed) ?? [];
  if (!part) return [];
  const titles = own ? [own] : editions.flatMap(({ name }) => /^\d+ CFR /.exec(name)?.[0] ?? []);
  return [...new Set(titles)].map((title) => `${title}${part} ${appendix}`);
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
  const stamps = await documentStamps(db);
  const standards = [...library.standards.filter(({ id }) => id !== standard.id), standard];
  const resolver = createResolver({ standards, editions, regulations: loaded.flat() });
  const byId = new Map(editions.map((edition) => [edition.documentId, edition]));
  const editionOf = (outcome: Outcome): Edition | undefined =>
    outcome.status === 'resolved' ? byId.get(outcome.regulation.documentId) : undefined;

  function resolved(typed: string): Citation[] {
    const found = resolver.resolveDeclared(typed, standard.id);
    return found.status === 'resolved' ? [found.citation] : [];
  }

  /** A named regulation can be loaded twice, as in a part and in its whole title. A bare "3.2" is a real doubt. */
  function oneOf(typed: string, candidates: readonly Outcome[]): Cited {
    const rank = (outcome: Outcome): number => {
      const { orgId, documentId = '' } = editionOf(outcome) ?? {};
      return (orgId ? 2 : 1) * (stamps.get(documentId) ?? 1);
    };
    const [best] = candidates.toSorted((a, b) => rank(b) - rank(a)) as [Outcome];
    const { citation } = best;
    const areCopies = candidates.every(
      (one) => editionOf(one) && one.citation.reference === citation.reference,
    );
    const areOneStandard = candidates.every(
      (one) => one.citation.standardId === citation.standardId,
    );
    if (
      areCopies &&
      /\p{L}{2}|\.\p{L}\./u.test(citation.reference) &&
      (areOneStandard || / CFR /.test(citation.reference))
    ) {
      return {
        citation,
        note: `Of several loaded copies, "${editionOf(best)?.name}" is the one cited.`,
      };
    }
    const named = candidates.map((one) => {
      const code = standards.find(({ id }) => id === one.citation.standardId)?.code;
      return `${one.citation.reference} (${[code, editionOf(one)?.name].filter(Boolean).join(', ')})`;
    });
    return {
      fault: `"${typed}" could be ${named.join(' or ')}. Put the standard's code or the document's name before it.`,
    };
  }

  function lacking(typed: string, holder: string, nearest: Citation | null | undefined): Cited {
    return {
      fault: `"${typed}" is not in ${holder}.${nearest ? ` The nearest is ${nearest.reference}.` : ''}`,
    };
  }

  function cite(typed: string): Cited {
    const found = resolver.resolveDeclared(typed, standard.id);
    if (found.status === 'unrecognised')
      return { fault: `"${typed.slice(0, 60)}" is not a reference.` };
    if (found.status === 'ambiguous') return oneOf(typed, found.candidates);
    const { citation } = found;
    if (found.status === 'resolved') return { citation };
    const [appendix, rival] = appendixSpellings(typed, editions).flatMap(resolved);
    if (appendix && !rival) return { citation: appendix };
    const { reading } = found;
    if (found.status === 'missing') {
      // A whole document has no one regulation to open.
      const isWhole = reading.reference === reading.documentName && !reading.paragraph;
      return isWhole ? { citation } : lacking(typed, reading.documentName, found.nearest);
    }
    // A loaded reference with stray words after it is a slip, not another document.
    const words = typed.split(' ').slice(0, MOST_WORDS);
    const starts = words.slice(1).map((_, at) => words.slice(0, at + 1).join(' '));
    const nearest = starts
      .filter((start) => /\d/.test(start))
      .flatMap(resolved)
      .at(-1);
    return nearest
      ? lacking(typed, 'the loaded documents', nearest)
      : { citation, notLoaded: reading };
  }

  function citeAll(typed: string): Cited[] {
    const whole = cite(typed);
    if (('citation' in whole && !whole.notLoaded) || typed.length > LONGEST_LIST) return [whole];
    const pieces = spelledOut(typed);
    const isReference = (piece: string): boolean =>
      /\d/.test(piece) && resolved(piece).length + recogniseReference(piece, standards).length > 0;
    // One AMC can be about several paragraphs, which its name then lists.
    const isList =
      pieces.length > 1 &&
      pieces.every(isReference) &&
      !/^(?:AMC|GM)[^,&]*(?:,|&|and) ?\(/i.test(typed);
    return isList ? pieces.map(cite) : [whole];
  }

  const known = new Map<string, Cited[]>();
  return (typed) => {
    if (!known.has(typed)) known.set(typed, citeAll(typed));
    return known.get(typed) ?? [];
  };
}
