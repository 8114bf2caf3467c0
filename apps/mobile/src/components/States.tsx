import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { radius, space } from '../theme/metrics.ts';
import type { Tone } from '../theme/palette.ts';
import { usePalette } from '../theme/usePalette.tsx';
import { Button } from './Button.tsx';
import { Icon, type IconName } from './Icon.tsx';
import type { Action } from './Notice.tsx';
import { Text } from './Text.tsx';

type Props = Readonly<{
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: Action | null;
}>;

export function EmptyState({
  icon,
  title,
  message,
  tone = 'neutral',
  action,
}: Props): ReactElement {
  const { tint } = usePalette().tones[tone];
  return (
    <View style={styles.state}>
      <View style={[styles.disc, { backgroundColor: tint }]}>
        <Icon name={icon} size={32} tone={tone} />
      </View>
      <Text variant="heading" style={styles.centred}>
        {title}
      </Text>
      {message ? (
        <Text tone="quiet" style={styles.centred}>
          {message}
        </Text>
      ) : null}
      {action && <Button variant="tonal" {...action} style={styles.action} />}
    </View>
  );
}

export function ErrorState({
  message,
  onRetry,
}: Readonly<{ message: string; onRetry(): unknown }>): ReactElement {
  const action = { label: 'Try again', onPress: onRetry };
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title="This could not be shown"
      message={message}
      action={action}
    />
  );
}

export function LoadingState({ label = 'Loading' }: Readonly<{ label?: string }>): ReactElement {
  const { ink } = usePalette().tones.accent;
  return (
    <View style={styles.state}>
      <ActivityIndicator aria-label={label} color={ink} />
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.xl,
  },
  disc: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    marginBottom: space.sm,
  },
  centred: { textAlign: 'center', maxWidth: 420 },
  action: { marginTop: space.sm, minWidth: 160 },
});
