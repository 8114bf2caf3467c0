import { authenticateAsync, hasHardwareAsync, isEnrolledAsync } from 'expo-local-authentication';

import type { Biometrics } from '../application/device.ts';

export const biometrics: Biometrics = {
  async status() {
    if (!(await hasHardwareAsync())) return 'unsupported';
    return (await isEnrolledAsync()) ? 'ready' : 'not_enrolled';
  },
  async unlock() {
    const { success } = await authenticateAsync({
      promptMessage: 'Unlock your audits',
      // A shared phone's passcode says nothing about who holds it.
      disableDeviceFallback: true,
      fallbackLabel: '',
    });
    return success;
  },
};
