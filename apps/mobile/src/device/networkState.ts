import type { Network, NetworkState } from '../application/device.ts';

/** Holds what the system last reported, and tells listeners only of a real change. */
export function networkState(
  initial: NetworkState,
  subscribe: (report: (state: NetworkState) => void) => void,
): Network {
  const listeners = new Set<(state: NetworkState) => void>();
  let current = initial;
  subscribe((state) => {
    if (state.online === current.online && state.unmetered === current.unmetered) return;
    current = state;
    for (const listener of [...listeners]) listener(state);
  });
  return {
    current: () => current,
    onChange(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
