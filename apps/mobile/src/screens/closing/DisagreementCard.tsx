import { RESULT_WORDS } from '@audit/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { Disagreement } from '../../application/closing/readiness.ts';
import { Card } from '../../components/Card.tsx';
import { ListRow } from '../../components/ListRow.tsx';
import { Text } from '../../components/Text.tsx';
import type { Navigation } from '../routes.ts';

export function DisagreementCard({
  auditId,
  itemId,
  number,
  answers,
}: Disagreement & Readonly<{ auditId: string }>): ReactElement {
  const navigation = useNavigation<Navigation>();
  return (
    <Card flush tone="warning">
      <ListRow
        icon="call-split"
        tone="warning"
        title={`Answers differ on item ${number}`}
        onPress={() => navigation.navigate('Checklist', { auditId, itemId })}
      >
        {answers.map(({ author, result, comment }, index) => (
          <Text key={index} variant="small" numberOfLines={4}>
            {author}: {result ? RESULT_WORDS[result] : 'Unanswered'}
            {index === 0 ? ' (stands)' : ''}
            {comment ? ` · ${comment}` : ''}
          </Text>
        ))}
      </ListRow>
    </Card>
  );
}
