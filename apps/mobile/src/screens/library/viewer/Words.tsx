import { useMemo, type ComponentProps, type ReactElement } from 'react';

import type { Text } from '../../../components/Text.tsx';
import { MarkedText } from '../MarkedText.tsx';
import type { Reading } from './reading.ts';
import { spansWithin, type Piece } from './textBlocks.ts';

type Props = Omit<ComponentProps<typeof Text>, 'children'> &
  Readonly<{ piece: Piece; reading: Reading }>;

/** A piece of the regulation, with the matches and the references that fall in it. */
export function Words({ piece, reading, ...rest }: Props): ReactElement {
  const { matches, currentMatch, linksIn, onFollow } = reading;
  const links = useMemo(() => linksIn(piece), [linksIn, piece]);
  const [current] = spansWithin(currentMatch ? [currentMatch] : [], piece);
  return (
    <MarkedText
      {...rest}
      text={piece.text}
      marks={spansWithin(matches, piece)}
      current={current}
      links={links}
      onFollow={onFollow}
    />
  );
}
