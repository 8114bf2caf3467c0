import type { Citation } from '@audit/contracts';
import type { LineRange, ReferenceLink, Span } from '@audit/domain';

import { spansWithin, type Piece } from './textBlocks.ts';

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

type Marking = Readonly<{ text: string; marks: Span[]; current: Span | undefined }>;

/** A piece and its matches, as `MarkedText` takes them. */
export function markingOf(piece: Piece, { matches, currentMatch }: Reading): Marking {
  const [current] = spansWithin(currentMatch ? [currentMatch] : [], piece);
  return { text: piece.text, marks: spansWithin(matches, piece), current };
}
