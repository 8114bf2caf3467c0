import { formatDay } from '@audit/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { answeredCount, type ListedAudit } from '../../../application/audits/auditList.ts';
import { Card } from '../../../components/Card.tsx';
import { AUDIT_STATE_LOOKS } from '../../../components/looks.ts';
import { ProgressBar } from '../../../components/ProgressBar.tsx';
import { Row } from '../../../components/Row.tsx';
import { SyncTag } from '../../../components/SyncTag.tsx';
import { Tag } from '../../../components/Tag.tsx';
import { Text } from '../../../components/Text.tsx';
import { useLive } from '../../../hooks/useLive.ts';
import { DownloadTag } from '../DownloadTag.tsx';

type Props = Readonly<{ entry: ListedAudit; onPress(): void }>;

export function AuditCard({ entry, onPress }: Props): ReactElement {
  const { audit, standardCodes, onDevice, sync } = entry;
  return (
    <Card onPress={onPress}>
      <View style={styles.words}>
        <Text variant="heading">{audit.title}</Text>
        <Text variant="small" tone="quiet">
          {audit.site} · {formatDay(audit.plannedDate)}
        </Text>
        <Text variant="label" tone="quiet">
          {standardCodes.join(' · ')}
        </Text>
      </View>
      {audit.state === 'in_progress' && (
        <AuditProgress auditId={audit.id} total={audit.itemCount} />
      )}
      <Row wrap>
        <Tag {...AUDIT_STATE_LOOKS[audit.state]} />
        <SyncTag state={sync} />
        <DownloadTag onDevice={onDevice} />
      </Row>
    </Card>
  );
}

/** Each card counts its own, so that a long list counts only the audits in view. */
function AuditProgress({
  auditId,
  total,
}: Readonly<{ auditId: string; total: number }>): ReactElement {
  const answered = useLive(answeredCount, auditId).value;
  return (
    <Row>
      <View aria-hidden style={styles.bar}>
        <ProgressBar label="Answered" done={answered ?? 0} total={total} />
      </View>
      <Text variant="label" tone="quiet">
        {answered ?? '–'}/{total}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ words: { gap: 2 }, bar: { flex: 1 } });
