import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { StoppingPlace } from '../../../application/checklist/stoppingPlace.ts';
import type { Workspace } from '../../../application/workspace.ts';
import { Card } from '../../../components/Card.tsx';
import { Icon } from '../../../components/Icon.tsx';
import { Text } from '../../../components/Text.tsx';
import { useWorkspace } from '../../../hooks/services.ts';
import { space } from '../../../theme/metrics.ts';
import type { Navigation } from '../../routes.ts';

/** The overview goes beneath the checklist, so that Back leads where it did before. */
function resume(navigation: Navigation, { auditId, item, asList }: StoppingPlace): void {
  navigation.navigate('AuditOverview', { auditId });
  navigation.navigate('Checklist', { auditId, itemId: item.id, asList });
}

const opened = new WeakSet<Workspace>();

/** Once in each run of the app, goes back to the checklist if that is where the last run ended. */
export function useReopening(place: StoppingPlace | null | undefined): void {
  const workspace = useWorkspace();
  const navigation = useNavigation<Navigation>();
  useEffect(() => {
    if (place === undefined || opened.has(workspace)) return;
    opened.add(workspace);
    if (place?.open && navigation.isFocused()) resume(navigation, place);
  }, [navigation, place, workspace]);
}

export function ResumeCard({ place }: Readonly<{ place: StoppingPlace }>): ReactElement {
  const navigation = useNavigation<Navigation>();
  return (
    <Card tone="accent" onPress={() => resume(navigation, place)} style={styles.card}>
      <Icon name="play-circle" size={36} tone="accent" />
      <View style={styles.words}>
        <Text variant="strong">Resume at item {place.item.number}</Text>
        <Text variant="small" numberOfLines={1}>
          {place.auditTitle}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.md },
  words: { flex: 1 },
});
