import { fireEvent, screen } from '@testing-library/react-native';

import { keepPhoto } from '../../../application/fieldwork/photos.ts';
import { setPreferences } from '../../../application/preferences.ts';
import { auditor } from '../../../test-utils/auditor.ts';
import { closeWithFinding, raiseFinding } from '../../../test-utils/doneWork.ts';
import { renderApp, settle, tap } from '../../../test-utils/renderApp.tsx';

async function open(prepare = closeWithFinding) {
  const app = await renderApp({ prepare });
  await tap(/Hangar audit/);
  await tap('Submit');
  return app;
}

const submits = (standIn) => standIn.log.filter(({ name }) => name === 'submit');

test('it syncs first, counts what is unreviewed, and three quick taps submit once', async () => {
  const { standIn } = await open();
  expect(await screen.findByText('1 finding not reviewed')).toBeOnTheScreen();
  expect(await standIn.records('finding')).toMatchObject([{ state: 'draft' }]);

  const button = screen.getByRole('button', { name: 'Submit now' });
  for (let count = 0; count < 3; count += 1) await fireEvent.press(button);
  expect(await screen.findByText('Audit submitted')).toBeOnTheScreen();
  await settle();
  expect(submits(standIn)).toHaveLength(1);
});

test('a submit whose reply is lost still ends on its receipt', async () => {
  const { standIn } = await open();
  standIn.failNext('submit', 'lost_reply');
  await tap('Submit now');
  const [{ serverWorkflowId }] = await standIn.records('finding');
  expect(await screen.findByText(`Workflow ${serverWorkflowId}`)).toBeOnTheScreen();
});

test('a teammate’s finding that arrives unseen is shown before anything is submitted', async () => {
  let member;
  await open(async (me, standIn) => {
    member = await auditor(standIn, 'member');
    await closeWithFinding(me);
  });
  await raiseFinding(member, { title: 'Arrived late' }, 'f2');
  await member.engine.sync();
  await tap('Submit now');
  expect(await screen.findByText(/The audit changed after you reviewed it/)).toBeOnTheScreen();
  expect(screen.getByText('B1 · Arrived late')).toBeOnTheScreen();

  await tap('Submit now');
  expect(await screen.findByText(/The server opened 2 workflows/)).toBeOnTheScreen();
});

test('photos on another phone are named, and the lead may go without them', async () => {
  await open(async (me, standIn) => {
    const member = await auditor(standIn, 'member');
    await setPreferences(member, { photoUploads: 'paused' });
    await raiseFinding(
      member,
      { photoIds: [(await keepPhoto(member, 'hangar', { uri: 'crack' })).id] },
      'f2',
    );
    await member.engine.sync();
    await closeWithFinding(me);
  });
  await tap('Submit now');
  expect(await screen.findByText(/^On: Finding B1\./)).toBeOnTheScreen();
  await tap('Submit without 1 photo');
  expect(await screen.findByText('Audit submitted')).toBeOnTheScreen();
});

test('a sync that fails submits nothing, and can be tried again', async () => {
  const { standIn } = await open(async (me, server) => {
    await closeWithFinding(me);
    server.failNext('push', 'timeout');
  });
  expect(await screen.findByText('The sync did not finish')).toBeOnTheScreen();
  expect(submits(standIn)).toEqual([]);
  await tap('Sync again');
  expect(await screen.findByRole('button', { name: 'Submit now' })).toBeEnabled();
});
