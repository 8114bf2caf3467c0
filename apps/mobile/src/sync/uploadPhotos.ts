import { LinkFailure } from '@audit/contracts';

import {
  markPhotoFailed,
  markUploaded,
  photosById,
  unsentPhotos,
  type Photo,
} from '../db/repositories/photos.ts';
import { getSetting } from '../db/repositories/settings.ts';
import { costsAttempt, type ReportProgress, type SyncContext } from './context.ts';
import { isRefusal } from './link.ts';

/** One failure may be that photo's; this many in a row is the link's. */
const FAILURES_IN_A_ROW = 2;

async function mayUpload({ store, network }: SyncContext): Promise<boolean> {
  const choice = await store.read((db) => getSetting(db, 'photoUploads'));
  return choice === 'always' || (choice === 'wifi' && network.current().unmetered);
}

async function upload(context: SyncContext, { id, auditId, fileName }: Photo): Promise<void> {
  const { store, link, photos, network } = context;
  const [current] = await store.read((db) => photosById(db, [id]));
  if (current?.status !== 'queued') return;
  const jpeg = await photos.read(fileName);
  if (!jpeg) {
    return store.write((db) =>
      markPhotoFailed(db, id, 'missing', 'Its file is not on this device.'),
    );
  }
  try {
    const { remotePath } = await link.uploadPhoto({ id, auditId }, jpeg);
    // The pull has just run, and its time is the server's: the device's may be years off.
    await store.write(async (db) =>
      markUploaded(db, id, remotePath, (await getSetting(db, 'lastSyncAt')) ?? ''),
    );
  } catch (error) {
    if (!costsAttempt(error, network)) throw error;
    const final = !(error instanceof LinkFailure || isRefusal(error, 'server_fault'));
    await store.write((db) => markPhotoFailed(db, id, final ? 'refused' : 'queued', error.message));
    if (!final) throw error;
  }
}

/** Each photo goes on its own. `givesWay` lets text that was written meanwhile go first. */
export async function uploadPhotos(
  context: SyncContext,
  report: ReportProgress,
  options: Readonly<{ evenIfHeld: boolean; givesWay(): boolean }>,
): Promise<void> {
  const queued = (await context.store.read(unsentPhotos)).filter(
    ({ status }) => status === 'queued',
  );
  const failures: unknown[] = [];
  let inARow = 0;
  for (const [index, photo] of queued.entries()) {
    if (!options.evenIfHeld && !(await mayUpload(context))) break;
    report({ step: 'photos', done: index - failures.length, total: queued.length });
    try {
      await upload(context, photo);
      inARow = 0;
    } catch (error) {
      failures.push(error);
      inARow += 1;
    }
    if (inARow >= FAILURES_IN_A_ROW || options.givesWay()) break;
  }
  if (failures.length > 0) throw failures[0];
}
