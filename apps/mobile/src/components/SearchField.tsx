import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { radius, space, TARGET } from '../theme/metrics.ts';
import { typography } from '../theme/typography.ts';
import { usePalette } from '../theme/usePalette.tsx';
import { IconButton } from './Button.tsx';
import { Icon } from './Icon.tsx';

type Props = Readonly<{
  label: string;
  placeholder?: string;
  value: string;
  onChangeText(text: string): void;
  onSubmit?: () => void;
  autoFocus?: boolean;
}>;

export function SearchField({
  label,
  placeholder = label,
  value,
  onChangeText,
  onSubmit,
  autoFocus,
}: Props): ReactElement {
  const { card, text, quietText, isDark } = usePalette();
  return (
    <View style={[styles.box, { backgroundColor: card }]}>
      <Icon name="magnify" size={22} tone="quiet" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={placeholder}
        placeholderTextColor={quietText}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus={autoFocus}
        enterKeyHint="search"
        value={value}
        onChangeText={onChangeText}
        onSubmitEditing={onSubmit}
        style={[styles.input, { color: text }]}
      />
      {value ? (
        <IconButton icon="close" label="Clear search" onPress={() => onChangeText('')} />
      ) : null}
    </View>
  );
}

const { fontFamily, fontSize } = typography.body;

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: 14,
    borderRadius: radius.round,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TARGET,
    fontFamily,
    fontSize,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
