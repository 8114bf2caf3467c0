import { itemSearch } from '@audit/domain';

import {
  checklistItem,
  checklistItems,
  sectionsOf,
  type SectionHeading,
} from '../../db/repositories/checklist.ts';
import { serverCopy } from '../../db/repositories/records.ts';
import { auditAccess } from '../fieldwork/access.ts';
import { standardsOf } from '../standards.ts';
import type { Reader } from '../workspace.ts';

export type { SectionHeading };

export type ChecklistOutline = Readonly<{
  /** Those that have items. None until the audit is downloaded. */
  sections: readonly SectionHeading[];
  total: number;
  /** The position of the item that was asked for, or else of its section's first. */
  opensAt: number;
}>;

export async function checklistOutline(
  db: Reader,
  auditId: string,
  { itemId, sectionId }: Readonly<{ itemId?: string; sectionId?: string }>,
): Promise<ChecklistOutline> {
  const sections = (await sectionsOf(db, auditId)).filter(({ itemCount }) => itemCount > 0);
  const item = itemId === undefined ? null : await checklistItem(db, auditId, itemId);
  return {
    sections,
    total: sections.reduce((sum, { itemCount }) => sum + itemCount, 0),
    opensAt: item?.position ?? sections.find(({ id }) => id === sectionId)?.start ?? 0,
  };
}

export type ChecklistAccess = Readonly<{ readOnlyBecause: string | null; canRaise: boolean }>;

export async function checklistAccess(db: Reader, auditId: string): Promise<ChecklistAccess> {
  const { refusal } = await auditAccess(db, auditId);
  return { readOnlyBecause: refusal('answer')?.message ?? null, canRaise: !refusal('raise') };
}

export type PositionSearch = (typed: string) => number[];

/** Reads the whole checklist, so it does nothing until `isWanted`. */
export async function checklistSearch(
  db: Reader,
  auditId: string,
  isWanted: boolean,
): Promise<PositionSearch | null> {
  if (!isWanted) return null;
  const { record: audit } = await serverCopy(db, 'audit', auditId);
  const standards = audit ? await standardsOf(db, audit.orgId) : [];
  const search = itemSearch(
    await checklistItems(db, auditId),
    standards.filter(({ id }) => audit?.standardIds.includes(id)),
  );
  return (typed) => search(typed).map(({ position }) => position);
}
