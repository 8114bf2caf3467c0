import type { Citation } from '@audit/contracts';
import { preferredFirst, typedCitation } from '@audit/domain';
import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import type { Holdings } from '../../../application/library/holdings.ts';
import { Button } from '../../../components/Button.tsx';
import { ChoiceSheet } from '../../../components/Sheet.tsx';

type Props = Readonly<{ typed: string; holdings: Holdings; onCite(citation: Citation): unknown }>;

/** For a reference in a numbering that the app does not know, such as a local notice's. */
export function CiteAsTyped({ typed, holdings, onCite }: Props): ReactElement | null {
  const [isChoosing, setChoosing] = useState(false);
  const standards = preferredFirst(
    holdings.standards,
    ({ id }) => id === holdings.preferredStandardId,
  );
  const citations = standards.flatMap((standard) => {
    const citation = typedCitation(standard, typed);
    return citation ? { standard, citation } : [];
  });
  if (citations.length === 0) return null;
  return (
    <>
      <Button
        variant="outlined"
        label="Cite as typed"
        onPress={() => {
          Keyboard.dismiss();
          setChoosing(true);
        }}
      />
      <ChoiceSheet
        visible={isChoosing}
        title="Under which standard?"
        message={`“${typed.trim()}” is cited as a reference, with no text.`}
        choices={citations.map(({ standard }) => ({
          value: standard.id,
          label: standard.code,
          detail: standard.title,
        }))}
        onChoose={(id) => {
          const chosen = citations.find(({ standard }) => standard.id === id);
          return chosen && onCite(chosen.citation);
        }}
        onClose={() => setChoosing(false)}
      />
    </>
  );
}
