import { counted, formatTime } from '@audit/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Submission } from '../../application/closing/submission.ts';
import { messageOf } from '../../application/messages.ts';
import { Card } from '../../components/Card.tsx';
import { Notice } from '../../components/Notice.tsx';
import { ProgressBar } from '../../components/ProgressBar.tsx';
import { EmptyState } from '../../components/States.tsx';
import { Text } from '../../components/Text.tsx';
import { useSignal, useWorkspace } from '../../hooks/services.ts';
import { space } from '../../theme/metrics.ts';
import type { Navigation } from '../routes.ts';
import { progressWords } from '../sync/progressWords.ts';
import { DisagreementCard } from './DisagreementCard.tsx';
import type { SubmitStep } from './useSubmitting.ts';

type Props = Readonly<{ view: Submission; step: SubmitStep }>;

function Syncing(): ReactElement {
  const { progress } = useSignal(useWorkspace().engine.status);
  return (
    <Card>
      <Text variant="strong">Syncing first</Text>
      {progress && <Text tone="quiet">{progressWords(progress)}</Text>}
      <ProgressBar label="Sync progress" done={progress?.done ?? 0} total={progress?.total ?? 1} />
    </Card>
  );
}

function Trouble({ view, step }: Props): ReactNode {
  const navigation = useNavigation<Navigation>();
  if (step.name === 'unsynced') {
    const action = {
      label: 'Open the Sync centre',
      onPress: () => navigation.navigate('SyncCentre'),
    };
    return (
      <Notice
        tone="danger"
        title="The sync did not finish"
        message={messageOf(step.error)}
        action={action}
      />
    );
  }
  if (step.name !== 'confirm') return null;
  if (step.error)
    return <Notice tone="danger" title="Not submitted" message={messageOf(step.error)} />;
  if (!step.missingPhotoIds) return null;
  const owners = [...new Set(step.missingPhotoIds.map((id) => view.photoOwners.get(id)))].join(
    ', ',
  );
  return (
    <Notice
      tone="warning"
      title={`The server lacks ${counted(step.missingPhotoIds.length, 'photo')}`}
      message={`On: ${owners}. Wait for the phone that has them to sync, or go without: they attach if they come later.`}
    />
  );
}

export function SubmitSummary({ view, step }: Props): ReactElement {
  const { audit, findings, answerCount, inspectionCount, photoOwners } = view;
  if (audit.state === 'submitted') {
    const opened =
      findings.length > 0
        ? `The server opened ${counted(findings.length, 'workflow')}.`
        : 'It has no findings.';
    return (
      <EmptyState
        icon="check-bold"
        tone="accent"
        title="Audit submitted"
        message={[audit.submittedAt && formatTime(audit.submittedAt), opened]
          .filter(Boolean)
          .join('\n')}
      />
    );
  }
  const unreviewed = findings.filter(({ finding }) => finding.state === 'draft').length;
  const others = [
    counted(answerCount, 'answer'),
    counted(inspectionCount, 'inspection'),
    counted(photoOwners.size, 'photo'),
  ];
  return (
    <View style={styles.summary}>
      {step.name === 'syncing' && <Syncing />}
      <Trouble view={view} step={step} />
      <Card>
        <Text variant="title">{counted(findings.length, 'finding')} to submit</Text>
        <Text tone="quiet">
          With {others.join(', ')}. Each finding starts a workflow, and nothing can change
          afterwards.
        </Text>
      </Card>
      {unreviewed > 0 && (
        <Notice
          tone="warning"
          title={`${counted(unreviewed, 'finding')} not reviewed`}
          message="Drafts are submitted as they stand."
        />
      )}
      {view.disagreements.map((entry) => (
        <DisagreementCard key={entry.itemId} auditId={audit.id} {...entry} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ summary: { gap: space.md, paddingBottom: space.md } });
