import { FINDING_STATE_WORDS, levelWord, wordingStandard } from '@audit/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { ItemView } from '../../../application/checklist/itemViews.ts';
import { Card } from '../../../components/Card.tsx';
import { ListRow } from '../../../components/ListRow.tsx';
import { Notice } from '../../../components/Notice.tsx';
import type { Navigation } from '../../routes.ts';
import { useChecklist } from '../checklistScope.ts';
import { findingLook } from '../itemLooks.ts';

export function ItemFindings({ view: { item, answer } }: Readonly<{ view: ItemView }>): ReactNode {
  const navigation = useNavigation<Navigation>();
  const { auditId, notes, canRaise } = useChecklist();
  const findings = notes.findings.get(item.id) ?? [];
  const raise = (): void => navigation.navigate('FindingEditor', { auditId, itemId: item.id });
  const offersOne = canRaise && ['non_compliant', 'observation'].includes(answer?.result ?? '');

  if (findings.length === 0 && answer?.result === 'non_compliant') {
    return (
      <Notice
        tone="warning"
        icon="flag-outline"
        title="Needs a finding"
        message={
          canRaise ? 'The audit cannot close without one.' : 'The lead auditor sees this too.'
        }
        action={canRaise ? { label: 'Raise or link a finding', onPress: raise } : null}
      />
    );
  }
  return (
    (findings.length > 0 || offersOne) && (
      <Card flush>
        {findings.map(({ id, number, title, level, state, citations }) => {
          const standard = wordingStandard(notes.standards, citations);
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
        {offersOne && (
          <ListRow
            icon="plus"
            tone="accent"
            title={findings.length > 0 ? 'Add another finding' : 'Add a finding'}
            onPress={raise}
          />
        )}
      </Card>
    )
  );
}
