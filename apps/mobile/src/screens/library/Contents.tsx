import { useMemo, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import {
  documentContents,
  type ContentsEntry,
  type DocumentContents,
} from '../../application/library/contents.ts';
import type { LibraryScope } from '../../application/library/holdings.ts';
import { Page } from '../../components/Page.tsx';
import { Text } from '../../components/Text.tsx';
import { useLive } from '../../hooks/useLive.ts';
import { space } from '../../theme/metrics.ts';
import { usePalette } from '../../theme/usePalette.tsx';
import { Loaded } from '../shared/Loaded.tsx';
import { HeadingRow } from './HeadingRow.tsx';
import { editionLine } from './kinds.ts';
import { NotOnDevice } from './NotOnDevice.tsx';
import type { RegulationPlace } from './places.ts';

type Props = Readonly<{
  scope: LibraryScope;
  documentId: string;
  onOpen(place: RegulationPlace): void;
  onBack(): void;
}>;

/** The name of each subpart stands before its first regulation. */
function withGroups(entries: readonly ContentsEntry[]): (ContentsEntry | string)[] {
  return entries.flatMap((entry, at) =>
    entry.group && entry.group !== entries[at - 1]?.group ? [entry.group, entry] : entry,
  );
}

function HeadingList({
  contents: { edition, entries },
  onOpen,
}: Readonly<{ contents: DocumentContents }> & Pick<Props, 'onOpen'>): ReactElement {
  const { card } = usePalette();
  const rows = useMemo(() => withGroups(entries), [entries]);
  return (
    <FlatList
      data={rows}
      keyExtractor={(row, at) => (typeof row === 'string' ? String(at) : row.id)}
      initialNumToRender={20}
      ListHeaderComponent={
        <View style={styles.about}>
          <Text variant="heading">{edition.name}</Text>
          <Text variant="small" tone="quiet">
            {editionLine(edition)}
          </Text>
        </View>
      }
      renderItem={({ item }) =>
        typeof item === 'string' ? (
          <Text
            role="heading"
            aria-level={2}
            variant="label"
            style={[styles.group, { backgroundColor: card }]}
          >
            {item}
          </Text>
        ) : (
          <HeadingRow heading={item} companionCount={item.companionCount} onOpen={onOpen} />
        )
      }
    />
  );
}

export function Contents({ scope, documentId, onOpen, onBack }: Props): ReactElement {
  const live = useLive(documentContents, scope, documentId);
  const contents = live.value;
  return (
    <Page bare title="Contents" subtitle={contents?.standard?.code} onBack={onBack}>
      {contents && <HeadingList contents={contents} onOpen={onOpen} />}
      {contents === null && <NotOnDevice />}
      {contents === undefined && <Loaded live={live} />}
    </Page>
  );
}

const styles = StyleSheet.create({
  about: { gap: space.xs, paddingHorizontal: space.lg, paddingVertical: space.sm },
  group: { marginTop: space.sm, paddingHorizontal: space.lg, paddingVertical: space.md },
});
