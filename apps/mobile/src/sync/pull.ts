import { PulledRecords, type Entity, type PullReply } from '@audit/contracts';

import { dateAccepted } from '../db/repositories/outbox.ts';
import { putRecords, removeZeroRevs } from '../db/repositories/records.ts';
import { getSetting, putSettings, type Settings } from '../db/repositories/settings.ts';
import type { Reader, Writer } from '../db/store.ts';
import { applyAccess } from './access.ts';
import type { ReportProgress, SyncContext } from './context.ts';

const ENTITIES = Object.keys(PulledRecords.properties) as Entity[];

/** How far the device has pulled. */
type Position = Pick<Settings, 'organisations' | 'cursors' | 'epoch' | 'caughtUp'>;
type Page = Readonly<{ reply: PullReply; receivedAt: number; after: Position }>;

async function storedPosition(db: Reader): Promise<Position> {
  return {
    organisations: await getSetting(db, 'organisations'),
    cursors: await getSetting(db, 'cursors'),
    epoch: await getSetting(db, 'epoch'),
    caughtUp: await getSetting(db, 'caughtUp'),
  };
}

async function fetchPage({ link, deviceId, clock }: SyncContext, from: Position): Promise<Page> {
  const orgIds = from.organisations.map(({ id }) => id);
  const since = orgIds.map((orgId) => from.cursors[orgId] ?? '');
  const reply = await link.pull({
    orgIds: orgIds.join(',') || undefined,
    since: since.some(Boolean) ? since.join(',') : undefined,
    epoch: from.epoch ?? undefined,
    // Until it has everything once, the device cannot count on still holding its own pushes.
    deviceId: from.caughtUp ? deviceId : undefined,
  });
  const { organisations, cursors, epoch } = reply;
  const caughtUp = from.caughtUp && Object.keys(cursors).every((orgId) => orgId in from.cursors);
  return { reply, receivedAt: clock.now(), after: { organisations, cursors, epoch, caughtUp } };
}

/** Also unfinished when the reply names an organisation that the device did not know to ask for. */
function isLastPage(reply: PullReply): boolean {
  return !reply.more && reply.organisations.every(({ id }) => id in reply.cursors);
}

/** A page commits with its cursor, so a kill neither skips nor half applies it. */
async function applyPage(db: Writer, { reply, receivedAt, after }: Page): Promise<boolean> {
  for (const entity of ENTITIES) await putRecords(db, entity, reply.records[entity] ?? []);
  const leftWork = await applyAccess(db, reply);
  await putSettings(db, {
    ...after,
    teamLastSynced: reply.lastSynced,
    clockOffsetMs: Date.parse(reply.serverTime) - receivedAt,
  });
  if (!isLastPage(reply)) return leftWork;
  if (!after.caughtUp) await removeZeroRevs(db);
  await putSettings(db, { caughtUp: true, lastSyncAt: reply.serverTime });
  await dateAccepted(db, reply.serverTime);
  return leftWork;
}

/** True if an audit that was taken away left work to send. */
export async function pullRecords(context: SyncContext, report: ReportProgress): Promise<boolean> {
  const { store } = context;
  let done = 0;
  let leftWork = false;
  let coming: Promise<Page> | null = fetchPage(context, await store.read(storedPosition));
  while (coming) {
    report({ step: 'records', done, total: null });
    const page: Page = await coming;
    // The next page travels while this one is written. If it fails, that is met in its turn.
    coming = isLastPage(page.reply) ? null : fetchPage(context, page.after);
    coming?.catch(() => undefined);
    if (await store.write((db) => applyPage(db, page))) leftWork = true;
    for (const entity of ENTITIES) done += page.reply.records[entity]?.length ?? 0;
  }
  return leftWork;
}
