import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '../theme/metrics.ts';
import { Row } from './Row.tsx';
import { Text } from './Text.tsx';

type Props = Readonly<{ title: string; trailing?: ReactNode; children?: ReactNode }>;

export function Section({ title, trailing, children }: Props): ReactElement {
  return (
    <View style={styles.section}>
      <Row>
        <Text role="heading" aria-level={2} variant="heading" style={styles.title}>
          {title}
        </Text>
        {trailing}
      </Row>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.sm, marginTop: space.sm },
  title: { flex: 1 },
});
