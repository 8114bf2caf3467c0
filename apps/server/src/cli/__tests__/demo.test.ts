import { commandBesideServer, commandOn } from '../../test-utils/command.ts';
import { testLocation } from '../../test-utils/database.ts';
import { answering, clientOf } from '../../test-utils/httpClient.ts';

const signIn = (url: string, email = 'lead@example.com') =>
  clientOf(url).post('/auth/sign-in', { email, password: 'demo-audit' });

test('the demo keeps what was done in it, and its accounts never enter through serve', async () => {
  const { serving, json } = commandOn(await testLocation());
  const first = await serving('demo');
  for (const { email } of first.accounts) expect((await signIn(first.url, email)).status).toBe(200);
  const token = (await signIn(first.url)).body.sessionToken;
  const lead = clientOf(first.url, token);
  const { checklist } = (await lead.get('/audits/demo-hangar/package')).body;
  const itemId = checklist.sections[0].items[0].id;
  await lead.push(answering(0, { auditId: 'demo-hangar', itemId }));
  await json('user add real@example.com --name Real', 'a-real-password');
  const { records } = await lead.pull();
  await first.stop();

  const again = await serving('demo');
  expect((await clientOf(again.url, token).pull()).records).toEqual(records);
  const { url } = await serving('serve');
  expect((await signIn(url)).status).toBe(401);
  expect((await clientOf(url, token).get('/sync/pull')).status).toBe(401);
});

test('the demo stays out of a database with real accounts', async () => {
  const { failure, json } = await commandBesideServer();
  const before = [await json('org list'), await json('user list')];
  expect(await failure('demo --port 0')).toContain('real accounts');
  expect([await json('org list'), await json('user list')]).toEqual(before);
});
