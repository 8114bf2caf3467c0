import { seededStandIn } from '@audit/server/test-utils';
import { screen } from '@testing-library/react-native';
import { Camera } from 'expo-camera';

import { amendFinding } from '../application/fieldwork/findings.ts';
import { auditor, gateOn } from '../test-utils/auditor.ts';
import { answerItems, closeWithFinding, raiseFinding } from '../test-utils/doneWork.ts';
import { fakePhone } from '../test-utils/fakePhone.ts';
import { renderApp, settle, showApp, tap, type } from '../test-utils/renderApp.tsx';

const button = (name) => screen.getByRole('button', { name });
const sees = async (words) => expect(await screen.findByText(words)).toBeOnTheScreen();

async function openFindings() {
  await tap(/Hangar audit/);
  await tap(/^Findings/);
}

describe('acceptance checks', () => {
  test('1. First sign-in offline', async () => {
    const phone = fakePhone();
    phone.setNetwork({ online: false });
    const gate = gateOn(phone, await seededStandIn());
    await gate.start();
    await showApp(gate);
    await type('E-mail address', 'lead@example.com');
    await type('Password', 'test-password');
    await tap('Sign in');
    await sees('Connection needed for first sign-in');
    expect(screen.queryByText('Audits')).toBeNull();
  });

  test('2. Download an audit', async () => {
    const { phone } = await renderApp({ download: [] });
    await tap(/Hangar audit/);
    await tap('Download for offline');
    expect(button('Sync centre: Synced')).toBeOnTheScreen();
    await settle(() => phone.setNetwork({ online: false }));
    await tap('Start');
    await sees('Is tool 1 calibrated?');
    await tap('MOE 2.5(b)', 'link');
    await sees(/Test equipment is calibrated/);
  });

  test('3. Non-compliant answer', async () => {
    await renderApp({ offline: true });
    await tap(/Hangar audit/);
    await tap('Start');
    await tap('Non-compliant', 'radio');
    for (const words of ['New finding', 'Item 1.1', 'MOE 2.5(b)', /Test equipment is calibrated/])
      await sees(words);
    await tap('Save finding');
    await tap('Back');
    await tap(/^Findings/);
    expect(await screen.findByRole('button', { name: /^A1 · / })).toHaveTextContent(
      /Draft.*Pending/,
    );
  });

  test('4. Title validation', async () => {
    await renderApp();
    await openFindings();
    await tap('Raise a finding');
    await type('Title', 'ab');
    await tap('Save finding');
    await sees('The title needs at least 3 characters.');
    expect(button('Sync centre: Synced')).toBeOnTheScreen();
  });

  test('5. Sync on reconnect', async () => {
    const { phone, standIn } = await renderApp({ offline: true });
    await tap(/Hangar audit/);
    await tap('Start');
    for (const question of [
      'Is tool 1 calibrated?',
      'Is tool 2 calibrated?',
      'Is mechanic 1 trained?',
    ]) {
      await sees(question);
      await tap('Compliant', 'radio');
    }
    await tap('Sync centre: 3 to send');
    // The sync that the connection's return starts is cut, so that the button does the work.
    standIn.failNext('push', 'unreachable');
    await settle(() => phone.setNetwork({ online: true }));
    await sees('3 changes only on this device');
    await tap('Sync now');
    await sees('Nothing waiting to be sent');
    expect((await standIn.records('answer')).map(({ itemId }) => itemId)).toEqual([
      'item-1',
      'item-2',
      'item-3',
    ]);
  });

  test('6. Conflict', async () => {
    const { standIn } = await renderApp({
      prepare: (me) => raiseFinding(me).then(() => me.engine.sync()),
    });
    await openFindings();
    await tap(/^A1 · /);
    await type('Title', 'Edited on the device');
    await tap('Save finding');
    const member = await auditor(standIn, 'member');
    await amendFinding(member, 'f1', () => ({ title: 'Edited on the server' }));
    await member.engine.sync();

    await tap(/^Sync centre/);
    await tap('Sync now');
    await sees('Conflicts');
    await tap('Compare versions');
    await tap('Keep server');
    await tap('Back');
    await sees('A1 · Edited on the server');
  });

  test('7. Close blocked', async () => {
    await renderApp({ prepare: (me) => answerItems(me, [1, 2, 4]) });
    await tap(/Hangar audit/);
    await tap('Close audit');
    expect(button('Close audit')).toBeDisabled();
    await tap(/^Item 2.1 is unanswered/);
    await sees('Is mechanic 1 trained?');
  });

  test('8. Submit', async () => {
    const { standIn } = await renderApp({ prepare: closeWithFinding });
    await tap(/Hangar audit/);
    await tap('Submit');
    const call = standIn.holdNext('submit');
    await tap('Submit now');
    await sees('Submitted');
    await settle(call.release);
    await sees('In workflow');
    const [{ serverWorkflowId }] = await standIn.records('finding');
    await sees(`Workflow ${serverWorkflowId}`);

    await tap('Done');
    await tap(/^Findings/);
    await tap(/^A1 · /);
    await sees('This finding was submitted and can no longer change.');
    expect(screen.queryByLabelText('Title')).toBeNull();
  });

  test('9. Missing permission', async () => {
    await renderApp({ user: 'member', prepare: (me) => answerItems(me, [1, 2, 3, 4]) });
    await tap(/Hangar audit/);
    await sees('4 of 4 answered');
    expect(button('Close audit')).toBeDisabled();
  });

  test('10. Organisation switch', async () => {
    await renderApp();
    expect(screen.queryByText('Vessel audit')).toBeNull();
    await tap(/Switch organisation/);
    await tap(/Test Shipping/);
    await sees('Vessel audit');
    expect(screen.queryByText('Hangar audit')).toBeNull();
  });

  test('11. Camera denied', async () => {
    jest.spyOn(Camera, 'requestCameraPermissionsAsync').mockResolvedValue({ granted: false });
    const { phone } = await renderApp();
    await openFindings();
    await tap('Raise a finding');
    await type('Title', 'No photo needed');
    await tap('Add photo from camera');
    await sees(/^Camera access is off/);
    await tap(/settings/i);
    expect(phone.settingsOpened).toBe(1);
    await tap('Save finding');
    await sees('A1 · No photo needed');
  });
});
