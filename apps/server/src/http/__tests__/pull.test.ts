import { grantAccess, revokeAccess } from '../../application/setup/people.ts';
import { answering, commanding, servedWorld } from '../../test-utils/httpClient.ts';
import { ALL_GRANTS } from '../../test-utils/world.ts';

async function pullAll(client, since = '', extra = {}) {
  const pages = [];
  for (let cursor = since, more = true; more;) {
    const page = await client.pull({ orgIds: 'mro', since: cursor, ...extra });
    pages.push(page);
    [cursor, more] = [page.cursors.mro, page.more];
  }
  const answers = pages.flatMap(({ records }) => records.answer ?? []).map(({ itemId }) => itemId);
  return { pages, answers: answers.sort(), cursor: pages.at(-1).cursors.mro };
}

test('pages end between transactions and hold each record once', async () => {
  const lead = await (await servedWorld({ pageSize: 2, itemCount: 8 })).as('lead');
  const { cursor } = await pullAll(lead);
  await lead.push(answering(1), answering(2), answering(3));
  for (const item of [4, 5, 6]) await lead.push(answering(item));
  const { pages } = await pullAll(lead, cursor);
  expect(pages.map(({ records }) => records.answer.length)).toEqual([3, 2, 1]);
});

test('a device is not sent its own push again, unless it starts from nothing', async () => {
  const world = await servedWorld();
  const lead = await world.as('lead');
  const { cursor } = await pullAll(lead);
  await lead.push(answering(1));
  await (await world.as('member')).push(answering(2));
  expect((await pullAll(lead, cursor, { deviceId: 'device-1' })).answers).toEqual(['item-2']);
  expect((await pullAll(lead, '', { deviceId: 'device-1' })).answers).toEqual(['item-1', 'item-2']);
});

test('an audit that is shared again arrives whole, with the device’s own old work', async () => {
  const world = await servedWorld();
  const [lead, member] = [await world.as('lead'), await world.as('member')];
  await member.push(answering(1));
  await lead.push(commanding('unshare', 'member'), answering(2));
  const without = await pullAll(member);
  expect([without.answers, without.pages[0].auditIds]).toEqual([[], []]);

  await lead.push(commanding('share', 'member'));
  const shared = await pullAll(member, without.cursor, { deviceId: 'device-1' });
  expect([shared.answers, shared.pages[0].auditIds]).toEqual([['item-1', 'item-2'], ['hangar']]);
});

test('access that is given back brings the audits back whole', async () => {
  const world = await servedWorld();
  const member = await world.as('member');
  await member.push(answering(1));
  const { cursor } = await pullAll(member);
  await revokeAccess(world.server, 'member@example.com', 'mro');
  await grantAccess(world.server, 'member@example.com', 'mro', ALL_GRANTS);
  const { answers, pages } = await pullAll(member, cursor, { deviceId: 'device-1' });
  expect(answers).toEqual(['item-1']);
  expect(pages[0].records.permission).toMatchObject([{ userId: 'member', canClose: true }]);
});

test('each organisation has its own cursor, and teammates’ last syncs are told', async () => {
  const world = await servedWorld();
  const lead = await world.as('lead');
  await (await world.as('member')).pull();
  const { cursors, lastSynced } = await lead.pull();
  expect(Object.keys(lastSynced).sort()).toEqual(['lead', 'member']);
  const { records } = await lead.pull({ orgIds: 'mro,sea', since: `${cursors.mro},` });
  expect(records.audit.map(({ id }) => id)).toEqual(['vessel']);
  expect((await lead.get('/sync/pull?orgIds=mro&since=yesterday')).body.error.message).toContain(
    'since',
  );
});

test('an old epoch is refused, with nothing applied', async () => {
  const lead = await (await servedWorld()).as('lead');
  const pushed = await lead.post('/sync/push', {
    deviceId: 'd',
    epoch: 'old',
    changes: [answering(1)],
  });
  for (const { status, body } of [pushed, await lead.get('/sync/pull?epoch=old')]) {
    expect([status, body.error.code]).toEqual([409, 'epoch_changed']);
  }
  expect((await pullAll(lead)).answers).toEqual([]);
});
