import type { Biometrics } from '../application/device.ts';

export const biometrics: Biometrics = {
  status: async () => 'unsupported',
  unlock: async () => false,
};
