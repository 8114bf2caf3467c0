import { membershipId, Refusal, type Audit } from '@audit/contracts';
import { actionRefusal, type Actor, type AuditAction } from '@audit/domain';

import { serverCopy } from '../../db/repositories/records.ts';
import { shownAudit } from '../../db/repositories/shown.ts';
import type { Reader } from '../workspace.ts';

export type AuditAccess = Readonly<{
  audit: Audit;
  actor: Actor;
  /** Why the user may not do this now, or null if they may. */
  refusal(action: AuditAction): Refusal | null;
}>;

export async function auditAccess(db: Reader, auditId: string): Promise<AuditAccess> {
  const audit = await shownAudit(db, auditId);
  if (!audit) throw new Refusal('no_access', 'This audit is no longer shared with you.');
  const permission = await serverCopy(db, 'permission', membershipId(audit.orgId, db.userId));
  const actor = { userId: db.userId, grants: permission.record };
  return { audit, actor, refusal: (action) => actionRefusal(action, audit, actor) };
}

export async function requireAccess(
  db: Reader,
  auditId: string,
  action: AuditAction,
): Promise<AuditAccess> {
  const access = await auditAccess(db, auditId);
  const refusal = access.refusal(action);
  if (refusal) throw refusal;
  return access;
}
