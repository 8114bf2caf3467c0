import type { system as phoneSystem } from './system.ts';

export const system: typeof phoneSystem = () => ({
  async freeBytes() {
    const { quota, usage = 0 } = await navigator.storage.estimate();
    return quota === undefined ? null : quota - usage;
  },
  openSystemSettings: null,
  confirmTap: () => undefined,
  defaultServerUrl: location.origin,
});
