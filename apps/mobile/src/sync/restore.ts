import { Refusal } from '@audit/contracts';

import { zeroDraftRevs } from '../db/repositories/drafts.ts';
import { forgetAcceptedBefore, queueEverythingAgain } from '../db/repositories/outbox.ts';
import { loosenPhotosOutside, queuePhotosUploadedSince } from '../db/repositories/photos.ts';
import { serverCopies, zeroRevs } from '../db/repositories/records.ts';
import { getSetting, putSettings } from '../db/repositories/settings.ts';
import type { Reader, Writer } from '../db/store.ts';

const ACCEPTED_KEPT_MS = 30 * 24 * 60 * 60_000;

/** Measured from the last sync, which is the server's time: the device's may jump by years. */
async function keptSince(db: Writer): Promise<string> {
  const lastSyncAt = await getSetting(db, 'lastSyncAt');
  return lastSyncAt ? new Date(Date.parse(lastSyncAt) - ACCEPTED_KEPT_MS).toISOString() : '';
}

/** Lets go of what no restore could ask for any more. */
export async function forgetOldChanges(db: Writer): Promise<void> {
  const since = await keptSince(db);
  await forgetAcceptedBefore(db, since);
  await loosenPhotosOutside(db, await getSetting(db, 'auditIds'), since);
}

/**
 * The epoch that the device's revs belong to. Read it before a call that runs beside the sync, and
 * pass it back with the reply: one from before a restore would outrank the restored records.
 */
export async function steadyEpoch(db: Reader, before?: string): Promise<string> {
  const epoch = await getSetting(db, 'epoch');
  if (epoch === null || epoch !== (before ?? epoch)) throw new Refusal('epoch_changed');
  return epoch;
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
