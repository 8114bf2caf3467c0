import { answerId, Refusal, type Answer } from '@audit/contracts';
import { answerFromPayload } from '@audit/domain';

import { checklistItem, checklistItems, type PlacedItem } from '../../db/repositories/checklist.ts';
import { enqueueFirsts, type NewChange } from '../../db/repositories/queue.ts';
import { shownRecord, shownRecords } from '../../db/repositories/shown.ts';
import type { Writer } from '../../db/store.ts';
import type { Workspace } from '../workspace.ts';
import { requireAccess } from './access.ts';
import { queueRecord, timeOfEdit, upsertOf } from './queueing.ts';

export type AnswerContent = Pick<Answer, 'result' | 'comment' | 'photoIds' | 'photoNotes'>;

export type AnswerEdit = Readonly<{
  auditId: string;
  itemId: string;
  /** The fields that change, or a function that gives them from the answer as it stands. */
  change: Partial<AnswerContent> | ((current: AnswerContent) => Partial<AnswerContent>);
  /** The rev on the user's screen; 0 for an item that showed no answer. */
  seenRev?: number;
}>;

const BLANK: AnswerContent = { result: null, comment: '', photoIds: [] };

function labelOf({ number }: PlacedItem): string {
  return `Answer to item ${number}`;
}

async function queueAnswer(
  workspace: Workspace,
  db: Writer,
  item: PlacedItem,
  before: Answer | null,
  { auditId, change, seenRev }: Omit<AnswerEdit, 'itemId'>,
): Promise<void> {
  const current = before ?? BLANK;
  const content = { ...current, ...(typeof change === 'function' ? change(current) : change) };
  const updatedAt = await timeOfEdit(workspace, db, before);
  const payload = { ...content, auditId, itemId: item.id, updatedAt };
  const after = answerFromPayload(payload, workspace.userId, updatedAt);
  await queueRecord(workspace, db, 'answer', { before, after, seenRev, label: labelOf(item) });
}

/** The answer is on disk when this resolves. */
export function answerItem(workspace: Workspace, edit: AnswerEdit): Promise<void> {
  return workspace.store.write(async (db) => {
    const { auditId, itemId } = edit;
    await requireAccess(db, auditId, 'answer');
    const item = await checklistItem(db, auditId, itemId);
    if (!item) throw new Refusal('not_found', 'Download the audit before answering it.');
    const before = (await shownRecord(db, 'answer', answerId(auditId, itemId)))?.record ?? null;
    await queueAnswer(workspace, db, item, before, edit);
  });
}

/** Marks a section's unanswered items not applicable, and returns how many there were. */
export function markRestNotApplicable(
  workspace: Workspace,
  section: Readonly<{ auditId: string; sectionId: string; reason: string }>,
): Promise<number> {
  return workspace.store.write(async (db) => {
    const { auditId, sectionId } = section;
    const reason = section.reason.trim();
    await requireAccess(db, auditId, 'answer');
    if (!reason) throw new Refusal('invalid', 'Give the reason why these items do not apply.');
    const answers = await shownRecords(db, 'answer', auditId);
    const byItem = new Map(answers.map(({ record }) => [record.itemId, record]));
    const items = await checklistItems(db, auditId, sectionId);
    const rest = items.filter((item) => !byItem.get(item.id)?.result);
    const updatedAt = await timeOfEdit(workspace, db);
    const firsts: NewChange[] = [];
    for (const item of rest) {
      const before = byItem.get(item.id);
      const change = {
        result: 'na',
        comment: `${before?.comment ?? ''}\n${reason}`.trim(),
      } as const;
      if (before) await queueAnswer(workspace, db, item, before, { auditId, change });
      else {
        const payload = { ...change, auditId, itemId: item.id, updatedAt };
        const after = answerFromPayload(payload, workspace.userId, updatedAt);
        firsts.push(upsertOf(workspace, 'answer', { before: null, after, label: labelOf(item) }));
      }
    }
    await enqueueFirsts(db, firsts);
    return rest.length;
  });
}
