import type { Regulation } from '@audit/contracts';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';

import { Block } from './Block.tsx';
import type { Reading } from './reading.ts';
import { firstEndingAfter, textBlocks, type TextBlock } from './textBlocks.ts';

type Props = Readonly<{
  regulation: Regulation;
  reading: Reading;
  /** The place in the text to bring into view; a new object asks again. Null stays at the top. */
  target: Readonly<{ start: number }> | null;
  header: ReactElement;
  footer: ReactElement;
}>;

/** What is left above the place that is scrolled to, so that its context shows. */
const HEADROOM = 72;

/** Draws only the blocks near the screen, so a regulation of any size opens at once. */
export function RegulationText({
  regulation,
  reading,
  target,
  header,
  footer,
}: Props): ReactElement {
  const blocks = useMemo(() => textBlocks(regulation), [regulation]);
  const list = useRef<FlashListRef<TextBlock>>(null);
  const [isLaidOut, setLaidOut] = useState(false);
  const [initialIndex] = useState(() => (target ? indexOf(blocks, target.start) : 0));

  useEffect(() => {
    if (isLaidOut && target && list.current) void reveal(list.current, blocks, target.start);
  }, [isLaidOut, target, blocks]);

  return (
    <FlashList
      ref={list}
      data={blocks}
      extraData={reading}
      keyExtractor={({ start }) => String(start)}
      getItemType={({ kind }) => kind}
      renderItem={({ item }) => (
        <Block
          block={item}
          paragraph={regulation.outline[item.line]?.paragraph}
          reading={reading}
        />
      )}
      initialScrollIndex={initialIndex || undefined}
      initialScrollIndexParams={{ viewOffset: -HEADROOM }}
      onLoad={() => setLaidOut(true)}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      tabIndex={0}
    />
  );
}

function indexOf(blocks: readonly TextBlock[], offset: number): number {
  return Math.max(Math.min(firstEndingAfter(blocks, offset), blocks.length - 1), 0);
}

/** A block's height is known only once it is drawn, so a place deep inside one takes a second step. */
async function reveal(
  list: FlashListRef<TextBlock>,
  blocks: readonly TextBlock[],
  offset: number,
): Promise<void> {
  const index = indexOf(blocks, offset);
  const block = blocks[index];
  if (!block) return;
  const share = (offset - block.start) / Math.max(block.end - block.start, 1);
  const within = (): number => share * (list.getLayout(index)?.height ?? 0);
  const estimated = within();
  await list.scrollToIndex({ index, viewOffset: estimated - HEADROOM });
  if (within() !== estimated) await list.scrollToIndex({ index, viewOffset: within() - HEADROOM });
}
