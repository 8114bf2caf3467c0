import { counted } from '@audit/domain';
import type { ReactElement } from 'react';

import { submission, type Submission } from '../../application/closing/submission.ts';
import type { ListedFinding } from '../../application/findings/auditFindings.ts';
import { Button } from '../../components/Button.tsx';
import { Card } from '../../components/Card.tsx';
import { FINDING_STATE_LOOKS, LEVEL_LOOKS } from '../../components/looks.ts';
import { List } from '../../components/List.tsx';
import { Page } from '../../components/Page.tsx';
import { Row } from '../../components/Row.tsx';
import { Tag } from '../../components/Tag.tsx';
import { Text } from '../../components/Text.tsx';
import { useOnline } from '../../hooks/services.ts';
import { useLive } from '../../hooks/useLive.ts';
import { useToday } from '../../hooks/useToday.ts';
import type { ScreenProps } from '../routes.ts';
import { Loaded } from '../shared/Loaded.tsx';
import { SubmitSummary } from './SubmitSummary.tsx';
import { useSubmitting, type Submitting } from './useSubmitting.ts';

function FindingLine({
  finding,
  level,
  sending,
}: ListedFinding & Readonly<{ sending: boolean }>): ReactElement {
  const { number, title, serverWorkflowId } = finding;
  return (
    <Card>
      <Text variant="strong">
        {number} · {title}
      </Text>
      <Row wrap>
        {finding.level && <Tag {...LEVEL_LOOKS[finding.level]} label={level ?? ''} />}
        <Tag {...FINDING_STATE_LOOKS[sending && !serverWorkflowId ? 'submitted' : finding.state]} />
      </Row>
      {serverWorkflowId && (
        <Text selectable variant="label">
          Workflow {serverWorkflowId}
        </Text>
      )}
    </Card>
  );
}

function SubmitAction({
  view,
  submitting,
}: Readonly<{ view: Submission; submitting: Submitting }>): ReactElement {
  const { step, send, syncAgain } = submitting;
  const offline = useOnline() ? null : 'You are offline. Submitting needs a connection.';
  if (step.name === 'unsynced')
    return <Button icon="sync" label="Sync again" onPress={syncAgain} />;
  const missing = step.name === 'confirm' ? step.missingPhotoIds?.length : 0;
  return (
    <Button
      icon="send-outline"
      label={missing ? `Submit without ${counted(missing, 'photo')}` : 'Submit now'}
      busy={step.name !== 'confirm'}
      disabledBecause={view.refusal ?? offline}
      onPress={() => send(view.seen)}
    />
  );
}

/** What will be sent, and afterwards the receipt. */
export function SubmitScreen({ navigation, route }: ScreenProps<'Submit'>): ReactElement {
  const { auditId } = route.params;
  const live = useLive(submission, auditId, useToday());
  const submitting = useSubmitting(auditId);
  const view = live.value;
  const done = view?.audit.state === 'submitted';
  return (
    <Page
      bare
      title={done ? 'Receipt' : 'Submit'}
      subtitle={view?.audit.title}
      onBack={navigation.goBack}
      footer={
        done ? (
          <Button label="Done" onPress={navigation.goBack} />
        ) : (
          view && <SubmitAction view={view} submitting={submitting} />
        )
      }
    >
      <Loaded live={live}>
        {(value) => (
          <List
            data={value.findings}
            keyExtractor={({ finding }) => finding.id}
            renderItem={({ item }) => (
              <FindingLine {...item} sending={submitting.step.name === 'sending'} />
            )}
            ListHeaderComponent={<SubmitSummary view={value} step={submitting.step} />}
          />
        )}
      </Loaded>
    </Page>
  );
}
