import { localDay } from '@audit/domain';
import { useSyncExternalStore } from 'react';

import { useGate } from './services.ts';

/** The device's calendar day, read again at every render and when the app comes back. */
export function useToday(): string {
  const { device } = useGate();
  return useSyncExternalStore(device.onForeground, () => localDay(device.clock.now()));
}
