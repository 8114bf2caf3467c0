import Database from 'better-sqlite3';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { syncCentre } from '../../application/sync/syncCentre.ts';
import { nodeSqlite } from '../../test-utils/nodeSqlite.ts';
import { checklistItems } from '../repositories/checklist.ts';
import { heldEditions } from '../repositories/downloads.ts';
import { draftsOf } from '../repositories/drafts.ts';
import { queueEverythingAgain } from '../repositories/outbox.ts';
import { pendingChanges } from '../repositories/queue.ts';
import { getSetting } from '../repositories/settings.ts';
import { shownAudit, shownRecords } from '../repositories/shown.ts';
import { openStore } from '../store.ts';

const firstFormat = () =>
  new Database(':memory:').exec(readFileSync(join(__dirname, 'version1.sql'), 'utf8'));

test('a database in the first format opens whole', async () => {
  const store = await openStore(nodeSqlite(firstFormat()), 'lead');

  await store.read(async (db) => {
    expect(await getSetting(db, 'profile')).toMatchObject({ email: 'lead@example.com' });
    expect(await shownAudit(db, 'hangar')).toMatchObject({ state: 'in_progress' });
    expect(await checklistItems(db, 'hangar')).toHaveLength(4);
    expect(await heldEditions(db)).toMatchObject([{ name: 'Test manual' }]);
    expect(await shownRecords(db, 'answer', 'hangar')).toMatchObject([
      { sync: 'synced', record: { result: 'compliant' } },
      { sync: 'pending', record: { result: 'non_compliant', comment: 'Label worn off' } },
    ]);
    expect(await shownRecords(db, 'finding', 'hangar')).toMatchObject([
      { sync: 'conflict', record: { title: 'Mine' }, onServer: { title: 'Theirs' } },
    ]);
    expect(await draftsOf(db, 'inspection', 'hangar')).toMatchObject([
      { body: { subject: 'Half typed' } },
    ]);
    expect((await syncCentre(db)).entries.map(({ label }) => label)).toEqual([
      'Finding A1: Mine',
      'Answer to item 1.2',
      'Photo for answer to item 1.2',
    ]);
  });
  await store.write(queueEverythingAgain);
  expect(await store.read(pendingChanges)).toHaveLength(4);
});

test('a database from a newer app is refused untouched', async () => {
  const database = firstFormat();
  database.pragma('user_version = 999');
  const connection = nodeSqlite(database);
  const before = database.serialize();

  await expect(openStore(connection, 'lead')).rejects.toThrow('Update the app');
  expect(database.serialize().equals(before)).toBe(true);
});

test('a migration that is cut leaves nothing behind, and runs again at the next start', async () => {
  const database = new Database(':memory:');
  const connection = nodeSqlite(database);
  async function script(sql: string) {
    await connection.script(sql);
    throw new Error('Killed');
  }

  await expect(openStore({ ...connection, script }, 'lead')).rejects.toThrow('Killed');
  expect(database.prepare('SELECT name FROM sqlite_schema').all()).toEqual([]);

  const store = await openStore(connection, 'lead');
  expect(await store.read(pendingChanges)).toEqual([]);
});
