import { anInspection } from '@audit/contracts/fixtures';
import { seededStandIn } from '@audit/server/test-utils';

import { auditor } from '../../../test-utils/auditor.ts';
import { answerItems, closeWithFinding, raiseFinding } from '../../../test-utils/doneWork.ts';
import { answerItem } from '../../fieldwork/answers.ts';
import { saveInspection } from '../../fieldwork/inspections.ts';
import { keepPhoto } from '../../fieldwork/photos.ts';
import { submitAudit, syncForSubmit } from '../../sync/submit.ts';
import { shareReport } from '../shareReport.ts';

async function pageOf(me) {
  await shareReport(me, 'hangar', () => undefined);
  return me.phone.shared.at(-1).content;
}

const textOf = (page) =>
  page
    .replace(/<style>[^]*<\/style>/, '')
    .replace(/<[^>]+>/g, ' ')
    .replace(/\s+/g, ' ');
const photo = async (me, uri) => keepPhoto(me, 'hangar', { uri });

test('an open audit’s report is made offline and marked as a draft, and users’ text stays text', async () => {
  const lead = await auditor(await seededStandIn(), 'lead');
  lead.phone.setNetwork({ online: false });
  const attack = '<script>alert("x")</script> & co';
  const note = { ...(await photo(lead, 'wrench')), caption: attack };
  await answerItem(lead, {
    auditId: 'hangar',
    itemId: 'item-1',
    change: { result: 'non_compliant', comment: attack },
  });
  await answerItems(lead, [2]);
  await raiseFinding(lead, {
    title: attack,
    evidence: attack,
    photoIds: [note.id],
    photoNotes: [note],
  });
  await saveInspection(lead, {
    id: 'i1',
    auditId: 'hangar',
    content: anInspection({ subject: attack }),
  });

  const page = await pageOf(lead);
  expect(page).not.toContain('<script');
  expect(page.split('&lt;script&gt;alert(&quot;x&quot;)&lt;/script&gt; &amp; co')).toHaveLength(6);
  expect(page).toContain('<img src="data:image/jpeg;base64,');
  expect(textOf(page)).toMatch(/DRAFT.*Tools 1 1 0 0 0 People 0 0 0 0 2 All items 1 1 0 0 2/);
});

test('a submitted audit’s report names its editions, workflows and signatories', async () => {
  const lead = await auditor(await seededStandIn(), 'lead');
  await closeWithFinding(lead);
  await syncForSubmit(lead, 'hangar');
  const { findings } = await submitAudit(lead, 'hangar', {});
  const text = textOf(await pageOf(lead));
  expect(text).not.toMatch(/draft/i);
  for (const words of [
    'Test Maintenance',
    'MOE: Test manual (Issue 1)',
    'A1 · Level 2 · Torque wrench',
    findings[0].serverWorkflowId,
    'Lead auditor: signature',
  ]) {
    expect(text).toContain(words);
  }
});

test('a teammate’s photo is named as absent offline, and fetched when it can be', async () => {
  const standIn = await seededStandIn();
  const member = await auditor(standIn, 'member');
  await raiseFinding(member, { photoIds: [(await photo(member, 'crack')).id] });
  await member.engine.sync();
  const lead = await auditor(standIn, 'lead');
  standIn.failNext('downloadPhoto', 'timeout');
  expect(await pageOf(lead)).toContain('Photo not on this device');
  expect(await pageOf(lead)).toContain('<img ');
});

test('a report with 1,000 items and 100 photos holds them all', async () => {
  const lead = await auditor(await seededStandIn({ itemCount: 1000 }), 'lead');
  for (let item = 1; item <= 1000; item += 1) {
    const photoIds = item % 10 === 0 ? [(await photo(lead, `${item}`)).id] : [];
    await answerItem(lead, {
      auditId: 'hangar',
      itemId: `item-${item}`,
      change: { result: 'compliant', photoIds },
    });
  }
  const page = await pageOf(lead);
  expect([page.match(/<img /g).length, page.match(/brief compliant/g).length]).toEqual([100, 1000]);
});
