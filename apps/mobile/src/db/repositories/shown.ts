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
import { serverCopies, serverCopy } from './records.ts';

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

/** Those of one audit; for taxonomy, of one organisation. */
export async function shownRecords<Kind extends Editable>(
  db: Reader,
  entity: Kind,
  parentId: string,
): Promise<Shown<Kind>[]> {
  db.watch(topics.within(entity, parentId));
  const copies = new Map((await serverCopies(db, entity, parentId)).map((copy) => [copy.id, copy]));
  const queued = groupedByEntityId(
    await selectChanges(db, 'entity = ? AND parent_id = ?', [entity, parentId]),
  );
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

async function withQueued(
  db: Reader,
  onServer: Audit,
  commands: readonly PendingChange[],
): Promise<Audit> {
  let audit = onServer;
  if (audit.state === 'assigned' && (await hasAnswers(db, audit.id))) {
    audit = auditAfterAnswer(audit);
  }
  for (const { status, payload, createdAt } of commands) {
    if (status !== 'refused') audit = auditAfterCommand(audit, payload as AuditCommand, createdAt);
  }
  return audit;
}

async function hasAnswers(db: Reader, auditId: string): Promise<boolean> {
  const [found] = await db.all(
    `SELECT 1 FROM record WHERE entity = 'answer' AND parent_id = ?1
     UNION ALL SELECT 1 FROM pending_change WHERE entity = 'answer' AND parent_id = ?1 LIMIT 1`,
    [auditId],
  );
  // Only the first answer changes the audit, so later taps need not wake whoever shows it.
  if (!found) db.watch(topics.all('answer'), topics.within('answer', auditId));
  return Boolean(found);
}

export async function shownAudit(db: Reader, auditId: string): Promise<Audit | null> {
  const { record } = await serverCopy(db, 'audit', auditId);
  return record && withQueued(db, record, await pendingCommands(db, auditId));
}

export async function shownAudits(db: Reader, orgId: string): Promise<Audit[]> {
  const commands = groupedByEntityId(await selectChanges(db, `entity = 'audit'`));
  const audits: Audit[] = [];
  for (const audit of await serverCopies(db, 'audit', orgId)) {
    audits.push(await withQueued(db, audit, commands.get(audit.id) ?? []));
  }
  return audits;
}
