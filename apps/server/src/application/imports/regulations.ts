import {
  refuseProblems,
  type Edition,
  type ImportedDocument,
  type ImportedRegulation,
  type Regulation,
  type Standard,
} from '@audit/contracts';
import { recogniseReference, referenceKey, sortByReference } from '@audit/domain';

import { regulationBodies } from '../../db/repositories/content.ts';
import type { Db } from '../../db/tables.ts';
import type { Server } from '../server.ts';
import { storeEdition } from '../setup/content.ts';
import { documentIdOf, isReferenceOnlyDocument, regulationId } from './ids.ts';
import { declaredStandard, openLibrary } from './library.ts';
import {
  carryOut,
  isSameJson,
  listed,
  type ImportOptions,
  type ImportResult,
  type Plan,
} from './plan.ts';
import { relinkChecklists } from './relink.ts';

type RegulationFigures = Readonly<{
  regulations: number;
  version: number;
  document: string;
}>;

/** A citation holds 300 characters, its paragraph included. */
const LONGEST_REFERENCE = 200;
const COMPANION = /^(?:.*\bto )?(?:AMC|GM) ?(?:No\.? ?)?(?:\d{1,2}[a-z]? )?(?:to )?(?=.*\d)/i;

/** A user can mend a table. In an issuer's file, a repeated reference is marked as such. */
function distinct(
  document: ImportedDocument,
  standard: Standard,
): { entries: ImportedRegulation[]; repeats: string[] } {
  const problems = [...document.problems];
  const seen = new Map<string, { first: string; count: number }>();
  const repeats: string[] = [];
  const entries = document.regulations.map((entry) => {
    const { place, reference } = entry;
    if (reference.length > LONGEST_REFERENCE && !document.isPublished) {
      problems.push({ place, message: `The reference is over ${LONGEST_REFERENCE} characters.` });
    }
    const key = referenceKey(standard, reference);
    const { first, count } = seen.get(key) ?? { first: place.name, count: 0 };
    seen.set(key, { first, count: count + 1 });
    if (count === 0) return entry;
    repeats.push(reference);
    if (!document.isPublished) {
      const hint = /^\d+\.\d$/.test(reference)
        ? ` If it was typed as ${reference}0, format the column as text.`
        : '';
      problems.push({ place, message: `${reference} is also in ${first.toLowerCase()}.${hint}` });
    }
    return { ...entry, reference: `${reference} [repeat ${count}]` };
  });
  refuseProblems(problems);
  return { entries, repeats };
}

/** Finds the rule of each acceptable means and guidance: as the file names it, or as its reference does. */
function ruleFinder(
  entries: readonly ImportedRegulation[],
  standard: Standard,
): (entry: ImportedRegulation) => ImportedRegulation | undefined {
  const keyOf = (reference: string): string =>
    referenceKey(standard, reference.replace(/^CS[ -]/, ''));
  const rules = new Map<string, ImportedRegulation>();
  const above = new Map<ImportedRegulation, ImportedRegulation | undefined>();
  let last: ImportedRegulation | undefined;
  for (const entry of entries) {
    if (entry.kind === 'rule') rules.set(keyOf(entry.reference), (last = entry));
    else above.set(entry, last?.group === entry.group ? last : undefined);
  }
  return (entry) => {
    if (entry.kind === 'rule') return undefined;
    const named = entry.ruleReference && rules.get(keyOf(entry.ruleReference));
    if (named) return named;
    if (!COMPANION.test(entry.reference)) return above.get(entry);
    return rules.get(keyOf(entry.reference.replace(COMPANION, '').replace(/ ?[([].*/, '')));
  };
}

/** Only an issuer's numbering is known to sort; a manual keeps the order that its author gave it. */
function inOrder(
  entries: ImportedRegulation[],
  document: ImportedDocument,
  standard: Standard,
): ImportedRegulation[] {
  const isSortable =
    !document.isPublished &&
    standard.references.forms.length > 0 &&
    entries.every(({ reference }) => recogniseReference(reference, [standard]).length > 0);
  return isSortable ? sortByReference(standard, entries) : entries;
}

async function holdsExactly(
  db: Db,
  edition: Edition,
  regulations: readonly Regulation[],
): Promise<boolean> {
  if (edition.regulationCount !== regulations.length) return false;
  const stored = await regulationBodies(db, edition);
  return stored.every((body, at) => isSameJson(JSON.parse(body), regulations[at]));
}

export function importRegulations(
  server: Server,
  document: ImportedDocument,
  options: ImportOptions & Readonly<{ standard: string }>,
): Promise<ImportResult<RegulationFigures>> {
  return carryOut(server, options, async (db) => {
    const library = await openLibrary(db, options.orgId);
    const { orgId } = library;
    const { standard, steps, notes: standardNotes } = declaredStandard(library, options.standard);
    const { entries, repeats } = distinct(document, standard);
    const notes = [...document.notes, ...standardNotes];
    if (repeats.length > 0) notes.push(`The file repeats these references: ${listed(repeats)}.`);
    const ruleOf = ruleFinder(entries, standard);
    const ordered = inOrder(entries, document, standard);

    const recordsFor = ({
      documentId,
      version,
    }: Pick<Edition, 'documentId' | 'version'>): Regulation[] =>
      ordered.map((entry) => {
        const { reference, title, kind, group, text, outline } = entry;
        const rule = ruleOf(entry);
        const id = regulationId(standard, documentId, reference);
        const ruleId = rule ? regulationId(standard, documentId, rule.reference) : null;
        return {
          id,
          standardId: standard.id,
          documentId,
          version,
          reference,
          title,
          kind,
          ruleId,
          group,
          text,
          outline,
        };
      });
    const planOf = ({
      version,
      name,
    }: Pick<Edition, 'version' | 'name'>): Plan<RegulationFigures> => ({
      figures: { regulations: entries.length, version, document: name },
      notes,
      steps,
    });

    const id = documentIdOf(standard, orgId, document.name);
    const siblings = library.editions.filter(
      (one) =>
        one.standardId === standard.id &&
        one.orgId === orgId &&
        !isReferenceOnlyDocument(one.documentId),
    );
    const latest = siblings.find((edition) => edition.documentId === id);
    if (latest && (await holdsExactly(db, latest, recordsFor(latest)))) return planOf(latest);
    // A file saved under a new name may still be a document that is loaded.
    for (const other of latest || !document.isNamedAfterFile ? [] : siblings) {
      const records = recordsFor(other);
      if (await holdsExactly(db, other, records)) return planOf(other);
      const shared = await regulationBodies(
        db,
        other,
        records.map((record) => record.id),
      );
      if (shared.length * 2 > records.length) {
        notes.push(
          `Most of its references are also in "${other.name}". If it is a new edition of that, import it with --document "${other.name}".`,
        );
      }
    }

    const next = {
      documentId: id,
      version: (latest?.version ?? 0) + 1,
      name: latest?.name ?? document.name,
    };
    steps.push(async (write) => {
      const label = document.label ?? write.now.slice(0, 10);
      await storeEdition(
        write,
        { ...next, standardId: standard.id, orgId, label },
        recordsFor(next),
      );
      notes.push(...(await relinkChecklists(write)));
    });
    return planOf(next);
  });
}
