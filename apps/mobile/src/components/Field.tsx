import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { radius, space, TARGET } from '../theme/metrics.ts';
import type { Palette } from '../theme/palette.ts';
import { usePalette } from '../theme/usePalette.tsx';
import { Icon, type IconName } from './Icon.tsx';
import { Tappable, type OnPress } from './Tappable.tsx';
import { Text } from './Text.tsx';

export type FieldWords = Readonly<{ label: string; hint?: string | null; error?: string | null }>;

/** A label above any control, and its error or hint beneath. */
export function Field(
  props: FieldWords & Readonly<{ aside?: ReactNode; children: ReactNode }>,
): ReactElement {
  const { label, hint, error, aside, children } = props;
  return (
    <View style={styles.field}>
      <View style={styles.line}>
        <Text variant="label" style={styles.grow}>
          {label}
        </Text>
        {aside}
      </View>
      {children}
      {error ? (
        <Text role="alert" variant="small" tone="danger">
          {error}
        </Text>
      ) : hint ? (
        <Text variant="small" tone="quiet">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

export function fieldBox(palette: Palette, error?: string | null, focused = false): ViewStyle {
  const { danger, accent } = palette.tones;
  return {
    minHeight: TARGET + space.xs,
    paddingHorizontal: 14,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: error ? danger.ink : focused ? accent.ink : palette.outline,
    backgroundColor: palette.raised,
  };
}

type PickerProps = FieldWords &
  Readonly<{
    value: string | null;
    placeholder?: string;
    icon?: IconName;
    onPress: OnPress;
    disabled?: boolean;
  }>;

/** A field whose value is chosen somewhere else, such as in a sheet. */
export function PickerField(props: PickerProps): ReactElement {
  const {
    value,
    placeholder = 'Choose',
    icon = 'chevron-down',
    onPress,
    disabled,
    ...words
  } = props;
  const palette = usePalette();
  return (
    <Field {...words}>
      <Tappable
        aria-label={`${words.label}: ${value ?? placeholder}`}
        disabled={disabled}
        onPress={onPress}
        style={[fieldBox(palette, words.error), styles.line, styles.picker]}
      >
        <Text tone={value === null ? 'quiet' : undefined} style={styles.grow}>
          {value ?? placeholder}
        </Text>
        {!disabled && <Icon name={icon} tone="quiet" />}
      </Tappable>
    </Field>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  picker: { paddingVertical: space.sm },
  grow: { flex: 1 },
});
