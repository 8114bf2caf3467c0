import { useState, type ReactElement } from 'react';

import type { AuditOverview } from '../../../application/audits/overview.ts';
import { shareReport } from '../../../application/report/shareReport.ts';
import { ListRow } from '../../../components/ListRow.tsx';
import { useWorkspace } from '../../../hooks/services.ts';

export function ReportRow({
  overview: { audit, download },
}: Readonly<{ overview: AuditOverview }>): ReactElement {
  const workspace = useWorkspace();
  const [working, setWorking] = useState<string | null>(null);
  const isFinal = audit.state === 'closed' || audit.state === 'submitted';
  const resting = isFinal ? 'PDF to hand over' : 'PDF, marked as a draft until the audit is closed';

  function share(): Promise<void> {
    setWorking('Making the PDF');
    const onProgress = (done: number, total: number): void =>
      setWorking(`Adding photo ${done + 1} of ${total}`);
    return shareReport(workspace, audit.id, onProgress).finally(() => setWorking(null));
  }

  return (
    <ListRow
      icon="file-document-outline"
      title="Audit report"
      detail={download.downloaded ? (working ?? resting) : 'Download the audit to make its report'}
      disabled={!download.downloaded}
      onPress={share}
    />
  );
}
