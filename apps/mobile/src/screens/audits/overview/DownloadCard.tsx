import { formatBytes } from '@audit/domain';
import type { ReactElement } from 'react';

import type { AuditOverview } from '../../../application/audits/overview.ts';
import { Button } from '../../../components/Button.tsx';
import { Card } from '../../../components/Card.tsx';
import { Text } from '../../../components/Text.tsx';
import { useOnline } from '../../../hooks/services.ts';
import type { Download } from './useDownload.tsx';

type Props = Readonly<{ overview: AuditOverview; download: Download }>;

export function DownloadCard({ overview, download }: Props): ReactElement {
  const online = useOnline();
  return (
    <Card tone={online ? 'info' : 'warning'}>
      <Text variant="strong">{online ? 'Not on this device yet' : 'Download needed'}</Text>
      <Text variant="small">
        {formatBytes(overview.download.bytesToFetch)} to fetch. Then the checklist and its
        regulations open without a connection.
      </Text>
      <Button
        tone="info"
        icon="cloud-download-outline"
        label="Download for offline"
        disabled={!online}
        busy={download.receivedBytes !== null}
        onPress={() => download.start()}
      />
    </Card>
  );
}
