import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { Shelf } from '../../application/library/holdings.ts';
import { Card } from '../../components/Card.tsx';
import { ListRow } from '../../components/ListRow.tsx';
import { LIST_PADDING } from '../../components/Page.tsx';
import { EmptyState } from '../../components/States.tsx';
import { Text } from '../../components/Text.tsx';
import { space } from '../../theme/metrics.ts';
import { editionLine } from './kinds.ts';

type Props = Readonly<{ shelves: readonly Shelf[]; onContents(documentId: string): void }>;

export function Shelves({ shelves, onContents }: Props): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.list}
    >
      {shelves.length === 0 && (
        <EmptyState
          icon="bookshelf"
          title="No regulations on this device"
          message="Open an audit and choose Download for offline. Every document that its checklist cites comes with it."
        />
      )}
      {shelves.map(({ standard, editions }) => (
        <View key={standard.id} style={styles.shelf}>
          <Text role="heading" aria-level={2} variant="heading">
            {standard.code}
            {standard.title !== standard.code && (
              <Text variant="small" tone="quiet">{`  ${standard.title}`}</Text>
            )}
          </Text>
          <Card flush>
            {editions.map((edition) => (
              <ListRow
                key={edition.documentId}
                title={edition.name}
                detail={editionLine(edition)}
                onPress={() => onContents(edition.documentId)}
              />
            ))}
          </Card>
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { ...LIST_PADDING, flexGrow: 1, gap: space.lg },
  shelf: { gap: space.sm, marginTop: space.sm },
});
