import type { AuditPackage } from '@audit/contracts';
import {
  addAudit,
  change,
  emailOf,
  refreshAudits,
  seededStandIn,
  storeChecklist,
  testChecklist,
} from '@audit/server/test-utils';

import { checklistItems } from '../../../db/repositories/checklist.ts';
import { shownAudit } from '../../../db/repositories/shown.ts';
import { auditor } from '../../../test-utils/auditor.ts';
import { answer, shownAnswer, takePhotos } from '../../../test-utils/shortcuts.ts';
import type { Workspace } from '../../workspace.ts';
import { clearDownload, downloadAudit, downloadState } from '../download.ts';

/** Two audits that cite one manual of two regulations. */
async function start(download: string[]) {
  const standIn = await seededStandIn();
  await addAudit(standIn.server, {
    id: 'stores',
    orgId: 'mro',
    checklistId: 'mro-checklist',
    title: 'Stores audit',
    site: 'Stores',
    plannedDate: '2027-04-01',
    leadEmail: emailOf('lead'),
  });
  return { standIn, lead: await auditor(standIn, 'lead', { download }) };
}

const held = ({ store }: Workspace, auditId = 'hangar') =>
  store.read(async (db) => ({
    downloaded: (await downloadState(db, (await shownAudit(db, auditId))!)).downloaded,
    items: (await checklistItems(db, auditId)).length,
    regulations: (await db.all('SELECT 1 FROM regulation')).length,
  }));

const NOTHING = { downloaded: false, items: 0, regulations: 0 };
const WHOLE = { downloaded: true, items: 4, regulations: 2 };

function withPackage(app: Workspace, alter: (received: AuditPackage) => AuditPackage): Workspace {
  const { link } = app;
  return {
    ...app,
    link: { ...link, auditPackage: async (...args) => alter(await link.auditPackage(...args)) },
  };
}

test.each([
  ['nothing', [], NOTHING],
  ['the earlier copy', ['hangar'], WHOLE],
])('a download that fails at any statement leaves %s', async (_what, download, before) => {
  const { lead } = await start(download);
  let failures = 0;
  for (; ; failures += 1) {
    let left = failures;
    lead.phone.beforeSql = () => {
      if (left-- === 0) throw new Error('database or disk is full');
    };
    const [{ status }] = await Promise.allSettled([downloadAudit(lead, 'hangar')]);
    lead.phone.beforeSql = () => undefined;
    if (status === 'fulfilled') break;
    expect(await held(lead)).toEqual(before);
  }

  expect(failures).toBeGreaterThan(10);
  expect(await held(lead)).toEqual(WHOLE);
});

test('a download that is cut, or lacks a regulation, stores nothing', async () => {
  const { standIn, lead } = await start([]);
  standIn.failNext('auditPackage', 'lost_reply');
  const short = withPackage(lead, (whole) => ({
    ...whole,
    regulations: whole.regulations.slice(1),
  }));

  await expect(downloadAudit(lead, 'hangar')).rejects.toThrow('took too long');
  await expect(downloadAudit(short, 'hangar')).rejects.toThrow('did not arrive whole');
  expect(await held(lead)).toEqual(NOTHING);
});

test('an edition is fetched and stored once, and stays until its last audit is cleared', async () => {
  const { lead } = await start(['hangar']);
  const fetched: unknown[] = [];
  await downloadAudit(
    withPackage(lead, (received) => (fetched.push(...received.regulations), received)),
    'stores',
  );
  expect([fetched, await held(lead, 'stores')]).toEqual([[], WHOLE]);

  await clearDownload(lead, 'hangar');
  expect(await held(lead, 'stores')).toEqual(WHOLE);
  await clearDownload(lead, 'stores');
  expect(await held(lead, 'stores')).toEqual(NOTHING);
});

test('clearing frees an audit’s photos and keeps its records', async () => {
  const { lead } = await start(['hangar']);
  await answer(lead, 1, { photoIds: await takePhotos(lead, 2) });
  await lead.engine.sync();
  await clearDownload(lead, 'hangar');

  expect([await held(lead), lead.phone.files.size]).toEqual([NOTHING, 0]);
  expect((await shownAnswer(lead, 1))?.record.photoIds).toHaveLength(2);
});

test('a teammate who downloads after a new checklist came gets the pinned one', async () => {
  const { standIn, lead } = await start(['hangar']);
  await change(standIn.server, 'all', async (write) => {
    await storeChecklist(write, testChecklist('mro', 6, 2), 'mro');
    await refreshAudits(write);
  });
  await lead.engine.sync();
  await downloadAudit(lead, 'stores');

  expect(await held(await auditor(standIn, 'member'))).toEqual(WHOLE);
  expect([await held(lead), (await held(lead, 'stores')).items]).toEqual([WHOLE, 6]);
});
