import { counted, RESULT_WORDS, type ItemFilter } from '@audit/domain';
import { useState, type ReactElement } from 'react';

import { Chip, ChipRow } from '../../components/Chip.tsx';
import { SearchField } from '../../components/SearchField.tsx';
import { Text } from '../../components/Text.tsx';
import type { Narrowing } from './useNarrowing.ts';

const FILTER_WORDS: Readonly<Record<ItemFilter, string>> = {
  unanswered: 'Unanswered',
  non_compliant: RESULT_WORDS.non_compliant,
  observation: RESULT_WORDS.observation,
  differ: 'Answers differ',
  mine: 'Mine',
  compliant: RESULT_WORDS.compliant,
  na: RESULT_WORDS.na,
};

type Props = Readonly<{ narrowing: Narrowing; asList: boolean }>;

export function NarrowingBar({ narrowing, asList }: Props): ReactElement {
  const { query, filter, matches, setQuery, setFilter } = narrowing;
  // A filter that the screen opened with comes first, where it can be seen.
  const [filters] = useState(() => [
    ...new Set([filter ?? [], Object.keys(FILTER_WORDS) as ItemFilter[]].flat()),
  ]);
  const narrowedBy = [filter && FILTER_WORDS[filter], query.trim() && `“${query.trim()}”`];
  return (
    <>
      {asList && (
        <SearchField
          label="Search the checklist"
          placeholder="Words, number or reference"
          autoFocus={filter === null && !query}
          value={query}
          onChangeText={setQuery}
        />
      )}
      {asList && (
        <ChipRow>
          {filters.map((value) => (
            <Chip
              key={value}
              role="checkbox"
              label={FILTER_WORDS[value]}
              selected={value === filter}
              onPress={() => setFilter(value === filter ? null : value)}
            />
          ))}
        </ChipRow>
      )}
      {matches && (
        <Text variant="small" tone="quiet" aria-live="polite">
          {[...(asList ? [] : narrowedBy), `${counted(matches.length, 'item')} in all sections`]
            .filter(Boolean)
            .join(' · ')}
        </Text>
      )}
    </>
  );
}
