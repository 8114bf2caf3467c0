import { useState, type ReactElement } from 'react';

import { openInspection } from '../../application/inspectionViews.ts';
import { Page } from '../../components/Page.tsx';
import { useWorkspace } from '../../hooks/services.ts';
import { useLive } from '../../hooks/useLive.ts';
import type { ScreenProps } from '../routes.ts';
import { Loaded } from '../shared/Loaded.tsx';
import { InspectionForm } from './InspectionForm.tsx';

export function InspectionFormScreen({
  navigation,
  route,
}: ScreenProps<'InspectionForm'>): ReactElement {
  const { auditId, inspectionId } = route.params;
  const [openedAt] = useState(useWorkspace().device.clock.now);
  const live = useLive(openInspection, auditId, inspectionId, openedAt);
  if (live.value) return <InspectionForm key={live.value.draft.id} {...live.value} />;
  return (
    <Page title="Inspection" onBack={navigation.goBack}>
      <Loaded live={live} />
    </Page>
  );
}
