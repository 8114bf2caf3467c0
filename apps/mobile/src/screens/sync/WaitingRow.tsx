import { counted } from '@audit/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { shareRescueFile } from '../../application/sync/rescue.ts';
import { retryPhoto, retryRefused } from '../../application/sync/settle.ts';
import type { WaitingEntry } from '../../application/sync/syncCentre.ts';
import { Button } from '../../components/Button.tsx';
import { Card } from '../../components/Card.tsx';
import { RESULT_LOOKS } from '../../components/looks.ts';
import { Row } from '../../components/Row.tsx';
import { SyncTag } from '../../components/SyncTag.tsx';
import { Tag } from '../../components/Tag.tsx';
import { Text } from '../../components/Text.tsx';
import { useWorkspace } from '../../hooks/services.ts';
import type { Navigation } from '../routes.ts';

type Props = Readonly<{ entry: WaitingEntry; onDiscard(entry: WaitingEntry): void }>;

function explanation({ status, state, attempts, lastError }: WaitingEntry): string | null {
  if (status === 'conflict')
    return 'Someone else changed this finding too. Choose which version stays.';
  if (status === 'missing') return `${lastError} Remove it from its record, or take it again.`;
  if (status === 'refused' || attempts === 0) return lastError;
  const advice =
    state === 'error'
      ? ' It is still tried every 10 minutes; if this lasts, share a rescue file.'
      : '';
  return `${counted(attempts, 'attempt')} failed. ${lastError}${advice}`;
}

export function WaitingRow({ entry, onDiscard }: Props): ReactElement {
  const workspace = useWorkspace();
  const navigation = useNavigation<Navigation>();
  const { id, kind, label, status, result, auditTitle } = entry;
  const why = explanation(entry);

  async function retry(): Promise<void> {
    await (kind === 'photo' ? retryPhoto(workspace, id) : retryRefused(workspace, entry));
    await workspace.engine.sync();
  }

  return (
    <Card>
      <Text variant="strong">{label}</Text>
      {auditTitle ? (
        <Text variant="small" tone="quiet">
          {auditTitle}
        </Text>
      ) : null}
      <Row wrap>
        <SyncTag state={entry.state} />
        {result && <Tag {...RESULT_LOOKS[result]} />}
      </Row>
      {why ? <Text variant="small">{why}</Text> : null}
      {status === 'conflict' && (
        <Button
          variant="tonal"
          label="Compare versions"
          onPress={() => navigation.navigate('Conflict', { findingId: entry.entityId })}
        />
      )}
      {(status === 'refused' || status === 'missing') && (
        <Row wrap>
          <Button variant="tonal" label="Retry" onPress={retry} style={styles.action} />
          {status === 'refused' && (
            <Button
              variant="outlined"
              label="Share"
              onPress={() => shareRescueFile(workspace, id)}
              style={styles.action}
            />
          )}
          <Button
            variant="outlined"
            tone="danger"
            label="Discard"
            onPress={() => onDiscard(entry)}
            style={styles.action}
          />
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
