import { PostgresAdapter, sql, type RawBuilder } from 'kysely';

import type { Db } from './tables.ts';

// The few words in which SQLite and PostgreSQL differ. All other SQL is written once.

export function isPostgres(db: Db): boolean {
  return db.getExecutor().adapter instanceof PostgresAdapter;
}

/** A table with one `value` for each element, from one parameter however long the list is. */
function elements(db: Db, list: readonly unknown[], as: 'text' | 'json'): RawBuilder<unknown> {
  const json = JSON.stringify(list);
  if (!isPostgres(db)) return sql`json_each(${json})`;
  return as === 'text'
    ? sql`jsonb_array_elements_text(${json}::jsonb)`
    : sql`jsonb_array_elements(${json}::jsonb)`;
}

/** For the right side of an `in`. */
export function anyOf(db: Db, ids: readonly string[]): RawBuilder<string> {
  return sql<string>`(select value from ${elements(db, ids, 'text')})`;
}

/** Inserts any number of rows in one statement. A column is a number where the first row's is. */
export async function insertRows<Row extends Record<string, string | number | null>>(
  db: Db,
  table: string,
  rows: readonly Row[],
  onConflict: RawBuilder<unknown> = sql``,
): Promise<void> {
  const [first] = rows;
  if (!first) return;
  const columns = Object.keys(first);
  const picks = columns.map((column, index) =>
    typeof first[column] === 'number' ? `cast(value ->> ${index} as bigint)` : `value ->> ${index}`,
  );
  const values = rows.map((row) => columns.map((column) => row[column]));
  await sql`insert into ${sql.table(table)} (${sql.join(columns.map((column) => sql.ref(column)))})
    select ${sql.raw(picks.join(', '))} from ${elements(db, values, 'json')} where true
    ${onConflict}`.execute(db);
}
