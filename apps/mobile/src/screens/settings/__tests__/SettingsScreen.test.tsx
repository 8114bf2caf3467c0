import { screen } from '@testing-library/react-native';

import { answerItem } from '../../../application/fieldwork/answers.ts';
import { keepPhoto } from '../../../application/fieldwork/photos.ts';
import { photosById } from '../../../db/repositories/photos.ts';
import { shownRecords } from '../../../db/repositories/shown.ts';
import { renderApp, restartApp, settle, tap } from '../../../test-utils/renderApp.tsx';
import { DARK } from '../../../theme/palette.ts';

async function answerWithPhoto(me) {
  const { id } = await keepPhoto(me, 'hangar', { uri: 'wrench' });
  await answerItem(me, {
    auditId: 'hangar',
    itemId: 'item-1',
    change: { result: 'compliant', photoIds: [id] },
  });
}

test('signing out and clearing wait for unsent work, and say which', async () => {
  const app = await renderApp({ prepare: answerWithPhoto, offline: true });
  await tap('Settings');
  expect(screen.getByRole('button', { name: 'Sign out' })).toBeDisabled();
  expect(screen.getByText(/^1 change and 1 photo must reach the server first/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Clear Hangar audit' })).toBeDisabled();
  await expect(app.gate.signOut()).rejects.toThrow('1 change and 1 photo');

  await settle(() => (app.phone.setNetwork({ online: true }), app.engine.sync()));
  await tap('Sign out');
  await tap('Sign out now');
  expect(await screen.findByLabelText('Password')).toBeOnTheScreen();
  expect(app.standIn.log.at(-1).name).toBe('signOut');
});

test('clearing a synced audit frees its regulations and photos, and keeps its answers', async () => {
  const app = await renderApp({
    prepare: async (me) => (await answerWithPhoto(me), me.engine.sync()),
  });
  await tap('Settings');
  expect(screen.getByText(/^Cache size: [1-9]\d* kB/)).toBeOnTheScreen();
  await tap('Clear Hangar audit');
  await tap('Clear from this device');
  expect(await screen.findByText('Cache size: 0 kB')).toBeOnTheScreen();
  expect(app.phone.files.size).toBe(0);
  expect(await app.store.read((db) => shownRecords(db, 'answer', 'hangar'))).toHaveLength(1);
});

test('the theme and the photo quality apply at once and outlast a restart', async () => {
  const app = await renderApp();
  await tap('Settings');
  expect(screen.getByText('New photos are up to 1,600 px, as JPEG at 0.7.')).toBeOnTheScreen();
  await tap('Dark', 'radio');
  await tap('Small', 'radio');

  const again = await restartApp(app.phone, app.standIn);
  await tap('Settings');
  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({ color: DARK.text });
  let photo;
  await settle(async () => (photo = await keepPhoto(again, 'hangar', { uri: 'label' })));
  expect(await again.store.read((db) => photosById(db, [photo.id]))).toMatchObject([
    { width: 1024 },
  ]);
});
