import { once } from 'node:events';
import { request } from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';

import { afterThisTest, testLocation, testServer } from '../../test-utils/database.ts';
import { answering, clientOf, inspecting, raising, signedIn } from '../../test-utils/httpClient.ts';
import { startServerProcess } from '../../test-utils/serverProcess.ts';
import { seedWorld } from '../../test-utils/world.ts';
import { recordsWhere } from '../repositories/records.ts';

async function start(location) {
  const running = await startServerProcess(location);
  afterThisTest(() => running.stop('SIGKILL'));
  return running;
}

async function cluster(count) {
  const location = await testLocation();
  const server = await testServer({}, location);
  await seedWorld(server);
  const processes = await Promise.all(Array.from({ length: count }, () => start(location)));
  return {
    location,
    server,
    processes,
    leads: await Promise.all(processes.map(({ url }) => signedIn(url, 'lead'))),
  };
}

test('processes that start together on an empty database migrate it once', async () => {
  const location = await testLocation();
  const processes = await Promise.all([1, 2, 3].map(() => start(location)));
  for (const { url } of processes) expect((await clientOf(url).get('/health')).status).toBe(200);
  const { db } = await testServer({}, location);
  expect(await db.selectFrom('server_state').selectAll().execute()).toHaveLength(1);
});

test('a reader that follows its cursor misses no row of writers in two processes', async () => {
  const { leads } = await cluster(2);
  const writers = [0, 1, 2, 3].map(async (writer) => {
    const client = leads[writer % 2].onDevice(`writer-${writer}`);
    for (let round = 0; round < 40; round += 1)
      await client.push(inspecting(`${writer}-${round}-a`), inspecting(`${writer}-${round}-b`));
  });
  let writing = true;
  const written = Promise.all(writers).finally(() => (writing = false));
  const seen = [];
  for (let since = '', last = false, turn = 0; !last; turn += 1) {
    last = !writing;
    const page = await leads[turn % 2].pull({ orgIds: 'mro', since });
    seen.push(...(page.records.inspection ?? []).map(({ id }) => id));
    since = page.cursors.mro;
  }
  await written;
  expect([seen.length, new Set(seen).size]).toEqual([320, 320]);
});

test('repeats that race across two processes apply once', async () => {
  const { leads, server } = await cluster(2);
  for (let round = 0; round < 20; round += 1) {
    const change = raising(`f${round}`);
    const [first, ...others] = await Promise.all(
      [...leads, ...leads].map((lead) => lead.push(change)),
    );
    expect(others).toEqual([first, first, first]);
  }
  expect((await recordsWhere(server.db, 'finding')).map(({ rev }) => rev)).toEqual(
    Array(20).fill(1),
  );
});

test('failed sign-ins are counted across processes', async () => {
  const { processes } = await cluster(2);
  const tries = Array.from({ length: 14 }, (_, index) =>
    clientOf(processes[index % 2].url).post('/auth/sign-in', {
      email: 'member@example.com',
      password: 'wrong',
    }),
  );
  const statuses = (await Promise.all(tries)).map(({ status }) => status).sort();
  expect(statuses).toEqual([...Array(10).fill(401), ...Array(4).fill(429)]);
});

test('nothing acknowledged is lost to kill -9 under load, and no push is half applied', async () => {
  const { location, processes, leads } = await cluster(1);
  const acknowledged = [];
  const writers = [0, 1, 2, 3].map(async (writer) => {
    for (let round = 0; round < 500; round += 1) {
      const ids = [1, 2, 3, 4, 5].map((part) => `${writer}-${round}-${part}`);
      await leads[0].push(...ids.map((id) => inspecting(id)));
      if (acknowledged.push(...ids) === 300) void processes[0].stop('SIGKILL');
    }
  });
  expect((await Promise.allSettled(writers)).map(({ status }) => status)).toEqual(
    Array(4).fill('rejected'),
  );

  const again = clientOf((await start(location)).url, leads[0].token);
  const stored = (await again.pull()).records.inspection.map(({ id }) => id);
  expect(stored).toEqual(expect.arrayContaining(acknowledged));
  expect(stored.length % 5).toBe(0);
});

test('a shutdown finishes the request under way', async () => {
  const { processes, leads, server } = await cluster(1);
  const headers = {
    authorization: `Bearer ${leads[0].token}`,
    'content-type': 'application/json',
    expect: '100-continue',
  };
  const call = request(`${processes[0].url}/sync/push`, { method: 'POST', headers, agent: false });
  await once(call, 'continue');
  const exited = processes[0].stop();
  await sleep(300);
  call.end(JSON.stringify({ deviceId: 'd', changes: [answering(1)] }));
  const [response] = await once(call, 'response');
  response.resume();
  expect([response.statusCode, await exited]).toEqual([200, 0]);
  expect(await recordsWhere(server.db, 'answer')).toHaveLength(1);
});
