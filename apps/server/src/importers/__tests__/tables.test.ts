import { readFileSync } from 'node:fs';

import { expect, test } from '@jest/globals';

import {
  readChecklist,
  readRegulations,
  readStandards,
  readTaxonomy,
  type ReadOptions,
} from '../index.ts';
import { file, ownSample, published, testOnPublished, workbook } from './files.ts';

async function itemsIn(path: string, options?: ReadOptions) {
  const { items, problems } = await readChecklist(path, options);
  expect(problems).toEqual([]);
  return items.map(({ section, number, question, references }) =>
    [section, number, question, ...references].join('|'),
  );
}

const CLEAN = `Section,Item,Question,Reference
Stores,1.1,Is the operator’s café store kept at 5 °C or less?,§ 145.103
Stores,1.2,"Are parts, tools and oils kept apart?",
Tools,2.1,Is each of the tools calibrated?,
`;
const ITEMS = [
  'Stores|1.1|Is the operator’s café store kept at 5 °C or less?|§ 145.103',
  'Stores|1.2|Are parts, tools and oils kept apart?',
  'Tools|2.1|Is each of the tools calibrated?',
];
const separatedBy = (separator: string) => CLEAN.replace(/,(?! )/g, separator).replaceAll('"', '');
const WINDOWS = Buffer.from(CLEAN.replace('’', '\x92'), 'latin1');

test.each<[string, string | Buffer]>([
  ['commas', CLEAN],
  ['semicolons and decimal commas', separatedBy(';').replace(/;(\d)\.(\d);/g, ';$1,$2;')],
  ['tabs in UTF-16', Buffer.from(`\ufeff${separatedBy('\t')}`, 'utf16le')],
  ['a byte-order mark and mixed line ends', `\ufeff${CLEAN.replace('\n', '\r\n')}`],
  ['a Windows code page', WINDOWS],
  [
    'title rows and empty rows',
    `sep=;\nAudit, 2027\n\n${separatedBy(';').replaceAll('\n', '\n;;;\n')}`,
  ],
  ['ruled lines', `${CLEAN.replace('Tools,', '----,--,----,---\nTools,')}====`],
  ['numbers kept as text', CLEAN.replace('1.2', '="1.2"')],
  ['an empty first column', CLEAN.replace(/^(?=.)/gm, ',')],
  ['other words for the headings', CLEAN.replace(/.*/, 'AREA,No.,Audit question *,Regulatory_Ref')],
  ['a section filled down', CLEAN.replace('Stores,1.2', ',1.2')],
  [
    'headings repeated for each page',
    CLEAN.replace('Tools,', 'Section,Item,Question,Reference\nTools,'),
  ],
])('a table with %s reads as the clean one', async (_, content) => {
  expect(await itemsIn(file(content))).toEqual(ITEMS);
});

test.each([
  [
    'in the first column',
    'Item,Question\nStores\n1.1,Tidy?\nTools,\n2.1,Clean?\nTools (continued)\n2.2,Sharp?',
  ],
  ['in the question column', 'Item,Question\n,Stores\n1.1,Tidy?\n,Tools\n2.1,Clean?\n2.2,Sharp?'],
  [
    'in the section column',
    'Section,Item,Question\nStores,,\n,1.1,Tidy?\nTools,,\n,2.1,Clean?\n,2.2,Sharp?',
  ],
])('a section can be a row of its own, %s', async (_, content) => {
  expect(await itemsIn(file(content))).toEqual([
    'Stores|1.1|Tidy?',
    'Tools|2.1|Clean?',
    'Tools|2.2|Sharp?',
  ]);
});

test('a numbered row above its own sub-items is their section', async () => {
  expect(await itemsIn(file('No,Question\n1,Stores\n1.1,Tidy?\n2,Check the tools'))).toEqual([
    '1 Stores|1.1|Tidy?',
    '1 Stores|2|Check the tools',
  ]);
});

test('a single column keeps its commas', async () => {
  expect(await itemsIn(file('Question\nTidy, and dry?'))).toEqual(['||Tidy, and dry?']);
});

test('a workbook gives numbers as they are shown, and merged cells to each of their rows', async () => {
  const rows = [
    ['Item', 'Question', 'Reference'],
    [1.9, 'A?', 'ISM 7'],
    [1.1, 'B?', null],
    [[2.2], 'C?', 'ISM 8'],
    [null, null, 'ISM 9'],
    [1.2000000000000002, 'D?', 'n/a'],
  ] as Parameters<typeof workbook>[0][string]['rows'];
  expect(await itemsIn(workbook({ List: { rows, merged: ['C2:C3', 'B4:B5'] } }))).toEqual([
    '|1.9|A?|ISM 7',
    '|1.10|B?|ISM 7',
    '|2.20|C?|ISM 8|ISM 9',
    '|1.2|D?',
  ]);
  expect(await itemsIn(ownSample('checklist.xlsx'))).toEqual(
    await itemsIn(ownSample('checklist.csv')),
  );
});

test('the sheet is asked for only where two could be meant', async () => {
  const list = (question: string) => ({
    rows: [
      ['Item', 'Question'],
      ['1', question],
    ],
  });
  const clear = workbook({
    Cover: { rows: [['Audit']] },
    Deck: list('A?'),
    Copy: list('A?'),
    Old: { ...list('B?'), hidden: true },
  });
  expect(await itemsIn(clear)).toEqual(['|1|A?']);
  const doubtful = workbook({ Deck: list('A?'), Engine: list('B?') });
  await expect(readChecklist(doubtful)).rejects.toThrow(
    '"Deck", "Engine". Choose one with --sheet',
  );
  await expect(readChecklist(doubtful, { sheet: 'Bridge' })).rejects.toThrow('no sheet "Bridge"');
  expect(await itemsIn(doubtful, { sheet: 'engine' })).toEqual(['|1|B?']);
});

test('a column that cannot be told is settled by --column', async () => {
  const unknown = file('Punkt,Prüfung,Ref\n1,Tidy?,x');
  await expect(readChecklist(unknown)).rejects.toThrow(
    /--column question=HEADING.*"Punkt", "Prüfung"/,
  );
  expect(
    await itemsIn(unknown, { columns: { question: 'PRÜFUNG', item: 'Punkt', reference: '' } }),
  ).toEqual(['|1|Tidy?']);
  await expect(readChecklist(unknown, { columns: { query: 'x' } })).rejects.toThrow(
    'The fields are',
  );
  const twice = file('Question,Question\nPropre?,Tidy?');
  await expect(readChecklist(twice)).rejects.toThrow('Columns A and B could each be the question');
  expect(await itemsIn(twice, { columns: { question: '@B' } })).toEqual(['||Tidy?']);
});

test('text that cannot be decoded is settled by --encoding', async () => {
  const unmarked = file(Buffer.from('Question\nTidy?', 'utf16le'));
  await expect(readChecklist(unmarked)).rejects.toThrow('--encoding');
  expect(await itemsIn(unmarked, { encoding: 'utf-16le' })).toEqual(['||Tidy?']);
  await expect(readChecklist(file(WINDOWS), { encoding: 'utf-8' })).rejects.toThrow(
    'not utf-8 text',
  );
  await expect(readChecklist(file(CLEAN), { encoding: 'morse' })).rejects.toThrow('not supported');
});

test('each bad row is named by the number that a spreadsheet shows', async () => {
  const { problems } = await readChecklist(
    file('Item,Question,Reference\n\n1,"Two\nlines?",\n2,,ISM 7\n3,Tidy, dry?,ISM 7\n4,#REF!,'),
  );
  expect(problems.map(({ place }) => place.name).sort()).toEqual(['Row 4', 'Row 5', 'Row 6']);
  await expect(readChecklist(file('Item,Question\n1,A?\n2,"B?\n3,C?'))).rejects.toThrow(
    'Row 3: A cell opens with a quotation mark',
  );
});

test('a table of regulations gives kinds, groups, paragraphs and reference-only entries', async () => {
  const { name, regulations } = await readRegulations(ownSample('manual.csv'));
  expect(name).toBe('manual');
  expect(regulations.map(({ kind }) => kind)).toEqual(['rule', 'rule', 'guidance', 'rule', 'rule']);
  expect(regulations[3].outline.map(({ paragraph }) => paragraph)).toEqual([undefined, '.1', '.2']);
  expect(regulations[4]).toMatchObject({ title: 'Hazardous goods', text: '', outline: [] });
  const grouped = await readRegulations(
    file('Clause,Wording\nChapter 1 Stores\n1.1,Keep it dry.\nAMC1 1.1,Use a fan.'),
  );
  expect(grouped.regulations).toMatchObject([
    { group: 'Chapter 1 Stores' },
    { kind: 'acceptable_means' },
  ]);
});

test("a taxonomy's kind is filled down, in the singular or plural", async () => {
  const { entries, problems } = await readTaxonomy(
    file('Type;Name\nCategories;Tools\n;Parts\nplace;Bay'),
  );
  expect(entries).toMatchObject([
    { kind: 'category', label: 'Tools' },
    { kind: 'category', label: 'Parts' },
  ]);
  expect(problems).toMatchObject([{ place: { name: 'Row 4' } }]);
});

test('periods are read as people write them, and a bad one or a bad JSON entry is named', async () => {
  const table = await readStandards(
    file('Code,Due level 1,Due level 2\n"ISO, ISM",2 weeks,1 year\nFAA,soon,30'),
  );
  expect(table.entries[1].changes).toMatchObject({
    code: 'ISM',
    periods: { level1: { count: 14, unit: 'days' }, level2: { count: 12, unit: 'months' } },
  });
  expect(table.problems).toMatchObject([
    { place: { name: 'Row 3' }, message: expect.stringContaining('"soon"') },
  ]);
  const json = await readStandards(
    file(readFileSync(ownSample('standards.json'), 'utf8').replace('"months"', '"moons"')),
  );
  expect(json.problems).toMatchObject([
    { place: { name: 'Entry 1' }, message: expect.stringContaining('periods.level2.unit') },
  ]);
});

testOnPublished('the real workbooks need at most the name of their sheet', async () => {
  expect(await itemsIn(published('checklists/azure-aks-review.xlsx'))).toHaveLength(110);
  const grid = published('checklists/lu-simplified-audit-grid.xlsx');
  await expect(readChecklist(grid)).rejects.toThrow('--sheet');
  const { items } = await readChecklist(grid, { sheet: 'Criteria' });
  expect([items.length, new Set(items.map(({ section }) => section)).size]).toEqual([53, 13]);
  expect(items[7]).toMatchObject({ section: 'FRAMES', number: '2.1' });
});

testOnPublished('a flag rule in CSV has its 46 sections', async () => {
  const { regulations } = await readRegulations(published('regulations/canada-marine-sms.csv'));
  expect(regulations).toHaveLength(46);
  expect(regulations.find(({ reference }) => reference.endsWith('s. 103'))?.title).toBe(
    'Audits and reviews',
  );
  expect(
    regulations.flatMap(({ title, text }) => `${title} ${text}`.match(/ISM Code/g) ?? []),
  ).toHaveLength(12);
});

test('a JSON file of standards has its texts tidied like cells, and a stray key named', async () => {
  const read = (value: object) => readStandards(file(JSON.stringify([value]), 'standards.json'));
  expect((await read({ code: ' Port ', title: 'Port\u00a0rules\n' })).entries).toMatchObject([
    { changes: { code: 'Port', title: 'Port rules' } },
  ]);
  expect((await read({ code: 'Port', titel: 'Rules' })).problems).toMatchObject([
    { message: 'standard.titel is not a known field.' },
  ]);
});
