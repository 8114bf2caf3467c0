import { sql } from 'kysely';

import { anyOf, isPostgres } from './dialect.ts';
import type { Db, Tables } from './tables.ts';
import type { Write } from './transactions.ts';

type Table = keyof Tables;
type Row = Tables[Table];

/** How many rows are held at once. Its type makes sure that no table is left out of a backup. */
const BATCH_ROWS: Record<Table, number> = {
  server_state: 1,
  organisation: 500,
  account: 500,
  session: 500,
  sign_in_attempt: 500,
  record: 500,
  audit_member: 500,
  change_log: 500,
  edition: 500,
  regulation: 100,
  checklist: 5,
  device_letter: 500,
  photo: 5,
  workflow: 500,
};
const TABLES = Object.keys(BATCH_ROWS) as Table[];

/** On PostgreSQL, `db` must be a transaction. */
async function* batchesOf(db: Db, table: Table): AsyncIterable<Row[]> {
  const size = BATCH_ROWS[table];
  if (isPostgres(db)) {
    await sql`declare batches no scroll cursor for select * from ${sql.table(table)}`.execute(db);
    const next = async (): Promise<Row[]> =>
      (await sql<Row>`fetch ${sql.lit(size)} from batches`.execute(db)).rows;
    for (let rows = await next(); rows.length > 0; rows = await next()) yield rows;
    await sql`close batches`.execute(db);
    return;
  }
  let rows: Row[] = [];
  for await (const row of db.selectFrom(table).selectAll().stream()) {
    if (rows.push(row as Row) < size) continue;
    yield rows;
    rows = [];
  }
  if (rows.length > 0) yield rows;
}

/** A photo or a session takes no organisation's lock, so a running server may add one meanwhile. */
async function insertAbsent(db: Db, table: Table, rows: readonly Row[]): Promise<void> {
  if (rows.length === 0) return;
  await db
    .insertInto(table)
    .values(rows)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

async function replaceTable(from: Db, to: Db, table: Table): Promise<void> {
  await to.deleteFrom(table).execute();
  for await (const rows of batchesOf(from, table)) await insertAbsent(to, table, rows);
}

export async function copyAllTables(from: Db, to: Db): Promise<void> {
  for (const table of TABLES) await replaceTable(from, to, table);
}

/** In place, since writers are waiting on these rows' locks. No clock goes back. */
async function restoreOrganisations(backup: Db, { db, stamp }: Write): Promise<void> {
  const rows = await backup.selectFrom('organisation').selectAll().execute();
  const ids = rows.map(({ id }) => id);
  await db.deleteFrom('organisation').where('id', 'not in', anyOf(db, ids)).execute();
  for (const row of rows) {
    const values = { ...row, clock: Math.max(row.clock + 1, stamp) };
    await db
      .insertInto('organisation')
      .values(values)
      .onConflict((conflict) => conflict.column('id').doUpdateSet(values))
      .execute();
  }
}

/** Where a user is known here, their sessions stay as they are: none ends, and none comes back. */
async function restoreSessions(backup: Db, db: Db): Promise<void> {
  const known = new Set(
    (await db.selectFrom('account').select('id').execute()).map(({ id }) => id),
  );
  for await (const rows of batchesOf(backup, 'session')) {
    const others = (rows as Tables['session'][]).filter(({ user_id }) => !known.has(user_id));
    await insertAbsent(db, 'session', others);
  }
}

const RESTORED_APART: readonly Table[] = [
  'server_state',
  'organisation',
  'session',
  'sign_in_attempt',
];

export async function restoreTables(backup: Db, write: Write): Promise<void> {
  await restoreOrganisations(backup, write);
  await restoreSessions(backup, write.db);
  for (const table of TABLES) {
    if (!RESTORED_APART.includes(table)) await replaceTable(backup, write.db, table);
  }
}
