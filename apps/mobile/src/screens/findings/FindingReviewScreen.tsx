import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { reviewFinding } from '../../application/fieldwork/findings.ts';
import { findingsWithDrafts, type FindingsView } from '../../application/findings/findingsView.ts';
import { Button, IconButton } from '../../components/Button.tsx';
import { Notice } from '../../components/Notice.tsx';
import { Page } from '../../components/Page.tsx';
import { ProgressBar } from '../../components/ProgressBar.tsx';
import { Row } from '../../components/Row.tsx';
import { EmptyState } from '../../components/States.tsx';
import { useWorkspace } from '../../hooks/services.ts';
import { useLive } from '../../hooks/useLive.ts';
import { useToday } from '../../hooks/useToday.ts';
import type { Navigation, ScreenProps } from '../routes.ts';
import { Loaded } from '../shared/Loaded.tsx';
import { GapNotice, HintNotice } from './FindingAdvice.tsx';
import { FindingDetail } from './FindingDetail.tsx';

type Props = Readonly<{ view: FindingsView; opensAtId?: string }>;

/** Long enough to see the mark land, and for a double tap not to review the next one unread. */
const MOVE_ON_MS = 400;

function ReviewEnded({ view: { access, findings } }: Props): ReactElement {
  const navigation = useNavigation<Navigation>();
  const auditId = access.audit.id;
  return (
    <Page
      title="Review"
      onBack={navigation.goBack}
      footer={
        <Button
          label="See what is left before closing"
          onPress={() => navigation.popTo('ReadyToClose', { auditId })}
        />
      }
    >
      <EmptyState
        icon="check-decagram"
        tone="accent"
        title={findings.length > 0 ? 'All findings are reviewed' : 'No findings to review'}
        message={findings.length > 0 ? 'Editing one returns it to draft.' : undefined}
      />
    </Page>
  );
}

function Review({ view, opensAtId }: Props): ReactElement {
  const workspace = useWorkspace();
  const navigation = useNavigation<Navigation>();
  const { access, findings, unsavedIds } = view;
  const waiting = findings.filter(({ finding }) => finding.state === 'draft');
  const [wantedId, goTo] = useState(opensAtId ?? waiting[0]?.finding.id);
  // A finding that was deleted meanwhile gives way to the next that waits.
  const listed = findings.find(({ finding }) => finding.id === wantedId) ?? waiting[0];
  if (!listed) return <ReviewEnded view={view} />;

  const { id, auditId, number, state, rev } = listed.finding;
  const index = findings.indexOf(listed);
  const [previous, next] = [findings[index - 1], findings[index + 1]];
  const nextWaitingId = [...findings.slice(index + 1), ...findings.slice(0, index)].find(
    ({ finding }) => finding.state === 'draft',
  )?.finding.id;
  const reviewed = findings.length - waiting.length;
  const edit = (): void => navigation.navigate('FindingEditor', { auditId, findingId: id });

  async function mark(): Promise<void> {
    await reviewFinding(workspace, id, rev);
    workspace.device.confirmTap();
    await new Promise((resolve) => setTimeout(resolve, MOVE_ON_MS));
    goTo((current) => (current === wantedId ? nextWaitingId : current));
  }

  const footer = (
    <Row style={styles.steps}>
      <IconButton
        icon="chevron-left"
        label="Previous finding"
        disabled={!previous}
        onPress={() => goTo(previous?.finding.id)}
      />
      <Button
        variant={state === 'draft' ? 'filled' : 'tonal'}
        label={state === 'draft' ? 'Mark reviewed' : nextWaitingId ? 'Next to review' : 'Done'}
        disabledBecause={state === 'draft' ? access.refusal('review')?.message : null}
        onPress={state === 'draft' ? mark : () => goTo(nextWaitingId)}
        style={styles.grow}
      />
      <IconButton
        icon="chevron-right"
        label="Next finding"
        disabled={!next}
        onPress={() => goTo(next?.finding.id)}
      />
    </Row>
  );
  const mayEdit = !access.refusal('raise');
  return (
    <Page
      key={id}
      title={`Review ${number}`}
      subtitle={`${reviewed} of ${findings.length} reviewed`}
      onBack={navigation.goBack}
      actions={mayEdit && <IconButton icon="pencil-outline" label="Edit finding" onPress={edit} />}
      toolbar={<ProgressBar label="Findings reviewed" done={reviewed} total={findings.length} />}
      footer={footer}
    >
      {unsavedIds.has(id) && (
        <Notice
          tone="warning"
          message="You have unsaved changes to this finding, which are not shown here."
          action={{ label: 'Open them', onPress: edit }}
        />
      )}
      <GapNotice
        gaps={listed.gaps}
        fix={mayEdit ? { label: 'Complete it', onPress: edit } : null}
      />
      <FindingDetail listed={listed} />
      <HintNotice hints={listed.hints} />
    </Page>
  );
}

export function FindingReviewScreen({
  navigation,
  route: { params },
}: ScreenProps<'FindingReview'>): ReactElement {
  const live = useLive(findingsWithDrafts, params.auditId, useToday());
  return live.latest ? (
    <Review view={live.latest} opensAtId={params.findingId} />
  ) : (
    <Page title="Review" onBack={navigation.goBack}>
      <Loaded live={live} />
    </Page>
  );
}

const styles = StyleSheet.create({ steps: { alignItems: 'flex-start' }, grow: { flex: 1 } });
