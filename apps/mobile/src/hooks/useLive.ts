import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useMemo, useState } from 'react';

import type { Reader } from '../application/workspace.ts';
import { useWorkspace } from './services.ts';

export type Live<Value> = Readonly<{
  /** Undefined until the first read with these arguments has ended. */
  value: Value | undefined;
  /** The last value for any arguments, so that a search keeps its list while the user types. */
  latest: Value | undefined;
  error: unknown;
  retry(): void;
}>;

type Outcome<Value> = Readonly<{ request: object; value?: Value; error?: unknown }>;

/**
 * Runs a read model, and runs it again whenever a commit touches what it read. `read` is a
 * module-level function and its arguments are plain JSON values. A covered screen waits its turn.
 */
export function useLive<Value, Args extends readonly unknown[]>(
  read: (db: Reader, ...args: Args) => Promise<Value>,
  ...args: Args
): Live<Value> {
  const { store } = useWorkspace();
  const navigation = useContext(NavigationContext);
  const [attempt, setAttempt] = useState(0);
  const [outcome, setOutcome] = useState<Outcome<Value>>();
  // An object, because an array would turn an undefined argument into null.
  const key = JSON.stringify({ ...args, length: args.length });
  const request = useMemo(() => ({ store, read, key, attempt }), [store, read, key, attempt]);

  useEffect(() => {
    const values = Array.from(JSON.parse(request.key)) as unknown as Args;
    let stop: (() => void) | undefined;
    function start(): void {
      stop ??= request.store.observe((db) => request.read(db, ...values), {
        onValue(value) {
          setOutcome({ request, value });
          // A screen that was opened beneath another gets no blur event.
          if (navigation?.isFocused() === false) pause();
        },
        onError: (error) => setOutcome({ request, error }),
      });
    }
    function pause(): void {
      stop?.();
      stop = undefined;
    }
    start();
    const listeners = [
      navigation?.addListener('focus', start),
      navigation?.addListener('blur', pause),
    ];
    return () => {
      pause();
      for (const remove of listeners) remove?.();
    };
  }, [request, navigation]);

  const current = outcome?.request === request ? outcome : undefined;
  return {
    value: current?.value,
    latest: outcome?.value,
    error: current?.error,
    retry: () => setAttempt((count) => count + 1),
  };
}
