import { LIMITS } from '@audit/contracts';
import { describeGaps, findingGaps } from '@audit/domain';
import { useRef, useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import type { ListedFinding } from '../../../application/findings/auditFindings.ts';
import type { EditorContext, OpenedFinding } from '../../../application/findings/openFinding.ts';
import { messageOf } from '../../../application/messages.ts';
import { Button, IconButton } from '../../../components/Button.tsx';
import { Notice } from '../../../components/Notice.tsx';
import { Page, type PageScroller } from '../../../components/Page.tsx';
import { TextField } from '../../../components/TextField.tsx';
import { useToast } from '../../../components/Toast.tsx';
import { space } from '../../../theme/metrics.ts';
import { PhotoField } from '../../photos/PhotoField.tsx';
import { GapNotice, HintNotice } from '../FindingAdvice.tsx';
import { FindingMenu } from '../FindingMenu.tsx';
import { FollowUpFields } from './FollowUpFields.tsx';
import { FormNotices } from './FormNotices.tsx';
import { HeadlineFields } from './HeadlineFields.tsx';
import { LinkToExisting } from './LinkToExisting.tsx';
import { RequirementField } from './RequirementField.tsx';
import { useFindingForm, type FormField } from './useFindingForm.ts';
import { useLeaving } from './useLeaving.tsx';

type Props = Readonly<{
  opened: OpenedFinding;
  context: EditorContext;
  saved: ListedFinding | null;
  lockedBecause: string | null;
  onLeave(): void;
}>;

export function FindingForm(props: Props): ReactElement {
  const { opened, context, lockedBecause, onLeave } = props;
  const toast = useToast();
  const form = useFindingForm(opened, context);
  const { value, errors, change, preview, unsaved, failure } = form;
  // Once it is saved or deleted, the form keeps its looks while it slides away.
  const [last, setLast] = useState<Pick<Props, 'saved'> | null>(null);
  const { saved } = last ?? props;
  const [addingPhotos, setAddingPhotos] = useState(false);
  const [showsMenu, setShowsMenu] = useState(false);
  const scroller = useRef<PageScroller>(null);
  const tops = useRef<Partial<Record<FormField, number>>>({});
  const leaving = useLeaving(form);

  function finish(): void {
    leaving.allow();
    setLast({ saved });
    onLeave();
  }

  function notePlace(fields: readonly FormField[], { nativeEvent }: LayoutChangeEvent): void {
    for (const field of fields) tops.current[field] = nativeEvent.layout.y;
  }

  async function save(): Promise<void> {
    // Saving what was only looked at would set it against a teammate's newer version.
    if (saved && !unsaved && !errors.proposedDue) return finish();
    const fault = form.check();
    if (fault) {
      Keyboard.dismiss();
      return scroller.current?.scrollTo({ y: Math.max((tops.current[fault] ?? 0) - space.sm, 0) });
    }
    const finding = await form.save();
    const gaps = findingGaps(finding);
    const needs = gaps.length > 0 ? `. It still needs ${describeGaps(gaps)}.` : '';
    finish();
    toast({ message: `Finding ${finding.number} saved${needs}` });
  }

  const numbers = preview.itemNumbers;
  return (
    <Page
      title={saved ? `Finding ${saved.finding.number}` : 'New finding'}
      subtitle={
        numbers.length > 0
          ? `${numbers.length > 1 ? 'Items' : 'Item'} ${numbers.join(', ')}`
          : context.access.audit.title
      }
      onBack={onLeave}
      actions={
        (saved || unsaved) && (
          <IconButton
            icon={saved ? 'dots-vertical' : 'trash-can-outline'}
            label={saved ? 'More actions' : 'Discard this finding'}
            onPress={() => setShowsMenu(true)}
          />
        )
      }
      scrollRef={scroller}
      footer={
        <>
          {failure ? <Notice tone="danger" message={messageOf(failure)} /> : null}
          <Button
            label="Save finding"
            busy={addingPhotos}
            disabledBecause={lockedBecause}
            onPress={save}
          />
        </>
      }
    >
      <FormNotices resumed={opened.resumed} context={context} saved={saved} input={value} />
      {!saved && !lockedBecause && (
        <LinkToExisting form={form} context={context} onLinked={finish} />
      )}
      <View onLayout={(event) => notePlace(['title'], event)} style={styles.group}>
        <HeadlineFields form={form} context={context} isProposal={!saved && !opened.resumed} />
      </View>
      <View onLayout={(event) => notePlace(['citations', 'requirement'], event)}>
        <RequirementField form={form} />
      </View>
      <View onLayout={(event) => notePlace(['evidence', 'photoIds'], event)} style={styles.group}>
        <TextField
          multiline
          label="Evidence"
          placeholder="What you saw, read or heard: serial numbers, dates, records"
          limit={LIMITS.evidence}
          error={errors.evidence}
          value={value.evidence}
          onChangeText={(evidence) => change({ evidence })}
        />
        <PhotoField
          auditId={opened.draft.auditId}
          photos={value}
          error={errors.photoIds}
          onChange={change}
          onBusy={setAddingPhotos}
        />
      </View>
      <View onLayout={(event) => notePlace(['description'], event)}>
        <TextField
          multiline
          label="Statement"
          placeholder="Describe how the evidence falls short of the requirement"
          limit={LIMITS.description}
          error={errors.description}
          value={value.description}
          onChangeText={(description) => change({ description })}
        />
      </View>
      <View onLayout={(event) => notePlace(['proposedDue'], event)} style={styles.group}>
        <FollowUpFields form={form} context={context} />
      </View>
      <GapNotice gaps={preview.gaps} />
      <HintNotice hints={preview.hints} />
      {leaving.sheet}
      {showsMenu && (
        <FindingMenu
          access={context.access}
          saved={saved}
          onDiscard={unsaved ? () => form.discard().then(finish) : null}
          onDeleted={finish}
          onClose={() => setShowsMenu(false)}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({ group: { gap: space.lg } });
