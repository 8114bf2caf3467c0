import { nextUnanswered } from '@audit/domain';

import { answerMarks } from '../../db/repositories/answerMarks.ts';
import { checklistItemsBy } from '../../db/repositories/checklist.ts';
import { tallyOf } from '../checklist/tally.ts';
import { auditAccess } from '../fieldwork/access.ts';
import type { Workspace } from '../workspace.ts';

/** The id of the item to start or continue at; the first of all when every one is answered. */
export function firstUnanswered(
  { store }: Workspace,
  auditId: string,
): Promise<string | undefined> {
  return store.read(async (db) => {
    const { audit } = await auditAccess(db, auditId);
    const { marks } = tallyOf(await answerMarks(db, auditId));
    const position = nextUnanswered(marks, audit.itemCount) ?? 0;
    const [item] = await checklistItemsBy(db, auditId, 'position', [position]);
    return item?.id;
  });
}
