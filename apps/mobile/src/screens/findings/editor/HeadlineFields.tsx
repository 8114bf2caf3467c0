import { LEVELS, LIMITS } from '@audit/contracts';
import { levelWord, wordingStandard } from '@audit/domain';
import { useState, type ReactElement } from 'react';

import type { EditorContext } from '../../../application/findings/openFinding.ts';
import { Choices } from '../../../components/Choices.tsx';
import { LEVEL_LOOKS } from '../../../components/looks.ts';
import { TextField } from '../../../components/TextField.tsx';
import { TaxonomyField } from './TaxonomyField.tsx';
import type { FindingFormState } from './useFindingForm.ts';

type Props = Readonly<{ form: FindingFormState; context: EditorContext; isProposal: boolean }>;

/** What the close rules ask of the auditor, together at the top. */
export function HeadlineFields({ form, context, isProposal }: Props): ReactElement {
  const { value, errors, change, preview } = form;
  const [proposedTitle] = useState(isProposal ? value.title : null);
  const standard = wordingStandard(context.standards, preview.finding.citations);
  return (
    <>
      <TextField
        multiline
        compact
        label="Title"
        placeholder="What is wrong, in one line"
        enterKeyHint="done"
        submitBehavior="blurAndSubmit"
        // Typing replaces a proposed title, which is hard to select in gloves.
        selectTextOnFocus={value.title === proposedTitle}
        limit={LIMITS.title}
        error={errors.title}
        value={value.title}
        onChangeText={(title) => change({ title: title.replace(/[\r\n]+/g, ' ') })}
      />
      <Choices
        label="Level"
        choices={LEVELS.map((level) => ({
          ...LEVEL_LOOKS[level],
          value: level,
          label: levelWord(standard, level),
        }))}
        value={value.level}
        onChange={(level) => form.changeGrounds({ level })}
      />
      <TaxonomyField
        kind="category"
        context={context}
        chosenId={value.categoryId}
        shown={preview.category}
        onChoose={(categoryId) => change({ categoryId })}
      />
    </>
  );
}
