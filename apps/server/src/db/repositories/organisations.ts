import type { Organisation } from '@audit/contracts';

import { anyOf } from '../dialect.ts';
import type { Db, Tables } from '../tables.ts';
import type { Write } from '../transactions.ts';

/** With no ids, all of them. */
export function organisationRows(
  db: Db,
  ids?: readonly string[],
): Promise<Tables['organisation'][]> {
  const all = db.selectFrom('organisation').selectAll().orderBy('name').orderBy('id');
  return (ids ? all.where('id', 'in', anyOf(db, ids)) : all).execute();
}

export function withoutClock({ id, name, type }: Organisation): Organisation {
  return { id, name, type };
}

/** Its clock starts past every record that is meant for all organisations. */
export async function insertOrganisation(
  { db, stamp }: Write,
  organisation: Organisation,
): Promise<void> {
  const latest = await db
    .selectFrom('record')
    .select(({ fn }) => fn.max('stamp').as('stamp'))
    .where('org_id', '=', '')
    .executeTakeFirst();
  const clock = Math.max(stamp, latest?.stamp ?? 0);
  await db
    .insertInto('organisation')
    .values({ ...organisation, clock })
    .execute();
}

export async function currentEpoch(db: Db): Promise<string> {
  return (await db.selectFrom('server_state').select('epoch').executeTakeFirstOrThrow()).epoch;
}

export async function setEpoch(db: Db, epoch: string): Promise<void> {
  await db.updateTable('server_state').set({ epoch }).execute();
}
