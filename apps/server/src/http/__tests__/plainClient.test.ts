import { change } from '../../application/server.ts';
import {
  aChange,
  answering,
  commanding,
  inspecting,
  raising,
  servedWorld,
} from '../../test-utils/httpClient.ts';
import { emailOf, PASSWORD } from '../../test-utils/world.ts';

// A client that was written from the API's description, and not from the app.

test.each([null, ''])('an optional field that is %j counts as left out', async (blank) => {
  const lead = await (await servedWorld()).as('lead');
  const blanks = (...fields: string[]) => Object.fromEntries(fields.map((name) => [name, blank]));
  const changes = [
    answering(1, blanks('comment', 'photoIds'), blanks('createdAt')),
    raising('f1', blanks('description', 'level', 'proposedDue', 'itemId', 'photoIds', 'state')),
    inspecting('i1', blanks('notes', 'photoIds')),
    aChange('taxonomy', 't1', { orgId: 'mro', kind: 'location', label: 'Ramp', parentId: blank }),
    aChange('audit', 'hangar', { action: 'reopen', userId: blank }),
  ];
  const { body } = await lead.post('/sync/push', { deviceId: 'one', epoch: blank, changes });
  expect(body.results.map(({ error, status }) => error ?? status)).toEqual(
    changes.map(() => 'accepted'),
  );
  const { records } = await lead.pull({ orgIds: '', since: '', epoch: '', deviceId: '' });
  expect(records.answer).toMatchObject([{ comment: '', photoIds: [] }]);
  expect(records.finding).toMatchObject([{ description: '', level: null, proposedDue: null }]);
});

test('a submit may come with blank fields, or with no body under any content type', async () => {
  const lead = await (await servedWorld()).as('lead');
  await lead.push(...[1, 2, 3, 4].map((item) => answering(item)), commanding('close'));
  const path = '/audits/hangar/submit';
  const form = { 'content-type': 'application/x-www-form-urlencoded' };
  expect((await lead.post(path, { seen: null, withoutPhotoIds: null })).status).toBe(200);
  expect((await lead.post(path, '', form)).status).toBe(200);
  expect((await lead.post(path, 'seen=1', form)).status).toBe(415);
  expect((await lead.post('/no/such/call', 'seen=1', form)).status).toBe(404);
});

test('a pulled finding that comes back with another item and regulation takes them', async () => {
  const lead = await (await servedWorld()).as('lead');
  await lead.push(raising('f1', { itemId: 'item-1' }));
  const [pulled] = (await lead.pull()).records.finding;
  const edited = { ...pulled, itemId: 'item-3', regulationId: 'mro-training' };
  const [{ record }] = await lead.push(aChange('finding', 'f1', edited, { baseRev: 1 }));
  expect(record).toMatchObject({
    itemIds: ['item-3'],
    regulationId: 'mro-training',
    citations: [{ reference: 'MOE 3.4' }],
  });
});

test.each([
  ['a', 'b'],
  ['b', 'a'],
  ['phone-1', 'phone-10'],
  ['zz', 'z'],
])('a tie in time goes to the greater device id, of %s and %s', async (first, second) => {
  const world = await servedWorld();
  const [lead, member] = [await world.as('lead'), await world.as('member')];
  const writing = (text: string) => [
    answering(1, { comment: text }),
    inspecting('i1', { notes: text }),
  ];
  await lead.onDevice(first).push(...writing(first));
  await member.onDevice(second).push(...writing(second));
  const greater = first > second ? first : second;
  expect((await lead.pull()).records).toMatchObject({
    answer: [{ comment: greater }],
    inspection: [{ notes: greater }],
  });
});

test('serverTime serves as since, even for a write that was waiting during the pull', async () => {
  let time = Date.now();
  const { server, as } = await servedWorld({ now: () => (time += 10) });
  const lead = await as('lead');
  const { serverTime } = await lead.pull();
  await lead.push(answering(1));
  const later = await lead.pull({ orgIds: 'mro,sea', since: serverTime });
  expect(Object.keys(later.records).sort()).toEqual(['answer', 'audit']);

  const waiting = change(server, ['mro'], async ({ stamp }) => stamp);
  const issuedMeanwhile = server.now();
  expect(await waiting).toBeGreaterThan(issuedMeanwhile);
});

test('sign-ins that arrive together count against the limit only if they fail', async () => {
  const { stranger } = await servedWorld();
  const statuses = (password: string) =>
    Promise.all(
      Array.from({ length: 25 }, async () => {
        const reply = await stranger.post('/auth/sign-in', { email: emailOf('lead'), password });
        return reply.status;
      }),
    );
  expect(new Set(await statuses(PASSWORD))).toEqual(new Set([200]));
  expect((await statuses('wrong')).sort()).toEqual([
    ...Array(10).fill(401),
    ...Array(15).fill(429),
  ]);
});

test('a body far past the limit gets its refusal, not a broken connection', async () => {
  const lead = await (await servedWorld()).as('lead');
  for (let round = 0; round < 5; round++) {
    const { status, headers } = await lead.upload('p1', 'hangar', new Uint8Array(30e6));
    expect(status).toBe(413);
    expect(headers.get('connection')).not.toBe('close');
  }
});
