import type { LastSynced, Organisation, User } from '@audit/contracts';

import type { Reader, Writer } from '../store.ts';
import { topics } from '../topics.ts';

export type Settings = {
  profile: User | null;
  organisations: Organisation[];
  chosenOrgId: string | null;
  /** The device id belongs to one installation, so a database restored elsewhere gets its own. */
  identity: { installId: string; deviceId: string } | null;

  epoch: string | null;
  cursors: Record<string, string>;
  /** Every organisation has been pulled to its end at least once in this epoch. */
  caughtUp: boolean;
  auditIds: string[];
  /** Titles of audits that were taken away, to name the work that is left from them. */
  droppedAudits: Record<string, string>;
  submittedBeforeRestore: string[];
  /** Changes up to this place in the queue may have reached the server, so they cannot change. */
  sentThroughSeq: number;
  clockOffsetMs: number;
  lastSyncAt: string | null;
  teamLastSynced: LastSynced;
  /** The last finding number that this device gave, by audit. */
  findingCounts: Record<string, number>;
  /** Ids of the categories, departments and locations last chosen, the latest first. */
  recentTaxonomy: string[];
  /** The checklist item that the auditor was last at, and whether that screen was still open. */
  stoppedAt: { auditId: string; position: number; asList: boolean; open: boolean } | null;

  themeMode: 'system' | 'light' | 'dark';
  photoQuality: 'small' | 'standard' | 'high';
  photoUploads: 'always' | 'wifi' | 'paused';
};

const DEFAULTS: Readonly<Settings> = {
  profile: null,
  organisations: [],
  chosenOrgId: null,
  identity: null,
  epoch: null,
  cursors: {},
  caughtUp: false,
  auditIds: [],
  droppedAudits: {},
  submittedBeforeRestore: [],
  sentThroughSeq: 0,
  clockOffsetMs: 0,
  lastSyncAt: null,
  teamLastSynced: {},
  findingCounts: {},
  recentTaxonomy: [],
  stoppedAt: null,
  themeMode: 'system',
  photoQuality: 'standard',
  photoUploads: 'always',
};

export async function getSetting<Key extends keyof Settings>(
  db: Reader,
  key: Key,
): Promise<Settings[Key]> {
  db.watch(topics.setting(key));
  const [row] = await db.all<{ value: string }>('SELECT value FROM setting WHERE key = ?', [key]);
  return row ? JSON.parse(row.value) : DEFAULTS[key];
}

/** Only the values that differ are written, so that screens are not woken for nothing. */
export async function putSettings(db: Writer, values: Partial<Settings>): Promise<void> {
  const entries = Object.entries(values).map(([key, value]) => [key, JSON.stringify(value)]);
  const changed = await db.all<{ key: string }>(
    `INSERT INTO setting (key, value) SELECT value ->> 0, value ->> 1 FROM json_each(?) WHERE true
     ON CONFLICT (key) DO UPDATE SET value = excluded.value WHERE value != excluded.value
     RETURNING key`,
    [JSON.stringify(entries)],
  );
  db.touch(...changed.map(({ key }) => topics.setting(key)));
}

/** The device's time, corrected by the offset learnt at the last sync. */
export async function serverNow(db: Reader, deviceNow: number): Promise<number> {
  // The offset shifts a little at every sync, which is no reason to read again.
  return deviceNow + (await getSetting({ ...db, watch() {} }, 'clockOffsetMs'));
}
