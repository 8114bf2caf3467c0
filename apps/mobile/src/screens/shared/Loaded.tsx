import type { ReactNode } from 'react';

import { messageOf } from '../../application/messages.ts';
import { ErrorState, LoadingState } from '../../components/States.tsx';
import type { Live } from '../../hooks/useLive.ts';

type Props<Value> = Readonly<{ live: Live<Value>; children?: (value: Value) => ReactNode }>;

/** A live read's loading and error states, and its value once there is one. */
export function Loaded<Value>({ live, children }: Props<Value>): ReactNode {
  if (live.error) return <ErrorState message={messageOf(live.error)} onRetry={live.retry} />;
  return live.value === undefined ? <LoadingState /> : children?.(live.value);
}
