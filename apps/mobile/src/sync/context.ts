import { LinkFailure, Refusal } from '@audit/contracts';

import { serverNow } from '../db/repositories/settings.ts';
import type { Reader, Store } from '../db/store.ts';
import type { Link } from './link.ts';
import type { Clock, Network, PhotoFiles } from './ports.ts';

export type SyncContext = Readonly<{
  store: Store;
  link: Link;
  deviceId: string;
  clock: Clock;
  network: Network;
  photos: PhotoFiles;
}>;

/** How far one step of a sync has come. The total is null where only the server knows it. */
export type SyncProgress = Readonly<{
  step: 'changes' | 'records' | 'photos';
  done: number;
  total: number | null;
}>;

export type ReportProgress = (progress: SyncProgress) => void;

export async function timeNow(db: Reader, clock: Clock, shiftMs = 0): Promise<string> {
  return new Date((await serverNow(db, clock.now())) + shiftMs).toISOString();
}

/** Time offline, a session that ended and a restored server are no fault of the change. */
export function costsAttempt(error: unknown, network: Network): error is Refusal | LinkFailure {
  if (error instanceof LinkFailure) return network.current().online;
  return error instanceof Refusal && error.status !== 401 && error.code !== 'epoch_changed';
}
