import {
  editionKey,
  type AuditPackage,
  type EarlierFinding,
  type Edition,
  type Regulation,
} from '@audit/contracts';

import type { Reader, Writer } from '../store.ts';
import { topics } from '../topics.ts';

export type Download = Readonly<{
  auditId: string;
  checklistTitle: string;
  checklistVersion: number;
  deviceLetter: string;
  /** The checklist alone; editions are shared between audits. */
  bytes: number;
}>;

const DOWNLOADS = `SELECT audit_id AS auditId, checklist_title AS checklistTitle,
  checklist_version AS checklistVersion, device_letter AS deviceLetter, bytes FROM download`;

/** Bounds the text that one statement has to parse. */
const REGULATIONS_PER_INSERT = 200;

export function allDownloads(db: Reader): Promise<Download[]> {
  db.watch(topics.downloads);
  return db.all<Download>(DOWNLOADS);
}

export async function downloadOf(db: Reader, auditId: string): Promise<Download | null> {
  db.watch(topics.downloads);
  const [row] = await db.all<Download>(`${DOWNLOADS} WHERE audit_id = ?`, [auditId]);
  return row ?? null;
}

export async function earlierFindingsOf(db: Reader, auditId: string): Promise<EarlierFinding[]> {
  db.watch(topics.downloads);
  const [row] = await db.all<{ list: string }>(
    'SELECT earlier_findings AS list FROM download WHERE audit_id = ?',
    [auditId],
  );
  return row ? JSON.parse(row.list) : [];
}

export async function heldEditions(db: Reader): Promise<Edition[]> {
  db.watch(topics.downloads);
  const rows = await db.all<{ body: string }>('SELECT body FROM edition');
  return rows.map((row) => JSON.parse(row.body));
}

export async function putEdition(
  db: Writer,
  edition: Edition,
  regulations: readonly Regulation[],
): Promise<void> {
  const key = editionKey(edition);
  await db.run('INSERT INTO edition (key, body) VALUES (?, ?)', [key, JSON.stringify(edition)]);
  for (let start = 0; start < regulations.length; start += REGULATIONS_PER_INSERT) {
    await db.run(
      `INSERT INTO regulation (edition_key, position, id, heading, outline, text)
       SELECT ?, ? + key, value ->> 'id', json_remove(value, '$.text', '$.outline'),
         value -> 'outline', value ->> 'text' FROM json_each(?)`,
      [key, start, JSON.stringify(regulations.slice(start, start + REGULATIONS_PER_INSERT))],
    );
  }
}

async function removeChecklist(db: Writer, auditId: string): Promise<void> {
  for (const table of ['download', 'checklist_section', 'checklist_item']) {
    await db.run(`DELETE FROM ${table} WHERE audit_id = ?`, [auditId]);
  }
  db.touch(topics.downloads);
}

async function removeUnusedEditions(db: Writer): Promise<void> {
  const unused = await db.all<{ key: string }>(
    `DELETE FROM edition WHERE key NOT IN (SELECT value FROM download, json_each(edition_keys))
     RETURNING key`,
  );
  for (const { key } of unused) await db.run('DELETE FROM regulation WHERE edition_key = ?', [key]);
}

export async function putChecklist(
  db: Writer,
  { audit, checklist, earlierFindings }: AuditPackage,
  deviceLetter: string,
): Promise<void> {
  await removeChecklist(db, audit.id);
  await db.run('INSERT INTO download VALUES (?, ?, ?, ?, ?, ?, ?)', [
    audit.id,
    checklist.title,
    checklist.version,
    deviceLetter,
    JSON.stringify(audit.editions.map(editionKey)),
    JSON.stringify(earlierFindings),
    audit.checklistBytes,
  ]);
  const { sections } = checklist;
  await db.run(
    `INSERT INTO checklist_section (audit_id, position, id, title, item_count)
     SELECT ?, key, value ->> 0, value ->> 1, value ->> 2 FROM json_each(?)`,
    [audit.id, JSON.stringify(sections.map(({ id, title, items }) => [id, title, items.length]))],
  );
  await db.run(
    `INSERT INTO checklist_item (audit_id, position, id, section_id, body)
     SELECT ?, key, value ->> '$[1].id', value ->> 0, value -> 1 FROM json_each(?)`,
    [
      audit.id,
      JSON.stringify(sections.flatMap(({ id, items }) => items.map((item) => [id, item]))),
    ],
  );
  await removeUnusedEditions(db);
}

export async function removeDownload(db: Writer, auditId: string): Promise<void> {
  await removeChecklist(db, auditId);
  await removeUnusedEditions(db);
}
