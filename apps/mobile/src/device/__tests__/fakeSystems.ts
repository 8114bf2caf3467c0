// A phone and a browser, each as far as the device layer touches it, over one real folder.
import Database from 'better-sqlite3';
import { IDBFactory } from 'fake-indexeddb';
import { resolveObjectURL } from 'node:buffer';
import { randomUUID } from 'node:crypto';
import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import type { Device } from '../../application/device.ts';
import { nodeSqlite } from '../../test-utils/nodeSqlite.ts';
import { fakeFileSystem } from './fakeFileSystem.ts';

/** Stands in for a JPEG, as JSON. Real pixels are checked in the browser journeys. */
export type Picture = { width: number; height: number; quality?: number; gps?: string };

export type FakeSystem = ReturnType<typeof fakeSystem>;

const DEVICE = join(__dirname, '..');

export function fakeSystem(kind: 'phone' | 'browser') {
  const root = mkdtempSync(join(tmpdir(), 'audit-device-'));
  const fileSystem = fakeFileSystem(root);
  const cache = join(root, 'cache');
  const stored = new Map<string, string>();
  const indexedDB = new IDBFactory();
  let events = new EventTarget();

  const system = {
    /** What reached the share sheet, the downloads folder or the printer. */
    offered: [] as { name: string; content: string | Promise<string> }[],
    library: null as { uri: string; exif?: object }[] | null,
    sensor: { present: true, enrolled: true, recognises: true },
    dismissesShare: false,
    otherTabOpen: false,
    keychainOptions: [] as unknown[],
    probesInternet: true,
    cached: () => readdirSync(cache),
    emit: (type: string, detail?: unknown) =>
      events.dispatchEvent(new CustomEvent(type, { detail })),
    setOnline(online: boolean) {
      system.emit(online ? 'online' : 'offline');
      const wifi = { type: 'wifi', isConnected: true, details: { isConnectionExpensive: false } };
      system.emit('netinfo', online ? wifi : { type: 'none', isConnected: false, details: null });
    },
    temporary(content: Picture | string) {
      const text = typeof content === 'string' ? content : JSON.stringify(content);
      if (kind === 'browser') return URL.createObjectURL(new Blob([text]));
      const path = join(cache, randomUUID());
      writeFileSync(path, text);
      return pathToFileURL(path).href;
    },
    async textAt(uri: string) {
      if (kind === 'phone') return readFileSync(fileURLToPath(uri), 'utf8');
      return resolveObjectURL(uri)!.text();
    },
    launch,
    remove: () => rmSync(root, { recursive: true, force: true }),
  };

  function listen(type: string, listener: (detail: unknown) => void) {
    const handler = (event: Event) => listener((event as CustomEvent).detail);
    events.addEventListener(type, handler);
    return { remove: () => events.removeEventListener(type, handler) };
  }

  const manipulate = (uri: string, bounds: { maxWidth: number; maxHeight: number }) => ({
    release() {},
    async renderAsync() {
      const source: Picture = JSON.parse(await system.textAt(uri));
      const scale = Math.min(1, bounds.maxWidth / source.width, bounds.maxHeight / source.height);
      const size = { width: source.width * scale, height: source.height * scale };
      return {
        release() {},
        async saveAsync({ compress, base64 }: { compress: number; base64: boolean }) {
          const saved = JSON.stringify({ ...size, quality: compress });
          return { ...size, uri: system.temporary(saved), base64: base64 ? btoa(saved) : null };
        },
      };
    },
  });

  const offer = async (name: string, uri: string) =>
    void system.offered.push({ name, content: system.textAt(uri) });

  const modules = {
    'expo-crypto': { randomUUID },
    'expo-file-system': fileSystem,
    'expo-haptics': { selectionAsync: () => Promise.reject(new Error('No vibrator')) },
    'expo-image-manipulator': { ImageManipulator: { manipulate }, SaveFormat: { JPEG: 'jpeg' } },
    'expo-image-picker': { launchImageLibraryAsync: async () => ({ assets: system.library }) },
    'expo-local-authentication': {
      hasHardwareAsync: async () => system.sensor.present,
      isEnrolledAsync: async () => system.sensor.enrolled,
      authenticateAsync: async () => ({ success: system.sensor.recognises }),
    },
    'expo-print': {
      printToFileAsync: async ({ html }: { html: string }) => ({ uri: system.temporary(html) }),
    },
    'expo-secure-store': {
      AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this device only',
      getItemAsync: async (key: string) => stored.get(key) ?? null,
      async setItemAsync(key: string, value: string, options: unknown) {
        system.keychainOptions.push(options);
        stored.set(key, value);
      },
      deleteItemAsync: async (key: string) => void stored.delete(key),
    },
    'expo-sharing': { shareAsync: (uri: string) => offer(basename(fileURLToPath(uri)), uri) },
    'expo-sqlite': {
      async openDatabaseAsync(name: string) {
        const database = new Database(join(root, name));
        const { script, run, all, close } = nodeSqlite(database);
        // Nothing but the device layer's own pragmas may make it durable.
        database.exec('PRAGMA synchronous = OFF; PRAGMA foreign_keys = OFF');
        return { execAsync: script, runAsync: run, getAllAsync: all, closeAsync: close };
      },
    },
    '@react-native-community/netinfo': {
      configure: (options: { reachabilityShouldRun(): boolean }) =>
        void (system.probesInternet = options.reachabilityShouldRun()),
      addEventListener: (listener: () => void) => listen('netinfo', listener).remove,
    },
    'react-native': {
      AppState: { addEventListener: (_: string, on: () => void) => listen('appstate', on) },
      Share: {
        dismissedAction: 'dismissedAction',
        share: async () => ({ action: system.dismissesShare ? 'dismissedAction' : 'sharedAction' }),
      },
    },
  };

  function element() {
    const self = {
      href: '',
      download: '',
      title: '',
      srcdoc: '',
      click: () => offer(self.download, self.href),
      contentWindow: {
        print: () => system.offered.push({ name: `${self.title}.pdf`, content: self.srcdoc }),
      },
      setAttribute() {},
      remove() {},
    };
    return self;
  }

  const browserGlobals = () => ({
    indexedDB,
    isSecureContext: true,
    location: { origin: 'https://audits.example.com' },
    window: events,
    document: {
      createElement: element,
      body: { append: (frame: { onload(): void }) => frame.onload() },
    },
    localStorage: {
      getItem: (key: string) => stored.get(key) ?? null,
      setItem: (key: string, value: string) => void stored.set(key, value),
      removeItem: (key: string) => void stored.delete(key),
    },
    navigator: {
      storage: { estimate: async () => ({ quota: 6e9, usage: 1e9 }) },
      locks: {
        request: (_name: string, _options: object, hold: () => Promise<never>) =>
          system.otherTabOpen ? Promise.reject(new DOMException('', 'TimeoutError')) : hold(),
      },
      async share() {
        if (system.dismissesShare) throw new DOMException('', 'AbortError');
      },
    },
  });

  /** Starts the app afresh, with the twins that Metro would choose. What was stored is still there. */
  function launch(): Device {
    jest.resetModules();
    events = new EventTarget();
    for (const [name, value] of Object.entries({ __DEV__: false, ...browserGlobals() })) {
      const present = kind === 'browser' || name === '__DEV__';
      Object.defineProperty(globalThis, name, {
        value: present ? value : undefined,
        configurable: true,
      });
    }
    for (const [name, fake] of Object.entries(modules)) jest.doMock(name, () => fake);
    for (const twin of readdirSync(DEVICE).filter((name) => name.endsWith('.web.ts'))) {
      const phoneFile = twin.replace('.web', '');
      const chosen = join(DEVICE, kind === 'browser' ? twin : phoneFile);
      jest.doMock(join(DEVICE, phoneFile), () => jest.requireActual(chosen));
    }
    return jest.requireActual('../index.ts').createDevice();
  }

  return system;
}
