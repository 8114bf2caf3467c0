import { AnswerPayload, checked, InspectionPayload, Refusal, type Change } from '@audit/contracts';
import {
  answerFromPayload,
  auditAfterAnswer,
  inspectionFromPayload,
  mergeAnswer,
  replaces,
} from '@audit/domain';

import { teamOf } from '../../auditRecords.ts';
import { admit, reachableAudit, refuseForeign, refuseOtherId, updateAudit } from './admission.ts';
import type { Applied, Batch } from './batch.ts';
import { differsFrom } from './echo.ts';

// The two kinds of record on which the last writer wins.

export async function applyAnswer(batch: Batch, change: Change): Promise<Applied> {
  const { userId, writer } = batch;
  const payload = checked(AnswerPayload, change.payload, 'payload', 'invalid');
  const audit = await reachableAudit(batch, payload.auditId);
  const answer = answerFromPayload(payload, userId, batch.write.now);
  refuseOtherId(change, answer.id);
  await admit(batch, change, audit, 'answer', answer);
  if (!(await batch.itemIdsOf(audit)).has(answer.itemId)) {
    throw new Refusal('invalid', "payload.itemId is not in the audit's checklist.");
  }
  const current = await batch.get('answer', answer.id);
  const standing = current?.record ? { record: current.record, writer: current.writer } : null;
  const merged = mergeAnswer(standing, { record: answer, writer, baseRev: change.baseRev });
  const stored = batch.put('answer', answer.id, merged, teamOf(audit));
  await updateAudit(batch, audit, auditAfterAnswer(audit));
  return { stored, differs: differsFrom(payload, merged, userId) };
}

export async function applyInspection(batch: Batch, change: Change): Promise<Applied> {
  const { userId, writer } = batch;
  const payload = checked(InspectionPayload, change.payload, 'payload', 'invalid');
  refuseOtherId(change, payload.id);
  const audit = await reachableAudit(batch, payload.auditId);
  const current = await batch.get('inspection', change.entityId);
  refuseForeign(current, audit);
  const standing = current?.record && { ...current, updatedAt: current.record.updatedAt };
  const authorId = current?.record?.authorId ?? userId;
  const inspection = inspectionFromPayload(change.entityId, payload, authorId, batch.write.now);
  await admit(batch, change, audit, 'inspect', inspection);
  if (
    standing &&
    !replaces({ updatedAt: inspection.updatedAt, writer }, standing, change.baseRev)
  ) {
    return { stored: current, differs: true };
  }
  const stored = batch.put('inspection', inspection.id, inspection, teamOf(audit));
  await updateAudit(batch, audit);
  return { stored, differs: differsFrom(payload, inspection, userId) };
}
