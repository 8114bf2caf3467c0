import { promisify } from 'node:util';
import { crc32 } from 'node:zlib';

import yauzl, { type Entry, type Options, type ZipFile } from 'yauzl';

import { refuseOversize, unreadable, type Source } from './source.ts';

/** A zip's entries by their lower-case paths. */
export type Archive = ReadonlyMap<string, Source>;

const MOST_ENTRIES = 10_000;
const openZip = promisify<string, Options, ZipFile>(yauzl.open);

export function isZip(head: Buffer): boolean {
  return head.toString('latin1', 0, 4) === 'PK\x03\x04';
}

function entriesOf(zip: ZipFile): Promise<Entry[]> {
  const entries: Entry[] = [];
  return new Promise((resolve, reject) => {
    if (zip.entryCount > MOST_ENTRIES) throw new Error(`it has over ${MOST_ENTRIES} parts`);
    zip.on('entry', (entry: Entry) => {
      entries.push(entry);
      zip.readEntry();
    });
    zip.on('end', () => resolve(entries)).on('error', reject);
    zip.readEntry();
  });
}

/** The limit is checked on the declared sizes, and yauzl stops an entry that outgrows its own. */
export async function withArchive<Result>(
  path: string,
  name: string,
  read: (archive: Archive) => Promise<Result>,
): Promise<Result> {
  const refuse = (error: unknown): never => {
    throw unreadable(`${name} is damaged and cannot be unpacked: ${(error as Error).message}`);
  };
  const zip = await openZip(path, { lazyEntries: true, autoClose: false }).catch(refuse);
  const openEntry = promisify<Entry, AsyncIterable<Buffer>>(zip.openReadStream.bind(zip));
  const sourceOf = (entry: Entry): Source => ({
    name: `${name} (${entry.fileName})`,
    size: entry.uncompressedSize,
    async *bytes() {
      try {
        let checksum = 0;
        for await (const chunk of await openEntry(entry)) {
          checksum = crc32(chunk, checksum);
          yield chunk;
        }
        if (checksum !== entry.crc32) throw new Error(`${entry.fileName} fails its checksum`);
      } catch (error) {
        refuse(error);
      }
    },
  });
  try {
    const entries = await entriesOf(zip).catch(refuse);
    refuseOversize(
      name,
      entries.reduce((sum, entry) => sum + entry.uncompressedSize, 0),
    );
    return await read(
      new Map(entries.map((entry) => [entry.fileName.toLowerCase(), sourceOf(entry)])),
    );
  } finally {
    zip.close();
  }
}
