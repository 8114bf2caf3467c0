import type { Db, Tables } from '../tables.ts';

export type SessionRow = Tables['session'];

export async function insertSession(db: Db, session: SessionRow): Promise<void> {
  await db.insertInto('session').values(session).execute();
}

export function findSession(
  db: Db,
  by: 'token_hash' | 'refresh_hash',
  hash: string,
): Promise<(SessionRow & Pick<Tables['account'], 'demo' | 'last_synced_at'>) | undefined> {
  return db
    .selectFrom('session')
    .innerJoin('account', 'account.id', 'session.user_id')
    .selectAll('session')
    .select(['demo', 'last_synced_at'])
    .where(by, '=', hash)
    .executeTakeFirst();
}

/** Ends the session that this one renewed, and any other renewal of it whose reply was lost. */
export async function retirePredecessor(
  db: Db,
  { id, family, parent_id }: SessionRow,
): Promise<void> {
  if (parent_id === null) return;
  await db
    .deleteFrom('session')
    .where('family', '=', family)
    .where('id', '!=', id)
    .where((row) => row.or([row('id', '=', parent_id), row('parent_id', '=', parent_id)]))
    .execute();
  await db.updateTable('session').set({ parent_id: null }).where('id', '=', id).execute();
}

export async function deleteSessions(
  db: Db,
  by: 'family' | 'user_id',
  value: string,
): Promise<void> {
  await db.deleteFrom('session').where(by, '=', value).execute();
}

export async function deleteExpiredSessions(db: Db, now: number): Promise<void> {
  await db.deleteFrom('session').where('refresh_expires_at', '<=', now).execute();
}
