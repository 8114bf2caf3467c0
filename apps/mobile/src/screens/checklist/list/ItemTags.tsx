import { counted } from '@audit/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ItemView } from '../../../application/checklist/itemViews.ts';
import { SYNC_LOOKS } from '../../../components/looks.ts';
import { Tag, type Look } from '../../../components/Tag.tsx';
import { useWorkspace } from '../../../hooks/services.ts';
import { space } from '../../../theme/metrics.ts';
import { useChecklist } from '../checklistScope.ts';
import { findingLook, resultLook } from '../itemLooks.ts';

const NEEDS_FINDING: Look = { label: 'Needs a finding', icon: 'flag-outline', tone: 'danger' };
const LAST_TIME: Look = { label: 'Finding last time', icon: 'history', tone: 'info' };

/** A plain answer of one's own has none, so that a tap does not move the rows below it. */
export function ItemTags({ view }: Readonly<{ view: ItemView }>): ReactElement | null {
  const { userId } = useWorkspace();
  const { notes, readOnlyBecause } = useChecklist();
  const { item, answer, sync } = view;
  const findings = notes.findings.get(item.id) ?? [];
  const photos = answer?.photoIds.length ?? 0;
  const looks: (Look | false)[] = [
    readOnlyBecause !== null && resultLook(answer?.result),
    answer?.result === 'non_compliant' && findings.length === 0 && NEEDS_FINDING,
    ...findings.map(({ number, level }) => ({
      ...findingLook(level),
      label: `Finding ${number}`,
    })),
    notes.earlier.has(item.id) && LAST_TIME,
    sync === 'error' && { ...SYNC_LOOKS.error, label: 'Not synced' },
    photos > 0 && { label: counted(photos, 'photo'), icon: 'camera', tone: 'neutral' },
    answer !== null &&
      answer.authorId !== userId && {
        label: notes.nameOf(answer.authorId),
        icon: 'account',
        tone: 'neutral',
      },
  ];
  const shown = looks.filter((look) => look !== false);
  if (shown.length === 0) return null;
  return (
    <View style={styles.tags}>
      {shown.map((look) => (
        <Tag key={look.label} {...look} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: space.sm },
});
