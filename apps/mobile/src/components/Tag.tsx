import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, space } from '../theme/metrics.ts';
import type { Tone } from '../theme/palette.ts';
import { usePalette } from '../theme/usePalette.tsx';
import { Icon, type IconName } from './Icon.tsx';
import { Text } from './Text.tsx';

/** A state is always an icon and a word, never colour alone. */
export type Look = Readonly<{ label: string; icon: IconName; tone: Tone }>;

/** `plain` drops the tint, for a state that needs no attention. */
export function Tag({
  label,
  icon,
  tone,
  plain,
}: Look & Readonly<{ plain?: boolean }>): ReactElement {
  const { tint } = usePalette().tones[tone];
  return (
    <View style={[styles.tag, !plain && styles.tinted, !plain && { backgroundColor: tint }]}>
      <Icon name={icon} size={15} tone={tone} />
      <Text variant="caption" tone={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: space.xs,
    paddingVertical: space.xs,
  },
  tinted: { paddingLeft: space.sm, paddingRight: 10, borderRadius: radius.field },
  label: { flexShrink: 1 },
});
