import { screen } from '@testing-library/react-native';

import { reviewFinding } from '../../../application/fieldwork/findings.ts';
import { submitAudit, syncForSubmit } from '../../../application/sync/submit.ts';
import type { Workspace } from '../../../application/workspace.ts';
import { auditor } from '../../../test-utils/auditor.ts';
import { closeWithFinding, raiseFinding } from '../../../test-utils/doneWork.ts';
import { renderApp, settle, tap, type } from '../../../test-utils/renderApp.tsx';
import { findingsOn, openFindings, tapThrice } from './steps.ts';

async function threeFindings(me: Workspace) {
  const parts = { requirement: 'Tools are calibrated.', evidence: 'Label says May.' };
  await raiseFinding(me, { ...parts, description: 'It was in use.', itemIds: ['item-2'] }, 'f1');
  await raiseFinding(me, { title: 'Exit blocked', level: 'level1', categoryId: null }, 'f2');
  await raiseFinding(me, { title: 'Café door open', departmentId: 'mro-stores' }, 'f3');
  await reviewFinding(me, 'f3', 0);
}

const listed = () =>
  screen
    .queryAllByRole('button', { name: /^More for finding/ })
    .map(({ props }) => props.accessibilityLabel.split(' ').at(-1))
    .sort();

const states = async (me: Workspace) => (await findingsOn(me)).map(({ state }) => state);

test('the list is searched, and filtered by level, state and completeness', async () => {
  await renderApp({ prepare: threeFindings });
  await openFindings();
  expect(listed()).toEqual(['A1', 'A2', 'A3']);
  await type('Search findings', 'stores CAFE');
  expect(listed()).toEqual(['A3']);
  await type('Search findings', '1.2');
  expect(listed()).toEqual(['A1']);
  await type('Search findings', 'lifeboat');
  await tap('Show all findings');

  await tap('Level 2 (2)', 'checkbox');
  expect(listed()).toEqual(['A1', 'A3']);
  await tap('Draft (2)', 'checkbox');
  expect(listed()).toEqual(['A1']);
  await tap('Level 2 (2)', 'checkbox');
  await tap('Incomplete (1)', 'checkbox');
  expect(listed()).toEqual(['A2']);
  expect(screen.getByText('Needs a category')).toBeVisible();
});

test('of 1,000 findings a screenful is drawn, and search reaches the last', async () => {
  await renderApp({
    offline: true,
    prepare: async (me) => {
      for (let n = 1; n <= 1000; n += 1) await raiseFinding(me, { title: `Fault no${n}` }, `f${n}`);
    },
  });
  await openFindings();
  expect(listed().length).toBeLessThan(40);
  await type('Search findings', 'no1000');
  expect(listed()).toEqual(['A1000']);
});

test('only a draft is deleted, after a confirmation, and it stays deleted', async () => {
  const me = await renderApp({
    prepare: (lead) => threeFindings(lead).then(() => lead.engine.sync()),
  });
  await openFindings();
  await tap('More for finding A3');
  expect(screen.getByRole('button', { name: /Only a draft can be deleted/ })).toBeDisabled();
  await tap('Cancel');
  await tap('More for finding A2');
  await tap('Delete');
  expect(await findingsOn(me)).toHaveLength(3);
  await tap('Delete finding');
  await settle(() => me.engine.sync());
  expect(listed()).toEqual(['A1', 'A3']);
  expect(await me.standIn.records('finding')).toHaveLength(2);
});

test('a finding is shared as text, offline', async () => {
  const me = await renderApp({ prepare: threeFindings, offline: true });
  await openFindings();
  await tap('More for finding A1');
  await tap('Share as text');
  expect(me.phone.shared[0].content).toBe(
    [
      'Finding A1: Torque wrench out of calibration\nLevel 2 · Draft\nHangar audit, Hangar 2',
      'REQUIREMENT\nMOE 2.5(b)\nTools are calibrated.',
      'EVIDENCE\nLabel says May.',
      'STATEMENT\nIt was in use.',
      'Item: 1.2\nCategory: Tooling\nRaised by: Test Lead',
    ].join('\n\n'),
  );
});

test('the lead steps through the drafts, and a triple tap reviews only the one in sight', async () => {
  const me = await renderApp({ prepare: threeFindings, offline: true });
  await openFindings();
  await tap('Review (2)');
  for (const part of ['Tools are calibrated.', 'Label says May.', 'It was in use.']) {
    expect(screen.getByText(part)).toBeVisible();
  }
  await tapThrice('Mark reviewed');
  await screen.findByRole('heading', { name: 'Exit blocked' });
  expect(await states(me)).toEqual(['reviewed', 'draft', 'reviewed']);
  expect(screen.getByText('Needs a category before the audit can close.')).toBeVisible();
  await tap('Mark reviewed');
  await screen.findByText('All findings are reviewed');
});

test('a reviewed finding returns to draft when its content changes, and only then', async () => {
  const me = await renderApp({ prepare: threeFindings, offline: true });
  await openFindings();
  await tap(/^A3/);
  await type('Evidence', 'x');
  await type('Evidence', '');
  await tap('Save finding');
  expect((await states(me))[2]).toBe('reviewed');
  await tap(/^A3/);
  await type('Evidence', 'Wedged open.');
  await tap('Save finding');
  expect((await states(me))[2]).toBe('draft');
});

test('someone who may not raise findings reads them, and is told why', async () => {
  await renderApp({
    user: 'answerer',
    prepare: async (me, standIn) => {
      const lead = await auditor(standIn, 'lead');
      await threeFindings(lead);
      await lead.engine.sync();
      await me.engine.sync();
    },
  });
  await openFindings();
  expect(screen.getByRole('button', { name: 'Raise a finding' })).toBeDisabled();
  expect(screen.queryByRole('button', { name: /^Review/ })).toBeNull();
  await tap(/^[A-Z]1 ·/);
  expect(screen.getByText(/do not have permission to raise or edit findings/)).toBeVisible();
  expect(screen.queryByLabelText('Title')).toBeNull();
});

test('a submitted finding is read-only and names its workflow', async () => {
  const me = await renderApp({
    prepare: async (lead) => {
      await closeWithFinding(lead);
      await syncForSubmit(lead, 'hangar');
      await submitAudit(lead, 'hangar', {});
    },
  });
  await openFindings();
  await tap(/^A1.*In workflow/);
  const [{ serverWorkflowId }] = await me.standIn.records('finding');
  expect(screen.getByText(`Workflow ${serverWorkflowId}`)).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Save finding' })).toBeNull();
  expect(screen.queryByLabelText('Add photo from camera')).toBeNull();
});
