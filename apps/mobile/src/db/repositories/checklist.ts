import type { ChecklistItem } from '@audit/contracts';

import type { Reader } from '../store.ts';
import { topics } from '../topics.ts';

export type SectionHeading = Readonly<{ id: string; title: string; itemCount: number }>;

/** `position` counts from 0 across the whole checklist. */
export type PlacedItem = ChecklistItem & Readonly<{ sectionId: string; position: number }>;

export function sectionsOf(db: Reader, auditId: string): Promise<SectionHeading[]> {
  db.watch(topics.downloads);
  return db.all<SectionHeading>(
    `SELECT id, title, item_count AS itemCount FROM checklist_section
     WHERE audit_id = ? ORDER BY position`,
    [auditId],
  );
}

async function selectItems(db: Reader, condition: string, values: string[]): Promise<PlacedItem[]> {
  db.watch(topics.downloads);
  const rows = await db.all<{ body: string; sectionId: string; position: number }>(
    `SELECT body, section_id AS sectionId, position FROM checklist_item
     WHERE ${condition} ORDER BY position`,
    values,
  );
  return rows.map(({ body, sectionId, position }) => ({
    ...JSON.parse(body),
    sectionId,
    position,
  }));
}

/** In their order; with a section, that section's alone. */
export function checklistItems(
  db: Reader,
  auditId: string,
  sectionId?: string,
): Promise<PlacedItem[]> {
  return sectionId === undefined
    ? selectItems(db, 'audit_id = ?', [auditId])
    : selectItems(db, 'audit_id = ? AND section_id = ?', [auditId, sectionId]);
}

export async function checklistItem(
  db: Reader,
  auditId: string,
  itemId: string,
): Promise<PlacedItem | null> {
  const [item] = await selectItems(db, 'audit_id = ? AND id = ?', [auditId, itemId]);
  return item ?? null;
}
