import { Refusal } from '@audit/contracts';
import { counted } from '@audit/domain';

import { unsentPhotos, type Photo } from '../../db/repositories/photos.ts';
import { pendingChanges, type PendingChange } from '../../db/repositories/queue.ts';
import type { Reader } from '../workspace.ts';

export type UnsentWork = Readonly<{ changes: readonly PendingChange[]; photos: readonly Photo[] }>;

/** Everything that exists only on this device, refused work included; with an audit, its share. */
export async function unsentWork(db: Reader, auditId?: string): Promise<UnsentWork> {
  const photos = await unsentPhotos(db);
  return {
    changes: await pendingChanges(db, auditId),
    photos: photos.filter((photo) => auditId === undefined || photo.auditId === auditId),
  };
}

/** Such as "3 changes and 1 photo"; empty when there is nothing. */
export function describeUnsent({ changes, photos }: UnsentWork): string {
  return [counted(changes.length, 'change'), counted(photos.length, 'photo')]
    .filter((part) => !part.startsWith('0'))
    .join(' and ');
}

export async function refuseUnsent(db: Reader, auditId?: string): Promise<void> {
  const waiting = describeUnsent(await unsentWork(db, auditId));
  if (waiting) throw new Refusal('invalid', `${waiting} must reach the server first. See Sync.`);
}
