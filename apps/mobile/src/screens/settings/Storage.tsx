import { formatBytes } from '@audit/domain';
import { useState, type ReactElement } from 'react';

import type { DownloadedAudit, SettingsView } from '../../application/settings.ts';
import { clearDownload } from '../../application/sync/download.ts';
import { Button } from '../../components/Button.tsx';
import { Card } from '../../components/Card.tsx';
import { ListRow } from '../../components/ListRow.tsx';
import { Section } from '../../components/Section.tsx';
import { ConfirmSheet } from '../../components/Sheet.tsx';
import { useWorkspace } from '../../hooks/services.ts';

export function Storage({
  cacheBytes,
  downloads,
}: Pick<SettingsView, 'cacheBytes' | 'downloads'>): ReactElement {
  const workspace = useWorkspace();
  const [clearing, setClearing] = useState<DownloadedAudit | null>(null);
  return (
    <Section title="Storage">
      <Card flush>
        <ListRow
          icon="database-outline"
          title={`Cache size: ${formatBytes(cacheBytes)}`}
          detail={
            downloads.length > 0
              ? 'Checklists, regulations and photos on this device.'
              : 'No audit is downloaded.'
          }
        />
        {downloads.map((audit) => (
          <ListRow
            key={audit.id}
            title={audit.title}
            detail={
              audit.unsent
                ? `${audit.unsent} must sync before it can be cleared`
                : formatBytes(audit.bytes)
            }
            trailing={
              <Button
                variant="text"
                label="Clear"
                spokenLabel={`Clear ${audit.title}`}
                disabled={Boolean(audit.unsent)}
                onPress={() => setClearing(audit)}
              />
            }
          />
        ))}
      </Card>
      {clearing && (
        <ConfirmSheet
          visible
          title={`Clear "${clearing.title}"?`}
          message="Its answers and findings stay. Its checklist, regulations and photos need a connection to come back."
          confirmLabel="Clear from this device"
          tone="danger"
          onConfirm={() => clearDownload(workspace, clearing.id)}
          onClose={() => setClearing(null)}
        />
      )}
    </Section>
  );
}
