import { FINDING_STATE_WORDS, levelWord } from '@audit/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { ItemView } from '../../../application/checklist/itemViews.ts';
import { Card } from '../../../components/Card.tsx';
import { ListRow } from '../../../components/ListRow.tsx';
import { Notice } from '../../../components/Notice.tsx';
import type { Navigation } from '../../routes.ts';
import { useChecklist } from '../checklistScope.ts';
import { findingLook } from '../itemLooks.ts';
import type { Choice } from '../useAnswering.ts';

type Props = Readonly<{ view: ItemView; onChoose(choice: Choice): Promise<void> }>;

export function ItemFindings({ view: { item, answer }, onChoose }: Props): ReactNode {
  const navigation = useNavigation<Navigation>();
  const { auditId, notes, canRaise } = useChecklist();
  const findings = notes.findings.get(item.id);
  if (!findings) {
    const raise = {
      label: 'Raise a finding',
      onPress: () => onChoose({ result: 'non_compliant' }),
    };
    return (
      answer?.result === 'non_compliant' && (
        <Notice
          tone="warning"
          icon="flag-outline"
          title="Needs a finding"
          message={
            canRaise
              ? 'The audit cannot close without one.'
              : 'The lead auditor will see that it needs one.'
          }
          action={canRaise ? raise : null}
        />
      )
    );
  }
  return (
    <Card flush>
      {findings.map(({ id, number, title, level, state, citations }) => {
        const standard = notes.standards.find((other) => other.id === citations[0]?.standardId);
        const grade = level ? levelWord(standard, level) : 'No level yet';
        return (
          <ListRow
            key={id}
            {...findingLook(level)}
            title={`${number} · ${title}`}
            detail={`${grade} · ${FINDING_STATE_WORDS[state]}`}
            onPress={() => navigation.navigate('FindingEditor', { auditId, findingId: id })}
          />
        );
      })}
      {canRaise && (
        <ListRow
          icon="plus"
          tone="accent"
          title="Raise another finding"
          onPress={() => navigation.navigate('FindingEditor', { auditId, itemId: item.id })}
        />
      )}
    </Card>
  );
}
