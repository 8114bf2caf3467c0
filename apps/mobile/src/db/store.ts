import type { SqlConnection } from './connection.ts';
import { migrate } from './migrations.ts';
import { inTransaction } from './transaction.ts';

/** A read names the topics that it depends on, and is repeated when a commit touches one. */
export type Reader = Readonly<{
  /** Whose database this is. */
  userId: string;
  all: SqlConnection['all'];
  watch(...topics: string[]): void;
}>;

export type Writer = Reader &
  Readonly<{ run: SqlConnection['run']; touch(...topics: string[]): void }>;

export type Observer<Value> = Readonly<{
  onValue(value: Value): void;
  onError(error: unknown): void;
}>;

export type Store = Readonly<{
  read<Value>(work: (db: Reader) => Promise<Value>): Promise<Value>;
  /** One transaction. `work` must not call the store again: that call would wait for it. */
  write<Value>(work: (db: Writer) => Promise<Value>): Promise<Value>;
  /** Reads now and after every commit that touches what was read, until it is stopped. */
  observe<Value>(work: (db: Reader) => Promise<Value>, observer: Observer<Value>): () => void;
  onCommit(listener: (topics: ReadonlySet<string>) => void): () => void;
  close(): Promise<void>;
}>;

export async function openStore(connection: SqlConnection, userId: string): Promise<Store> {
  await migrate(connection);
  const listeners = new Set<(topics: ReadonlySet<string>) => void>();
  const reader: Reader = { userId, all: (sql, values) => connection.all(sql, values), watch() {} };

  // Reads wait their turn too: on one connection they would see a transaction's unfinished work.
  let last: Promise<unknown> = Promise.resolve();
  function inTurn<Value>(work: () => Promise<Value>): Promise<Value> {
    const result = last.then(work);
    last = result.catch(() => undefined);
    return result;
  }

  function onCommit(listener: (topics: ReadonlySet<string>) => void): () => void {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  }

  function write<Value>(work: (db: Writer) => Promise<Value>): Promise<Value> {
    return inTurn(async () => {
      const touched = new Set<string>();
      const value = await inTransaction(connection, () =>
        work({
          ...reader,
          run: (sql, values) => connection.run(sql, values),
          touch: (...topics) => topics.forEach((topic) => touched.add(topic)),
        }),
      );
      if (touched.size > 0) for (const listener of [...listeners]) listener(touched);
      return value;
    });
  }

  function observe<Value>(
    work: (db: Reader) => Promise<Value>,
    observer: Observer<Value>,
  ): () => void {
    const watched = new Set<string>();
    let waiting = false;
    let stopped = false;
    function readAgain(): void {
      if (waiting) return;
      waiting = true;
      inTurn(async () => {
        waiting = false;
        if (stopped) return;
        watched.clear();
        const watch: Reader['watch'] = (...topics) => topics.forEach((topic) => watched.add(topic));
        const value = await work({ ...reader, watch });
        if (!stopped) observer.onValue(value);
      }).catch((error: unknown) => stopped || observer.onError(error));
    }
    const stopListening = onCommit((topics) => {
      if ([...topics].some((topic) => watched.has(topic))) readAgain();
    });
    readAgain();
    return () => {
      stopped = true;
      stopListening();
    };
  }

  return {
    read: (work) => inTurn(() => work(reader)),
    write,
    observe,
    onCommit,
    close: () => inTurn(() => connection.close()),
  };
}
