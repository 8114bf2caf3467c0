import { useNavigation } from '@react-navigation/native';
import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { syncSummary, type SyncSummary } from '../../application/sync/syncCentre.ts';
import { Icon } from '../../components/Icon.tsx';
import { SYNC_LOOKS } from '../../components/looks.ts';
import type { Look } from '../../components/Tag.tsx';
import { Tappable } from '../../components/Tappable.tsx';
import { Text } from '../../components/Text.tsx';
import { TitleBarBadge } from '../../components/TitleBar.tsx';
import { useOnline } from '../../hooks/services.ts';
import { useLive } from '../../hooks/useLive.ts';
import { space, TARGET } from '../../theme/metrics.ts';
import type { Navigation } from '../routes.ts';

const OFFLINE: Look = { label: 'Offline', icon: 'cloud-off-outline', tone: 'neutral' };

function SyncBadge({ state, waiting }: SyncSummary): ReactElement {
  const navigation = useNavigation<Navigation>();
  const online = useOnline();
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

const SummaryContext = createContext<SyncSummary | undefined>(undefined);

function CurrentBadge(): ReactNode {
  const summary = useContext(SummaryContext);
  return summary && <SyncBadge {...summary} />;
}

const BADGE = <CurrentBadge />;

/** Puts the badge in every title bar. One read serves them all, so none shows a stale "Synced". */
export function WithSyncBadge({ children }: Readonly<{ children: ReactNode }>): ReactElement {
  return (
    <SummaryContext value={useLive(syncSummary).value}>
      <TitleBarBadge value={BADGE}>{children}</TitleBarBadge>
    </SummaryContext>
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
