import type { LateEntry } from '@audit/contracts';
import { INSPECTION_KIND_WORDS, INSPECTION_RESULT_WORDS, RESULT_WORDS } from '@audit/domain';

import { checklistItemsBy } from '../../db/repositories/checklist.ts';
import { serverCopies } from '../../db/repositories/records.ts';
import { auditAccess } from '../fieldwork/access.ts';
import { namesIn } from '../people.ts';
import type { Reader } from '../workspace.ts';

type Words = Readonly<{ heading: string; lines: readonly string[] }>;

export type LateWork = Words &
  Readonly<{ id: string; author: string; receivedAt: string; photoIds: string[] }>;

function wordsOf({ entity, record }: LateEntry, numbers: ReadonlyMap<string, string>): Words {
  if (!record) return { heading: `Asked to delete a ${entity}`, lines: [] };
  if ('title' in record) {
    const heading = `Finding ${record.number}: ${record.title}`;
    return { heading, lines: [record.evidence, record.description] };
  }
  if ('subject' in record) {
    const heading = `${INSPECTION_KIND_WORDS[record.kind]}: ${record.subject}`;
    return { heading, lines: [INSPECTION_RESULT_WORDS[record.result], record.notes] };
  }
  const number = numbers.get(record.itemId);
  const result = record.result ? RESULT_WORDS[record.result] : 'Unanswered';
  return {
    heading: `${number ? `Item ${number}` : 'An item'}: ${result}`,
    lines: [record.comment],
  };
}

/** Newest first. Only the lead's device has any. */
export async function lateWork(db: Reader, auditId: string): Promise<LateWork[]> {
  const entries = await serverCopies(db, 'lateEntry', auditId);
  if (entries.length === 0) return [];
  const nameOf = await namesIn(db, (await auditAccess(db, auditId)).audit.orgId);
  const itemIds = entries.flatMap(({ record }) =>
    record && 'comment' in record ? [record.itemId] : [],
  );
  const items = await checklistItemsBy(db, auditId, 'id', itemIds);
  const numbers = new Map(items.map(({ id, number }) => [id, number]));
  return entries
    .sort((a, b) => b.receivedAt.localeCompare(a.receivedAt))
    .map((entry) => {
      const { id, authorId, receivedAt, record } = entry;
      const { heading, lines } = wordsOf(entry, numbers);
      const photoIds = record?.photoIds ?? [];
      const author = nameOf(authorId);
      return { id, heading, lines: lines.filter(Boolean), author, receivedAt, photoIds };
    });
}
