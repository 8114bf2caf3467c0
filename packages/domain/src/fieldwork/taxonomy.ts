import type { TaxonomyNode, TaxonomyPayload } from '@audit/contracts';

import { labelErrors, refuseErrors } from './validation.ts';

export function proposedNode(id: string, payload: TaxonomyPayload): TaxonomyNode {
  refuseErrors(labelErrors(payload.label));
  const { orgId, kind, parentId = null } = payload;
  return { id, orgId, parentId, label: payload.label.trim(), kind, proposed: true, rev: 0 };
}
