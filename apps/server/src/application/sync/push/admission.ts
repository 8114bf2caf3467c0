import { Refusal, type Audit, type Change, type LateEntry } from '@audit/contracts';
import { isOnTeam, permissionRefusal, type AuditAction } from '@audit/domain';

import { SERVER_WRITER, type Stored } from '../../../db/repositories/records.ts';
import { isOrWasOnTeam } from '../../access.ts';
import { teamOf } from '../../auditRecords.ts';
import { digest } from '../../digest.ts';
import type { Batch } from './batch.ts';

/** The audit, for someone in its organisation who is or was on its team. */
export async function reachableAudit(batch: Batch, auditId: string): Promise<Audit> {
  const { userId, write } = batch;
  const audit = (await batch.get('audit', auditId))?.record;
  if (!audit || !batch.actorIn(audit.orgId).grants) throw new Refusal('no_access');
  const ask = (): Promise<boolean> => isOrWasOnTeam(write.db, audit, userId);
  if (await batch.once(`team/${auditId}`, ask)) return audit;
  throw new Refusal('no_access');
}

/** A record's id cannot be used to reach into another audit. */
export function refuseForeign(current: Stored | null, audit: Audit): void {
  if (current && current.auditId !== audit.id) throw new Refusal('no_access');
}

export function refuseOtherId(change: Change, id: string | undefined): void {
  if (id === undefined || id === change.entityId) return;
  throw new Refusal('invalid', `entityId must be "${id}".`);
}

/** Lets fieldwork in, or refuses it. Work that is merely late is first kept for the lead. */
export async function admit(
  batch: Batch,
  change: Change,
  audit: Audit,
  action: AuditAction,
  record: LateEntry['record'],
): Promise<void> {
  const { userId } = batch;
  const asTeammate = { leadUserId: audit.leadUserId, teamUserIds: [userId] };
  const refusal = permissionRefusal(action, asTeammate, batch.actorIn(audit.orgId));
  if (refusal) throw refusal;
  const onTeam = isOnTeam(audit, userId);
  if (onTeam && audit.state !== 'submitted') return;
  // A retry comes under a new change id, so the entry is known by what it says.
  const id = digest(userId, change.entityId, JSON.stringify(change.payload ?? null)).slice(0, 32);
  const entry: LateEntry = {
    id,
    auditId: audit.id,
    authorId: userId,
    entity: change.entity as LateEntry['entity'],
    entityId: change.entityId,
    op: change.op,
    record,
    receivedAt: batch.write.now,
    rev: 0,
  };
  const audience = { ...teamOf(audit), readerId: audit.leadUserId };
  // Written as the server, so that a lead who is late on a second device still pulls it there.
  if (!(await batch.get('lateEntry', id)))
    batch.put('lateEntry', id, entry, audience, SERVER_WRITER);
  throw onTeam
    ? new Refusal(
        'audit_submitted',
        'The audit was submitted. Your entry was kept for the lead auditor.',
      )
    : new Refusal('off_team');
}

/** A change to an audit that was never downloaded also pins its checklist and editions. */
export async function updateAudit(
  batch: Batch,
  audit: Audit,
  changed: Audit = audit,
): Promise<void> {
  if (changed !== audit || !audit.downloaded)
    await batch.putAudit({ ...changed, downloaded: true });
}
