import { sql } from 'kysely';

import { anyOf, isPostgres } from './dialect.ts';
import type { Db } from './tables.ts';
import { createTurns, type Turns } from './turns.ts';

/** A writing transaction. Every record that it writes carries its one stamp. */
export type Write = Readonly<{ db: Db; stamp: number; now: string }>;

/** `all` also keeps new organisations from being added meanwhile. */
export type Scope = readonly string[] | 'all';

async function lockedClocks(db: Db, scope: Scope): Promise<{ id: string; clock: number }[]> {
  // SQLite takes its one write lock at a transaction's first write, which must precede any read.
  if (scope === 'all' || !isPostgres(db)) {
    await db.updateTable('server_state').set({ id: 1 }).execute();
  }
  return db
    .selectFrom('organisation')
    .select(['id', 'clock'])
    .$if(scope !== 'all', (query) => query.where('id', 'in', anyOf(db, scope as string[])))
    .orderBy('id')
    .$if(isPostgres(db), (query) => query.forUpdate())
    .execute();
}

const turnsByDatabase = new WeakMap<Db, Turns>();

/** Writers wait here, and not on a pooled connection that other organisations could be using. */
function inTurn<Result>(
  database: Db,
  scope: Scope,
  work: (db: Db) => Promise<Result>,
): Promise<Result> {
  const turns = turnsByDatabase.get(database) ?? createTurns();
  turnsByDatabase.set(database, turns);
  return turns(String(scope), () => database.transaction().execute(work));
}

/**
 * Locks the organisations and advances their clocks. Writers to one organisation therefore commit in
 * stamp order, and a reader that has seen a clock has seen every row up to it.
 */
export function writing<Result>(
  database: Db,
  scope: Scope,
  now: () => number,
  work: (write: Write) => Promise<Result>,
): Promise<Result> {
  return inTurn(database, scope, async (db) => {
    const clocks = await lockedClocks(db, scope);
    // Read after the wait for the lock, so that the stamp is not before a pull that went first.
    const nowMs = now();
    const stamp = clocks.reduce((latest, { clock }) => Math.max(latest, clock + 1), nowMs);
    const ids = clocks.map(({ id }) => id);
    await db
      .updateTable('organisation')
      .set({ clock: stamp })
      .where('id', 'in', anyOf(db, ids))
      .execute();
    return work({ db, stamp, now: new Date(nowMs).toISOString() });
  });
}

/** Every read inside sees the database as it was at one moment. */
export function inSnapshot<Result>(
  database: Db,
  work: (db: Db) => Promise<Result>,
): Promise<Result> {
  return database.transaction().execute(async (db) => {
    if (isPostgres(db)) await sql`set transaction isolation level repeatable read`.execute(db);
    return work(db);
  });
}
