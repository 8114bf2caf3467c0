import type { Audit } from '@audit/contracts';

import { anyOf, insertRows } from '../dialect.ts';
import type { Db } from '../tables.ts';
import type { Write } from '../transactions.ts';

/** Makes the member rows match the audit's team. Someone taken off keeps an inactive row. */
export async function storeTeam({ db, stamp }: Write, audit: Audit): Promise<void> {
  const userIds = [audit.leadUserId, ...audit.teamUserIds];
  await db
    .updateTable('audit_member')
    .set({ active: 0 })
    .where('audit_id', '=', audit.id)
    .where('user_id', 'not in', anyOf(db, userIds))
    .execute();
  await insertRows(
    db,
    'audit_member',
    userIds.map((user_id) => ({
      user_id,
      audit_id: audit.id,
      org_id: audit.orgId,
      stamp,
      active: 1,
    })),
    `on conflict (user_id, audit_id) do update set stamp = excluded.stamp, active = 1
      where audit_member.active = 0`,
  );
}

/** The user's audits then arrive whole again, as if they had just been shared. */
export async function restampMemberships(
  write: Write,
  orgId: string,
  userId: string,
): Promise<void> {
  await write.db
    .updateTable('audit_member')
    .set({ stamp: write.stamp })
    .where('user_id', '=', userId)
    .where('org_id', '=', orgId)
    .execute();
}

export async function wasEverMember(db: Db, auditId: string, userId: string): Promise<boolean> {
  const row = await db
    .selectFrom('audit_member')
    .select('active')
    .where('user_id', '=', userId)
    .where('audit_id', '=', auditId)
    .executeTakeFirst();
  return row !== undefined;
}

export async function auditIdsOf(
  db: Db,
  userId: string,
  orgIds: readonly string[],
): Promise<string[]> {
  const rows = await db
    .selectFrom('audit_member')
    .select('audit_id')
    .where('user_id', '=', userId)
    .where('active', '=', 1)
    .where('org_id', 'in', anyOf(db, orgIds))
    .orderBy('audit_id')
    .execute();
  return rows.map((row) => row.audit_id);
}

export async function teamLastSynced(
  db: Db,
  auditIds: readonly string[],
): Promise<{ id: string; last_synced_at: number | null }[]> {
  const team = db
    .selectFrom('audit_member')
    .select('user_id')
    .where('active', '=', 1)
    .where('audit_id', 'in', anyOf(db, auditIds));
  return db
    .selectFrom('account')
    .select(['id', 'last_synced_at'])
    .where('id', 'in', team)
    .execute();
}
