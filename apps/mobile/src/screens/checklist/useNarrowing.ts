import { passesFilter, type ItemFilter } from '@audit/domain';
import { useDeferredValue, useMemo, useState } from 'react';

import { checklistSearch } from '../../application/checklist/outline.ts';
import { useWorkspace } from '../../hooks/services.ts';
import { useLive } from '../../hooks/useLive.ts';
import { useChecklist, useFeed } from './checklistScope.ts';

export type Narrowing = Readonly<{
  /** The search field and the filters are showing. */
  isOpen: boolean;
  query: string;
  filter: ItemFilter | null;
  /** Positions across all sections. Null when nothing narrows them, undefined while it is read. */
  matches: readonly number[] | null | undefined;
  error: unknown;
  retry(): void;
  open(): void;
  close(): void;
  setQuery(query: string): void;
  setFilter(filter: ItemFilter | null): void;
}>;

export function positionsFrom(start: number, count: number): number[] {
  return Array.from({ length: count }, (_, index) => start + index);
}

/** An item that stops passing the filter stays, so that no row moves from under the thumb. */
export function useNarrowing(total: number, initial: ItemFilter | null): Narrowing {
  const { userId } = useWorkspace();
  const { auditId, feed } = useChecklist();
  const [isOpen, setOpen] = useState(initial !== null);
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState(initial);
  const typed = useDeferredValue(query).trim();
  const { value: search, error, retry } = useLive(checklistSearch, auditId, isOpen);
  const canFilter = useFeed(({ tally }) => filter !== null && tally() !== undefined);

  const passing = useMemo(() => {
    const marks = canFilter ? feed.tally()?.marks : undefined;
    if (!filter) return null;
    return (
      marks && positionsFrom(0, total).filter((at) => passesFilter(filter, marks.get(at), userId))
    );
  }, [canFilter, feed, filter, total, userId]);

  const matches = useMemo(() => {
    if (!isOpen) return null;
    if (!typed || passing === undefined) return passing;
    const allowed = passing && new Set(passing);
    return search?.(typed).filter((position) => allowed?.has(position) ?? true);
  }, [isOpen, passing, search, typed]);

  function close(): void {
    setOpen(false);
    setQuery('');
    setFilter(null);
  }

  const open = (): void => setOpen(true);
  return { isOpen, query, filter, matches, error, retry, open, close, setQuery, setFilter };
}
