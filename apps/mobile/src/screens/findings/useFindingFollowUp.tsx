import type { Finding } from '@audit/contracts';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useState, type ReactNode } from 'react';

import { followUpOf, type AnswerMove } from '../../application/findings/followUp.ts';
import { useToast } from '../../components/Toast.tsx';
import { useWorkspace } from '../../hooks/services.ts';
import type { Navigation } from '../routes.ts';
import { FindingFateSheet } from './FindingFateSheet.tsx';

export type FindingFollowUp = Readonly<{
  /** Call it once the answer is saved. True if the auditor now has something to read or decide. */
  afterAnswer(move: AnswerMove): Promise<boolean>;
  /** To be rendered anywhere in the screen. */
  sheets: ReactNode;
}>;

type Question = Readonly<{ move: AnswerMove; finding: Finding }>;

export function useFindingFollowUp(auditId: string): FindingFollowUp {
  const { store } = useWorkspace();
  const navigation = useNavigation<Navigation>();
  const toast = useToast();
  const [[question], setQuestions] = useState<readonly Question[]>([]);

  const afterAnswer = useCallback(
    async (move: AnswerMove): Promise<boolean> => {
      const followUp = await store.read((db) => followUpOf(db, auditId, move));
      const { id: itemId, number } = move.item;
      const raise = (): void => navigation.navigate('FindingEditor', { auditId, itemId });
      switch (followUp.kind) {
        case 'nothing':
        case 'covered':
          return false;
        case 'raise':
          toast(null);
          raise();
          break;
        case 'offer':
          toast({
            message: `Item ${number}: Observation`,
            action: { label: 'Raise a finding', onPress: raise },
          });
          break;
        case 'lead_raises':
          toast({
            message: `Saved. The lead auditor will see that item ${number} needs a finding.`,
          });
          break;
        case 'lead_settles':
          toast({ message: `Saved. The finding on item ${number} stays for the lead auditor.` });
          break;
        case 'settle':
          setQuestions(followUp.findings.map((finding) => ({ move, finding })));
      }
      return true;
    },
    [auditId, navigation, store, toast],
  );

  const sheets = question && (
    <FindingFateSheet
      key={question.finding.id}
      {...question}
      onClose={() => setQuestions((waiting) => waiting.filter((other) => other !== question))}
    />
  );
  return { afterAnswer, sheets };
}
