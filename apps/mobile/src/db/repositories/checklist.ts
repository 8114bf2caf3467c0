import type { ChecklistItem } from '@audit/contracts';

import type { Reader } from '../store.ts';
import { topics } from '../topics.ts';

/** `start` is the position of its first item. */
export type SectionHeading = Readonly<{
  id: string;
  title: string;
  itemCount: number;
  start: number;
}>;

/** `position` counts from 0 across the whole checklist. */
export type PlacedItem = ChecklistItem & Readonly<{ sectionId: string; position: number }>;

export function sectionsOf(db: Reader, auditId: string): Promise<SectionHeading[]> {
  db.watch(topics.downloads);
  return db.all<SectionHeading>(
    `SELECT id, title, item_count AS itemCount,
       sum(item_count) OVER (ORDER BY position) - item_count AS start
     FROM checklist_section WHERE audit_id = ? ORDER BY position`,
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

/** In their order. The join keeps the cost to that of the items asked for. */
export function checklistItemsBy(
  db: Reader,
  auditId: string,
  column: 'id' | 'position',
  wanted: readonly (string | number)[],
): Promise<PlacedItem[]> {
  const condition = `rowid IN (SELECT item.rowid FROM json_each(?2) CROSS JOIN checklist_item AS item
    ON item.audit_id = ?1 AND item.${column} = value)`;
  return selectItems(db, condition, [auditId, JSON.stringify(wanted)]);
}

/** Every item, with the standards that it cites. */
export async function itemStandards(
  db: Reader,
  auditId: string,
): Promise<Readonly<{ id: string; position: number; standardIds: string[] }>[]> {
  db.watch(topics.downloads);
  const [row] = await db.all<{ items: string }>(
    `SELECT json_group_array(json_object('id', id, 'position', position, 'standardIds',
       json((SELECT json_group_array(value ->> 'standardId') FROM json_each(body, '$.citations'))))) AS items
     FROM checklist_item WHERE audit_id = ?`,
    [auditId],
  );
  return JSON.parse(row?.items ?? '[]');
}

/** Each item's number, by its id. */
export async function itemNumbersOf(db: Reader, auditId: string): Promise<Map<string, string>> {
  db.watch(topics.downloads);
  const rows = await db.all<{ id: string; number: string }>(
    `SELECT id, body ->> 'number' AS number FROM checklist_item WHERE audit_id = ?`,
    [auditId],
  );
  return new Map(rows.map(({ id, number }) => [id, number]));
}
