import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { syncSummary } from '../../application/sync/syncCentre.ts';
import { Icon } from '../../components/Icon.tsx';
import { SYNC_LOOKS } from '../../components/looks.ts';
import type { Look } from '../../components/Tag.tsx';
import { Tappable } from '../../components/Tappable.tsx';
import { Text } from '../../components/Text.tsx';
import { useOnline } from '../../hooks/services.ts';
import { useLive } from '../../hooks/useLive.ts';
import { space, TARGET } from '../../theme/metrics.ts';
import type { Navigation } from '../routes.ts';

const OFFLINE: Look = { label: 'Offline', icon: 'cloud-off-outline', tone: 'neutral' };

/** The one badge in every title bar, which leads to the Sync centre. */
export function SyncBadge(): ReactNode {
  const navigation = useNavigation<Navigation>();
  const online = useOnline();
  const { state = 'synced', waiting = 0 } = useLive(syncSummary).value ?? {};
  const { label, icon, tone } = !online && state === 'synced' ? OFFLINE : SYNC_LOOKS[state];
  const words = state === 'pending' ? `${waiting > 999 ? '999+' : waiting} to send` : label;
  return (
    <Tappable
      aria-label={`Sync centre: ${words}`}
      onPress={() => navigation.navigate('SyncCentre')}
      style={styles.badge}
    >
      <Icon name={!online && state === 'pending' ? OFFLINE.icon : icon} size={22} tone={tone} />
      <Text variant="caption" tone={tone} maxFontSizeMultiplier={1.3} style={styles.words}>
        {words}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: TARGET + space.lg,
    minHeight: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
  },
  words: { fontSize: 11, lineHeight: 14 },
});
