import { nextUnanswered, type ItemFilter } from '@audit/domain';
import { useMemo, useState, type ReactElement } from 'react';

import type { ChecklistOutline } from '../../application/checklist/outline.ts';
import { IconButton } from '../../components/Button.tsx';
import { useChecklist } from './checklistScope.ts';
import type { Frame } from './ChecklistPage.tsx';
import { ItemList, type Place } from './list/ItemList.tsx';
import { NarrowingBar } from './NarrowingBar.tsx';
import { SectionBar } from './SectionBar.tsx';
import { OneByOne } from './single/OneByOne.tsx';
import { positionsFrom, useNarrowing } from './useNarrowing.ts';
import { useRememberedPlace } from './useRememberedPlace.ts';

type Props = Readonly<{
  outline: ChecklistOutline;
  opensAsList: boolean;
  opensFiltered: ItemFilter | null;
}>;

/** Where the auditor is in the checklist, and whether it shows one by one or as a list. */
export function OpenChecklist({ outline, opensAsList, opensFiltered }: Props): ReactElement | null {
  const { sections, total } = outline;
  const { feed } = useChecklist();
  const [place, setPlace] = useState<Place>({
    position: outline.opensAt,
    visit: 0,
    isPointedAt: false,
  });
  const [asList, setAsList] = useState(opensAsList);
  const narrowing = useNarrowing(total, opensFiltered);
  const section = sections.findLast(({ start }) => start <= place.position);
  const [start, count] = asList && section ? [section.start, section.itemCount] : [0, total];
  const unnarrowed = useMemo(() => positionsFrom(start, count), [start, count]);
  const { matches } = narrowing;
  const sequence = matches ?? unnarrowed;
  const { workedAt, lastWorkedAt } = useRememberedPlace(place.position, asList);
  if (!section) return null;

  function goTo(position: number, isPointedAt = false): void {
    workedAt(position);
    setPlace(({ visit }) => ({ position, visit: visit + 1, isPointedAt }));
  }

  async function goToUnanswered(): Promise<void> {
    await feed.caughtUp();
    const marks = feed.tally()?.marks;
    // In a list, the item in hand is passed over only once it has been pointed at.
    const isFresh = asList && !place.isPointedAt;
    const next = marks && nextUnanswered(marks, total, lastWorkedAt() - (isFresh ? 1 : 0));
    if (typeof next !== 'number') return;
    if (!matches?.includes(next)) narrowing.close();
    goTo(next, true);
  }

  function switchView(): void {
    const at = lastWorkedAt();
    goTo(matches?.includes(at) === false ? (matches[0] ?? at) : at);
    setAsList(!asList);
  }

  function search(): void {
    narrowing.open();
    goTo(lastWorkedAt());
    setAsList(true);
  }

  const frame: Frame = {
    total,
    actions: (
      <>
        {narrowing.isOpen ? (
          <IconButton icon="filter-off-outline" label="Stop searching" onPress={narrowing.close} />
        ) : (
          <IconButton icon="magnify" label="Search and filter" onPress={search} />
        )}
        <IconButton
          icon={asList ? 'card-text-outline' : 'format-list-bulleted'}
          label={asList ? 'Show one by one' : 'Show as a list'}
          onPress={switchView}
        />
      </>
    ),
    toolbar: narrowing.isOpen ? (
      <NarrowingBar narrowing={narrowing} asList={asList} />
    ) : (
      <SectionBar sections={sections} section={section} onGoTo={goTo} />
    ),
  };
  const shared = { frame, section, sequence, onGoTo: goTo };

  return asList ? (
    <ItemList
      {...shared}
      place={place}
      narrowing={narrowing}
      nextSection={sections[sections.indexOf(section) + 1]}
      onWorkedAt={workedAt}
      onNextUnanswered={goToUnanswered}
    />
  ) : (
    <OneByOne {...shared} position={place.position} onNextUnanswered={goToUnanswered} />
  );
}
