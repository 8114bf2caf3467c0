import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';

import { LIST_PADDING, ListGap } from './Page.tsx';

/** A row that arrives at the top should be seen, not scrolled past. */
const NO_POSITION_KEEPING = { disabled: true };

/** Cards that fill a bare page, drawn only as they come into view. */
export function List<Item>(props: FlashListProps<Item>): ReactElement {
  return (
    <FlashList
      ItemSeparatorComponent={ListGap}
      contentContainerStyle={LIST_PADDING}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      tabIndex={0}
      maintainVisibleContentPosition={NO_POSITION_KEEPING}
      {...props}
    />
  );
}
