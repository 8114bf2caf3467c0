import { retryDelayMs, SYNC_INTERVAL_MS } from '@audit/domain';

import { createBatchSize } from './batchSize.ts';
import type { SyncContext, SyncProgress } from './context.ts';
import { isRefusal } from './link.ts';
import type { Unsubscribe } from './ports.ts';
import { pullRecords } from './pull.ts';
import { pushChanges } from './push.ts';
import { startNewEpoch } from './restore.ts';
import { createSignal, type Signal } from './signal.ts';
import { uploadPhotos } from './uploadPhotos.ts';

export type SyncStatus = Readonly<{
  /** Null between syncs. */
  progress: SyncProgress | null;
  /** Why the last sync stopped short. */
  failure: Error | null;
  /** By the device's clock. */
  retryAt: number | null;
}>;

export type SyncEngine = Readonly<{
  status: Signal<SyncStatus>;
  /**
   * Always tries, whatever the system says of the connection. It resolves, with the failure if
   * there was one, once a sync that began after this call has ended.
   */
  sync(options?: Readonly<{ heldPhotosToo?: boolean }>): Promise<Error | null>;
  /** No further sync starts; resolves when the one under way has ended. */
  stop(): Promise<void>;
}>;

export function createSyncEngine(context: SyncContext, largestBatch?: number): SyncEngine {
  const { store, clock, network } = context;
  const [status, setStatus] = createSignal<SyncStatus>({
    progress: null,
    failure: null,
    retryAt: null,
  });
  const batchSize = createBatchSize(largestBatch);
  let running: Promise<Error | null> | null = null;
  let wanted = false;
  let heldPhotosToo = false;
  let stopped = false;
  let failures = 0;
  let cancelTimer: Unsubscribe | undefined;

  function report(progress: SyncProgress): void {
    // A link that drops often but moves some work each time keeps the shortest retry.
    if (progress.done > 0) failures = 0;
    setStatus({ ...status.get(), progress, retryAt: null });
  }

  async function exchangeText(): Promise<void> {
    do await pushChanges(context, batchSize, report);
    while (await pullRecords(context, report));
  }

  async function syncOnce(): Promise<void> {
    await exchangeText().catch(async (error: unknown) => {
      if (!isRefusal(error, 'epoch_changed')) throw error;
      await store.write(startNewEpoch);
      await exchangeText();
    });
    const givesWay = (): boolean => wanted || stopped;
    await uploadPhotos(context, report, { evenIfHeld: heldPhotosToo, givesWay });
  }

  function planNext(failure: Error | null): void {
    const retrying = failure !== null && network.current().online;
    failures = retrying ? failures + 1 : 0;
    const delay = retrying ? retryDelayMs(failures) : SYNC_INTERVAL_MS;
    // Offline there is nothing to wait for: the connection's return starts the next sync.
    if (!stopped) cancelTimer = clock.after(delay, () => void (network.current().online && sync()));
    setStatus({ progress: null, failure, retryAt: retrying ? clock.now() + delay : null });
  }

  async function run(): Promise<Error | null> {
    cancelTimer?.();
    let failure: Error | null;
    do {
      wanted = false;
      failure = await syncOnce().then(
        () => null,
        (error: Error) => error,
      );
    } while (wanted && !stopped);
    running = null;
    heldPhotosToo = false;
    planNext(failure);
    return failure;
  }

  function sync(options: Parameters<SyncEngine['sync']>[0] = {}): Promise<Error | null> {
    if (stopped) return Promise.resolve(new Error('You are signed out.'));
    wanted = true;
    heldPhotosToo ||= options.heldPhotosToo ?? false;
    if (!running) {
      running = run();
      report({ step: 'changes', done: 0, total: null });
    }
    return running;
  }

  return {
    status,
    sync,
    async stop() {
      stopped = true;
      cancelTimer?.();
      await running;
    },
  };
}
