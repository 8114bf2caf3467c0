import type { AuditCommand, Change, ChangeEntity } from '@audit/contracts';

import type { SqlValue } from '../connection.ts';
import type { Reader, Writer } from '../store.ts';
import { topics } from '../topics.ts';
import { getSetting } from './settings.ts';

export type PendingChange = Readonly<{
  seq: number;
  id: string;
  entity: ChangeEntity;
  entityId: string;
  /** Its audit; for a taxonomy entry, its organisation. */
  parentId: string;
  subject: string;
  op: Change['op'];
  payload: unknown;
  baseRev: number;
  createdAt: string;
  /** What it is, in the auditor's words. */
  label: string;
  status: 'queued' | 'conflict' | 'refused';
  attempts: number;
  lastError: string | null;
}>;

export type NewChange = Omit<
  PendingChange,
  'seq' | 'subject' | 'status' | 'attempts' | 'lastError'
>;

export function recordSubject(entity: ChangeEntity, id: string): string {
  return `${entity}/${id}`;
}

/** Closing and reopening are one line of changes; each teammate's sharing is another. */
function subjectOf({ entity, entityId, payload }: NewChange): string {
  const subject = recordSubject(entity, entityId);
  return entity === 'audit' ? `${subject}/${(payload as AuditCommand).userId ?? ''}` : subject;
}

export async function selectChanges(
  db: Reader,
  condition: string,
  values: readonly SqlValue[] = [],
  limit = -1,
): Promise<PendingChange[]> {
  const rows = await db.all<Omit<PendingChange, 'payload'> & { payload: string | null }>(
    `SELECT seq, id, entity, entity_id AS entityId, parent_id AS parentId, subject, op, payload,
       base_rev AS baseRev, created_at AS createdAt, label, status, attempts, last_error AS lastError
     FROM pending_change WHERE ${condition} ORDER BY seq LIMIT ?`,
    [...values, limit],
  );
  return rows.map((row) => ({ ...row, payload: row.payload && JSON.parse(row.payload) }));
}

/** Oldest first; with a parent, those of one audit. */
export function pendingChanges(db: Reader, parentId?: string): Promise<PendingChange[]> {
  db.watch(topics.queue);
  return parentId === undefined
    ? selectChanges(db, 'true')
    : selectChanges(db, 'parent_id = ?', [parentId]);
}

type QueueGroup = Pick<PendingChange, 'parentId' | 'status' | 'attempts'> & { count: number };

/** The queue counted by audit and status, each group with the most attempts of its changes. */
export function queueSummary(db: Reader): Promise<QueueGroup[]> {
  db.watch(topics.queue);
  return db.all<QueueGroup>(
    `SELECT parent_id AS parentId, status, max(attempts) AS attempts, count(*) AS count
     FROM pending_change GROUP BY parent_id, status`,
  );
}

export function changesOfSubject(db: Reader, subject: string): Promise<PendingChange[]> {
  return selectChanges(db, 'subject = ?', [subject]);
}

export function pendingCommands(db: Reader, auditId: string): Promise<PendingChange[]> {
  return selectChanges(db, `entity = 'audit' AND parent_id = ?`, [auditId]);
}

function touchChange(db: Writer, change: NewChange): void {
  const { entity, entityId, parentId } = change;
  db.touch(topics.queue, topics.edits, topics.one(entity, entityId));
  db.touch(entity === 'audit' ? topics.all(entity) : topics.within(entity, parentId));
}

/** An upsert can be rewritten while unsent, unless a command or an entry it names came after it. */
async function canRewrite(db: Reader, queued: PendingChange, next: NewChange): Promise<boolean> {
  if (queued.entity === 'audit' || queued.op !== 'upsert' || queued.status !== 'queued')
    return false;
  if (queued.seq <= (await getSetting(db, 'sentThroughSeq'))) return false;
  const [barrier] = await db.all(
    `SELECT 1 FROM pending_change WHERE entity = 'audit' AND parent_id = ?1 AND seq > ?2
     UNION ALL SELECT 1 FROM pending_change
     WHERE ?3 = 'finding' AND seq > ?2 AND entity = 'taxonomy' AND instr(?4, entity_id) LIMIT 1`,
    [queued.parentId, queued.seq, queued.entity, JSON.stringify(next.payload)],
  );
  return !barrier;
}

export async function enqueue(db: Writer, change: NewChange): Promise<void> {
  const subject = subjectOf(change);
  const earlier = await changesOfSubject(db, subject);
  const last = earlier.at(-1);
  const baseRev = Math.min(change.baseRev, last?.baseRev ?? Infinity);
  const payload = change.op === 'delete' ? null : JSON.stringify(change.payload);
  touchChange(db, change);
  if (last && change.op === 'upsert' && (await canRewrite(db, last, change))) {
    await db.run('UPDATE pending_change SET payload = ?, label = ?, base_rev = ? WHERE seq = ?', [
      payload,
      change.label,
      baseRev,
      last.seq,
    ]);
    return;
  }
  // Payloads are whole records, so the new change carries everything that a refused one did.
  if (last?.status === 'refused')
    await db.run('DELETE FROM pending_change WHERE seq = ?', [last.seq]);
  const { id, entity, entityId, parentId, op, createdAt, label } = change;
  await db.run(
    `INSERT INTO pending_change
       (id, entity, entity_id, parent_id, subject, op, payload, base_rev, created_at, label)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [id, entity, entityId, parentId, subject, op, payload, baseRev, createdAt, label],
  );
}

/** Many upserts in one statement. Each must be of a record that has nothing in the queue. */
export async function enqueueFirsts(db: Writer, changes: readonly NewChange[]): Promise<void> {
  await db.run(
    `INSERT INTO pending_change
       (id, entity, entity_id, parent_id, subject, op, payload, base_rev, created_at, label)
     SELECT value ->> 'id', value ->> 'entity', value ->> 'entityId', value ->> 'parentId',
       value ->> 'subject', value ->> 'op', value -> 'payload', value ->> 'baseRev',
       value ->> 'createdAt', value ->> 'label' FROM json_each(?)`,
    [JSON.stringify(changes.map((change) => ({ ...change, subject: subjectOf(change) })))],
  );
  for (const change of changes) touchChange(db, change);
}

export async function dropChanges(db: Writer, changes: readonly PendingChange[]): Promise<void> {
  await db.run('DELETE FROM pending_change WHERE seq IN (SELECT value FROM json_each(?))', [
    JSON.stringify(changes.map((change) => change.seq)),
  ]);
  for (const change of changes) touchChange(db, change);
}

/** Makes it a new change in the same place, so that a close queued after it still waits for it. */
export async function requeue(
  db: Writer,
  change: PendingChange,
  fresh: Readonly<{ id: string; baseRev: number }>,
): Promise<void> {
  await db.run(
    `UPDATE pending_change SET id = ?, base_rev = ?, status = 'queued', attempts = 0,
       last_error = NULL WHERE seq = ?`,
    [fresh.id, fresh.baseRev, change.seq],
  );
  touchChange(db, change);
}

export type Sendable = Omit<NewChange, 'label'>;

/** A delete names its audit, so that a restored server that lacks the finding still keeps it out. */
export function wireChange(change: Sendable): Change {
  const { id, entity, entityId, op, baseRev, createdAt } = change;
  const payload = op === 'delete' ? { auditId: change.parentId } : change.payload;
  return { id, entity, entityId, op, payload, baseRev, createdAt };
}
