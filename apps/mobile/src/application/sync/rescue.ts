import { RESCUED_SUFFIX, type RescueFile } from '@audit/contracts';
import { base64 } from '@scure/base';

import { acceptedBefore } from '../../db/repositories/outbox.ts';
import { wireChange } from '../../db/repositories/queue.ts';
import { getSetting, putSettings } from '../../db/repositories/settings.ts';
import { timeNow } from '../../sync/context.ts';
import type { Workspace } from '../workspace.ts';
import { unsentWork, type UnsentWork } from './unsentWork.ts';

type Heading = Omit<RescueFile, 'photos'>;

/** One photo at a time, because hundreds of them would not fit in a phone's memory. */
async function* rescueParts(
  { device }: Workspace,
  heading: Heading,
  photos: UnsentWork['photos'],
): AsyncIterable<string> {
  yield `${JSON.stringify(heading).slice(0, -1)},"photos":[`;
  let separator = '';
  for (const { id, auditId, fileName } of photos) {
    const jpeg = await device.photos.read(fileName);
    if (!jpeg) continue;
    yield separator + JSON.stringify({ id, auditId, jpegBase64: base64.encode(jpeg) });
    separator = ',';
  }
  yield ']}';
}

/** Shares unsent work as one file: all of it, or one photo, or one change with its photos. */
export async function shareRescueFile(workspace: Workspace, onlyId?: string): Promise<void> {
  const { store, device, userId, deviceId } = workspace;
  const [heading, photos] = await store.write(async (db) => {
    const unsent = await unsentWork(db);
    const changes = unsent.changes.filter(({ id }) => onlyId === undefined || id === onlyId);
    // The server may apply the file, so its changes must no longer be rewritten under their ids.
    const sentThroughSeq = Math.max(
      changes.at(-1)?.seq ?? 0,
      await getSetting(db, 'sentThroughSeq'),
    );
    await putSettings(db, { sentThroughSeq });
    const named = JSON.stringify(changes);
    const file: Heading = {
      format: 'audit-rescue/1',
      userId,
      email: (await getSetting(db, 'profile'))?.email ?? '',
      deviceId,
      epoch: (await getSetting(db, 'epoch')) ?? undefined,
      createdAt: await timeNow(db, device.clock),
      changes: [
        // A restored server that got these later, from the device, would lay them over the file's.
        ...(await acceptedBefore(db, changes)),
        ...changes.map((change) =>
          change.status === 'refused' ? { ...change, id: change.id + RESCUED_SUFFIX } : change,
        ),
      ].map(wireChange),
    };
    return [
      file,
      unsent.photos.filter(({ id }) => onlyId === undefined || id === onlyId || named.includes(id)),
    ];
  });
  const name = `audit-rescue-${heading.createdAt.slice(0, 16).replace(':', '')}.json`;
  await device.sharing.file(name, 'application/json', rescueParts(workspace, heading, photos));
}
