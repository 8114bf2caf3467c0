import type { PushRequest } from '@audit/contracts';
import { ALL_GRANTS, emailOf, grantAccess, seededStandIn } from '@audit/server/test-utils';

import { auditor } from '../../../test-utils/auditor.ts';
import {
  answer,
  answerAllAndClose,
  sent,
  shownFinding,
  waiting,
  writeFinding,
} from '../../../test-utils/shortcuts.ts';
import { commandAudit } from '../../fieldwork/commands.ts';
import { deleteFinding } from '../../fieldwork/findings.ts';
import { discardRefused, keepMine, keepServer, retryRefused } from '../settle.ts';
import { submitAudit } from '../submit.ts';

/** The lead has edited a finding that a teammate changed first, and has not synced since. */
async function crossedEdits() {
  const standIn = await seededStandIn();
  const lead = await auditor(standIn, 'lead');
  await writeFinding(lead);
  await lead.engine.sync();
  const member = await auditor(standIn, 'member');
  await writeFinding(member, { title: 'Theirs' });
  await member.engine.sync();
  await writeFinding(lead, { title: 'Mine' });
  return { standIn, lead, member };
}

test('a conflict holds back its own record and the close, which goes once it is settled', async () => {
  const { standIn, lead } = await crossedEdits();
  await answerAllAndClose(lead);
  await lead.engine.sync();
  const [conflict, close] = await waiting(lead);
  expect([conflict.status, close.label]).toEqual(['conflict', 'Closing the audit']);
  expect(await standIn.records('answer')).toHaveLength(4);

  await keepServer(lead, conflict);
  await lead.engine.sync();

  expect(await shownFinding(lead)).toMatchObject({ sync: 'synced', record: { title: 'Theirs' } });
  expect(await standIn.records('audit', 'hangar')).toMatchObject([{ state: 'closed' }]);
});

test('"Keep mine" sends the last text as one new change, even when it is tapped twice', async () => {
  const { standIn, lead } = await crossedEdits();
  await lead.engine.sync();
  await writeFinding(lead, { title: 'Mine, again' });
  const [conflict] = await waiting(lead);
  standIn.log.length = 0;

  await Promise.all([keepMine(lead, conflict, 2), keepMine(lead, conflict, 2)]);
  await lead.engine.sync();

  expect(sent<PushRequest>(standIn, 'push')).toMatchObject([{ changes: [{ baseRev: 2 }] }]);
  expect(await standIn.records('finding')).toMatchObject([{ title: 'Mine, again', rev: 3 }]);
});

test('"Keep mine" does not cover a version that came after the one that was shown', async () => {
  const { lead, member } = await crossedEdits();
  await lead.engine.sync();
  await writeFinding(member, { title: 'Theirs, again' });
  for (const { engine } of [member, lead]) await engine.sync();

  await keepMine(lead, (await waiting(lead))[0], 2);
  await lead.engine.sync();

  expect(await waiting(lead)).toMatchObject([{ status: 'conflict' }]);
});

test('an edit of a deleted finding is no conflict once its author has deleted it too', async () => {
  const { standIn, lead, member } = await crossedEdits();
  await deleteFinding(member, 'f1');
  await member.engine.sync();
  await deleteFinding(lead, 'f1');
  await lead.engine.sync();

  expect(await waiting(lead)).toEqual([]);
  expect([await shownFinding(lead), await standIn.records('finding')]).toEqual([null, []]);
});

async function refusedFinding() {
  const standIn = await seededStandIn();
  const lead = await auditor(standIn, 'lead');
  const allowFindings = (canRaiseFindings: boolean) =>
    grantAccess(standIn.server, emailOf('lead'), 'mro', { ...ALL_GRANTS, canRaiseFindings });
  await writeFinding(lead);
  await answerAllAndClose(lead);
  await allowFindings(false);
  await lead.engine.sync();
  return { standIn, lead, allowFindings, refused: (await waiting(lead))[0] };
}

test('a refused change stays on screen and stops the submit, but not the queue', async () => {
  const { standIn, lead, refused } = await refusedFinding();

  expect(await waiting(lead)).toHaveLength(1);
  expect(refused.lastError).toContain('You do not have permission to raise');
  expect((await shownFinding(lead))?.sync).toBe('error');
  await expect(submitAudit(lead, 'hangar', {})).rejects.toThrow('1 change must reach the server');

  await discardRefused(lead, refused);
  await submitAudit(lead, 'hangar', {});
  expect([await shownFinding(lead), await standIn.records('finding')]).toEqual([null, []]);
});

test('a retry goes under a new id, so the server judges it afresh', async () => {
  const { lead, refused, allowFindings } = await refusedFinding();
  await allowFindings(true);
  await retryRefused(lead, refused);
  await lead.engine.sync();

  expect((await shownFinding(lead))?.sync).toBe('synced');
});

test('a close that a teammate’s work has spoilt is refused, and the audit is open to mend it', async () => {
  const { standIn, lead, member } = await crossedEdits();
  await writeFinding(member, { id: 'f2', categoryId: null });
  await member.engine.sync();
  await answerAllAndClose(lead);
  await lead.engine.sync();
  await keepServer(lead, (await waiting(lead))[0]);
  await lead.engine.sync();
  expect(await waiting(lead)).toMatchObject([
    { status: 'refused', lastError: 'The audit was not closed. Finding B1 needs a category.' },
  ]);

  await answer(lead, 1, { comment: 'Still open' });
  await writeFinding(lead, { id: 'f2', categoryId: 'mro-tooling' });
  await commandAudit(lead, 'hangar', { action: 'close' });
  await lead.engine.sync();

  expect(await waiting(lead)).toEqual([]);
  expect(await standIn.records('audit', 'hangar')).toMatchObject([{ state: 'closed' }]);
});
