import { findMatches, type Span } from '@audit/domain';
import { useDeferredValue, useMemo, useState } from 'react';

import { firstEndingAfter } from './textBlocks.ts';

export type Find = Readonly<{
  /** Null while the bar is closed. */
  query: string | null;
  matches: readonly Span[];
  /** Which of the matches is in hand. */
  index: number;
  setQuery(query: string | null): void;
  /** Goes round at either end. */
  step(by: 1 | -1): void;
}>;

/** Search inside one text. The first match in hand is the first from the offset `from` on. */
export function useFind(text: string, initialQuery: string | null, from: number): Find {
  const [query, setQuery] = useState(initialQuery);
  const sought = useDeferredValue(query ?? '');
  const matches = useMemo(() => (sought ? findMatches(text, sought) : []), [text, sought]);
  const [stepped, setStepped] = useState<Readonly<{ matches: readonly Span[]; index: number }>>();
  const count = Math.max(matches.length, 1);
  const index =
    stepped?.matches === matches ? stepped.index : firstEndingAfter(matches, from) % count;
  return {
    query,
    matches,
    index,
    setQuery,
    step: (by) => setStepped({ matches, index: (index + by + count) % count }),
  };
}
