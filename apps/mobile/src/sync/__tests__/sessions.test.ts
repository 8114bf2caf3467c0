import { seededStandIn, type StandIn } from '@audit/server/test-utils';

import { auditor, gateOn, signInAs, workspaceOf } from '../../test-utils/auditor.ts';
import type { FakePhone } from '../../test-utils/fakePhone.ts';
import { answer, shownAnswer, waiting } from '../../test-utils/shortcuts.ts';

async function withUnsentAnswer() {
  const server = { now: Date.now() };
  const standIn = await seededStandIn({ now: () => server.now });
  const lead = await auditor(standIn, 'lead');
  await answer(lead, 1);
  return { standIn, lead, expireSession: () => (server.now += 60 * 60_000) };
}

async function restarted(phone: FakePhone, standIn: StandIn) {
  phone.kill();
  const gate = gateOn(phone, standIn);
  await gate.start();
  return gate;
}

test('a session that ran out renews itself within the sync', async () => {
  const { standIn, lead, expireSession } = await withUnsentAnswer();
  expireSession();
  standIn.log.length = 0;

  expect(await lead.engine.sync()).toBeNull();
  expect(standIn.log.map(({ name }) => name)).toEqual(['push', 'refresh', 'push', 'pull']);
});

test('a refresh whose reply is lost signs nobody out, even across a restart', async () => {
  const { standIn, lead, expireSession } = await withUnsentAnswer();
  expireSession();
  standIn.failNext('refresh', 'lost_reply', 2);
  await lead.engine.sync();
  await lead.engine.sync();

  const app = workspaceOf(await restarted(lead.phone, standIn));
  expect(await app.engine.sync()).toBeNull();
  expect(await standIn.records('answer')).toHaveLength(1);
});

test('a refused refresh signs out, costs no attempt and keeps the queue', async () => {
  const { standIn, lead } = await withUnsentAnswer();
  await standIn.server.db.deleteFrom('session').execute();
  await lead.engine.sync();

  expect(lead.gate.state.get()).toMatchObject({ phase: 'signed_out', sessionEnded: true });
  expect(await waiting(lead)).toMatchObject([{ status: 'queued', attempts: 0 }]);
});

test('someone else who signs in neither sees nor sends the first user’s work', async () => {
  const { standIn, lead } = await withUnsentAnswer();
  const member = await signInAs(lead.gate, 'member');
  await member.engine.sync();
  expect(await shownAnswer(member, 1)).toBeNull();
  expect(await standIn.records('answer')).toEqual([]);

  await (await signInAs(lead.gate, 'lead')).engine.sync();
  expect(await standIn.records('answer')).toMatchObject([{ authorId: 'lead' }]);
});

test('tokens that outlive the database lead to a first sign-in', async () => {
  const { standIn, lead } = await withUnsentAnswer();
  lead.phone.databases.clear();
  const gate = await restarted(lead.phone, standIn);

  expect(gate.state.get().phase).toBe('signed_out');
  expect(await gate.unlock()).toBe(false);
});

test('a database that outlives its tokens leads to Sign-in, with the queue intact', async () => {
  const { standIn, lead } = await withUnsentAnswer();
  lead.phone.secrets.clear();
  const gate = await restarted(lead.phone, standIn);
  expect(gate.state.get().phase).toBe('signed_out');

  await (await signInAs(gate, 'lead')).engine.sync();
  expect(await standIn.records('answer')).toMatchObject([{ itemId: 'item-1' }]);
});
