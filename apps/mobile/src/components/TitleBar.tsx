import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { column, space } from '../theme/metrics.ts';
import { IconButton } from './Button.tsx';
import { Text } from './Text.tsx';

/** What the navigator puts at the end of every title bar: the sync badge. */
export const TitleBarBadge = createContext<ReactNode>(null);

export type TitleBarProps = Readonly<{
  title: string;
  subtitle?: string;
  /** With neither this nor `onClose`, it is a tab's large title. */
  onBack?: () => unknown;
  onClose?: () => unknown;
  actions?: ReactNode;
  hideBadge?: boolean;
}>;

export function TitleBar({
  title,
  subtitle,
  onBack,
  onClose,
  actions,
  hideBadge,
}: TitleBarProps): ReactElement {
  const badge = useContext(TitleBarBadge);
  const nested = Boolean(onBack ?? onClose);
  return (
    <View style={[column, styles.bar, !nested && styles.tab]}>
      {onBack && <IconButton icon="arrow-left" label="Back" onPress={onBack} />}
      {onClose && <IconButton icon="close" label="Close" onPress={onClose} />}
      <View style={styles.words}>
        <Text
          role="heading"
          aria-level={1}
          variant={nested ? 'heading' : 'display'}
          numberOfLines={1}
          maxFontSizeMultiplier={1.5}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="small" tone="quiet" numberOfLines={1} maxFontSizeMultiplier={1.5}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {actions}
      {!hideBadge && badge}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: 56, flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.xs },
  tab: { minHeight: 64, paddingLeft: space.lg },
  words: { flex: 1, paddingRight: space.xs },
});
