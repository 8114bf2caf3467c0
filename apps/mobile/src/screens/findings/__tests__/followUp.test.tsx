import { addAudit, emailOf, seededStandIn } from '@audit/server/test-utils';
import { screen } from '@testing-library/react-native';

import { commandAudit } from '../../../application/fieldwork/commands.ts';
import { submitAudit, syncForSubmit } from '../../../application/sync/submit.ts';
import type { Workspace } from '../../../application/workspace.ts';
import { auditor } from '../../../test-utils/auditor.ts';
import { answerItems, raiseFinding } from '../../../test-utils/doneWork.ts';
import { renderApp, tap, type } from '../../../test-utils/renderApp.tsx';
import { draftsOn, findingsOn, openChecklist, valueOf } from './steps.ts';

/** At item 1.1, which is non-compliant and has finding A1. */
async function atCoveredItem(itemIds = ['item-1']) {
  const me = await renderApp({
    prepare: async (lead: Workspace) => {
      await answerItems(lead, [1], 'non_compliant');
      await raiseFinding(lead, { itemIds, proposedDue: '2099-01-01' });
    },
  });
  await openChecklist();
  await tap('Previous item');
  return me;
}

test('a second item is linked to a finding, which keeps its first item', async () => {
  const me = await atCoveredItem();
  await tap(/^A1/);
  await type('Evidence', 'Not saved yet');
  await tap('Back');
  await tap('Next item');
  await tap('Non-compliant', 'radio');
  await type('Title', 'Begun by mistake');
  await tap('Link to an existing finding');
  await tap(/^A1/);
  expect(screen.getByText('Finding A1 now covers item 1.2')).toBeVisible();
  const linked = { itemId: 'item-1', itemIds: ['item-1', 'item-2'] };
  expect(await findingsOn(me)).toMatchObject([linked]);

  await tap(/^A1/);
  await tap('Save finding');
  expect(await findingsOn(me)).toMatchObject([{ ...linked, evidence: 'Not saved yet' }]);
  expect(await draftsOn(me)).toEqual([]);
});

test('an item that has a finding gets a second only on purpose', async () => {
  await atCoveredItem();
  await tap('Non-compliant', 'radio');
  expect(screen.queryByLabelText('Title')).toBeNull();
  await tap('Add another finding');
  expect(screen.getByText(/^Finding A1 already covers item 1.1/)).toBeVisible();
});

test('an observation offers a finding at that level, with no due date', async () => {
  const me = await renderApp();
  await openChecklist();
  await tap('Observation', 'radio');
  await tap('Raise a finding');
  await tap('Save finding');
  expect(await findingsOn(me)).toMatchObject([
    { level: 'observation', itemId: 'item-1', proposedDue: null },
  ]);
});

test.each([
  [['Keep it as it is'], [{ level: 'level2', itemIds: ['item-1'] }]],
  [['Make it an observation'], [{ level: 'observation', itemIds: ['item-1'], proposedDue: null }]],
  [['Take item 1.1 off it'], [{ level: 'level2', itemId: null, itemIds: [] }]],
  [['Delete it', 'Delete finding'], []],
])('leaving non-compliant asks what becomes of the finding: %s', async (taps, left) => {
  const me = await atCoveredItem();
  await tap('Observation', 'radio');
  expect(screen.getByText('What becomes of finding A1?')).toBeVisible();
  for (const name of taps) await tap(name);
  expect(await findingsOn(me)).toMatchObject(left);
  expect(screen.queryByText('What becomes of finding A1?')).toBeNull();
});

test('a finding that covers other items too is not offered for deletion', async () => {
  const me = await atCoveredItem(['item-1', 'item-3']);
  await tap('Compliant', 'radio');
  expect(screen.queryByText('Delete it')).toBeNull();
  await tap('Take item 1.1 off it');
  expect(await findingsOn(me)).toMatchObject([{ itemId: 'item-3', itemIds: ['item-3'] }]);
});

test('a user who may not raise findings keeps the answer and is told who will', async () => {
  await renderApp({ user: 'answerer' });
  await openChecklist();
  await tap('Non-compliant', 'radio');
  expect(screen.getByRole('radio', { name: 'Non-compliant' })).toBeChecked();
  expect(screen.getByText(/lead auditor will see that item 1.1 needs a finding/)).toBeVisible();
});

test('an unsatisfactory inspection starts a finding with its notes', async () => {
  await renderApp();
  await tap(/^Hangar audit/);
  await tap(/^Inspections/);
  await tap('Add');
  await type('Object inspected', 'Extinguisher 4');
  await type('Notes', 'Pin missing.');
  await tap('Unsatisfactory', 'radio');
  await tap('Save and raise a finding');
  expect(valueOf('Title')).toBe('Not met: Extinguisher 4');
  expect(valueOf('Evidence')).toBe('Pin missing.');
});

test('a finding on an item that had one in the last audit is a repeat', async () => {
  const standIn = await seededStandIn();
  const earlier = await auditor(standIn, 'lead');
  await answerItems(earlier, [1, 2, 3, 4]);
  await raiseFinding(earlier, { itemIds: ['item-1'], title: 'Wrench overdue' });
  await commandAudit(earlier, 'hangar', { action: 'close' });
  await syncForSubmit(earlier, 'hangar');
  await submitAudit(earlier, 'hangar', {});
  await addAudit(standIn.server, {
    id: 'again',
    orgId: 'mro',
    checklistId: 'mro-checklist',
    title: 'Second visit',
    site: 'Hangar 2',
    plannedDate: '2027-09-01',
    leadEmail: emailOf('lead'),
  });

  await renderApp({ standIn, download: ['again'], offline: true });
  await tap(/^Second visit/);
  await tap('Start');
  await tap('Non-compliant', 'radio');
  expect(screen.getByText(/^Wrench overdue · Level 2/)).toBeVisible();
  await tap('Save finding');
  await tap('Back');
  await tap(/^Findings/);
  expect(screen.getByRole('button', { name: /^A1/ })).toHaveTextContent(/Repeat/);
});
