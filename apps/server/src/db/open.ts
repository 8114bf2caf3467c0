import Sqlite from 'better-sqlite3';
import {
  Kysely,
  PostgresDialect,
  sql,
  SqliteDialect,
  type Dialect,
  type SqliteDatabase,
} from 'kysely';
import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import pg from 'pg';

import { migrate, refuseNewer } from './migrations.ts';
import type { Db, Tables } from './tables.ts';

export type DatabaseLocation =
  Readonly<{ dataDir: string }> | Readonly<{ url: string }> | Readonly<{ sqlite: Sqlite.Database }>;

/** Commands share the file with a running server, and wait this long for its write lock. */
const BUSY_TIMEOUT_MS = 60_000;

export function sqliteFileIn(dataDir: string): string {
  return join(dataDir, 'audit.db');
}

function postgres(connectionString: string): Dialect {
  const types = new pg.TypeOverrides();
  // Every bigint here is a time in milliseconds or a count, well within a number.
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({ connectionString, types });
  // A connection that drops, idle or in use, is replaced. Unheard, its event would end the process.
  pool.on('error', () => undefined);
  pool.on('connect', (client) => client.on('error', () => undefined));
  return new PostgresDialect({ pool });
}

function sqliteFile(dataDir: string): Sqlite.Database {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const database = new Sqlite(sqliteFileIn(dataDir), { timeout: BUSY_TIMEOUT_MS });
  database.pragma('synchronous = FULL');
  return database;
}

/** Kysely prepares a statement for each query, which takes longer than running most of them. */
function reusingStatements(database: Sqlite.Database): SqliteDatabase {
  const statements = new Map<string, Sqlite.Statement>();
  return {
    close: () => void database.close(),
    prepare(sql) {
      const statement = statements.get(sql) ?? database.prepare(sql);
      statements.set(sql, statement);
      return statement;
    },
  };
}

function dialectOf(location: DatabaseLocation): Dialect {
  if ('url' in location) return postgres(location.url);
  const database = 'sqlite' in location ? location.sqlite : sqliteFile(location.dataDir);
  return new SqliteDialect({ database: reusingStatements(database) });
}

/** Opens the database and brings its schema up to date. `destroy()` closes it. */
export async function openDatabase(location: DatabaseLocation): Promise<Db> {
  const db = new Kysely<Tables>({ dialect: dialectOf(location) });
  try {
    await refuseNewer(db);
    // This is written into the file, so it waits until the file is known to be ours to change.
    if ('dataDir' in location) await sql`pragma journal_mode = WAL`.execute(db);
    await migrate(db);
  } catch (error) {
    await db.destroy();
    throw error;
  }
  return db;
}
