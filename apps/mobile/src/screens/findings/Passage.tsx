import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Tappable } from '../../components/Tappable.tsx';
import { Text } from '../../components/Text.tsx';
import { space, TARGET } from '../../theme/metrics.ts';

const SHORT_LINES = 5;
const SHORT_LENGTH = 280;

/** Cited text, which can run to pages: its opening, and the rest on request. */
export function Passage({ text }: Readonly<{ text: string }>): ReactElement {
  const [whole, setWhole] = useState(false);
  const isLong = text.length > SHORT_LENGTH || text.split('\n').length > SHORT_LINES;
  return (
    <View>
      <Text variant="small" selectable numberOfLines={isLong && !whole ? SHORT_LINES : undefined}>
        {text}
      </Text>
      {isLong && (
        <Tappable aria-expanded={whole} onPress={() => setWhole(!whole)} style={styles.toggle}>
          <Text variant="label" tone="accent">
            {whole ? 'Show less' : 'Show the whole text'}
          </Text>
        </Tappable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toggle: { minHeight: TARGET, justifyContent: 'center', marginBottom: -space.md },
});
