import { getSetting, putSettings, type Settings } from '../db/repositories/settings.ts';
import type { Reader, Workspace } from './workspace.ts';

export type Preferences = Pick<Settings, 'themeMode' | 'photoQuality' | 'photoUploads'>;

export async function preferences(db: Reader): Promise<Preferences> {
  return {
    themeMode: await getSetting(db, 'themeMode'),
    photoQuality: await getSetting(db, 'photoQuality'),
    photoUploads: await getSetting(db, 'photoUploads'),
  };
}

export function setPreferences({ store }: Workspace, values: Partial<Preferences>): Promise<void> {
  return store.write((db) => putSettings(db, values));
}
