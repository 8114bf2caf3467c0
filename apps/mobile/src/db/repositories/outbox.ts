import { CHANGE_ENTITIES } from '@audit/contracts';

import type { Reader, Writer } from '../store.ts';
import { topics } from '../topics.ts';
import { selectChanges, type PendingChange, type Sendable } from './queue.ts';
import { KEEP_NEWER } from './records.ts';

// The queue as the sync engine works it.

const KEPT_COLUMNS =
  'seq, id, entity, entity_id, parent_id, subject, op, payload, created_at, label';
const LISTED = 'seq IN (SELECT value FROM json_each(?))';

function seqsOf(changes: readonly PendingChange[]): string {
  return JSON.stringify(changes.map((change) => change.seq));
}

function touchAll(db: Writer, changes: readonly PendingChange[]): void {
  db.touch(topics.queue, ...new Set(changes.map((change) => topics.all(change.entity))));
}

/**
 * The oldest changes that may go now. A conflict holds back its own record. A close waits until its
 * audit's earlier changes are settled, and holds back the reopening that follows it.
 */
export function sendableChanges(db: Reader, limit: number): Promise<PendingChange[]> {
  return selectChanges(
    db,
    `status = 'queued'
     AND subject NOT IN (SELECT subject FROM pending_change WHERE status = 'conflict')
     AND (entity != 'audit' OR NOT EXISTS (
       SELECT 1 FROM pending_change AS closing
       WHERE closing.subject = pending_change.subject AND closing.seq <= pending_change.seq
         AND closing.status = 'queued' AND closing.payload ->> 'action' = 'close'
         AND EXISTS (SELECT 1 FROM pending_change AS earlier WHERE earlier.seq < closing.seq
           AND earlier.parent_id = closing.parent_id AND earlier.status != 'refused')))`,
    [],
    limit,
  );
}

export async function queuedCount(db: Reader): Promise<number> {
  const [row] = await db.all<{ count: number }>(
    `SELECT count(*) AS count FROM pending_change WHERE status = 'queued'`,
  );
  return row?.count ?? 0;
}

/** Tells which of a batch the user has not dropped or replaced while it was under way. */
export async function stillQueued(
  db: Reader,
  changes: readonly PendingChange[],
): Promise<(change: PendingChange) => boolean> {
  const [row] = await db.all<{ ids: string }>(
    `SELECT json_group_array(id) AS ids FROM pending_change WHERE ${LISTED}`,
    [seqsOf(changes)],
  );
  const ids = new Set<string>(JSON.parse(row?.ids ?? '[]'));
  return (change) => ids.has(change.id);
}

/** Makes each payload the server's copy, at the rev that the server gave it. */
export async function adoptPayloads(
  db: Writer,
  accepted: readonly (readonly [seq: number, rev: number])[],
): Promise<void> {
  await db.run(
    `INSERT INTO record (entity, id, parent_id, rev, body)
     SELECT entity, entity_id, parent_id, value ->> 1, json_set(payload, '$.rev', value ->> 1)
     FROM json_each(?) CROSS JOIN pending_change ON seq = value ->> 0 WHERE true ${KEEP_NEWER}`,
    [JSON.stringify(accepted)],
  );
}

export async function archiveAccepted(
  db: Writer,
  changes: readonly PendingChange[],
): Promise<void> {
  const seqs = seqsOf(changes);
  await db.run(
    `INSERT INTO accepted_change (${KEPT_COLUMNS})
     SELECT ${KEPT_COLUMNS} FROM pending_change WHERE ${LISTED}`,
    [seqs],
  );
  await db.run(`DELETE FROM pending_change WHERE ${LISTED}`, [seqs]);
  touchAll(db, changes);
}

/** They are dated by the next pull, because the device's clock may have been set back by years. */
export async function dateAccepted(db: Writer, serverTime: string): Promise<void> {
  await db.run('UPDATE accepted_change SET accepted_at = ? WHERE accepted_at IS NULL', [
    serverTime,
  ]);
}

/** The accepted changes that these ones build on, as they would be sent after a restore. */
export async function acceptedBefore(
  db: Reader,
  changes: readonly PendingChange[],
): Promise<Sendable[]> {
  const rows = await db.all<Sendable & { payload: string | null }>(
    `SELECT id, entity, entity_id AS entityId, parent_id AS parentId, op, payload, 0 AS baseRev,
       created_at AS createdAt FROM accepted_change
     WHERE subject IN (SELECT value FROM json_each(?)) ORDER BY seq`,
    [JSON.stringify(changes.map(({ subject }) => subject))],
  );
  return rows.map((row) => ({ ...row, payload: row.payload && JSON.parse(row.payload) }));
}

export async function forgetAcceptedBefore(db: Writer, time: string): Promise<void> {
  await db.run('DELETE FROM accepted_change WHERE accepted_at < ?', [time]);
}

export async function markConflict(db: Writer, change: PendingChange): Promise<void> {
  await db.run(`UPDATE pending_change SET status = 'conflict' WHERE seq = ?`, [change.seq]);
  touchAll(db, [change]);
}

/** A refused change that a later one carries on is dropped, so a subject has one at most. */
export async function markRefused(db: Writer, change: PendingChange, why: string): Promise<void> {
  await db.run(`UPDATE pending_change SET status = 'refused', last_error = ? WHERE seq = ?`, [
    why,
    change.seq,
  ]);
  await db.run(
    `DELETE FROM pending_change WHERE subject = ?1 AND status = 'refused'
     AND seq < (SELECT max(seq) FROM pending_change WHERE subject = ?1)`,
    [change.subject],
  );
  touchAll(db, [change]);
}

export async function countFailedAttempt(
  db: Writer,
  changes: readonly PendingChange[],
  why: string,
): Promise<void> {
  await db.run(
    `UPDATE pending_change SET attempts = attempts + 1, last_error = ? WHERE ${LISTED}`,
    [why, seqsOf(changes)],
  );
  touchAll(db, changes);
}

/** Puts accepted changes back in their old places, under their old ids, based on nothing. */
export async function queueEverythingAgain(db: Writer): Promise<void> {
  await db.run(
    `UPDATE pending_change SET base_rev = 0, status = iif(status = 'conflict', 'queued', status)`,
  );
  await db.run(
    `INSERT INTO pending_change (${KEPT_COLUMNS}, base_rev)
     SELECT ${KEPT_COLUMNS}, 0 FROM accepted_change`,
  );
  await db.run('DELETE FROM accepted_change');
  db.touch(topics.queue, ...CHANGE_ENTITIES);
}
