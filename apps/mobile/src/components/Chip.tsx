import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { radius, space, TARGET } from '../theme/metrics.ts';
import type { Tone } from '../theme/palette.ts';
import { usePalette } from '../theme/usePalette.tsx';
import { Icon, type IconName } from './Icon.tsx';
import { Tappable, type OnPress } from './Tappable.tsx';
import { Text } from './Text.tsx';

type Props = Readonly<{
  label: string;
  onPress: OnPress;
  selected?: boolean;
  /** `radio` for one choice of several, `checkbox` for a filter that is on or off. */
  role?: 'button' | 'radio' | 'checkbox' | 'link';
  icon?: IconName;
  trailingIcon?: IconName;
  tone?: Tone;
  disabled?: boolean;
  spokenLabel?: string;
}>;

export function Chip(props: Props): ReactElement {
  const {
    label,
    onPress,
    selected = false,
    role = 'button',
    trailingIcon,
    tone = 'accent',
  } = props;
  const { tones, outline, text, quietText } = usePalette();
  const { ink, tint } = tones[tone];
  const checkable = role === 'radio' || role === 'checkbox';
  const icon = props.icon ?? (checkable && selected ? 'check' : undefined);
  const colour = selected || role === 'link' ? ink : props.disabled ? quietText : text;
  return (
    <Tappable
      role={role}
      aria-checked={checkable ? selected : undefined}
      aria-label={props.spokenLabel ?? label}
      disabled={props.disabled}
      onPress={onPress}
      style={styles.target}
    >
      <View
        style={[
          styles.chip,
          selected ? { borderColor: ink, backgroundColor: tint } : { borderColor: outline },
        ]}
      >
        {icon && <Icon name={icon} size={18} colour={colour} />}
        <Text variant="label" style={[styles.label, { color: colour }]}>
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={18} colour={colour} />}
      </View>
    </Tappable>
  );
}

/** One line of chips that scrolls to the screen's edges from inside a page's gutters. */
export function ChipRow({ children }: Readonly<{ children: ReactNode }>): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.row}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TARGET, minWidth: TARGET, maxWidth: '100%', justifyContent: 'center' },
  chip: {
    minHeight: 38,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: space.xs,
    borderRadius: radius.card + space.xs,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.lg },
  row: { gap: space.sm, paddingHorizontal: space.lg },
});
