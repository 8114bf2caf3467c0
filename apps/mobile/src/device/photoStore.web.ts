import { createStore, del, get, set } from 'idb-keyval';

import type { PhotoStore } from './photoStore.ts';

const files = createStore('photos', 'files');
/** One address a photo, so that showing it again costs no more memory. */
const addresses = new Map<string, string>();

function forgetAddress(name: string): void {
  const address = addresses.get(name);
  if (address) URL.revokeObjectURL(address);
  addresses.delete(name);
}

async function keep(name: string, jpeg: Blob): Promise<void> {
  await set(name, jpeg, files);
  forgetAddress(name);
}

export const photoStore: PhotoStore = {
  async read(name) {
    const jpeg = await get<Blob>(name, files);
    return jpeg ? new Uint8Array(await jpeg.arrayBuffer()) : null;
  },
  write: (name, jpeg) => keep(name, new Blob([jpeg.slice()], { type: 'image/jpeg' })),
  async remove(name) {
    await del(name, files);
    forgetAddress(name);
  },
  async displayUri(name) {
    const jpeg = await get<Blob>(name, files);
    if (!jpeg) return null;
    const address = addresses.get(name) ?? URL.createObjectURL(jpeg);
    addresses.set(name, address);
    return address;
  },
  async adopt(uri, name) {
    const jpeg = await (await fetch(uri)).blob();
    await keep(name, jpeg);
    URL.revokeObjectURL(uri);
    return jpeg.size;
  },
  discard: (uri) => URL.revokeObjectURL(uri),
};
