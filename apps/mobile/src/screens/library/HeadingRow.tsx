import type { ReactElement } from 'react';

import type { RegulationHeading } from '../../application/library/contents.ts';
import { ListRow } from '../../components/ListRow.tsx';
import { Tag } from '../../components/Tag.tsx';
import { KIND_LOOKS, NO_TEXT } from './kinds.ts';
import type { RegulationPlace } from './places.ts';

type Props = Readonly<{
  heading: RegulationHeading;
  companionCount?: number;
  onOpen(place: RegulationPlace): void;
}>;

export function HeadingRow({ heading, companionCount = 0, onOpen }: Props): ReactElement {
  const kind = KIND_LOOKS[heading.kind];
  return (
    <ListRow
      title={heading.reference}
      detail={heading.title}
      icon={kind?.icon}
      tone={kind?.tone}
      onPress={() => onOpen({ regulationId: heading.id })}
    >
      {companionCount > 0 && (
        <Tag
          plain
          tone="info"
          icon="lightbulb-outline"
          label={`Means and guidance: ${companionCount}`}
        />
      )}
      {!heading.hasText && <Tag {...NO_TEXT} plain />}
    </ListRow>
  );
}
