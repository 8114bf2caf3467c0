import {
  ALL_GRANTS,
  changeTeam,
  emailOf,
  grantAccess,
  revokeAccess,
  seededStandIn,
} from '@audit/server/test-utils';

import { commandAudit } from '../../application/fieldwork/commands.ts';
import { proposeTaxonomyEntry } from '../../application/fieldwork/proposals.ts';
import { submitAudit } from '../../application/sync/submit.ts';
import type { Workspace } from '../../application/workspace.ts';
import { serverCopies } from '../../db/repositories/records.ts';
import { auditor } from '../../test-utils/auditor.ts';
import {
  answer,
  answerAllAndClose,
  shownAnswer,
  waiting,
  writeFinding,
} from '../../test-utils/shortcuts.ts';

async function start(options = {}) {
  const standIn = await seededStandIn(options);
  return {
    standIn,
    lead: await auditor(standIn, 'lead'),
    member: await auditor(standIn, 'member'),
  };
}

const auditIds = async ({ store }: Workspace) =>
  (await store.read((db) => serverCopies(db, 'audit'))).map(({ id }) => id);

const lateEntries = ({ store }: Workspace) => store.read((db) => serverCopies(db, 'lateEntry'));

test('an audit that is shared offline arrives whole at a colleague whose cursor is newer', async () => {
  const { standIn, lead } = await start({ pageSize: 2 });
  await answer(lead, 1);
  await lead.engine.sync();
  const colleague = await auditor(standIn, 'colleague', { download: [] });
  await commandAudit(lead, 'hangar', { action: 'share', userId: 'colleague' });
  for (const { engine } of [lead, colleague]) await engine.sync();

  expect((await shownAnswer(colleague, 1))?.record.authorId).toBe('lead');
});

test('a revoked organisation leaves the device, all but its unsent work, and the other still syncs', async () => {
  const { standIn, lead } = await start();
  await answer(lead, 1);
  await revokeAccess(standIn.server, emailOf('lead'), 'mro');

  expect(await lead.engine.sync()).toBeNull();
  expect(await auditIds(lead)).toEqual(['vessel']);
  expect(await waiting(lead)).toMatchObject([{ status: 'refused', auditTitle: 'Hangar audit' }]);
});

test('an organisation that is given back brings the device’s own entries back, on any page', async () => {
  const { standIn, lead } = await start({ pageSize: 2 });
  const entry = { auditId: 'hangar', kind: 'category', label: 'Jigs', parentId: null } as const;
  await proposeTaxonomyEntry(lead, entry);
  await lead.engine.sync();
  await revokeAccess(standIn.server, emailOf('lead'), 'mro');
  await lead.engine.sync();
  await grantAccess(standIn.server, emailOf('lead'), 'mro', ALL_GRANTS);
  await lead.engine.sync();

  const entries = await lead.store.read((db) => serverCopies(db, 'taxonomy', 'mro'));
  expect(entries.map(({ label }) => label)).toContain('Jigs');
});

test('work that comes after the submit is not applied, and the lead is shown it', async () => {
  const { lead, member } = await start();
  await answer(member, 1, { result: 'non_compliant' });
  await answerAllAndClose(lead);
  await lead.engine.sync();
  await submitAudit(lead, 'hangar', {});
  for (const { engine } of [member, lead]) await engine.sync();

  expect(await waiting(member)).toMatchObject([
    { status: 'refused', lastError: expect.stringContaining('kept for the lead') },
  ]);
  expect(await lateEntries(lead)).toMatchObject([{ record: { result: 'non_compliant' } }]);
  expect((await shownAnswer(lead, 1))?.record.result).toBe('compliant');
});

test('a conflict of someone who is taken off the team reaches the lead, with the edit behind it', async () => {
  const { standIn, lead, member } = await start();
  await writeFinding(lead);
  for (const { engine } of [lead, member]) await engine.sync();
  await writeFinding(lead, { title: 'The lead’s' });
  await writeFinding(member, { title: 'In conflict' });
  for (const { engine } of [lead, member]) await engine.sync();
  await writeFinding(member, { title: 'Held back' });
  await changeTeam(standIn.server, 'hangar', 'unshare', emailOf('member'));
  for (const { engine } of [member, lead]) await engine.sync();

  expect(await auditIds(member)).toEqual([]);
  expect(await waiting(member)).toMatchObject([
    { status: 'refused', label: 'Finding A1: Held back' },
  ]);
  expect(await lateEntries(lead)).toContainEqual(
    expect.objectContaining({ record: expect.objectContaining({ title: 'Held back' }) }),
  );
});
