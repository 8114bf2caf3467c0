import type { Answer } from '@audit/contracts';
import { markOf, type AnswerMark } from '@audit/domain';

import type { Reader } from '../store.ts';
import { topics } from '../topics.ts';

// Sums over an audit's answers, worked out in SQL so that thousands of them are never parsed.

/** As in `shown.ts`: the last queued change of each answer, or else the server's copy. */
const SHOWN_ANSWERS = `WITH queued AS MATERIALIZED (
    SELECT entity_id AS id, payload AS body, max(seq) FROM pending_change
    WHERE entity = 'answer' AND parent_id = ?1 GROUP BY entity_id
  ), answer AS (
    SELECT id, body FROM queued UNION ALL
    SELECT id, body FROM record
    WHERE entity = 'answer' AND parent_id = ?1 AND id NOT IN (SELECT id FROM queued)
  )`;

function watchAnswers(db: Reader, auditId: string): void {
  db.watch(topics.all('answer'), topics.within('answer', auditId));
}

/** Needs no download, since answers come with every pull. */
export async function answeredCount(db: Reader, auditId: string): Promise<number> {
  watchAnswers(db, auditId);
  const [row] = await db.all<{ count: number }>(
    `${SHOWN_ANSWERS} SELECT count(body ->> 'result') AS count FROM answer`,
    [auditId],
  );
  return row?.count ?? 0;
}

export type PlacedMark = AnswerMark & Readonly<{ position: number; sectionId: string }>;

type MarkRow = [number, string, Answer['result'], string, Answer | null];

/** One for each downloaded item that has an answer. They come as one row, as rows are slow to cross. */
export async function answerMarks(db: Reader, auditId: string): Promise<PlacedMark[]> {
  watchAnswers(db, auditId);
  db.watch(topics.downloads);
  const [row] = await db.all<{ marks: string }>(
    `${SHOWN_ANSWERS}
     SELECT json_group_array(json_array(position, section_id, answer.body ->> 'result',
       answer.body ->> 'authorId',
       iif(json_type(answer.body, '$.concurrent') IS NULL, NULL, json(answer.body)))) AS marks
     FROM answer CROSS JOIN checklist_item AS item
       ON item.audit_id = ?1 AND item.id = answer.body ->> 'itemId'`,
    [auditId],
  );
  const marks: MarkRow[] = JSON.parse(row?.marks ?? '[]');
  return marks.map(([position, sectionId, result, authorId, contested]) => {
    const differs = contested !== null && markOf(contested).differs;
    return { position, sectionId, result, authorId, differs };
  });
}
