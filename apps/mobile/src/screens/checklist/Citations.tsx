import type { Citation } from '@audit/contracts';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon.tsx';
import { Tappable } from '../../components/Tappable.tsx';
import { Text } from '../../components/Text.tsx';
import { space, TARGET } from '../../theme/metrics.ts';
import type { Navigation } from '../routes.ts';
import { useChecklist } from './checklistScope.ts';

export function Citations({
  citations,
}: Readonly<{ citations: readonly Citation[] }>): ReactElement {
  const navigation = useNavigation<Navigation>();
  const { auditId } = useChecklist();
  return (
    <View style={styles.citations}>
      {citations.map(({ regulationId, paragraph, reference }, index) => (
        <Tappable
          key={index}
          role="link"
          aria-label={reference}
          disabled={regulationId === null}
          onPress={() =>
            regulationId && navigation.navigate('Regulation', { regulationId, paragraph, auditId })
          }
          style={styles.citation}
        >
          <Icon name="book-open-variant" size={18} tone={regulationId ? 'accent' : 'quiet'} />
          <Text variant="label" tone={regulationId ? 'accent' : 'quiet'} style={styles.reference}>
            {reference}
          </Text>
        </Tappable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  citations: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.lg },
  citation: {
    minHeight: TARGET,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  reference: { flexShrink: 1 },
});
