import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon.tsx';
import { Tappable, type OnPress } from '../../components/Tappable.tsx';
import { Text } from '../../components/Text.tsx';
import { TARGET } from '../../theme/metrics.ts';

/** `onPress` is null for a reference that was typed, which has no text to open. */
type Props = Readonly<{ reference: string; onPress: OnPress | null }>;

export function ReferenceLink({ reference, onPress }: Props): ReactElement {
  const tone = onPress ? 'accent' : undefined;
  const content = (
    <>
      <Icon name="book-open-variant" size={18} tone={tone} />
      <Text variant="label" tone={tone} style={styles.reference}>
        {reference}
      </Text>
    </>
  );
  return onPress ? (
    <Tappable role="link" aria-label={reference} onPress={onPress} style={styles.link}>
      {content}
    </Tappable>
  ) : (
    <View style={styles.link}>{content}</View>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: TARGET,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  reference: { flexShrink: 1 },
});
