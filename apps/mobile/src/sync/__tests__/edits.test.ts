import type { PushRequest } from '@audit/contracts';
import { differingVersions } from '@audit/domain';
import { seededStandIn } from '@audit/server/test-utils';

import { commandAudit } from '../../application/fieldwork/commands.ts';
import { deleteFinding, reviewFinding } from '../../application/fieldwork/findings.ts';
import { proposeTaxonomyEntry } from '../../application/fieldwork/proposals.ts';
import { submitAudit } from '../../application/sync/submit.ts';
import { getSetting } from '../../db/repositories/settings.ts';
import { shownAudit, shownRecords } from '../../db/repositories/shown.ts';
import { auditor } from '../../test-utils/auditor.ts';
import {
  answer,
  answerAllAndClose,
  sent,
  shownAnswer,
  shownFinding,
  waiting,
  writeFinding,
} from '../../test-utils/shortcuts.ts';

const YEAR = 365 * 24 * 60 * 60_000;

async function start(options = {}) {
  const standIn = await seededStandIn(options);
  return { standIn, lead: await auditor(standIn, 'lead') };
}

test('a finding that is raised, edited twice and reviewed offline goes up as one change', async () => {
  const { standIn, lead } = await start();
  for (const title of ['First', 'Second', 'Third']) await writeFinding(lead, { title });
  await reviewFinding(lead, 'f1', 0);
  await lead.engine.sync();

  expect(await standIn.records('finding')).toMatchObject([
    { title: 'Third', state: 'reviewed', rev: 1 },
  ]);
  expect(await waiting(lead)).toEqual([]);
});

test('an edit during a push is not cleared by its reply, and does not conflict with it', async () => {
  const { standIn, lead } = await start();
  await writeFinding(lead, { title: 'First' });
  const held = standIn.holdNext('push');
  const syncing = lead.engine.sync();
  await held.arrived;
  await writeFinding(lead, { title: 'Second' });
  await writeFinding(lead, { title: 'Third' });
  held.release();
  await syncing;

  expect(await standIn.records('finding')).toMatchObject([{ title: 'Third', rev: 2 }]);
  expect(await shownFinding(lead)).toMatchObject({ sync: 'synced', record: { title: 'Third' } });
});

test('a pull does not replace an edit that was made while it was under way', async () => {
  const { standIn, lead } = await start();
  const member = await auditor(standIn, 'member');
  await answer(member, 1, { comment: 'Theirs' });
  await member.engine.sync();
  const held = standIn.holdNext('pull');
  const syncing = lead.engine.sync();
  await held.arrived;
  await answer(lead, 1, { comment: 'Mine' });
  held.release();
  await syncing;

  expect(await shownAnswer(lead, 1)).toMatchObject({
    sync: 'pending',
    record: { comment: 'Mine', rev: 0 },
    onServer: { comment: 'Theirs' },
  });
});

test('an edit does not move ahead of a command, or of an entry that it names', async () => {
  const { standIn, lead } = await start();
  await writeFinding(lead);
  const entry = { auditId: 'hangar', kind: 'category', label: 'Jigs', parentId: null } as const;
  await writeFinding(lead, { categoryId: (await proposeTaxonomyEntry(lead, entry)).id });
  await answerAllAndClose(lead);
  await commandAudit(lead, 'hangar', { action: 'reopen' });
  await answer(lead, 1, { comment: 'Later' });

  expect((await waiting(lead)).map(({ kind }) => kind).join(' ')).toBe(
    'finding taxonomy finding answer answer answer answer audit audit answer',
  );
  await lead.engine.sync();
  expect(await waiting(lead)).toEqual([]);
  expect(await standIn.records('audit', 'hangar')).toMatchObject([{ state: 'in_progress' }]);
});

test('a close is judged on the answers before it, not on those after the reopening', async () => {
  const { lead } = await start();
  await answerAllAndClose(lead);
  await commandAudit(lead, 'hangar', { action: 'reopen' });
  await answer(lead, 1, { result: null });
  await lead.engine.sync();

  expect(await waiting(lead)).toEqual([]);
  expect((await lead.store.read((db) => shownAudit(db, 'hangar')))?.state).toBe('in_progress');
});

test('a finding that was synced and then deleted stays deleted', async () => {
  const { standIn, lead } = await start();
  await writeFinding(lead);
  await lead.engine.sync();
  const member = await auditor(standIn, 'member');
  await deleteFinding(lead, 'f1');
  for (const { engine } of [lead, member, lead]) await engine.sync();

  for (const app of [lead, member, await auditor(standIn, 'lead')]) {
    expect(await shownFinding(app)).toBeNull();
  }
});

test('three taps at once on Save and on Submit make one finding and one workflow', async () => {
  const { standIn, lead } = await start();
  await Promise.all([1, 2, 3].map(() => writeFinding(lead)));
  await answerAllAndClose(lead);
  await lead.engine.sync();
  const receipts = await Promise.all([1, 2, 3].map(() => submitAudit(lead, 'hangar', {})));

  expect(await standIn.records('finding')).toMatchObject([{ number: 'A1' }]);
  expect(receipts).toEqual(Array(3).fill(receipts[0]));
  expect(await standIn.server.db.selectFrom('workflow').select('id').execute()).toHaveLength(1);
});

test('the first answer starts the audit at once, with nothing queued for that', async () => {
  const { lead } = await start();
  await answer(lead, 1);

  expect((await lead.store.read((db) => shownAudit(db, 'hangar')))?.state).toBe('in_progress');
  expect(await waiting(lead)).toMatchObject([{ kind: 'answer' }]);
});

test('a clock that is years off is corrected at a sync, and an edit outranks what it replaces', async () => {
  let now = Date.now();
  const { standIn, lead } = await start({ now: () => now });
  lead.phone.clock.jumpTo(now - 9 * YEAR);
  await lead.engine.sync();
  await answer(lead, 1);
  expect((await shownAnswer(lead, 1))?.record.updatedAt).toBe(new Date(now).toISOString());

  await lead.engine.sync();
  lead.phone.clock.jumpTo(now - 20 * YEAR);
  await answer(lead, 1, { result: 'na' });
  expect((await shownAnswer(lead, 1))?.record.updatedAt).toBe(new Date(now + 1).toISOString());
  now += 1000;
  await lead.engine.sync();
  expect(await standIn.records('answer')).toMatchObject([{ result: 'na' }]);
});

test('two answers made without sight of each other both show, until someone answers again', async () => {
  const { standIn, lead } = await start();
  const member = await auditor(standIn, 'member');
  await answer(member, 1, { result: 'non_compliant' });
  lead.phone.clock.advance(10_000);
  await answer(lead, 1);
  for (const { engine } of [member, lead, member]) await engine.sync();

  for (const app of [lead, member]) {
    const { record } = (await shownAnswer(app, 1))!;
    expect(record.result).toBe('compliant');
    expect(differingVersions(record)).toMatchObject([{ result: 'non_compliant' }]);
  }
  await answer(member, 1, { result: 'observation' });
  for (const { engine } of [member, lead]) await engine.sync();
  const { record } = (await shownAnswer(lead, 1))!;
  expect([record.result, differingVersions(record)]).toEqual(['observation', []]);
});

test('items are answered while a pull of 5,000 records is applied, and no write is lost', async () => {
  const { standIn, lead } = await start({ itemCount: 5050, pageSize: 1000 });
  const member = await auditor(standIn, 'member');
  const updatedAt = new Date().toISOString();
  for (let first = 51; first <= 5050; first += 1000) {
    const changes = Array.from({ length: 1000 }, (_, index) => {
      const itemId = `item-${first + index}`;
      const payload = { auditId: 'hangar', itemId, result: 'na', updatedAt };
      return {
        id: itemId,
        entity: 'answer',
        entityId: `hangar:${itemId}`,
        op: 'upsert',
        payload,
        baseRev: 0,
      };
    }) as PushRequest['changes'];
    await member.link.push({ deviceId: member.deviceId, changes });
  }
  const taps: Promise<unknown>[] = [];
  lead.phone.beforeSql = (sql) => {
    if (!sql.includes('INSERT INTO record') || taps.length === 50) return;
    for (let tap = 0; tap < 10; tap += 1) taps.push(answer(lead, taps.length + 1));
  };

  expect(await lead.engine.sync()).toBeNull();
  await Promise.all(taps);

  expect(await lead.store.read((db) => shownRecords(db, 'answer', 'hangar'))).toHaveLength(5050);
  expect(await waiting(lead)).toHaveLength(50);
});

test('a page of records commits with its cursor, or not at all', async () => {
  const { standIn, lead } = await start();
  const member = await auditor(standIn, 'member');
  await answer(member, 1);
  await member.engine.sync();
  const cursors = await lead.store.read((db) => getSetting(db, 'cursors'));
  let hasRecords = false;
  lead.phone.beforeSql = (sql) => {
    hasRecords ||= sql.includes('INSERT INTO record');
    if (hasRecords && sql === 'COMMIT') throw new Error('database or disk is full');
  };

  expect(await lead.engine.sync()).toEqual(new Error('database or disk is full'));
  expect(await lead.store.read((db) => getSetting(db, 'cursors'))).toEqual(cursors);
  expect(await shownAnswer(lead, 1)).toBeNull();

  lead.phone.beforeSql = () => undefined;
  await lead.engine.sync();
  expect((await shownAnswer(lead, 1))?.record.authorId).toBe('member');
  expect(sent(standIn, 'pull').at(-1)).toEqual(sent(standIn, 'pull').at(-2));
});
