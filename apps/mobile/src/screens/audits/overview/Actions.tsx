import { formatBytes } from '@audit/domain';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';

import { firstUnanswered } from '../../../application/audits/firstUnanswered.ts';
import type { AuditOverview } from '../../../application/audits/overview.ts';
import { commandAudit } from '../../../application/fieldwork/commands.ts';
import { Button } from '../../../components/Button.tsx';
import { ProgressBar } from '../../../components/ProgressBar.tsx';
import { Section } from '../../../components/Section.tsx';
import { ConfirmSheet } from '../../../components/Sheet.tsx';
import { Text } from '../../../components/Text.tsx';
import { useOnline, useWorkspace } from '../../../hooks/services.ts';
import type { Navigation } from '../../routes.ts';
import type { Download } from './useDownload.tsx';

type Props = Readonly<{ overview: AuditOverview }>;
type ButtonProps = Props & Readonly<{ variant: 'filled' | 'outlined' }>;
type DownloadProps = Props & Readonly<{ download: Download }>;

function stageOf({ audit, answered, download }: AuditOverview): 'answer' | 'close' | 'submit' {
  if (audit.state === 'closed' || audit.state === 'submitted') return 'submit';
  return download.downloaded && answered === audit.itemCount ? 'close' : 'answer';
}

/** The one thing that comes next. */
export function MainAction({ overview, download }: DownloadProps): ReactElement {
  const { receivedBytes } = download;
  const total = overview.download.bytesToFetch;
  const stage = stageOf(overview);
  return (
    <>
      {receivedBytes !== null && (
        <>
          <Text variant="label">
            Downloading {formatBytes(Math.min(receivedBytes, total))} of {formatBytes(total)}
          </Text>
          <ProgressBar label="Download" done={receivedBytes} total={total} />
        </>
      )}
      {stage === 'answer' && <StartButton overview={overview} download={download} />}
      {stage === 'close' && <CloseButton overview={overview} variant="filled" />}
      {stage === 'submit' && <SubmitButton overview={overview} variant="filled" />}
    </>
  );
}

export function OtherActions({ overview }: Props): ReactNode {
  const stage = stageOf(overview);
  return (
    overview.audit.state !== 'submitted' && (
      <Section title="Finish">
        {stage === 'answer' && <CloseButton overview={overview} variant="outlined" />}
        {stage === 'submit' ? (
          <ReopenButton overview={overview} />
        ) : (
          <SubmitButton overview={overview} variant="outlined" />
        )}
      </Section>
    )
  );
}

function StartButton({ overview, download }: DownloadProps): ReactElement {
  const workspace = useWorkspace();
  const navigation = useNavigation<Navigation>();
  const online = useOnline();
  const auditId = overview.audit.id;
  const { downloaded } = overview.download;
  const label = overview.answered === 0 ? 'Start' : 'Continue';

  async function open(): Promise<void> {
    navigation.navigate('Checklist', {
      auditId,
      itemId: await firstUnanswered(workspace, auditId),
    });
  }

  return (
    <Button
      label={overview.refusedBecause('answer') ? 'Read the checklist' : label}
      busy={download.receivedBytes !== null}
      disabledBecause={downloaded || online ? null : 'Connect once to download this audit.'}
      onPress={() => (downloaded ? open() : download.start(open))}
    />
  );
}

function CloseButton({ overview, variant }: ButtonProps): ReactElement {
  const navigation = useNavigation<Navigation>();
  const notHere = overview.download.downloaded ? null : 'Download the audit before closing it.';
  return (
    <Button
      variant={variant}
      icon="lock-outline"
      label="Close audit"
      disabledBecause={overview.refusedBecause('close') ?? notHere}
      onPress={() => navigation.navigate('ReadyToClose', { auditId: overview.audit.id })}
    />
  );
}

function SubmitButton({ overview, variant }: ButtonProps): ReactElement {
  const navigation = useNavigation<Navigation>();
  const offline = useOnline() ? null : 'You are offline. Submitting needs a connection.';
  const open = (): void => navigation.navigate('Submit', { auditId: overview.audit.id });
  return overview.audit.state === 'submitted' ? (
    <Button variant="tonal" icon="receipt-text-check-outline" label="View receipt" onPress={open} />
  ) : (
    <Button
      variant={variant}
      icon="send-outline"
      label="Submit"
      disabledBecause={overview.refusedBecause('submit') ?? offline}
      onPress={open}
    />
  );
}

function ReopenButton({ overview }: Props): ReactElement {
  const workspace = useWorkspace();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button
        variant="outlined"
        icon="lock-open-variant-outline"
        label="Reopen"
        disabledBecause={overview.refusedBecause('reopen')}
        onPress={() => setAsking(true)}
      />
      <ConfirmSheet
        visible={asking}
        title="Reopen this audit?"
        message="The team can change answers and findings again. It must be closed again before it is submitted."
        confirmLabel="Reopen audit"
        onConfirm={() => commandAudit(workspace, overview.audit.id, { action: 'reopen' })}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
