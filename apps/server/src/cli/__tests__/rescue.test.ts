import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { commandBesideServer, scratchDir } from '../../test-utils/command.ts';
import { answering, commanding, JPEG, raising } from '../../test-utils/httpClient.ts';

const PHOTO = { id: 'p1', auditId: 'hangar', jpegBase64: Buffer.from(JPEG).toString('base64') };

function rescueFile(changes: unknown[], fields: object = {}, damage = (text: string) => text) {
  const path = join(scratchDir(), 'rescue.json');
  const heading = { format: 'audit-rescue/1', userId: 'member', email: 'member@example.com' };
  const device = { deviceId: 'device-1', createdAt: '2027-01-01T00:00:00.000Z' };
  const text = JSON.stringify({ ...heading, ...device, changes, photos: [PHOTO], ...fields });
  writeFileSync(path, damage(text));
  return path;
}

test('rescued work of any length lands once, even if the device later syncs it too', async () => {
  const { json, as } = await commandBesideServer(1100);
  const finding = raising('f1', { photoIds: ['p1'], description: 'Größe 🔧 "7"\n'.repeat(300) });
  const changes = [...Array.from({ length: 1100 }, (_, at) => answering(at + 1)), finding];
  const file = rescueFile(changes);

  const counts = { accepted: 1101, photos: 1, notApplied: [] };
  expect(await json(`import rescue ${file}`)).toMatchObject({ ...counts, repeated: 0 });
  expect(await json(`import rescue ${file}`)).toMatchObject({ ...counts, repeated: 1101 });
  expect(await (await as('member')).push(finding)).toMatchObject([{ status: 'accepted', rev: 1 }]);

  const lead = await as('lead');
  const { records } = await lead.pull();
  expect(records.answer).toHaveLength(1100);
  expect(records.finding).toMatchObject([
    { ...(finding.payload as object), authorId: 'member', rev: 1 },
  ]);
  expect([...(await lead.get('/photos/p1')).bytes]).toEqual([...JPEG]);
});

test("what the user's own push could not do is listed, and the rest is applied", async () => {
  const { json, as } = await commandBesideServer();
  await (await as('lead')).push(raising('f1'));
  const changes = [raising('f1', { title: 'Mine' }), commanding('close'), answering(1)];
  const file = rescueFile(changes, { photos: [{ ...PHOTO, auditId: 'vessel' }] });
  expect(await json(`import rescue ${file}`)).toMatchObject({
    accepted: 1,
    conflicts: 1,
    rejected: 1,
    photos: 0,
    notApplied: [
      { entityId: 'f1', reason: expect.stringContaining('Someone else') },
      { entityId: 'hangar', reason: expect.stringContaining('permission') },
      { entity: 'photo' },
    ],
  });
});

test("a revoked user's file waits, unspent, until they have access again", async () => {
  const { json, failure } = await commandBesideServer();
  const file = rescueFile([answering(1)]);
  await json('user revoke member@example.com --org mro');
  expect(await failure(`import rescue ${file}`)).toContain('user grant');
  await json('user grant member@example.com --org mro --can answer');
  expect(await json(`import rescue ${file}`)).toMatchObject({ accepted: 1 });
});

test('nothing is applied from a damaged or foreign file', async () => {
  const { failure, as } = await commandBesideServer();
  const changes = [answering(1)];
  const cases = [
    [rescueFile(changes, {}, (text) => text.slice(0, -20)), 'cut short'],
    [rescueFile(changes, {}, () => ''), 'no rescue file'],
    [rescueFile(changes, {}, () => '[1]'), 'no rescue file'],
    [rescueFile(changes, { format: 'audit-rescue/2' }), 'format'],
    [rescueFile(changes, { photos: [PHOTO, { id: 'p2' }] }), 'photos.1.auditId'],
    [rescueFile(changes, { userId: 'stranger' }), 'not on this server'],
    ['/no/such/file.json', 'no file'],
  ];
  for (const [file, cause] of cases)
    expect(await failure(`import rescue ${file}`)).toContain(cause);
  expect((await (await as('lead')).pull()).records.answer ?? []).toEqual([]);
});
