import { characterCount } from '@audit/domain';
import { useState, type ComponentRef, type ReactElement, type ReactNode, type Ref } from 'react';
import { Platform, StyleSheet, TextInput, type TextInputProps, type TextStyle } from 'react-native';

import { space } from '../theme/metrics.ts';
import { typography } from '../theme/typography.ts';
import { usePalette } from '../theme/usePalette.tsx';
import { Field, fieldBox, type FieldWords } from './Field.tsx';
import { Text } from './Text.tsx';

type Props = FieldWords &
  Omit<TextInputProps, 'style' | 'maxLength'> &
  Readonly<{
    value: string;
    /** A counter shows near it. Text past it is kept, so that a paste loses nothing unseen. */
    limit?: number;
    /** With `multiline`, it starts one line tall. */
    compact?: boolean;
    /** Beside the label, in place of the counter. */
    aside?: ReactNode;
    ref?: Ref<ComponentRef<typeof TextInput>>;
  }>;

const COUNTER_FROM = 0.8;

export function TextField({
  label,
  hint,
  error,
  limit = Infinity,
  compact,
  aside,
  ...input
}: Props): ReactElement {
  const palette = usePalette();
  const [focused, setFocused] = useState(false);
  const count = input.value.length >= limit * COUNTER_FROM ? characterCount(input.value) : 0;
  const counter = count >= limit * COUNTER_FROM && (
    <Text variant="caption" tone={count > limit ? 'danger' : 'quiet'}>
      {count.toLocaleString('en-US')} / {limit.toLocaleString('en-US')}
    </Text>
  );
  return (
    <Field label={label} hint={hint} error={error} aside={aside || counter}>
      <TextInput
        {...input}
        aria-label={label}
        placeholderTextColor={palette.quietText}
        keyboardAppearance={palette.isDark ? 'dark' : 'light'}
        // The page scrolls instead, which lets it keep the caret above the keyboard.
        scrollEnabled={input.multiline ? false : undefined}
        onFocus={(event) => {
          setFocused(true);
          input.onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          input.onBlur?.(event);
        }}
        style={[
          fieldBox(palette, error, focused) as TextStyle,
          styles.input,
          input.multiline && styles.multiline,
          input.multiline && !compact && styles.roomy,
          { color: palette.text, outlineColor: palette.tones.accent.ink },
        ]}
      />
    </Field>
  );
}

const { fontFamily, fontSize } = typography.body;

const styles = StyleSheet.create({
  input: { fontFamily, fontSize, paddingVertical: space.md },
  roomy: { minHeight: 88 },
  multiline: {
    textAlignVertical: 'top',
    // A phone's field grows with its text by itself; a browser's has to be told.
    ...Platform.select<object>({ web: { fieldSizing: 'content' } }),
  },
});
