import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

import { getSetting, putSettings } from '../../db/repositories/settings.ts';
import { openStore, type Store } from '../../db/store.ts';
import type { Device } from '../device.ts';
import { installId, type Account } from './keychain.ts';

export type StoreOf = (account: Pick<Account, 'serverUrl' | 'userId'>) => Promise<Store>;

async function open(device: Device, name: string, userId: string): Promise<Store> {
  const connection = await device.openDatabase(name);
  return openStore(connection, userId).catch(async (error: unknown) => {
    await connection.close();
    throw error;
  });
}

/** One database for each user and server, opened once: a second handle can break the first. */
export function userStores(device: Device): StoreOf {
  const stores = new Map<string, Store>();
  return async ({ serverUrl, userId }) => {
    const name = `audit-${bytesToHex(sha256(utf8ToBytes(`${serverUrl} ${userId}`))).slice(0, 24)}.db`;
    const store = stores.get(name) ?? (await open(device, name, userId));
    stores.set(name, store);
    return store;
  };
}

export async function deviceIdOf(store: Store, device: Device): Promise<string> {
  const install = await installId(device);
  return store.write(async (db) => {
    const identity = await getSetting(db, 'identity');
    if (identity?.installId === install) return identity.deviceId;
    const deviceId = device.newId();
    await putSettings(db, { identity: { installId: install, deviceId } });
    return deviceId;
  });
}
