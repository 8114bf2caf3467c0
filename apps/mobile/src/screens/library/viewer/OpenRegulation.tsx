import type { Citation } from '@audit/contracts';
import { citationOf, paragraphAt, paragraphRange, referenceLinks } from '@audit/domain';
import { useCallback, useMemo, useState, type ReactElement } from 'react';

import type { RegulationView } from '../../../application/library/regulationView.ts';
import { Button, IconButton } from '../../../components/Button.tsx';
import { Page } from '../../../components/Page.tsx';
import { SearchField } from '../../../components/SearchField.tsx';
import type { RegulationPlace } from '../places.ts';
import { useSearch } from '../useSearch.ts';
import type { Reading } from './reading.ts';
import { RegulationText, type Target } from './RegulationText.tsx';
import { FamilyChips, Onward, Preface } from './Surroundings.tsx';
import { lineOffset, type Piece } from './textBlocks.ts';
import { useFind } from './useFind.ts';
import { ViewerFooter } from './ViewerFooter.tsx';

export type ViewerActions = Readonly<{
  onBack(): void;
  /** Opens another place on top of this one, so that Back returns here. */
  onOpen(place: RegulationPlace): void;
  /** Turns the page: another place takes this one's. */
  onTurn(place: RegulationPlace): void;
  onContents(documentId: string): void;
  onCite?: (citation: Citation) => unknown;
}>;

type Props = ViewerActions & Readonly<{ view: RegulationView; place: RegulationPlace }>;

export function OpenRegulation({ view, place, onBack, onCite, ...ways }: Props): ReactElement {
  // An edition never changes, so reading it again must not lay it out or scroll it again.
  const [regulation] = useState(view.regulation);
  const [opening] = useState(() => {
    const range = place.paragraph ? paragraphRange(regulation, place.paragraph) : null;
    const line = place.found?.line ?? range?.start;
    return {
      target: line ? { start: lineOffset(regulation.text, line) } : null,
      // With no text to check it against, any paragraph of a reference-only entry stands.
      lacking: !range && regulation.text ? (place.paragraph ?? null) : null,
    };
  });
  const [paragraph, setParagraph] = useState(opening.lacking ? null : (place.paragraph ?? null));
  const find = useFind(regulation.text, place.found?.words ?? null, opening.target?.start ?? 0);
  const currentMatch = find.matches[find.index];
  const [target, setTarget] = useState<Target | null>(opening.target);
  const [shownMatch, setShownMatch] = useState<Target>();
  if (currentMatch && currentMatch !== shownMatch) {
    setShownMatch(currentMatch);
    setTarget(currentMatch);
  }

  const search = useSearch(view.holdings).value;
  const linksIn = useCallback(
    ({ text, line }: Piece) =>
      search ? referenceLinks(text, line, regulation, search.resolver()) : [],
    [search, regulation],
  );
  const highlighted = useMemo(
    () => (paragraph ? paragraphRange(regulation, paragraph) : null),
    [regulation, paragraph],
  );

  function follow({ regulationId, paragraph: cited }: Citation): void {
    if (regulationId) ways.onOpen({ regulationId, paragraph: cited });
  }

  function choose(line: number): void {
    const tapped = paragraphAt(regulation, line);
    setParagraph(tapped === paragraph ? null : tapped);
  }

  const reading: Reading = {
    matches: find.matches,
    currentMatch,
    highlighted,
    linksIn,
    onFollow: follow,
    onChoose: onCite && choose,
  };
  const isFinding = find.query !== null;
  const hasFamily = view.rule !== null || view.companions.length > 0;
  return (
    <Page
      bare
      title={regulation.reference}
      subtitle={regulation.title}
      onBack={onBack}
      actions={
        isFinding ? (
          <Button variant="text" label="Done" onPress={() => find.setQuery(null)} />
        ) : (
          regulation.text !== '' && (
            <IconButton
              icon="magnify"
              label="Search in this text"
              onPress={() => find.setQuery('')}
            />
          )
        )
      }
      toolbar={
        isFinding ? (
          <SearchField
            label="Find in this text"
            autoFocus={find.query === ''}
            value={find.query ?? ''}
            onChangeText={find.setQuery}
            onSubmit={() => find.step(1)}
          />
        ) : (
          hasFamily && <FamilyChips view={view} paragraph={paragraph} onOpen={ways.onOpen} />
        )
      }
      footer={
        (isFinding || onCite) && (
          <ViewerFooter
            find={find}
            citation={citationOf(regulation, paragraph)}
            hasParagraphs={regulation.outline.some((line) => line.paragraph)}
            onCite={onCite}
          />
        )
      }
    >
      <RegulationText
        regulation={regulation}
        reading={reading}
        target={target}
        onTarget={setTarget}
        header={<Preface view={view} lackingParagraph={opening.lacking} />}
        footer={<Onward view={view} {...ways} />}
      />
    </Page>
  );
}
