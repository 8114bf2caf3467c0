import { Refusal } from '@audit/contracts';
import { statSync } from 'node:fs';
import { mkdir, mkdtemp, open, rename, rm, writeFile } from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';

/** A private folder inside `parent`, which is gone when the work ends. */
export async function withScratchDir<Result>(
  parent: string,
  work: (dir: string) => Promise<Result>,
): Promise<Result> {
  const dir = await mkdtemp(join(parent, '.audit-server-'));
  try {
    return await work(dir);
  } finally {
    await rm(dir, { recursive: true, force: true });
  }
}

/** The file appears whole or not at all, and an earlier one stays until then. */
export async function produceFile(
  path: string,
  produce: (draftPath: string) => Promise<void>,
): Promise<void> {
  if (statSync(path, { throwIfNoEntry: false })?.isFile() === false) {
    throw new Refusal('invalid', `${path} is a folder or a device. Name a file.`);
  }
  await mkdir(dirname(path), { recursive: true });
  await withScratchDir(dirname(path), async (dir) => {
    const draft = join(dir, basename(path));
    await produce(draft);
    const handle = await open(draft, 'r+');
    await handle.sync().finally(() => handle.close());
    await rename(draft, path);
  });
}

export function saveFile(path: string, content: string | Uint8Array): Promise<void> {
  return produceFile(path, (draft) => writeFile(draft, content));
}

export function jsonText(value: unknown): string {
  return `${JSON.stringify(value, null, 2)}\n`;
}
