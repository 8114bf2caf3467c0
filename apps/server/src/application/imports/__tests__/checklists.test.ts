import type { AuditPackage } from '@audit/contracts';
import { itemsOf } from '@audit/domain';
import { expect, test } from '@jest/globals';

import { ownSample, published, testOnPublished } from '../../../importers/__tests__/files.ts';
import { ALL_GRANTS, PASSWORD } from '../../../test-utils/world.ts';
import { addAudit } from '../../setup/audits.ts';
import { addUser, grantAccess } from '../../setup/people.ts';
import { auditPackage } from '../../sync/auditPackage.ts';
import { generateChecklist } from '../index.ts';
import {
  loadChecklist,
  loadRegulations,
  server,
  storedItems,
  storedRegulations,
} from './office.ts';

const citing = (...references: string[]) =>
  `Question,Reference\n${references.map((reference, at) => `Check ${at}?,"${reference}"`).join('\n')}`;
const cited = async () =>
  (await storedItems()).map(({ citations }) =>
    citations.map(({ reference }) => reference).join('; '),
  );
async function citedTexts() {
  const texts = new Map((await storedRegulations()).map(({ id, text }) => [id, text]));
  return (await storedItems()).map(({ regulationId }) => texts.get(regulationId ?? ''));
}

test('references resolve however they are spelt or listed, and an item may cite nothing', async () => {
  await loadRegulations(ownSample('ecfr.xml'));
  await loadChecklist(
    citing(
      '99cfr900.1 a 2',
      '99 CFR 900.1(a)(1)(i), (ii) and (b)',
      '99 CFR 900.10\nISM Code §10.3',
      'Appendix A to Part 900',
      '99 CFR Part 900',
      '',
    ),
  );
  expect(await cited()).toEqual([
    '99 CFR 900.1(a)(2)',
    '99 CFR 900.1(a)(1)(i); 99 CFR 900.1(a)(1)(ii); 99 CFR 900.1(b)',
    '99 CFR 900.10; ISM 10.3',
    '99 CFR Part 900 Appendix A',
    '99 CFR Part 900',
    '',
  ]);
});

test('all that a loaded document lacks is named in one run, and nothing is stored', async () => {
  await loadRegulations(ownSample('ecfr.xml'));
  const failure = await loadChecklist(
    `${citing('99 CFR 900.11', '99 CFR 900.1(c)', 'ISM 7', '99 CFR 900.10 log book')}\n,ISM 8`,
  ).catch((error) => error);
  expect(failure.message.split('\n').slice(1)).toEqual([
    '  Row 2: "99 CFR 900.11" is not in 99 CFR Part 900. The nearest is 99 CFR 900.10.',
    '  Row 3: "99 CFR 900.1(c)" is not in 99 CFR Part 900. The nearest is 99 CFR 900.1(b).',
    '  Row 5: "99 CFR 900.10 log book" is not in the loaded documents. The nearest is 99 CFR 900.10.',
    '  Row 6: The question is empty.',
  ]);
  expect(await storedItems()).toEqual([]);
  expect(await storedRegulations()).toHaveLength(4);
});

test('a reference-only entry gives way to the real text once that is loaded', async () => {
  await loadChecklist(citing('99 CFR 900.10'));
  expect(await loadChecklist(citing('99 CFR 900.10'))).toMatchObject({
    version: 1,
    changed: false,
  });
  await loadChecklist(citing('99 CFR 900.1(b)'), { id: 'other' });
  expect(await citedTexts()).toEqual(['']);
  const [{ id }] = await storedItems();

  expect(await loadRegulations(ownSample('ecfr.xml'))).toMatchObject({
    version: 1,
    notes: expect.arrayContaining(['The checklist "list" cites this text from version 2.']),
  });
  expect(await citedTexts()).toEqual(['Each station must keep a flight log for 2 years.']);
  expect(await storedItems()).toMatchObject([{ id }]);
  expect(await storedItems('other')).toMatchObject([{ citations: [{ paragraph: '(b)' }] }]);
  expect(await loadChecklist(citing('99 CFR 900.10'))).toMatchObject({
    version: 2,
    changed: false,
  });
});

test('text that is loaded late reaches the audits that nobody has downloaded', async () => {
  await loadChecklist(citing('99 CFR 900.10', '99 CFR 900.77', 'ISM 7'), { orgId: 'mro' });
  const email = 'lead@example.com';
  const { id: lead } = await addUser(server, { email, name: 'Lead', password: PASSWORD });
  await grantAccess(server, email, 'mro', ALL_GRANTS);
  const fields = { orgId: 'mro', checklistId: 'list', title: 'Audit', site: 'Bay' };
  for (const id of ['pinned', 'waiting'])
    await addAudit(server, { ...fields, id, plannedDate: '2027-03-01', leadEmail: email });
  async function textsIn(auditId: string) {
    const got: AuditPackage = JSON.parse(await auditPackage(server, lead, auditId, {}));
    return itemsOf(got.checklist).map(
      ({ regulationId }) => got.regulations.find(({ id }) => id === regulationId)?.text,
    );
  }
  expect(await textsIn('pinned')).toEqual(['', '', '']);

  const { notes } = await loadRegulations(ownSample('ecfr.xml'));
  expect(notes.join()).toContain('Not found in it: 99 CFR 900.77.');
  expect(await textsIn('waiting')).toEqual([expect.stringContaining('flight log'), '', '']);
  expect(await textsIn('pinned')).toEqual(['', '', '']);
});

test("a checklist never reaches another organisation's manual or takes over its id", async () => {
  await loadRegulations(ownSample('manual.csv'), { standard: 'SHM', orgId: 'mro' });
  await loadChecklist(citing('SHM 2.2'), { orgId: 'sea' });
  expect(await citedTexts()).toEqual(['']);
  await expect(loadChecklist(citing('SHM 2.2'), { orgId: 'mro' })).rejects.toThrow(
    'belongs to sea',
  );
  await expect(loadChecklist(citing('SHM 2.2'))).rejects.toThrow('belongs to sea');
  await loadChecklist(citing('SHM 2.2'), { id: 'public' });
  await loadChecklist(citing('SHM 2.2'), { id: 'own', orgId: 'mro' });
  const real = (await storedRegulations()).find(({ title }) => title === 'Shelf life')?.id;
  expect((await storedItems('own'))[0].regulationId).toBe(real);
  expect((await storedItems('public'))[0].regulationId).not.toBe(real);
});

test('of two copies the latest is cited and named, while a bare number in two manuals is refused', async () => {
  await loadRegulations('Reference,Text\nISM 7,Old.', { standard: 'ISM', document: 'First' });
  await loadRegulations('Reference,Text\nISM 7,New.', { standard: 'ISM', document: 'Second' });
  expect((await loadChecklist(citing('ISM 7'))).notes.join()).toContain(
    '"Second" is the one cited',
  );
  expect(await citedTexts()).toEqual(['New.']);

  const own = { standard: 'OM', orgId: 'mro', id: 'own' };
  for (const document of ['Deck', 'Engine'])
    await loadRegulations(`Reference,Text\n3.2,${document}.`, { ...own, document });
  await expect(loadChecklist(citing('3.2'), own)).rejects.toThrow('"3.2" could be');
  expect(await loadChecklist(citing('Engine 3.2'), own)).toMatchObject({ items: 1, notes: [] });
});

const HEAD = 'Item,Question,Reference\n';
const FIRST = `${HEAD}1,Is the store dry?,ISM 7\n2,Are torque wrenches calibrated?,ISM 10.1\n3,Is the crew list current?,\n4,Are drills recorded?,ISM 8.2`;

test.each([
  [
    'one is inserted above',
    '1,Is the gangway safe?,ISM 7\n2,Is the store dry?,ISM 7\n3,Are torque wrenches calibrated?,ISM 10.1\n4,Is the crew list current?,\n5,Are drills recorded?,ISM 8.2',
    [-1, 0, 1, 2, 3],
  ],
  [
    'all are reworded',
    '1,No damp anywhere?,ISM 7\n2,Tools within date?,ISM 10.1\n3,Does it name everyone aboard?,\n4,Exercises logged?,ISM 8.2',
    [0, 1, 2, 3],
  ],
  [
    'they are reworded, renumbered and moved',
    '1,Were all drills recorded in the log?,ISM 8.2\n2,Is the crew list current and signed?,\n3,Are all wrenches calibrated?,ISM 10.1',
    [3, 2, 1],
  ],
  [
    'another takes the number of one that is removed',
    '1,Is the store dry?,ISM 7\n2,Is the gangway safe?,ISM 6\n3,Are drills recorded?,ISM 8.2',
    [0, -1, 3],
  ],
])('items keep their ids when %s', async (_, rows, expected) => {
  await loadChecklist(FIRST);
  const before = (await storedItems()).map(({ id }) => id);
  await loadChecklist(HEAD + rows);
  expect((await storedItems()).map(({ id }) => before.indexOf(id))).toEqual(expected);
});

test('items with the same words get ids of their own, and a repeated section is one', async () => {
  const rows = 'Section,Question\nDeck,Clean?\nEngine,Clean?\ndeck,Clean?';
  expect(await loadChecklist(rows)).toMatchObject({ items: 3, sections: 2 });
  const items = await storedItems();
  expect(items.map(({ number }) => number)).toEqual(['1.1', '1.2', '2.1']);
  expect(new Set(items.map(({ id }) => id)).size).toBe(3);
  for (const { id } of items) expect(id).toMatch(/^[\w-]{1,60}$/);
  expect(await loadChecklist(rows)).toMatchObject({ changed: false });
});

test("a generated checklist has each rule's top-level paragraphs, by subpart", async () => {
  await loadRegulations(ownSample('ecfr.xml'));
  await loadRegulations(ownSample('erules.xml'), { standard: 'EASA' });
  const generate = (standard: string, document: string) =>
    generateChecklist(server, { id: 'list', standard, document });
  expect(await generate('FAA', 'part 900')).toMatchObject({ items: 4, sections: 3, version: 1 });
  expect(await cited()).toEqual([
    '99 CFR 900.1(a)',
    '99 CFR 900.1(b)',
    '99 CFR 900.10',
    '99 CFR Part 900 Appendix A',
  ]);
  expect((await storedItems())[0].question).toContain('(ii) After each snag.');
  expect(await generate('FAA', 'part 900')).toMatchObject({ changed: false });
  await generate('EASA', 'Part-KITE');
  expect(await cited()).toEqual(['KITE.A.005(a)', 'KITE.A.005(b)']);
  await expect(generate('FAA', 'Part 90')).rejects.toThrow(
    '--document takes one of: "99 CFR Part 900',
  );
});

testOnPublished('the repair station checklist cites 24 real paragraphs', async () => {
  await loadRegulations(published('regulations/ecfr-14-part145.xml'));
  expect(await loadChecklist(published('checklists/repair-station.csv'))).toMatchObject({
    items: 24,
    sections: 7,
    notes: [],
  });
  expect((await storedItems()).every(({ citations }) => citations[0].paragraph)).toBe(true);
  expect((await citedTexts())[7]).toContain('calibrated to a standard acceptable to the FAA');
});

test('a document to generate from is found by some words of its name', async () => {
  await loadRegulations(ownSample('ecfr.xml'));
  const generated = (document: string) =>
    generateChecklist(server, { id: 'made', standard: 'FAA', document });
  expect(await generated('99 CFR 900')).toMatchObject({ version: 1 });
  await expect(generated('99 CFR 90')).rejects.toThrow('has no document');
});
