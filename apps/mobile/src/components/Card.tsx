import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radius, space } from '../theme/metrics.ts';
import type { Tone } from '../theme/palette.ts';
import { usePalette } from '../theme/usePalette.tsx';
import { Tappable, type OnPress } from './Tappable.tsx';

type Props = Readonly<{
  children: ReactNode;
  /** Makes the whole card one button, so it must hold no other. */
  onPress?: OnPress;
  tone?: Tone;
  /** For a card of `ListRow`s, which bring their own padding. */
  flush?: boolean;
  style?: StyleProp<ViewStyle>;
}>;

export function Card({ children, onPress, tone, flush, style }: Props): ReactElement {
  const { card, tones } = usePalette();
  const look = [
    styles.card,
    flush ? styles.flush : styles.padded,
    { backgroundColor: tone ? tones[tone].tint : card },
    style,
  ];
  return onPress ? (
    <Tappable onPress={onPress} style={look}>
      {children}
    </Tappable>
  ) : (
    <View style={look}>{children}</View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card },
  padded: { padding: space.lg, gap: space.sm },
  flush: { paddingVertical: space.xs },
});
