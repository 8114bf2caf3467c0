import type { Network } from '../application/device.ts';
import { networkState } from './networkState.ts';

const ONLINE = { online: true, unmetered: true };
const OFFLINE = { online: false, unmetered: false };

export function watchNetwork(): Network {
  // The page has just come from its server, even one on loopback that `navigator.onLine` ignores.
  return networkState(ONLINE, (report) => {
    window.addEventListener('online', () => report(ONLINE));
    window.addEventListener('offline', () => report(OFFLINE));
  });
}
