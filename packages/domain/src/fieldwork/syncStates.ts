export type SyncState = 'synced' | 'pending' | 'conflict' | 'error';

/** After this many failed attempts a change shows as an error, though it is still tried. */
export const ATTEMPTS_BEFORE_ERROR = 5;

const RETRY_DELAYS_MS = [30_000, 120_000] as const;
export const SYNC_INTERVAL_MS = 600_000;

export function retryDelayMs(failures: number): number {
  return RETRY_DELAYS_MS[failures - 1] ?? SYNC_INTERVAL_MS;
}

/** A change or a photo on its way to the server. */
export type Outgoing = Readonly<{
  status: 'loose' | 'queued' | 'conflict' | 'refused' | 'missing' | 'uploaded';
  attempts: number;
}>;

/** The state that most needs the auditor's attention. */
export function syncStateOf(outgoing: readonly Outgoing[]): SyncState {
  const failed = ({ status, attempts }: Outgoing): boolean =>
    status === 'refused' ||
    status === 'missing' ||
    (status === 'queued' && attempts >= ATTEMPTS_BEFORE_ERROR);
  if (outgoing.some(({ status }) => status === 'conflict')) return 'conflict';
  if (outgoing.some(failed)) return 'error';
  return outgoing.some(({ status }) => status === 'queued') ? 'pending' : 'synced';
}
