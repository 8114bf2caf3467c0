import { answerId } from '@audit/contracts';
import { useEffect, useRef, type ReactElement } from 'react';
import { AccessibilityInfo, Keyboard, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import type { SectionHeading } from '../../../application/checklist/outline.ts';
import { unsavedComment } from '../../../application/checklist/comments.ts';
import { Button } from '../../../components/Button.tsx';
import { Notice } from '../../../components/Notice.tsx';
import type { PageScroller } from '../../../components/Page.tsx';
import { LoadingState } from '../../../components/States.tsx';
import { useWorkspace } from '../../../hooks/services.ts';
import { ChecklistPage, type Frame } from '../ChecklistPage.tsx';
import { useChecklist, useItem, useItemsAround } from '../checklistScope.ts';
import { NextUnanswered } from '../NextUnanswered.tsx';
import { ResultButtons } from '../ResultButtons.tsx';
import { useAnswering, type Choice } from '../useAnswering.ts';
import { DifferingLine } from './DifferingAnswers.tsx';
import { ItemDetail } from './ItemDetail.tsx';
import { StepButton } from './StepButton.tsx';

type Props = Readonly<{
  frame: Frame;
  section: SectionHeading;
  sequence: readonly number[];
  position: number;
  onGoTo(position: number): void;
  onNextUnanswered(): Promise<void>;
}>;

/** Long enough to see the answer land, and for a double tap to fall on the same item. */
const MOVE_ON_MS = 350;

export function OneByOne(props: Props): ReactElement {
  const { frame, section, sequence, position, onGoTo } = props;
  const workspace = useWorkspace();
  const { auditId, readOnlyBecause } = useChecklist();
  const { answer, sheets } = useAnswering();
  const isTyping = useKeyboardState(({ isVisible }) => isVisible);
  const view = useItem(position);
  useItemsAround(position, sequence, sequence.indexOf(position));
  const previous = sequence.findLast((other) => other < position);
  const next = sequence.find((other) => other > position);
  const scroller = useRef<PageScroller>(null);
  /** Whatever the auditor does next takes the turn, and so calls off a move that was waiting. */
  const turn = useRef({});

  useEffect(() => {
    scroller.current?.scrollTo({ y: 0, animated: false });
    return () => {
      turn.current = {};
    };
  }, [position]);

  const spoken = view && `Item ${view.item.number}. ${view.item.question}`;
  useEffect(() => {
    if (spoken) AccessibilityInfo.announceForAccessibility(spoken);
  }, [spoken]);

  function comeBack(): void {
    turn.current = {};
    onGoTo(position);
  }

  async function choose(change: Choice): Promise<void> {
    if (!view) return;
    const mine = (turn.current = {});
    const isSettled = await answer(view, change, comeBack);
    const hasUnsaved = unsavedComment(workspace, answerId(auditId, view.item.id));
    if (!isSettled || hasUnsaved || next === undefined) return;
    setTimeout(() => turn.current === mine && onGoTo(next), MOVE_ON_MS);
  }

  const footer = isTyping ? (
    <Button variant="tonal" label="Done" onPress={Keyboard.dismiss} />
  ) : (
    <>
      {view?.answer && <DifferingLine answer={view.answer} />}
      {readOnlyBecause ? (
        <Notice tone="neutral" icon="lock" message={readOnlyBecause} />
      ) : (
        <ResultButtons
          disabled={!view}
          itemNumber={view?.item.number ?? ''}
          result={view?.answer?.result ?? null}
          onChoose={(result) => choose({ result })}
        />
      )}
      <View style={styles.steps}>
        <StepButton icon="chevron-left" label="Previous item" target={previous} onGoTo={onGoTo} />
        {!readOnlyBecause && (
          <NextUnanswered
            total={frame.total}
            onPress={props.onNextUnanswered}
            style={styles.grow}
          />
        )}
        <StepButton icon="chevron-right" label="Next item" target={next} onGoTo={onGoTo} />
      </View>
    </>
  );

  return (
    <ChecklistPage {...frame} footer={footer} scrollRef={scroller}>
      {view ? (
        <ItemDetail key={view.item.id} view={view} section={section} onChoose={choose} />
      ) : (
        <LoadingState />
      )}
      {sheets}
    </ChecklistPage>
  );
}

const styles = StyleSheet.create({
  steps: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 6,
  },
  grow: { flex: 1 },
});
