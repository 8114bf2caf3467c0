import { once } from 'node:events';
import { mkdirSync, writeFileSync } from 'node:fs';
import { connect } from 'node:net';
import { join } from 'node:path';
import { PassThrough } from 'node:stream';
import { text } from 'node:stream/consumers';

import { commandBesideServer, commandOn, scratchDir } from '../../test-utils/command.ts';
import { testLocation } from '../../test-utils/database.ts';
import { aChange, clientOf } from '../../test-utils/httpClient.ts';

const ids = (list: { id: string }[]) => list.map(({ id }) => id);

test('an organisation and a user added by command can sign in to a running server', async () => {
  const { json, serving } = commandOn(await testLocation());
  const { url, stop } = await serving('serve');
  await json('org add acme --name Acme --type airport');
  await json('user add Ann@Example.com --name Ann', 'two words \r\nignored\n');
  await json('user grant ann@example.com --org acme --can answer,close');

  const { body } = await clientOf(url).post('/auth/sign-in', {
    email: 'ann@example.com',
    password: 'two words ',
  });
  expect(url).toMatch(/^http:\/\/127\.0\.0\.1:\d+$/);
  expect(body.organisations).toEqual([{ id: 'acme', name: 'Acme', type: 'airport' }]);
  expect(body.permissions).toMatchObject([
    { canAnswer: true, canRaiseFindings: false, canClose: true, canSubmit: false },
  ]);
  expect(await json('user list')).toMatchObject([{ email: 'ann@example.com' }]);
  expect(JSON.stringify(await json('user list'))).not.toContain('argon2');
  expect((await stop()).code).toBe(0);
  await expect(fetch(`${url}/health`)).rejects.toThrow();
});

test('shared options go anywhere, and the last --data wins over others and DATABASE_URL', async () => {
  const [first, last] = [scratchDir(), join(scratchDir(), 'made', 'now')];
  const { run } = commandOn({ url: 'postgres://unused' });
  await run(`--data ${first} org --json add acme --name Acme --data ${last} --type other`);
  expect(ids(await commandOn({ dataDir: last }).json('org list'))).toEqual(['acme']);
  expect(await commandOn({ dataDir: first }).json('org list')).toEqual([]);
});

test('every command explains itself', async () => {
  const { run } = commandOn({ dataDir: scratchDir() });
  async function leaves(path: string[]): Promise<string[]> {
    const { code, stdout } = await run([...path, '--help']);
    expect(code).toBe(0);
    expect(stdout).toMatch(/^Usage: audit-server.*\n\n\w[^]*--data[^]*--json/);
    const listed = stdout.split('Commands:')[1]?.match(/(?<=^ {2})(?!help)\w+/gm);
    if (!listed) return [path.join(' ')];
    return (await Promise.all(listed.map((name) => leaves([...path, name])))).flat();
  }
  expect(await leaves([])).toEqual(
    expect.arrayContaining(['serve', 'user revoke', 'import rescue', 'export audit', 'epoch new']),
  );
});

test('a failure names its cause and changes nothing', async () => {
  const { failure, json } = await commandBesideServer();
  const everything = () => Promise.all(['org', 'user', 'audit'].map((it) => json(`${it} list`)));
  const before = await everything();
  const audit = 'audit add new --org mro --title Title --site Site';
  const lead = '--lead lead@example.com';
  const cases = [
    ['org add mro --name Again --type other', 'exists already'],
    ['org add ship --name Ship --type boat', 'ship_operator'],
    ['org add a,b --name Odd --type other', '"a,b"'],
    ['org add ship --name Ship', '--type'],
    ['user add new@example.com --name New', 'No password'],
    ['user password nobody@example.com', 'nobody@example.com'],
    ['user grant lead@example.com --org mro --can answer,fly', '"fly"'],
    ['user grant lead@example.com --org nowhere --can answer', '"nowhere"'],
    [`${audit} --checklist mro-checklist --date 2027-02-30 ${lead}`, 'date'],
    [`${audit} --checklist sea-checklist --date 2027-02-01 ${lead}`, 'sea-checklist'],
    ['audit share hangar outsider@example.com', 'no access'],
    ['audit unshare hangar lead@example.com', 'lead auditor'],
    ['taxonomy accept nothing', '"nothing"'],
    ['serve --port 99999', '65535'],
    ['serve --port 0 --web /no/such/build', 'index.html'],
    ['frobnicate', 'unknown command'],
  ];
  for (const [args, cause] of cases) expect(await failure(args)).toContain(cause);
  expect(await everything()).toEqual(before);
});

test('at a terminal, a password is typed twice and never shown', async () => {
  const { start } = commandOn(await testLocation());
  function typing(keys: string) {
    const stdin = Object.assign(new PassThrough(), { isTTY: true });
    stdin.write(keys);
    return start('user add ann@example.com --name Ann', { stdin }).ended;
  }
  expect((await typing('first-secret\rother-secret\r')).stderr).toContain('differ');
  const { code, stdout, stderr } = await typing('same-secret\rsame-secret\r');
  expect(code).toBe(0);
  expect(stdout + stderr).not.toContain('secret');
});

test('a new password ends sessions, and a revoke takes effect on the next request', async () => {
  const { json, as } = await commandBesideServer();
  const [lead, member] = [await as('lead'), await as('member')];
  await json('user password lead@example.com', 'a-new-password\n');
  await json('user revoke member@example.com --org mro');
  expect((await lead.get('/sync/pull')).status).toBe(401);
  expect((await member.get('/audits/hangar/package')).status).toBe(403);
});

test('an audit is added, listed, shared and unshared', async () => {
  const { json, run, as } = await commandBesideServer();
  await json(
    'audit add stores --org mro --checklist mro-checklist --title Stores --site Bay --date 2027-01-02' +
      ' --lead lead@example.com --team member@example.com,answerer@example.com --scope Parts',
  );
  await json('audit share stores colleague@example.com');
  await json('audit unshare stores member@example.com');

  expect((await (await as('colleague')).pull()).auditIds).toEqual(['stores']);
  expect(await json('audit list --org mro')).toMatchObject([
    { id: 'stores', scope: 'Parts', teamEmails: ['answerer@example.com', 'colleague@example.com'] },
    { id: 'hangar' },
  ]);
  expect((await run('audit list')).stdout).toMatch(/stores +mro +2027-01-02 +assigned/);
  expect((await json('checklist list'))[0]).toMatchObject({ id: 'mro-checklist', items: 4 });
});

test('accepting a proposed entry accepts its proposed parent, and devices hear of it', async () => {
  const { json, run, as } = await commandBesideServer();
  const member = await as('member');
  const proposal = { orgId: 'mro', kind: 'category' };
  await member.push(
    aChange('taxonomy', 'paint', { ...proposal, label: 'Paint' }),
    aChange('taxonomy', 'primer', { ...proposal, label: 'Primer\u009b2J', parentId: 'paint' }),
  );
  expect(ids(await json('taxonomy list --org mro --proposed'))).toEqual(['paint', 'primer']);
  expect((await run('taxonomy list --org mro')).stdout).toMatch(/proposed +Paint > Primer\ufffd2J/);

  await json('taxonomy accept primer');
  const { records } = await member.pull({ deviceId: 'device-1' });
  expect(records.taxonomy).toContainEqual(
    expect.objectContaining({ id: 'paint', proposed: false }),
  );
  expect(await json('taxonomy list --org mro --proposed')).toEqual([]);
});

test('serve gives out the web build that it is pointed at, and names a port in use', async () => {
  const web = join(scratchDir(), 'web');
  mkdirSync(web);
  writeFileSync(join(web, 'index.html'), '<title>The app</title>');
  const { serving, failure } = commandOn(await testLocation());
  const { url } = await serving(`serve --web ${web}`);
  expect(await (await fetch(url)).text()).toContain('The app');
  expect(await failure(`serve --port ${new URL(url).port}`)).toContain('already in use');
});

test('a stop answers the request under way, and does not wait for its client to hang up', async () => {
  const { url, stop } = await commandOn(await testLocation()).serving('serve');
  const body = JSON.stringify({ refreshToken: 'unknown' });
  const socket = connect(Number(new URL(url).port), '127.0.0.1');
  socket.write(
    'POST /auth/refresh HTTP/1.1\r\nHost: test\r\nContent-Type: application/json\r\n' +
      `Content-Length: ${body.length}\r\nExpect: 100-continue\r\n\r\n`,
  );
  await once(socket, 'readable');
  const stopped = stop();
  while (await fetch(`${url}/health`).then(Boolean, () => false));
  socket.write(body);
  expect(await text(socket)).toContain('refresh_refused');
  expect((await stopped).code).toBe(0);
});
