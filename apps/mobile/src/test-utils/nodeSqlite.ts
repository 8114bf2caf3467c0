import Database from 'better-sqlite3';

import type { SqlConnection, SqlValue } from '../db/connection.ts';

/** better-sqlite3 takes numbered parameters (`?1`) only by name. */
function bound(sql: string, values: readonly SqlValue[]): unknown[] {
  // It also binds every number as a float, which JSON functions would print as 1.0.
  const exact = values.map((value) => (Number.isInteger(value) ? BigInt(value!) : value));
  return /\?\d/.test(sql) ? [Object.fromEntries(exact.map((value, i) => [i + 1, value]))] : exact;
}

/** The app's SQLite connection in plain Node, as durable as the phone's. */
export function nodeSqlite(database: Database.Database = new Database(':memory:')): SqlConnection {
  database.pragma('journal_mode = WAL');
  database.pragma('synchronous = FULL');
  const statements = new Map<string, Database.Statement>();
  function prepared(sql: string): Database.Statement {
    if (!statements.has(sql)) statements.set(sql, database.prepare(sql));
    return statements.get(sql)!;
  }
  return {
    script: async (sql) => void database.exec(sql),
    run: async (sql, values = []) => void prepared(sql).run(...bound(sql, values)),
    all: async <Row>(sql: string, values: readonly SqlValue[] = []) =>
      prepared(sql).all(...bound(sql, values)) as Row[],
    close: async () => void database.close(),
  };
}
