import { posix } from 'node:path';

import { unreadable, withProgress, type ReadOptions, type Source } from '../files/source.ts';
import { childOf, elementsOf, plainText, streamXml, type XmlElement } from '../files/xml.ts';
import type { Archive } from '../files/zip.ts';
import { shownNumber } from './numberFormat.ts';
import { columnIndex, type Row, type Sheet } from './sheet.ts';

// Sheets are streamed here, since the ready-made readers fill a sheet's whole rectangle in memory
// and tell neither which cells are merged nor how a number is shown.

type Lookups = Readonly<{ strings: readonly string[]; formats: readonly string[] }>;

const MOST_MERGED_CELLS = 5_000_000;

async function collect<Value>(
  part: Source | undefined,
  isWanted: (name: string, parent?: string) => boolean,
  read: (element: XmlElement) => Value,
): Promise<Value[]> {
  const values: Value[] = [];
  if (!part) return values;
  await streamXml(part, {
    open: ({ name }, parents) => (isWanted(name, parents.at(-1)?.name) ? 'keep' : 'enter'),
    close(element, parents) {
      if (isWanted(element.name, parents.at(-1)?.name)) values.push(read(element));
    },
  });
  return values;
}

function richText(item: XmlElement | undefined): string {
  const runs = [item, ...elementsOf(item, 'r')].map((run) => plainText(childOf(run, 't')));
  return runs
    .join('')
    .replace(/_x([\da-f]{4})_/gi, (_, code: string) => String.fromCharCode(parseInt(code, 16)));
}

function cellText(cell: XmlElement, { strings, formats }: Lookups): string {
  const { t: type = 'n', s: style = '0' } = cell.attributes;
  if (type === 'inlineStr') return richText(childOf(cell, 'is'));
  const value = plainText(childOf(cell, 'v'));
  if (!value) return '';
  if (type === 's') return strings[Number(value)] ?? '#REF!';
  if (type === 'b') return value === '1' ? 'TRUE' : 'FALSE';
  return type === 'n' ? shownNumber(Number(value), formats[Number(style)] ?? '') : value;
}

function markMerged(rows: readonly Row[], ranges: readonly string[]): void {
  const positions = new Map(rows.map((row, at) => [row.number, at]));
  let budget = MOST_MERGED_CELLS;
  for (const range of ranges) {
    const [, left = '', top, right, bottom] =
      /^([A-Z]{1,3})(\d+):([A-Z]{1,3})(\d+)$/.exec(range) ?? [];
    const [column, start = rows.length] = [columnIndex(left), positions.get(Number(top))];
    const first = rows[start];
    if (!first?.cells[column]) continue;
    if (left !== right) first.isMergedAcross = true;
    for (
      let at = start + 1, row = rows[at];
      row && row.number <= Number(bottom);
      row = rows[++at]
    ) {
      if (--budget < 0) throw unreadable('The workbook is damaged: its merged cells overlap.');
      row.cells[column] = first.cells[column];
      (row.mergedDown ??= new Set()).add(column);
    }
  }
}

async function sheetRows(part: Source, lookups: Lookups, most: number): Promise<Row[]> {
  const rows: Row[] = [];
  const ranges: string[] = [];
  let row: Row = { number: 0, cells: [] };
  let column = -1;
  await streamXml(part, {
    open({ name, attributes }) {
      if (name === 'mergeCell') ranges.push(attributes.ref ?? '');
      if (name === 'row')
        [row, column] = [{ number: Number(attributes.r) || row.number + 1, cells: [] }, -1];
      return name === 'c' ? 'keep' : 'enter';
    },
    close(element) {
      if (element.name === 'row' && row.cells.length > 0) rows.push(row);
      if (element.name !== 'c') return;
      const letters = /^[A-Z]{1,3}/.exec(element.attributes.r ?? '')?.[0];
      column = letters ? columnIndex(letters) : column + 1;
      const text = cellText(element, lookups);
      if (text.trim()) row.cells[column] = text;
    },
    isDone: () => rows.length > most,
  });
  markMerged(rows, ranges);
  return rows;
}

async function numberFormats(styles: Source | undefined): Promise<string[]> {
  const entries = await collect(
    styles,
    (_, parent) => parent === 'numFmts' || parent === 'cellXfs',
    ({ name, attributes }) => ({ name, id: attributes.numFmtId, code: attributes.formatCode }),
  );
  const codes = new Map<string | undefined, string | undefined>([['2', '0.00']]);
  for (const id of ['14', '15', '16', '17', '22']) codes.set(id, 'yyyy-mm-dd');
  for (const { name, id, code } of entries) if (name === 'numFmt') codes.set(id, code);
  return entries.filter(({ name }) => name === 'xf').map(({ id }) => codes.get(id) ?? '');
}

export function isWorkbook(archive: Archive): boolean {
  return archive.has('xl/workbook.xml');
}

export async function workbookSheets(archive: Archive, options: ReadOptions): Promise<Sheet[]> {
  const attributesOf = (path: string, name: string): Promise<XmlElement['attributes'][]> =>
    collect(
      archive.get(path),
      (found) => found === name,
      (element) => element.attributes,
    );
  const links = await attributesOf('xl/_rels/workbook.xml.rels', 'Relationship');
  const partOf = (link: (typeof links)[number] | undefined): Source | undefined =>
    archive.get(
      posix
        .resolve('/xl', link?.Target ?? '')
        .slice(1)
        .toLowerCase(),
    );
  const partOfType = (type: string): Source | undefined =>
    partOf(links.find((link) => link.Type?.endsWith(type)));
  const lookups = {
    strings: await collect(partOfType('/sharedStrings'), (name) => name === 'si', richText),
    formats: await numberFormats(partOfType('/styles')),
  };
  const linksById = new Map(links.map((link) => [link.Id, link]));
  return (await attributesOf('xl/workbook.xml', 'sheet')).map(({ name = '', id, state }) => {
    const part = partOf(linksById.get(id));
    if (!part) throw unreadable(`The workbook is damaged: its sheet "${name}" is missing.`);
    return {
      name,
      isHidden: state === 'hidden' || state === 'veryHidden',
      rows: (most) => sheetRows(withProgress(part, options), lookups, most),
    };
  });
}
