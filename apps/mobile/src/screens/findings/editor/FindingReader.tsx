import type { Audit } from '@audit/contracts';
import type { ReactElement } from 'react';

import type { ListedFinding } from '../../../application/findings/auditFindings.ts';
import { Button } from '../../../components/Button.tsx';
import { Notice } from '../../../components/Notice.tsx';
import { Page } from '../../../components/Page.tsx';
import { FindingDetail } from '../FindingDetail.tsx';
import { useShareFinding } from '../useShareFinding.ts';

type Props = Readonly<{
  listed: ListedFinding;
  audit: Audit;
  lockedBecause: string;
  onShowUnsaved: (() => void) | null;
  onLeave(): void;
}>;

export function FindingReader(props: Props): ReactElement {
  const { listed, audit, lockedBecause, onShowUnsaved, onLeave } = props;
  const share = useShareFinding(audit);
  const { number, serverWorkflowId } = listed.finding;
  return (
    <Page
      title={`Finding ${number}`}
      subtitle={audit.title}
      onBack={onLeave}
      footer={
        <Button
          variant="tonal"
          icon="share-variant-outline"
          label="Share as text"
          onPress={() => share(listed)}
        />
      }
    >
      <Notice
        tone="neutral"
        icon="lock"
        title={serverWorkflowId ? `Workflow ${serverWorkflowId}` : undefined}
        message={lockedBecause}
        action={onShowUnsaved && { label: 'Show my unsaved changes', onPress: onShowUnsaved }}
      />
      <FindingDetail listed={listed} />
    </Page>
  );
}
