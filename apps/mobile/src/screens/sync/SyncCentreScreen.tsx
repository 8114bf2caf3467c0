import { useNavigation, useRoute } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { preferences, setPreferences, type Preferences } from '../../application/preferences.ts';
import { shareRescueFile } from '../../application/sync/rescue.ts';
import { discardPhoto, discardRefused } from '../../application/sync/settle.ts';
import {
  syncCentre,
  type SyncCentre,
  type WaitingEntry,
} from '../../application/sync/syncCentre.ts';
import { Button } from '../../components/Button.tsx';
import { Card } from '../../components/Card.tsx';
import { Choices, type Choice } from '../../components/Choices.tsx';
import { ListRow } from '../../components/ListRow.tsx';
import { Notice } from '../../components/Notice.tsx';
import { List } from '../../components/List.tsx';
import { Page } from '../../components/Page.tsx';
import { Section } from '../../components/Section.tsx';
import { ConfirmSheet } from '../../components/Sheet.tsx';
import { useSignal, useWorkspace } from '../../hooks/services.ts';
import { useLive } from '../../hooks/useLive.ts';
import { space } from '../../theme/metrics.ts';
import type { Navigation } from '../routes.ts';
import { Loaded } from '../shared/Loaded.tsx';
import { SyncStatusCard } from './SyncStatusCard.tsx';
import { WaitingRow } from './WaitingRow.tsx';

const GROUPS: readonly (readonly [string, readonly WaitingEntry['status'][]])[] = [
  ['Conflicts', ['conflict']],
  ['Not applied', ['refused', 'missing']],
  ['Waiting', ['queued']],
];

const PHOTO_UPLOADS: readonly Choice<Preferences['photoUploads']>[] = [
  { value: 'always', label: 'Always' },
  { value: 'wifi', label: 'On Wi-Fi' },
  { value: 'paused', label: 'Paused' },
];

function grouped(entries: readonly WaitingEntry[]): (string | WaitingEntry)[] {
  return GROUPS.flatMap(([title, statuses]) => {
    const members = entries.filter(({ status }) => statuses.includes(status));
    return members.length > 0 ? [title, ...members] : [];
  });
}

function Summary({ centre }: Readonly<{ centre: SyncCentre }>): ReactElement {
  const workspace = useWorkspace();
  const navigation = useNavigation<Navigation>();
  const photoUploads = useLive(preferences).value?.photoUploads ?? null;
  const { entries, state, lastSyncAt, lostSubmits } = centre;
  return (
    <View style={styles.summary}>
      <SyncStatusCard state={state} waiting={entries.length} lastSyncAt={lastSyncAt} />
      {lostSubmits.map(({ id, title }) => (
        <Notice
          key={id}
          tone="warning"
          title={`Submit "${title}" again`}
          message="The server was restored from a backup that was taken before the submit."
          action={{
            label: 'Open the audit',
            onPress: () => navigation.navigate('AuditOverview', { auditId: id }),
          }}
        />
      ))}
      <Choices
        label="Send photos"
        choices={PHOTO_UPLOADS}
        value={photoUploads}
        onChange={(value) => setPreferences(workspace, { photoUploads: value })}
      />
      {entries.length > 0 && (
        <Card flush>
          <ListRow
            icon="lifebuoy"
            title="Share a rescue file"
            detail="All unsent work and photos, for your quality manager to import."
            onPress={() => shareRescueFile(workspace)}
          />
        </Card>
      )}
    </View>
  );
}

/** Both the Sync tab and the screen that the badge opens on top of any other. */
export function SyncCentreScreen(): ReactElement {
  const workspace = useWorkspace();
  const navigation = useNavigation<Navigation>();
  const isTab = useRoute().name === 'Sync';
  const centre = useLive(syncCentre);
  const { progress } = useSignal(workspace.engine.status);
  const [discarding, setDiscarding] = useState<WaitingEntry | null>(null);
  return (
    <Page
      bare
      hideBadge
      title="Sync centre"
      onBack={isTab ? undefined : navigation.goBack}
      footer={
        <Button
          label="Sync now"
          icon="sync"
          busy={progress !== null}
          onPress={() => workspace.engine.sync()}
        />
      }
    >
      <Loaded live={centre}>
        {(value) => (
          <List
            data={grouped(value.entries)}
            keyExtractor={(row) => (typeof row === 'string' ? row : row.id)}
            getItemType={(row) => typeof row}
            renderItem={({ item }) =>
              typeof item === 'string' ? (
                <Section title={item} />
              ) : (
                <WaitingRow entry={item} onDiscard={setDiscarding} />
              )
            }
            ListHeaderComponent={<Summary centre={value} />}
          />
        )}
      </Loaded>
      {discarding && (
        <ConfirmSheet
          visible
          title="Discard this for good?"
          message={`"${discarding.label}" never reached the server. Share it first if anyone may need it.`}
          confirmLabel="Discard for good"
          tone="danger"
          onConfirm={() =>
            discarding.kind === 'photo'
              ? discardPhoto(workspace, discarding.id)
              : discardRefused(workspace, discarding)
          }
          onClose={() => setDiscarding(null)}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({ summary: { gap: space.md, paddingBottom: space.md } });
