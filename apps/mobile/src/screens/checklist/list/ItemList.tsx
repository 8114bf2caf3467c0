import { useCallback, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SectionHeading } from '../../../application/checklist/outline.ts';
import { Button } from '../../../components/Button.tsx';
import { Notice } from '../../../components/Notice.tsx';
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
import { Rows } from './Rows.tsx';

/** `visit` counts the moves, so that going to the same item again takes the list back to it. */
export type Place = Readonly<{ position: number; visit: number; isPointedAt: boolean }>;

type Props = Readonly<{
  frame: Frame;
  section: SectionHeading;
  nextSection: SectionHeading | undefined;
  sequence: readonly number[];
  place: Place;
  narrowing: Narrowing;
  onGoTo(position: number): void;
  onWorkedAt(position: number): void;
  onNextUnanswered(): Promise<void>;
}>;

export function ItemList(props: Props): ReactElement {
  const { frame, section, nextSection, sequence, place, narrowing, onWorkedAt } = props;
  const { matches, filter } = narrowing;
  const { readOnlyBecause } = useChecklist();
  const { answer, sheets } = useAnswering();
  const index = matches ? 0 : sequence.indexOf(place.position);
  const listKey = matches
    ? `${filter}/${matches[0]}/${matches.length}`
    : `${place.position}/${place.visit}`;
  const pointedAt = place.isPointedAt ? place.position : null;

  const renderItem = useCallback(
    (row: Readonly<{ item: number; index: number }>) => (
      <ItemRow
        position={row.item}
        index={row.index}
        sequence={sequence}
        filter={filter}
        isPointedAt={row.item === pointedAt}
        onAnswer={answer}
        onWorkedAt={onWorkedAt}
      />
    ),
    [answer, filter, onWorkedAt, pointedAt, sequence],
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
            <Rows
              key={listKey}
              sequence={sequence}
              opensAt={index}
              renderItem={renderItem}
              end={matches ? null : sectionEnd}
            />
          )
        }
      </Loaded>
      {sheets}
    </ChecklistPage>
  );
}

const styles = StyleSheet.create({ end: { gap: space.sm, paddingTop: space.lg } });
