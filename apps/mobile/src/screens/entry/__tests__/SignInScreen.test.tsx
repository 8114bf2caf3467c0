import { emailOf, PASSWORD, seededStandIn, setPassword } from '@audit/server/test-utils';
import { screen } from '@testing-library/react-native';

import { answerItem } from '../../../application/fieldwork/answers.ts';
import { auditor, gateOn } from '../../../test-utils/auditor.ts';
import { fakePhone } from '../../../test-utils/fakePhone.ts';
import { settle, showApp, tap, type } from '../../../test-utils/renderApp.tsx';

async function open(phone, standIn) {
  phone.kill();
  const gate = gateOn(phone, standIn);
  await gate.start();
  await showApp(gate);
}

async function signIn(user, password = PASSWORD) {
  await type('E-mail address', emailOf(user));
  await type('Password', password);
  await tap('Sign in');
}

const inTheApp = () => screen.queryByLabelText('Sync');

test('a wrong password shows on the form, and the right one then works', async () => {
  await open(fakePhone(), await seededStandIn());
  await signIn('member', 'not-the-password');
  expect(await screen.findByText('Wrong e-mail address or password.')).toBeOnTheScreen();

  await signIn('member');
  expect(await screen.findByLabelText('Sync')).toBeOnTheScreen();
});

test('empty fields and a plain HTTP address are named, and nothing is sent', async () => {
  const standIn = await seededStandIn();
  await open(fakePhone(), standIn);
  await tap('Sign in');
  expect(screen.getByText('Enter your e-mail address.')).toBeOnTheScreen();
  expect(screen.getByText('Enter your password.')).toBeOnTheScreen();

  await type('Server address', 'http://audits.example.com');
  await signIn('member');
  expect(screen.getByText(/Use an https:\/\/ address/)).toBeOnTheScreen();
  expect(standIn.log).toEqual([]);
});

test('a Wi-Fi login page is no connection', async () => {
  const standIn = await seededStandIn();
  standIn.failNext('signIn', 'login_page');
  await open(fakePhone(), standIn);
  await signIn('member');
  expect(screen.getByText('Connection needed for first sign-in')).toBeOnTheScreen();
});

test('offline, a cached session opens only for a user who is recognised', async () => {
  const standIn = await seededStandIn();
  const { phone } = await auditor(standIn, 'member');
  phone.setNetwork({ online: false });
  phone.recognisesUser = false;
  await open(phone, standIn);
  await tap('Unlock with biometrics');
  expect(screen.getByText(/You were not recognised/)).toBeOnTheScreen();
  expect(inTheApp()).toBeNull();

  phone.recognisesUser = true;
  await tap('Unlock with biometrics');
  expect(inTheApp()).toBeOnTheScreen();
});

test('a network with no way to the server does not stand in for biometrics', async () => {
  const standIn = await seededStandIn();
  const { phone } = await auditor(standIn, 'member');
  phone.biometrics = 'not_enrolled';
  const reconnect = standIn.intercept(() => 'unreachable');
  await open(phone, standIn);
  expect(screen.getByText('Connection needed for first sign-in')).toBeOnTheScreen();
  expect(inTheApp()).toBeNull();

  reconnect();
  await settle(phone.foreground);
  expect(inTheApp()).toBeOnTheScreen();
});

test('a refused refresh returns to Sign-in, and unsent work goes up after it', async () => {
  const standIn = await seededStandIn();
  const member = await auditor(standIn, 'member');
  await answerItem(member, { auditId: 'hangar', itemId: 'item-1', change: { result: 'na' } });
  await setPassword(standIn.server, emailOf('member'), 'another-password');
  await open(member.phone, standIn);
  expect(screen.getByText('Your session ended')).toBeOnTheScreen();

  await signIn('member', 'another-password');
  await screen.findByLabelText('Sync');
  expect(await standIn.records('answer')).toMatchObject([{ itemId: 'item-1', result: 'na' }]);
});

test('a user with several organisations is asked which, with each one’s type', async () => {
  await open(fakePhone(), await seededStandIn());
  await signIn('lead');
  expect(await screen.findByText('Ship operator')).toBeOnTheScreen();
  await tap(/Test Maintenance/);
  expect(inTheApp()).toBeOnTheScreen();
});
