export type Turns = <Result>(key: string, work: () => Promise<Result>) => Promise<Result>;

/** Work under one key runs one piece at a time, in the order in which it came. */
export function createTurns(): Turns {
  const last = new Map<string, Promise<unknown>>();
  return async (key, work) => {
    const turn = last.get(key)?.then(work, work) ?? work();
    last.set(key, turn);
    try {
      return await turn;
    } finally {
      if (last.get(key) === turn) last.delete(key);
    }
  };
}
