import { seededStandIn, type StandIn, type TestUser } from '@audit/server/test-utils';
import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { chooseOrganisation } from '../application/organisations.ts';
import type { Gate } from '../application/session/gate.ts';
import { Root } from '../navigation/Root.tsx';
import { auditor, gateOn, workspaceOf, type Auditor } from './auditor.ts';
import type { FakePhone } from './fakePhone.ts';

/** Outlasts the timer with which the tab bar ends a change of tab. */
const SETTLE_MS = 60;

/** Lets reads, writes and syncs that are under way end, and the screen catch up with them. */
export async function settle(work: () => unknown = () => undefined): Promise<void> {
  await act(async () => {
    await work();
    await new Promise((resolve) => setTimeout(resolve, SETTLE_MS));
  });
  // What that rendered may have started reads of its own.
  for (let round = 0; round < 3; round += 1)
    await act(() => new Promise((resolve) => setTimeout(resolve, 0)));
}

export async function showApp(gate: Gate): Promise<void> {
  await render(<Root gate={gate} />);
  await settle();
}

type Options = {
  user?: TestUser;
  standIn?: StandIn;
  phone?: FakePhone;
  download?: string[];
  /** Runs before the screens are shown, to put data in place through the use cases. */
  prepare?: (me: Auditor, standIn: StandIn) => Promise<unknown>;
  offline?: boolean;
};

/** The whole app on the Audit list of `mro`: signed in, synced, with `hangar` downloaded. */
export async function renderApp(options: Options = {}): Promise<Auditor & { standIn: StandIn }> {
  const {
    user = 'lead',
    standIn = await seededStandIn(),
    phone,
    download,
    prepare,
    offline,
  } = options;
  const me = await auditor(standIn, user, { phone, download });
  await chooseOrganisation(me, 'mro');
  await prepare?.(me, standIn);
  if (offline) me.phone.setNetwork({ online: false });
  await showApp(me.gate);
  return { ...me, standIn };
}

/** Kills the app, so that no clean-up of its can store anything, and opens it again. */
export async function restartApp(phone: FakePhone, standIn: StandIn): Promise<Auditor> {
  phone.kill();
  await screen.unmount();
  const gate = gateOn(phone, standIn);
  await gate.start();
  await showApp(gate);
  return { ...workspaceOf(gate), phone, gate };
}

export async function tap(name: string | RegExp, role: string = 'button'): Promise<void> {
  await fireEvent.press(await screen.findByRole(role as 'button', { name, disabled: false }));
  await settle();
}

export async function type(label: string | RegExp, text: string): Promise<void> {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
  await settle();
}
