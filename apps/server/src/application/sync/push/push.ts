import {
  CHANGE_ENTITIES,
  Id,
  LIMITS,
  matches,
  Refusal,
  type Change,
  type PushReply,
  type PushRequest,
  type PushResult,
} from '@audit/contracts';

import { appendToLog, storedOutcomes } from '../../../db/repositories/changeLog.ts';
import { copyOf, storedByIds, type Stored } from '../../../db/repositories/records.ts';
import type { ChangeLogRow } from '../../../db/tables.ts';
import { checkedEpoch, permissionsOf } from '../../access.ts';
import { writerOf } from '../../digest.ts';
import { change as inTransaction, type Server } from '../../server.ts';
import { createBatch, type Apply, type Batch } from './batch.ts';
import { applyCommand } from './commands.ts';
import { applyFinding, applyFindingDelete } from './findings.ts';
import { applyAnswer, applyInspection } from './lastWriter.ts';
import { applyProposal } from './proposals.ts';

const UPSERTS: Record<Change['entity'], Apply> = {
  answer: applyAnswer,
  finding: applyFinding,
  inspection: applyInspection,
  taxonomy: applyProposal,
  audit: applyCommand,
};

type Outcome = Readonly<{ result: PushResult; stored: Stored | null; payload: string | null }>;

/** JSON can be parsed to a depth from which it cannot be written again. */
function payloadText({ payload }: Change): string {
  try {
    return JSON.stringify(payload ?? null);
  } catch {
    throw new Refusal('invalid', 'payload is nested too deeply.');
  }
}

/** A change checks everything before it writes, so a refusal leaves nothing of it behind. */
async function outcomeOf(batch: Batch, change: Change): Promise<Outcome> {
  const { id, entity, op } = change;
  try {
    if (op === 'delete' && entity !== 'finding')
      throw new Refusal('invalid', 'Only a finding can be deleted.');
    const payload = payloadText(change);
    const { stored, differs, conflict } = await (
      op === 'delete' ? applyFindingDelete : UPSERTS[entity]
    )(batch, change);
    const result: PushResult = conflict
      ? { id, status: 'conflict', code: 409 }
      : { id, status: 'accepted', code: 200 };
    if (stored) result.rev = stored.rev;
    if (stored && differs) result.record = copyOf(stored) as PushResult['record'];
    return { result, stored, payload: stored && op === 'upsert' ? payload : null };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    const { code, message, status } = error;
    const result: PushResult = {
      id,
      status: 'rejected',
      code: status === 403 ? 403 : 422,
      error: { code, message },
    };
    return { result, stored: null, payload: null };
  }
}

/** The user's organisations that the changes can touch, which are the ones to lock. */
async function scopeOf(
  server: Server,
  userId: string,
  changes: readonly Change[],
): Promise<string[]> {
  const own = (await permissionsOf(server.db, userId)).map(({ orgId }) => orgId);
  const named = new Set(changes.map(auditNamedBy));
  const auditIds = [...named].filter((id) => matches(Id, id));
  if (own.length < 2 || auditIds.length < named.size) return own;
  const touched = (await storedByIds(server.db, 'audit', auditIds)).map(({ orgId }) => orgId);
  return own.filter((orgId) => touched.includes(orgId));
}

function auditNamedBy({ entity, entityId, op, payload }: Change): unknown {
  if (entity === 'audit') return entityId;
  return entity === 'taxonomy' || op === 'delete'
    ? null
    : (payload as { auditId?: unknown } | null)?.auditId;
}

function logRow(
  batch: Batch,
  change: Change,
  { result, stored, payload }: Outcome,
  position: number,
): ChangeLogRow {
  return {
    user_id: batch.userId,
    change_id: change.id,
    writer: batch.writer,
    stamp: batch.write.stamp,
    position,
    org_id: stored?.orgId ?? null,
    audit_id: stored?.auditId ?? null,
    entity: change.entity,
    entity_id: change.entityId,
    op: change.op,
    payload,
    outcome: JSON.stringify(result),
  };
}

/** One transaction applies the changes and stores their outcomes, which a repeat is given again. */
export async function push(
  server: Server,
  userId: string,
  request: PushRequest,
): Promise<PushReply> {
  const { changes } = request;
  if (changes.length > LIMITS.changesPerPush) {
    throw new Refusal(
      'too_large',
      `A push can hold at most ${LIMITS.changesPerPush.toLocaleString('en-US')} changes.`,
    );
  }
  const scope = await scopeOf(server, userId, changes);
  return inTransaction(server, scope, async (write) => {
    const { db } = write;
    const epoch = await checkedEpoch(db, request.epoch);
    const permissions = (await permissionsOf(db, userId)).filter(({ orgId }) =>
      scope.includes(orgId),
    );
    const batch = createBatch(write, userId, writerOf(userId, request.deviceId), permissions);
    const outcomes = await storedOutcomes(
      db,
      userId,
      changes.map(({ id }) => id),
    );
    for (const entity of CHANGE_ENTITIES) {
      await batch.preload(
        entity,
        changes.flatMap((change) => (change.entity === entity ? change.entityId : [])),
      );
    }
    const log: ChangeLogRow[] = [];
    const results: PushResult[] = [];
    for (const change of changes) {
      let result = outcomes.get(change.id);
      if (!result) {
        const outcome = await outcomeOf(batch, change);
        ({ result } = outcome);
        outcomes.set(change.id, result);
        log.push(logRow(batch, change, outcome, log.length));
      }
      results.push(result);
    }
    await batch.flush();
    await appendToLog(db, log);
    return { epoch, results };
  });
}
