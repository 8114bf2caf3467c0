import Sqlite from 'better-sqlite3';
import { readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { grantAccess } from '../../application/setup/people.ts';
import { commandBesideServer, commandOn, scratchDir } from '../../test-utils/command.ts';
import { testLocation, testServer } from '../../test-utils/database.ts';
import { answering, clientOf, JPEG, raising, signedIn } from '../../test-utils/httpClient.ts';
import { ALL_GRANTS } from '../../test-utils/world.ts';

const backupPath = () => join(scratchDir(), 'audit.backup');

test('a backup restores whole on a new server, where devices stay signed in', async () => {
  const { json, as } = await commandBesideServer();
  const lead = await as('lead');
  await lead.upload('p1');
  await lead.push(answering(1, { photoIds: ['p1'] }), raising('f1'));
  const content = (await lead.get('/audits/hangar/package')).body;
  const before = await lead.pull();
  const file = backupPath();
  expect(await json(`backup ${file}`)).toMatchObject({ audits: 2 });
  expect(statSync(file).mode & 0o077).toBe(0);

  const elsewhere = commandOn(await testLocation());
  await elsewhere.json(`restore ${file}`);
  const { url } = await elsewhere.serving('serve');
  const device = clientOf(url, lead.token);
  const after = await device.pull();
  expect(after.epoch).not.toBe(before.epoch);
  const all = ({ records }: typeof after) => new Set(Object.values(records).flat());
  expect(all(after)).toEqual(all(before));
  expect((await device.get('/audits/hangar/package')).body).toEqual(content);
  expect([...(await device.get('/photos/p1')).bytes]).toEqual([...JPEG]);
  expect((await (await signedIn(url, 'member')).pull()).auditIds).toEqual(['hangar']);
});

test('after a restore under a running server, devices are told and can send lost work again', async () => {
  const { json, as, server } = await commandBesideServer();
  const member = await as('member');
  const file = backupPath();
  await json(`backup ${file}`);
  const lead = await as('lead');
  const lost = answering(1);
  await lead.push(lost);
  await member.post('/auth/sign-out');
  await json('org add later --name Later --type other');
  const clockAhead = { ...server, now: () => Date.now() + 86_400_000 };
  await grantAccess(clockAhead, 'member@example.com', 'mro', ALL_GRANTS);
  const before = await lead.pull();

  const { epoch } = await json(`restore ${file}`);
  const stale = await lead.post('/sync/push', { deviceId: 'd', epoch: before.epoch, changes: [] });
  expect([stale.status, stale.body.error.code]).toEqual([409, 'epoch_changed']);
  const after = await lead.pull({ epoch });
  expect(after.records.answer ?? []).toEqual([]);
  expect(Date.parse(after.cursors.mro)).toBeGreaterThan(Date.parse(before.cursors.mro));
  expect(await json('org list')).toHaveLength(2);
  expect((await member.get('/sync/pull')).status).toBe(401);
  await lead.push(lost);
  expect((await lead.pull({ since: after.cursors.mro })).records.answer).toHaveLength(1);
});

test('a backup taken while pushes arrive holds each push whole or not at all', async () => {
  const { json, as } = await commandBesideServer(2000);
  const lead = await as('lead');
  const pushTen = (from: number) =>
    lead.push(...Array.from({ length: 10 }, (_, at) => answering(from + at + 1)));
  await pushTen(0);
  const file = backupPath();
  let done = false;
  const backingUp = json(`backup ${file}`).finally(() => (done = true));
  for (let from = 10; !done && from < 2000; from += 10) await pushTen(from);
  await backingUp;

  const location = await testLocation();
  await commandOn(location).json(`restore ${file}`);
  const { db } = await testServer({}, location);
  const rowsOf = (table: 'record' | 'change_log') =>
    db.selectFrom(table).select('stamp').where('entity', '=', 'answer').orderBy('stamp').execute();
  const answers = await rowsOf('record');
  expect(answers.length).toBeGreaterThan(0);
  expect(answers.length % 10).toBe(0);
  expect(await rowsOf('change_log')).toEqual(answers);
});

test('a file that is no sound backup is refused, and the data stays', async () => {
  const { json, failure, as } = await commandBesideServer();
  const dir = scratchDir();
  await json(`backup ${dir}/good`);
  const good = readFileSync(`${dir}/good`);
  writeFileSync(`${dir}/empty`, '');
  writeFileSync(`${dir}/text`, 'Not a database at all. '.repeat(50));
  writeFileSync(`${dir}/cut`, good.subarray(0, good.length / 2));
  writeFileSync(`${dir}/holed`, Buffer.from(good).fill(0, 12_288, 40_960));
  writeFileSync(`${dir}/newer`, good);
  new Sqlite(`${dir}/newer`).exec('update schema_version set version = 999').close();
  new Sqlite(`${dir}/foreign`).exec('create table notes (text)').close();
  const lead = await as('lead');
  await lead.push(answering(1));
  const { epoch } = await lead.pull();

  for (const name of ['absent', 'empty', 'text', 'cut', 'holed', 'foreign']) {
    expect(await failure(`restore ${dir}/${name}`)).toContain(`${dir}/${name}`);
  }
  expect(await failure(`restore ${dir}/newer`)).toContain('newer audit-server');
  expect((await lead.pull({ epoch })).records.answer).toHaveLength(1);
});

test('a backup replaces an earlier one, but never the database itself', async () => {
  const [dataDir, dir] = [scratchDir(), scratchDir()];
  const { json, failure } = commandOn({ dataDir });
  await json(`backup ${dir}/nightly`);
  await json('org add acme --name Acme --type other');
  await json(`backup ${dir}/nightly`);
  expect(readdirSync(dir)).toEqual(['nightly']);
  expect(await failure(`backup ${dataDir}/audit.db`)).toContain('the database itself');
  expect(await failure(`backup ${dir}`)).toContain('Name a file');
  await json(`restore ${dir}/nightly`);
  expect(await json('org list')).toHaveLength(1);
});

test('a user whom a restore lost is the same user when added again', async () => {
  const { json } = commandOn(await testLocation());
  const file = backupPath();
  await json(`backup ${file}`);
  const { id } = await json('user add ann@example.com --name Ann', 'a-password');
  await json(`restore ${file}`);
  expect(await json('user add Ann@example.com --name Ann', 'a-password')).toMatchObject({ id });
});

test('a new epoch tells devices, and keeps the data', async () => {
  const { json, as } = await commandBesideServer();
  const lead = await as('lead');
  const before = await lead.pull();
  const { epoch } = await json('epoch new');
  expect((await lead.get(`/sync/pull?epoch=${before.epoch}`)).status).toBe(409);
  expect((await lead.pull({ epoch })).records).toEqual(before.records);
});
