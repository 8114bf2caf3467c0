import { screen } from '@testing-library/react-native';

import { commandAudit } from '../../../application/fieldwork/commands.ts';
import { auditor } from '../../../test-utils/auditor.ts';
import { answerItems, raiseFinding } from '../../../test-utils/doneWork.ts';
import { renderApp, settle, tap, type } from '../../../test-utils/renderApp.tsx';
import {
  beginFinding,
  draftsOn,
  findingsOn,
  openChecklist,
  openFindings,
  tapThrice,
  valueOf,
} from './steps.ts';

test('three taps on Save make one finding and go back one screen', async () => {
  const me = await renderApp();
  await beginFinding();
  await type('Title', 'Exit blocked');
  await tapThrice('Save finding');
  expect(await findingsOn(me)).toMatchObject([{ number: 'A1' }]);
  expect(await draftsOn(me)).toEqual([]);
  expect(screen.getByRole('heading', { name: 'Findings' })).toBeVisible();
});

test('typing that was left is resumed from its item or the list, or discarded', async () => {
  const me = await renderApp({ offline: true });
  await openChecklist();
  await tap('Non-compliant', 'radio');
  await tap('Write my own');
  expect(valueOf('Title')).toBe('');
  await type('Title', 'Wrench overdue');
  await tap('Back');
  expect(screen.getByText(/^Not saved yet/)).toBeVisible();
  await tap('Non-compliant', 'radio');
  expect(valueOf('Title')).toBe('Wrench overdue');
  await type('Evidence', 'Label says May.');
  await tap('Back');
  await tap('Back');

  await tap(/^Findings/);
  await tap(/^Wrench overdue/);
  expect(valueOf('Evidence')).toBe('Label says May.');
  await tap('Back');
  await tap('Discard Wrench overdue');
  expect(await draftsOn(me)).toHaveLength(1);
  await tap('Discard');
  expect(screen.getByText('No findings')).toBeVisible();
  expect(await draftsOn(me)).toEqual([]);
});

test('an editor that was only looked at leaves nothing behind', async () => {
  const me = await renderApp();
  await openChecklist();
  await tap('Non-compliant', 'radio');
  await tap('Back');
  expect(await draftsOn(me)).toEqual([]);
  expect(screen.getByText('Needs a finding')).toBeVisible();
});

test('unsaved changes to a finding are marked, and discarding brings back the saved text', async () => {
  await renderApp({ prepare: (me) => raiseFinding(me, { evidence: 'As saved' }) });
  await openFindings();
  await tap(/^A1/);
  await type('Evidence', 'Second thoughts');
  await tap('Back');
  await tap(/^A1.*Unsaved changes/);
  expect(valueOf('Evidence')).toBe('Second thoughts');
  await tap('More actions');
  await tap('Discard unsaved changes');
  await tap('Discard');
  await tap(/^A1/);
  expect(valueOf('Evidence')).toBe('As saved');
});

test('a disk that fills during a save says so, keeps the text and writes nothing', async () => {
  const me = await renderApp({ offline: true });
  await beginFinding();
  await type('Title', 'Exit blocked');
  me.phone.beforeSql = (sql) => {
    if (/(DELETE FROM|INSERT INTO) draft/.test(sql)) throw new Error('database or disk is full');
  };
  await type('Statement', 'Pallets stand in front of it.');
  await tap('Save finding');
  expect(screen.getAllByText(/out of storage/)[0]).toBeVisible();
  expect(valueOf('Statement')).toBe('Pallets stand in front of it.');
  expect(await findingsOn(me)).toEqual([]);

  // Leaving now would lose what only the screen holds.
  await tap('Back');
  await tap('Stay');

  me.phone.beforeSql = () => undefined;
  await tap('Save finding');
  expect(await findingsOn(me)).toMatchObject([
    { number: 'A1', description: 'Pallets stand in front of it.' },
  ]);
});

test('a close by the lead leaves a teammate’s typing on the screen', async () => {
  const me = await renderApp({ user: 'member' });
  await beginFinding();
  await type('Title', 'Late discovery');
  const lead = await auditor(me.standIn, 'lead');
  await answerItems(lead, [1, 2, 3, 4]);
  await commandAudit(lead, 'hangar', { action: 'close' });
  await lead.engine.sync();
  await settle(() => me.engine.sync());
  expect(valueOf('Title')).toBe('Late discovery');
  expect(screen.getByRole('button', { name: 'Save finding' })).toBeDisabled();
  expect(screen.getByText(/^The audit is closed/)).toBeVisible();
});
