import type { Clock } from '../sync/ports.ts';

export type ManualClock = Clock & {
  /** Lets time pass, running each timer that falls due. */
  advance(ms: number): void;
  /** The user sets the clock; timers are not affected. */
  jumpTo(time: string | number): void;
  clearTimers(): void;
};

export function manualClock(start = Date.now()): ManualClock {
  let now = start;
  const timers = new Set<{ left: number; run: () => void }>();
  return {
    now: () => now,
    after(ms, run) {
      const timer = { left: ms, run };
      timers.add(timer);
      return () => void timers.delete(timer);
    },
    advance(ms) {
      now += ms;
      for (const timer of [...timers]) {
        timer.left -= ms;
        if (timer.left <= 0 && timers.delete(timer)) timer.run();
      }
    },
    jumpTo: (time) => void (now = new Date(time).getTime()),
    clearTimers: () => timers.clear(),
  };
}
