import { topics } from '../db/topics.ts';
import type { SyncContext } from './context.ts';
import type { SyncEngine } from './engine.ts';
import type { Unsubscribe } from './ports.ts';

/** Work reaches the team and the server soon, without a request for every tap. */
const AFTER_EDIT_MS = 20_000;

/** Starts the syncs that nobody asks for. Retries and the ten-minute round are the engine's. */
export function syncAutomatically(
  engine: SyncEngine,
  { store, clock, network }: SyncContext,
  onForeground: (listener: () => void) => Unsubscribe,
): Unsubscribe {
  let cancelAfterEdit: Unsubscribe | null = null;
  let before = network.current();

  function syncIfOnline(): void {
    if (network.current().online) void engine.sync();
  }

  const subscriptions = [
    onForeground(syncIfOnline),
    network.onChange((now) => {
      const better = (now.online && !before.online) || (now.unmetered && !before.unmetered);
      before = now;
      if (better) syncIfOnline();
    }),
    store.onCommit((touched) => {
      if (touched.has(topics.setting('photoUploads'))) syncIfOnline();
      if (!touched.has(topics.edits)) return;
      cancelAfterEdit ??= clock.after(AFTER_EDIT_MS, () => {
        cancelAfterEdit = null;
        if (engine.status.get().retryAt === null) syncIfOnline();
      });
    }),
  ];
  syncIfOnline();

  return () => {
    cancelAfterEdit?.();
    for (const unsubscribe of subscriptions) unsubscribe();
  };
}
