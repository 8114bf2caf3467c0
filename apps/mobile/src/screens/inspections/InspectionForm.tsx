import { INSPECTION_KINDS, INSPECTION_RESULTS, LIMITS } from '@audit/contracts';
import { INSPECTION_KIND_WORDS, inspectionErrors } from '@audit/domain';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { saveInspection } from '../../application/fieldwork/inspections.ts';
import type { OpenedInspection } from '../../application/inspectionViews.ts';
import { messageOf } from '../../application/messages.ts';
import { Button } from '../../components/Button.tsx';
import { Choices } from '../../components/Choices.tsx';
import { INSPECTION_RESULT_LOOKS } from '../../components/looks.ts';
import { Notice } from '../../components/Notice.tsx';
import { Page } from '../../components/Page.tsx';
import { ConfirmSheet } from '../../components/Sheet.tsx';
import { TextField } from '../../components/TextField.tsx';
import { WhenField } from '../../components/WhenField';
import { useWorkspace } from '../../hooks/services.ts';
import { useFormDraft } from '../../hooks/useFormDraft.ts';
import { PhotoField } from '../photos/PhotoField.tsx';
import type { Navigation } from '../routes.ts';

const KINDS = INSPECTION_KINDS.map((value) => ({ value, label: INSPECTION_KIND_WORDS[value] }));
const RESULTS = INSPECTION_RESULTS.map((value) => ({ value, ...INSPECTION_RESULT_LOOKS[value] }));

export function InspectionForm({
  draft,
  resumed,
  isSaved,
  refusal,
  mayRaiseFinding,
}: OpenedInspection): ReactElement {
  const { id, auditId } = draft;
  const workspace = useWorkspace();
  const navigation = useNavigation<Navigation>();
  const form = useFormDraft(draft, resumed);
  const [tried, setTried] = useState(false);
  const [addingPhotos, setAddingPhotos] = useState(false);
  const [discarding, setDiscarding] = useState(false);
  const { value, change } = form;
  const errors = inspectionErrors(value);
  const readOnly = refusal !== null;

  async function save(then: () => void): Promise<void> {
    setTried(true);
    if (Object.keys(errors).length > 0) return;
    await form.save((content) => saveInspection(workspace, { id, auditId, content }));
    then();
  }

  const raiseFinding = (): void =>
    navigation.replace('FindingEditor', { auditId, inspectionId: id });
  const footer = (
    <>
      {value.result === 'unsatisfactory' && mayRaiseFinding && (
        <Button
          variant="tonal"
          tone="danger"
          icon="flag-outline"
          label="Save and raise a finding"
          disabled={addingPhotos}
          onPress={() => save(raiseFinding)}
        />
      )}
      <Button label="Save" busy={addingPhotos} onPress={() => save(navigation.goBack)} />
    </>
  );
  return (
    <Page
      title={isSaved ? INSPECTION_KIND_WORDS[value.kind] : 'New inspection'}
      onBack={navigation.goBack}
      footer={!readOnly && footer}
    >
      {refusal && <Notice tone="neutral" icon="lock-outline" title="Read-only" message={refusal} />}
      {form.failure ? (
        <Notice
          tone="danger"
          title="Your typing is only on screen"
          message={messageOf(form.failure)}
        />
      ) : null}
      <TextField
        label="Object inspected"
        placeholder="Fire extinguishers, bay 2"
        value={value.subject}
        onChangeText={(subject) => change({ subject })}
        limit={LIMITS.title}
        error={tried ? errors.subject : null}
        readOnly={readOnly}
      />
      <Choices
        label="Kind"
        choices={KINDS}
        value={value.kind}
        onChange={(kind) => change({ kind })}
        disabled={readOnly}
      />
      <Choices
        label="Result"
        choices={RESULTS}
        value={value.result}
        onChange={(result) => change({ result })}
        disabled={readOnly}
      />
      <WhenField
        label="Date and time"
        kind="time"
        value={value.at}
        onChange={(at) => change({ at })}
        disabled={readOnly}
      />
      <TextField
        label="Notes"
        multiline
        value={value.notes}
        onChangeText={(notes) => change({ notes })}
        limit={LIMITS.notes}
        error={errors.notes}
        readOnly={readOnly}
      />
      <PhotoField
        auditId={auditId}
        photos={value}
        onChange={readOnly ? null : change}
        onBusy={setAddingPhotos}
        error={errors.photoIds}
      />
      {form.unsaved && (
        <Button
          variant="text"
          tone="danger"
          label="Discard unsaved changes"
          onPress={() => setDiscarding(true)}
        />
      )}
      <ConfirmSheet
        visible={discarding}
        title="Discard what is not saved?"
        confirmLabel="Discard"
        tone="danger"
        onConfirm={() => form.discard().then(navigation.goBack)}
        onClose={() => setDiscarding(false)}
      />
    </Page>
  );
}
