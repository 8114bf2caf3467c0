import { answering, raising, servedWorld } from '../../test-utils/httpClient.ts';

test('a thousand findings with no number each get their own, whatever numbers are in use', async () => {
  const lead = await (await servedWorld()).as('lead');
  await lead.push(raising('long', { number: '999999999999' }), raising('third', { number: '3' }));
  const results = await lead.push(...Array.from({ length: 1000 }, (_, at) => raising(`f${at}`)));
  expect(results.map(({ record }) => record.number)).toEqual(
    Array.from({ length: 1000 }, (_, at) => String(at + 4)),
  );
});

test('a payload that is nested without end rejects its own change', async () => {
  const lead = await (await servedWorld()).as('lead');
  const changes = [answering(1, { extra: 'DEEP' }), answering(2)];
  const deep = '['.repeat(100_000) + ']'.repeat(100_000);
  const body = JSON.stringify({ deviceId: 'device-1', changes }).replace('"DEEP"', deep);
  expect((await lead.post('/sync/push', body)).body.results).toMatchObject([
    { code: 422, error: { message: 'payload is nested too deeply.' } },
    { code: 200 },
  ]);
});

test('an answer with a hundred thousand captioned photos is refused by the limit', async () => {
  const lead = await (await servedWorld()).as('lead');
  const photoIds = Array.from({ length: 100_000 }, (_, at) => `p${at}`);
  const photoNotes = photoIds.map((id) => ({ id, takenAt: '2020-01-01T00:00:00Z', caption: '' }));
  expect(await lead.push(answering(1, { photoIds, photoNotes }))).toMatchObject([
    { code: 422, error: { message: expect.stringContaining('at most 10 photos') } },
  ]);
});
