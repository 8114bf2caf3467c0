import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { auditList } from '../../application/audits/auditList.ts';
import { stoppingPlace } from '../../application/checklist/stoppingPlace.ts';
import { messageOf } from '../../application/messages.ts';
import { IconButton } from '../../components/Button.tsx';
import { List } from '../../components/List.tsx';
import { Page } from '../../components/Page.tsx';
import { EmptyState, LoadingState } from '../../components/States.tsx';
import { useToast } from '../../components/Toast.tsx';
import { useOrganisation, useSignal, useWorkspace } from '../../hooks/services.ts';
import { useLive } from '../../hooks/useLive.ts';
import { space } from '../../theme/metrics.ts';
import type { Navigation } from '../routes.ts';
import { BiometricsNotice } from '../shared/BiometricsNotice.tsx';
import { Loaded } from '../shared/Loaded.tsx';
import { AuditCard } from './list/AuditCard.tsx';
import { AuditFilters, NO_FILTERS, passesFilters } from './list/AuditFilters.tsx';
import { OrganisationLine } from './list/OrganisationLine.tsx';
import { ResumeCard, useReopening } from './list/Resume.tsx';

export function AuditListScreen(): ReactElement {
  const navigation = useNavigation<Navigation>();
  const toast = useToast();
  const { engine } = useWorkspace();
  const { id: orgId } = useOrganisation();
  const list = useLive(auditList, orgId);
  const place = useLive(stoppingPlace, orgId).value;
  const [filters, setFilters] = useState(NO_FILTERS);
  const [refreshing, setRefreshing] = useState(false);
  useReopening(place);

  async function refresh(): Promise<void> {
    setRefreshing(true);
    const failure = await engine.sync();
    setRefreshing(false);
    toast(failure ? { message: messageOf(failure), isError: true } : { message: 'Up to date' });
  }

  const all = list.value?.entries ?? [];
  const shown = all.filter(({ audit }) => passesFilters(filters, audit));
  return (
    <Page
      bare
      title="Audits"
      actions={
        <IconButton icon="sync" label="Sync audits" disabled={refreshing} onPress={refresh} />
      }
      toolbar={
        <View style={styles.toolbar}>
          <OrganisationLine />
          {list.value && all.length > 0 && (
            <AuditFilters list={list.value} filters={filters} onChange={setFilters} />
          )}
        </View>
      }
    >
      <Loaded live={list}>
        {() => (
          <List
            key={JSON.stringify(filters)}
            data={shown}
            keyExtractor={({ audit }) => audit.id}
            renderItem={({ item }) => (
              <AuditCard
                entry={item}
                onPress={() => navigation.navigate('AuditOverview', { auditId: item.audit.id })}
              />
            )}
            ListHeaderComponent={
              <View style={styles.header}>
                <BiometricsNotice />
                {place && shown.length === all.length && <ResumeCard place={place} />}
              </View>
            }
            ListEmptyComponent={
              all.length > 0 ? (
                <EmptyState
                  icon="filter-outline"
                  title="No audit matches these filters"
                  action={{ label: 'Show all audits', onPress: () => setFilters(NO_FILTERS) }}
                />
              ) : (
                <NoAudits onSync={refresh} />
              )
            }
            refreshing={refreshing}
            onRefresh={refresh}
          />
        )}
      </Loaded>
    </Page>
  );
}

function NoAudits({ onSync }: Readonly<{ onSync(): Promise<void> }>): ReactElement {
  const { progress } = useSignal(useWorkspace().engine.status);
  return progress ? (
    <LoadingState label="Looking for audits" />
  ) : (
    <EmptyState
      icon="clipboard-text-outline"
      title="No audits assigned — pull to refresh"
      message="Audits appear here when your quality manager assigns one, or a lead auditor shares one with you."
      action={{ label: 'Check again', onPress: onSync }}
    />
  );
}

const styles = StyleSheet.create({
  toolbar: { marginTop: -space.md, marginBottom: -space.xs },
  header: { gap: space.md, paddingBottom: space.md },
});
