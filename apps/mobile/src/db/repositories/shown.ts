import type { Audit, AuditCommand, RecordOf } from '@audit/contracts';
import { auditAfterAnswer, auditAfterCommand, syncStateOf, type SyncState } from '@audit/domain';

import type { Reader } from '../store.ts';
import { topics } from '../topics.ts';
import { photosById, unsentPhotos, type Photo } from './photos.ts';
import {
  changesOfSubject,
  pendingCommands,
  recordSubject,
  selectChanges,
  type PendingChange,
} from './queue.ts';
import { serverCopies, serverCopiesById, serverCopy } from './records.ts';

// What screens show: the server's copy with queued changes on top.

export type Editable = 'answer' | 'finding' | 'inspection' | 'taxonomy';

export type Shown<Kind extends Editable> = Readonly<{
  /** Its `rev` is the one that the user is looking at, to be passed back with an edit. */
  record: RecordOf<Kind>;
  onServer: RecordOf<Kind> | null;
  /** Counts its photos too. */
  sync: SyncState;
}>;

function layered<Kind extends Editable>(
  onServer: RecordOf<Kind> | null,
  changes: readonly PendingChange[],
): RecordOf<Kind> | null {
  const last = changes.at(-1);
  if (!last) return onServer;
  if (last.op === 'upsert') return { ...(last.payload as RecordOf<Kind>), rev: last.baseRev };
  // A delete that did not go through brings its record back, to carry the badge.
  return changes.every((change) => change.status === 'queued') ? null : onServer;
}

function photoIdsOf(record: RecordOf<Editable>): readonly string[] {
  return 'photoIds' in record ? record.photoIds : [];
}

function stateOf(changes: readonly PendingChange[], photos: readonly Photo[]): SyncState {
  return syncStateOf([...changes, ...photos]);
}

export async function shownRecord<Kind extends Editable>(
  db: Reader,
  entity: Kind,
  id: string,
): Promise<Shown<Kind> | null> {
  const { record: onServer } = await serverCopy(db, entity, id);
  const changes = await changesOfSubject(db, recordSubject(entity, id));
  const record = layered(onServer, changes);
  if (!record) return null;
  const photoIds = photoIdsOf(record);
  const photos = photoIds.length > 0 ? await photosById(db, photoIds) : [];
  return { record, onServer, sync: stateOf(changes, photos) };
}

function groupedByEntityId(changes: readonly PendingChange[]): Map<string, PendingChange[]> {
  const groups = new Map<string, PendingChange[]>();
  for (const change of changes) {
    groups.set(change.entityId, [...(groups.get(change.entityId) ?? []), change]);
  }
  return groups;
}

async function layeredAll<Kind extends Editable>(
  db: Reader,
  onServers: readonly RecordOf<Kind>[],
  pending: readonly PendingChange[],
): Promise<Shown<Kind>[]> {
  const copies = new Map(onServers.map((copy) => [copy.id, copy]));
  const queued = groupedByEntityId(pending);
  const unsent = new Map((await unsentPhotos(db)).map((photo) => [photo.id, photo]));
  return [...new Set([...copies.keys(), ...queued.keys()])].flatMap((id) => {
    const onServer = copies.get(id) ?? null;
    const changes = queued.get(id) ?? [];
    const record = layered(onServer, changes);
    if (!record) return [];
    const photos = photoIdsOf(record).flatMap((photoId) => unsent.get(photoId) ?? []);
    return [{ record, onServer, sync: stateOf(changes, photos) }];
  });
}

/** Those of one audit; for taxonomy, of one organisation. */
export async function shownRecords<Kind extends Editable>(
  db: Reader,
  entity: Kind,
  parentId: string,
): Promise<Shown<Kind>[]> {
  db.watch(topics.within(entity, parentId));
  const copies = await serverCopies(db, entity, parentId);
  const pending = await selectChanges(db, 'entity = ? AND parent_id = ?', [entity, parentId]);
  return layeredAll(db, copies, pending);
}

export async function shownRecordsById<Kind extends Editable>(
  db: Reader,
  entity: Kind,
  ids: readonly string[],
): Promise<Shown<Kind>[]> {
  const copies = await serverCopiesById(db, entity, ids);
  const pending = await selectChanges(db, 'subject IN (SELECT value FROM json_each(?))', [
    JSON.stringify(ids.map((id) => recordSubject(entity, id))),
  ]);
  return layeredAll(db, copies, pending);
}

function withQueued(onServer: Audit, started: boolean, commands: readonly PendingChange[]): Audit {
  let audit = started ? auditAfterAnswer(onServer) : onServer;
  for (const { status, payload, createdAt } of commands) {
    if (status !== 'refused') audit = auditAfterCommand(audit, payload as AuditCommand, createdAt);
  }
  return audit;
}

/** Which of the audits the server still has as assigned, though they have an answer. */
async function startedAmong(db: Reader, audits: readonly Audit[]): Promise<Set<string>> {
  const ids = audits.filter(({ state }) => state === 'assigned').map(({ id }) => id);
  if (ids.length === 0) return new Set();
  const rows = await db.all<{ id: string }>(
    `SELECT value AS id FROM json_each(?)
     WHERE EXISTS (SELECT 1 FROM record WHERE entity = 'answer' AND parent_id = value)
       OR EXISTS (SELECT 1 FROM pending_change WHERE subject > ? || value || ':'
         AND subject < ? || value || ';' AND parent_id = value)`,
    [JSON.stringify(ids), recordSubject('answer', ''), recordSubject('answer', '')],
  );
  const started = new Set(rows.map(({ id }) => id));
  // Only the first answer changes an audit, so later taps need not wake whoever shows it.
  for (const id of ids) {
    if (!started.has(id)) db.watch(topics.all('answer'), topics.within('answer', id));
  }
  return started;
}

export async function shownAudit(db: Reader, auditId: string): Promise<Audit | null> {
  const { record } = await serverCopy(db, 'audit', auditId);
  if (!record) return null;
  const started = await startedAmong(db, [record]);
  return withQueued(record, started.has(auditId), await pendingCommands(db, auditId));
}

export async function shownAudits(db: Reader, orgId: string): Promise<Audit[]> {
  const commands = groupedByEntityId(await selectChanges(db, `entity = 'audit'`));
  const audits = await serverCopies(db, 'audit', orgId);
  const started = await startedAmong(db, audits);
  return audits.map((audit) =>
    withQueued(audit, started.has(audit.id), commands.get(audit.id) ?? []),
  );
}
