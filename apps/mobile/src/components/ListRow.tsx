import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space, TARGET } from '../theme/metrics.ts';
import type { Tone } from '../theme/palette.ts';
import { Icon, type IconName } from './Icon.tsx';
import { Tappable, type OnPress } from './Tappable.tsx';
import { Text } from './Text.tsx';

type Props = Readonly<{
  title: string;
  detail?: string | null;
  icon?: IconName;
  tone?: Tone;
  /** Takes the place of the chevron. It must be no button if the row is one. */
  trailing?: ReactNode;
  /** Beneath the title and the detail. */
  children?: ReactNode;
  onPress?: OnPress;
  disabled?: boolean;
  /** With `checked`, for a row that is a choice. */
  role?: 'button' | 'radio' | 'checkbox' | 'switch';
  checked?: boolean;
}>;

const MARKS = {
  radio: ['radiobox-blank', 'radiobox-marked'],
  checkbox: ['checkbox-blank-outline', 'checkbox-marked'],
  switch: ['toggle-switch-off-outline', 'toggle-switch'],
} as const;

function Mark({ role = 'button', checked }: Pick<Props, 'role' | 'checked'>): ReactElement {
  if (role === 'button') return <Icon name="chevron-right" tone="quiet" />;
  const size = role === 'switch' ? 44 : 24;
  return (
    <Icon name={MARKS[role][checked ? 1 : 0]} size={size} tone={checked ? 'accent' : 'quiet'} />
  );
}

export function ListRow(props: Props): ReactElement {
  const { title, detail, icon, tone, trailing, children, onPress, disabled, role, checked } = props;
  const content = (
    <>
      {icon && <Icon name={icon} tone={tone ?? 'quiet'} />}
      <View style={styles.words}>
        <Text variant="strong" tone={disabled ? 'quiet' : undefined}>
          {title}
        </Text>
        {detail ? (
          <Text variant="small" tone="quiet">
            {detail}
          </Text>
        ) : null}
        {children}
      </View>
      {trailing === undefined ? onPress && <Mark role={role} checked={checked} /> : trailing}
    </>
  );
  return onPress ? (
    <Tappable
      role={role}
      aria-checked={checked}
      disabled={disabled}
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </Tappable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TARGET + space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: 10,
  },
  words: { flex: 1, gap: 2 },
});
