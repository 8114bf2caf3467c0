import type { TaxonomyNode } from '@audit/contracts';

import { getSetting, putSettings } from '../../db/repositories/settings.ts';
import { shownRecords } from '../../db/repositories/shown.ts';
import type { Writer } from '../../db/store.ts';
import type { Reader } from '../workspace.ts';

export type TaxonomyEntry = TaxonomyNode &
  Readonly<{
    /** The labels above it, from the top. */
    ancestors: readonly string[];
  }>;

const RECENT_KEPT = 60;

export function pathOf({ ancestors, label }: TaxonomyEntry): string {
  return [...ancestors, label].join(' › ');
}

/** In tree order, by id. An entry whose parent is not on the device stands at the top. */
export async function taxonomyOf(
  db: Reader,
  orgId: string,
): Promise<ReadonlyMap<string, TaxonomyEntry>> {
  const nodes = (await shownRecords(db, 'taxonomy', orgId)).map(({ record }) => record);
  const { compare } = new Intl.Collator(undefined, { numeric: true });
  nodes.sort((a, b) => compare(a.label, b.label));
  const children = new Map(nodes.map(({ id }) => [id, [] as TaxonomyNode[]]));
  const tops: TaxonomyNode[] = [];
  for (const node of nodes) (children.get(node.parentId ?? '') ?? tops).push(node);

  const entries = new Map<string, TaxonomyEntry>();
  function add(node: TaxonomyNode, ancestors: readonly string[]): void {
    entries.set(node.id, { ...node, ancestors });
    for (const child of children.get(node.id) ?? []) add(child, [...ancestors, node.label]);
  }
  for (const node of tops) add(node, []);
  return entries;
}

/** Ids, the latest choice first. */
export function recentChoices(db: Reader): Promise<readonly string[]> {
  return getSetting(db, 'recentTaxonomy');
}

export async function rememberChoices(db: Writer, ids: readonly (string | null)[]): Promise<void> {
  const all = new Set([...ids.filter((id) => id !== null), ...(await recentChoices(db))]);
  await putSettings(db, { recentTaxonomy: [...all].slice(0, RECENT_KEPT) });
}
