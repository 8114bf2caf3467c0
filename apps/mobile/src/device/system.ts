import { Paths } from 'expo-file-system';
import { selectionAsync } from 'expo-haptics';
import { Linking } from 'react-native';

import type { Device } from '../application/device.ts';

export function system(): Pick<
  Device,
  'freeBytes' | 'openSystemSettings' | 'confirmTap' | 'defaultServerUrl'
> {
  return {
    freeBytes: async () => Paths.availableDiskSpace ?? null,
    openSystemSettings: () => Linking.openSettings(),
    // A missed tick is no reason to trouble the auditor.
    confirmTap: () => void selectionAsync().catch(() => undefined),
    defaultServerUrl: process.env.EXPO_PUBLIC_SERVER_URL ?? '',
  };
}
