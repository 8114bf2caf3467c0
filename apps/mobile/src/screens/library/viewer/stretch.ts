import type { Span } from '@audit/domain';

/** The blocks that are drawn: from `start` up to, but without, `end`. */
export type Stretch = Readonly<{ start: number; end: number }>;

/** A few screens of text, which holds most regulations whole. */
const REACH_CHARACTERS = 8000;
const REACH_BLOCKS = 60;

function reach(blocks: readonly Span[]): number {
  let [count, characters] = [0, 0];
  for (const { start, end } of blocks) {
    if (characters >= REACH_CHARACTERS) break;
    characters += end - start;
    count++;
  }
  return count;
}

export function withEarlier(blocks: readonly Span[], { start, end }: Stretch): Stretch {
  const before = blocks.slice(Math.max(start - REACH_BLOCKS, 0), start).reverse();
  return { start: start - reach(before), end };
}

export function withLater(blocks: readonly Span[], { start, end }: Stretch): Stretch {
  return { start, end: end + reach(blocks.slice(end, end + REACH_BLOCKS)) };
}

export function stretchAround(blocks: readonly Span[], index: number): Stretch {
  return withEarlier(blocks, withLater(blocks, { start: index, end: index }));
}
