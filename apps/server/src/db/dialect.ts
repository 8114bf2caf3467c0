import { CompiledQuery, PostgresAdapter, sql, type RawBuilder } from 'kysely';

import type { Db, Tables } from './tables.ts';

// The few words in which SQLite and PostgreSQL differ. All other SQL is written once.

type Row = Readonly<Record<string, string | number | null>>;
type Source = Readonly<{ select: string; values: unknown[] }>;

/** Enough to make the cost of a call small, and few enough for the statement to be used again. */
const SQLITE_ROWS_PER_INSERT = 50;

export function isPostgres(db: Db): boolean {
  return db.getExecutor().adapter instanceof PostgresAdapter;
}

/** For the right side of an `in`: one parameter, however long the list is. */
export function anyOf(db: Db, ids: readonly string[]): RawBuilder<string> {
  const json = JSON.stringify(ids);
  return isPostgres(db)
    ? sql<string>`(select jsonb_array_elements_text(${json}::jsonb))`
    : sql<string>`(select value from json_each(${json}))`;
}

/**
 * Looks each key up in the primary key's index, whatever the table's statistics say. Given an `in`,
 * PostgreSQL scans every row of a table that has grown faster than it was analysed.
 */
export async function rowsByKey<Table extends keyof Tables>(
  db: Db,
  table: Table,
  [firstColumn, first]: readonly [keyof Tables[Table] & string, string],
  [secondColumn, seconds]: readonly [keyof Tables[Table] & string, readonly string[]],
): Promise<Tables[Table][]> {
  if (seconds.length === 0) return [];
  const json = JSON.stringify([...new Set(seconds)]);
  const match = sql`${sql.table(table)} found where ${sql.ref(`found.${firstColumn}`)} = ${first}
    and ${sql.ref(`found.${secondColumn}`)} = wanted.value`;
  const from = isPostgres(db)
    ? sql`jsonb_array_elements_text(${json}::jsonb) wanted,
        lateral (select * from ${match} limit 1) found`
    : sql`json_each(${json}) wanted cross join ${match}`;
  return (await sql<Tables[Table]>`select found.* from ${from}`.execute(db)).rows;
}

/** One round trip and one parameter. A column is a number where the first row's is. */
function postgresSources(columns: readonly string[], rows: readonly Row[]): Source[] {
  const picks = columns.map((column, at) =>
    typeof rows[0]?.[column] === 'number' ? `(value ->> ${at})::bigint` : `value ->> ${at}`,
  );
  const json = JSON.stringify(rows.map((row) => columns.map((column) => row[column])));
  return [{ select: `select ${picks} from jsonb_array_elements($1::jsonb)`, values: [json] }];
}

function sqliteSources(columns: readonly string[], rows: readonly Row[]): Source[] {
  const slots = `(${columns.map(() => '?')})`;
  const sources: Source[] = [];
  for (let start = 0; start < rows.length; start += SQLITE_ROWS_PER_INSERT) {
    const some = rows.slice(start, start + SQLITE_ROWS_PER_INSERT);
    const values = [];
    for (const row of some) for (const column of columns) values.push(row[column]);
    sources.push({ select: `values ${some.map(() => slots)}`, values });
  }
  return sources;
}

/** Inserts any number of rows, inside a transaction, and returns how many it wrote. */
export async function insertRows(
  db: Db,
  table: keyof Tables,
  rows: readonly Row[],
  onConflict = '',
): Promise<number> {
  if (!rows[0]) return 0;
  const columns = Object.keys(rows[0]);
  let written = 0;
  for (const { select, values } of (isPostgres(db) ? postgresSources : sqliteSources)(
    columns,
    rows,
  )) {
    const insert = `insert into ${table} (${columns}) ${select} ${onConflict}`;
    written += Number((await db.executeQuery(CompiledQuery.raw(insert, values))).numAffectedRows);
  }
  return written;
}
