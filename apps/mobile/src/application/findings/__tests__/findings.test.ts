import { seededStandIn } from '@audit/server/test-utils';

import { auditor } from '../../../test-utils/auditor.ts';
import { raiseFinding } from '../../../test-utils/doneWork.ts';
import { deleteFinding, reviewFinding, saveFinding } from '../../fieldwork/findings.ts';
import { proposeTaxonomyEntry } from '../../fieldwork/proposals.ts';
import type { Workspace } from '../../workspace.ts';
import { auditFindings } from '../auditFindings.ts';
import { contentOf } from '../findingDraft.ts';
import { openFinding } from '../openFinding.ts';
import { pathOf, taxonomyOf } from '../taxonomy.ts';

const today = '2027-01-06';

async function listed({ store }: Workspace) {
  return (await store.read((db) => auditFindings(db, 'hangar', today))).findings;
}

test('created, edited twice and reviewed offline, then edited during the push: no conflict', async () => {
  const standIn = await seededStandIn();
  const me = await auditor(standIn, 'lead');
  for (const title of ['First', 'Second', 'Third']) await raiseFinding(me, { title });
  await reviewFinding(me, 'f1', 0);
  const push = standIn.holdNext('push');
  const syncing = me.engine.sync();
  await push.arrived;
  await raiseFinding(me, { title: 'Last' });
  push.release();
  await syncing;
  await me.engine.sync();
  expect(await standIn.records('finding')).toMatchObject([{ title: 'Last', state: 'draft' }]);
  expect(await listed(me)).toMatchObject([{ sync: 'synced', finding: { number: 'A1' } }]);
});

test('numbers never collide between phones, and a deleted one is not given again', async () => {
  const standIn = await seededStandIn();
  const [lead, member] = [await auditor(standIn, 'lead'), await auditor(standIn, 'member')];
  await raiseFinding(lead, {}, 'f1');
  await deleteFinding(lead, 'f1');
  await raiseFinding(lead, {}, 'f2');
  await raiseFinding(member, {}, 'f3');
  await member.engine.sync();
  await lead.engine.sync();
  expect(await listed(lead)).toMatchObject([
    { finding: { number: 'A2' }, author: 'Test Lead' },
    { finding: { number: 'B1' }, author: 'Test Member' },
  ]);
});

test('a frozen requirement that the library words differently outlasts an edit', async () => {
  const me = await auditor(await seededStandIn(), 'lead');
  await raiseFinding(me, { requirement: 'As it read last year.' });
  const start = { auditId: 'hangar', findingId: 'f1' };
  const { draft } = await me.store.read((db) => openFinding(db, start, { newId: 'x', today }));
  const content = contentOf({ ...draft.body, title: 'Reworded' });
  expect(await saveFinding(me, { ...draft, content })).toMatchObject({
    title: 'Reworded',
    requirement: 'As it read last year.',
  });
});

test('a proposal takes its place in the tree, once', async () => {
  const me = await auditor(await seededStandIn(), 'lead');
  const entry = { auditId: 'hangar', kind: 'category', parentId: 'mro-tooling' } as const;
  await proposeTaxonomyEntry(me, { ...entry, label: 'Access stands' });
  await proposeTaxonomyEntry(me, { ...entry, label: 'access stands ' });
  const tree = [...(await me.store.read((db) => taxonomyOf(db, 'mro'))).values()];
  expect(tree.filter(({ kind }) => kind === 'category').map(pathOf)).toEqual([
    'Competence',
    'Tooling',
    'Tooling › Access stands',
    'Tooling › Calibration',
  ]);
});
