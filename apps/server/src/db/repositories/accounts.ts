import { sql } from 'kysely';

import type { Db, Tables } from '../tables.ts';

export type AccountRow = Tables['account'];

export function findAccount(
  db: Db,
  by: 'id' | 'email',
  value: string,
): Promise<AccountRow | undefined> {
  return db.selectFrom('account').selectAll().where(by, '=', value).executeTakeFirst();
}

export async function insertAccount(db: Db, account: AccountRow): Promise<void> {
  await db.insertInto('account').values(account).execute();
}

export async function updateAccount(
  db: Db,
  id: string,
  values: Partial<AccountRow>,
): Promise<void> {
  await db.updateTable('account').set(values).where('id', '=', id).execute();
}

/** Counts the attempt before the password is checked, so that racing guesses are all counted. */
export async function countSignInAttempt(
  db: Db,
  key: string,
  now: number,
  windowMs: number,
): Promise<number> {
  await db
    .deleteFrom('sign_in_attempt')
    .where('window_start', '<=', now - windowMs)
    .execute();
  const { count } = await db
    .insertInto('sign_in_attempt')
    .values({ key, count: 1, window_start: now })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet({ count: sql`sign_in_attempt.count + 1` }),
    )
    .returning('count')
    .executeTakeFirstOrThrow();
  return count;
}

export async function forgetSignInAttempts(db: Db, key: string): Promise<void> {
  await db.deleteFrom('sign_in_attempt').where('key', '=', key).execute();
}
