import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlConnection } from '../application/device.ts';

export async function openSqlite(name: string, pragmas: string): Promise<SqlConnection> {
  const database = await openDatabaseAsync(name);
  // The usual 2 MB of cache holds less than one long checklist with its answers.
  await database.execAsync(
    `PRAGMA synchronous = FULL; PRAGMA foreign_keys = ON; PRAGMA cache_size = -24000; ${pragmas}`,
  );
  return {
    script: (sql) => database.execAsync(sql),
    run: async (sql, values = []) => void (await database.runAsync(sql, [...values])),
    all: (sql, values = []) => database.getAllAsync(sql, [...values]),
    close: () => database.closeAsync(),
  };
}
