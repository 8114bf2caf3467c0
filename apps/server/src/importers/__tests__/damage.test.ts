import { readFileSync, truncateSync } from 'node:fs';

import { LIMITS, Refusal } from '@audit/contracts';
import { expect, test } from '@jest/globals';
import * as fc from 'fast-check';

import { readChecklist, readRegulations, readStandards, readTaxonomy } from '../index.ts';
import { file, ownSample, workbookParts, zipped } from './files.ts';

const SEEDED = { seed: 11, numRuns: 60 };
const LIST = workbookParts({
  List: {
    rows: [
      ['Item', 'Question'],
      [1, 'Tidy?'],
    ],
    merged: ['A2:A3'],
  },
});

const edits = fc.array(
  fc.tuple(
    fc.nat(),
    fc.nat(30),
    fc.oneof(
      fc.uint8Array({ maxLength: 4 }),
      fc.constantFrom(
        ...['"', '<', '&', ',', '\n', '</P>', '-1', ''].map((text) => Buffer.from(text)),
      ),
    ),
  ),
  { minLength: 1, maxLength: 3 },
);

function damaged(original: Uint8Array, changes: [number, number, Uint8Array][]) {
  return changes.reduce((bytes, [where, cut, put]) => {
    const at = where % (bytes.length + 1);
    return Buffer.concat([bytes.subarray(0, at), put, bytes.subarray(at + cut)]);
  }, original);
}

async function expectNoCrash(reading: Promise<{ problems: unknown }>) {
  const outcome = await reading.catch((error: unknown) => error);
  if (!(outcome instanceof Refusal)) expect(outcome).toHaveProperty('problems');
}

test.each([
  ['ecfr.xml', readRegulations],
  ['erules.xml', readRegulations],
  ['manual.csv', readRegulations],
  ['checklist.csv', readChecklist],
  ['checklist.xlsx', readChecklist],
  ['taxonomy.csv', readTaxonomy],
  ['standards.csv', readStandards],
  ['standards.json', readStandards],
])('a damaged %s is read or refused, never a crash', async (name, read) => {
  const original = readFileSync(ownSample(name));
  await fc.assert(
    fc.asyncProperty(edits, (changes) =>
      expectNoCrash(read(file(damaged(original, changes), name))),
    ),
    SEEDED,
  );
});

test('a workbook with a damaged part is read or refused, never a crash', async () => {
  await fc.assert(
    fc.asyncProperty(fc.constantFrom(...Object.keys(LIST)), edits, (part, changes) =>
      expectNoCrash(
        readChecklist(
          file(zipped({ ...LIST, [part]: damaged(Buffer.from(LIST[part]), changes).toString() })),
        ),
      ),
    ),
    SEEDED,
  );
});

test.each(['ecfr.xml', 'erules.xml', 'checklist.xlsx'])(
  '%s cut short anywhere is refused',
  async (name) => {
    const whole = readFileSync(ownSample(name));
    const read = name.endsWith('xml') ? readRegulations : readChecklist;
    await fc.assert(
      fc.asyncProperty(fc.nat(whole.length - 2), (length) =>
        expect(read(file(whole.subarray(0, length), name))).rejects.toBeInstanceOf(Refusal),
      ),
      SEEDED,
    );
  },
);

test('a workbook whose content no longer matches its checksum is refused', async () => {
  const bytes = Buffer.from(zipped(LIST));
  const entry = bytes.lastIndexOf('PK\x01\x02', undefined, 'latin1');
  bytes[entry + 16] ^= 1;
  await expect(readChecklist(file(bytes))).rejects.toThrow('is damaged');
});

test('broken XML is refused with its line and element', async () => {
  await expect(
    readRegulations(file('<DIV5 NODE="9:1">\n<DIV8 N="1">\n<P>Text</DIV8>', 'a.xml')),
  ).rejects.toThrow('line 3, in <P>');
});

test('declared entities are never expanded, and endless nesting is refused', async () => {
  const entity =
    '<!DOCTYPE DIV5 [<!ENTITY word "kite">]><DIV5 NODE="9:1"><HEAD>&word;</HEAD></DIV5>';
  await expect(readRegulations(file(entity))).rejects.toThrow('Invalid character entity');
  await expect(readRegulations(file(`<DIV5>${'<P>'.repeat(500)}`))).rejects.toThrow('nest over');
});

test('a file of another kind is named as such', async () => {
  await expect(readChecklist(file('%PDF-1.7'))).rejects.toThrow('is a PDF');
  await expect(readRegulations(file('<html/>'))).rejects.toThrow('its root is <html>');
  await expect(readChecklist(file(zipped({ 'a.txt': 'a' })))).rejects.toThrow(
    'not an xlsx workbook',
  );
  await expect(readChecklist(`${file('a')}.missing`)).rejects.toThrow('There is no file');
});

test('a file or a workbook over 300 MB is refused unread', async () => {
  const large = file('Question\n');
  truncateSync(large, LIMITS.importFileBytes + 1);
  await expect(readChecklist(large)).rejects.toThrow('300 MB');

  const declaring = (size: number) => {
    const bytes = Buffer.from(zipped(LIST));
    bytes.writeUInt32LE(size, bytes.lastIndexOf('PK\x01\x02', undefined, 'latin1') + 24);
    return file(bytes);
  };
  await expect(readChecklist(declaring(LIMITS.importFileBytes))).rejects.toThrow('300 MB');
  await expect(readChecklist(declaring(10))).rejects.toThrow('too many bytes');
});

test('a checklist can have 20,000 items and no more', async () => {
  const withItems = (count: number) => readChecklist(file(`Question\n${'Tidy?\n'.repeat(count)}`));
  expect((await withItems(20_000)).items).toHaveLength(20_000);
  await expect(withItems(20_001)).rejects.toThrow('20,000 items');
  await expect(withItems(1_000_000)).rejects.toThrow('20,000 items');
});

test('endless empty rows are refused', async () => {
  await expect(readChecklist(file(`Question\nTidy?${'\n'.repeat(3_000_000)}`))).rejects.toThrow(
    '2,000,000 rows',
  );
});

test("a cell in a sheet's far corner takes no room", async () => {
  const far = LIST['xl/worksheets/0.xml'].replace(
    '</sheetData>',
    '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row></sheetData>',
  );
  const { items } = await readChecklist(file(zipped({ ...LIST, 'xl/worksheets/0.xml': far })));
  expect(items).toHaveLength(1);
});
