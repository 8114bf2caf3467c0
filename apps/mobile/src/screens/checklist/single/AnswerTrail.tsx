import { formatTime } from '@audit/domain';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ItemView } from '../../../application/checklist/itemViews.ts';
import { Button } from '../../../components/Button.tsx';
import { Chip } from '../../../components/Chip.tsx';
import { Row } from '../../../components/Row.tsx';
import { Sheet } from '../../../components/Sheet.tsx';
import { SyncTag } from '../../../components/SyncTag.tsx';
import { Text } from '../../../components/Text.tsx';
import { space } from '../../../theme/metrics.ts';
import { useChecklist } from '../checklistScope.ts';
import { AnswerVersionCard } from './AnswerVersionCard.tsx';

type Props = Readonly<{ view: ItemView; onClear(): Promise<void> }>;

/** Who answered and when, and what the item said before. */
export function AnswerTrail({ view, onClear }: Props): ReactElement | null {
  const { notes, readOnlyBecause } = useChecklist();
  const [reading, setReading] = useState(false);
  const { item, answer, sync, history } = view;
  if (!answer) return null;
  const close = (): void => setReading(false);
  return (
    <View style={styles.trail}>
      <Row wrap>
        <Text variant="small" tone="quiet" style={styles.who}>
          {notes.nameOf(answer.authorId)} · {formatTime(answer.updatedAt)}
        </Text>
        <SyncTag state={sync} />
      </Row>
      <Row wrap>
        {history.length > 0 && (
          <Chip
            icon="history"
            label={`History (${history.length})`}
            onPress={() => setReading(true)}
          />
        )}
        {answer.result && !readOnlyBecause && (
          <Chip icon="eraser" label="Clear result" onPress={onClear} />
        )}
      </Row>
      <Sheet visible={reading} title={`Earlier answers to item ${item.number}`} onClose={close}>
        {history.map((version, index) => (
          <AnswerVersionCard key={index} version={version} />
        ))}
        <Button variant="outlined" label="Done" onPress={close} />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({ trail: { gap: space.xs }, who: { flexShrink: 1 } });
