import { counted, describeBlocker, formatTime, type CloseBlocker } from '@audit/domain';
import type { ComponentProps, ReactElement } from 'react';

import type { Readiness } from '../../application/closing/readiness.ts';
import type { ListedFinding } from '../../application/findings/auditFindings.ts';
import { Card } from '../../components/Card.tsx';
import { ListRow } from '../../components/ListRow.tsx';
import { Section } from '../../components/Section.tsx';
import type { Navigation } from '../routes.ts';
import { DisagreementCard } from './DisagreementCard.tsx';

type Line = ComponentProps<typeof ListRow>;

function card(key: string, line: Line): ReactElement {
  return (
    <Card key={key} flush>
      <ListRow {...line} />
    </Card>
  );
}

function group(title: string, rows: readonly ReactElement[]): ReactElement[] {
  return rows.length > 0 ? [<Section key={title} title={title} />, ...rows] : [];
}

/** Every row of "Ready to close", each a tap away from what it names. */
export function readinessRows(view: Readiness, navigation: Navigation): ReactElement[] {
  const auditId = view.audit.id;

  function blockerRow(blocker: CloseBlocker): ReactElement {
    const line = {
      title: describeBlocker(blocker),
      icon: 'alert-circle-outline',
      tone: 'danger',
    } as const;
    if (blocker.kind === 'incomplete_finding') {
      const { id: findingId, title: detail } = blocker.finding;
      return card(`gap ${findingId}`, {
        ...line,
        detail,
        onPress: () => navigation.navigate('FindingEditor', { auditId, findingId }),
      });
    }
    const { id: itemId, question: detail } = blocker.item;
    const fix = blocker.kind === 'unanswered' ? 'Checklist' : 'FindingEditor';
    return card(`item ${itemId}`, {
      ...line,
      detail,
      onPress: () => navigation.navigate(fix, { auditId, itemId }),
    });
  }

  function hintRow({ finding, hints }: ListedFinding): ReactElement {
    const notes = [
      ...(finding.state === 'draft' ? ['Not reviewed yet.'] : []),
      ...hints.map(({ message }) => message),
    ];
    const next = hints.length > 0 ? 'FindingEditor' : 'FindingReview';
    return card(`hint ${finding.id}`, {
      icon: 'lightbulb-on-outline',
      title: `${finding.number} · ${finding.title}`,
      detail: notes.join(' '),
      onPress: () => navigation.navigate(next, { auditId, findingId: finding.id }),
    });
  }

  function unsavedRow(
    count: number,
    name: string,
    list: 'Findings' | 'Inspections',
  ): ReactElement[] {
    const title = `${counted(count, name)} with unsaved typing`;
    const detail = 'What is not saved is not submitted.';
    const onPress = (): void => navigation.navigate(list, { auditId });
    return count > 0
      ? [card(list, { icon: 'pencil-outline', tone: 'warning', title, detail, onPress })]
      : [];
  }

  return [
    ...group('Must be settled', view.blockers.map(blockerRow)),
    ...group('Worth a look', [
      ...view.disagreements.map((entry) => (
        <DisagreementCard key={`differ ${entry.itemId}`} auditId={auditId} {...entry} />
      )),
      ...unsavedRow(view.unsavedForms.findings, 'finding', 'Findings'),
      ...unsavedRow(view.unsavedForms.inspections, 'inspection', 'Inspections'),
      ...view.doubtful.map(hintRow),
    ]),
    ...group(
      'Work may still be on their phones',
      view.teammates.map(({ userId, name, lastSyncAt }) =>
        card(userId, {
          icon: 'account-sync-outline',
          title: name,
          detail: lastSyncAt ? `Last synced ${formatTime(lastSyncAt)}` : 'Has never synced',
        }),
      ),
    ),
  ];
}
