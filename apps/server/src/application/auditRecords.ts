import type { Audit } from '@audit/contracts';
import { closeBlockers, describeBlockers, itemsOf } from '@audit/domain';

import { findChecklist } from '../db/repositories/content.ts';
import { storeTeam } from '../db/repositories/members.ts';
import { putRecords, recordsWhere, type Audience } from '../db/repositories/records.ts';
import type { Db } from '../db/tables.ts';
import type { Write } from './server.ts';

export function teamOf(audit: Pick<Audit, 'id' | 'orgId'>): Audience {
  return { orgId: audit.orgId, auditId: audit.id, readerId: null };
}

/** Writes a changed audit as the server, so that every device of its team pulls it. */
export async function storeAudit(write: Write, audit: Audit): Promise<Audit> {
  const [stored = audit] = await putRecords(
    write,
    'audit',
    [{ ...audit, updatedAt: write.now }],
    teamOf,
  );
  await storeTeam(write, stored);
  return stored;
}

/** What stands in the way of closing, in one line; empty when nothing does. */
export async function closeObstacles(db: Db, audit: Audit): Promise<string> {
  const stored = await findChecklist(db, audit.checklistId, audit.checklistVersion);
  const answers = await recordsWhere(db, 'answer', { auditId: audit.id });
  return describeBlockers(
    closeBlockers(
      stored ? itemsOf(stored.checklist) : [],
      new Map(answers.map(({ itemId, result }) => [itemId, result])),
      await recordsWhere(db, 'finding', { auditId: audit.id }),
    ),
  );
}
