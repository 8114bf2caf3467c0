import type { Citation } from '@audit/contracts';
import type { ReactElement } from 'react';

import { mayCite } from '../../application/library/regulationView.ts';
import { useLive } from '../../hooks/useLive.ts';
import type { ScreenProps } from '../routes.ts';
import { useScope } from './useScope.ts';
import { RegulationViewer } from './viewer/RegulationViewer.tsx';

export function RegulationScreen({ route, navigation }: ScreenProps<'Regulation'>): ReactElement {
  const { auditId, ...place } = route.params;
  const scope = useScope(auditId);
  const isCitable = useLive(mayCite, scope).value;
  const startFinding =
    auditId !== undefined && isCitable
      ? (citation: Citation) => navigation.navigate('FindingEditor', { auditId, citation })
      : undefined;
  return (
    <RegulationViewer
      scope={scope}
      place={place}
      onOpen={(next) => navigation.push('Regulation', { ...next, auditId })}
      onTurn={(next) => navigation.replaceParams({ ...next, auditId })}
      onContents={(documentId) => navigation.push('Contents', { documentId, auditId })}
      onCite={startFinding}
      onBack={navigation.goBack}
    />
  );
}
