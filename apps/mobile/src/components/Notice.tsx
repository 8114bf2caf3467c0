import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, space, TARGET } from '../theme/metrics.ts';
import type { Tone } from '../theme/palette.ts';
import { usePalette } from '../theme/usePalette.tsx';
import { Icon, type IconName } from './Icon.tsx';
import { Tappable, type OnPress } from './Tappable.tsx';
import { Text } from './Text.tsx';

export type Action = Readonly<{ label: string; onPress: OnPress }>;

type Props = Readonly<{
  tone?: Tone;
  icon?: IconName;
  title?: string;
  message?: string;
  action?: Action | null;
  children?: ReactNode;
}>;

const ICONS: Record<Tone, IconName> = {
  neutral: 'information-outline',
  info: 'information-outline',
  accent: 'check-circle-outline',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
};

export function Notice({
  tone = 'info',
  icon,
  title,
  message,
  action,
  children,
}: Props): ReactElement {
  const { tint } = usePalette().tones[tone];
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: tint }]}
    >
      <Icon name={icon ?? ICONS[tone]} size={20} tone={tone} />
      <View style={styles.words}>
        {title ? <Text variant="label">{title}</Text> : null}
        {message ? <Text variant="small">{message}</Text> : null}
        {children}
        {action && (
          <Tappable onPress={action.onPress} style={styles.action}>
            <Text variant="label" tone={tone} style={styles.link}>
              {action.label}
            </Text>
          </Tappable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: 10, padding: space.md, borderRadius: radius.field },
  words: { flex: 1, gap: 2 },
  action: {
    minHeight: TARGET,
    justifyContent: 'center',
    marginTop: -space.sm,
    marginBottom: -space.md,
  },
  link: { textDecorationLine: 'underline' },
});
