import { seededStandIn } from '@audit/server/test-utils';
import Database from 'better-sqlite3';

import { auditor } from '../../test-utils/auditor.ts';
import { nodeSqlite } from '../../test-utils/nodeSqlite.ts';
import {
  idle,
  shownFinding,
  takePhotos,
  waiting,
  writeFinding,
} from '../../test-utils/shortcuts.ts';
import { getSetting, putSettings } from '../repositories/settings.ts';
import { openStore, type Reader, type Writer } from '../store.ts';

const offset = (db: Reader) => getSetting(db, 'clockOffsetMs');
const addOne = async (db: Writer) => putSettings(db, { clockOffsetMs: (await offset(db)) + 1 });

async function addOneAndFail(db: Writer) {
  await addOne(db);
  await idle();
  throw new Error('Stopped');
}

test('overlapping writes take turns, and one that fails undoes only its own work', async () => {
  const store = await openStore(nodeSqlite(new Database(':memory:')), 'lead');
  const results = await Promise.allSettled([
    store.write(addOne),
    store.write(addOneAndFail),
    store.read(offset),
    store.write(addOne),
    store.read(offset),
  ]);

  expect(results.map((result) => ('value' in result ? result.value : result.reason))).toEqual([
    undefined,
    new Error('Stopped'),
    1,
    undefined,
    2,
  ]);
});

test('a live read repeats after a commit that touches it, and for nothing else', async () => {
  const store = await openStore(nodeSqlite(new Database(':memory:')), 'lead');
  const values: unknown[] = [];
  const note = (value: unknown) => void values.push(value);
  const stop = store.observe(offset, { onValue: note, onError: note });
  await store.write((db) => putSettings(db, { themeMode: 'dark' }));
  await store.write(addOneAndFail).catch(() => undefined);
  await store.write(addOne);
  await idle();
  stop();
  await store.write(addOne);
  await idle();

  expect(values).toEqual([0, 1]);
});

test('a save on a full disk fails whole, and works once there is room', async () => {
  const lead = await auditor(await seededStandIn(), 'lead');
  const [database] = lead.phone.databases.values();
  const fields = { description: 'x'.repeat(4000), photoIds: await takePhotos(lead, 1) };
  database.pragma(`max_page_count = ${database.pragma('page_count', { simple: true })}`);

  await expect(writeFinding(lead, fields)).rejects.toMatchObject({ code: 'SQLITE_FULL' });
  expect([await shownFinding(lead), await waiting(lead)]).toEqual([null, []]);

  database.pragma('max_page_count = 100000');
  expect((await writeFinding(lead, fields)).number).toBe('A1');
  expect(await waiting(lead)).toMatchObject([{ kind: 'finding' }, { kind: 'photo' }]);
});
