import { zeroDraftRevs } from '../db/repositories/drafts.ts';
import { forgetAcceptedBefore, queueEverythingAgain } from '../db/repositories/outbox.ts';
import { queuePhotosUploadedSince } from '../db/repositories/photos.ts';
import { serverCopies, zeroRevs } from '../db/repositories/records.ts';
import { getSetting, putSettings } from '../db/repositories/settings.ts';
import type { Writer } from '../db/store.ts';

const ACCEPTED_KEPT_MS = 30 * 24 * 60 * 60_000;

/** Measured from the last sync, which is the server's time: the device's may jump by years. */
async function keptSince(db: Writer): Promise<string> {
  const lastSyncAt = await getSetting(db, 'lastSyncAt');
  return lastSyncAt ? new Date(Date.parse(lastSyncAt) - ACCEPTED_KEPT_MS).toISOString() : '';
}

export async function forgetOldChanges(db: Writer): Promise<void> {
  await forgetAcceptedBefore(db, await keptSince(db));
}

/** The server went back to a backup: send it everything recent again, then pull it whole. */
export async function startNewEpoch(db: Writer): Promise<void> {
  const submitted = (await serverCopies(db, 'audit')).filter(({ state }) => state === 'submitted');
  const earlier = await getSetting(db, 'submittedBeforeRestore');
  await putSettings(db, {
    epoch: null,
    cursors: {},
    caughtUp: false,
    submittedBeforeRestore: [...new Set([...earlier, ...submitted.map(({ id }) => id)])],
  });
  await zeroRevs(db);
  await zeroDraftRevs(db);
  await queueEverythingAgain(db);
  await queuePhotosUploadedSince(db, await keptSince(db));
}
