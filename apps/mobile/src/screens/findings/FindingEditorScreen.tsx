import { Refusal } from '@audit/contracts';
import { isSubmitted } from '@audit/domain';
import { useState, type ReactElement } from 'react';

import {
  editorContext,
  openFinding,
  type EditorContext,
  type OpenedFinding,
} from '../../application/findings/openFinding.ts';
import { Page } from '../../components/Page.tsx';
import { EmptyState } from '../../components/States.tsx';
import { useWorkspace } from '../../hooks/services.ts';
import { useLive } from '../../hooks/useLive.ts';
import { useToday } from '../../hooks/useToday.ts';
import type { ScreenProps } from '../routes.ts';
import { Loaded } from '../shared/Loaded.tsx';
import { FindingForm } from './editor/FindingForm.tsx';
import { FindingReader } from './editor/FindingReader.tsx';

type Props = Readonly<{ opened: OpenedFinding; context: EditorContext; onLeave(): void }>;

function Unavailable({ why, onLeave }: Readonly<{ why: string; onLeave(): void }>): ReactElement {
  return (
    <Page title="Finding" onBack={onLeave}>
      <EmptyState icon="flag-off-outline" title="No finding to edit" message={why} />
    </Page>
  );
}

function OpenFinding({ opened, context, onLeave }: Props): ReactElement {
  const saved = context.findings.find(({ finding }) => finding.id === opened.draft.id) ?? null;
  const lockedBecause =
    saved && isSubmitted(saved.finding)
      ? 'This finding was submitted and can no longer change.'
      : (context.access.refusal('raise')?.message ??
        (saved || context.isDownloaded ? null : 'Download the audit before raising a finding.'));
  // A form that is open stays open, so that a teammate's close takes no typing off the screen.
  const [editing, setEditing] = useState(!lockedBecause || (opened.resumed && !saved));

  if (editing || !lockedBecause) {
    return <FindingForm {...{ opened, context, saved, lockedBecause, onLeave }} />;
  }
  if (!saved) return <Unavailable why={lockedBecause} onLeave={onLeave} />;
  return (
    <FindingReader
      listed={saved}
      audit={context.access.audit}
      lockedBecause={lockedBecause}
      onShowUnsaved={opened.resumed ? () => setEditing(true) : null}
      onLeave={onLeave}
    />
  );
}

export function FindingEditorScreen({
  navigation,
  route: { params },
}: ScreenProps<'FindingEditor'>): ReactElement {
  const { device } = useWorkspace();
  const today = useToday();
  const [fresh] = useState(() => ({ newId: device.newId(), today }));
  const opened = useLive(openFinding, params, fresh);
  const context = useLive(editorContext, params.auditId, today);

  // A late second tap on Save must not take the screen beneath away as well.
  function leave(): void {
    if (navigation.isFocused()) navigation.goBack();
  }

  const failure = opened.error ?? context.error;
  if (failure instanceof Refusal) return <Unavailable why={failure.message} onLeave={leave} />;
  if (!opened.value || !context.latest) {
    return (
      <Page title={params.findingId ? 'Finding' : 'New finding'} onBack={leave}>
        {context.error ? <Loaded live={context} /> : <Loaded live={opened} />}
      </Page>
    );
  }
  const { id, seenRev } = opened.value.draft;
  return (
    <OpenFinding
      key={`${id} ${seenRev}`}
      opened={opened.value}
      context={context.latest}
      onLeave={leave}
    />
  );
}
