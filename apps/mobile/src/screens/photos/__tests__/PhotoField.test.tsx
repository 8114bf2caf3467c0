import { screen } from '@testing-library/react-native';

import { keepPhoto } from '../../../application/fieldwork/photos.ts';
import { sweepPhotos, type Workspace } from '../../../application/workspace.ts';
import { auditor } from '../../../test-utils/auditor.ts';
import { raiseFinding } from '../../../test-utils/doneWork.ts';
import { renderApp, restartApp, settle, tap, type } from '../../../test-utils/renderApp.tsx';
import {
  beginFinding,
  findingsOn,
  openFindings,
  tapThrice,
  valueOf,
} from '../../findings/__tests__/steps.ts';

const mockCamera = { granted: true };

jest.mock('expo-camera', () => {
  const { useEffect, useImperativeHandle } = jest.requireActual('react');
  return {
    Camera: { requestCameraPermissionsAsync: async () => mockCamera },
    CameraView({ ref, onCameraReady }: { ref: unknown; onCameraReady(): void }) {
      useImperativeHandle(ref, () => ({ takePictureAsync: async () => ({ uri: 'shot' }) }));
      useEffect(() => onCameraReady(), [onCameraReady]);
      return null;
    },
  };
});

beforeEach(() => void (mockCamera.granted = true));

const thumbnails = () =>
  screen
    .queryAllByRole('button', { name: /^Photo \d/ })
    .map(({ props }) => props.accessibilityLabel);

async function findingWithPhotos(me: Workspace, count: number) {
  const photoIds = [];
  while (photoIds.length < count) photoIds.push((await keepPhoto(me, 'hangar', { uri: 'x' })).id);
  await raiseFinding(me, { photoIds });
  return photoIds;
}

test('text and photos come back after a kill with the camera open', async () => {
  const { phone, standIn } = await renderApp({ offline: true });
  const statement = 'The wrench was in use. '.repeat(44).slice(0, 1000);
  await beginFinding();
  await type('Title', 'Wrench overdue');
  await type('Statement', statement);
  await tap('Add photo from camera');
  await tapThrice('Take photo');
  await tap('Take photo');

  const me = await restartApp(phone, standIn);
  await settle(() => sweepPhotos(me));
  await openFindings();
  await tap(/^Wrench overdue/);
  expect(valueOf('Statement')).toBe(statement);
  expect(thumbnails()).toEqual(['Photo 1', 'Photo 2']);

  await tap('Save finding');
  await settle(() => (phone.setNetwork({ online: true }), me.engine.sync()));
  expect(standIn.log.filter(({ name }) => name === 'uploadPhoto')).toHaveLength(2);
  expect(screen.getByRole('button', { name: /^A1/ })).toHaveTextContent(/Synced/);
});

test('with access denied, it explains, leads to the settings, and the finding saves', async () => {
  mockCamera.granted = false;
  const me = await renderApp();
  me.phone.library = 'denied';
  await beginFinding();
  await tap('Add photo from camera');
  expect(screen.getByText('Camera access is off')).toBeVisible();
  await tap('Open settings');
  expect(me.phone.settingsOpened).toBe(1);
  await tap('Add photo from library');
  expect(screen.getByText('Photo library access is off')).toBeVisible();
  await type('Title', 'No picture');
  await tap('Save finding');
  expect(await findingsOn(me)).toMatchObject([{ title: 'No picture', photoIds: [] }]);
});

test('one visit to the library adds up to ten, which are captioned and removed', async () => {
  const me = await renderApp({ offline: true });
  const takenAt = '2027-01-05T08:00:00.000Z';
  me.phone.library = Array.from({ length: 12 }, (_, n) => ({ uri: `picture-${n}`, takenAt }));
  await beginFinding();
  await type('Title', 'Many pictures');
  await tap('Add photo from library');
  expect(thumbnails()).toHaveLength(10);
  expect(screen.queryByLabelText('Add photo from camera')).toBeNull();

  await tap('Photo 1');
  await tap('Remove photo');
  await tap('Remove');
  await type('Caption', 'The label');
  await tap('Close');
  await tap('Save finding');
  const [{ photoIds, photoNotes }] = await findingsOn(me);
  expect(photoIds).toHaveLength(9);
  expect(photoNotes?.[0]).toEqual({ id: photoIds[0], takenAt, caption: 'The label' });
});

test('a photo whose file is missing is named, and removing it lets the finding sync', async () => {
  const me = await renderApp({
    prepare: async (lead) => {
      const [, second] = await findingWithPhotos(lead, 2);
      lead.phone.files.delete(`${second}.jpg`);
      await lead.engine.sync();
    },
  });
  await openFindings();
  await tap(/^A1.*Error/);
  expect(thumbnails()).toEqual(['Photo 1', 'Photo 2, missing']);
  await tap('Photo 2, missing');
  await tap('Remove photo');
  await tap('Remove');
  await tap('Close');
  await tap('Save finding');
  await settle(() => me.engine.sync());
  expect(screen.getByRole('button', { name: /^A1/ })).toHaveTextContent(/Synced/);
});

test('a teammate’s photo loads on demand, once, and stays for offline use', async () => {
  const me = await renderApp({
    offline: true,
    prepare: async (lead, standIn) => {
      const member = await auditor(standIn, 'member');
      await findingWithPhotos(member, 1);
      await member.engine.sync();
      await lead.engine.sync();
    },
  });
  await openFindings();
  await tap(/^B1/);
  await tap('Photo 1, not loaded');
  await settle(() => me.phone.setNetwork({ online: true }));
  await tap('Try again');
  await tap('Close');
  await tap('Back');

  await settle(() => me.phone.setNetwork({ online: false }));
  await tap(/^B1/);
  expect(thumbnails()).toEqual(['Photo 1']);
  expect(me.phone.files.size).toBe(1);
});
