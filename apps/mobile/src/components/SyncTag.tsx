import type { SyncState } from '@audit/domain';
import type { ReactElement } from 'react';

import { SYNC_LOOKS } from './looks.ts';
import { Tag } from './Tag.tsx';

export function SyncTag({ state }: Readonly<{ state: SyncState }>): ReactElement {
  return <Tag {...SYNC_LOOKS[state]} plain={state === 'synced'} />;
}
