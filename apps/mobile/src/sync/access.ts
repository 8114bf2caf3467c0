import type { PullReply } from '@audit/contracts';

import { removeDownload } from '../db/repositories/downloads.ts';
import { pendingChanges, requeue } from '../db/repositories/queue.ts';
import {
  keepOnlyOrganisations,
  removeAuditRecords,
  serverCopy,
} from '../db/repositories/records.ts';
import { getSetting, putSettings } from '../db/repositories/settings.ts';
import type { Writer } from '../db/store.ts';

/**
 * Unsent work stays and still goes up, so that the server can keep it for the lead. That includes
 * conflicts, which nobody here can settle now: the result says whether there were any.
 */
async function dropAudit(db: Writer, auditId: string): Promise<boolean> {
  const { record } = await serverCopy(db, 'audit', auditId);
  if (record) {
    const titles = await getSetting(db, 'droppedAudits');
    await putSettings(db, { droppedAudits: { ...titles, [auditId]: record.title } });
  }
  const conflicts = (await pendingChanges(db, auditId)).filter(
    ({ status }) => status === 'conflict',
  );
  for (const change of conflicts) await requeue(db, change, { ...change, id: `${change.id}+` });
  await removeAuditRecords(db, auditId);
  await removeDownload(db, auditId);
  return conflicts.length > 0;
}

/** A push's reply can put records of a dropped audit back, so the next pull must decide on it again. */
export async function noteAudits(db: Writer, auditIds: readonly string[]): Promise<void> {
  const known = await getSetting(db, 'auditIds');
  if (auditIds.every((id) => known.includes(id))) return;
  await putSettings(db, { auditIds: [...new Set([...known, ...auditIds])] });
}

/** Takes off the device whatever the user may no longer see. True if that left work to send. */
export async function applyAccess(
  db: Writer,
  { auditIds, organisations }: Pick<PullReply, 'auditIds' | 'organisations'>,
): Promise<boolean> {
  const listed = new Set(auditIds);
  let leftWork = false;
  for (const auditId of await getSetting(db, 'auditIds')) {
    if (!listed.has(auditId) && (await dropAudit(db, auditId))) leftWork = true;
  }
  await keepOnlyOrganisations(
    db,
    organisations.map(({ id }) => id),
  );
  await putSettings(db, { auditIds, organisations });
  return leftWork;
}
