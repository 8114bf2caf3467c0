import { Refusal, type PhotoQuery } from '@audit/contracts';
import { seededStandIn } from '@audit/server/test-utils';

import { photoUri } from '../../application/fieldwork/photos.ts';
import { setPreferences } from '../../application/preferences.ts';
import { clearDownload } from '../../application/sync/download.ts';
import { submitAudit, syncForSubmit } from '../../application/sync/submit.ts';
import { auditor } from '../../test-utils/auditor.ts';
import { fakeJpeg } from '../../test-utils/fakePhone.ts';
import {
  answer,
  answerAllAndClose,
  idle,
  photosOnServer,
  sent,
  shownFinding,
  takePhotos,
  waiting,
  writeFinding,
} from '../../test-utils/shortcuts.ts';

async function findingWithPhotos(count: number) {
  const standIn = await seededStandIn();
  const lead = await auditor(standIn, 'lead');
  const photoIds = await takePhotos(lead, count);
  await writeFinding(lead, { photoIds });
  standIn.log.length = 0;
  return { standIn, lead, photoIds };
}

test('when photo 2 of 3 fails, submit, sign-out and clearing wait, and only it is sent again', async () => {
  const { standIn, lead, photoIds } = await findingWithPhotos(3);
  await answerAllAndClose(lead);
  const mend = standIn.intercept(({ args }) =>
    (args[1] as PhotoQuery).id === photoIds[1] ? 'timeout' : undefined,
  );
  await lead.engine.sync();

  expect((await shownFinding(lead))?.sync).toBe('pending');
  const refusal = '1 photo must reach the server first';
  await expect(submitAudit(lead, 'hangar', {})).rejects.toThrow(refusal);
  await expect(lead.gate.signOut()).rejects.toThrow(refusal);
  await expect(clearDownload(lead, 'hangar')).rejects.toThrow(refusal);

  mend();
  await lead.engine.sync();
  const uploads = sent<PhotoQuery>(standIn, 'uploadPhoto').map(({ id }) => id);
  expect(uploads).toEqual([...photoIds, photoIds[1]]);
  expect((await shownFinding(lead))?.sync).toBe('synced');
});

test('text that is written while photos go does not wait for them all', async () => {
  const { standIn, lead } = await findingWithPhotos(2);
  const held = standIn.holdNext('uploadPhoto');
  void lead.engine.sync();
  await held.arrived;
  await answer(lead, 1);
  const syncing = lead.engine.sync();
  held.release();
  await syncing;

  expect(standIn.log.map(({ name }) => name).join(' ')).toBe(
    'push pull uploadPhoto push pull uploadPhoto',
  );
});

test('photos held for Wi-Fi go when it comes, while text goes at once', async () => {
  const { standIn, lead, photoIds } = await findingWithPhotos(1);
  lead.phone.setNetwork({ unmetered: false });
  await setPreferences(lead, { photoUploads: 'wifi' });
  await lead.engine.sync();
  expect(await standIn.records('finding')).toHaveLength(1);
  expect(await waiting(lead)).toMatchObject([{ kind: 'photo', attempts: 0 }]);

  lead.phone.setNetwork({ unmetered: true });
  await idle();
  expect(await photosOnServer(standIn)).toEqual(photoIds);
});

test('paused photos stay even on Wi-Fi, until a submit needs them', async () => {
  const { standIn, lead, photoIds } = await findingWithPhotos(1);
  await setPreferences(lead, { photoUploads: 'paused' });
  await lead.engine.sync();
  expect(await photosOnServer(standIn)).toEqual([]);

  await syncForSubmit(lead, 'hangar');
  expect(await photosOnServer(standIn)).toEqual(photoIds);
});

test('a missing file is named, holds up no other photo, and can be taken off its record', async () => {
  const { standIn, lead, photoIds } = await findingWithPhotos(2);
  lead.phone.files.delete(`${photoIds[0]}.jpg`);

  expect(await lead.engine.sync()).toBeNull();
  expect(await photosOnServer(standIn)).toEqual([photoIds[1]]);
  expect(await waiting(lead)).toMatchObject([
    { status: 'missing', label: 'Photo for finding A1: Torque wrench out of calibration' },
  ]);

  await writeFinding(lead, { photoIds: [photoIds[1]] });
  await answerAllAndClose(lead);
  await syncForSubmit(lead, 'hangar');
  expect((await submitAudit(lead, 'hangar', {})).findings).toHaveLength(1);
});

test('a photo that the server refuses is listed with its message, and is not tried again', async () => {
  const { standIn, lead } = await findingWithPhotos(2);
  standIn.failNext('uploadPhoto', new Refusal('too_large', 'A photo can be at most 10 MB.'));
  await lead.engine.sync();
  await lead.engine.sync();

  expect(sent(standIn, 'uploadPhoto')).toHaveLength(2);
  expect(await waiting(lead)).toMatchObject([
    { status: 'refused', lastError: 'A photo can be at most 10 MB.' },
  ]);
});

test('the database holds no address of a photo, so moving the documents folder breaks none', async () => {
  const { standIn, lead, photoIds } = await findingWithPhotos(1);
  const displayUri = async (name: string) => `file:///moved/${name}`;
  const moved = {
    ...lead,
    device: { ...lead.device, photos: { ...lead.device.photos, displayUri } },
  };

  expect(await photoUri(moved, 'hangar', photoIds[0])).toBe(`file:///moved/${photoIds[0]}.jpg`);
  const [database] = lead.phone.databases.values();
  expect(database.serialize().includes('file:')).toBe(false);
  await lead.engine.sync();
  expect(await photosOnServer(standIn)).toEqual(photoIds);
});

test('a teammate’s photo loads on demand and stays, and a login page is not kept in its place', async () => {
  const { standIn, lead, photoIds } = await findingWithPhotos(1);
  await lead.engine.sync();
  const member = await auditor(standIn, 'member');
  standIn.failNext('downloadPhoto', 'login_page');
  await expect(photoUri(member, 'hangar', photoIds[0])).rejects.toThrow('login page');
  expect(member.phone.files.size).toBe(0);

  const uri = await photoUri(member, 'hangar', photoIds[0]);
  member.phone.setNetwork({ online: false });

  expect(await photoUri(member, 'hangar', photoIds[0])).toBe(uri);
  expect([...member.phone.files.values()]).toEqual([fakeJpeg('0')]);
  expect(await waiting(member)).toEqual([]);
});
