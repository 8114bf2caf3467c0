import { createLink } from '../link.ts';
import { httpCalls } from '../httpCalls.ts';
import type { HttpRequest } from '../ports.ts';

const LOGIN_PAGE = '<html>Welcome to the hangar Wi-Fi</html>';

function answering(status: number, body: unknown) {
  const requests: HttpRequest[] = [];
  const calls = httpCalls('https://audits.example.com', async (request) => {
    requests.push(request);
    const text = typeof body === 'string' ? body : JSON.stringify(body);
    return { status, body: request.expect === 'bytes' ? Buffer.from(text) : text };
  });
  const keeper = { keep: jest.fn(), onEnded: jest.fn() };
  const link = createLink(calls, { sessionToken: 'session', refreshToken: 'refresh' }, keeper);
  return { calls, link, keeper, requests };
}

test.each([
  [200, LOGIN_PAGE],
  [200, { ok: true }],
  [302, ''],
  [401, LOGIN_PAGE],
  [403, { error: { code: 'blocked_by_proxy', message: 'Blocked' } }],
])('a %i that is not the server’s fails the link and ends no session', async (status, body) => {
  const { link, keeper } = answering(status, body);
  const results = await Promise.allSettled([
    link.renew(),
    link.pull({}),
    link.push({ deviceId: 'd', changes: [] }),
    link.auditPackage('hangar', {}),
    link.uploadPhoto({ id: 'p', auditId: 'hangar' }, new Uint8Array()),
    link.downloadPhoto('p'),
    link.submit('hangar', {}),
  ]);

  expect(results).toMatchObject(Array(7).fill({ reason: { kind: 'bad_reply' } }));
  expect([keeper.keep.mock.calls, keeper.onEnded.mock.calls]).toEqual([[], []]);
});

test.each([
  [413, 'too_large'],
  [502, 'server_fault'],
  [504, 'server_fault'],
])('a proxy’s %i counts as %s', async (status, code) => {
  await expect(answering(status, '<html>nginx</html>').link.pull({})).rejects.toMatchObject({
    code,
  });
});

test('the server’s own refusal keeps its message and its details, also where bytes were expected', async () => {
  const error = { code: 'photos_missing', message: 'The server lacks 1 photo.' };
  const { link } = answering(409, { error, photoIds: ['p'] });

  for (const call of [link.submit('hangar', {}), link.downloadPhoto('p')]) {
    await expect(call).rejects.toMatchObject({ ...error, extra: { photoIds: ['p'] } });
  }
});

test('a push’s reply that answers other changes does not count', async () => {
  const results = [{ id: 'other', status: 'accepted', code: 200 }];
  const change = {
    id: 'mine',
    entity: 'finding',
    entityId: 'f',
    op: 'delete',
    baseRev: 0,
  } as const;
  const push = answering(200, { epoch: 'e', results }).link.push({
    deviceId: 'd',
    changes: [change],
  });

  await expect(push).rejects.toMatchObject({ kind: 'bad_reply' });
});

test('large JSON is gzipped, and small JSON and photos are not', async () => {
  const { calls, requests } = answering(200, {});
  await calls.push('session', { deviceId: 'd'.repeat(2000), changes: [] });
  await calls.push('session', { deviceId: 'd', changes: [] });
  await calls.uploadPhoto('session', { id: 'p', auditId: 'a' }, new Uint8Array(2000));

  expect(requests.map(({ gzip, headers }) => [Boolean(gzip), headers['content-type']])).toEqual([
    [true, 'application/json'],
    [false, 'application/json'],
    [false, 'image/jpeg'],
  ]);
});

test('a sign-in has 10 seconds, while a transfer has as long as it moves', async () => {
  const { calls, requests } = answering(200, {});
  await calls.signIn({ email: 'lead@example.com', password: 'secret' });
  await calls.uploadPhoto('session', { id: 'p', auditId: 'a' }, new Uint8Array());
  await calls.auditPackage('session', 'a', {});

  expect(requests.map(({ deadlineMs }) => deadlineMs)).toEqual([10_000, undefined, undefined]);
});

test('ids stay text in an address, and the token travels only in its header', async () => {
  const { calls, requests } = answering(200, {});
  await calls.auditPackage('session', 'a/b?c', { deviceId: 'd&e=f', held: undefined });

  expect(requests).toMatchObject([
    {
      url: 'https://audits.example.com/audits/a%2Fb%3Fc/package?deviceId=d%26e%3Df',
      headers: { authorization: 'Bearer session' },
    },
  ]);
});
