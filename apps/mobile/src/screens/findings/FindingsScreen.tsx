import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { discardDraft } from '../../application/fieldwork/drafts.ts';
import { findingsWithDrafts, type FindingsView } from '../../application/findings/findingsView.ts';
import { searchFindings } from '../../application/findings/search.ts';
import { Button } from '../../components/Button.tsx';
import { List } from '../../components/List.tsx';
import { Page } from '../../components/Page.tsx';
import { Row } from '../../components/Row.tsx';
import { SearchField } from '../../components/SearchField.tsx';
import { EmptyState } from '../../components/States.tsx';
import { useWorkspace } from '../../hooks/services.ts';
import { useLive } from '../../hooks/useLive.ts';
import { useToday } from '../../hooks/useToday.ts';
import type { Navigation, ScreenProps } from '../routes.ts';
import { Loaded } from '../shared/Loaded.tsx';
import { FindingMenu } from './FindingMenu.tsx';
import { FindingCard } from './list/FindingCard.tsx';
import { FindingFilters, NO_FILTERS, passesFilters } from './list/FindingFilters.tsx';
import { UnsavedCard } from './list/UnsavedCard.tsx';

function ListActions({ view }: Readonly<{ view: FindingsView }>): ReactElement {
  const navigation = useNavigation<Navigation>();
  const { access, findings } = view;
  const auditId = access.audit.id;
  const toReview = findings.filter(({ finding }) => finding.state === 'draft').length;
  return (
    <Row wrap>
      {toReview > 0 && !access.refusal('review') && (
        <Button
          variant="tonal"
          label={`Review (${toReview})`}
          onPress={() => navigation.navigate('FindingReview', { auditId })}
          style={styles.action}
        />
      )}
      <Button
        label="Raise a finding"
        disabledBecause={access.refusal('raise')?.message}
        onPress={() => navigation.navigate('FindingEditor', { auditId })}
        style={styles.action}
      />
    </Row>
  );
}

function FindingList({ view }: Readonly<{ view: FindingsView }>): ReactElement {
  const workspace = useWorkspace();
  const navigation = useNavigation<Navigation>();
  const [query, setQuery] = useState('');
  const [filters, setFilters] = useState(NO_FILTERS);
  const [menuId, setMenuId] = useState<string | null>(null);
  const { access, findings, unsavedIds, neverSaved } = view;
  const { id: auditId, title, state } = access.audit;
  const shown = searchFindings(findings, query).filter((listed) => passesFilters(filters, listed));
  const open = (findingId: string): void =>
    navigation.navigate('FindingEditor', { auditId, findingId });

  function showAll(): void {
    setQuery('');
    setFilters(NO_FILTERS);
  }

  const nothing =
    findings.length > 0 ? (
      <EmptyState
        icon="filter-outline"
        title="No finding matches"
        action={{ label: 'Show all findings', onPress: showAll }}
      />
    ) : (
      <EmptyState
        icon="flag-outline"
        title="No findings"
        message={
          access.refusal('raise')
            ? undefined
            : 'Answer an item as non-compliant to raise one, or raise one here.'
        }
      />
    );
  return (
    <Page
      bare
      title="Findings"
      subtitle={title}
      onBack={navigation.goBack}
      toolbar={
        findings.length > 0 && (
          <>
            <SearchField label="Search findings" value={query} onChangeText={setQuery} />
            <FindingFilters findings={findings} filters={filters} onChange={setFilters} />
          </>
        )
      }
      footer={state !== 'submitted' && <ListActions view={view} />}
    >
      <List
        key={JSON.stringify([query, filters])}
        data={shown}
        keyExtractor={({ finding }) => finding.id}
        renderItem={({ item }) => (
          <FindingCard
            listed={item}
            hasUnsaved={unsavedIds.has(item.finding.id)}
            onPress={() => open(item.finding.id)}
            onMore={() => setMenuId(item.finding.id)}
          />
        )}
        ListHeaderComponent={
          <>
            {neverSaved.map((draft) => (
              <UnsavedCard
                key={draft.id}
                draft={draft}
                onResume={() => open(draft.id)}
                onDiscard={() => setMenuId(draft.id)}
              />
            ))}
          </>
        }
        ListEmptyComponent={neverSaved.length > 0 && findings.length === 0 ? null : nothing}
      />
      {menuId && (
        <FindingMenu
          access={access}
          saved={findings.find(({ finding }) => finding.id === menuId) ?? null}
          onDiscard={unsavedIds.has(menuId) ? () => discardDraft(workspace, menuId) : null}
          onClose={() => setMenuId(null)}
        />
      )}
    </Page>
  );
}

export function FindingsScreen({ navigation, route }: ScreenProps<'Findings'>): ReactElement {
  const live = useLive(findingsWithDrafts, route.params.auditId, useToday());
  return live.latest ? (
    <FindingList view={live.latest} />
  ) : (
    <Page title="Findings" onBack={navigation.goBack}>
      <Loaded live={live} />
    </Page>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1, maxWidth: '100%' } });
