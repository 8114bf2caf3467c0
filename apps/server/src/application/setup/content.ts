import type { Checklist, Edition, Regulation, Standard, TaxonomyNode } from '@audit/contracts';
import { withBuiltInStandards } from '@audit/domain';

import { logAct } from '../../db/repositories/changeLog.ts';
import { insertChecklist, insertEdition } from '../../db/repositories/content.ts';
import { putRecords, recordsWhere } from '../../db/repositories/records.ts';
import type { Db } from '../../db/tables.ts';
import type { Write } from '../server.ts';
import { refreshAudits } from './auditContent.ts';

// Plain stores for imports. Editions, checklists and standards need a `change` over 'all'.

/** The public standards, with one organisation's manuals if it is named. */
export async function standardsFor(db: Db, orgId: string | null): Promise<Standard[]> {
  return withBuiltInStandards(await recordsWhere(db, 'standard', { orgIds: ['', orgId ?? ''] }));
}

export async function storeStandards(write: Write, standards: readonly Standard[]): Promise<void> {
  const stored = await putRecords(write, 'standard', standards, ({ orgId }) => ({
    orgId: orgId ?? '',
    auditId: null,
    readerId: null,
  }));
  for (const { id, orgId } of stored)
    await logAct(write, { orgId, entity: 'standard', entityId: id, op: 'import' });
}

export async function storeEdition(
  write: Write,
  heading: Omit<Edition, 'regulationCount' | 'bytes'>,
  regulations: readonly Regulation[],
): Promise<Edition> {
  const bytes = regulations.reduce(
    (sum, regulation) => sum + Buffer.byteLength(JSON.stringify(regulation)),
    0,
  );
  const edition = { ...heading, regulationCount: regulations.length, bytes };
  const { orgId, documentId, version } = edition;
  await insertEdition(write.db, edition, regulations);
  await logAct(write, {
    orgId,
    entity: 'document',
    entityId: documentId,
    op: 'import',
    detail: { version },
  });
  await refreshAudits(write);
  return edition;
}

export async function storeChecklist(
  write: Write,
  checklist: Checklist,
  orgId: string | null,
): Promise<void> {
  const { id, version } = checklist;
  await insertChecklist(write.db, checklist, orgId);
  await logAct(write, {
    orgId,
    entity: 'checklist',
    entityId: id,
    op: 'import',
    detail: { version },
  });
  await refreshAudits(write);
}

export async function storeTaxonomy(write: Write, nodes: readonly TaxonomyNode[]): Promise<void> {
  const stored = await putRecords(write, 'taxonomy', nodes, ({ orgId }) => ({
    orgId,
    auditId: null,
    readerId: null,
  }));
  const orgId = stored[0]?.orgId;
  if (!orgId) return;
  await logAct(write, { orgId, entity: 'taxonomy', entityId: orgId, op: 'store', detail: stored });
}
