import type { Db } from '../db/tables.ts';
import { writing, type Scope, type Write } from '../db/transactions.ts';

export { openDatabase, type DatabaseLocation } from '../db/open.ts';
export type { Write } from '../db/transactions.ts';

/** What every use case takes first. */
export type Server = Readonly<{
  db: Db;
  now(): number;
  /** About how many records a pull returns at once. */
  pageSize: number;
  /** Whether demo accounts may sign in. */
  demo: boolean;
  /** Argon2's cost. Absent means the library's defaults, which are OWASP's. */
  passwordCost?: Readonly<{ memoryCost: number; timeCost: number }>;
}>;

export function createServer(db: Db, options: Partial<Omit<Server, 'db'>> = {}): Server {
  return { db, now: Date.now, pageSize: 2500, demo: false, ...options };
}

/** One transaction that holds the locks of the organisations in its scope. */
export function change<Result>(
  server: Server,
  scope: Scope,
  work: (write: Write) => Promise<Result>,
): Promise<Result> {
  return writing(server.db, scope, server.now, work);
}
