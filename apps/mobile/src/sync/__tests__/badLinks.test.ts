import { Refusal, type PushRequest } from '@audit/contracts';
import { seededStandIn, type StandIn } from '@audit/server/test-utils';

import { submitAudit } from '../../application/sync/submit.ts';
import { syncCentre } from '../../application/sync/syncCentre.ts';
import { auditor, type Auditor } from '../../test-utils/auditor.ts';
import {
  answer,
  answerAllAndClose,
  idle,
  photosOnServer,
  pushSizes,
  sent,
  shownAnswer,
  takePhotos,
  waiting,
  writeFinding,
} from '../../test-utils/shortcuts.ts';

const MINUTE = 60_000;
const UNAVAILABLE = new Refusal('server_fault', 'The server is not available.');

async function start(itemCount = 4) {
  const standIn = await seededStandIn({ itemCount });
  const lead = await auditor(standIn, 'lead');
  await lead.engine.sync();
  standIn.log.length = 0;
  return { standIn, lead };
}

/** The calls that the app makes by itself in that time. */
async function callsWithin(ms: number, { phone }: Auditor, { log }: StandIn) {
  const before = log.length;
  phone.clock.advance(ms);
  await idle();
  return log.slice(before).map(({ name }) => name);
}

test('after one 503, with nobody touching the phone, the change goes 30 seconds later', async () => {
  const { standIn, lead } = await start();
  await answer(lead, 1);
  standIn.failNext('push', UNAVAILABLE);
  await lead.engine.sync();

  expect(await callsWithin(29_999, lead, standIn)).toEqual([]);
  expect(await callsWithin(1, lead, standIn)).toEqual(['push', 'pull']);
  expect(await waiting(lead)).toEqual([]);
});

test('retries come after 30 s, 2 min and 10 min, and go on once the change is an error', async () => {
  const { standIn, lead } = await start();
  await answer(lead, 1);
  standIn.failNext('push', 'timeout', 6);
  await lead.engine.sync();

  const states = [];
  for (const delay of [MINUTE / 2, 2 * MINUTE, 10 * MINUTE, 10 * MINUTE, 10 * MINUTE]) {
    expect(lead.engine.status.get().retryAt).toBe(lead.phone.clock.now() + delay);
    expect(await callsWithin(delay - 1, lead, standIn)).toEqual([]);
    expect(await callsWithin(1, lead, standIn)).toEqual(['push']);
    states.push(...(await waiting(lead)).map(({ attempts, state }) => `${attempts} ${state}`));
  }

  expect(states).toEqual(['2 pending', '3 pending', '4 pending', '5 error', '6 error']);
  await callsWithin(10 * MINUTE, lead, standIn);
  expect((await shownAnswer(lead, 1))?.sync).toBe('synced');
});

test('offline, "Sync now" still tries, nothing costs an attempt, and the connection’s return syncs', async () => {
  const { standIn, lead } = await start();
  lead.phone.setNetwork({ online: false });
  await answer(lead, 1, { photoIds: await takePhotos(lead, 1) });

  expect(await callsWithin(60 * MINUTE, lead, standIn)).toEqual([]);
  for (let tap = 0; tap < 6; tap += 1) await lead.engine.sync();
  expect(pushSizes(standIn)).toHaveLength(6);
  expect((await waiting(lead)).map(({ attempts }) => attempts)).toEqual([0, 0]);

  lead.phone.setNetwork({ online: true });
  await idle();
  expect(await waiting(lead)).toEqual([]);
});

test('a sync with nothing new is one request, every 10 minutes and on return to the app', async () => {
  const { standIn, lead } = await start();

  expect(await callsWithin(10 * MINUTE - 1, lead, standIn)).toEqual([]);
  expect(await callsWithin(1, lead, standIn)).toEqual(['pull']);
  lead.phone.foreground();
  await idle();
  expect(standIn.log.map(({ name }) => name)).toEqual(['pull', 'pull']);
});

test('edits go together 20 seconds after the first, and are not downloaded again', async () => {
  const { standIn, lead } = await start();
  await answer(lead, 1);
  await lead.engine.sync();
  await answer(lead, 2);
  await writeFinding(lead);

  expect(await callsWithin(20_000, lead, standIn)).toEqual(['push', 'pull']);
  expect(pushSizes(standIn)).toEqual([1, 2]);
  const [token, query] = standIn.log.at(-1)!.args as [string, object];
  expect((await standIn.connect().pull(token, query)).records).toEqual({});
});

test('only one sync runs at a time, and taps during it make one more', async () => {
  const { standIn, lead } = await start();
  const held = standIn.holdNext('pull');
  const syncs = [lead.engine.sync()];
  await held.arrived;
  syncs.push(lead.engine.sync(), lead.engine.sync());
  await idle();
  expect(standIn.log).toHaveLength(1);

  held.release();
  await Promise.all(syncs);
  expect(standIn.log).toHaveLength(2);
});

test('a batch halves after a timeout and grows again, but never back past a 413', async () => {
  const { standIn, lead } = await start(24);
  for (let item = 1; item <= 24; item += 1) await answer(lead, item);
  standIn.failNext('push', new Refusal('too_large'), 2);
  standIn.failNext('push', 'timeout');
  await lead.engine.sync();
  await lead.engine.sync();

  expect(pushSizes(standIn)).toEqual([24, 12, 6, 3, 6, 6, 6, 3]);
  const arrived = sent<PushRequest>(standIn, 'push').slice(3);
  expect(arrived.flatMap(({ changes }) => changes.map(({ entityId }) => entityId))).toEqual(
    Array.from({ length: 24 }, (_, index) => `hangar:item-${index + 1}`),
  );
});

test('one change that is too large on its own is set aside, and the rest go', async () => {
  const { standIn, lead } = await start();
  await answer(lead, 1, { comment: 'x'.repeat(2000) });
  await answer(lead, 2);
  standIn.intercept(({ args }) =>
    JSON.stringify(args).length > 2000 ? new Refusal('too_large') : undefined,
  );
  await lead.engine.sync();

  expect(await waiting(lead)).toMatchObject([{ label: 'Answer to item 1.1', status: 'refused' }]);
  expect(await standIn.records('answer')).toMatchObject([{ itemId: 'item-2' }]);
});

test('2,000 changes and 300 photos arrive over a link that drops and refuses large bodies', async () => {
  const { standIn, lead } = await start(2000);
  const photoIds = await takePhotos(lead, 300);
  for (let item = 1; item <= 2000; item += 1) {
    await answer(lead, item, { photoIds: photoIds.slice(item - 1, item) });
  }
  let calls = 0;
  standIn.intercept(({ args }) => {
    if (JSON.stringify(args).length > 40_000) return new Refusal('too_large');
    calls += 1;
    return calls % 5 === 0 ? 'lost_reply' : calls % 7 === 0 ? 'timeout' : undefined;
  });

  const left = [(await waiting(lead)).length];
  while (left.at(-1)! > 0 && left.length < 200) {
    await callsWithin(10 * MINUTE, lead, standIn);
    left.push((await waiting(lead)).length);
  }

  expect([left[0], left.at(-1)]).toEqual([2300, 0]);
  expect(left).toEqual(left.toSorted((a, b) => b - a));
  expect((await standIn.records('answer')).map(({ rev }) => rev)).toEqual(Array(2000).fill(1));
  expect(await photosOnServer(standIn)).toEqual(photoIds.toSorted());
});

test('a login page that answers every call marks nothing synced and signs nobody out', async () => {
  const { standIn, lead } = await start();
  await answer(lead, 1, { photoIds: await takePhotos(lead, 1) });
  const { lastSyncAt } = await lead.store.read(syncCentre);
  standIn.intercept(() => 'login_page');

  expect(await lead.engine.sync()).toMatchObject({ kind: 'bad_reply' });
  await expect(lead.link.renew()).rejects.toMatchObject({ kind: 'bad_reply' });

  expect(await lead.store.read(syncCentre)).toMatchObject({
    lastSyncAt,
    entries: [{ state: 'pending' }, { state: 'pending' }],
  });
  expect(lead.gate.state.get().phase).toBe('open');
});

test('a push, a photo and a submit whose replies are lost each count once', async () => {
  const { standIn, lead } = await start();
  const photoIds = await takePhotos(lead, 1);
  await writeFinding(lead, { photoIds });
  await answerAllAndClose(lead);
  for (const name of ['push', 'uploadPhoto', 'submit'] as const)
    standIn.failNext(name, 'lost_reply');

  const failures = [await lead.engine.sync(), await lead.engine.sync(), await lead.engine.sync()];
  expect(failures.map(Boolean)).toEqual([true, true, false]);
  await expect(submitAudit(lead, 'hangar', {})).rejects.toMatchObject({ kind: 'timeout' });
  const { findings } = await submitAudit(lead, 'hangar', {});

  expect(await waiting(lead)).toEqual([]);
  expect(await photosOnServer(standIn)).toEqual(photoIds);
  expect((await standIn.records('answer')).map(({ rev }) => rev)).toEqual([1, 1, 1, 1]);
  expect(await standIn.server.db.selectFrom('workflow').select('id').execute()).toEqual([
    { id: findings[0].serverWorkflowId },
  ]);
});
