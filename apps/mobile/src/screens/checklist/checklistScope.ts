import { createContext, useContext, useEffect, useSyncExternalStore } from 'react';

import type { ChecklistFeed } from '../../application/checklist/feed.ts';
import type { ItemView } from '../../application/checklist/itemViews.ts';
import type { ChecklistNotes } from '../../application/checklist/notes.ts';

/** What every item on the screen shares. A tap changes none of it. */
export type ChecklistScope = Readonly<{
  auditId: string;
  feed: ChecklistFeed;
  notes: ChecklistNotes;
  readOnlyBecause: string | null;
  canRaise: boolean;
}>;

export const ChecklistContext = createContext<ChecklistScope | null>(null);

export function useChecklist(): ChecklistScope {
  const scope = useContext(ChecklistContext);
  if (!scope) throw new Error('This component was shown outside a checklist.');
  return scope;
}

/** Renders again only when what `select` gives has changed. */
export function useFeed<Value>(select: (feed: ChecklistFeed) => Value): Value {
  const { feed } = useChecklist();
  return useSyncExternalStore(feed.subscribe, () => select(feed));
}

/** Undefined until the answers have been counted. */
export function useAnswered(sectionId?: string): number | undefined {
  return useFeed((feed) => feed.tally()?.answered(sectionId));
}

const BLOCK = 10;

/** Reads the item with the blocks around it, so that stepping and scrolling find theirs ready. */
export function useItemsAround(position: number, sequence: readonly number[], index: number): void {
  const { feed } = useChecklist();
  const block = Math.floor(Math.max(index, 0) / BLOCK);
  useEffect(() => {
    feed.want([...sequence.slice(Math.max(block - 1, 0) * BLOCK, (block + 2) * BLOCK), position]);
  }, [feed, position, sequence, block]);
}

export function useItem(position: number): ItemView | undefined {
  return useFeed(({ view }) => view(position));
}
