import { stringify } from 'csv-stringify/sync';

export type Columns<Row> = Readonly<Record<string, (row: Row) => string | number | null>>;

/** As Excel needs it: marked as UTF-8, and with an apostrophe before what it would run. */
export function csvText<Row>(columns: Columns<Row>, rows: readonly Row[]): string {
  const cells = rows.map((row) => Object.values(columns).map((cellOf) => cellOf(row)));
  return stringify([Object.keys(columns), ...cells], {
    bom: true,
    record_delimiter: 'windows',
    quoted_string: true,
    escape_formulas: true,
  });
}
