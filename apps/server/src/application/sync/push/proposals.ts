import { checked, Refusal, TaxonomyPayload, type Change } from '@audit/contracts';
import { proposedNode } from '@audit/domain';

import { refuseOtherId } from './admission.ts';
import type { Applied, Batch } from './batch.ts';
import { differsFrom } from './echo.ts';

/** An auditor can add an entry but never change one, so a known id is answered with its entry. */
export async function applyProposal(batch: Batch, change: Change): Promise<Applied> {
  const payload = checked(TaxonomyPayload, change.payload, 'payload', 'invalid');
  refuseOtherId(change, payload.id);
  const { orgId } = payload;
  const { grants } = batch.actorIn(orgId);
  const current = await batch.get('taxonomy', change.entityId);
  if (!grants || (current && current.orgId !== orgId)) throw new Refusal('no_access');
  if (!grants.canRaiseFindings) {
    throw new Refusal('not_permitted', 'You do not have permission to propose taxonomy entries.');
  }
  if (current) return { stored: current, differs: true };
  const node = proposedNode(change.entityId, payload);
  const parent =
    node.parentId === null ? null : (await batch.get('taxonomy', node.parentId))?.record;
  if (node.parentId !== null && (parent?.orgId !== orgId || parent.kind !== node.kind)) {
    throw new Refusal('invalid', `payload.parentId is not a ${node.kind} of this organisation.`);
  }
  const stored = batch.put('taxonomy', node.id, node, { orgId, auditId: null, readerId: null });
  return { stored, differs: differsFrom(payload, node, batch.userId) };
}
