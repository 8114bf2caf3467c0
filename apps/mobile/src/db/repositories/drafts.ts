import type { Reader, Writer } from '../store.ts';
import { topics } from '../topics.ts';

export type Draft<Body> = Readonly<{
  /** That of the record being written. */
  id: string;
  auditId: string;
  entity: 'finding' | 'inspection';
  /** The rev that the form opened on. */
  seenRev: number;
  body: Body;
}>;

export async function draftsOf<Body>(
  db: Reader,
  entity: Draft<Body>['entity'],
  auditId: string,
): Promise<Draft<Body>[]> {
  db.watch(topics.drafts);
  const rows = await db.all<Draft<string>>(
    `SELECT id, audit_id AS auditId, entity, seen_rev AS seenRev, body FROM draft
     WHERE entity = ? AND audit_id = ? ORDER BY rowid`,
    [entity, auditId],
  );
  return rows.map((row) => ({ ...row, body: JSON.parse(row.body) }));
}

export async function putDraft<Body>(db: Writer, draft: Draft<Body>): Promise<void> {
  await db.run(
    `INSERT INTO draft (id, audit_id, entity, seen_rev, body) VALUES (?, ?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET body = excluded.body`,
    [draft.id, draft.auditId, draft.entity, draft.seenRev, JSON.stringify(draft.body)],
  );
  db.touch(topics.drafts);
}

export async function removeDraft(db: Writer, id: string): Promise<void> {
  await db.run('DELETE FROM draft WHERE id = ?', [id]);
  db.touch(topics.drafts);
}

export async function zeroDraftRevs(db: Writer): Promise<void> {
  await db.run('UPDATE draft SET seen_rev = 0');
  db.touch(topics.drafts);
}
