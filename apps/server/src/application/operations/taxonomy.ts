import { Refusal, type TaxonomyNode } from '@audit/contracts';

import { recordById, recordsWhere } from '../../db/repositories/records.ts';
import type { Db } from '../../db/tables.ts';
import { change, type Server } from '../server.ts';
import { storeTaxonomy } from '../setup/content.ts';
import { requireOrganisation } from '../setup/people.ts';

/** `path` is its label after its parents', as in `Tools > Calibration`. */
export type PlacedNode = TaxonomyNode & Readonly<{ path: string }>;

/** From the top of its tree down to the node. */
function lineOf(id: string, byId: ReadonlyMap<string, TaxonomyNode>): TaxonomyNode[] {
  const line = new Set<TaxonomyNode>();
  for (let node = byId.get(id); node && !line.has(node); node = byId.get(node.parentId ?? '')) {
    line.add(node);
  }
  return [...line].reverse();
}

async function nodesById(db: Db, orgId: string): Promise<Map<string, TaxonomyNode>> {
  const nodes = await recordsWhere(db, 'taxonomy', { orgIds: [orgId] });
  return new Map(nodes.map((node) => [node.id, node]));
}

export async function listTaxonomy(
  { db }: Pick<Server, 'db'>,
  orgId: string,
): Promise<PlacedNode[]> {
  await requireOrganisation(db, orgId);
  const byId = await nodesById(db, orgId);
  return [...byId.values()]
    .map((node) => {
      const labels = lineOf(node.id, byId).map(({ label }) => label);
      return { ...node, path: labels.join(' > ') };
    })
    .sort((a, b) => a.kind.localeCompare(b.kind) || a.path.localeCompare(b.path));
}

/** Its parents are accepted with it, if they too were proposed. */
export async function acceptTaxonomy(server: Server, id: string): Promise<TaxonomyNode> {
  const node = await recordById(server.db, 'taxonomy', id);
  if (!node) {
    throw new Refusal('not_found', `There is no taxonomy entry "${id}". See "taxonomy list".`);
  }
  return change(server, [node.orgId], async (write) => {
    const line = lineOf(id, await nodesById(write.db, node.orgId));
    await storeTaxonomy(
      write,
      line.map((entry) => ({ ...entry, proposed: false })),
    );
    return (await recordById(write.db, 'taxonomy', id)) ?? node;
  });
}
