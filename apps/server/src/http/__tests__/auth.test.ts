import { addUser, setPassword } from '../../application/setup/people.ts';
import { clientOf, raising, servedWorld } from '../../test-utils/httpClient.ts';
import { PASSWORD } from '../../test-utils/world.ts';

const signIn = (world, email, password = PASSWORD, headers = {}) =>
  world.stranger.post('/auth/sign-in', { email, password }, headers);
const refresh = (world, { refreshToken }) => world.stranger.post('/auth/refresh', { refreshToken });
const pullStatus = async (world, { sessionToken }) =>
  (await clientOf(world.url, sessionToken).get('/sync/pull')).status;

test('a sign-in, in any letter case, gives the profile, permissions and organisations', async () => {
  const { body } = await signIn(await servedWorld(), ' Member@Example.com ');
  expect(body).toMatchObject({
    profile: { id: 'member', displayName: 'Test Member', orgIds: ['mro'] },
    permissions: [{ orgId: 'mro', canAnswer: true, canClose: false }],
    organisations: [{ id: 'mro', type: 'maintenance' }],
  });
});

test('an unknown account is refused and limited exactly like a wrong password', async () => {
  let now = Date.now();
  const world = await servedWorld({ now: () => now });
  async function elevenTries(email) {
    const replies = [];
    for (let attempt = 0; attempt < 11; attempt += 1) {
      const { status, body } = await signIn(world, email, 'wrong', {
        'x-forwarded-for': `192.0.2.${attempt}`,
      });
      replies.push({ status, body });
    }
    return replies;
  }
  const known = await elevenTries('lead@example.com');
  expect(known.map(({ status }) => status)).toEqual([...Array(10).fill(401), 429]);
  expect(await elevenTries('nobody@example.com')).toEqual(known);
  expect((await signIn(world, 'lead@example.com')).status).toBe(429);
  expect((await signIn(world, 'member@example.com')).status).toBe(200);
  now += 15 * 60_000;
  expect((await signIn(world, 'lead@example.com')).status).toBe(200);
});

test('a refresh token works until its successor has been used', async () => {
  const world = await servedWorld();
  const first = (await signIn(world, 'lead@example.com')).body;
  const lost = (await refresh(world, first)).body;
  const second = (await refresh(world, first)).body;
  expect(await pullStatus(world, second)).toBe(200);
  expect([(await refresh(world, first)).status, (await refresh(world, lost)).status]).toEqual([
    401, 401,
  ]);
  expect((await refresh(world, second)).status).toBe(200);
});

test('a new password and a sign-out each end the session for good', async () => {
  const world = await servedWorld();
  const [lead, member] = [
    (await signIn(world, 'lead@example.com')).body,
    (await signIn(world, 'member@example.com')).body,
  ];
  await setPassword(world.server, 'lead@example.com', 'a-new-password');
  await clientOf(world.url, member.sessionToken).post('/auth/sign-out');
  for (const session of [lead, member]) {
    expect([await pullStatus(world, session), (await refresh(world, session)).status]).toEqual([
      401, 401,
    ]);
  }
});

test.each([
  [true, 200],
  [false, 401],
])('a demo account, with demo mode %s, gets %i', async (demo, status) => {
  const world = await servedWorld({ demo });
  await addUser(world.server, {
    email: 'demo@example.com',
    name: 'Demo',
    password: PASSWORD,
    demo: true,
  });
  expect((await signIn(world, 'demo@example.com')).status).toBe(status);
});

test('neither the log nor the database holds a password or a token, nor the log a finding', async () => {
  const lines = [];
  const world = await servedWorld({ http: { log: { write: (line) => lines.push(line) } } });
  const session = (await signIn(world, 'lead@example.com')).body;
  const lead = clientOf(world.url, session.sessionToken);
  await lead.push(raising('f1', { title: 'Confidential' }));
  await lead.post('/sync/push', '{"title": Confidential}');
  await world.server.db.schema.dropTable('change_log').execute();
  const failed = await lead.post('/sync/push', {
    deviceId: 'd',
    changes: [raising('f2', { title: 'Confidential' })],
  });
  expect(failed.body.error.code).toBe('server_fault');

  const { db } = world.server;
  const rows = JSON.stringify([
    await db.selectFrom('account').selectAll().execute(),
    await db.selectFrom('session').selectAll().execute(),
  ]);
  expect(rows).toContain('$argon2id$');
  expect(lines.join()).toContain('request failed');
  expect(lines.join()).not.toContain('Confidential');
  for (const secret of [PASSWORD, session.sessionToken, session.refreshToken])
    expect(rows + lines.join()).not.toContain(secret);
});
