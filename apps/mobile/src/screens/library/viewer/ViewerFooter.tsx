import type { Citation } from '@audit/contracts';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, IconButton } from '../../../components/Button.tsx';
import { Row } from '../../../components/Row.tsx';
import { Text } from '../../../components/Text.tsx';
import type { Find } from './useFind.ts';

type Props = Readonly<{
  find: Find;
  citation: Citation;
  hasParagraphs: boolean;
  onCite?: (citation: Citation) => unknown;
}>;

function countOf({ query, matches, index }: Find): string {
  if (!query?.trim()) return 'Type to find';
  if (matches.length === 0) return 'No matches';
  return [index + 1, matches.length].map((count) => count.toLocaleString('en-US')).join(' of ');
}

/** While searching it is one line, to leave room for the text above the keyboard. */
export function ViewerFooter({ find, citation, hasParagraphs, onCite }: Props): ReactElement {
  const label = citation.paragraph ? 'Cite this paragraph' : 'Cite this regulation';
  const cite = (): unknown => onCite?.(citation);
  if (find.query === null) {
    return (
      <>
        <Text variant="small" tone="quiet" aria-live="polite" style={styles.centred}>
          {citation.paragraph || !hasParagraphs
            ? citation.reference
            : 'Tap a paragraph to cite only that one'}
        </Text>
        <Button icon="format-quote-close" label={label} onPress={cite} />
      </>
    );
  }
  const disabled = find.matches.length === 0;
  return (
    <Row style={styles.bar}>
      <View style={styles.count}>
        <Text variant="label" role="status" aria-live="polite">
          {countOf(find)}
        </Text>
        {onCite && (
          <Text variant="caption" tone="quiet" numberOfLines={1}>
            {citation.paragraph ?? 'Whole text'}
          </Text>
        )}
      </View>
      <IconButton
        icon="chevron-up"
        label="Previous match"
        disabled={disabled}
        onPress={() => find.step(-1)}
      />
      <IconButton
        icon="chevron-down"
        label="Next match"
        disabled={disabled}
        onPress={() => find.step(1)}
      />
      {onCite && (
        <Button icon="format-quote-close" label="Cite" spokenLabel={label} onPress={cite} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  centred: { textAlign: 'center' },
  bar: { gap: 2 },
  count: { flex: 1 },
});
