import { sql } from 'kysely';

import { change } from '../../application/server.ts';
import { answering, servedWorld } from '../../test-utils/httpClient.ts';
import { findAccount } from '../repositories/accounts.ts';
import { insertSession } from '../repositories/sessions.ts';
import { setPassword } from '../../application/setup/people.ts';

const onPostgres = process.env.TEST_DATABASE_URL ? test : test.skip;

onPostgres('writers that wait for one organisation do not hold up another', async () => {
  const { server, as } = await servedWorld();
  const outsider = await as('outsider');
  const held = Promise.withResolvers<void>();
  const waiting = Array.from({ length: 30 }, () => change(server, ['mro'], () => held.promise));
  expect(await outsider.push(answering(1, { auditId: 'vessel' }))).toMatchObject([{ code: 200 }]);
  held.resolve();
  await Promise.all(waiting);
});

onPostgres('a connection that drops inside a transaction fails that work alone', async () => {
  const { server, as } = await servedWorld();
  const cut = change(server, ['mro'], async ({ db }) => {
    const { rows } = await sql<{ pid: number }>`select pg_backend_pid() as pid`.execute(db);
    await sql`select pg_terminate_backend(${rows[0].pid}, 5000)`.execute(server.db);
    await sql`select 1`.execute(db);
  });
  await expect(cut).rejects.toThrow(/connection/i);
  expect(await (await as('lead')).push(answering(1))).toMatchObject([{ code: 200 }]);
});

test('no session starts on a password that was changed while it was being checked', async () => {
  const { server } = await servedWorld();
  const before = await findAccount(server.db, 'id', 'lead');
  await setPassword(server, before.email, 'another-password');
  const session = {
    id: 's',
    family: 's',
    parent_id: null,
    user_id: 'lead',
    token_hash: 't',
    refresh_hash: 'r',
    expires_at: 1,
    refresh_expires_at: 1,
  };
  expect(await insertSession(server.db, session, before.password_hash)).toBe(false);
  expect(await server.db.selectFrom('session').selectAll().execute()).toEqual([]);
});
