import type { User } from '@audit/contracts';

import { allDownloads, heldEditions } from '../db/repositories/downloads.ts';
import { serverCopies } from '../db/repositories/records.ts';
import { getSetting } from '../db/repositories/settings.ts';
import { photoBytesByAudit } from '../db/repositories/storage.ts';
import { preferences, type Preferences } from './preferences.ts';
import { describeUnsent, unsentWork } from './sync/unsentWork.ts';
import type { Reader } from './workspace.ts';

/** `unsent` is in words, and empty when there is nothing. */
export type DownloadedAudit = Readonly<{
  id: string;
  title: string;
  bytes: number;
  unsent: string;
}>;

export type SettingsView = Readonly<{
  profile: User | null;
  preferences: Preferences;
  organisationCount: number;
  unsent: string;
  cacheBytes: number;
  downloads: readonly DownloadedAudit[];
}>;

const sum = (sizes: Iterable<number>): number =>
  [...sizes].reduce((total, bytes) => total + bytes, 0);

export async function settingsView(db: Reader): Promise<SettingsView> {
  const { changes, photos } = await unsentWork(db);
  const photoBytes = await photoBytesByAudit(db);
  const audits = new Map((await serverCopies(db, 'audit')).map((audit) => [audit.id, audit]));
  const downloads = await allDownloads(db);
  const stored = [...downloads, ...(await heldEditions(db))].map(({ bytes }) => bytes);
  return {
    profile: await getSetting(db, 'profile'),
    preferences: await preferences(db),
    organisationCount: (await getSetting(db, 'organisations')).length,
    unsent: describeUnsent({ changes, photos }),
    cacheBytes: sum(stored) + sum(photoBytes.values()),
    downloads: downloads.map(({ auditId: id, checklistTitle, bytes }) => {
      const { title = checklistTitle, editions = [] } = audits.get(id) ?? {};
      return {
        id,
        title,
        bytes: bytes + sum(editions.map((edition) => edition.bytes)) + (photoBytes.get(id) ?? 0),
        unsent: describeUnsent({
          changes: changes.filter(({ parentId }) => parentId === id),
          photos: photos.filter(({ auditId }) => auditId === id),
        }),
      };
    }),
  };
}
