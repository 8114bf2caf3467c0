import { abandonedPhotos, deletePhotoRows } from '../db/repositories/photos.ts';
import type { Store } from '../db/store.ts';
import type { SyncEngine } from '../sync/engine.ts';
import type { Link } from '../sync/link.ts';
import type { Device } from './device.ts';

export type { Reader } from '../db/store.ts';
export type { SyncProgress } from '../sync/context.ts';
export type { Signal } from '../sync/signal.ts';

/** One signed-in user's data and services. Every use case takes it first. */
export type Workspace = Readonly<{
  userId: string;
  deviceId: string;
  serverUrl: string;
  store: Store;
  link: Link;
  engine: SyncEngine;
  device: Device;
  newChangeId(): string;
}>;

/** Rows go first: a file with no row only wastes space, while a row with no file is an error. */
export async function sweepPhotos({ store, device }: Workspace): Promise<void> {
  const photos = await store.write(async (db) => {
    const abandoned = await abandonedPhotos(db);
    await deletePhotoRows(
      db,
      abandoned.map(({ id }) => id),
    );
    return abandoned;
  });
  for (const { fileName } of photos) await device.photos.remove(fileName);
}
