import { LinkFailure, SessionReply } from '@audit/contracts';

import { putRecords } from '../../db/repositories/records.ts';
import { getSetting, putSettings } from '../../db/repositories/settings.ts';
import { SIGN_IN_DEADLINE_MS } from '../../sync/httpCalls.ts';
import { isRefusal, verified } from '../../sync/link.ts';
import { createSignal } from '../../sync/signal.ts';
import type { Device } from '../device.ts';
import { refuseUnsent } from '../sync/unsentWork.ts';
import type { Signal, Workspace } from '../workspace.ts';
import { keepAccount, lastAccount, type Account } from './keychain.ts';
import { openSession, type AppParts, type Session } from './openSession.ts';
import { serverAddress } from './serverAddress.ts';
import { userStores } from './userStores.ts';

export const CONNECTION_NEEDED = 'Connection needed for first sign-in';

const PATIENCE_MS = 2000;

export type KnownUser = Pick<Account, 'serverUrl' | 'email' | 'displayName'>;

export type GateState =
  | Readonly<{ phase: 'starting' }>
  | Readonly<{ phase: 'failed'; error: unknown }>
  | Readonly<{ phase: 'signed_out'; last: KnownUser | null; sessionEnded: boolean }>
  /** A session is cached. The server or the user's biometrics can confirm it. */
  | Readonly<{ phase: 'locked'; last: KnownUser; askingServer: boolean; canUnlock: boolean }>
  | Readonly<{ phase: 'open'; workspace: Workspace }>;

export type Credentials = Readonly<{ server: string; email: string; password: string }>;

/** Who may use the app right now. */
export type Gate = Readonly<{
  device: Device;
  state: Signal<GateState>;
  start(): Promise<void>;
  signIn(credentials: Credentials): Promise<void>;
  /** Offline entry. Resolves to whether the user was recognised. */
  unlock(): Promise<boolean>;
  /** Refused while any work is unsent. */
  signOut(): Promise<void>;
}>;

export function createGate(parts: AppParts): Gate {
  const { device, connect } = parts;
  const storeOf = userStores(device);
  const [state, setState] = createSignal<GateState>({ phase: 'starting' });
  let session: Session | null = null;

  function enter(confirmed: Session): void {
    if (session !== confirmed) return;
    confirmed.begin();
    setState({ phase: 'open', workspace: confirmed.workspace });
  }

  /** The database stays, with any unsent work, for the user's next sign-in. */
  async function leave(last: Account, sessionEnded: boolean): Promise<void> {
    session?.end();
    session = null;
    await keepAccount(device.secrets, { ...last, tokens: null });
    setState({ phase: 'signed_out', last, sessionEnded });
  }

  async function resume(account: Account | null): Promise<Session | null> {
    if (!account?.tokens) return null;
    const store = await storeOf(account);
    // iOS keeps secrets through a reinstall, which the database does not survive.
    if (!(await store.read((db) => getSetting(db, 'profile')))) return null;
    const { tokens } = account;
    return openSession(parts, store, { ...account, tokens }, () => leave(account, true));
  }

  /** Being "online" proves nothing on a hangar's Wi-Fi: only the server's answer opens the app. */
  async function askServer(): Promise<void> {
    const cached = session;
    const before = state.get();
    if (!cached || before.phase !== 'locked') return;
    const stopWaiting = (): void => {
      if (state.get() === before) setState({ ...before, askingServer: false });
    };
    // The answer still counts if it comes later, but the user can unlock meanwhile.
    const cancel = device.clock.after(
      before.canUnlock ? PATIENCE_MS : SIGN_IN_DEADLINE_MS,
      stopWaiting,
    );
    await cached.workspace.link.renew().then(() => enter(cached), stopWaiting);
    cancel();
  }

  async function start(): Promise<void> {
    try {
      const last = await lastAccount(device.secrets);
      session = await resume(last);
      if (!session) return setState({ phase: 'signed_out', last, sessionEnded: false });
      const canUnlock = (await device.biometrics.status()) === 'ready';
      const askingServer = device.network.current().online;
      setState({ phase: 'locked', last: session.account, askingServer, canUnlock });
      if (askingServer) await askServer();
    } catch (error) {
      setState({ phase: 'failed', error });
    }
  }

  async function signIn({ server, email, password }: Credentials): Promise<void> {
    const serverUrl = serverAddress(server, device.isDevelopment);
    const call = connect(serverUrl).signIn({ email: email.trim(), password });
    const reply = await verified(SessionReply, call).catch((error: unknown) => {
      const unanswered = error instanceof LinkFailure || isRefusal(error, 'server_fault');
      throw unanswered ? new Error(CONNECTION_NEEDED, { cause: error }) : error;
    });
    const { profile, organisations, sessionToken, refreshToken } = reply;
    const tokens = { sessionToken, refreshToken };
    const { id: userId, displayName } = profile;
    const account = { serverUrl, userId, email: profile.email, displayName, tokens };
    session?.end();
    const store = await storeOf(account);
    await store.write(async (db) => {
      await putSettings(db, { profile, organisations });
      // A sign-in names no epoch, so its revs must yield to whatever a pull brings.
      const permissions = reply.permissions.map((permission) => ({ ...permission, rev: 0 }));
      await putRecords(db, 'permission', permissions);
    });
    await keepAccount(device.secrets, account);
    session = await resume(account);
    if (session) enter(session);
  }

  async function unlock(): Promise<boolean> {
    const cached = session;
    if (!cached || !(await device.biometrics.unlock())) return false;
    enter(cached);
    return true;
  }

  async function signOut(): Promise<void> {
    if (!session) return;
    const { account, workspace } = session;
    await workspace.store.read(refuseUnsent);
    await leave(account, false);
    // Offline, the server's half of the session simply runs out.
    await workspace.link.signOut().catch(() => undefined);
  }

  device.network.onChange(({ online }) => void (online && askServer()));
  device.onForeground(() => void askServer());

  return { device, state, start, signIn, unlock, signOut };
}
