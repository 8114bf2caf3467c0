import {
  Refusal,
  type Audit,
  type Finding,
  type SubmitReply,
  type SubmitRequest,
  type Workflow,
  type WorkflowsReply,
} from '@audit/contracts';
import { byFindingNumber, counted, permissionRefusal } from '@audit/domain';

import { logAct } from '../../db/repositories/changeLog.ts';
import { insertWorkflows, photoIdsOf, workflowsOf } from '../../db/repositories/evidence.ts';
import { auditChangedSince, putRecords, recordsWhere } from '../../db/repositories/records.ts';
import type { Db } from '../../db/tables.ts';
import { checkedEpoch, permissionIn, visibleAudit } from '../access.ts';
import { closeObstacles, storeAudit, teamOf } from '../auditRecords.ts';
import { digest } from '../digest.ts';
import { change, type Server } from '../server.ts';

/** Derived, so that one finding gets one workflow even across a restore. */
function workflowIdOf(finding: Finding): string {
  return `NC-${digest(finding.id).slice(0, 12).toUpperCase()}`;
}

async function missingPhotoIds(
  db: Db,
  auditId: string,
  excused: readonly string[],
): Promise<string[]> {
  const have = new Set([...(await photoIdsOf(db, auditId)), ...excused]);
  const named = new Set<string>();
  for (const entity of ['answer', 'finding', 'inspection'] as const) {
    for (const { photoIds } of await recordsWhere(db, entity, { auditId }))
      photoIds.forEach((id) => named.add(id));
  }
  return [...named].filter((id) => !have.has(id));
}

async function refuseUnready(
  db: Db,
  audit: Audit,
  { seen, withoutPhotoIds = [] }: SubmitRequest,
): Promise<void> {
  if (audit.state !== 'closed') throw new Refusal('not_closed');
  const obstacles = await closeObstacles(db, audit);
  if (obstacles) throw new Refusal('close_rules', obstacles);
  if (seen && (await auditChangedSince(db, audit.id, Date.parse(seen))))
    throw new Refusal('changed_since');
  const photoIds = await missingPhotoIds(db, audit.id, withoutPhotoIds);
  if (photoIds.length > 0) {
    throw new Refusal('photos_missing', `The server lacks ${counted(photoIds.length, 'photo')}.`, {
      photoIds,
    });
  }
}

function workflowOf(audit: Audit, finding: Finding, openedAt: string): Workflow {
  const id = workflowIdOf(finding);
  return {
    id,
    findingId: finding.id,
    auditId: audit.id,
    orgId: audit.orgId,
    state: 'open',
    departmentId: finding.departmentId,
    dueDate: finding.proposedDue,
    openedAt,
    finding: { ...finding, state: 'in_workflow', serverWorkflowId: id },
  };
}

/** One transaction, so a submit that is cut has done everything or nothing. */
export async function submit(
  server: Server,
  userId: string,
  auditId: string,
  request: SubmitRequest,
): Promise<SubmitReply> {
  const { orgId } = (await visibleAudit(server.db, userId, auditId)).audit;
  return change(server, [orgId], async (write) => {
    const { db, now } = write;
    await checkedEpoch(db, request.epoch);
    const { audit, actor } = await visibleAudit(db, userId, auditId);
    const refusal = permissionRefusal('submit', audit, actor);
    if (refusal) throw refusal;
    const findings = (await recordsWhere(db, 'finding', { auditId })).sort(byFindingNumber);
    if (audit.state !== 'submitted') {
      await refuseUnready(db, audit, request);
      const workflows = findings.map((finding) => workflowOf(audit, finding, now));
      await insertWorkflows(db, workflows);
      await putRecords(
        write,
        'finding',
        workflows.map(({ finding }) => finding),
        () => teamOf(audit),
      );
      await storeAudit(write, { ...audit, state: 'submitted', submittedAt: now, drift: null });
      const detail = { withoutPhotoIds: request.withoutPhotoIds };
      await logAct(write, {
        userId,
        orgId,
        auditId,
        entity: 'audit',
        entityId: auditId,
        op: 'submit',
        detail,
      });
    }
    return {
      findings: findings.map((finding) => ({
        id: finding.id,
        serverWorkflowId: workflowIdOf(finding),
      })),
    };
  });
}

export async function listWorkflows(
  { db }: Server,
  userId: string,
  orgId: string,
): Promise<WorkflowsReply> {
  if (!(await permissionIn(db, orgId, userId))?.canSubmit) throw new Refusal('no_access');
  return { workflows: await workflowsOf(db, orgId) };
}
