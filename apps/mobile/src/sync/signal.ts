import type { Unsubscribe } from './ports.ts';

/** A value that lives in memory, in the shape that React's `useSyncExternalStore` reads. */
export type Signal<Value> = Readonly<{
  get(): Value;
  subscribe(listener: () => void): Unsubscribe;
}>;

export function createSignal<Value>(initial: Value): [Signal<Value>, (next: Value) => void] {
  let value = initial;
  const listeners = new Set<() => void>();
  const signal: Signal<Value> = {
    get: () => value,
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
  function set(next: Value): void {
    value = next;
    for (const listener of [...listeners]) listener();
  }
  return [signal, set];
}
