import { Directory, File, Paths } from 'expo-file-system';

import type { PhotoFiles, Photos } from '../application/device.ts';

export type PhotoStore = PhotoFiles &
  Pick<Photos, 'displayUri'> &
  Readonly<{
    /** Takes over a temporary picture as `name`, and gives its size in bytes. */
    adopt(uri: string, name: string): Promise<number>;
    /** Frees a temporary picture. One that is not the app's own is left alone. */
    discard(uri: string): void;
  }>;

// Looked up each time, and never stored: an update may move the documents folder.
const folder = (): Directory => new Directory(Paths.document, 'photos');

function stored(name: string): File | null {
  const file = new File(folder(), name);
  return file.exists ? file : null;
}

async function adopt(uri: string, name: string): Promise<number> {
  folder().create({ idempotent: true });
  const destination = new File(folder(), name);
  await new File(uri).move(destination, { overwrite: true });
  return destination.size;
}

export const photoStore: PhotoStore = {
  read: async (name) => (await stored(name)?.bytes()) ?? null,
  // Written aside and then moved, so that a kill never leaves half a photo under its name.
  async write(name, jpeg) {
    const partial = new File(Paths.cache, name);
    await partial.write(jpeg);
    await adopt(partial.uri, name);
  },
  remove: async (name) => stored(name)?.delete(),
  displayUri: async (name) => stored(name)?.uri ?? null,
  adopt,
  discard(uri) {
    const file = uri.startsWith(Paths.cache.uri) ? new File(uri) : null;
    if (file?.exists) file.delete();
  },
};
