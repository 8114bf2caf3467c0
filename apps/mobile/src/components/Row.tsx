import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { space } from '../theme/metrics.ts';

type Props = Readonly<{ children: ReactNode; wrap?: boolean; style?: StyleProp<ViewStyle> }>;

export function Row({ children, wrap, style }: Props): ReactElement {
  return <View style={[styles.row, wrap && styles.wrap, style]}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  wrap: { flexWrap: 'wrap' },
});
