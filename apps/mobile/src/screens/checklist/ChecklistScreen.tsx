import { useEffect, useMemo, type ReactElement } from 'react';

import { checklistFeed } from '../../application/checklist/feed.ts';
import { checklistNotes } from '../../application/checklist/notes.ts';
import { checklistAccess, checklistOutline } from '../../application/checklist/outline.ts';
import { Page } from '../../components/Page.tsx';
import { EmptyState } from '../../components/States.tsx';
import { useWorkspace } from '../../hooks/services.ts';
import { useLive } from '../../hooks/useLive.ts';
import type { ScreenProps } from '../routes.ts';
import { Loaded } from '../shared/Loaded.tsx';
import { ChecklistContext } from './checklistScope.ts';
import { OpenChecklist } from './OpenChecklist.tsx';

export function ChecklistScreen({ navigation, route }: ScreenProps<'Checklist'>): ReactElement {
  const { auditId, itemId, sectionId, filter } = route.params;
  const { asList = itemId === undefined } = route.params;
  const workspace = useWorkspace();
  const outline = useLive(checklistOutline, auditId, { itemId, sectionId });
  const access = useLive(checklistAccess, auditId);
  const notes = useLive(checklistNotes, auditId);
  const feed = useMemo(() => checklistFeed(workspace, auditId), [workspace, auditId]);
  const { readOnlyBecause, canRaise = false } = access.value ?? {};
  const scope = useMemo(
    () =>
      notes.value && readOnlyBecause !== undefined
        ? { auditId, feed, notes: notes.value, readOnlyBecause, canRaise }
        : null,
    [auditId, feed, notes.value, readOnlyBecause, canRaise],
  );
  const isOpen = scope !== null && Boolean(outline.value?.total);
  // Started with the items, so that counting a long checklist's answers does not hold them up.
  useEffect(() => (isOpen ? feed.start() : undefined), [feed, isOpen]);

  if (scope && outline.value?.total) {
    return (
      <ChecklistContext value={scope}>
        <OpenChecklist
          key={JSON.stringify(route.params)}
          outline={outline.value}
          opensAsList={asList}
          opensFiltered={filter ?? null}
        />
      </ChecklistContext>
    );
  }
  const waiting = [access, notes, outline].find(({ value }) => value === undefined);
  return (
    <Page title="Checklist" onBack={navigation.goBack}>
      {waiting ? (
        <Loaded<unknown> live={waiting} />
      ) : (
        <EmptyState
          icon="cloud-download-outline"
          title="Download needed"
          message="This checklist is not on this device. Download the audit from its overview."
          action={{
            label: 'Open the overview',
            onPress: () => navigation.popTo('AuditOverview', { auditId }),
          }}
        />
      )}
    </Page>
  );
}
