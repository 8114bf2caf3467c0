import type { TaxonomyNode } from '@audit/contracts';
import { proposedNode } from '@audit/domain';

import { enqueue } from '../../db/repositories/queue.ts';
import { shownRecords } from '../../db/repositories/shown.ts';
import type { Workspace } from '../workspace.ts';
import { requireAccess } from './access.ts';
import { timeOfEdit } from './queueing.ts';

type Proposal = Pick<TaxonomyNode, 'kind' | 'label' | 'parentId'> & Readonly<{ auditId: string }>;

/** The entry is usable at once. One of that name that is already there is returned instead. */
export function proposeTaxonomyEntry(
  workspace: Workspace,
  { auditId, ...entry }: Proposal,
): Promise<TaxonomyNode> {
  return workspace.store.write(async (db) => {
    const { orgId } = (await requireAccess(db, auditId, 'raise')).audit;
    const node = proposedNode(workspace.device.newId(), { ...entry, orgId });
    const twin = (await shownRecords(db, 'taxonomy', orgId)).find(
      ({ record }) =>
        record.kind === node.kind &&
        record.parentId === node.parentId &&
        record.label.toLowerCase() === node.label.toLowerCase(),
    );
    if (twin) return twin.record;
    const { rev: _rev, ...payload } = node;
    await enqueue(db, {
      id: workspace.newChangeId(),
      entity: 'taxonomy',
      entityId: node.id,
      parentId: orgId,
      op: 'upsert',
      payload,
      baseRev: 0,
      createdAt: await timeOfEdit(workspace, db),
      label: `Proposed ${node.kind}: ${node.label}`,
    });
    return node;
  });
}
