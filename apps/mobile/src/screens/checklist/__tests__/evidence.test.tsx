import { addAudit, emailOf } from '@audit/server/test-utils';
import { screen } from '@testing-library/react-native';

import { downloadAudit } from '../../../application/sync/download.ts';
import { submitAudit, syncForSubmit } from '../../../application/sync/submit.ts';
import { commandAudit } from '../../../application/fieldwork/commands.ts';
import { answerItems, raiseFinding } from '../../../test-utils/doneWork.ts';
import { renderApp, settle, tap } from '../../../test-utils/renderApp.tsx';
import { openOverview, question, startAudit, stored } from './steps.ts';

test('a non-compliant item says that it needs a finding until it shows one', async () => {
  await renderApp({ offline: true, prepare: (me) => answerItems(me, [1], 'non_compliant') });
  await openOverview();
  expect(screen.getByText('1 item needs a finding')).toBeVisible();
  await tap('Show non-compliant items');
  await tap(/^Item 1\.1/);
  await tap('Raise or link a finding');
  await tap('Save finding');

  await question('Is tool 1 calibrated?');
  expect(screen.getByText(/^A1 · /)).toBeVisible();
  expect(screen.queryByText('Needs a finding')).toBeNull();
});

test('the overview counts findings by level, and both answers and findings by standard', async () => {
  await renderApp({
    prepare: async (me) => {
      await answerItems(me, [1, 2, 3]);
      await raiseFinding(me, { level: 'level1' });
    },
  });
  await openOverview();
  expect(screen.getByText('1 × Level 1')).toBeVisible();
  const byStandard = screen.getByRole('heading', { name: 'By standard' }).parent?.parent;
  expect(byStandard).toHaveTextContent('By standardMOE1 finding3/4');
});

test('photos go with the answer to the server', async () => {
  const me = await renderApp();
  me.phone.library = [{ uri: 'file:///label.jpg' }, { uri: 'file:///shelf.jpg' }];
  await startAudit();
  await tap('Add photo from library');
  expect(await screen.findByText('2 of 10')).toBeVisible();
  await settle(() => me.engine.sync());
  const [onServer] = await me.standIn.records('answer', 'hangar');
  expect(onServer?.photoIds).toEqual((await stored(me, 1))?.photoIds);
  expect(onServer?.photoIds).toHaveLength(2);
});

test('an item says offline that it had a finding in the last audit', async () => {
  await renderApp({
    offline: true,
    async prepare(me, standIn) {
      await answerItems(me, [1, 2, 3, 4]);
      await raiseFinding(me, { itemIds: ['item-1'], title: 'Wrench overdue' });
      await commandAudit(me, 'hangar', { action: 'close' });
      await syncForSubmit(me, 'hangar');
      await submitAudit(me, 'hangar', {});
      await addAudit(standIn.server, {
        id: 'again',
        orgId: 'mro',
        checklistId: 'mro-checklist',
        title: 'Second visit',
        site: 'Hangar 2',
        plannedDate: '2027-09-01',
        leadEmail: emailOf('lead'),
      });
      await me.engine.sync();
      await downloadAudit(me, 'again');
    },
  });
  await tap(/^Second visit/);
  await tap('Start');
  expect(screen.getByText('Wrench overdue · Level 2 · 1 Mar 2027')).toBeVisible();
  await tap('Next item');
  expect(screen.queryByText('Finding in the last audit')).toBeNull();
});
