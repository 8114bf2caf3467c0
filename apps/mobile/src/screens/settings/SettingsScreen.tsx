import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { PHOTO_SIZINGS } from '../../application/fieldwork/photos.ts';
import { setPreferences, type Preferences } from '../../application/preferences.ts';
import { settingsView, type SettingsView } from '../../application/settings.ts';
import { Button } from '../../components/Button.tsx';
import { Card } from '../../components/Card.tsx';
import { Choices, type Choice } from '../../components/Choices.tsx';
import { ListRow } from '../../components/ListRow.tsx';
import { Page } from '../../components/Page.tsx';
import { ConfirmSheet } from '../../components/Sheet.tsx';
import { Text } from '../../components/Text.tsx';
import { useGate, useOrganisation, useWorkspace } from '../../hooks/services.ts';
import { useLive } from '../../hooks/useLive.ts';
import type { Navigation } from '../routes.ts';
import { BiometricsNotice } from '../shared/BiometricsNotice.tsx';
import { Loaded } from '../shared/Loaded.tsx';
import { Storage } from './Storage.tsx';

const THEMES: readonly Choice<Preferences['themeMode']>[] = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

const PHOTO_QUALITIES: readonly Choice<Preferences['photoQuality']>[] = [
  { value: 'small', label: 'Small' },
  { value: 'standard', label: 'Standard' },
  { value: 'high', label: 'High' },
];

function Settings({ view }: Readonly<{ view: SettingsView }>): ReactElement {
  const gate = useGate();
  const workspace = useWorkspace();
  const organisation = useOrganisation();
  const navigation = useNavigation<Navigation>();
  const [leaving, setLeaving] = useState(false);
  const { profile, preferences, unsent } = view;
  const { longEdge, quality } = PHOTO_SIZINGS[preferences.photoQuality];
  const canSwitch = view.organisationCount > 1;
  return (
    <>
      <BiometricsNotice />
      <Card flush>
        <ListRow
          icon="account-circle-outline"
          title={profile?.displayName ?? ''}
          detail={`${profile?.email}\n${workspace.serverUrl}`}
        />
        <ListRow
          icon="domain"
          title={organisation.name}
          detail={canSwitch ? 'Switch organisation' : null}
          onPress={canSwitch ? () => navigation.navigate('SwitchOrganisation') : undefined}
        />
      </Card>
      <Card>
        <Choices
          label="Theme"
          choices={THEMES}
          value={preferences.themeMode}
          onChange={(themeMode) => setPreferences(workspace, { themeMode })}
        />
        <Choices
          label="Photo quality"
          choices={PHOTO_QUALITIES}
          value={preferences.photoQuality}
          onChange={(photoQuality) => setPreferences(workspace, { photoQuality })}
        />
        <Text variant="small" tone="quiet">
          New photos are up to {longEdge.toLocaleString('en-US')} px, as JPEG at {quality}.
        </Text>
      </Card>
      <Storage cacheBytes={view.cacheBytes} downloads={view.downloads} />
      <Button
        variant="outlined"
        tone="danger"
        icon="logout"
        label="Sign out"
        disabledBecause={
          unsent &&
          `${unsent} must reach the server first. In Sync, refused work can be shared or discarded.`
        }
        onPress={() => setLeaving(true)}
      />
      <ConfirmSheet
        visible={leaving}
        title="Sign out?"
        message="You will need a connection to sign in again."
        confirmLabel="Sign out now"
        tone="danger"
        onConfirm={gate.signOut}
        onClose={() => setLeaving(false)}
      />
    </>
  );
}

export function SettingsScreen(): ReactElement {
  const live = useLive(settingsView);
  return (
    <Page title="Settings">
      <Loaded live={live}>{(view) => <Settings view={view} />}</Loaded>
    </Page>
  );
}
