import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { space } from '../../../theme/metrics.ts';
import { usePalette } from '../../../theme/usePalette.tsx';
import { Prose } from './Prose.tsx';
import type { Anchor, Reading } from './reading.ts';
import { Table } from './Table.tsx';
import type { TextBlock } from './textBlocks.ts';

type Props = Readonly<{
  block: TextBlock;
  paragraph: string | undefined;
  reading: Reading;
  anchor: Anchor;
}>;

const INDENT = 18;
/** Any deeper, and a small phone would have no room left for the words. */
const DEEPEST = 5;
const EDGE = 4;

/** One block at its depth, tinted and ruled in the margin if it is part of the cited paragraph. */
export function Block({ block, paragraph, reading, anchor }: Props): ReactElement {
  const { ink, tint } = usePalette().tones.accent;
  const { highlighted, onChoose } = reading;
  const isCited = !!highlighted && highlighted.start <= block.line && block.line < highlighted.end;
  const indent = block.kind === 'table' ? 0 : Math.min(block.depth, DEEPEST) * INDENT;
  const frame = {
    testID: isCited ? 'cited' : undefined,
    style: [
      styles.block,
      block.kind === 'heading' && styles.heading,
      { paddingLeft: space.lg - EDGE + indent },
      isCited && { backgroundColor: tint, borderLeftColor: ink },
    ],
  };
  if (block.kind === 'table') {
    return (
      <View {...frame}>
        <Table anchor={anchor} block={block} reading={reading} />
      </View>
    );
  }
  return (
    <Pressable
      {...frame}
      accessible={false}
      tabIndex={-1}
      onPress={onChoose && (() => onChoose(block.line))}
    >
      <View ref={block.body === anchor.piece ? anchor.ref : null} collapsable={false}>
        <Prose block={block} paragraph={paragraph} reading={reading} />
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  block: {
    paddingVertical: 6,
    paddingRight: space.lg,
    borderLeftWidth: EDGE,
    borderLeftColor: 'transparent',
  },
  heading: { paddingTop: space.lg },
});
