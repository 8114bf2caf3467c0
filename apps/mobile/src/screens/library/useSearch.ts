import { useEffect, useMemo, useState } from 'react';

import type { Holdings } from '../../application/library/holdings.ts';
import {
  indexInBackground,
  openSearch,
  searchKey,
  type Search,
} from '../../application/library/openSearch.ts';
import { useWorkspace } from '../../hooks/services.ts';
import type { Live } from '../../hooks/useLive.ts';

type Outcome = Readonly<{ key: string; search?: Search; error?: unknown }>;

/** The search over these holdings, once their text has been read from the device. */
export function useSearch(holdings: Holdings): Live<Search> {
  const workspace = useWorkspace();
  const key = useMemo(() => searchKey(holdings), [holdings]);
  const [attempt, setAttempt] = useState(0);
  const [outcome, setOutcome] = useState<Outcome>();

  useEffect(() => {
    let isWanted = true;
    openSearch(workspace, holdings).then(
      (opened) => isWanted && setOutcome({ key, search: opened }),
      (error: unknown) => isWanted && setOutcome({ key, error }),
    );
    return () => {
      isWanted = false;
    };
  }, [workspace, holdings, key, attempt]);

  const current = outcome?.key === key ? outcome : undefined;
  const search = current?.search;
  useEffect(() => search && indexInBackground(workspace, search), [workspace, search]);

  return {
    value: search,
    latest: outcome?.search,
    error: current?.error,
    retry: () => setAttempt((count) => count + 1),
  };
}
