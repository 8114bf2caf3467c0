import { checked, Refusal, RescueFile } from '@audit/contracts';
import { ALL_GRANTS, grantAccess } from '@audit/server/test-utils';
import { screen } from '@testing-library/react-native';

import { answerItem } from '../../../application/fieldwork/answers.ts';
import { keepPhoto } from '../../../application/fieldwork/photos.ts';
import { renderApp, settle, tap } from '../../../test-utils/renderApp.tsx';

const answer = (me, change = {}) =>
  answerItem(me, {
    auditId: 'hangar',
    itemId: 'item-1',
    change: { result: 'observation', ...change },
  });
const withPhoto = async (me) =>
  answer(me, { photoIds: [(await keepPhoto(me, 'hangar', { uri: 'wrench' })).id] });
const setCanAnswer = (standIn, canAnswer) =>
  grantAccess(standIn.server, 'lead@example.com', 'mro', { ...ALL_GRANTS, canAnswer });

test('the badge leads to each waiting change, in the auditor’s words, and to a rescue file', async () => {
  const { phone } = await renderApp({ prepare: withPhoto, offline: true });
  await tap('Sync centre: 2 to send');
  for (const words of [
    'You are offline',
    'Answer to item 1.1',
    'Observation',
    'Photo for answer to item 1.1',
  ]) {
    expect(screen.getByText(words)).toBeOnTheScreen();
  }
  await tap(/Share a rescue file/);
  const rescued = checked(RescueFile, JSON.parse(phone.shared[0].content), 'file');
  expect([rescued.changes.length, rescued.photos.length]).toEqual([1, 1]);
});

test('a failure says when the next try is, and after five it is an error', async () => {
  const { standIn } = await renderApp({ prepare: answer });
  standIn.failNext('push', new Refusal('server_fault'), 5);
  await tap('Sync');
  await tap('Sync now');
  expect(screen.getByText(/^Next try at \d\d:\d\d:\d\d/)).toBeOnTheScreen();
  expect(screen.getByText('Pending')).toBeOnTheScreen();
  for (let attempt = 2; attempt <= 5; attempt += 1) await tap('Sync now');
  expect(screen.getByText('Error')).toBeOnTheScreen();
  expect(screen.getByText(/^5 attempts failed.*still tried every 10 minutes/)).toBeOnTheScreen();
});

async function refusedAnswer() {
  const app = await renderApp({
    prepare: async (me, standIn) => (
      await answer(me),
      await setCanAnswer(standIn, false),
      me.engine.sync()
    ),
  });
  await tap('Sync centre: Error');
  expect(screen.getByText('Not applied')).toBeOnTheScreen();
  expect(screen.getByText(/You do not have permission to answer/)).toBeOnTheScreen();
  return app;
}

test('a refused change can be retried once its cause is mended', async () => {
  const { standIn } = await refusedAnswer();
  await setCanAnswer(standIn, true);
  await tap('Retry');
  expect(await screen.findByText('Nothing waiting to be sent')).toBeOnTheScreen();
  expect(await standIn.records('answer')).toMatchObject([{ result: 'observation' }]);
});

test('a refused change can be shared, and discarded after a question', async () => {
  const { phone } = await refusedAnswer();
  await tap('Share');
  expect(phone.shared[0].content).toContain('"result":"observation"');
  await tap('Discard');
  await tap('Discard for good');
  expect(await screen.findByText('Nothing waiting to be sent')).toBeOnTheScreen();
});

test('photos held for Wi-Fi wait while the text goes, and follow when it comes', async () => {
  const app = await renderApp();
  await tap('Sync');
  await settle(() => app.phone.setNetwork({ unmetered: false }));
  await tap('On Wi-Fi', 'radio');
  await settle(() => withPhoto(app));
  await tap('Sync now');
  expect(screen.queryByText('Answer to item 1.1')).toBeNull();
  expect(screen.getByText('Photo for answer to item 1.1')).toBeOnTheScreen();

  await settle(() => app.phone.setNetwork({ unmetered: true }));
  expect(await screen.findByText('Nothing waiting to be sent')).toBeOnTheScreen();
});
