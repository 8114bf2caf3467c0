import { editTime } from '@audit/domain';

import { loosenUnsentPhotos, queuePhotos } from '../../db/repositories/photos.ts';
import { enqueue, type NewChange } from '../../db/repositories/queue.ts';
import { serverNow } from '../../db/repositories/settings.ts';
import { shownRecords } from '../../db/repositories/shown.ts';
import type { Writer } from '../../db/store.ts';
import type { Reader, Workspace } from '../workspace.ts';

const WITH_PHOTOS = ['answer', 'finding', 'inspection'] as const;

type Edited = Readonly<{
  id: string;
  auditId: string;
  photoIds: readonly string[];
  updatedAt: string;
  rev: number;
}>;

export async function timeOfEdit(
  { device }: Workspace,
  db: Reader,
  replaced?: Pick<Edited, 'updatedAt'> | null,
): Promise<string> {
  return editTime(await serverNow(db, device.clock.now()), replaced);
}

/** Stops sending those of the photos that no record of the audit names any more. */
export async function releasePhotos(
  db: Writer,
  auditId: string,
  photoIds: readonly string[],
): Promise<void> {
  if (photoIds.length === 0) return;
  const unnamed = new Set(photoIds);
  for (const entity of WITH_PHOTOS) {
    for (const { record } of await shownRecords(db, entity, auditId)) {
      for (const id of record.photoIds) unnamed.delete(id);
    }
  }
  await loosenUnsentPhotos(db, [...unnamed]);
}

type Edit = Readonly<{ before: Edited | null; after: Edited; seenRev?: number; label: string }>;

export function upsertOf(
  { newChangeId }: Workspace,
  entity: (typeof WITH_PHOTOS)[number],
  { before, after, seenRev = before?.rev ?? 0, label }: Edit,
): NewChange {
  const { rev: _rev, ...payload } = after;
  return {
    id: newChangeId(),
    entity,
    entityId: after.id,
    parentId: after.auditId,
    op: 'upsert',
    payload,
    // After a restore the server's revs are lower than a form that stayed open remembers.
    baseRev: before ? Math.min(seenRev, before.rev) : seenRev,
    createdAt: after.updatedAt,
    label,
  };
}

/** Queues a record with the photos that it gained. `seenRev` is the rev the user was looking at. */
export async function queueRecord(
  workspace: Workspace,
  db: Writer,
  entity: (typeof WITH_PHOTOS)[number],
  edit: Edit,
): Promise<void> {
  const { before, after, label } = edit;
  await enqueue(db, upsertOf(workspace, entity, edit));
  const had = before?.photoIds ?? [];
  const gained = after.photoIds.filter((id) => !had.includes(id));
  const lost = had.filter((id) => !after.photoIds.includes(id));
  if (gained.length > 0) await queuePhotos(db, gained, label);
  await releasePhotos(db, after.auditId, lost);
}
