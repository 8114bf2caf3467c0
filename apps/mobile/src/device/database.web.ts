import type { SqlConnection } from '../application/device.ts';
import { openSqlite } from './sqlite.ts';

/** Long enough for a page that is being reloaded to let go. */
const LOCK_WAIT_MS = 2000;
/** expo-sqlite has a pool of six files in a browser, and a write needs one for its journal. */
const MOST_DATABASES = 5;
const NAMES_KEY = 'databases';

let holdsLock = false;

/** The files can be open in one tab only. The lock is held until that tab closes. */
function becomeOnlyTab(): Promise<void> {
  return new Promise((resolve, reject) => {
    navigator.locks
      .request('database', { signal: AbortSignal.timeout(LOCK_WAIT_MS) }, () => {
        holdsLock = true;
        resolve();
        return new Promise(() => undefined);
      })
      .catch(() => reject(new Error('The app is open in another tab. Close it and try again.')));
  });
}

function reserveFile(name: string): void {
  const names = new Set<string>(JSON.parse(localStorage.getItem(NAMES_KEY) ?? '[]')).add(name);
  if (names.size > MOST_DATABASES) {
    throw new Error(
      `This browser already holds the work of ${MOST_DATABASES} accounts. Use another browser profile.`,
    );
  }
  localStorage.setItem(NAMES_KEY, JSON.stringify([...names]));
}

export async function openDatabase(name: string): Promise<SqlConnection> {
  if (!isSecureContext) {
    throw new Error('A browser stores audits only for an https:// address. Open the app there.');
  }
  if (!holdsLock) await becomeOnlyTab();
  reserveFile(name);
  // Each page is one slow call into the browser's file system, so large pages make a download quick.
  return openSqlite(name, 'PRAGMA page_size = 32768; PRAGMA temp_store = MEMORY;');
}
