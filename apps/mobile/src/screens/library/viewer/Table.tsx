import { useEffect, useRef, type ReactElement } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type ScrollViewInstance,
} from 'react-native';

import { radius, space } from '../../../theme/metrics.ts';
import { usePalette } from '../../../theme/usePalette.tsx';
import type { Anchor, Reading } from './reading.ts';
import type { TableBlock } from './textBlocks.ts';
import { Words } from './Words.tsx';

type Props = Readonly<{ block: TableBlock; reading: Reading; anchor: Anchor }>;

const LETTER_WIDTH = 8.5;

/** In letters. A long cell wraps, so its column grows more slowly than its text does. */
function columnWidth(longestCell: number): number {
  return Math.min(Math.max(longestCell, 3), Math.max(2 * Math.sqrt(longestCell), 14), 30);
}

export function Table({ block, reading, anchor }: Props): ReactElement {
  const { card, divider, ground } = usePalette();
  const { fontScale } = useWindowDimensions();
  const scroller = useRef<ScrollViewInstance>(null);
  const widths = block.columnLengths.map(
    (length) => columnWidth(length) * LETTER_WIDTH * fontScale + 2 * space.md,
  );

  const anchoredColumn = block.rows
    .map(({ cells }) => cells.findIndex((cell) => cell === anchor.piece))
    .find((column) => column >= 0);
  const x = widths.slice(0, anchoredColumn ?? 0).reduce((sum, width) => sum + width, 0);
  useEffect(() => {
    scroller.current?.scrollTo({ x, animated: false });
  }, [x]);

  return (
    <ScrollView
      ref={scroller}
      horizontal
      persistentScrollbar
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      style={[styles.frame, { borderColor: divider, backgroundColor: ground }]}
      contentContainerStyle={styles.grown}
    >
      <View role="table" style={styles.grown}>
        {block.rows.map(({ isHeader, cells }, row) => (
          <View
            key={row}
            role="row"
            style={[
              styles.row,
              row > 0 && { borderTopWidth: 1, borderTopColor: divider },
              isHeader && { backgroundColor: card },
            ]}
          >
            {widths.map((width, column) => {
              const cell = cells[column];
              return (
                <View
                  key={column}
                  role={isHeader && cell?.text ? 'columnheader' : 'cell'}
                  style={[styles.cell, { width }]}
                >
                  {cell && (
                    <View ref={cell === anchor.piece ? anchor.ref : null} collapsable={false}>
                      <Words
                        piece={cell}
                        reading={reading}
                        variant={isHeader ? 'label' : 'small'}
                      />
                    </View>
                  )}
                </View>
              );
            })}
          </View>
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  frame: { borderWidth: 1, borderRadius: radius.field },
  grown: { flexGrow: 1 },
  row: { flexDirection: 'row' },
  cell: { flexGrow: 1, paddingHorizontal: space.md, paddingVertical: space.sm },
});
