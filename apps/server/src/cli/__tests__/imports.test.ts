import { expect, test } from '@jest/globals';

import { file, ownSample, published, testOnPublished } from '../../importers/__tests__/files.ts';
import { commandOn } from '../../test-utils/command.ts';
import { testLocation } from '../../test-utils/database.ts';

async function withOrganisation() {
  const command = commandOn(await testLocation());
  await command.json('org add mro --name Example --type maintenance');
  return command;
}

test('every sample in the docs imports', async () => {
  const { json } = await withOrganisation();
  const load = (what: string, name: string, options = '') =>
    json(`import ${what} ${ownSample(name)} ${options}`.trim());
  const own = '--standard SHM --org mro';
  expect(await load('regulations', 'ecfr.xml', '--standard FAA')).toMatchObject({
    regulations: 4,
    version: 1,
  });
  expect(await load('regulations', 'erules.xml', '--standard EASA')).toMatchObject({
    regulations: 2,
  });
  expect(await load('regulations', 'manual.csv', `${own} --document Stores`)).toMatchObject({
    regulations: 5,
    document: 'Stores',
  });
  expect(await load('checklist', 'checklist.xlsx', `${own} --id stores`)).toMatchObject({
    items: 5,
    sections: 2,
    version: 1,
  });
  expect(await load('checklist', 'checklist.csv', `${own} --id stores`)).toMatchObject({
    version: 1,
    changed: false,
  });
  expect(await load('taxonomy', 'taxonomy.csv', '--org mro')).toMatchObject({ nodes: 7 });
  expect(await load('standards', 'standards.csv')).toMatchObject({ standards: 2 });
  expect(await load('standards', 'standards.json')).toMatchObject({ standards: 1 });
  expect(await json(`checklist generate all ${own} --document Stores`)).toMatchObject({
    items: 7,
    sections: 1,
    version: 1,
  });
});

test('a dry run says what it would store, with its notes apart, and stores nothing', async () => {
  const { run, json } = await withOrganisation();
  const path = file('Punkt;Prüfung;Wer\n1;Sauber?;Lager');
  const { stdout, stderr } = await run(
    `import checklist ${path} --id a --standard ISM --dry-run --column question=Prüfung --column item=Punkt`,
  );
  expect(stdout).toBe('Would store 1 item in 1 section, version 1. Nothing was stored.\n');
  expect(stderr).toBe('Columns not used: Wer.\n');
  expect(await json('checklist list')).toEqual([]);
});

test('a failure names its cause and prints no result', async () => {
  const { failure } = await withOrganisation();
  const command = `import checklist ${file('Item,Question\n1,\n2,Tidy?\n3,')} --id a --standard ISM`;
  expect(await failure(command)).toMatch(/2 problems:\n {2}Row 2: .*\n {2}Row 4: /);
  expect(await failure(`${command} --column question`)).toContain('FIELD=HEADING');
});

testOnPublished.each([
  ['regulations', 'ecfr-33-part84.xml --standard Flag', { regulations: 14 }],
  ['regulations', 'ecfr-33-part85-reserved.xml --standard Flag', { regulations: 0 }],
  ['regulations', 'ecfr-bulk-title1.xml --standard FAA', { regulations: 288 }],
  ['regulations', 'canada-marine-sms.csv --standard Flag', { regulations: 46 }],
  ['checklist', 'azure-aks-review.xlsx --standard ISO --id a', { items: 110 }],
  [
    'checklist',
    'lu-simplified-audit-grid.xlsx --standard ISO --id a --sheet Criteria',
    { items: 53, sections: 13 },
  ],
])('import %s %s', async (what, words, expected) => {
  const { json } = await withOrganisation();
  const command = `import ${what} ${published(what === 'checklist' ? 'checklists' : what)}/${words}`;
  expect(await json(command)).toMatchObject({ ...expected, version: 1, changed: true });
  expect(await json(command)).toMatchObject({ version: 1, changed: false });
});
