import type { PushReply, PushResult } from '@audit/contracts';

import {
  adoptPayloads,
  archiveAccepted,
  countFailedAttempt,
  markConflict,
  markRefused,
  queuedCount,
  sendableChanges,
  stillQueued,
} from '../db/repositories/outbox.ts';
import { dropChanges, wireChange, type PendingChange } from '../db/repositories/queue.ts';
import { putRecords } from '../db/repositories/records.ts';
import { getSetting, putSettings } from '../db/repositories/settings.ts';
import type { Writer } from '../db/store.ts';
import { noteAudits } from './access.ts';
import type { BatchSize } from './batchSize.ts';
import { costsAttempt, type ReportProgress, type SyncContext } from './context.ts';
import { isRefusal } from './link.ts';

type Batch = Readonly<{ changes: PendingChange[]; waiting: number; epoch: string | null }>;

/** The batch is marked as sent before it leaves, because its reply may never come. */
async function takeBatch(db: Writer, size: number): Promise<Batch | null> {
  const changes = await sendableChanges(db, size);
  const last = changes.at(-1);
  if (!last) return null;
  const sentThroughSeq = Math.max(last.seq, await getSetting(db, 'sentThroughSeq'));
  await putSettings(db, { sentThroughSeq });
  return { changes, waiting: await queuedCount(db), epoch: await getSetting(db, 'epoch') };
}

/** A conflict is over when a later change of its record was accepted, as a second delete is. */
async function dropOvertaken(
  db: Writer,
  { changes }: Batch,
  { results }: PushReply,
): Promise<void> {
  const having = (status: PushResult['status']): PendingChange[] =>
    changes.filter((_change, index) => results[index]?.status === status);
  const conflicts = having('conflict');
  if (conflicts.length === 0) return;
  const lastAccepted = new Map(having('accepted').map(({ subject, seq }) => [subject, seq]));
  await dropChanges(
    db,
    conflicts.filter(({ subject, seq }) => seq < (lastAccepted.get(subject) ?? 0)),
  );
}

async function applyResults(db: Writer, batch: Batch, reply: PushReply): Promise<void> {
  const isCurrent = await stillQueued(db, batch.changes);
  const accepted: PendingChange[] = [];
  const asSent: [seq: number, rev: number][] = [];
  const copies = new Map<
    PendingChange['entity'],
    NonNullable<PushReply['results'][0]['record']>[]
  >();
  for (const [index, { status, rev, record, error }] of reply.results.entries()) {
    const change = batch.changes[index];
    if (!change) break;
    if (record) {
      if (!copies.has(change.entity)) copies.set(change.entity, []);
      copies.get(change.entity)?.push(record);
    }
    if (!isCurrent(change)) continue;
    if (status === 'conflict') await markConflict(db, change);
    else if (status === 'rejected') await markRefused(db, change, error?.message ?? 'Refused.');
    else {
      accepted.push(change);
      if (!record && rev !== undefined && change.entity !== 'audit') asSent.push([change.seq, rev]);
    }
  }
  await dropOvertaken(db, batch, reply);
  await adoptPayloads(db, asSent);
  for (const [entity, records] of copies) await putRecords(db, entity, records);
  await archiveAccepted(db, accepted);
  const inAudits = batch.changes.filter(({ entity }) => entity !== 'taxonomy');
  await noteAudits(db, [...new Set(inAudits.map(({ parentId }) => parentId))]);
  if (!batch.epoch) await putSettings(db, { epoch: reply.epoch });
}

/** Returns when the queue can carry on at once; otherwise the failure ends this sync. */
async function absorbFailure(
  { store, network }: SyncContext,
  { changes }: Batch,
  size: BatchSize,
  error: unknown,
): Promise<void> {
  if (isRefusal(error, 'too_large') && changes.length > 1)
    return size.afterTooLarge(changes.length);
  if (isRefusal(error, 'too_large', 'no_access', 'not_permitted')) {
    return store.write(async (db) => {
      for (const change of changes) await markRefused(db, change, error.message);
    });
  }
  if (costsAttempt(error, network)) {
    size.afterFailure(changes.length);
    await store.write((db) => countFailedAttempt(db, changes, error.message));
  }
  throw error;
}

/** Sends the queue, oldest first, until nothing in it may go. */
export async function pushChanges(
  context: SyncContext,
  size: BatchSize,
  report: ReportProgress,
): Promise<void> {
  const { store, link, deviceId } = context;
  let done = 0;
  for (;;) {
    const batch = await store.write((db) => takeBatch(db, size.current()));
    if (!batch) return;
    report({ step: 'changes', done, total: done + batch.waiting });
    const changes = batch.changes.map(wireChange);
    const reply = await link
      .push({ deviceId, epoch: batch.epoch ?? undefined, changes })
      .catch((error: unknown) => absorbFailure(context, batch, size, error));
    if (!reply) continue;
    await store.write((db) => applyResults(db, batch, reply));
    size.afterSuccess();
    done += changes.length;
    report({ step: 'changes', done, total: done - changes.length + batch.waiting });
  }
}
