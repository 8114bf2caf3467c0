import {
  LIMITS,
  Refusal,
  RESCUED_SUFFIX,
  type Change,
  type PushRequest,
  type PushResult,
  type RescueFile,
} from '@audit/contracts';

import { findAccount } from '../../db/repositories/accounts.ts';
import { storedOutcomes } from '../../db/repositories/changeLog.ts';
import { currentEpoch } from '../../db/repositories/organisations.ts';
import { storedByIds } from '../../db/repositories/records.ts';
import type { Db } from '../../db/tables.ts';
import { permissionsOf } from '../access.ts';
import type { Server } from '../server.ts';
import { uploadPhoto } from '../sync/photos.ts';
import { push } from '../sync/push/push.ts';

type Rescue = Omit<RescueFile, 'photos'> &
  Readonly<{ photos: () => AsyncIterable<RescueFile['photos'][number]> }>;

type NotApplied = Readonly<{ entity: string; entityId: string; reason: string }>;

export type RescueResult = Readonly<{
  email: string;
  accepted: number;
  /** Of the accepted, those that the server had before. */
  repeated: number;
  conflicts: number;
  rejected: number;
  photos: number;
  notApplied: NotApplied[];
}>;

function auditIdsIn(changes: readonly Change[]): string[] {
  const ids = changes.map(({ entity, entityId, payload }) =>
    entity === 'audit' ? entityId : (payload as { auditId?: unknown } | null)?.auditId,
  );
  return [...new Set(ids)].filter((id) => typeof id === 'string');
}

/** A refusal is final for its change, so a file that would be refused whole is not tried. */
async function authorEmail(db: Db, { userId, email, changes }: Rescue): Promise<string> {
  const account = await findAccount(db, 'id', userId);
  if (!account) throw new Refusal('not_found', `The file's user, ${email}, is not on this server.`);
  const own = new Set((await permissionsOf(db, userId)).map(({ orgId }) => orgId));
  const audits = await storedByIds(db, 'audit', auditIdsIn(changes));
  const orgIds = [...new Set(audits.map(({ orgId }) => orgId))];
  if (orgIds.length === 0 || orgIds.some((orgId) => own.has(orgId))) return account.email;
  throw new Refusal(
    'no_access',
    `${account.email} has no access to ${orgIds.join(', ')}, so nothing was applied. ` +
      'To take their work, use "user grant", import the file, then use "user revoke".',
  );
}

function inBatches(deviceId: string, changes: Change[]): PushRequest[] {
  const size = LIMITS.changesPerPush;
  return Array.from({ length: Math.ceil(changes.length / size) }, (_, index) => ({
    deviceId,
    changes: changes.slice(index * size, (index + 1) * size),
  }));
}

/**
 * The device never sends a refused change again, so those come as from another device: it then pulls
 * them, and they replace nothing that it wrote since. Revs from before a restore mean nothing.
 */
async function pushesIn(db: Db, { deviceId, epoch, changes }: Rescue): Promise<PushRequest[]> {
  const restored = epoch !== undefined && epoch !== (await currentEpoch(db));
  const { queued = [], refused = [] } = Object.groupBy(
    restored ? changes.map((change) => ({ ...change, baseRev: 0 })) : changes,
    ({ id }) => (id.endsWith(RESCUED_SUFFIX) ? 'refused' : 'queued'),
  );
  return [...inBatches(deviceId, queued), ...inBatches(deviceId + RESCUED_SUFFIX, refused)];
}

/** As the user's device would have sent it, so importing it twice, or syncing later, doubles nothing. */
export async function importRescue(server: Server, rescue: Rescue): Promise<RescueResult> {
  const { userId } = rescue;
  const email = await authorEmail(server.db, rescue);
  const pushes = await pushesIn(server.db, rescue);
  const changes = pushes.flatMap((request) => request.changes);
  const changeIds = changes.map(({ id }) => id);
  const earlier = await storedOutcomes(server.db, userId, changeIds);
  const results: PushResult[] = [];
  for (const request of pushes) results.push(...(await push(server, userId, request)).results);
  const notApplied = changes.flatMap(({ entity, entityId }, at): NotApplied[] => {
    const { status, error } = results[at] ?? {};
    const reason = error?.message ?? new Refusal('conflict').message;
    return status === 'accepted' ? [] : [{ entity, entityId, reason }];
  });

  let photos = 0;
  for await (const { id, auditId, jpegBase64 } of rescue.photos()) {
    try {
      await uploadPhoto(server, userId, { id, auditId }, Buffer.from(jpegBase64, 'base64'));
      photos += 1;
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      notApplied.push({ entity: 'photo', entityId: id, reason: error.message });
    }
  }

  const { accepted = [], conflict = [], rejected = [] } = Object.groupBy(results, (r) => r.status);
  return {
    email,
    accepted: accepted.length,
    repeated: accepted.filter(({ id }) => earlier.has(id)).length,
    conflicts: conflict.length,
    rejected: rejected.length,
    photos,
    notApplied,
  };
}
