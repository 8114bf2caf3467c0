import { seededStandIn } from '@audit/server/test-utils';

import { answerItem } from '../../application/fieldwork/answers.ts';
import { commandAudit } from '../../application/fieldwork/commands.ts';
import { saveFinding } from '../../application/fieldwork/findings.ts';
import { keepPhoto } from '../../application/fieldwork/photos.ts';
import { submitAudit, syncForSubmit } from '../../application/sync/submit.ts';
import { unsentWork } from '../../application/sync/unsentWork.ts';
import { shownAudit, shownRecords } from '../../db/repositories/shown.ts';
import { auditor } from '../../test-utils/auditor.ts';
import { aFinding } from '@audit/contracts/fixtures';

test('an audit done offline reaches the server, a teammate and a workflow', async () => {
  const standIn = await seededStandIn();
  const lead = await auditor(standIn, 'lead');
  const member = await auditor(standIn, 'member');
  lead.phone.setNetwork({ online: false });
  for (const n of [1, 2, 3, 4]) {
    const result = n === 1 ? 'non_compliant' : 'compliant';
    await answerItem(lead, { auditId: 'hangar', itemId: `item-${n}`, change: { result } });
  }
  const photo = await keepPhoto(lead, 'hangar', { uri: 'wrench' });
  const citations = [
    { standardId: 'mro:MOE', regulationId: 'mro-tools', paragraph: '(b)', reference: 'MOE 2.5(b)' },
  ];
  const content = aFinding({
    itemIds: ['item-1'],
    categoryId: 'mro-tooling',
    citations,
    photoIds: [photo.id],
  });
  await saveFinding(lead, { id: 'f1', auditId: 'hangar', content, seenRev: 0 });
  await commandAudit(lead, 'hangar', { action: 'close' });
  expect((await lead.store.read((db) => shownAudit(db, 'hangar')))?.state).toBe('closed');

  lead.phone.setNetwork({ online: true });
  await syncForSubmit(lead, 'hangar');
  const receipt = await submitAudit(lead, 'hangar', {});
  await member.engine.sync();

  expect(await lead.store.read(unsentWork)).toEqual({ changes: [], photos: [] });
  const [seen] = await member.store.read((db) => shownRecords(db, 'finding', 'hangar'));
  expect(seen).toMatchObject({
    sync: 'synced',
    record: {
      number: 'A1',
      state: 'in_workflow',
      serverWorkflowId: receipt.findings[0].serverWorkflowId,
    },
  });
  const mine = await lead.store.read((db) => shownRecords(db, 'answer', 'hangar'));
  expect(mine.map(({ record }) => record)).toEqual(await standIn.records('answer'));
});
