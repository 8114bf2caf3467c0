import type { Citation, Regulation } from '@audit/contracts';
import { counted } from '@audit/domain';
import { useMemo, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import type { Holdings } from '../../../application/library/holdings.ts';
import { Button } from '../../../components/Button.tsx';
import { LIST_PADDING, ListGap } from '../../../components/Page.tsx';
import { EmptyState } from '../../../components/States.tsx';
import { Text } from '../../../components/Text.tsx';
import { space } from '../../../theme/metrics.ts';
import { Loaded } from '../../shared/Loaded.tsx';
import type { RegulationPlace } from '../places.ts';
import { useSearch } from '../useSearch.ts';
import { AbsentReferences } from './AbsentReferences.tsx';
import { CiteAsTyped } from './CiteAsTyped.tsx';
import { HitCard } from './HitCard.tsx';

type Props = Readonly<{
  holdings: Holdings;
  query: string;
  onOpen(place: RegulationPlace): void;
  onCite?: (citation: Citation) => unknown;
}>;

const PAGE = 50;

function sourceOf({ standards, editions }: Holdings, regulation: Regulation): string {
  const code = standards.find(({ id }) => id === regulation.standardId)?.code;
  const name = editions.find(({ documentId }) => documentId === regulation.documentId)?.name;
  return [...new Set([code, name])].filter(Boolean).join(' · ');
}

export function Results({ holdings, query, onOpen, onCite }: Props): ReactElement {
  const live = useSearch(holdings);
  const search = live.value;
  const { preferredStandardId, standards } = holdings;
  const [extended, setExtended] = useState({ query, limit: PAGE });
  const limit = extended.query === query ? extended.limit : PAGE;
  const results = useMemo(
    () => search?.search(query, { preferredStandardId, limit }),
    [search, query, preferredStandardId, limit],
  );
  if (!results) return <Loaded live={live} />;

  const { hits, more } = results;
  // Outside the picker, a reference that is absent only explains why nothing exact was found.
  const absent = onCite || hits.every(({ by }) => by === 'nearest') ? results.absent : [];
  return (
    <FlatList
      // A new query starts again from the top.
      key={query}
      data={hits}
      initialNumToRender={6}
      windowSize={5}
      keyExtractor={({ regulation }, at) => `${at} ${regulation.id}`}
      renderItem={({ item }) => (
        <HitCard
          hit={item}
          query={query}
          source={sourceOf(holdings, item.regulation)}
          onOpen={onOpen}
          onCite={onCite}
        />
      )}
      ItemSeparatorComponent={ListGap}
      ListHeaderComponent={
        <View style={styles.head}>
          {absent.length > 0 && (
            <AbsentReferences citations={absent} standards={standards} onCite={onCite} />
          )}
          {hits.length > 0 && (
            <Text variant="small" tone="quiet" role="status" aria-live="polite">
              {more ? `Best ${hits.length} results` : counted(hits.length, 'result')}
            </Text>
          )}
        </View>
      }
      ListEmptyComponent={
        onCite && absent.length > 0 ? undefined : (
          <EmptyState
            icon="text-search"
            title="Nothing found"
            message="Check the spelling, or try fewer words. Only the documents of downloaded audits are searched."
          />
        )
      }
      ListFooterComponent={
        <View style={styles.foot}>
          {more && (
            <Button
              variant="tonal"
              label="Show more"
              onPress={() => setExtended({ query, limit: limit + PAGE })}
            />
          )}
          {onCite && <CiteAsTyped typed={query} holdings={holdings} onCite={onCite} />}
        </View>
      }
      contentContainerStyle={LIST_PADDING}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    />
  );
}

const styles = StyleSheet.create({
  head: { gap: space.md, paddingBottom: space.sm },
  foot: { gap: space.md, paddingTop: space.lg },
});
