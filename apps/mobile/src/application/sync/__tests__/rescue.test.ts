import { checked, RescueFile } from '@audit/contracts';
import {
  ALL_GRANTS,
  emailOf,
  grantAccess,
  importRescue,
  seededStandIn,
  type StandIn,
} from '@audit/server/test-utils';

import { auditor, type Auditor } from '../../../test-utils/auditor.ts';
import { fakeJpeg } from '../../../test-utils/fakePhone.ts';
import {
  answer,
  shownAnswer,
  takePhotos,
  waiting,
  writeFinding,
} from '../../../test-utils/shortcuts.ts';
import { shareRescueFile } from '../rescue.ts';
import { discardRefused } from '../settle.ts';

async function start() {
  const standIn = await seededStandIn();
  return { standIn, lead: await auditor(standIn, 'lead') };
}

async function rescueFile(app: Auditor, onlyId?: string): Promise<RescueFile> {
  await shareRescueFile(app, onlyId);
  return checked(RescueFile, JSON.parse(app.phone.shared.at(-1)!.content), 'file');
}

function apply({ server }: StandIn, file: RescueFile) {
  async function* photos() {
    yield* file.photos;
  }
  return importRescue(server, { ...file, photos });
}

test('the file holds unsent changes in their order with their photos, and no token', async () => {
  const { lead } = await start();
  await answer(lead, 1, { photoIds: await takePhotos(lead, 1) });
  await lead.engine.sync();
  const photoIds = await takePhotos(lead, 2);
  await writeFinding(lead, { photoIds });
  await answer(lead, 2, { comment: 'Quotes " and \\ and ✈' });
  lead.phone.files.delete(`${photoIds[0]}.jpg`);

  expect(await rescueFile(lead)).toMatchObject({
    email: 'lead@example.com',
    deviceId: lead.deviceId,
    changes: [{ entityId: 'f1' }, { payload: { comment: 'Quotes " and \\ and ✈' } }],
    photos: [{ id: photoIds[1], jpegBase64: Buffer.from(fakeJpeg('1')).toString('base64') }],
  });
  const { tokens } = JSON.parse(lead.phone.secrets.get('account')!);
  expect(lead.phone.shared[0].content).not.toMatch(Object.values(tokens).join('|'));
});

test('one change can be shared alone, with its own photos', async () => {
  const { lead } = await start();
  const [first, second] = await takePhotos(lead, 2);
  await answer(lead, 1, { photoIds: [first] });
  await answer(lead, 2, { photoIds: [second] });

  expect(await rescueFile(lead, (await waiting(lead))[1].id)).toMatchObject({
    changes: [{ entityId: 'hangar:item-2' }],
    photos: [{ id: second }],
  });
});

test('an edit after the file was shared still arrives, and the file’s work is not doubled', async () => {
  const { standIn, lead } = await start();
  await writeFinding(lead, { title: 'In the file' });
  const file = await rescueFile(lead);
  await writeFinding(lead, { title: 'After the file' });
  await apply(standIn, file);
  await lead.engine.sync();

  expect(await standIn.records('finding')).toMatchObject([{ title: 'After the file', rev: 2 }]);
  expect(await waiting(lead)).toEqual([]);
});

test('refused work that is rescued and then discarded comes back to its device', async () => {
  const { standIn, lead } = await start();
  const allowAnswers = (canAnswer: boolean) =>
    grantAccess(standIn.server, emailOf('lead'), 'mro', { ...ALL_GRANTS, canAnswer });
  await answer(lead, 1, { comment: 'Rescued' });
  await allowAnswers(false);
  await lead.engine.sync();
  const file = await rescueFile(lead);
  await discardRefused(lead, (await waiting(lead))[0]);

  await allowAnswers(true);
  await apply(standIn, file);
  await lead.engine.sync();

  expect((await shownAnswer(lead, 1))?.record.comment).toBe('Rescued');
});

test('a file imported into a restored server is not undone when its device sends older work again', async () => {
  const { standIn, lead } = await start();
  const backup = await standIn.snapshot();
  await writeFinding(lead, { title: 'Lost with the server' });
  await lead.engine.sync();
  await writeFinding(lead, { title: 'In the file' });
  const file = await rescueFile(lead);

  await standIn.restore(backup);
  await apply(standIn, file);
  await lead.engine.sync();

  expect(await standIn.records('finding')).toMatchObject([{ title: 'In the file' }]);
  expect(await waiting(lead)).toEqual([]);
});
