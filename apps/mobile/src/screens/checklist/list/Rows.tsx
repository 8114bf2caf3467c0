import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';

import { LIST_PADDING, ListGap } from '../../../components/Page.tsx';
import { useFeed, useItemsAround } from '../checklistScope.ts';

type Props = Readonly<{
  sequence: readonly number[];
  opensAt: number;
  renderItem: ListRenderItem<number>;
  end: ReactElement | null;
}>;

/** It waits for its first rows, because it finds its place by their real heights. */
export function Rows({ sequence, opensAt, renderItem, end }: Props): ReactElement | null {
  const first = sequence[opensAt] ?? 0;
  useItemsAround(first, sequence, opensAt);
  const isRead = useFeed(({ view }) => view(first) !== undefined);
  const [hasOpened, setOpened] = useState(false);
  if (isRead && !hasOpened) setOpened(true);
  if (!hasOpened) return null;
  return (
    <FlashList
      data={sequence}
      keyExtractor={String}
      renderItem={renderItem}
      initialScrollIndex={opensAt > 0 ? opensAt : undefined}
      ItemSeparatorComponent={ListGap}
      ListFooterComponent={end}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={LIST_PADDING}
    />
  );
}
