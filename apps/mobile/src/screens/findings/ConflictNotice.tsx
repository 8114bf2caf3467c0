import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { ListedFinding } from '../../application/findings/auditFindings.ts';
import { Notice } from '../../components/Notice.tsx';
import type { Navigation } from '../routes.ts';

export function ConflictNotice({
  listed,
}: Readonly<{ listed: ListedFinding }>): ReactElement | null {
  const navigation = useNavigation<Navigation>();
  if (listed.sync !== 'conflict') return null;
  const findingId = listed.finding.id;
  return (
    <Notice
      tone="danger"
      icon="call-split"
      message="Someone else changed this finding too. Yours is not sent until you choose."
      action={{
        label: 'Compare both versions',
        onPress: () => navigation.navigate('Conflict', { findingId }),
      }}
    />
  );
}
