import { AuditCommand, checked, Refusal, type Audit, type Change } from '@audit/contracts';
import {
  actionRefusal,
  auditAfterCommand,
  permissionRefusal,
  refuseErrors,
  representativeErrors,
} from '@audit/domain';

import { permissionIn } from '../../access.ts';
import { closeObstacles } from '../../auditRecords.ts';
import { reachableAudit } from './admission.ts';
import type { Applied, Batch } from './batch.ts';

async function refuseUnfit(batch: Batch, audit: Audit, command: AuditCommand): Promise<void> {
  const { db } = batch.write;
  if (command.action === 'share' && !(await permissionIn(db, audit.orgId, command.userId ?? ''))) {
    throw new Refusal('invalid', 'That colleague is not in this organisation.');
  }
  if (command.action !== 'close') return;
  refuseErrors(representativeErrors(command.representative ?? ''));
  await batch.flush();
  const obstacles = await closeObstacles(db, audit);
  if (obstacles) throw new Refusal('close_rules', `The audit was not closed. ${obstacles}`);
}

export async function applyCommand(batch: Batch, change: Change): Promise<Applied> {
  const command = checked(AuditCommand, change.payload, 'payload', 'invalid');
  const { action } = command;
  const audit = await reachableAudit(batch, change.entityId);
  // Closing what was submitted meanwhile asks for nothing that is not already so.
  const refusalOf = action === 'close' ? permissionRefusal : actionRefusal;
  const actor = batch.actorIn(audit.orgId);
  const refusal = permissionRefusal(action, audit, actor) ?? refusalOf(action, audit, actor);
  if (refusal) throw refusal;
  if (action.endsWith('share') && !command.userId)
    throw new Refusal('invalid', 'payload.userId is missing.');
  const changed = auditAfterCommand(audit, command, batch.write.now);
  if (changed !== audit) {
    await refuseUnfit(batch, audit, command);
    await batch.putAudit(changed);
  }
  return { stored: await batch.get('audit', audit.id), differs: true };
}
