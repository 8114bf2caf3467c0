import { fold } from '@audit/domain';

import { unreadable } from '../files/source.ts';
import { oneLine } from '../files/text.ts';
import { columnIndex, columnLetters, filledCells, type Row } from './sheet.ts';

type FieldRule = Readonly<{
  /** Patterns for its heading in plain lower-case words. The first that any column has is taken. */
  headings: readonly string[];
  isRequired?: boolean;
  /** Every column under its first pattern is taken, as with one for each standard. */
  isRepeatable?: boolean;
  /** Tells by a column's cells whether a heading of several meanings has this one. */
  fits?: (cells: readonly string[]) => boolean;
}>;

/** Earlier fields choose their columns first. */
export type TableRules<Field extends string> = Readonly<Record<Field, FieldRule>>;

export type Header<Field extends string> = Readonly<{
  row: Row;
  columns: ReadonlyMap<Field, readonly number[]>;
  /** Required or named fields that have no column. */
  missing: readonly Field[];
  /** Fields whose heading stands over several columns. */
  doubled: readonly Field[];
}>;

/** "Item_No. (optional)" is "item no". */
export function headingWords(heading: string): string {
  return fold(
    oneLine(heading.slice(0, 200).normalize('NFKC')).replace(/([a-z])([A-Z][a-z]|ID\b)/g, '$1 $2'),
  )
    .replace(/(?<=.)\([^)]*\)/g, '')
    .replace(/#/g, ' no ')
    .replace(/[^\p{L}\d§]+/gu, ' ')
    .trim();
}

function namedColumns(row: Row, heading: string): number[] {
  const letters = /^@([a-z]{1,3})$/i.exec(heading)?.[1]?.toUpperCase();
  if (letters) return row.cells[columnIndex(letters)]?.trim() ? [columnIndex(letters)] : [];
  const having = (spelling: (text: string) => string): number[] =>
    row.cells.flatMap((cell, at) => (cell && spelling(cell) === spelling(heading) ? [at] : []));
  const exact = having((text) => fold(oneLine(text)));
  return exact.length > 0 ? exact : having(headingWords);
}

function headerAt<Field extends string>(
  rows: readonly Row[],
  at: number,
  rules: TableRules<Field>,
  named: Readonly<Record<string, string>>,
): Header<Field> {
  const row = rows[at] as Row;
  const fields = Object.keys(rules) as Field[];
  const columns = new Map<Field, readonly number[]>();
  const free = new Map<number, string>();
  row.cells.forEach((cell, column) => cell && free.set(column, headingWords(cell)));
  const take = (field: Field, found: number[]): void => {
    if (found.length > 0) columns.set(field, found);
    for (const column of found) free.delete(column);
  };
  const cellsUnder = (column: number): string[] => {
    // A row of one cell may be a section's title, which says nothing of its column.
    const full = rows.slice(at + 1).filter((below) => filledCells(below).length > 1);
    return (full.length > 0 ? full : rows.slice(at + 1)).flatMap(
      ({ cells }) => cells[column]?.trim() || [],
    );
  };

  for (const field of fields) if (named[field]) take(field, namedColumns(row, named[field]));
  for (const field of fields.filter((one) => named[one] === undefined)) {
    const { headings, fits } = rules[field];
    for (const [rank, pattern] of headings.entries()) {
      const heading = new RegExp(`^(?:${pattern})s?$`);
      const found = [...free].flatMap(([column, words]) =>
        heading.test(words) && (rank === 0 || !fits || fits(cellsUnder(column))) ? [column] : [],
      );
      // Of different synonyms the leftmost is taken; the same heading twice is a doubt.
      const alike = found.filter((column) => free.get(column) === free.get(found[0] ?? 0));
      take(field, rules[field].isRepeatable && rank === 0 ? found : alike);
      if (found.length > 0) break;
    }
  }
  return {
    row,
    columns,
    missing: fields.filter(
      (field) => (rules[field].isRequired || named[field]) && !columns.has(field),
    ),
    doubled: fields.filter(
      (field) => !rules[field].isRepeatable && (columns.get(field)?.length ?? 0) > 1,
    ),
  };
}

function merit({ columns, missing, row }: Header<string>): number {
  const filled = filledCells(row).length;
  return columns.size - 100 * missing.length + (missing.length > 0 ? Math.min(filled, 9) / 10 : 0);
}

/** The first of those that name the most fields. */
export function bestOf<Entry>(
  entries: readonly Entry[],
  headerOf: (entry: Entry) => Header<string>,
): Entry | undefined {
  return entries.toSorted((a, b) => merit(headerOf(b)) - merit(headerOf(a)))[0];
}

export function findHeader<Field extends string>(
  rows: readonly Row[],
  rules: TableRules<Field>,
  named: Readonly<Record<string, string>>,
): Header<Field> | undefined {
  return bestOf(
    rows.map((_, at) => headerAt(rows, at, rules, named)),
    (header) => header,
  );
}

export function refuseUnknownFields(
  rules: TableRules<string>,
  named: Readonly<Record<string, string>>,
): void {
  const unknown = Object.keys(named).find((field) => !Object.hasOwn(rules, field));
  if (unknown === undefined) return;
  throw unreadable(
    `--column names "${unknown}", which is not a field here. The fields are: ${Object.keys(rules).join(', ')}.`,
  );
}

export function refuseDoubts(
  header: Header<string>,
  where: string,
  named: Readonly<Record<string, string>>,
): void {
  const { row, columns, missing, doubled } = header;
  const seen = row.cells.flatMap((cell) => (cell?.trim() ? `"${oneLine(cell).slice(0, 40)}"` : []));
  const doubts = [
    ...missing.map((field) =>
      named[field]
        ? `No column is headed "${named[field]}", which --column gives for ${field}.`
        : `No column is headed "${field}". Name its column with --column ${field}=HEADING.`,
    ),
    ...doubled.map((field) => {
      const letters = (columns.get(field) ?? []).map(columnLetters);
      return `Columns ${letters.join(' and ')} could each be the ${field}. Choose by letter, as in --column ${field}=@${letters[0]}.`;
    }),
  ];
  if (doubts.length === 0) return;
  throw unreadable(
    `${doubts.join(' ')} Row ${row.number} of ${where} has: ${seen.slice(0, 20).join(', ')}.`,
  );
}
