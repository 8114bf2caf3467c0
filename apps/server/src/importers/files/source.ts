import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { basename } from 'node:path';

import { LIMITS, Refusal } from '@audit/contracts';

export type ReadOptions = Readonly<{
  sheet?: string;
  encoding?: string;
  /** The heading of each field whose column is not found by itself. */
  columns?: Readonly<Record<string, string>>;
  /** Called with the share of the file that has been read, from 0 to 1. */
  onProgress?: (share: number) => void;
}>;

/** Bytes that can be read from the start any number of times: a file, or an entry of a zip. */
export type Source = Readonly<{ name: string; size: number; bytes: () => AsyncIterable<Buffer> }>;

export function unreadable(message: string): Refusal {
  return new Refusal('invalid', message);
}

export function refuseOversize(name: string, bytes: number): void {
  if (bytes <= LIMITS.importFileBytes) return;
  const limit = LIMITS.importFileBytes / 2 ** 20;
  throw new Refusal(
    'too_large',
    `${name} is over the limit for an import file: ${limit} MB once unpacked.`,
  );
}

export async function fileSource(path: string): Promise<Source> {
  const found = await stat(path).catch((error: NodeJS.ErrnoException) => {
    throw unreadable(error.code === 'ENOENT' ? `There is no file ${path}.` : error.message);
  });
  if (!found.isFile()) throw unreadable(`${path} is not a file.`);
  const name = basename(path);
  if (found.size === 0) throw unreadable(`${name} is empty.`);
  refuseOversize(name, found.size);
  return { name, size: found.size, bytes: () => createReadStream(path) };
}

export async function firstBytes(source: Source): Promise<Buffer> {
  for await (const chunk of source.bytes()) return chunk;
  return Buffer.alloc(0);
}

export function withProgress(source: Source, { onProgress }: ReadOptions): Source {
  async function* bytes(): AsyncIterable<Buffer> {
    let done = 0;
    for await (const chunk of source.bytes()) {
      yield chunk;
      done += chunk.length;
      onProgress?.(done / source.size);
    }
  }
  return { ...source, bytes };
}

export function withoutExtension(name: string): string {
  return name.replace(/(?<=.)\.[a-z\d]{1,5}$/i, '');
}
