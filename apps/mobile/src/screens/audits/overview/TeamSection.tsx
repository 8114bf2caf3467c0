import { fold } from '@audit/domain';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { teamOf, type Person } from '../../../application/audits/team.ts';
import { commandAudit } from '../../../application/fieldwork/commands.ts';
import { messageOf } from '../../../application/messages.ts';
import { Button } from '../../../components/Button.tsx';
import { Card } from '../../../components/Card.tsx';
import { ListRow } from '../../../components/ListRow.tsx';
import { Notice } from '../../../components/Notice.tsx';
import { SearchField } from '../../../components/SearchField.tsx';
import { Section } from '../../../components/Section.tsx';
import { Sheet } from '../../../components/Sheet.tsx';
import { Text } from '../../../components/Text.tsx';
import { useWorkspace } from '../../../hooks/services.ts';
import { useLive } from '../../../hooks/useLive.ts';
import { space } from '../../../theme/metrics.ts';
import { Loaded } from '../../shared/Loaded.tsx';

export function TeamSection({ auditId }: Readonly<{ auditId: string }>): ReactElement {
  const { userId } = useWorkspace();
  const [sharing, setSharing] = useState(false);
  return (
    <Section title="Team">
      <Loaded live={useLive(teamOf, auditId)}>
        {({ members, candidates }) => (
          <Card flush>
            {members.map((person, index) => (
              <ListRow
                key={person.userId}
                icon={index === 0 ? 'account-star-outline' : 'account-outline'}
                title={person.userId === userId ? `${person.name} (you)` : person.name}
                detail={index === 0 ? 'Lead auditor' : 'Auditor'}
              />
            ))}
            {candidates && (
              <ListRow
                icon="account-multiple-plus-outline"
                tone="accent"
                title="Share or unshare"
                onPress={() => setSharing(true)}
              />
            )}
            {candidates && sharing && (
              <ShareSheet auditId={auditId} people={candidates} onClose={() => setSharing(false)} />
            )}
          </Card>
        )}
      </Loaded>
    </Section>
  );
}

type SheetProps = Readonly<{ auditId: string; people: readonly Person[]; onClose(): void }>;

const SEARCH_FROM = 8;
const LISTED_AT_MOST = 30;

function ShareSheet({ auditId, people, onClose }: SheetProps): ReactElement {
  const workspace = useWorkspace();
  const [query, setQuery] = useState('');
  const [error, setError] = useState<string | null>(null);
  const matches = people.filter(({ name }) => fold(name).includes(fold(query.trim())));
  const shown = matches.filter(({ onTeam }, index) => onTeam || index < LISTED_AT_MOST);

  async function toggle({ userId, onTeam }: Person): Promise<void> {
    setError(null);
    const command = { action: onTeam ? 'unshare' : 'share', userId } as const;
    await commandAudit(workspace, auditId, command).catch((failure) =>
      setError(messageOf(failure)),
    );
  }

  return (
    <Sheet
      visible
      title="Share this audit"
      message="A colleague gets it, or loses it, once you have both synced. Their answers stay."
      onClose={onClose}
    >
      {people.length >= SEARCH_FROM && (
        <SearchField label="Search colleagues" value={query} onChangeText={setQuery} />
      )}
      {error && <Notice tone="danger" message={error} />}
      <View style={styles.rows}>
        {shown.map((person) => (
          <ListRow
            key={person.userId}
            role="checkbox"
            checked={person.onTeam}
            title={person.name}
            onPress={() => toggle(person)}
          />
        ))}
      </View>
      {shown.length < matches.length && <Text tone="quiet">Search to find the others.</Text>}
      {matches.length === 0 && (
        <Text tone="quiet">No colleague found. Your quality manager can add one.</Text>
      )}
      <Button variant="outlined" label="Done" onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ rows: { marginHorizontal: -space.lg } });
