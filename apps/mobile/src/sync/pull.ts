import { PulledRecords, type Entity, type PullQuery, type PullReply } from '@audit/contracts';

import { dateAccepted } from '../db/repositories/outbox.ts';
import { putRecords, removeZeroRevs } from '../db/repositories/records.ts';
import { getSetting, putSettings } from '../db/repositories/settings.ts';
import type { Reader, Writer } from '../db/store.ts';
import { applyAccess } from './access.ts';
import type { ReportProgress, SyncContext } from './context.ts';

const ENTITIES = Object.keys(PulledRecords.properties) as Entity[];

async function nextQuery(db: Reader, deviceId: string): Promise<PullQuery> {
  const orgIds = (await getSetting(db, 'organisations')).map(({ id }) => id);
  const cursors = await getSetting(db, 'cursors');
  const since = orgIds.map((orgId) => cursors[orgId] ?? '');
  return {
    orgIds: orgIds.join(',') || undefined,
    since: since.some(Boolean) ? since.join(',') : undefined,
    epoch: (await getSetting(db, 'epoch')) ?? undefined,
    // Until it has everything once, the device cannot count on still holding its own pushes.
    deviceId: (await getSetting(db, 'caughtUp')) ? deviceId : undefined,
  };
}

/** Also unfinished when the reply names an organisation that the device did not know to ask for. */
function isLastPage(reply: PullReply): boolean {
  return !reply.more && reply.organisations.every(({ id }) => id in reply.cursors);
}

/** A page commits with its cursor, so a kill neither skips nor half applies it. */
async function applyPage(db: Writer, reply: PullReply, receivedAt: number): Promise<boolean> {
  for (const entity of ENTITIES) await putRecords(db, entity, reply.records[entity] ?? []);
  const leftWork = await applyAccess(db, reply);
  const earlier = await getSetting(db, 'cursors');
  const gainedOrganisation = Object.keys(reply.cursors).some((orgId) => !(orgId in earlier));
  await putSettings(db, {
    ...(gainedOrganisation && { caughtUp: false }),
    epoch: reply.epoch,
    cursors: reply.cursors,
    teamLastSynced: reply.lastSynced,
    clockOffsetMs: Date.parse(reply.serverTime) - receivedAt,
  });
  if (!isLastPage(reply)) return leftWork;
  if (!(await getSetting(db, 'caughtUp'))) await removeZeroRevs(db);
  await putSettings(db, { caughtUp: true, lastSyncAt: reply.serverTime });
  await dateAccepted(db, reply.serverTime);
  return leftWork;
}

/** True if an audit that was taken away left work to send. */
export async function pullRecords(context: SyncContext, report: ReportProgress): Promise<boolean> {
  const { store, link, deviceId, clock } = context;
  let done = 0;
  let leftWork = false;
  for (;;) {
    report({ step: 'records', done, total: null });
    const reply = await link.pull(await store.read((db) => nextQuery(db, deviceId)));
    const receivedAt = clock.now();
    if (await store.write((db) => applyPage(db, reply, receivedAt))) leftWork = true;
    for (const entity of ENTITIES) done += reply.records[entity]?.length ?? 0;
    if (isLastPage(reply)) return leftWork;
  }
}
