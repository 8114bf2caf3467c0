import type { Audit, DriftNotice } from '@audit/contracts';
import { counted, formatTime, type ItemFilter } from '@audit/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { AuditOverview } from '../../../application/audits/overview.ts';
import { Notice } from '../../../components/Notice.tsx';
import type { Navigation } from '../../routes.ts';

const NAMED_AT_MOST = 12;

function listed(label: string, names: readonly string[]): string | false {
  const more = names.length > NAMED_AT_MOST ? ` and ${names.length - NAMED_AT_MOST} more` : '';
  return names.length > 0 && `${label}: ${names.slice(0, NAMED_AT_MOST).join(', ')}${more}`;
}

function driftLines(audit: Audit, drift: DriftNotice): string {
  const editions = drift.newerEditions.map(({ name, label }) => `${name} (${label})`);
  return [
    listed('Items added', drift.added),
    listed('Items removed', drift.removed),
    listed('Items reworded', drift.reworded),
    listed('Newer editions', editions),
    listed('Cited and amended', drift.amended),
    `This audit keeps checklist version ${audit.checklistVersion} and its regulations. No answer changes.`,
  ]
    .filter(Boolean)
    .join('\n');
}

export function Notices({ overview }: Readonly<{ overview: AuditOverview }>): ReactElement {
  const navigation = useNavigation<Navigation>();
  const { audit, differing, needingFinding } = overview;
  const { drift, closedAt, submittedAt, representative } = audit;
  const isLive = audit.state !== 'submitted';
  const show = (filter: ItemFilter) => () =>
    navigation.navigate('Checklist', { auditId: audit.id, filter });
  return (
    <>
      {closedAt && (
        <Notice
          tone="neutral"
          icon="lock"
          title={`Closed ${formatTime(closedAt)}`}
          message={[
            representative && `Auditee's representative: ${representative}`,
            submittedAt && `Submitted ${formatTime(submittedAt)}`,
          ]
            .filter(Boolean)
            .join('\n')}
        />
      )}
      {isLive && differing > 0 && (
        <Notice
          tone="warning"
          icon="call-split"
          title={`Answers differ on ${counted(differing, 'item')}`}
          action={{ label: 'Compare the answers', onPress: show('differ') }}
        />
      )}
      {isLive && needingFinding > 0 && (
        <Notice
          tone="warning"
          icon="flag-outline"
          title={`${counted(needingFinding, 'item needs', 'items need')} a finding`}
          action={{ label: 'Show non-compliant items', onPress: show('non_compliant') }}
        />
      )}
      {isLive && drift && (
        <Notice
          icon="update"
          title={
            drift.checklistVersion > audit.checklistVersion
              ? `Checklist version ${drift.checklistVersion} is out`
              : 'A newer edition of the regulations is out'
          }
          message={driftLines(audit, drift)}
        />
      )}
    </>
  );
}
