import { addEventListener, configure } from '@react-native-community/netinfo';

import type { Network } from '../application/device.ts';
import { networkState } from './networkState.ts';

export function watchNetwork(): Network {
  // Its probe would call a third party, and a ship's own server needs no internet.
  configure({ reachabilityShouldRun: () => false });
  return networkState({ online: true, unmetered: false }, (report) =>
    addEventListener(({ isConnected, type, details }) =>
      report({
        online: isConnected !== false,
        // Another phone's hotspot is Wi-Fi too, but an expensive one.
        unmetered: (type === 'wifi' || type === 'ethernet') && !details?.isConnectionExpensive,
      }),
    ),
  );
}
