import type { Progress } from '@audit/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon.tsx';
import { ListRow } from '../../components/ListRow.tsx';
import { ProgressBar } from '../../components/ProgressBar.tsx';
import { Text } from '../../components/Text.tsx';
import { space } from '../../theme/metrics.ts';

type Props = Readonly<{ title: string; detail?: string; progress: Progress; onPress?(): void }>;

export function ProgressRow({ title, detail, progress, onPress }: Props): ReactElement {
  const { answered, total } = progress;
  const isDone = answered === total;
  const trailing = total > 0 && (
    <View style={styles.figures}>
      <Text variant="label" tone={isDone ? 'accent' : 'quiet'}>
        {answered}/{total}
      </Text>
      {isDone ? (
        <Icon name="check-circle" size={20} tone="accent" />
      ) : (
        onPress && <Icon name="chevron-right" size={20} tone="quiet" />
      )}
    </View>
  );
  return (
    <ListRow title={title} detail={detail} trailing={trailing} onPress={onPress}>
      {total > 0 && (
        <View aria-hidden style={styles.bar}>
          <ProgressBar label={title} done={answered} total={total} />
        </View>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  figures: {
    minWidth: 64,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.xs,
  },
  bar: { marginTop: space.xs },
});
