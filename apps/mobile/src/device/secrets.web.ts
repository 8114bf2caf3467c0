import type { Secrets } from '../application/device.ts';

export const secrets: Secrets = {
  get: async (key) => localStorage.getItem(`secret.${key}`),
  set: async (key, value) => localStorage.setItem(`secret.${key}`, value),
  remove: async (key) => localStorage.removeItem(`secret.${key}`),
};
