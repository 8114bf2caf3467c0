import { describeGaps, formatDay } from '@audit/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ListedFinding } from '../../../application/findings/auditFindings.ts';
import { IconButton } from '../../../components/Button.tsx';
import { Card } from '../../../components/Card.tsx';
import { Tag } from '../../../components/Tag.tsx';
import type { OnPress } from '../../../components/Tappable.tsx';
import { Text } from '../../../components/Text.tsx';
import { space } from '../../../theme/metrics.ts';
import { FindingTags } from '../FindingTags.tsx';

type Props = Readonly<{
  listed: ListedFinding;
  hasUnsaved?: boolean;
  onPress: OnPress;
  onMore?: OnPress;
}>;

const NO_BREAK = '\u00a0';

export function FindingCard({ listed, hasUnsaved, onPress, onMore }: Props): ReactElement {
  const { finding, itemNumbers, gaps } = listed;
  const { number, title, citations, proposedDue, serverWorkflowId } = finding;
  const facts = [
    itemNumbers.length > 0 &&
      `${itemNumbers.length > 1 ? 'Items' : 'Item'} ${itemNumbers.join(', ')}`,
    citations[0] && citations[0].reference + (citations[1] ? ` +${citations.length - 1}` : ''),
    proposedDue && `Due ${formatDay(proposedDue)}`.replaceAll(' ', NO_BREAK),
  ].filter(Boolean);
  return (
    <View>
      <Card onPress={onPress}>
        <View style={[styles.words, onMore && styles.besideMore]}>
          <Text variant="strong" numberOfLines={3}>
            {number} · {title}
          </Text>
          {facts.length > 0 && (
            <Text variant="small" tone="quiet">
              {facts.join(' · ')}
            </Text>
          )}
          {serverWorkflowId && (
            <Text variant="small" tone="quiet">
              Workflow {serverWorkflowId}
            </Text>
          )}
        </View>
        <FindingTags listed={listed} />
        {gaps.length > 0 && (
          <Tag
            plain
            icon="alert-circle-outline"
            tone="danger"
            label={`Needs ${describeGaps(gaps)}`}
          />
        )}
        {hasUnsaved && <Tag plain icon="pencil-outline" tone="warning" label="Unsaved changes" />}
      </Card>
      {onMore && (
        <View style={styles.more}>
          <IconButton icon="dots-vertical" label={`More for finding ${number}`} onPress={onMore} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  words: { gap: 2 },
  besideMore: { paddingRight: space.xl },
  more: { position: 'absolute', top: space.xs, right: 0 },
});
