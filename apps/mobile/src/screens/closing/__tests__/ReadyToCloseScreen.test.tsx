import { screen } from '@testing-library/react-native';

import { auditor } from '../../../test-utils/auditor.ts';
import { answerItems, raiseFinding } from '../../../test-utils/doneWork.ts';
import { renderApp, settle, tap, type } from '../../../test-utils/renderApp.tsx';

async function open(prepare) {
  const app = await renderApp({ prepare, offline: true });
  await tap(/Hangar audit/);
  await tap('Close audit');
  return app;
}

test('every blocker is listed, apart from the hints, and leads to its fix', async () => {
  await open(async (me) => {
    await answerItems(me, [1, 2]);
    await answerItems(me, [3], 'non_compliant');
    await raiseFinding(me, { categoryId: null, level: null });
  });
  expect(screen.getByText('3 things to settle before closing')).toBeOnTheScreen();
  for (const words of [
    'Item 2.1 is non-compliant and has no finding.',
    'Item 2.2 is unanswered.',
    'Finding A1 needs a level and a category.',
  ]) {
    expect(screen.getByText(words)).toBeOnTheScreen();
  }
  expect(screen.getByText(/^Not reviewed yet\. No evidence/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Close audit' })).toBeDisabled();

  await tap(/Item 2.2 is unanswered/);
  await tap('Compliant', 'radio');
  await tap('Back');
  expect(await screen.findByText('2 things to settle before closing')).toBeOnTheScreen();
});

test('closing works offline, and the representative’s name reaches the server', async () => {
  const app = await open((me) => answerItems(me, [1, 2, 3, 4]));
  await type("Auditee's representative", 'Test Representative');
  await tap('Close audit');
  expect(await screen.findByRole('button', { name: 'Reopen' })).toBeOnTheScreen();
  await expect(answerItems(app, [1], 'na')).rejects.toThrow('The audit is closed');

  await settle(() => (app.phone.setNetwork({ online: true }), app.engine.sync()));
  expect(await app.standIn.records('audit', 'hangar')).toMatchObject([
    { state: 'closed', representative: 'Test Representative' },
  ]);
});

test('differing answers and each teammate’s last sync are shown, and block nothing', async () => {
  await open(async (me, standIn) => {
    const member = await auditor(standIn, 'member');
    await answerItems(member, [1], 'non_compliant');
    await member.engine.sync();
    me.phone.clock.advance(1000);
    await answerItems(me, [1, 2, 3, 4]);
    await me.engine.sync();
  });
  for (const words of [
    'Answers differ on item 1.1',
    'Test Lead: Compliant (stands)',
    'Test Member: Non-compliant',
    /^Last synced /,
    'Has never synced',
  ]) {
    expect(screen.getByText(words)).toBeOnTheScreen();
  }
  expect(screen.getByRole('button', { name: 'Close audit' })).toBeEnabled();
});
