import { membershipId, Refusal, type Audit, type Permission } from '@audit/contracts';
import { isOnTeam, type Actor } from '@audit/domain';

import { wasEverMember } from '../db/repositories/members.ts';
import { currentEpoch } from '../db/repositories/organisations.ts';
import { recordById, recordsWhere } from '../db/repositories/records.ts';
import type { Db } from '../db/tables.ts';

export function permissionsOf(db: Db, userId: string): Promise<Permission[]> {
  return recordsWhere(db, 'permission', { readerId: userId });
}

export function permissionIn(db: Db, orgId: string, userId: string): Promise<Permission | null> {
  return recordById(db, 'permission', membershipId(orgId, userId));
}

/** Someone who was taken off the team may still hand in what they did. */
export async function isOrWasOnTeam(db: Db, audit: Audit, userId: string): Promise<boolean> {
  return isOnTeam(audit, userId) || wasEverMember(db, audit.id, userId);
}

/** An audit that does not exist is refused just like one that is not the user's. */
export async function visibleAudit(
  db: Db,
  userId: string,
  auditId: string,
): Promise<Readonly<{ audit: Audit; actor: Actor }>> {
  const audit = await recordById(db, 'audit', auditId);
  const grants = audit && (await permissionIn(db, audit.orgId, userId));
  if (!audit || !grants || !isOnTeam(audit, userId)) throw new Refusal('no_access');
  return { audit, actor: { userId, grants } };
}

export async function checkedEpoch(db: Db, sent: string | undefined): Promise<string> {
  const epoch = await currentEpoch(db);
  if (sent !== undefined && sent !== epoch) throw new Refusal('epoch_changed');
  return epoch;
}
