import type { Answer } from '@audit/contracts';
import { differingVersions } from '@audit/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ItemView } from '../../../application/checklist/itemViews.ts';
import { Button } from '../../../components/Button.tsx';
import { Notice } from '../../../components/Notice.tsx';
import { Tag } from '../../../components/Tag.tsx';
import { space } from '../../../theme/metrics.ts';
import { useChecklist } from '../checklistScope.ts';
import { resultLook } from '../itemLooks.ts';
import type { Choice } from '../useAnswering.ts';
import { AnswerVersionCard } from './AnswerVersionCard.tsx';

type Props = Readonly<{ view: ItemView; onChoose(choice: Choice): Promise<void> }>;

export function DifferingAnswers({ view: { answer }, onChoose }: Props): ReactElement | null {
  const { notes, readOnlyBecause } = useChecklist();
  const others = answer ? differingVersions(answer) : [];
  if (!answer || others.length === 0) return null;
  return (
    <View style={styles.versions}>
      <Notice
        tone="warning"
        icon="call-split"
        title="Answers differ"
        message="These were given without sight of each other. The first counts until someone answers again."
      />
      {[answer, ...others].map((version, index) => {
        const { result, comment, photoIds, photoNotes, authorId } = version;
        return (
          <AnswerVersionCard key={index} version={version}>
            {!readOnlyBecause && (
              <Button
                variant="outlined"
                label="Keep this answer"
                spokenLabel={`Keep this answer: ${resultLook(result).label}, ${notes.nameOf(authorId)}`}
                onPress={() => onChoose({ result, comment, photoIds, photoNotes })}
              />
            )}
          </AnswerVersionCard>
        );
      })}
    </View>
  );
}

/** Stands by the result buttons, because on a small screen the cards may be out of sight. */
export function DifferingLine({ answer }: Readonly<{ answer: Answer }>): ReactElement | null {
  const { notes } = useChecklist();
  const others = differingVersions(answer);
  if (others.length === 0) return null;
  const sides = [answer, ...others].map(
    ({ authorId, result }) => `${notes.nameOf(authorId)}: ${resultLook(result).label}`,
  );
  return <Tag icon="call-split" tone="warning" label={sides.join(' · ')} />;
}

const styles = StyleSheet.create({ versions: { gap: space.sm } });
