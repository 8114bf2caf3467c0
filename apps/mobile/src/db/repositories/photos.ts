import type { SqlValue } from '../connection.ts';
import type { Reader, Writer } from '../store.ts';
import { topics } from '../topics.ts';

export type Photo = Readonly<{
  id: string;
  auditId: string;
  /** Relative, because the system may move the documents folder. */
  fileName: string;
  remotePath: string | null;
  /** Null on a teammate's photo. */
  width: number | null;
  height: number | null;
  bytes: number;
  /** `loose`: no saved record names it. `missing`: its file was gone when its turn came. */
  status: 'loose' | 'queued' | 'missing' | 'refused' | 'uploaded';
  /** The record that it was added to, in the auditor's words. */
  label: string;
  attempts: number;
  lastError: string | null;
}>;

const LISTED = 'id IN (SELECT value FROM json_each(?))';

function selectPhotos(
  db: Reader,
  rest: string,
  values: readonly SqlValue[] = [],
): Promise<Photo[]> {
  db.watch(topics.photos);
  return db.all<Photo>(
    `SELECT id, audit_id AS auditId, file_name AS fileName, remote_path AS remotePath, width, height,
       bytes, status, label, attempts, last_error AS lastError FROM photo WHERE ${rest}`,
    values,
  );
}

async function change(db: Writer, sql: string, values: readonly SqlValue[]): Promise<void> {
  await db.run(sql, values);
  db.touch(topics.photos);
}

export function photosById(db: Reader, ids: readonly string[]): Promise<Photo[]> {
  return selectPhotos(db, LISTED, [JSON.stringify(ids)]);
}

/** Those that have failed least come first, so that one bad photo jams nothing. */
export function unsentPhotos(db: Reader): Promise<Photo[]> {
  return selectPhotos(db, `status IN ('queued', 'missing', 'refused') ORDER BY attempts, rowid`);
}

/** Loose photos that no unsaved form holds either. */
export function abandonedPhotos(db: Reader): Promise<Photo[]> {
  return selectPhotos(
    db,
    `status = 'loose' AND NOT EXISTS (SELECT 1 FROM draft WHERE instr(body, photo.id))`,
  );
}

export function insertPhoto(
  db: Writer,
  photo: Omit<Photo, 'label' | 'attempts' | 'lastError'>,
): Promise<void> {
  const { id, auditId, fileName, remotePath, width, height, bytes, status } = photo;
  return change(
    db,
    `INSERT OR REPLACE INTO photo (id, audit_id, file_name, remote_path, width, height, bytes, status)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?)`,
    [id, auditId, fileName, remotePath, width, height, bytes, status],
  );
}

export function queuePhotos(db: Writer, ids: readonly string[], label: string): Promise<void> {
  return change(
    db,
    `UPDATE photo SET status = 'queued', label = ?, attempts = 0, last_error = NULL
     WHERE status != 'uploaded' AND ${LISTED}`,
    [label, JSON.stringify(ids)],
  );
}

export function loosenUnsentPhotos(db: Writer, ids: readonly string[]): Promise<void> {
  return change(db, `UPDATE photo SET status = 'loose' WHERE status != 'uploaded' AND ${LISTED}`, [
    JSON.stringify(ids),
  ]);
}

/** Gives up the device's copies of photos that the server has. */
export function loosenUploadedPhotos(db: Writer, auditId: string): Promise<void> {
  return change(
    db,
    `UPDATE photo SET status = 'loose' WHERE status = 'uploaded' AND audit_id = ?`,
    [auditId],
  );
}

/** Of audits that are not listed: teammates' photos, and our own if uploaded before `time`. */
export function loosenPhotosOutside(
  db: Writer,
  auditIds: readonly string[],
  time: string,
): Promise<void> {
  return change(
    db,
    `UPDATE photo SET status = 'loose'
     WHERE status = 'uploaded' AND (uploaded_at IS NULL OR uploaded_at < ?)
       AND audit_id NOT IN (SELECT value FROM json_each(?))`,
    [time, JSON.stringify(auditIds)],
  );
}

export function markUploaded(db: Writer, id: string, path: string, now: string): Promise<void> {
  return change(
    db,
    `UPDATE photo SET status = 'uploaded', remote_path = ?, uploaded_at = ?, attempts = 0,
       last_error = NULL WHERE id = ?`,
    [path, now, id],
  );
}

export function markPhotoFailed(
  db: Writer,
  id: string,
  status: 'queued' | 'missing' | 'refused',
  why: string,
): Promise<void> {
  return change(
    db,
    `UPDATE photo SET status = ?, attempts = attempts + 1, last_error = ?
     WHERE id = ? AND status = 'queued'`,
    [status, why, id],
  );
}

export function queuePhotosUploadedSince(db: Writer, time: string): Promise<void> {
  return change(
    db,
    `UPDATE photo SET status = 'queued' WHERE status = 'uploaded' AND uploaded_at >= ?`,
    [time],
  );
}

export function deletePhotoRows(db: Writer, ids: readonly string[]): Promise<void> {
  return change(db, `DELETE FROM photo WHERE ${LISTED}`, [JSON.stringify(ids)]);
}
