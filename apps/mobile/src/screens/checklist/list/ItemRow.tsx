import { markOf, type ItemFilter } from '@audit/domain';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button.tsx';
import { Card } from '../../../components/Card.tsx';
import { Icon } from '../../../components/Icon.tsx';
import { Tappable } from '../../../components/Tappable.tsx';
import { Text } from '../../../components/Text.tsx';
import { space, TARGET } from '../../../theme/metrics.ts';
import { usePalette } from '../../../theme/usePalette.tsx';
import type { Navigation } from '../../routes.ts';
import { useChecklist, useItem, useItemsAround } from '../checklistScope.ts';
import { Citations } from '../Citations.tsx';
import { ResultButtons } from '../ResultButtons.tsx';
import type { Answering } from '../useAnswering.ts';
import { ItemTags } from './ItemTags.tsx';

type Props = Readonly<{
  position: number;
  index: number;
  sequence: readonly number[];
  filter: ItemFilter | null;
  /** "Next unanswered" led here. */
  isPointedAt: boolean;
  onAnswer: Answering['answer'];
  onWorkedAt(position: number): void;
}>;

export const ItemRow = memo(function ItemRow(props: Props): ReactElement {
  const { position, index, sequence, filter, isPointedAt, onAnswer, onWorkedAt } = props;
  const navigation = useNavigation<Navigation>();
  const { auditId, readOnlyBecause } = useChecklist();
  const { ink } = usePalette().tones.accent;
  const view = useItem(position);
  useItemsAround(position, sequence, index);
  if (!view) return <Card style={styles.unread}>{null}</Card>;
  const { item, answer } = view;
  const comment = answer?.comment.trim() ?? '';

  function open(): void {
    onWorkedAt(position);
    navigation.push('Checklist', { auditId, itemId: item.id, filter: filter ?? undefined });
  }

  return (
    <Card style={[styles.card, isPointedAt && !answer?.result && { borderColor: ink }]}>
      <Tappable
        aria-label={`Item ${item.number}: ${item.question}${comment && ` ${comment}`}`}
        onPress={open}
        style={styles.head}
      >
        <View style={styles.words}>
          <Text>
            <Text variant="strong" tone="quiet" style={styles.number}>
              {item.number}
            </Text>
            {'  '}
            {item.question}
          </Text>
          {comment ? (
            <Text variant="small" tone="quiet" numberOfLines={2}>
              “{comment}”
            </Text>
          ) : null}
        </View>
        <Icon name="chevron-right" size={20} tone="quiet" />
      </Tappable>
      <Citations citations={item.citations} />
      {answer && markOf(answer).differs ? (
        // Answering again settles it, which nobody should do without having seen both.
        <Button
          variant="tonal"
          tone="warning"
          icon="call-split"
          label="Answers differ"
          spokenLabel={`Answers differ on item ${item.number}. Compare them`}
          onPress={open}
        />
      ) : (
        !readOnlyBecause && (
          <View style={item.citations.length === 0 && styles.apart}>
            <ResultButtons
              compact
              itemNumber={item.number}
              result={answer?.result ?? null}
              onChoose={(result) => onAnswer(view, { result }).then(() => onWorkedAt(position))}
            />
          </View>
        )
      )}
      <ItemTags view={view} />
    </Card>
  );
});

const styles = StyleSheet.create({
  // About a row's height, so that the list asks for no more rows than will fit.
  unread: { height: 190 },
  card: { padding: space.md - 2, gap: 0, borderWidth: 2, borderColor: 'transparent' },
  head: { minHeight: TARGET, flexDirection: 'row', alignItems: 'center', gap: space.xs },
  words: { flex: 1, gap: space.xs },
  number: { lineHeight: 24 },
  apart: { marginTop: space.sm },
});
