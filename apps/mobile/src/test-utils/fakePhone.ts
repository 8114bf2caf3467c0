import { LinkFailure } from '@audit/contracts';
import Database from 'better-sqlite3';
import { randomUUID } from 'node:crypto';

import type { Device, NetworkState, Shot, SqlConnection } from '../application/device.ts';
import { manualClock } from './manualClock.ts';
import { nodeSqlite } from './nodeSqlite.ts';

/** The smallest thing that passes for a JPEG, with the shot's address inside to tell them apart. */
export function fakeJpeg(content: string): Uint8Array {
  return Uint8Array.from([0xff, 0xd8, 0xff, 0xe0, ...Buffer.from(content), 0xff, 0xd9]);
}

export type FakePhone = ReturnType<typeof fakePhone>;

/** A phone in memory, with a real SQLite. What it stores outlives `kill()`; nothing else does. */
export function fakePhone(options: { newId?: () => string; now?: number } = {}) {
  const clock = manualClock(options.now);
  const networkListeners = new Set<(state: NetworkState) => void>();
  const foregroundListeners = new Set<() => void>();
  let network: NetworkState = { online: true, unmetered: true };
  let life = { killed: false };

  const phone = {
    clock,
    databases: new Map<string, Database.Database>(),
    secrets: new Map<string, string>(),
    files: new Map<string, Uint8Array>(),
    shared: [] as { kind: 'text' | 'file' | 'pdf'; name: string; content: string }[],
    biometrics: 'ready' as 'ready' | 'not_enrolled' | 'unsupported',
    recognisesUser: true,
    freeBytes: 8e9,
    library: [] as readonly Shot[] | 'denied',
    settingsOpened: 0,
    /** Runs before every SQL statement, to fill the disk or kill the app at that very point. */
    beforeSql: (() => undefined) as (sql: string) => void,
    network: () => network,
    setNetwork(state: Partial<NetworkState>) {
      network = { ...network, ...state };
      for (const listener of [...networkListeners]) listener(network);
    },
    foreground: () => [...foregroundListeners].forEach((listener) => listener()),
    /** The running app loses its timers, its listeners and any open transaction. */
    kill() {
      life.killed = true;
      life = { killed: false };
      clock.clearTimers();
      networkListeners.clear();
      foregroundListeners.clear();
      for (const database of phone.databases.values()) {
        if (database.inTransaction) database.exec('ROLLBACK');
      }
    },
    device,
  };

  function listen<Listener>(listeners: Set<Listener>, listener: Listener) {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  }

  /** The device as one run of the app sees it. Once that run is killed, it can store nothing. */
  function device(): Device {
    const mine = life;
    function whileAlive<Args extends unknown[], Result>(call: (...args: Args) => Result) {
      return async (...args: Args): Promise<Awaited<Result>> => {
        if (mine.killed) throw new Error('The app was killed.');
        return await call(...args);
      };
    }
    function watched<Args extends [string, ...unknown[]], Result>(call: (...args: Args) => Result) {
      const guarded = whileAlive(call);
      return whileAlive((...args: Args) => (phone.beforeSql(args[0]), guarded(...args)));
    }
    const share = async (kind: 'text' | 'file' | 'pdf', name: string, content: string) =>
      void phone.shared.push({ kind, name, content });

    return {
      async openDatabase(name) {
        if (!phone.databases.has(name)) phone.databases.set(name, new Database(':memory:'));
        const { script, run, all } = nodeSqlite(phone.databases.get(name));
        const close = async () => undefined;
        return {
          script: watched(script),
          run: watched(run),
          all: watched(all),
          close,
        } as SqlConnection;
      },
      secrets: {
        get: async (key) => phone.secrets.get(key) ?? null,
        set: whileAlive((key: string, value: string) => void phone.secrets.set(key, value)),
        remove: whileAlive((key: string) => void phone.secrets.delete(key)),
      },
      biometrics: {
        status: async () => phone.biometrics,
        unlock: async () => phone.biometrics === 'ready' && phone.recognisesUser,
      },
      network: {
        current: () => network,
        onChange: (listener) => listen(networkListeners, listener),
      },
      clock: { now: clock.now, after: (ms, run) => clock.after(ms, () => mine.killed || run()) },
      photos: {
        read: async (name) => phone.files.get(name) ?? null,
        write: whileAlive((name: string, jpeg: Uint8Array) => void phone.files.set(name, jpeg)),
        remove: whileAlive((name: string) => void phone.files.delete(name)),
        keep: whileAlive((shot: Shot, name: string, { longEdge }: { longEdge: number }) => {
          const jpeg = fakeJpeg(shot.uri);
          phone.files.set(name, jpeg);
          return { width: longEdge, height: longEdge * 0.75, bytes: jpeg.length };
        }),
        displayUri: async (name) => (phone.files.has(name) ? `file:///documents/${name}` : null),
        async inline(name) {
          const jpeg = phone.files.get(name);
          return jpeg ? `data:image/jpeg;base64,${Buffer.from(jpeg).toString('base64')}` : null;
        },
        pickFromLibrary: async (limit) =>
          phone.library === 'denied' ? 'denied' : phone.library.slice(0, limit),
      },
      sharing: {
        text: async (text) => (await share('text', '', text), 'shared'),
        async file(name, _mimeType, parts) {
          let content = '';
          for await (const part of parts) content += part;
          await share('file', name, content);
        },
        pdf: (name, html) => share('pdf', name, html),
      },
      sendHttp: () => Promise.reject(new LinkFailure('unreachable')),
      newId: options.newId ?? randomUUID,
      freeBytes: async () => phone.freeBytes,
      onForeground: (listener) => listen(foregroundListeners, listener),
      openSystemSettings: async () => void (phone.settingsOpened += 1),
      confirmTap: () => undefined,
      defaultServerUrl: 'https://audits.example.com',
      isDevelopment: false,
    };
  }

  return phone;
}
