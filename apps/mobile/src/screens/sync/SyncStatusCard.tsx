import { counted, formatTime, type SyncState } from '@audit/domain';
import { format } from 'date-fns/format';
import type { ReactElement } from 'react';

import { messageOf } from '../../application/messages.ts';
import { Card } from '../../components/Card.tsx';
import { Icon } from '../../components/Icon.tsx';
import { SYNC_LOOKS } from '../../components/looks.ts';
import { Notice } from '../../components/Notice.tsx';
import { ProgressBar } from '../../components/ProgressBar.tsx';
import { Row } from '../../components/Row.tsx';
import { Text } from '../../components/Text.tsx';
import { useOnline, useSignal, useWorkspace } from '../../hooks/services.ts';
import { progressWords } from './progressWords.ts';

type Props = Readonly<{ state: SyncState; waiting: number; lastSyncAt: string | null }>;

export function SyncStatusCard({ state, waiting, lastSyncAt }: Props): ReactElement {
  const { progress, failure, retryAt } = useSignal(useWorkspace().engine.status);
  const online = useOnline();
  const { icon, tone } = SYNC_LOOKS[state];
  return (
    <Card>
      <Row>
        <Icon name={icon} tone={state === 'synced' ? 'accent' : tone} />
        <Text variant="heading" style={{ flexShrink: 1 }}>
          {waiting === 0
            ? 'Nothing waiting to be sent'
            : `${counted(waiting, 'change')} only on this device`}
        </Text>
      </Row>
      <Text variant="small" tone="quiet">
        {lastSyncAt ? `Last sync ${formatTime(lastSyncAt)}` : 'Not synced yet'}
      </Text>
      {progress && <Text variant="label">{progressWords(progress)}</Text>}
      {progress?.total ? (
        <ProgressBar label="Sync progress" done={progress.done} total={progress.total} />
      ) : null}
      {!progress && !online && (
        <Notice
          tone="neutral"
          icon="cloud-off-outline"
          title="You are offline"
          message="Your work is safe here, and syncs by itself when the connection returns."
        />
      )}
      {!progress && online && failure && (
        <Notice
          tone="warning"
          title={retryAt ? `Next try at ${format(retryAt, 'HH:mm:ss')}` : 'The last sync stopped'}
          message={messageOf(failure)}
        />
      )}
    </Card>
  );
}
