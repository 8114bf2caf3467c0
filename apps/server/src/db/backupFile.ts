import Sqlite from 'better-sqlite3';
import { sql } from 'kysely';

import { copyAllTables } from './copy.ts';
import { isPostgres } from './dialect.ts';
import { openDatabase } from './open.ts';
import type { Db } from './tables.ts';
import { inSnapshot } from './transactions.ts';

// A backup is a SQLite file whichever database it came from, so either can be restored from it.

/** The database as it was at one moment. Writers are not held up. */
export async function writeBackupFile(db: Db, path: string): Promise<void> {
  if (!isPostgres(db)) return void (await sql`vacuum into ${path}`.execute(db));
  const file = await openDatabase({ sqlite: new Sqlite(path) });
  try {
    await inSnapshot(db, (from) => file.transaction().execute((to) => copyAllTables(from, to)));
  } finally {
    await file.destroy();
  }
}

/** Checks the file, and opens a copy of it at `copyPath`, which migrations are free to change. */
export function openBackupFile(path: string, copyPath: string): Promise<Db> {
  const file = new Sqlite(path, { readonly: true, fileMustExist: true });
  try {
    const verdict = file.pragma('integrity_check(1)', { simple: true });
    if (verdict !== 'ok') throw new Error(`It is damaged: ${verdict}`);
    const own = `select 1 from sqlite_schema where name in ('schema_version', 'change_log')`;
    if (file.prepare(own).all().length < 2) throw new Error('audit-server did not write it.');
    file.prepare('vacuum into ?').run(copyPath);
  } finally {
    file.close();
  }
  return openDatabase({ sqlite: new Sqlite(copyPath) });
}

/** The file that the database itself lives in, if it is SQLite. */
export async function ownFile(db: Db): Promise<string | undefined> {
  if (isPostgres(db)) return undefined;
  const { rows } = await sql<{ file: string }>`select file from pragma_database_list`.execute(db);
  return rows[0]?.file;
}
