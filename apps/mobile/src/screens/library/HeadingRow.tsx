import type { ReactElement } from 'react';

import type { RegulationHeading } from '../../application/library/contents.ts';
import { ListRow } from '../../components/ListRow.tsx';
import { Tag } from '../../components/Tag.tsx';
import { KIND_LOOKS, NO_TEXT } from './kinds.ts';
import type { RegulationPlace } from './places.ts';

type Props = Readonly<{ heading: RegulationHeading; onOpen(place: RegulationPlace): void }>;

export function HeadingRow({ heading, onOpen }: Props): ReactElement {
  const kind = KIND_LOOKS[heading.kind];
  return (
    <ListRow
      title={heading.reference}
      detail={heading.title}
      icon={kind?.icon}
      tone={kind?.tone}
      onPress={() => onOpen({ regulationId: heading.id })}
    >
      {!heading.hasText && <Tag {...NO_TEXT} plain />}
    </ListRow>
  );
}
