import { recogniseReference } from '@audit/domain';
import { expect, test } from '@jest/globals';

import { recordsWhere } from '../../../db/repositories/records.ts';
import { file, ownSample } from '../../../importers/__tests__/files.ts';
import { readStandards, readTaxonomy } from '../../../importers/index.ts';
import { change } from '../../server.ts';
import { standardsFor, storeTaxonomy } from '../../setup/content.ts';
import { importStandards, importTaxonomy } from '../index.ts';
import { server } from './office.ts';

const taxonomy = async (path: string, orgId = 'mro') =>
  importTaxonomy(server, await readTaxonomy(path), { orgId });
const rows = (text: string) => file(`Kind,Label,Parent\n${text}`);
const nodes = (orgId = 'mro') => recordsWhere(server.db, 'taxonomy', { orgIds: [orgId] });
const node = async (label: string) => (await nodes()).find((one) => one.label === label)!;
const standards = async (path: string, orgId?: string) =>
  importStandards(server, await readStandards(path), { orgId });

test('taxonomy ids last through a second import and a move, and differ between organisations', async () => {
  expect(await taxonomy(ownSample('taxonomy.csv'))).toMatchObject({ nodes: 7, changed: true });
  expect(await taxonomy(ownSample('taxonomy.csv'))).toMatchObject({ nodes: 7, changed: false });
  const { id, parentId } = await node('Calibration');
  expect(parentId).toBe((await node('Tools and equipment')).id);

  const { notes } = await taxonomy(rows('category,Calibration,measuring\ncategory,Measuring,'));
  expect(await node('Calibration')).toMatchObject({ id, parentId: (await node('Measuring')).id });
  expect(notes.join()).toContain('Kept, though not in the file');
  await taxonomy(ownSample('taxonomy.csv'), 'sea');
  expect([(await nodes()).length, (await nodes('sea')).length]).toEqual([8, 7]);
});

test("an entry with the label of an auditor's proposal accepts it", async () => {
  const proposal = {
    id: 'p',
    orgId: 'mro',
    parentId: null,
    label: 'bay 9',
    kind: 'location',
    proposed: true,
    rev: 0,
  } as const;
  await change(server, ['mro'], (write) => storeTaxonomy(write, [proposal]));
  await taxonomy(rows('location,Bay 9,'));
  expect(await nodes()).toMatchObject([{ id: 'p', label: 'Bay 9', proposed: false }]);
});

test('a missing, doubtful or circular parent is named, and a path settles the doubt', async () => {
  const bases = 'location,North,\nlocation,South,\nlocation,Store,North\nlocation,Store,South\n';
  await expect(
    taxonomy(rows(`${bases}location,Shelf,Store\nlocation,Bay,West\nlocation,A,B\nlocation,B,A`)),
  ).rejects.toThrow(/Row 6: Several entries.*\n.*Row 7: There is no location "West".*\n.*loop/);
  expect(await nodes()).toEqual([]);
  await taxonomy(rows(`${bases}location,Shelf,South > Store`));
  const { parentId } = await node('Shelf');
  expect((await nodes()).find(({ id }) => id === parentId)?.parentId).toBe(
    (await node('South')).id,
  );
  await expect(taxonomy(rows('location,South,Shelf'))).rejects.toThrow('loop');
});

test('a table replaces the words and periods that it gives, and leaves the rest', async () => {
  expect(await standards(ownSample('standards.csv'))).toMatchObject({
    standards: 2,
    notes: ['New: ISAGO.'],
  });
  expect(await standards(ownSample('standards.csv'))).toMatchObject({ changed: false });
  const all = await standardsFor(server.db, null);
  expect(all[0]).toMatchObject({
    title: 'European Union aviation rules',
    levelWords: { observation: 'Remark' },
    periods: { level2: { count: 60, unit: 'days' } },
  });
  expect(recogniseReference('145a40b', all)).toMatchObject([{ reference: '145.A.40' }]);
});

test('JSON can add a standard with its own forms of reference', async () => {
  await standards(ownSample('standards.json'));
  expect(recogniseReference('bl 12 a', await standardsFor(server.db, null))).toMatchObject([
    { standardId: 'Harbour', reference: 'Bylaw 12', paragraph: '(a)' },
  ]);
});

test('an organisation can word its own manual, but not a shared standard', async () => {
  await expect(
    standards(file('Code,Level 1\nEASA,Grave\nOM,Grave\nom,Grave'), 'mro'),
  ).rejects.toThrow(/Row 2: EASA is shared.*\n.*Row 4: om is also in row 3/);
  await standards(file('Code,Level 1\nOM,Grave'), 'mro');
  expect((await standardsFor(server.db, 'mro')).at(-1)).toMatchObject({
    id: 'mro:OM',
    levelWords: { level1: 'Grave' },
  });
  expect(await standardsFor(server.db, 'sea')).toHaveLength(11);
});
