import { useState, type ReactElement } from 'react';

import type { SectionHeading } from '../../application/checklist/outline.ts';
import { Button } from '../../components/Button.tsx';
import { ProgressRow } from './ProgressRow.tsx';

type Props = Readonly<{
  sections: readonly SectionHeading[];
  answeredIn(sectionId: string): number;
  onOpen(section: SectionHeading): void;
}>;

const SHOWN_AT_FIRST = 20;

export function SectionRows({ sections, answeredIn, onOpen }: Props): ReactElement {
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  return (
    <>
      {sections.slice(0, shown).map((section) => (
        <ProgressRow
          key={section.id}
          title={section.title}
          progress={{ answered: answeredIn(section.id), total: section.itemCount }}
          onPress={() => onOpen(section)}
        />
      ))}
      {sections.length > shown && (
        <Button
          variant="text"
          label={`Show more sections (${sections.length - shown})`}
          onPress={() => setShown(shown * 4)}
        />
      )}
    </>
  );
}
