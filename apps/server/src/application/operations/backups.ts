import { Refusal } from '@audit/contracts';
import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { chmod, realpath, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { openBackupFile, ownFile, writeBackupFile } from '../../db/backupFile.ts';
import { restoreTables } from '../../db/copy.ts';
import { logAct } from '../../db/repositories/changeLog.ts';
import { setEpoch } from '../../db/repositories/organisations.ts';
import { recordsWhere } from '../../db/repositories/records.ts';
import type { Db } from '../../db/tables.ts';
import { change, type Server, type Write } from '../server.ts';
import { produceFile, withScratchDir } from './files.ts';

async function auditCount(db: Db): Promise<number> {
  return (await recordsWhere(db, 'audit')).length;
}

async function refuseOwnFile(db: Db, path: string): Promise<void> {
  const own = await ownFile(db);
  if (!own || !existsSync(path)) return;
  if ((await realpath(path)).replace(/-(wal|shm)$/, '') !== (await realpath(own))) return;
  throw new Refusal('invalid', `${path} is the database itself. Name another file.`);
}

export async function backUp(
  { db }: Server,
  path: string,
): Promise<Readonly<{ bytes: number; audits: number }>> {
  await refuseOwnFile(db, path);
  await produceFile(path, async (draft) => {
    await writeBackupFile(db, draft);
    await chmod(draft, 0o600);
  });
  return { bytes: (await stat(path)).size, audits: await auditCount(db) };
}

async function startEpoch(write: Write, op: string): Promise<string> {
  const epoch = randomUUID();
  await setEpoch(write.db, epoch);
  await logAct(write, { entity: 'server', entityId: epoch, op });
  return epoch;
}

/** Tells devices that the server may have lost work, so that they send theirs again. */
export function newEpoch(server: Server): Promise<string> {
  return change(server, 'all', (write) => startEpoch(write, 'new_epoch'));
}

async function checkedBackup(path: string, copyPath: string): Promise<Db> {
  if (!existsSync(path)) throw new Refusal('not_found', `There is no file ${path}.`);
  try {
    return await openBackupFile(path, copyPath);
  } catch (error) {
    const { message } = error as Error;
    throw new Refusal('invalid', `${path} cannot be restored, so nothing was changed. ${message}`);
  }
}

/** One transaction, so a running server sees either all of the old data or all of the backup. */
export function restore(
  server: Server,
  path: string,
): Promise<Readonly<{ epoch: string; audits: number }>> {
  return withScratchDir(tmpdir(), async (dir) => {
    const backup = await checkedBackup(path, join(dir, 'backup.db'));
    try {
      return await change(server, 'all', async (write) => {
        await restoreTables(backup, write);
        return { epoch: await startEpoch(write, 'restore'), audits: await auditCount(write.db) };
      });
    } finally {
      await backup.destroy();
    }
  });
}
