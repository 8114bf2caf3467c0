import {
  isJpeg,
  LIMITS,
  photoPath,
  Refusal,
  type PhotoQuery,
  type PhotoReply,
} from '@audit/contracts';

import { findPhoto, insertPhotoOnce } from '../../db/repositories/evidence.ts';
import { recordById } from '../../db/repositories/records.ts';
import { isOrWasOnTeam, permissionIn, visibleAudit } from '../access.ts';
import type { Server } from '../server.ts';

/** Photos that come late are taken too, after the submit or from someone taken off the team. */
export async function uploadPhoto(
  server: Server,
  userId: string,
  { id, auditId }: PhotoQuery,
  jpeg: Uint8Array,
): Promise<PhotoReply> {
  const { db } = server;
  const audit = await recordById(db, 'audit', auditId);
  const grants = audit && (await permissionIn(db, audit.orgId, userId));
  if (!audit || !grants || !(await isOrWasOnTeam(db, audit, userId))) {
    throw new Refusal('no_access');
  }
  if (!grants.canAnswer && !grants.canRaiseFindings) {
    throw new Refusal('not_permitted', 'You do not have permission to add photos.');
  }
  if (jpeg.length > LIMITS.photoBytes)
    throw new Refusal('too_large', 'A photo can be at most 10 MB.');
  if (!isJpeg(jpeg)) {
    throw new Refusal('unsupported_type', 'A photo must be a JPEG.');
  }
  const photo = {
    id,
    audit_id: auditId,
    user_id: userId,
    received_at: server.now(),
    jpeg: Buffer.from(jpeg),
  };
  if ((await insertPhotoOnce(db, photo)) !== auditId) throw new Refusal('no_access');
  return { remotePath: photoPath(id) };
}

export async function downloadPhoto(
  { db }: Server,
  userId: string,
  id: string,
): Promise<Uint8Array> {
  const photo = await findPhoto(db, id);
  if (!photo) throw new Refusal('not_found', 'This photo has not reached the server yet.');
  await visibleAudit(db, userId, photo.audit_id);
  return photo.jpeg;
}
