import { photoPath, type PhotoNote } from '@audit/contracts';

import { insertPhoto, photosById } from '../../db/repositories/photos.ts';
import { getSetting, type Settings } from '../../db/repositories/settings.ts';
import type { PhotoSizing, Shot } from '../device.ts';
import type { Workspace } from '../workspace.ts';
import { timeOfEdit } from './queueing.ts';

export const PHOTO_SIZINGS: Readonly<Record<Settings['photoQuality'], PhotoSizing>> = {
  small: { longEdge: 1024, quality: 0.6 },
  standard: { longEdge: 1600, quality: 0.7 },
  high: { longEdge: 2400, quality: 0.85 },
};

/** Stores a shot for a record to name. It is sent only once a saved record does. */
export async function keepPhoto(
  workspace: Workspace,
  auditId: string,
  shot: Shot,
): Promise<PhotoNote> {
  const { store, device } = workspace;
  const id = device.newId();
  const fileName = `${id}.jpg`;
  const quality = await store.read((db) => getSetting(db, 'photoQuality'));
  const size = await device.photos.keep(shot, fileName, PHOTO_SIZINGS[quality]);
  return store.write(async (db) => {
    await insertPhoto(db, { id, auditId, fileName, remotePath: null, ...size, status: 'loose' });
    return { id, takenAt: shot.takenAt ?? (await timeOfEdit(workspace, db)), caption: '' };
  });
}

/**
 * The name of a photo's file on this device. One that only the server has is fetched, and stays.
 * Null when it was never sent and its file is gone.
 */
export async function photoFile(
  { store, device, link }: Workspace,
  auditId: string,
  id: string,
): Promise<string | null> {
  const [known] = await store.read((db) => photosById(db, [id]));
  if (known && (await device.photos.displayUri(known.fileName))) return known.fileName;
  if (known && !known.remotePath) return null;
  const jpeg = await link.downloadPhoto(id);
  // Another device chose the id, so it is not trusted as a file name.
  const fileName = known?.fileName ?? `${device.newId()}.jpg`;
  await device.photos.write(fileName, jpeg);
  const photo = { id, auditId, fileName, remotePath: photoPath(id), bytes: jpeg.length };
  await store.write((db) =>
    insertPhoto(db, { ...photo, width: null, height: null, status: 'uploaded' }),
  );
  return fileName;
}

const lookups = new WeakMap<Workspace['store'], Map<string, Promise<string | null>>>();

/** An address to show a photo at. A thumbnail and the viewer that ask at once share one fetch. */
export function photoUri(
  workspace: Workspace,
  auditId: string,
  id: string,
): Promise<string | null> {
  const running = lookups.get(workspace.store) ?? new Map<string, Promise<string | null>>();
  const lookup =
    running.get(id) ??
    photoFile(workspace, auditId, id)
      .then((name) => name && workspace.device.photos.displayUri(name))
      .finally(() => running.delete(id));
  lookups.set(workspace.store, running.set(id, lookup));
  return lookup;
}
