import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import { ImageManipulator, SaveFormat, type ImageResult } from 'expo-image-manipulator';
import { launchImageLibraryAsync, type ImagePickerAsset } from 'expo-image-picker';

import type { Photos, PhotoSizing, Shot } from '../application/device.ts';
import { photoStore } from './photoStore';

/** Decoding turns the picture upright, and encoding its pixels afresh leaves all metadata behind. */
async function redrawn(uri: string, sizing: PhotoSizing, base64 = false): Promise<ImageResult> {
  const { longEdge, quality } = sizing;
  const context = ImageManipulator.manipulate(uri, { maxWidth: longEdge, maxHeight: longEdge });
  const image = await context.renderAsync().finally(() => context.release());
  return image
    .saveAsync({ format: SaveFormat.JPEG, compress: quality, base64 })
    .finally(() => image.release());
}

/** EXIF holds the camera's wall clock, and only sometimes its zone. */
function shotOf({ uri, exif }: ImagePickerAsset): Shot {
  const zone = exif?.OffsetTimeOriginal ?? '';
  const pattern = `yyyy:MM:dd HH:mm:ss${zone && 'XXX'}`;
  const taken = parse(`${exif?.DateTimeOriginal}${zone}`, pattern, 0);
  return isValid(taken) ? { uri, takenAt: taken.toISOString() } : { uri };
}

const { adopt, discard, ...files } = photoStore;

export const photos: Photos = {
  ...files,
  async keep(shot, name, sizing) {
    const { uri, width, height } = await redrawn(shot.uri, sizing);
    const bytes = await adopt(uri, name);
    discard(shot.uri);
    return { width, height, bytes };
  },
  async inline(name, sizing) {
    const original = await files.displayUri(name);
    if (!original) return null;
    const { uri, base64 } = await redrawn(original, sizing, true);
    discard(uri);
    return `data:image/jpeg;base64,${base64}`;
  },
  // The system's picker hands over only what was chosen, so it asks for no permission.
  async pickFromLibrary(limit) {
    // To the picker, a limit of 0 means no limit.
    if (limit < 1) return [];
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: limit > 1,
      selectionLimit: limit,
      exif: true,
    });
    return (assets ?? []).slice(0, limit).map(shotOf);
  },
};
