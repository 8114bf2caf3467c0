import { existsSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

import { afterAll, test } from '@jest/globals';
import { strToU8, zipSync } from 'fflate';

const ROOT = resolve(__dirname, '../../../../..');

export const ownSample = (name: string) => join(ROOT, 'docs/samples', name);
export const published = (name: string) => join(ROOT, '../shared/samples', name);
/** Published files are kept outside the project. */
export const testOnPublished = existsSync(published('')) ? test : test.skip;

const folder = mkdtempSync(join(tmpdir(), 'imports-'));
afterAll(() => rmSync(folder, { recursive: true }));

export function file(content: string | Uint8Array, name = 'table.csv') {
  const path = join(mkdtempSync(join(folder, 'file-')), name);
  writeFileSync(path, content);
  return path;
}

export function zipped(parts: Record<string, string>) {
  return zipSync(
    Object.fromEntries(Object.entries(parts).map(([name, text]) => [name, strToU8(text)])),
  );
}

/** A number in an array is shown with two decimals. */
type Cell = string | number | [number] | null;
type SheetSpec = { rows: Cell[][]; merged?: string[]; hidden?: boolean };

function cellXml(cell: Cell, address: string) {
  if (cell === null) return '';
  if (typeof cell === 'string')
    return `<c r="${address}" t="inlineStr"><is><t>${cell}</t></is></c>`;
  return `<c r="${address}" s="${Array.isArray(cell) ? 1 : 0}"><v>${cell}</v></c>`;
}

function sheetXml({ rows, merged = [] }: SheetSpec) {
  const cells = (row: Cell[], number: number) =>
    row.map((cell, at) => cellXml(cell, String.fromCharCode(65 + at) + number)).join('');
  return `<worksheet><sheetData>${rows.map((row, at) => `<row r="${at + 1}">${cells(row, at + 1)}</row>`).join('')}</sheetData>
    <mergeCells>${merged.map((range) => `<mergeCell ref="${range}"/>`).join('')}</mergeCells></worksheet>`;
}

export function workbookParts(sheets: Record<string, SheetSpec>): Record<string, string> {
  const entries = Object.entries(sheets);
  const each = (xml: (name: string, at: number) => string) =>
    entries.map(([name], at) => xml(name, at)).join('');
  return {
    'xl/workbook.xml': `<workbook><sheets>${each((name, at) => `<sheet name="${name}" r:id="s${at}" state="${sheets[name].hidden ? 'hidden' : 'visible'}"/>`)}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships><Relationship Id="f" Type="x/styles" Target="styles.xml"/>
      ${each((_, at) => `<Relationship Id="s${at}" Type="x/worksheet" Target="worksheets/${at}.xml"/>`)}</Relationships>`,
    'xl/styles.xml':
      '<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="2"/></cellXfs></styleSheet>',
    ...Object.fromEntries(
      entries.map(([, sheet], at) => [`xl/worksheets/${at}.xml`, sheetXml(sheet)]),
    ),
  };
}

export const workbook = (sheets: Record<string, SheetSpec>) =>
  file(zipped(workbookParts(sheets)), 'book.xlsx');
