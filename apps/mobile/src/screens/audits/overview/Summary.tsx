import { formatDay, percentAnswered } from '@audit/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { AuditOverview } from '../../../application/audits/overview.ts';
import { Card } from '../../../components/Card.tsx';
import { AUDIT_STATE_LOOKS } from '../../../components/looks.ts';
import { ProgressBar } from '../../../components/ProgressBar.tsx';
import { Row } from '../../../components/Row.tsx';
import { SyncTag } from '../../../components/SyncTag.tsx';
import { Tag } from '../../../components/Tag.tsx';
import { Text } from '../../../components/Text.tsx';
import { space } from '../../../theme/metrics.ts';
import { DownloadTag } from '../DownloadTag.tsx';

type Props = Readonly<{ overview: AuditOverview }>;

export function Heading({ overview }: Props): ReactElement {
  const { audit, standardCodes, download, sync } = overview;
  return (
    <View style={styles.heading}>
      <Text role="heading" aria-level={2} variant="display">
        {audit.title}
      </Text>
      <View>
        <Text tone="quiet">
          {audit.site} · {formatDay(audit.plannedDate)}
        </Text>
        <Text variant="label" tone="quiet">
          {standardCodes.join(' · ')}
        </Text>
      </View>
      <Row wrap>
        <Tag {...AUDIT_STATE_LOOKS[audit.state]} />
        <SyncTag state={sync} />
        {download.downloaded && <DownloadTag onDevice />}
      </Row>
      {audit.scope ? (
        <Text variant="small">
          <Text variant="label">Scope: </Text>
          {audit.scope}
        </Text>
      ) : null}
    </View>
  );
}

export function ProgressCard({ overview }: Props): ReactElement {
  const { answered } = overview;
  const total = overview.audit.itemCount;
  return (
    <Card>
      <Row>
        <Text variant="strong" style={styles.grow}>
          {answered} of {total} answered
        </Text>
        <Text variant="title" tone="accent">
          {percentAnswered({ answered, total })}%
        </Text>
      </Row>
      <ProgressBar label="Answered in this audit" done={answered} total={total} />
    </Card>
  );
}

const styles = StyleSheet.create({ heading: { gap: space.sm }, grow: { flex: 1 } });
