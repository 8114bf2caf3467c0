import { beforeEach } from '@jest/globals';

import { allEditions, findChecklist, regulationsOf } from '../../../db/repositories/content.ts';
import { file } from '../../../importers/__tests__/files.ts';
import { readChecklist, readRegulations } from '../../../importers/index.ts';
import { testServer } from '../../../test-utils/database.ts';
import type { Server } from '../../server.ts';
import { addOrganisation } from '../../setup/people.ts';
import { importChecklist, importRegulations } from '../index.ts';

type Options = {
  standard?: string;
  orgId?: string;
  dryRun?: boolean;
  document?: string;
  id?: string;
};

/** A fresh server for each test, with the organisations `mro` and `sea`. */
export let server: Server;
beforeEach(async () => {
  server = await testServer();
  for (const id of ['mro', 'sea']) await addOrganisation(server, { id, name: id, type: 'other' });
});

/** Content is told from a path by its line breaks. */
const pathOf = (source: string) => (source.includes('\n') ? file(source) : source);

export async function loadRegulations(source: string, options: Options = {}) {
  const document = await readRegulations(pathOf(source), options);
  return importRegulations(server, document, { standard: 'FAA', ...options });
}

export async function loadChecklist(source: string, options: Options = {}) {
  const checklist = await readChecklist(pathOf(source));
  return importChecklist(server, checklist, { id: 'list', standard: 'FAA', ...options });
}

/** Of every edition, the oldest first within a document. */
export async function storedRegulations() {
  const editions = await allEditions(server.db);
  return (await Promise.all(editions.map((edition) => regulationsOf(server.db, edition)))).flat();
}

export async function storedItems(id = 'list') {
  const stored = await findChecklist(server.db, id);
  return stored?.checklist.sections.flatMap(({ items }) => items) ?? [];
}
