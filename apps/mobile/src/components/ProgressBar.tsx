import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius } from '../theme/metrics.ts';
import { usePalette } from '../theme/usePalette.tsx';

type Props = Readonly<{ label: string; done: number; total: number }>;

export function ProgressBar({ label, done, total }: Props): ReactElement {
  const { accent, neutral } = usePalette().tones;
  const share = total > 0 ? Math.min(1, done / total) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={Math.min(done, total)}
      style={[styles.track, { backgroundColor: neutral.tint }]}
    >
      <View style={[styles.fill, { backgroundColor: accent.ink, width: `${share * 100}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: radius.round, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: radius.round },
});
