import type { Entity, RecordOf, Tombstone } from '@audit/contracts';
import { trailAfterWrite, type WriteTrail } from '@audit/domain';
import { sql } from 'kysely';
import { isDeepStrictEqual } from 'node:util';

import { anyOf, insertRows, rowsByKey } from '../dialect.ts';
import type { Db, RecordRow } from '../tables.ts';
import type { Write } from '../transactions.ts';

/** The writer of what no device pushed. */
export const SERVER_WRITER = 'server';

/** Who may pull a record. */
export type Audience = Readonly<{ orgId: string; auditId: string | null; readerId: string | null }>;

export type Stored<Kind extends Entity = Entity> = Audience &
  WriteTrail &
  Readonly<{
    entity: Kind;
    id: string;
    /** Null once it is deleted. */
    record: RecordOf<Kind> | null;
  }>;

export function copyOf<Kind extends Entity>(stored: Stored<Kind>): RecordOf<Kind> | Tombstone {
  return stored.record ?? { id: stored.id, rev: stored.rev, deleted: true };
}

/** The record after one more write, with its rev set. */
export function nextVersion<Kind extends Entity>(
  current: WriteTrail | null,
  next: Omit<Stored<Kind>, keyof WriteTrail>,
  writer: string,
): Stored<Kind> {
  const { entity, id, orgId, auditId, readerId } = next;
  const { rev, otherWriterRev } = trailAfterWrite(current, writer);
  const record = next.record && { ...next.record, rev };
  return { entity, id, orgId, auditId, readerId, rev, writer, otherWriterRev, record };
}

function fromRow<Kind extends Entity>(row: RecordRow): Stored<Kind> {
  return {
    entity: row.entity as Kind,
    id: row.id,
    orgId: row.org_id,
    auditId: row.audit_id,
    readerId: row.reader_id,
    rev: row.rev,
    writer: row.writer,
    otherWriterRev: row.other_writer_rev,
    record: row.deleted ? null : JSON.parse(row.body),
  };
}

export async function storedByIds<Kind extends Entity>(
  db: Db,
  entity: Kind,
  ids: readonly string[],
): Promise<Stored<Kind>[]> {
  const rows = await rowsByKey(db, 'record', ['entity', entity], ['id', ids]);
  return rows.map(fromRow<Kind>);
}

export async function recordById<Kind extends Entity>(
  db: Db,
  entity: Kind,
  id: string,
): Promise<RecordOf<Kind> | null> {
  const [stored] = await storedByIds(db, entity, [id]);
  return stored?.record ?? null;
}

/** Those that are not deleted, of one audit, organisations or reader; with no filter, all. */
export async function recordsWhere<Kind extends Entity>(
  db: Db,
  entity: Kind,
  filter: Readonly<{ auditId?: string; orgIds?: readonly string[]; readerId?: string }> = {},
): Promise<RecordOf<Kind>[]> {
  const { auditId, orgIds, readerId } = filter;
  let query = db.selectFrom('record').select('body').where('deleted', '=', 0);
  // An expression, so that the planner takes the narrow index and not every row of the entity.
  const narrow = auditId !== undefined || readerId !== undefined;
  query = query.where(narrow ? sql`entity || ''` : sql`entity`, '=', entity);
  if (auditId !== undefined) query = query.where('audit_id', '=', auditId);
  if (readerId !== undefined) query = query.where('reader_id', '=', readerId);
  if (orgIds) query = query.where(sql`org_id || ''`, 'in', anyOf(db, orgIds));
  return (await query.orderBy('id').execute()).map((row) => JSON.parse(row.body));
}

export async function writeStored(
  { db, stamp }: Write,
  versions: readonly Stored[],
): Promise<void> {
  const rows = versions.map((stored): RecordRow => ({
    entity: stored.entity,
    id: stored.id,
    org_id: stored.orgId,
    audit_id: stored.auditId,
    reader_id: stored.readerId,
    stamp,
    rev: stored.rev,
    writer: stored.writer,
    other_writer_rev: stored.otherWriterRev,
    deleted: stored.record ? 0 : 1,
    body: JSON.stringify(copyOf(stored)),
  }));
  const written = await insertRows(
    db,
    'record',
    rows,
    `on conflict (entity, id) do update set stamp = excluded.stamp, rev = excluded.rev,
      writer = excluded.writer, other_writer_rev = excluded.other_writer_rev,
      deleted = excluded.deleted, body = excluded.body where record.org_id = excluded.org_id`,
  );
  // Two organisations hold different locks, so both can find one new id free at the same moment.
  if (written < rows.length) throw new Error("A record's id belongs to another organisation.");
}

/** Writes as the server, and returns what it wrote. A record that would not change is left out. */
export async function putRecords<Kind extends Entity>(
  write: Write,
  entity: Kind,
  records: readonly RecordOf<Kind>[],
  audienceOf: (record: RecordOf<Kind>) => Audience,
): Promise<RecordOf<Kind>[]> {
  const ids = records.map(({ id }) => id);
  const before = new Map((await storedByIds(write.db, entity, ids)).map((row) => [row.id, row]));
  const versions = records.flatMap((record) => {
    const current = before.get(record.id) ?? null;
    if (current && isDeepStrictEqual(current.record, { ...record, rev: current.rev })) return [];
    const next = { ...audienceOf(record), entity, id: record.id, record };
    return [nextVersion(current, next, SERVER_WRITER)];
  });
  await writeStored(write, versions);
  return versions.flatMap(({ record }) => (record ? [record] : []));
}

export async function deleteRecords(
  write: Write,
  entity: Entity,
  ids: readonly string[],
): Promise<void> {
  const live = (await storedByIds(write.db, entity, ids)).filter(({ record }) => record);
  await writeStored(
    write,
    live.map((stored) => nextVersion(stored, { ...stored, record: null }, SERVER_WRITER)),
  );
}

export async function auditChangedSince(db: Db, auditId: string, stamp: number): Promise<boolean> {
  const row = await db
    .selectFrom('record')
    .select('id')
    .where('audit_id', '=', auditId)
    .where('stamp', '>', stamp)
    .limit(1)
    .executeTakeFirst();
  return row !== undefined;
}
