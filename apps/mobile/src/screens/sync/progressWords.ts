import { counted } from '@audit/domain';

import type { SyncProgress } from '../../application/workspace.ts';

export function progressWords({ step, done, total }: SyncProgress): string {
  if (step === 'records')
    return done > 0 ? `Received ${counted(done, 'record')}` : 'Checking for news';
  if (total === null) return 'Contacting the server';
  return `Sent ${done.toLocaleString('en-US')} of ${counted(total, step === 'photos' ? 'photo' : 'change')}`;
}
