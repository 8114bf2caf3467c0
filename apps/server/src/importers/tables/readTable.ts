import { Refusal } from '@audit/contracts';
import { fold } from '@audit/domain';

import { encodingOf } from '../files/encoding.ts';
import {
  fileSource,
  firstBytes,
  unreadable,
  withProgress,
  type ReadOptions,
  type Source,
} from '../files/source.ts';
import { isXml } from '../files/xml.ts';
import { isZip, withArchive } from '../files/zip.ts';
import { csvRows, SEPARATORS } from './csv.ts';
import {
  bestOf,
  findHeader,
  refuseDoubts,
  refuseUnknownFields,
  type Header,
  type TableRules,
} from './headings.ts';
import { tableOf, type Table } from './records.ts';
import type { Row, Sheet } from './sheet.ts';
import { isWorkbook, workbookSheets } from './workbook.ts';

export type TableKind<Field extends string> = Readonly<{
  /** The first is the one that makes a row a record. */
  rules: TableRules<Field>;
  mostRows: number;
  /** Names the limit that more rows would break. */
  tooLong: string;
}>;

/** How far down the headings are looked for. */
const FIRST_ROWS = 100;

const OTHER_FORMATS: readonly [RegExp, string][] = [
  [/^\xd0\xcf\x11\xe0/, 'an old or password-protected Office file'],
  [/^%PDF/, 'a PDF'],
  [/^\x1f\x8b/, 'compressed with gzip'],
];

function checkedLength(rows: Row[], { mostRows, tooLong }: TableKind<string>): Row[] {
  if (rows.length > mostRows) throw new Refusal('too_large', tooLong);
  return rows;
}

const fieldsOf = <Field extends string>(kind: TableKind<Field>): Field[] =>
  Object.keys(kind.rules) as Field[];

async function separatedTable<Field extends string>(
  source: Source,
  kind: TableKind<Field>,
  options: ReadOptions,
): Promise<Table<Field>> {
  const { columns: named = {} } = options;
  const encoding = options.encoding ?? (await encodingOf(source));
  // The separator is the one under which the headings can be read.
  const tries: { separator: string; header: Header<Field>; failure?: Error }[] = [];
  let firstFailure: Error | undefined;
  for (const separator of SEPARATORS) {
    const { rows, failure } = await csvRows(source, encoding, separator, FIRST_ROWS);
    const header = findHeader(rows, kind.rules, named);
    firstFailure ??= failure;
    if (header) tries.push({ separator, header, failure });
  }
  // A heading such as "Question,Owner" is two, though only one of them is a field.
  tries.sort((a, b) => b.header.row.cells.length - a.header.row.cells.length);
  const best = bestOf(tries, ({ header }) => header);
  if (!best) throw firstFailure ?? unreadable(`${source.name} has no rows.`);
  if (best.failure) throw best.failure;
  refuseDoubts(best.header, source.name, named);

  const { rows, failure } = await csvRows(
    withProgress(source, options),
    encoding,
    best.separator,
    kind.mostRows,
  );
  if (failure) throw failure;
  const table = tableOf(checkedLength(rows, kind), best.header, fieldsOf(kind), true);
  if (!options.encoding && !encoding.startsWith('utf')) {
    table.notes.push(`Read as ${encoding}. If letters look wrong, import again with --encoding.`);
  }
  return table;
}

async function workbookTable<Field extends string>(
  sheets: readonly Sheet[],
  kind: TableKind<Field>,
  { sheet: wanted, columns: named = {} }: ReadOptions,
): Promise<Table<Field>> {
  const quoted = (some: readonly Sheet[]): string => some.map(({ name }) => `"${name}"`).join(', ');
  const offered = sheets.filter(({ name, isHidden }) =>
    wanted === undefined ? !isHidden : fold(name.trim()) === fold(wanted.trim()),
  );
  if (offered.length === 0 && wanted !== undefined) {
    throw unreadable(`There is no sheet "${wanted}". --sheet takes one of: ${quoted(sheets)}.`);
  }
  const found: { sheet: Sheet; header: Header<Field> }[] = [];
  for (const sheet of offered) {
    const header = findHeader(
      (await sheet.rows(FIRST_ROWS)).slice(0, FIRST_ROWS),
      kind.rules,
      named,
    );
    if (header) found.push({ sheet, header });
  }
  const best = bestOf(found, ({ header }) => header);
  if (!best)
    throw unreadable(`There are no rows to read. --sheet takes one of: ${quoted(sheets)}.`);
  const others = offered.length > 1 ? ` (--sheet takes one of: ${quoted(sheets)})` : '';
  refuseDoubts(best.header, `the sheet "${best.sheet.name}"${others}`, named);

  const read = async ({ sheet, header }: typeof best): Promise<Table<Field>> =>
    tableOf(checkedLength(await sheet.rows(kind.mostRows), kind), header, fieldsOf(kind), false);
  const contentOf = ({ records }: Table<Field>): string =>
    JSON.stringify(records.map(({ values }) => values));
  const table = await read(best);
  // One stray heading on a cover sheet makes no rival, and a copy of the same list leaves no doubt.
  const fewest = Math.min(2, best.header.columns.size);
  const rivals = found.filter(
    ({ header }) => header.missing.length === 0 && header.columns.size >= fewest,
  );
  for (const rival of rivals.filter((one) => one !== best)) {
    const other = await read(rival);
    if (other.records.length > 0 && contentOf(other) !== contentOf(table)) {
      throw unreadable(
        `Several sheets could be meant: ${quoted(rivals.map(({ sheet }) => sheet))}. Choose one with --sheet NAME.`,
      );
    }
  }
  if (offered.length > 1) table.notes.unshift(`Read the sheet "${best.sheet.name}".`);
  return table;
}

/** Reads CSV or xlsx, told apart by content. */
export async function readTable<Field extends string>(
  path: string,
  kind: TableKind<Field>,
  options: ReadOptions,
): Promise<Table<Field>> {
  refuseUnknownFields(kind.rules, options.columns ?? {});
  const source = await fileSource(path);
  const head = await firstBytes(source);
  const notTable = (what: string): Error =>
    unreadable(`${source.name} is ${what}. Save it as CSV or xlsx.`);
  const [, format] =
    OTHER_FORMATS.find(([start]) => start.test(head.toString('latin1', 0, 8))) ?? [];
  if (format || isXml(head)) throw notTable(format ?? 'XML or HTML');

  const table = isZip(head)
    ? await withArchive(path, source.name, async (archive) => {
        if (!isWorkbook(archive)) throw notTable('a zip, but not an xlsx workbook');
        return workbookTable(await workbookSheets(archive, options), kind, options);
      })
    : await separatedTable(source, kind, options);
  if (table.records.length + table.problems.length === 0) {
    throw unreadable(`${source.name} has no rows under its headings.`);
  }
  return table;
}
