import type { PullReply } from '@audit/contracts';

import { removeDownload } from '../db/repositories/downloads.ts';
import { markRefused } from '../db/repositories/outbox.ts';
import { loosenUploadedPhotos } from '../db/repositories/photos.ts';
import { pendingChanges } from '../db/repositories/queue.ts';
import {
  keepOnlyOrganisations,
  removeAuditRecords,
  serverCopy,
} from '../db/repositories/records.ts';
import { getSetting, putSettings } from '../db/repositories/settings.ts';
import type { Writer } from '../db/store.ts';

/** Unsent work stays. What is still queued goes up, so that the server can keep it for the lead. */
async function dropAudit(db: Writer, auditId: string): Promise<void> {
  const { record } = await serverCopy(db, 'audit', auditId);
  if (record) {
    const titles = await getSetting(db, 'droppedAudits');
    await putSettings(db, { droppedAudits: { ...titles, [auditId]: record.title } });
  }
  for (const change of await pendingChanges(db, auditId)) {
    if (change.status === 'conflict')
      await markRefused(db, change, 'You are no longer on this audit.');
  }
  await removeAuditRecords(db, auditId);
  await removeDownload(db, auditId);
  await loosenUploadedPhotos(db, auditId);
}

/** Takes off the device whatever the user may no longer see. */
export async function applyAccess(
  db: Writer,
  { auditIds, organisations }: Pick<PullReply, 'auditIds' | 'organisations'>,
): Promise<void> {
  const listed = new Set(auditIds);
  for (const auditId of await getSetting(db, 'auditIds')) {
    if (!listed.has(auditId)) await dropAudit(db, auditId);
  }
  await keepOnlyOrganisations(
    db,
    organisations.map(({ id }) => id),
  );
  await putSettings(db, { auditIds, organisations });
}
