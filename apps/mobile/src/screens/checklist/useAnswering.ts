import { markOf } from '@audit/domain';
import { useCallback, type ReactNode } from 'react';

import type { ItemView } from '../../application/checklist/itemViews.ts';
import { answerItem, type AnswerContent } from '../../application/fieldwork/answers.ts';
import { useWorkspace } from '../../hooks/services.ts';
import { useFindingFollowUp } from '../findings/useFindingFollowUp.tsx';
import { useChecklist } from './checklistScope.ts';
import { resultLook } from './itemLooks.ts';
import { useUndoOffer } from './useUndoOffer.ts';

/** A result, or the whole of one of the answers that differ. */
export type Choice = Pick<AnswerContent, 'result'> & Partial<AnswerContent>;

export type Answering = Readonly<{
  /** Resolves once the answer is on disk: true if the item needs nothing more of the auditor. */
  answer(view: ItemView, choice: Choice, onUndo?: () => void): Promise<boolean>;
  sheets: ReactNode;
}>;

export function useAnswering(): Answering {
  const workspace = useWorkspace();
  const { auditId } = useChecklist();
  const { afterAnswer, sheets } = useFindingFollowUp(auditId);
  const { offerUndo, withdrawUndo } = useUndoOffer();

  const answer = useCallback<Answering['answer']>(
    async ({ item, answer: shown }, choice, onUndo) => {
      const [from, to] = [shown?.result ?? null, choice.result];
      const edit = { auditId, itemId: item.id, seenRev: shown?.rev ?? 0 };
      const settles = shown !== null && markOf(shown).differs;
      if (to !== from || settles) {
        await answerItem(workspace, { ...edit, change: choice });
        workspace.device.confirmTap();
      }
      if (to !== from) withdrawUndo();
      if (await afterAnswer({ item, from, to })) return false;

      // In a list a first answer stays in sight, and an offer would only cover the next row.
      if (to !== from && !settles && (onUndo || from)) {
        const undo = (): Promise<unknown> => {
          onUndo?.();
          return answerItem(workspace, { ...edit, change: { result: from } });
        };
        offerUndo(`Item ${item.number}: ${resultLook(to).label}`, undo);
      }
      return to === 'compliant' || to === 'na';
    },
    [afterAnswer, auditId, offerUndo, withdrawUndo, workspace],
  );

  return { answer, sheets };
}
