import type { Answer } from '@audit/contracts';

import { loosenUnsentPhotos, photosById, queuePhotos } from '../../db/repositories/photos.ts';
import {
  changesOfSubject,
  dropChanges,
  requeue,
  type PendingChange,
} from '../../db/repositories/queue.ts';
import { shownRecord } from '../../db/repositories/shown.ts';
import type { Writer } from '../../db/store.ts';
import { releasePhotos } from '../fieldwork/queueing.ts';
import type { Workspace } from '../workspace.ts';

type Waiting = Pick<PendingChange, 'id' | 'subject'>;

/** Runs `work` on the subject's changes, unless a second tap finds the matter already settled. */
function settle(
  { store }: Workspace,
  { id, subject }: Waiting,
  status: PendingChange['status'],
  work: (db: Writer, changes: PendingChange[], last: PendingChange) => Promise<void>,
): Promise<void> {
  return store.write(async (db) => {
    const changes = await changesOfSubject(db, subject);
    const last = changes.at(-1);
    const open = changes.some((change) => change.id === id && change.status === status);
    if (last && open) await work(db, changes, last);
  });
}

async function abandon(db: Writer, changes: PendingChange[], last: PendingChange): Promise<void> {
  await dropChanges(db, changes);
  const named = changes.flatMap(
    ({ payload }) => (payload as Partial<Answer> | null)?.photoIds ?? [],
  );
  await releasePhotos(db, last.parentId, named);
  if (last.entity === 'audit' || last.entity === 'taxonomy') return;
  // The server's copy may name a photo of ours that the dropped edit had stopped sending.
  const restored = await shownRecord(db, last.entity, last.entityId);
  await queuePhotos(db, restored?.record.photoIds ?? [], last.label);
}

export function keepServer(workspace: Workspace, conflict: Waiting): Promise<void> {
  return settle(workspace, conflict, 'conflict', abandon);
}

/** `shownRev` is that of the server's version that the user compared theirs with. */
export function keepMine(workspace: Workspace, conflict: Waiting, shownRev: number): Promise<void> {
  return settle(workspace, conflict, 'conflict', async (db, changes, last) => {
    await dropChanges(db, changes.slice(0, -1));
    await requeue(db, last, { id: workspace.newChangeId(), baseRev: shownRev });
  });
}

/** The server remembers its refusal by the change's id, so the retry needs a new one. */
export function retryRefused(workspace: Workspace, refused: Waiting): Promise<void> {
  return settle(workspace, refused, 'refused', (db, _changes, last) =>
    requeue(db, last, { id: workspace.newChangeId(), baseRev: last.baseRev }),
  );
}

export function discardRefused(workspace: Workspace, refused: Waiting): Promise<void> {
  return settle(workspace, refused, 'refused', (db, _changes, last) => abandon(db, [last], last));
}

export function retryPhoto({ store }: Workspace, id: string): Promise<void> {
  return store.write(async (db) => {
    for (const { label } of await photosById(db, [id])) await queuePhotos(db, [id], label);
  });
}

/** Stops trying to send a photo. Its record keeps naming it until it is removed there. */
export function discardPhoto({ store }: Workspace, id: string): Promise<void> {
  return store.write((db) => loosenUnsentPhotos(db, [id]));
}
