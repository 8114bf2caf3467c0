import {
  refuseProblems,
  type ImportedTaxon,
  type ImportedTaxonomy,
  type ImportProblem,
  type TaxonomyNode,
} from '@audit/contracts';
import { fold, labelErrors } from '@audit/domain';

import { recordsWhere } from '../../db/repositories/records.ts';
import type { Server } from '../server.ts';
import { storeTaxonomy } from '../setup/content.ts';
import { requireOrganisation } from '../setup/people.ts';
import { derivedId } from './ids.ts';
import { carryOut, isSameJson, listed, type ImportOptions, type ImportResult } from './plan.ts';

const DEEPEST = 20;

const keyOf = (kind: string, ...labels: string[]): string =>
  JSON.stringify([kind, ...labels.map(fold)]);
const labelKey = ({ kind, label }: Pick<TaxonomyNode, 'kind' | 'label'>): string =>
  keyOf(kind, label);
const placeKey = ({
  kind,
  label,
  parentId,
}: Pick<TaxonomyNode, 'kind' | 'label' | 'parentId'>): string => keyOf(kind, label, parentId ?? '');
const pathOf = (parent: string): string[] => parent.split(' > ');
const typedKey = ({ kind, label, parent }: ImportedTaxon): string =>
  keyOf(kind, label, pathOf(parent).at(-1) ?? '');

/** An entry keeps the id of the stored one with its label, also when it moves or was an auditor's proposal. */
function nodesOf(
  entries: readonly ImportedTaxon[],
  stored: readonly TaxonomyNode[],
  orgId: string,
  problems: ImportProblem[],
): TaxonomyNode[] {
  const [byLabel, byTyped] = [Map.groupBy(entries, labelKey), Map.groupBy(entries, typedKey)];
  const [storedByLabel, storedByPlace] = [
    Map.groupBy(stored, labelKey),
    Map.groupBy(stored, placeKey),
  ];
  const storedIds = new Set(stored.map(({ id }) => id));
  const made = new Map<ImportedTaxon, TaxonomyNode | null>();

  /** Undefined where the parent cannot be told. */
  function parentIdOf(
    { kind, parent, place }: ImportedTaxon,
    depth: number,
  ): string | null | undefined {
    if (!parent) return null;
    const [above = '', label = ''] = pathOf(parent).slice(-2);
    const inFile = byLabel.get(keyOf(kind, parent)) ?? byTyped.get(keyOf(kind, label, above));
    const [only, other] = inFile ?? storedByLabel.get(keyOf(kind, parent)) ?? [];
    let message = `Its parents form a loop, or nest over ${DEEPEST} deep.`;
    if (!only) message = `There is no ${kind} "${parent}" to be its parent.`;
    else if (other)
      message = `Several entries are called "${parent}". Put the right one's own parent before it, as in "Base > ${parent}".`;
    else if ('id' in only) return only.id;
    else if (depth < DEEPEST) return nodeOf(only, depth + 1)?.id;
    problems.push({ place, message });
    return undefined;
  }

  function nodeOf(entry: ImportedTaxon, depth = 0): TaxonomyNode | null {
    const known = made.get(entry);
    if (known !== undefined) return known;
    const { kind, label } = entry;
    const parentId = parentIdOf(entry, depth);
    let node: TaxonomyNode | null = null;
    if (parentId !== undefined) {
      const namesakes = storedByLabel.get(labelKey(entry)) ?? [];
      const moved =
        namesakes.length === 1 && byLabel.get(labelKey(entry))?.length === 1 ? namesakes : [];
      const [same] = storedByPlace.get(placeKey({ kind, label, parentId })) ?? moved;
      let id = same?.id ?? derivedId(orgId, placeKey({ kind, label, parentId }));
      while (!same && storedIds.has(id)) id = derivedId(id);
      node = { id, orgId, parentId, label, kind, proposed: false, rev: same?.rev ?? 0 };
    }
    made.set(entry, node);
    return node;
  }

  return entries.flatMap((entry) => nodeOf(entry) ?? []);
}

function loopProblems(
  entries: readonly ImportedTaxon[],
  nodes: readonly TaxonomyNode[],
  all: ReadonlyMap<string, TaxonomyNode>,
): ImportProblem[] {
  return entries.flatMap(({ place }, at) => {
    let node = nodes[at];
    for (let depth = 0; node && depth <= DEEPEST; depth++) node = all.get(node.parentId ?? '');
    return node
      ? {
          place,
          message: `With the stored entries, its parents form a loop or nest over ${DEEPEST} deep.`,
        }
      : [];
  });
}

/** Adds and updates. An entry that the file lacks stays, since findings may point to it. */
export function importTaxonomy(
  server: Server,
  file: ImportedTaxonomy,
  options: ImportOptions & Readonly<{ orgId: string }>,
): Promise<ImportResult<Readonly<{ nodes: number }>>> {
  const { orgId } = options;
  return carryOut(server, options, async (db) => {
    await requireOrganisation(db, orgId);
    const problems = [...file.problems];
    for (const { place, label } of file.entries) {
      for (const message of Object.values(labelErrors(label))) problems.push({ place, message });
    }
    const entries = [
      ...new Map(
        file.entries.map((entry) => [keyOf(entry.kind, entry.label, entry.parent), entry]),
      ).values(),
    ];
    const stored = await recordsWhere(db, 'taxonomy', { orgIds: [orgId] });
    const inOrder = nodesOf(entries, stored, orgId, problems);
    refuseProblems(problems);
    const nodes = new Map(inOrder.map((node) => [node.id, node]));
    const before = new Map(stored.map((node) => [node.id, node]));
    refuseProblems(loopProblems(entries, inOrder, new Map([...before, ...nodes])));

    const changed = [...nodes.values()].filter(
      (node) => !isSameJson(before.get(node.id) ?? null, node),
    );
    const absent = stored
      .filter(({ id, proposed }) => !proposed && !nodes.has(id))
      .map(({ label }) => label);
    return {
      figures: { nodes: nodes.size },
      notes: [
        ...file.notes,
        ...(absent.length > 0 ? [`Kept, though not in the file: ${listed(absent)}.`] : []),
      ],
      steps: changed.length > 0 ? [(write) => storeTaxonomy(write, changed)] : [],
    };
  });
}
