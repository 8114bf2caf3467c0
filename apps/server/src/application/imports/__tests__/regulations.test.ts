import { expect, test } from '@jest/globals';

import { file, ownSample, published, testOnPublished } from '../../../importers/__tests__/files.ts';
import { standardsFor } from '../../setup/content.ts';
import { loadRegulations, server, storedRegulations } from './office.ts';

const ISM = { standard: 'ism' };
const CODE = 'Reference,Text\nISM 10.2,Inspect.\nISM 9.2,Report.';

test('the same content again changes nothing, however it is saved or named', async () => {
  expect(await loadRegulations(CODE, ISM)).toMatchObject({
    regulations: 2,
    version: 1,
    changed: true,
  });
  const resaved = file('Notes\n\nTEXT;REF\nReport. ;ISM 9.2\nInspect.;ISM 10.2\n', 'copy.csv');
  expect(await loadRegulations(resaved, ISM)).toMatchObject({ version: 1, changed: false });
  expect((await storedRegulations()).map(({ reference }) => reference)).toEqual([
    'ISM 9.2',
    'ISM 10.2',
  ]);
});

test('changed content is a new edition with the same ids, and the old one stays', async () => {
  await loadRegulations(CODE, ISM);
  expect(
    await loadRegulations(CODE.replace('ISM 9.2,Report', 'ISM Code §9.2,Tell'), ISM),
  ).toMatchObject({ version: 2 });
  const [old, , amended] = await storedRegulations();
  expect(old).toMatchObject({ version: 1, text: 'Report.', id: expect.stringMatching(/^\w{16}$/) });
  expect(amended).toMatchObject({ version: 2, text: 'Tell.', id: old.id });
});

test('changed content under a new file name points to --document', async () => {
  await loadRegulations(CODE, ISM);
  const { notes } = await loadRegulations(file(`${CODE}!`, 'issue-2.csv'), {
    ...ISM,
    dryRun: true,
  });
  expect(notes.join()).toContain('--document "table"');
});

test("an organisation's copy shares no id with the public one or another's", async () => {
  for (const orgId of [undefined, 'mro', 'sea']) await loadRegulations(CODE, { ...ISM, orgId });
  const stored = await storedRegulations();
  expect(new Set(stored.map(({ id }) => id)).size).toBe(6);
  expect(new Set(stored.map(({ documentId }) => documentId)).size).toBe(3);
});

test('an unknown standard is a company manual in an organisation, and an error outside one', async () => {
  const manual = ownSample('manual.csv');
  await expect(loadRegulations(manual, { standard: 'SHM' })).rejects.toThrow(
    'The codes are: EASA, ICAO',
  );
  await expect(loadRegulations(manual, { standard: 'SHM', orgId: 'none' })).rejects.toThrow(
    'no organisation',
  );
  await expect(loadRegulations(manual, { standard: 'a:b', orgId: 'mro' })).rejects.toThrow(
    "cannot be a standard's code",
  );
  await loadRegulations(manual, { standard: 'SHM', orgId: 'mro' });
  const [, shelfLife, guidance] = await storedRegulations();
  expect(guidance).toMatchObject({ standardId: 'mro:SHM', ruleId: shelfLife.id });
  expect((await standardsFor(server.db, 'sea')).map(({ code }) => code)).not.toContain('SHM');
});

test('a dry run and a failed run store nothing, and a failure names every row', async () => {
  const options = { standard: 'OM', orgId: 'mro' };
  expect(await loadRegulations(CODE, { ...options, dryRun: true })).toMatchObject({
    regulations: 2,
    version: 1,
    changed: true,
  });
  await expect(
    loadRegulations('Reference,Text,Kind\n1.1,A,\n1.1,B,\n,C,\n2,D,hint', options),
  ).rejects.toThrow(
    /3 problems:\n {2}Row 3: 1.1 is also in row 2.*1.10.*\n {2}Row 4: The reference is empty.\n {2}Row 5: The kind "hint"/,
  );
  expect(await storedRegulations()).toEqual([]);
  expect(await standardsFor(server.db, 'mro')).toHaveLength(11);
});

test("a reference that an issuer's file repeats keeps both texts", async () => {
  const section = (text: string) =>
    `<DIV8 N="9.1"><HEAD>§ 9.1 Scope.</HEAD><P>${text}</P></DIV8>\n`;
  await loadRegulations(`<DIV5 N="9" NODE="99:1">${section('Now.')}${section('Later.')}</DIV5>`);
  expect(await storedRegulations()).toMatchObject([
    { reference: '99 CFR 9.1', text: 'Now.' },
    { reference: '99 CFR 9.1 [repeat 1]', text: 'Later.' },
  ]);
});

test('an AMC belongs to the rule that its reference names, wherever it stands', async () => {
  await loadRegulations('Reference,Text\nCS 23.10,A\nCS 23.20,B\nAMC1 23.10(a),C\nGM1 23.99,D', {
    standard: 'EASA',
  });
  const [first, , means, stray] = await storedRegulations();
  expect([means.ruleId, stray.ruleId]).toEqual([first.id, null]);
});

testOnPublished(
  'every AMC and GM of Part-ADR.OR is tied to the rule in its reference',
  async () => {
    await loadRegulations(published('regulations/erules-part-adr-or.xml'), { standard: 'EASA' });
    const stored = await storedRegulations();
    const rules = new Map(stored.map(({ id, reference }) => [id, reference]));
    const companions = stored.filter(({ kind }) => kind !== 'rule');
    expect(companions).toHaveLength(150);
    for (const { reference, ruleId } of companions) {
      expect(rules.get(ruleId ?? '')).toBe(/ADR[^(]*/.exec(reference)?.[0]);
    }
    expect(stored.find(({ reference }) => reference === 'ADR.OR.C.020')?.title).toBe(
      'Findings and corrective actions',
    );
  },
);
