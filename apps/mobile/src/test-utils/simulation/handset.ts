import { LinkFailure, Refusal, type Finding } from '@audit/contracts';
import type { TestUser } from '@audit/server/test-utils';

import { CONNECTION_NEEDED, createGate, type Gate } from '../../application/session/gate.ts';
import type { Workspace } from '../../application/workspace.ts';
import { signInAs } from '../auditor.ts';
import type { FakePhone } from '../fakePhone.ts';
import { idle } from '../shortcuts.ts';
import { createWire, type Serve } from './wire.ts';

const EXPECTED_MESSAGES = ['The app was killed.', 'You are signed out.', CONNECTION_NEEDED];
/** Far more than any sync of this small world needs. */
const MOST_MOVES = 2000;

export type HandsetParts = Readonly<{
  name: string;
  phone: FakePhone;
  user: TestUser;
  batchSize: number;
  serve: Serve;
  note(line: string): void;
  /** Told of an error that is neither a refusal, a failure of the link nor a kill. */
  onCrash(error: unknown): void;
}>;

export type Handset = ReturnType<typeof createHandset>;

/** A phone with the app on it, and someone who starts the app again and signs in when asked to. */
export function createHandset(parts: HandsetParts) {
  const { name, phone, note } = parts;
  const wire = createWire(parts.serve, () => phone.network().online, note);
  const watched = new WeakSet<Workspace>();
  let gate: Gate | null = null;
  let statementsToLive = Infinity;

  const handset = {
    name,
    phone,
    wire,
    user: parts.user,
    /** Everyone who has a database here. */
    users: new Set([parts.user]),
    /** The finding as it was when its form opened. */
    form: null as Finding | null,
    killAfter: (statements: number) => void (statementsToLive = statements),
    kill,
    attempt,
    open,
    signIn,
    finishCalls,
  };

  phone.beforeSql = () => void (statementsToLive-- <= 0 && kill());

  function kill(): void {
    note(`  ${name} is killed`);
    statementsToLive = Infinity;
    [gate, handset.form] = [null, null];
    phone.kill();
    wire.cut();
  }

  function report(error: unknown): void {
    const expected =
      error instanceof Refusal ||
      error instanceof LinkFailure ||
      EXPECTED_MESSAGES.includes((error as Error).message);
    if (!expected) parts.onCrash(error);
  }

  /** Lets the work run until it ends or waits for the server. */
  async function attempt(work: Promise<unknown>): Promise<void> {
    work.catch((error: Error) => (note(`  ${name}: ${error.message}`), report(error)));
    await idle();
  }

  function workspace(): Workspace | null {
    const state = gate?.state.get();
    if (state?.phase === 'failed') report(state.error);
    if (state?.phase !== 'open') return null;
    const { status } = state.workspace.engine;
    if (!watched.has(state.workspace)) {
      status.subscribe(() => void (status.get().failure && report(status.get().failure)));
      watched.add(state.workspace);
    }
    return state.workspace;
  }

  async function moveUntil(isDone: () => boolean): Promise<void> {
    for (let moves = 0; !isDone() && (await wire.advance()); moves += 1) {
      if (moves > MOST_MOVES) throw new Error(`${name} never stops calling the server.`);
    }
  }

  function finishCalls(): Promise<void> {
    return moveUntil(() => false);
  }

  async function launch(): Promise<void> {
    if (gate) return;
    const { connect } = wire;
    const launched = createGate({ device: phone.device(), connect, largestBatch: parts.batchSize });
    gate = launched;
    await attempt(launched.start());
    await attempt(launched.unlock());
  }

  async function signIn(user: TestUser): Promise<Workspace | null> {
    await launch();
    if (!gate || !phone.network().online) return null;
    note(`  ${user} signs in on ${name}`);
    let ended = false;
    handset.form = null;
    handset.users.add((handset.user = user));
    await attempt(signInAs(gate, user).finally(() => (ended = true)));
    await moveUntil(() => ended);
    const app = workspace();
    return app?.userId === user ? app : null;
  }

  /** Null when the user cannot get in: they are offline and signed out, or it was killed again. */
  async function open(): Promise<Workspace | null> {
    await launch();
    // A kill during a sign-in leaves the user before in the app.
    const app = workspace();
    return app?.userId === handset.user ? app : signIn(handset.user);
  }

  return handset;
}
