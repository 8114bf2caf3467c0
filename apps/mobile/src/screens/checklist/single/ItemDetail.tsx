import { formatDay, levelWord, wordingStandard } from '@audit/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ItemView } from '../../../application/checklist/itemViews.ts';
import type { SectionHeading } from '../../../application/checklist/outline.ts';
import { answerItem } from '../../../application/fieldwork/answers.ts';
import { Field } from '../../../components/Field.tsx';
import { Notice } from '../../../components/Notice.tsx';
import { Row } from '../../../components/Row.tsx';
import { Tag } from '../../../components/Tag.tsx';
import { Text } from '../../../components/Text.tsx';
import { useWorkspace } from '../../../hooks/services.ts';
import { space } from '../../../theme/metrics.ts';
import { PhotoField, type PhotoChange } from '../../photos/PhotoField.tsx';
import { useChecklist } from '../checklistScope.ts';
import { Citations } from '../Citations.tsx';
import { resultLook } from '../itemLooks.ts';
import type { Choice } from '../useAnswering.ts';
import { AnswerTrail } from './AnswerTrail.tsx';
import { CommentField } from './CommentField.tsx';
import { DifferingAnswers } from './DifferingAnswers.tsx';
import { ItemFindings } from './ItemFindings.tsx';

type Props = Readonly<{
  view: ItemView;
  section: SectionHeading;
  onChoose(choice: Choice): Promise<void>;
}>;

/** Past this, the title's size would push the question off a small screen. */
const LONG_QUESTION = 160;

const NO_PHOTOS = { photoIds: [] };

export function ItemDetail({ view, section, onChoose }: Props): ReactElement {
  const workspace = useWorkspace();
  const { auditId, notes, readOnlyBecause } = useChecklist();
  const { item, answer } = view;
  const standard = wordingStandard(notes.standards, item.citations);
  const earlier = notes.earlier
    .get(item.id)
    ?.map(({ title, level, date }) =>
      [title, level && levelWord(standard, level), formatDay(date)].filter(Boolean).join(' · '),
    );
  const changePhotos = (change: PhotoChange): Promise<unknown> =>
    answerItem(workspace, { auditId, itemId: item.id, change, seenRev: answer?.rev ?? 0 });

  return (
    <>
      <View style={styles.question}>
        <Row wrap style={styles.number}>
          <Text variant="label" tone="quiet" style={styles.grow}>
            Item {item.number} · {item.position - section.start + 1} of {section.itemCount}
          </Text>
          {(answer?.result || readOnlyBecause) && <Tag {...resultLook(answer?.result)} />}
        </Row>
        <Text
          role="heading"
          aria-level={2}
          variant={item.question.length > LONG_QUESTION ? 'strong' : 'title'}
        >
          {item.question}
        </Text>
        <Citations citations={item.citations} />
        {item.guidance ? (
          <Notice tone="neutral" icon="lightbulb-on-outline" message={item.guidance} />
        ) : null}
      </View>
      {earlier && (
        <Notice icon="history" title="Finding in the last audit" message={earlier.join('\n')} />
      )}
      <DifferingAnswers view={view} onChoose={onChoose} />
      <ItemFindings view={view} />
      {!readOnlyBecause ? (
        <CommentField view={view} />
      ) : answer?.comment ? (
        <Field label="Comment">
          <Text selectable>{answer.comment}</Text>
        </Field>
      ) : null}
      <PhotoField
        auditId={auditId}
        photos={answer ?? NO_PHOTOS}
        onChange={readOnlyBecause ? null : changePhotos}
      />
      <AnswerTrail view={view} onClear={() => onChoose({ result: null })} />
    </>
  );
}

const styles = StyleSheet.create({
  question: { gap: space.xs },
  // As tall as the tag, so that an answer does not move the question.
  number: { minHeight: 28 },
  grow: { flexGrow: 1 },
});
