import type { Entity, RecordOf, Tombstone } from '@audit/contracts';

import type { SqlValue } from '../connection.ts';
import type { Reader, Writer } from '../store.ts';
import { topics } from '../topics.ts';

// The server's copies. Screens want `shown.ts`, which lays unsent changes over them.

export const AUDIT_CHILDREN = ['answer', 'finding', 'inspection', 'lateEntry'] as const;
const ORGANISATION_CHILDREN = ['permission', 'colleague', 'taxonomy', 'standard'] as const;
const ENTITIES = ['audit', ...AUDIT_CHILDREN, ...ORGANISATION_CHILDREN] as const;

/** An older rev never replaces a newer one, and a tombstone keeps the parent it had. */
export const KEEP_NEWER = `ON CONFLICT (id, entity) DO UPDATE
  SET rev = excluded.rev, body = excluded.body,
    parent_id = iif(excluded.body IS NULL, parent_id, excluded.parent_id)
  WHERE excluded.rev >= rev`;

/** Few calls to the native side, and far fewer values than SQLite takes in one statement. */
const RECORDS_PER_INSERT = 250;

type Placed = Readonly<{ id: string; rev: number; auditId?: string; orgId?: string | null }>;

export async function putRecords<Kind extends Entity>(
  db: Writer,
  entity: Kind,
  records: readonly (RecordOf<Kind> | Tombstone)[],
): Promise<void> {
  for (let start = 0; start < records.length; start += RECORDS_PER_INSERT) {
    const some: readonly Placed[] = records.slice(start, start + RECORDS_PER_INSERT);
    const values: SqlValue[] = [];
    for (const record of some) {
      const body = 'deleted' in record ? null : JSON.stringify(record);
      values.push(entity, record.id, record.auditId ?? record.orgId ?? '', record.rev, body);
    }
    await db.run(
      `INSERT INTO record (entity, id, parent_id, rev, body)
       VALUES ${some.map(() => '(?, ?, ?, ?, ?)')} ${KEEP_NEWER}`,
      values,
    );
    db.touch(topics.all(entity));
  }
}

export type ServerCopy<Kind extends Entity> = Readonly<{
  /** Null when it was deleted, or has never been on the server. */
  record: RecordOf<Kind> | null;
  rev: number;
}>;

export async function serverCopy<Kind extends Entity>(
  db: Reader,
  entity: Kind,
  id: string,
): Promise<ServerCopy<Kind>> {
  db.watch(topics.all(entity), topics.one(entity, id));
  const [row] = await db.all<{ rev: number; body: string | null }>(
    'SELECT rev, body FROM record WHERE id = ? AND entity = ?',
    [id, entity],
  );
  return { record: row?.body ? JSON.parse(row.body) : null, rev: row?.rev ?? 0 };
}

/** Those of one audit or organisation; with no parent, all of them. */
export async function serverCopies<Kind extends Entity>(
  db: Reader,
  entity: Kind,
  parentId?: string,
): Promise<RecordOf<Kind>[]> {
  db.watch(topics.all(entity));
  const sql = 'SELECT body FROM record WHERE body IS NOT NULL AND entity = ?';
  const rows = await (parentId === undefined
    ? db.all<{ body: string }>(sql, [entity])
    : db.all<{ body: string }>(`${sql} AND parent_id = ?`, [entity, parentId]));
  return rows.map((row) => JSON.parse(row.body));
}

export async function serverCopiesById<Kind extends Entity>(
  db: Reader,
  entity: Kind,
  ids: readonly string[],
): Promise<RecordOf<Kind>[]> {
  db.watch(topics.all(entity), ...ids.map((id) => topics.one(entity, id)));
  const rows = await db.all<{ body: string }>(
    `SELECT body FROM json_each(?) CROSS JOIN record ON record.id = value AND entity = ?
     WHERE body IS NOT NULL`,
    [JSON.stringify(ids), entity],
  );
  return rows.map((row) => JSON.parse(row.body));
}

export async function removeAuditRecords(db: Writer, auditId: string): Promise<void> {
  await db.run(
    'DELETE FROM record WHERE entity IN (SELECT value FROM json_each(?)) AND parent_id = ?',
    [JSON.stringify(AUDIT_CHILDREN), auditId],
  );
  await db.run(`DELETE FROM record WHERE id = ? AND entity = 'audit'`, [auditId]);
  db.touch('audit', ...AUDIT_CHILDREN);
}

export async function keepOnlyOrganisations(db: Writer, orgIds: readonly string[]): Promise<void> {
  const removed = await db.all(
    `DELETE FROM record WHERE entity IN (SELECT value FROM json_each(?))
     AND parent_id NOT IN (SELECT value FROM json_each(?)) RETURNING 1`,
    [JSON.stringify(ORGANISATION_CHILDREN), JSON.stringify(['', ...orgIds])],
  );
  if (removed.length > 0) db.touch(...ORGANISATION_CHILDREN);
}

/** After a restore the server's revs start again from the backup's, so any of them must win. */
export async function zeroRevs(db: Writer): Promise<void> {
  await db.run(`UPDATE record SET rev = 0, body = json_set(body, '$.rev', 0)`);
  db.touch(...ENTITIES);
}

/** Removes what the restored server turned out not to have. */
export async function removeZeroRevs(db: Writer): Promise<void> {
  await db.run('DELETE FROM record WHERE rev = 0');
  db.touch(...ENTITIES);
}
