import { checked, PullReply } from '@audit/contracts';
import * as fc from 'fast-check';
import { mkdtempSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';

import {
  aChange,
  answering,
  commanding,
  deleting,
  inspecting,
  raising,
  servedWorld,
} from '../../test-utils/httpClient.ts';
import { ROUTES } from '../routes.ts';

const GZIP = { 'content-encoding': 'gzip' };
const MB = 1024 * 1024;

test('bodies may be gzipped either way', async () => {
  const lead = await (await servedWorld()).as('lead');
  const pushed = await lead.post(
    '/sync/push',
    gzipSync(JSON.stringify({ deviceId: 'd', changes: [answering(1)] })),
    GZIP,
  );
  expect(pushed.body.results).toMatchObject([{ status: 'accepted' }]);
  expect((await lead.get('/sync/pull')).headers.get('content-encoding')).toBe('gzip');
});

test('each limit is refused by name, however small the body was when packed', async () => {
  const { as, app } = await servedWorld();
  const lead = await as('lead');
  const bomb = Buffer.concat(Array(2000).fill(gzipSync(Buffer.alloc(MB, 32))));
  const inject = async (url, type, payload, headers = {}) => {
    const reply = await app.inject({
      method: 'POST',
      url,
      payload,
      headers: { authorization: `Bearer ${lead.token}`, 'content-type': type, ...headers },
    });
    return `${reply.statusCode} ${reply.json().error.message}`;
  };
  const tooMany = JSON.stringify({ deviceId: 'd', changes: Array(1001).fill(answering(1)) });
  expect(await inject('/sync/push', 'application/json', tooMany)).toMatch(/^413 .*1,000 changes/);
  expect(await inject('/sync/push', 'application/json', ' '.repeat(16 * MB + 1))).toMatch(
    /^413 .*16 MB/,
  );
  expect(await inject('/sync/push', 'application/json', bomb, GZIP)).toMatch(/^413 .*16 MB/);
  expect(
    await inject('/photos?id=p&auditId=hangar', 'image/jpeg', Buffer.alloc(10 * MB + 1)),
  ).toMatch(/^413 .*10 MB/);
});

test.each([
  ['/auth/sign-in', { email: 'a@example.com' }, 'body.password is missing'],
  [
    '/sync/push',
    { deviceId: 'd', changes: [{ ...answering(1), baseRev: -1 }] },
    'body.changes.0.baseRev',
  ],
  [
    '/sync/push',
    { deviceId: 'd', changes: [{ ...answering(1), entity: 'user' }] },
    'body.changes.0.entity must be one of',
  ],
  ['/sync/push', '{"deviceId":', 'JSON'],
  ['/audits/hangar/submit', { seen: 'today' }, 'body.seen'],
])('a malformed %s names its field', async (path, body, words) => {
  const reply = await (await (await servedWorld()).as('lead')).post(path, body);
  expect([reply.status, reply.body.error.message]).toEqual([400, expect.stringContaining(words)]);
});

const awkward = fc.oneof(
  fc.jsonValue({ maxDepth: 2 }),
  fc.constantFrom(
    '\0',
    '\ud800',
    '',
    'x'.repeat(5000),
    '__proto__',
    2 ** 53,
    -1,
    1.5,
    [null],
    [[]],
    {},
  ),
  fc.constantFrom(
    '0000-01-01T00:00:00+23:59',
    '9999-12-31T23:59:59-23:59',
    '2027-02-30',
    'vessel',
    'f1',
  ),
);

test('no route answers 500 to a malformed request', async () => {
  const world = await servedWorld();
  const fields = fc.constantFrom(
    ...'email password refreshToken deviceId changes epoch seen withoutPhotoIds orgIds since held id auditId orgId'.split(
      ' ',
    ),
  );
  const request = fc.record({
    route: fc.constantFrom(...ROUTES.filter(({ url }) => url !== '/auth/sign-out')),
    id: fc.constantFrom('hangar', '%00', '%ff', '%ED%A0%80', 'x'.repeat(3000)),
    query: fc.array(fc.tuple(fields, awkward.map(String)), { maxLength: 3 }),
    body: fc.oneof(
      fc.dictionary(fields, awkward).map((value) => JSON.stringify(value)),
      awkward.map((value) => JSON.stringify(value)),
      fc.uint8Array(),
    ),
    headers: fc.constantFrom(
      {},
      {},
      GZIP,
      { 'content-encoding': 'odd' },
      { 'content-type': 'image/jpeg' },
      { 'content-type': 'text/plain' },
    ),
  });
  const lead = await world.as('lead');
  await fc.assert(
    fc.asyncProperty(request, async ({ route, id, query, body, headers }) => {
      const path = `${route.url.replace(':id', id)}?${new URLSearchParams(query)}`;
      const reply = await lead.send(
        route.method,
        path,
        route.method === 'POST' ? body : undefined,
        headers,
      );
      expect(reply.status).toBeLessThan(500);
      if (reply.status >= 400)
        expect(reply.body.error).toEqual({ code: expect.any(String), message: expect.any(String) });
    }),
    { seed: 20270106, numRuns: 400 },
  );
});

test('a change with any one field damaged neither fails the push nor spoils a later pull', async () => {
  const lead = await (await servedWorld()).as('lead');
  const notes = { photoIds: ['p'], photoNotes: [] };
  const samples = [
    answering(1, notes),
    raising('f1', {
      ...notes,
      number: 'A1',
      itemIds: [],
      citations: [],
      updatedAt: '2020-01-01T00:00:00Z',
    }),
    inspecting('i1', notes),
    aChange('taxonomy', 't1', { orgId: 'mro', kind: 'category', label: 'New', parentId: null }),
    commanding('share', 'colleague'),
    aChange('audit', 'hangar', { action: 'close', representative: '', at: '2020-01-01T00:00:00Z' }),
    deleting('f1', 1),
  ];
  let count = 0;
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...samples),
      fc.nat(),
      awkward,
      async (sample, pick, value) => {
        const names = Object.keys(sample.payload ?? {});
        const name = names[pick % (names.length + 1)];
        const payload = name ? { ...sample.payload, [name]: value } : value;
        expect(await lead.push({ ...sample, id: `c${(count += 1)}`, payload })).toHaveLength(1);
        checked(PullReply, await lead.pull(), 'reply');
      },
    ),
    { seed: 20270106, numRuns: 500 },
  );
});

test('the web build is served with its own cache rules, and nothing outside it is', async () => {
  const webDir = mkdtempSync(join(tmpdir(), 'audit-web-'));
  const script = `index-${'a'.repeat(32)}.js`;
  for (const name of ['index.html', script]) writeFileSync(join(webDir, name), name);
  const { stranger } = await servedWorld({ http: { webDir } });
  expect((await stranger.get('/')).headers.get('cache-control')).toBe('no-cache');
  expect((await stranger.get(`/${script}`)).headers.get('cache-control')).toContain('immutable');
  expect((await stranger.get('/absent')).body.error.code).toBe('not_found');
});
