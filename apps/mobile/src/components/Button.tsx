import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radius, space, TARGET } from '../theme/metrics.ts';
import type { Tone } from '../theme/palette.ts';
import { usePalette } from '../theme/usePalette.tsx';
import { Icon, type IconName } from './Icon.tsx';
import { Tappable, type OnPress } from './Tappable.tsx';
import { Text } from './Text.tsx';

type Props = Readonly<{
  label: string;
  onPress: OnPress;
  variant?: 'filled' | 'tonal' | 'outlined' | 'text';
  tone?: Tone;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  /** Disables the button and says why beneath it. */
  disabledBecause?: string | null;
  /** Where the label alone would not tell it from its neighbours. */
  spokenLabel?: string;
  style?: StyleProp<ViewStyle>;
}>;

export function Button(props: Props): ReactElement {
  const {
    label,
    onPress,
    variant = 'filled',
    tone = 'accent',
    icon,
    disabledBecause,
    style,
  } = props;
  const palette = usePalette();
  const disabled = Boolean(props.disabled || disabledBecause);
  const { ink, tint, onInk } = palette.tones[tone];
  const idle = palette.tones.neutral.tint;
  const fill = {
    filled: disabled ? idle : ink,
    tonal: disabled ? idle : tint,
    outlined: undefined,
    text: undefined,
  };
  const inks = { filled: onInk, tonal: ink, outlined: props.tone ? ink : palette.text, text: ink };
  const colour = disabled ? palette.quietText : inks[variant];
  const borderColor =
    variant !== 'outlined' ? 'transparent' : disabled ? palette.divider : palette.outline;
  return (
    <View style={[styles.block, style]}>
      <Tappable
        onPress={onPress}
        disabled={disabled || props.busy}
        aria-label={props.spokenLabel ?? label}
        accessibilityHint={disabledBecause ?? undefined}
        style={[styles.button, { backgroundColor: fill[variant], borderColor }]}
      >
        {(running) => (
          <>
            {running || props.busy ? (
              <ActivityIndicator aria-hidden color={colour} size={20} />
            ) : (
              icon && <Icon name={icon} size={20} colour={colour} />
            )}
            <Text variant="strong" style={[styles.label, { color: colour }]}>
              {label}
            </Text>
          </>
        )}
      </Tappable>
      {disabledBecause ? (
        <Text variant="small" tone="quiet" style={styles.label}>
          {disabledBecause}
        </Text>
      ) : null}
    </View>
  );
}

type IconButtonProps = Readonly<{
  icon: IconName;
  label: string;
  onPress: OnPress;
  tone?: Tone;
  colour?: string;
  disabled?: boolean;
}>;

export function IconButton({
  icon,
  label,
  onPress,
  tone,
  colour,
  disabled,
}: IconButtonProps): ReactElement {
  return (
    <Tappable
      aria-label={label}
      onPress={onPress}
      disabled={disabled}
      style={[styles.round, disabled && styles.faded]}
    >
      <Icon name={icon} tone={tone} colour={colour} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  block: { gap: space.xs },
  button: {
    minHeight: TARGET + space.xs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.round,
    borderWidth: 1,
  },
  label: { flexShrink: 1, textAlign: 'center' },
  round: {
    width: TARGET,
    height: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  faded: { opacity: 0.35 },
});
