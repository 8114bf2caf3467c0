import type { ReactElement } from 'react';

import type { ScreenProps } from '../routes.ts';
import { Contents } from './Contents.tsx';
import { useScope } from './useScope.ts';

export function ContentsScreen({ route, navigation }: ScreenProps<'Contents'>): ReactElement {
  const { documentId, auditId } = route.params;
  return (
    <Contents
      scope={useScope(auditId)}
      documentId={documentId}
      onOpen={(place) => navigation.push('Regulation', { ...place, auditId })}
      onBack={navigation.goBack}
    />
  );
}
