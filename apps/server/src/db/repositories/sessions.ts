import type { Db, Tables } from '../tables.ts';

export type SessionRow = Tables['session'];

/** False if the password changed since it was read: that change ends this session too. */
export function insertSession(
  database: Db,
  session: SessionRow,
  passwordHash: string,
): Promise<boolean> {
  return database.transaction().execute(async (db) => {
    // Locks the account, so that a new password comes wholly before this or wholly after.
    const { numUpdatedRows } = await db
      .updateTable('account')
      .set({ password_hash: passwordHash })
      .where('id', '=', session.user_id)
      .where('password_hash', '=', passwordHash)
      .executeTakeFirstOrThrow();
    if (numUpdatedRows === 0n) return false;
    await db.insertInto('session').values(session).execute();
    return true;
  });
}

export function findSession(
  db: Db,
  by: 'token_hash' | 'refresh_hash',
  hash: string,
): Promise<
  (SessionRow & Pick<Tables['account'], 'demo' | 'last_synced_at' | 'password_hash'>) | undefined
> {
  return db
    .selectFrom('session')
    .innerJoin('account', 'account.id', 'session.user_id')
    .selectAll('session')
    .select(['demo', 'last_synced_at', 'password_hash'])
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
