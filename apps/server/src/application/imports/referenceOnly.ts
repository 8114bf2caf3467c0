import type { Regulation, Standard } from '@audit/contracts';
import { recogniseReference, sortByReference, type Reading } from '@audit/domain';

import { regulationsOf } from '../../db/repositories/content.ts';
import type { Db } from '../../db/tables.ts';
import { storeEdition } from '../setup/content.ts';
import { referenceOnlyDocumentId, regulationId } from './ids.ts';
import type { Library } from './library.ts';
import type { Step } from './plan.ts';

/** One document for all that no standard's forms can read, or each stray remark would be its own. */
const UNRECOGNISED = 'Other references';

type Gathered = { standard: Standard; name: string; references: Map<string, string> };

type ReferenceOnlyEntries = Readonly<{
  /** Returns the entry's id. */
  add: (reading: Reading) => string;
  documentNames: () => string[];
  steps: (db: Db) => Promise<Step[]>;
}>;

/**
 * Gathers what a checklist cites of documents that are not loaded. Imports never resolve against
 * these entries, so they cannot stand in the way of the real text once it is loaded.
 */
export function referenceOnlyEntries(library: Library, declared: Standard): ReferenceOnlyEntries {
  const { orgId } = library;
  const documents = new Map<string, Gathered>();
  const names = new Set<string>();

  async function stepFor(
    db: Db,
    documentId: string,
    { standard, name, references }: Gathered,
  ): Promise<Step[]> {
    const latest = library.editions.find((edition) => edition.documentId === documentId);
    const held = new Map(
      (latest ? await regulationsOf(db, latest) : []).map((entry) => [entry.id, entry]),
    );
    if ([...references.keys()].every((id) => held.has(id))) return [];
    const version = (latest?.version ?? 0) + 1;
    const common = { standardId: standard.id, documentId, version };
    const added = [...references].filter(([id]) => !held.has(id));
    const blanks = added.map(([id, reference]): Regulation => ({
      id,
      ...common,
      reference,
      title: '',
      kind: 'rule',
      ruleId: null,
      group: '',
      text: '',
      outline: [],
    }));
    const entries = [...blanks, ...[...held.values()].map((entry) => ({ ...entry, version }))];
    const heading = { ...common, orgId, name, label: 'References only' };
    return [(write) => storeEdition(write, heading, sortByReference(standard, entries))];
  }

  return {
    add({ standardId, documentName, reference }) {
      const standard = library.standards.find(({ id }) => id === standardId) ?? declared;
      const name =
        recogniseReference(reference, [standard]).length > 0 ? documentName : UNRECOGNISED;
      names.add(documentName);
      const documentId = referenceOnlyDocumentId(standard, orgId, name);
      const document = documents.get(documentId) ?? { standard, name, references: new Map() };
      const id = regulationId(standard, documentId, reference);
      documents.set(documentId, document);
      document.references.set(id, reference);
      return id;
    },
    documentNames: () => [...names],
    async steps(db) {
      const steps: Step[] = [];
      for (const [id, document] of documents) steps.push(...(await stepFor(db, id, document)));
      return steps;
    },
  };
}
