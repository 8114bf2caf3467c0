import { checked, Refusal, RescueFile } from '@audit/contracts';
import { JSONParser, type ParsedElementInfo } from '@streamparser/json';
import { createReadStream } from 'node:fs';

type Photo = RescueFile['photos'][number];

/** Photos are read again one by one, since together they may not fit in memory. */
export type Rescue = Omit<RescueFile, 'photos'> & Readonly<{ photos: () => AsyncIterable<Photo> }>;

const PHOTOS = '$.photos.*';
const FIELDS = Object.keys(RescueFile.properties).filter((field) => field !== 'photos');

async function* valuesAt(path: string, paths: string[]): AsyncIterable<ParsedElementInfo> {
  const parser = new JSONParser({ paths, keepStack: false, stringBufferSize: 64 * 1024 });
  const found: ParsedElementInfo[] = [];
  parser.onValue = (value) => found.push(value);
  try {
    for await (const chunk of createReadStream(path)) {
      parser.write(chunk);
      yield* found.splice(0);
    }
    if (!parser.isEnded) parser.end();
  } catch (error) {
    const { code, message } = error as NodeJS.ErrnoException;
    if (code === 'ENOENT') throw new Refusal('not_found', `There is no file ${path}.`);
    throw new Refusal('invalid', `${path} is cut short or is no rescue file. ${message}`);
  }
}

/** Reads and checks the whole file, so that nothing is applied from a damaged one. */
export async function readRescue(path: string): Promise<Rescue> {
  const heading: Record<string, unknown> = { photos: [] };
  const paths = [PHOTOS, ...FIELDS.map((field) => `$.${field}`)];
  for await (const { key = '', value } of valuesAt(path, paths)) {
    if (FIELDS.includes(String(key))) heading[key] = value;
    else checked(RescueFile.properties.photos.items, value, `The rescue file's photos.${key}`);
  }
  return {
    ...checked(RescueFile, heading, 'This is no rescue file: file'),
    async *photos() {
      for await (const { value } of valuesAt(path, [PHOTOS])) yield value as Photo;
    },
  };
}
