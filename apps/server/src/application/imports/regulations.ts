import {
  refuseProblems,
  type ImportedDocument,
  type ImportedRegulation,
  type Regulation,
  type Standard,
} from '@audit/contracts';
import { recogniseReference, referenceKey, sortByReference } from '@audit/domain';

import { regulationBodies } from '../../db/repositories/content.ts';
import type { Server } from '../server.ts';
import { storeEdition } from '../setup/content.ts';
import { documentId, regulationId } from './ids.ts';
import { declaredStandard, openLibrary } from './library.ts';
import { carryOut, isSameJson, listed, type ImportOptions, type ImportResult } from './plan.ts';

export type RegulationFigures = Readonly<{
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

export function importRegulations(
  server: Server,
  document: ImportedDocument,
  options: ImportOptions & Readonly<{ standard: string }>,
): Promise<ImportResult<RegulationFigures>> {
  return carryOut(server, options, async (db) => {
    const library = await openLibrary(db, options.orgId);
    const { orgId } = library;
    const { standard, steps, notes } = declaredStandard(library, options.standard);
    const { entries, repeats } = distinct(document, standard);
    if (repeats.length > 0)
      notes.push(`The file repeats these references, now marked as repeats: ${listed(repeats)}.`);

    const id = documentId(standard, orgId, document.name);
    const latest = library.editions.find((edition) => edition.documentId === id);
    const ruleOf = ruleFinder(entries, standard);
    // Only the issuer's own numbering is known to sort; a manual keeps the order that its author gave it.
    const isSortable =
      !document.isPublished &&
      entries.every(({ reference }) => recogniseReference(reference, [standard]).length > 0) &&
      standard.references.forms.length > 0;
    const regulations = (isSortable ? sortByReference(standard, entries) : entries).map(
      (entry): Regulation => {
        const { reference, title, kind, group, text, outline } = entry;
        const rule = ruleOf(entry);
        return {
          id: regulationId(standard, id, reference),
          standardId: standard.id,
          documentId: id,
          version: latest?.version ?? 0,
          reference,
          title,
          kind,
          ruleId: rule ? regulationId(standard, id, rule.reference) : null,
          group,
          text,
          outline,
        };
      },
    );

    const stored = latest && (await regulationBodies(db, latest));
    const isSame =
      stored?.length === regulations.length &&
      regulations.every((regulation, at) => isSameJson(JSON.parse(stored[at] ?? ''), regulation));
    const version = (latest?.version ?? 0) + (isSame ? 0 : 1);
    const name = latest?.name ?? document.name;
    if (!isSame) {
      steps.push((write) => {
        const label = document.label ?? write.now.slice(0, 10);
        const heading = { documentId: id, version, standardId: standard.id, orgId, name, label };
        return storeEdition(
          write,
          heading,
          regulations.map((regulation) => ({ ...regulation, version })),
        );
      });
    }
    return {
      figures: { regulations: regulations.length, version, document: name },
      notes: [...document.notes, ...notes],
      steps,
    };
  });
}
