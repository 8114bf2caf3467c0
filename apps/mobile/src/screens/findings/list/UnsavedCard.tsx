import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { FindingDraft } from '../../../application/findings/findingDraft.ts';
import { IconButton } from '../../../components/Button.tsx';
import { Card } from '../../../components/Card.tsx';
import { ListRow } from '../../../components/ListRow.tsx';
import { space } from '../../../theme/metrics.ts';

type Props = Readonly<{ draft: FindingDraft; onResume(): void; onDiscard(): void }>;

/** A new finding that was left without saving. */
export function UnsavedCard({ draft, onResume, onDiscard }: Props): ReactElement {
  const title = draft.body.title.trim() || 'Untitled finding';
  return (
    <Card flush tone="warning" style={styles.card}>
      <View style={styles.grow}>
        <ListRow
          icon="pencil-outline"
          tone="warning"
          title={title}
          detail="Not saved yet. Tap to continue."
          trailing={null}
          onPress={onResume}
        />
      </View>
      <IconButton icon="trash-can-outline" label={`Discard ${title}`} onPress={onDiscard} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', marginBottom: space.md },
  grow: { flex: 1 },
});
