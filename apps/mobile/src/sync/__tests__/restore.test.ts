import {
  ALL_GRANTS,
  changeTeam,
  emailOf,
  grantAccess,
  seededStandIn,
} from '@audit/server/test-utils';

import { keepDraft } from '../../application/fieldwork/drafts.ts';
import { deleteFinding, saveFinding } from '../../application/fieldwork/findings.ts';
import { downloadAudit } from '../../application/sync/download.ts';
import { submitAudit } from '../../application/sync/submit.ts';
import { syncCentre } from '../../application/sync/syncCentre.ts';
import { sweepPhotos, type Workspace } from '../../application/workspace.ts';
import { serverCopy } from '../../db/repositories/records.ts';
import { auditor, gateOn, signInAs } from '../../test-utils/auditor.ts';
import { fakePhone } from '../../test-utils/fakePhone.ts';
import {
  answer,
  answerAllAndClose,
  photosOnServer,
  shownAnswer,
  shownFinding,
  takePhotos,
  waiting,
  writeFinding,
} from '../../test-utils/shortcuts.ts';
import { forgetOldChanges } from '../restore.ts';

const DAY = 24 * 60 * 60_000;

async function start() {
  const time = { now: Date.now() };
  const standIn = await seededStandIn({ now: () => time.now });
  const [lead, member] = [await auditor(standIn, 'lead'), await auditor(standIn, 'member')];
  const backup = await standIn.snapshot();
  return { standIn, lead, member, time, restore: () => standIn.restore(backup) };
}

/** What the app does each time it starts. */
async function tidyUp(app: Workspace) {
  await app.store.write(forgetOldChanges);
  await sweepPhotos(app);
}

async function syncInTurn(...apps: Workspace[]) {
  for (const { engine } of apps) expect(await engine.sync()).toBeNull();
}

test('lost work and photos go up again, and the lead is asked to repeat the submit', async () => {
  const { standIn, lead, restore } = await start();
  const photoIds = await takePhotos(lead, 1);
  await writeFinding(lead, { photoIds });
  await answerAllAndClose(lead);
  await lead.engine.sync();
  const receipt = await submitAudit(lead, 'hangar', {});
  await lead.engine.sync();

  await restore();
  await syncInTurn(lead);

  expect(await photosOnServer(standIn)).toEqual(photoIds);
  expect((await shownFinding(lead))?.record.state).toBe('draft');
  expect((await lead.store.read(syncCentre)).lostSubmits).toMatchObject([{ id: 'hangar' }]);
  expect(await submitAudit(lead, 'hangar', {})).toEqual(receipt);
  expect((await lead.store.read(syncCentre)).lostSubmits).toEqual([]);
});

test('accepted work is kept for 30 days of the server’s time, whatever the device’s clock says', async () => {
  const { standIn, lead, time, restore } = await start();
  await answer(lead, 1);
  await lead.engine.sync();
  time.now += 2 * DAY;
  const photoIds = await takePhotos(lead, 1);
  await answer(lead, 2, { photoIds });
  const held = standIn.holdNext('uploadPhoto');
  lead.phone.clock.jumpTo('2001-01-01');
  const syncing = lead.engine.sync();
  await held.arrived;
  lead.phone.clock.jumpTo('1991-01-01');
  held.release();
  await syncing;
  time.now += 29 * DAY;
  await lead.engine.sync();
  await tidyUp(lead);

  await restore();
  await lead.engine.sync();
  await syncInTurn(await signInAs(lead.gate, 'lead'));

  expect(await standIn.records('answer')).toMatchObject([{ itemId: 'item-2' }]);
  expect(await photosOnServer(standIn)).toEqual(photoIds);
  expect(await shownAnswer(lead, 1)).toBeNull();
});

test('a deleted finding does not come back unseen when its delete is sent again first', async () => {
  const { standIn, lead, member, restore } = await start();
  await writeFinding(member);
  await syncInTurn(member, lead);
  await deleteFinding(lead, 'f1');
  await syncInTurn(lead);

  await restore();
  await syncInTurn(lead, member);

  expect(await standIn.records('finding')).toEqual([]);
  expect(await waiting(member)).toMatchObject([{ status: 'conflict' }]);
});

test('someone who was taken off the team keeps their photos for a restore, then lets them go', async () => {
  const { standIn, member, time, restore } = await start();
  const unshare = () => changeTeam(standIn.server, 'hangar', 'unshare', emailOf('member'));
  const photoIds = await takePhotos(member, 1);
  await answer(member, 1, { photoIds });
  await member.engine.sync();
  await unshare();
  await member.engine.sync();
  await tidyUp(member);

  await restore();
  await syncInTurn(member);
  expect(await photosOnServer(standIn)).toEqual(photoIds);

  await unshare();
  time.now += 31 * DAY;
  await syncInTurn(member);
  await tidyUp(member);
  expect(member.phone.files.size).toBe(0);
});

test('sending old work again does not put a lost audit’s records back on the device', async () => {
  const { standIn, member } = await start();
  await answer(member, 1);
  await member.engine.sync();
  await changeTeam(standIn.server, 'hangar', 'unshare', emailOf('member'));
  await member.engine.sync();

  await standIn.restore(await standIn.snapshot());
  await syncInTurn(member);

  expect(await shownAnswer(member, 1)).toBeNull();
});

test('a form that stays open across a restore cannot overwrite a version that reuses its rev', async () => {
  const { standIn, lead, member } = await start();
  await writeFinding(lead);
  await syncInTurn(lead, member);
  const backup = await standIn.snapshot();
  await writeFinding(member, { title: 'Never sent again' });
  await syncInTurn(member, lead);
  const { record } = (await shownFinding(lead))!;
  const form = { id: 'f1', auditId: 'hangar', seenRev: record.rev };
  await keepDraft(lead, () => ({ ...form, entity: 'finding', body: record }));

  await standIn.restore(backup);
  const colleague = await auditor(standIn, 'member');
  await writeFinding(colleague, { title: 'Unseen' });
  await syncInTurn(colleague, lead);
  await saveFinding(lead, { ...form, content: { ...record, title: 'From the form' } });
  await syncInTurn(lead);

  expect(await standIn.records('finding')).toMatchObject([{ title: 'Unseen', rev: record.rev }]);
  expect(await waiting(lead)).toMatchObject([{ status: 'conflict' }]);
});

test('a download that began before the restore is refused, and works when it is tried again', async () => {
  const { standIn, lead, restore } = await start();
  const auditPackage: Workspace['link']['auditPackage'] = async (...args) => {
    const received = await lead.link.auditPackage(...args);
    await restore();
    await lead.engine.sync();
    return received;
  };

  const download = downloadAudit({ ...lead, link: { ...lead.link, auditPackage } }, 'vessel');
  await expect(download).rejects.toThrow('restored from a backup');

  const { record } = await lead.store.read((db) => serverCopy(db, 'audit', 'vessel'));
  expect([record]).toEqual(await standIn.records('audit', 'vessel'));
  await downloadAudit(lead, 'vessel');
});

test('permissions from a first sign-in give way to those of a server restored just after', async () => {
  const standIn = await seededStandIn();
  const backup = await standIn.snapshot();
  await grantAccess(standIn.server, emailOf('member'), 'mro', ALL_GRANTS);
  const gate = gateOn(fakePhone(), standIn);
  const mend = standIn.intercept(({ name }) => (name === 'pull' ? 'timeout' : undefined));
  await (await signInAs(gate, 'member')).engine.sync();

  await standIn.restore(backup);
  mend();
  const member = await signInAs(gate, 'member');
  await syncInTurn(member);

  const { record } = await member.store.read((db) => serverCopy(db, 'permission', 'mro:member'));
  expect(record?.canClose).toBe(false);
});
