import type { Citation } from '@audit/contracts';
import type { LineRange, ReferenceLink, Span } from '@audit/domain';
import type { Ref } from 'react';
import type { ViewInstance } from 'react-native';

import type { Piece } from './textBlocks.ts';

/** What every block of the open regulation is drawn with. Offsets count from the start of its text. */
export type Reading = Readonly<{
  matches: readonly Span[];
  currentMatch: Span | undefined;
  highlighted: LineRange | null;
  linksIn(piece: Piece): readonly ReferenceLink[];
  onFollow(citation: Citation): void;
  /** Set where a tap chooses the paragraph to cite. */
  onChoose?: (line: number) => void;
}>;

/** The piece that is to be scrolled to, and the ref by which its view is measured. */
export type Anchor = Readonly<{ piece: Piece | undefined; ref: Ref<ViewInstance> }>;
