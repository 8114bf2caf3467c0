import type { Regulation } from '@audit/contracts';
import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import {
  Keyboard,
  ScrollView,
  StyleSheet,
  View,
  type NativeScrollEvent,
  type ScrollViewInstance,
  type ViewInstance,
} from 'react-native';

import { Button } from '../../../components/Button.tsx';
import { space } from '../../../theme/metrics.ts';
import { usePalette } from '../../../theme/usePalette.tsx';
import { Block } from './Block.tsx';
import type { Reading } from './reading.ts';
import { stretchAround, withEarlier, withLater } from './stretch.ts';
import { firstEndingAfter, pieceAt, textBlocks, type TextBlock } from './textBlocks.ts';

/** An offset in the text to bring into view. A new object asks again. */
export type Target = Readonly<{ start: number }>;

type Props = Readonly<{
  regulation: Regulation;
  reading: Reading;
  /** Null stays at the top. */
  target: Target | null;
  onTarget(target: Target): void;
  header: ReactElement;
  footer: ReactElement;
}>;

/** What is left above the place that is scrolled to, so that its context shows. */
const HEADROOM = 96;
/** A place in this top share of the view is left where it is: no keyboard reaches it. */
const IN_VIEW_SHARE = 0.45;

function indexOf(blocks: readonly TextBlock[], target: Target | null): number {
  return Math.max(Math.min(firstEndingAfter(blocks, target?.start ?? 0), blocks.length - 1), 0);
}

/**
 * Draws a stretch of the text around the target, so that a regulation of any size opens at once. A
 * recycling list only estimates the height of what it has not drawn, and so misses a far paragraph.
 */
export function RegulationText(props: Props): ReactElement {
  const { regulation, reading, target, onTarget, header, footer } = props;
  const { divider } = usePalette();
  const blocks = useMemo(() => textBlocks(regulation), [regulation]);
  const index = indexOf(blocks, target);
  const [stretch, setStretch] = useState(() => stretchAround(blocks, index));
  if (blocks.length > 0 && (index < stretch.start || index >= stretch.end)) {
    setStretch(stretchAround(blocks, index));
  }

  const scroller = useRef<ScrollViewInstance>(null);
  const content = useRef<ViewInstance>(null);
  const targeted = useRef<ViewInstance>(null);
  const view = useRef({ top: 0, height: 0 });
  const [isLaidOut, setLaidOut] = useState(false);

  const block = blocks[index];
  const piece = block && target ? pieceAt(block, target.start) : undefined;

  useEffect(() => {
    if (!isLaidOut || !target || !piece || !content.current) return;
    targeted.current?.measureLayout(content.current, (_x, y, _width, height) => {
      const share = Math.max(target.start - piece.start, 0) / Math.max(piece.text.length, 1);
      const place = y + share * height;
      const below = place - view.current.top;
      if (below >= space.xl && below <= view.current.height * IN_VIEW_SHARE) return;
      scroller.current?.scrollTo({ y: Math.max(place - HEADROOM, 0), animated: false });
    });
  }, [isLaidOut, target, piece]);

  function showEarlier(): void {
    setStretch(withEarlier(blocks, stretch));
    onTarget({ start: blocks[stretch.start]?.start ?? 0 });
  }

  const hasLater = stretch.end < blocks.length;
  const showLater = (): void => setStretch(withLater(blocks, stretch));

  function follow({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent): void {
    view.current.top = contentOffset.y;
    const screensLeft = (contentSize.height - contentOffset.y) / layoutMeasurement.height;
    if (hasLater && screensLeft < 2) showLater();
  }

  return (
    <ScrollView
      ref={scroller}
      onLayout={({ nativeEvent }) => {
        view.current.height = nativeEvent.layout.height;
        setLaidOut(true);
      }}
      onScroll={({ nativeEvent }) => follow(nativeEvent)}
      scrollEventThrottle={16}
      keyboardShouldPersistTaps="handled"
      // In a browser `keyboardDismissMode` would also end the typing at each jump to a match.
      onScrollBeginDrag={Keyboard.dismiss}
      tabIndex={0}
      style={[styles.scroller, { borderTopColor: divider }]}
    >
      <View ref={content} collapsable={false}>
        {header}
        {stretch.start > 0 && (
          <Button
            variant="tonal"
            label="Show earlier text"
            onPress={showEarlier}
            style={styles.more}
          />
        )}
        {blocks.slice(stretch.start, stretch.end).map((drawn) => (
          <Block
            key={drawn.start}
            block={drawn}
            paragraph={regulation.outline[drawn.line]?.paragraph}
            reading={reading}
            anchor={{ piece, ref: targeted }}
          />
        ))}
        {hasLater ? (
          <Button variant="tonal" label="Show more text" onPress={showLater} style={styles.more} />
        ) : (
          footer
        )}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { borderTopWidth: StyleSheet.hairlineWidth },
  more: { margin: space.lg },
});
