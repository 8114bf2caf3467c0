import type { Citation } from '@audit/contracts';
import { useDeferredValue, type ReactElement } from 'react';

import { holdingsOf, shelvesOf, type LibraryScope } from '../../application/library/holdings.ts';
import { Page } from '../../components/Page.tsx';
import { SearchField } from '../../components/SearchField.tsx';
import type { TitleBarProps } from '../../components/TitleBar.tsx';
import { useLive } from '../../hooks/useLive.ts';
import { Loaded } from '../shared/Loaded.tsx';
import type { RegulationPlace } from './places.ts';
import { Results } from './search/Results.tsx';
import { Shelves } from './Shelves.tsx';

type Props = TitleBarProps &
  Readonly<{
    scope: LibraryScope;
    query: string;
    onQuery(query: string): void;
    onOpen(place: RegulationPlace): void;
    onContents(documentId: string): void;
    onCite?: (citation: Citation) => unknown;
  }>;

/** One search box over the documents, which are listed by standard until something is typed. */
export function LibraryHome(props: Props): ReactElement {
  const { scope, query, onQuery, onOpen, onContents, onCite, ...titleBar } = props;
  const live = useLive(holdingsOf, scope);
  const holdings = live.value;
  const sought = useDeferredValue(query.trim());
  return (
    <Page
      bare
      {...titleBar}
      toolbar={
        <SearchField
          label="Search regulations"
          placeholder="Reference, words or “phrase”"
          value={query}
          onChangeText={onQuery}
        />
      }
    >
      {!holdings ? (
        <Loaded live={live} />
      ) : sought ? (
        <Results holdings={holdings} query={sought} onOpen={onOpen} onCite={onCite} />
      ) : (
        <Shelves shelves={shelvesOf(holdings)} onContents={onContents} />
      )}
    </Page>
  );
}
