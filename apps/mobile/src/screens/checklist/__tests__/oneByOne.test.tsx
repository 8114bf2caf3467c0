import { fireEvent, screen } from '@testing-library/react-native';

import { commandAudit } from '../../../application/fieldwork/commands.ts';
import { auditor } from '../../../test-utils/auditor.ts';
import { renderApp, restartApp, settle, tap, type } from '../../../test-utils/renderApp.tsx';
import {
  answer,
  listed,
  openOverview,
  openSection,
  question,
  startAudit,
  stored,
} from './steps.ts';

const pastTheMove = () => settle(() => new Promise((resolve) => setTimeout(resolve, 500)));

function fillDisk(sql: string) {
  if (/^(INSERT|UPDATE)/.test(sql.trim())) throw new Error('database or disk is full');
}

test('one tap stores the answer offline and moves on, and Undo takes both back', async () => {
  const me = await renderApp({ offline: true });
  await startAudit();
  await question('Is tool 1 calibrated?');
  expect(screen.getByText('Sample three records.')).toBeVisible();

  await tap('Compliant', 'radio');
  expect(await stored(me, 1)).toMatchObject({ result: 'compliant' });
  await question('Is tool 2 calibrated?');
  expect(screen.getByText('1 of 4 done')).toBeVisible();

  await tap('Undo');
  await question('Is tool 1 calibrated?');
  expect(await stored(me, 1)).toMatchObject({ result: null });
  expect(screen.getByText('0 of 4 done')).toBeVisible();
});

test('a triple tap answers one item, not three', async () => {
  const me = await renderApp();
  await startAudit();
  const button = await screen.findByRole('radio', { name: 'Not applicable' });
  for (let count = 0; count < 3; count += 1) await fireEvent.press(button);
  await pastTheMove();
  await question('Is tool 2 calibrated?');
  expect(await stored(me, 2)).toBeUndefined();
});

test('"Next unanswered" crosses sections, comes round, and ends at the overview', async () => {
  await renderApp({
    prepare: async (me) => {
      await answer(me, 2, { result: 'compliant' });
      await answer(me, 3, { result: 'na' });
    },
  });
  await startAudit();
  await tap('Next unanswered');
  await question('Is mechanic 2 trained?');
  await tap('Compliant', 'radio');
  await tap('Next unanswered');
  await question('Is tool 1 calibrated?');
  await tap('Compliant', 'radio');
  await tap(/^All answered/);
  expect(await screen.findByText('4 of 4 answered')).toBeVisible();
});

test('a comment is on disk as it is typed, and a killed app reopens on it', async () => {
  const me = await renderApp();
  await startAudit();
  await tap('Next item');
  const field = await screen.findByLabelText('Comment');
  for (const text of ['T', 'Tag', 'Tag 14 seen']) await fireEvent.changeText(field, text);
  await settle();

  await restartApp(me.phone, me.standIn);
  await question('Is tool 2 calibrated?');
  expect(screen.getByLabelText('Comment')).toHaveDisplayValue('Tag 14 seen');
  await tap('Back');
  expect(await screen.findByText('0 of 4 answered')).toBeVisible();
});

test('an app that was left on the Audit list opens there, one tap from the item', async () => {
  const me = await renderApp();
  await startAudit();
  await tap('Next item');
  await tap('Back');
  await restartApp(me.phone, me.standIn);
  await tap(/Resume at item 1\.2/);
  await question('Is tool 2 calibrated?');
});

test('Undo keeps a comment that was typed after the tap', async () => {
  const me = await renderApp();
  await startAudit();
  await tap('Compliant', 'radio');
  await settle(() => answer(me, 1, { comment: 'Second thoughts' }));
  await tap('Undo');
  expect(await stored(me, 1)).toMatchObject({ result: null, comment: 'Second thoughts' });
});

test('on a full disk the comment stays, says so, and is saved once there is room', async () => {
  const me = await renderApp();
  await startAudit();
  me.phone.beforeSql = fillDisk;
  await type('Comment', 'Torque wrench out of date');
  expect(screen.getByText(/^Not saved\. This device is out of storage/)).toBeVisible();

  await tap('Next item');
  expect(await screen.findByText(/The comment on item 1\.1 is not saved/)).toBeVisible();
  await tap('Previous item');
  expect(screen.getByLabelText('Comment')).toHaveDisplayValue('Torque wrench out of date');

  me.phone.beforeSql = () => undefined;
  await tap('Try saving again');
  expect(screen.queryByText(/^Not saved/)).toBeNull();
  expect(await stored(me, 1)).toMatchObject({ comment: 'Torque wrench out of date' });
});

test('a tap that could not be stored is not shown as an answer', async () => {
  const me = await renderApp();
  await startAudit();
  me.phone.beforeSql = fillDisk;
  await tap('Compliant', 'radio');
  await pastTheMove();
  expect(screen.getByText(/out of storage/)).toBeVisible();
  expect(screen.getByRole('radio', { name: 'Compliant' })).not.toBeChecked();
  await question('Is tool 1 calibrated?');
});

test('a comment past the limit is kept on screen, and holds the auditor on its item', async () => {
  const me = await renderApp();
  await startAudit();
  await type('Comment', 'x'.repeat(2001));
  expect(screen.getByText(/at most 2,000 characters/)).toBeVisible();
  await tap('Compliant', 'radio');
  await pastTheMove();
  await question('Is tool 1 calibrated?');
  await type('Comment', 'x'.repeat(2000));
  expect((await stored(me, 1))?.comment).toHaveLength(2000);
});

test("a colleague's answer that arrives mid-sentence neither rewrites the field nor vanishes", async () => {
  const me = await renderApp();
  const member = await auditor(me.standIn, 'member');
  await startAudit();
  await type('Comment', 'Label');
  await settle(() => me.engine.sync());
  member.phone.clock.advance(60_000);
  await answer(member, 1, { result: 'observation', comment: 'Faded' });
  await member.engine.sync();
  await settle(() => me.engine.sync());
  expect(screen.getByLabelText('Comment')).toHaveDisplayValue('Label');

  await type('Comment', 'Label missing');
  await settle(() => me.engine.sync());
  expect(screen.getByText('Answers differ')).toBeVisible();
  expect(screen.getByText('Faded')).toBeVisible();
});

test('answers that differ are both shown, and keeping one settles them for the team', async () => {
  const me = await renderApp({
    prepare: async (lead, standIn) => {
      const member = await auditor(standIn, 'member');
      await answer(member, 2, { result: 'observation', comment: 'Label is faded' });
      await member.engine.sync();
      lead.phone.clock.advance(60_000);
      await answer(lead, 2, { result: 'compliant', comment: 'Certificate seen' });
      await lead.engine.sync();
    },
  });
  await openOverview();
  await tap('Compare the answers');
  expect(listed()).toEqual(['1.2']);
  expect(screen.queryByRole('radio')).toBeNull();
  await tap(/^Answers differ on item 1\.2/);
  expect(screen.getByText('Label is faded')).toBeVisible();
  expect(screen.getByText('You: Compliant · Test Member: Observation')).toBeVisible();
  expect(screen.getByText(/^Test Member · /)).toBeVisible();

  await tap('Keep this answer: Observation, Test Member');
  await settle(() => me.engine.sync());
  const [onServer] = await me.standIn.records('answer', 'hangar');
  expect(onServer).toMatchObject({ result: 'observation', comment: 'Label is faded' });
  expect(onServer?.concurrent).toBeUndefined();
});

test('an item names who answered, and keeps a replaced answer in its history', async () => {
  await renderApp({
    offline: true,
    prepare: async (lead, standIn) => {
      const member = await auditor(standIn, 'member');
      await answer(member, 1, { result: 'na' });
      await member.engine.sync();
      await lead.engine.sync();
    },
  });
  await openSection();
  await tap(/^Item 1\.1/);
  expect(screen.getByText(/^Test Member · /)).toBeVisible();
  await tap('Clear result');
  expect(screen.getByText(/^You · /)).toBeVisible();
  await tap('History (1)');
  expect(screen.getByText(/^Test Member · /)).toBeVisible();
});

test('a closed audit can be read but not answered, and says why', async () => {
  await renderApp({
    prepare: async (me) => {
      for (const item of [1, 2, 3, 4]) await answer(me, item, { result: 'na', comment: 'Away' });
      await commandAudit(me, 'hangar', { action: 'close' });
    },
  });
  await openSection();
  expect(screen.queryByRole('radio')).toBeNull();
  await tap(/^Item 1\.1/);
  expect(screen.getByText('The audit is closed. Reopen it to make changes.')).toBeVisible();
  expect(screen.getByText('Away')).toBeVisible();
  expect(screen.queryByLabelText('Comment')).toBeNull();
  expect(screen.queryByRole('radio')).toBeNull();
});
