import type { Answer } from '@audit/contracts';
import { syncStateOf, type SyncState } from '@audit/domain';

import { unsentPhotos } from '../../db/repositories/photos.ts';
import { queueSummary, type PendingChange } from '../../db/repositories/queue.ts';
import { serverCopies } from '../../db/repositories/records.ts';
import { getSetting } from '../../db/repositories/settings.ts';
import type { Reader } from '../workspace.ts';
import { unsentWork } from './unsentWork.ts';

export type SyncSummary = Readonly<{ state: SyncState; waiting: number }>;

/** For the badge: everything on the device, or one audit's share. */
export async function syncSummaries(db: Reader): Promise<(auditId?: string) => SyncSummary> {
  const photos = (await unsentPhotos(db)).map((photo) => ({
    ...photo,
    parentId: photo.auditId,
    count: 1,
  }));
  const groups = [...(await queueSummary(db)), ...photos];
  return (auditId) => {
    const own = groups.filter(({ parentId }) => auditId === undefined || parentId === auditId);
    return { state: syncStateOf(own), waiting: own.reduce((sum, { count }) => sum + count, 0) };
  };
}

export type WaitingEntry = Readonly<{
  id: string;
  kind: PendingChange['entity'] | 'photo';
  subject: string;
  /** The id of the record or photo. */
  entityId: string;
  label: string;
  /** For an answer, what was answered. */
  result: Answer['result'];
  auditTitle: string;
  status: 'queued' | 'conflict' | 'refused' | 'missing';
  state: SyncState;
  attempts: number;
  lastError: string | null;
}>;

export type SyncCentre = Readonly<{
  state: SyncState;
  lastSyncAt: string | null;
  entries: readonly WaitingEntry[];
  /** Audits that were submitted before the server was restored, and that it no longer has as such. */
  lostSubmits: readonly Readonly<{ id: string; title: string }>[];
}>;

export async function syncCentre(db: Reader): Promise<SyncCentre> {
  const { changes, photos } = await unsentWork(db);
  const audits = await serverCopies(db, 'audit');
  const titles = new Map([
    ...Object.entries(await getSetting(db, 'droppedAudits')),
    ...audits.map(({ id, title }) => [id, title] as const),
  ]);
  const submittedBefore = await getSetting(db, 'submittedBeforeRestore');
  const changeEntries = changes.map((change): WaitingEntry => ({
    ...change,
    kind: change.entity,
    result: change.entity === 'answer' ? (change.payload as Answer).result : null,
    auditTitle: titles.get(change.parentId) ?? '',
    state: syncStateOf([change]),
  }));
  const photoEntries = photos.map((photo): WaitingEntry => ({
    ...photo,
    kind: 'photo',
    subject: photo.id,
    entityId: photo.id,
    label: `Photo for ${photo.label.replace(/^./, (first) => first.toLowerCase())}`,
    result: null,
    auditTitle: titles.get(photo.auditId) ?? '',
    status: photo.status === 'missing' || photo.status === 'refused' ? photo.status : 'queued',
    state: syncStateOf([photo]),
  }));
  return {
    state: syncStateOf([...changes, ...photos]),
    lastSyncAt: await getSetting(db, 'lastSyncAt'),
    entries: [...changeEntries, ...photoEntries],
    lostSubmits: audits.filter(
      ({ id, state }) => state !== 'submitted' && submittedBefore.includes(id),
    ),
  };
}

export async function syncSummary(db: Reader): Promise<SyncSummary> {
  return (await syncSummaries(db))();
}
