import { markOf } from '@audit/domain';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useRef, type ReactNode } from 'react';

import type { ItemView } from '../../application/checklist/itemViews.ts';
import { answerItem, type AnswerContent } from '../../application/fieldwork/answers.ts';
import { useToast } from '../../components/Toast.tsx';
import { useWorkspace } from '../../hooks/services.ts';
import type { Navigation } from '../routes.ts';
import { useChecklist } from './checklistScope.ts';
import { resultLook } from './itemLooks.ts';

/** A result, or the whole of one of the answers that differ. */
export type Choice = Pick<AnswerContent, 'result'> & Partial<AnswerContent>;

export type Answering = Readonly<{
  /** Resolves once the answer is on disk: true if the item needs nothing more of the auditor. */
  answer(view: ItemView, choice: Choice, onUndo?: () => void): Promise<boolean>;
  sheets: ReactNode;
}>;

export function useAnswering(): Answering {
  const workspace = useWorkspace();
  const navigation = useNavigation<Navigation>();
  const toast = useToast();
  const { auditId, notes } = useChecklist();
  const offersUndo = useRef(false);

  // Undo is for a slip of the thumb, so it does not follow the auditor to other screens.
  useEffect(() => {
    function withdraw(): void {
      if (offersUndo.current) toast(null);
      offersUndo.current = false;
    }
    const stop = navigation.addListener('blur', withdraw);
    return () => {
      stop();
      withdraw();
    };
  }, [navigation, toast]);

  const answer = useCallback<Answering['answer']>(
    async ({ item, answer: shown }, choice, onUndo) => {
      const { result } = choice;
      const hasFindings = notes.findings.has(item.id);
      const isPlain = result === 'compliant' || result === 'na';
      const edit = { auditId, itemId: item.id, seenRev: shown?.rev ?? 0 };
      // Repeating a result changes nothing, unless it settles answers that differ.
      if (result !== (shown?.result ?? null) || (shown && markOf(shown).differs)) {
        const before = await answerItem(workspace, { ...edit, change: choice });
        workspace.device.confirmTap();
        // Only what the tap changed goes back, so a comment typed since then stays.
        const change = 'comment' in choice ? before : { result: before.result };
        offersUndo.current = true;
        toast({
          message: `Item ${item.number}: ${resultLook(result).label}`,
          action: {
            label: 'Undo',
            onPress: () => {
              onUndo?.();
              return answerItem(workspace, { ...edit, change });
            },
          },
        });
      }
      if (result === 'non_compliant' && !hasFindings) {
        navigation.navigate('FindingEditor', { auditId, itemId: item.id });
      }
      return isPlain && !hasFindings;
    },
    [auditId, navigation, notes, toast, workspace],
  );

  return { answer, sheets: null };
}
