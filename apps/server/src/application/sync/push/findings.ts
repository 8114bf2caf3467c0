import {
  checked,
  DeletePayload,
  FindingPayload,
  matches,
  Refusal,
  type Audit,
  type Change,
  type Finding,
} from '@audit/contracts';
import {
  citationOf,
  conflicts,
  deleteRefusal,
  findingAfterEdit,
  permissionRefusal,
  splitFindingNumber,
} from '@audit/domain';

import { visibleRegulation } from '../../../db/repositories/content.ts';
import { recordsWhere } from '../../../db/repositories/records.ts';
import { teamOf } from '../../auditRecords.ts';
import { admit, reachableAudit, refuseForeign, refuseOtherId, updateAudit } from './admission.ts';
import type { Applied, Batch } from './batch.ts';
import { differsFrom } from './echo.ts';

const TAXONOMY_FIELDS = {
  categoryId: 'category',
  departmentId: 'department',
  locationId: 'location',
} as const;

async function refuseUnknownNames(batch: Batch, audit: Audit, finding: Finding): Promise<void> {
  const itemIds = await batch.itemIdsOf(audit);
  if (!finding.itemIds.every((id) => itemIds.has(id))) {
    throw new Refusal('invalid', "payload.itemId is not in the audit's checklist.");
  }
  for (const [field, kind] of Object.entries(TAXONOMY_FIELDS)) {
    const id = finding[field as keyof typeof TAXONOMY_FIELDS];
    const node = id === null ? null : await batch.get('taxonomy', id);
    if (id !== null && (node?.orgId !== audit.orgId || (node.record?.kind ?? kind) !== kind)) {
      throw new Refusal('invalid', `payload.${field} is not a ${kind} of this organisation.`);
    }
  }
}

/** Checks that the organisation may cite each regulation, and makes a bare id a whole citation. */
async function withCitations(batch: Batch, audit: Audit, finding: Finding): Promise<Finding> {
  const ids = new Set([
    finding.regulationId,
    ...finding.citations.map(({ regulationId }) => regulationId),
  ]);
  let { citations } = finding;
  for (const id of ids) {
    if (id === null) continue;
    const regulation = await batch.once(`regulation/${audit.orgId}/${id}`, () =>
      visibleRegulation(batch.write.db, id, audit.orgId),
    );
    if (!regulation)
      throw new Refusal(
        'invalid',
        'payload.regulationId is not a regulation of this organisation.',
      );
    if (citations.length === 0) citations = [citationOf(regulation)];
  }
  return { ...finding, citations };
}

/** Devices number their own findings. One that comes with no number gets one with no letter. */
async function withNumber(batch: Batch, finding: Finding): Promise<Finding> {
  if (finding.number) return finding;
  const { auditId } = finding;
  const taken = await batch.once(`numbers/${auditId}`, async () => {
    await batch.flush();
    const numbers = (await recordsWhere(batch.write.db, 'finding', { auditId })).map(
      ({ number }) => number,
    );
    return new Set(numbers.filter((number) => !splitFindingNumber(number).letter));
  });
  let count = taken.size + 1;
  while (taken.has(String(count))) count += 1;
  taken.add(String(count));
  return { ...finding, number: String(count) };
}

export async function applyFinding(batch: Batch, change: Change): Promise<Applied> {
  const { userId, writer, write } = batch;
  const payload = checked(FindingPayload, change.payload, 'payload', 'invalid');
  refuseOtherId(change, payload.id);
  const audit = await reachableAudit(batch, payload.auditId);
  const current = await batch.get('finding', change.entityId);
  refuseForeign(current, audit);
  const edit = { id: change.entityId, payload, userId, now: write.now };
  await admit(
    batch,
    change,
    audit,
    'raise',
    findingAfterEdit({ ...edit, current: null, reviewRefusal: null }),
  );
  if (current && conflicts(current, writer, change.baseRev))
    return { stored: current, differs: true, conflict: true };
  const reviewRefusal = permissionRefusal('review', audit, batch.actorIn(audit.orgId));
  const edited = findingAfterEdit({ ...edit, current: current?.record ?? null, reviewRefusal });
  await refuseUnknownNames(batch, audit, edited);
  const finding = await withNumber(batch, await withCitations(batch, audit, edited));
  const stored = batch.put('finding', finding.id, finding, teamOf(audit));
  await updateAudit(batch, audit);
  return { stored, differs: differsFrom(payload, finding, userId) };
}

/** After a restore a delete can arrive before its finding does, which must then meet a tombstone. */
async function deleteUnknown(batch: Batch, change: Change): Promise<Applied> {
  if (!matches(DeletePayload, change.payload)) return { stored: null, differs: false };
  const audit = await reachableAudit(batch, change.payload.auditId);
  await admit(batch, change, audit, 'raise', null);
  return { stored: batch.put('finding', change.entityId, null, teamOf(audit)), differs: false };
}

export async function applyFindingDelete(batch: Batch, change: Change): Promise<Applied> {
  const current = await batch.get('finding', change.entityId);
  if (!current?.auditId) return deleteUnknown(batch, change);
  const audit = await reachableAudit(batch, current.auditId);
  if (!current.record) return { stored: current, differs: true };
  await admit(batch, change, audit, 'raise', null);
  if (conflicts(current, batch.writer, change.baseRev))
    return { stored: current, differs: true, conflict: true };
  const refusal = deleteRefusal(current.record);
  if (refusal) throw refusal;
  return { stored: batch.put('finding', current.id, null, teamOf(audit)), differs: false };
}
