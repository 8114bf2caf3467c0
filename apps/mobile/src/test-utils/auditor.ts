import { emailOf, PASSWORD, type StandIn, type TestUser } from '@audit/server/test-utils';

import { createGate, type Gate } from '../application/session/gate.ts';
import { downloadAudit } from '../application/sync/download.ts';
import type { Workspace } from '../application/workspace.ts';
import { fakePhone, type FakePhone } from './fakePhone.ts';

/** One run of the app on a phone. Its calls fail while the phone is offline. */
export function gateOn(phone: FakePhone, standIn: StandIn, largestBatch?: number): Gate {
  const connect = () => standIn.connect(() => (phone.network().online ? undefined : 'unreachable'));
  return createGate({ device: phone.device(), connect, largestBatch });
}

export function workspaceOf(gate: Gate): Workspace {
  const state = gate.state.get();
  if (state.phase !== 'open') throw new Error(`The app is ${state.phase}, not open.`);
  return state.workspace;
}

export async function signInAs(gate: Gate, user: TestUser): Promise<Workspace> {
  await gate.signIn({
    server: gate.device.defaultServerUrl,
    email: emailOf(user),
    password: PASSWORD,
  });
  return workspaceOf(gate);
}

export type Auditor = Workspace & { phone: FakePhone; gate: Gate };

/** A user on a phone of their own: signed in, synced, and with the named audits downloaded. */
export async function auditor(
  standIn: StandIn,
  user: TestUser,
  {
    download = ['hangar'],
    phone = fakePhone(),
    largestBatch = undefined as number | undefined,
  } = {},
): Promise<Auditor> {
  const gate = gateOn(phone, standIn, largestBatch);
  await gate.start();
  const workspace = await signInAs(gate, user);
  const failure = await workspace.engine.sync();
  if (failure) throw failure;
  for (const auditId of download) await downloadAudit(workspace, auditId);
  return { ...workspace, phone, gate };
}
