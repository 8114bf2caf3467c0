import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SectionHeading } from '../../../application/checklist/outline.ts';
import { Button } from '../../../components/Button.tsx';
import { Notice } from '../../../components/Notice.tsx';
import { LIST_PADDING, ListGap } from '../../../components/Page.tsx';
import { EmptyState } from '../../../components/States.tsx';
import { space } from '../../../theme/metrics.ts';
import { Loaded } from '../../shared/Loaded.tsx';
import { ChecklistPage, type Frame } from '../ChecklistPage.tsx';
import { useChecklist } from '../checklistScope.ts';
import { NextUnanswered } from '../NextUnanswered.tsx';
import { RestNotApplicable } from '../RestNotApplicable.tsx';
import { useAnswering } from '../useAnswering.ts';
import type { Narrowing } from '../useNarrowing.ts';
import { ItemRow } from './ItemRow.tsx';

type Props = Readonly<{
  frame: Frame;
  section: SectionHeading;
  nextSection: SectionHeading | undefined;
  sequence: readonly number[];
  place: Readonly<{ position: number }>;
  narrowing: Narrowing;
  onGoTo(position: number): void;
  onWorkedAt(position: number): void;
  onNextUnanswered(): void;
}>;

const NO_POSITION_KEEPING = { disabled: true };

export function ItemList(props: Props): ReactElement {
  const { frame, section, nextSection, sequence, place, narrowing, onWorkedAt } = props;
  const { matches, filter, query } = narrowing;
  const { readOnlyBecause } = useChecklist();
  const { answer, sheets } = useAnswering();
  const list = useRef<FlashListRef<number>>(null);
  const index = sequence.indexOf(place.position);
  const listKey = matches ? `${filter}/${query}` : section.id;
  const shown = useRef({ listKey, place });

  // A new list opens at its place by itself.
  useEffect(() => {
    const moved = shown.current.listKey === listKey && shown.current.place !== place;
    shown.current = { listKey, place };
    if (moved && index >= 0) void list.current?.scrollToIndex({ index, animated: true });
  }, [index, listKey, place]);

  const renderItem = useCallback(
    (row: Readonly<{ item: number; index: number }>) => (
      <ItemRow
        position={row.item}
        index={row.index}
        sequence={sequence}
        filter={filter}
        onAnswer={answer}
        onWorkedAt={onWorkedAt}
      />
    ),
    [answer, filter, onWorkedAt, sequence],
  );

  const lock = readOnlyBecause ? (
    <Notice tone="neutral" icon="lock" message={readOnlyBecause} />
  ) : null;
  const footer =
    lock ??
    (!narrowing.isOpen && <NextUnanswered total={frame.total} onPress={props.onNextUnanswered} />);
  const sectionEnd = (
    <View style={styles.end}>
      <RestNotApplicable section={section} />
      {nextSection && (
        <Button
          variant="tonal"
          label={`Next section: ${nextSection.title}`}
          onPress={() => props.onGoTo(nextSection.start)}
        />
      )}
    </View>
  );

  return (
    <ChecklistPage {...frame} bare footer={footer}>
      <Loaded live={{ ...narrowing, value: matches, latest: matches }}>
        {() =>
          sequence.length === 0 ? (
            <EmptyState
              icon="magnify"
              title="No item matches"
              message="Try other words, or take the filter off."
              action={{ label: 'Show all items', onPress: narrowing.close }}
            />
          ) : (
            <FlashList
              key={listKey}
              ref={list}
              data={sequence}
              keyExtractor={String}
              renderItem={renderItem}
              initialScrollIndex={!matches && index > 0 ? index : undefined}
              maintainVisibleContentPosition={NO_POSITION_KEEPING}
              ItemSeparatorComponent={ListGap}
              ListFooterComponent={matches ? null : sectionEnd}
              keyboardShouldPersistTaps="handled"
              keyboardDismissMode="on-drag"
              contentContainerStyle={LIST_PADDING}
            />
          )
        }
      </Loaded>
      {sheets}
    </ChecklistPage>
  );
}

const styles = StyleSheet.create({ end: { gap: space.sm, paddingTop: space.lg } });
