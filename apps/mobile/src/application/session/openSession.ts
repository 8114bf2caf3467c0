import type { ServerCalls } from '@audit/contracts';

import type { Store } from '../../db/store.ts';
import { createSyncEngine, type SyncEngine } from '../../sync/engine.ts';
import { createLink, type Tokens } from '../../sync/link.ts';
import { forgetOldChanges } from '../../sync/restore.ts';
import { syncAutomatically } from '../../sync/schedule.ts';
import type { Device, Unsubscribe } from '../device.ts';
import { sweepPhotos, type Workspace } from '../workspace.ts';
import { keepAccount, type Account } from './keychain.ts';
import { deviceIdOf } from './userStores.ts';

export type AppParts = Readonly<{
  device: Device;
  connect(serverUrl: string): ServerCalls;
  /** Changes in one push, where that should be fewer than the server takes. */
  largestBatch?: number;
}>;

export type Session = Readonly<{
  account: Account;
  workspace: Workspace;
  /** Starts syncing. Until then the session only waits for its user to be let in. */
  begin(): void;
  /** No new work starts and no token is stored after this. */
  end(): void;
}>;

/** A database's last sync may outlive its session, and must end before the next one's begins. */
const lastEngines = new WeakMap<Store, SyncEngine>();

/** Ids that share a random start compress to a few bytes each, on the way up and in the reply. */
function countingFrom(start: string): () => string {
  let count = 0;
  return () => `${start}.${String((count += 1)).padStart(4, '0')}`;
}

export async function openSession(
  { device, connect, largestBatch }: AppParts,
  store: Store,
  account: Account & Readonly<{ tokens: Tokens }>,
  onRefused: () => Promise<void>,
): Promise<Session> {
  const { serverUrl, userId } = account;
  await lastEngines.get(store)?.stop();
  let ended = false;
  let stopSyncing: Unsubscribe | undefined;
  const link = createLink(connect(serverUrl), account.tokens, {
    keep: async (tokens) =>
      ended ? undefined : keepAccount(device.secrets, { ...account, tokens }),
    onEnded: async () => (ended ? undefined : onRefused()),
  });
  const deviceId = await deviceIdOf(store, device);
  const { clock, network, photos } = device;
  const context = { store, link, deviceId, clock, network, photos };
  const engine = createSyncEngine(context, largestBatch);
  lastEngines.set(store, engine);
  const newChangeId = countingFrom(device.newId());
  const workspace = { userId, deviceId, serverUrl, store, link, engine, device, newChangeId };
  // Housekeeping must not keep anyone from their work, on a full disk least of all.
  await Promise.allSettled([store.write(forgetOldChanges), sweepPhotos(workspace)]);
  return {
    account,
    workspace,
    begin() {
      stopSyncing ??= syncAutomatically(engine, context, device.onForeground);
    },
    end() {
      ended = true;
      stopSyncing?.();
      void engine.stop();
    },
  };
}
