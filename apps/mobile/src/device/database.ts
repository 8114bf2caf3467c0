import type { SqlConnection } from '../application/device.ts';
import { openSqlite } from './sqlite.ts';

export function openDatabase(name: string): Promise<SqlConnection> {
  // Without `fullfsync`, iOS leaves a commit in the drive's cache, where a flat battery loses it.
  return openSqlite(name, 'PRAGMA journal_mode = WAL; PRAGMA fullfsync = ON;');
}
