import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '../theme/metrics.ts';
import type { Tone } from '../theme/palette.ts';
import { Chip } from './Chip.tsx';
import type { IconName } from './Icon.tsx';
import { Text } from './Text.tsx';

export type Choice<Value> = Readonly<{
  value: Value;
  label: string;
  detail?: string;
  icon?: IconName;
  tone?: Tone;
}>;

type Props<Value> = Readonly<{
  label: string;
  choices: readonly Choice<Value>[];
  value: Value | null;
  onChange(value: Value): unknown;
  disabled?: boolean;
}>;

/** One of a few, all in view. */
export function Choices<Value>({
  label,
  choices,
  value,
  onChange,
  disabled,
}: Props<Value>): ReactElement {
  return (
    <View>
      <Text variant="label">{label}</Text>
      <View role="radiogroup" aria-label={label} style={styles.group}>
        {choices.map((choice) => (
          <Chip
            key={choice.label}
            role="radio"
            label={choice.label}
            icon={choice.icon}
            tone={choice.tone}
            selected={choice.value === value}
            disabled={disabled}
            onPress={() => onChange(choice.value)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
});
