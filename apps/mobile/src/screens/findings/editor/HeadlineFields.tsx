import { LEVELS, LIMITS } from '@audit/contracts';
import { levelWord, wordingStandard } from '@audit/domain';
import { useRef, useState, type ComponentRef, type ReactElement } from 'react';
import { StyleSheet, type TextInput } from 'react-native';

import type { EditorContext } from '../../../application/findings/openFinding.ts';
import { Choices } from '../../../components/Choices.tsx';
import { LEVEL_LOOKS } from '../../../components/looks.ts';
import { Tappable } from '../../../components/Tappable.tsx';
import { Text } from '../../../components/Text.tsx';
import { TextField } from '../../../components/TextField.tsx';
import { space, TARGET } from '../../../theme/metrics.ts';
import { TaxonomyField } from './TaxonomyField.tsx';
import type { FindingFormState } from './useFindingForm.ts';

type Props = Readonly<{ form: FindingFormState; context: EditorContext; isProposal: boolean }>;

/** What the close rules ask of the auditor, together at the top. */
export function HeadlineFields({ form, context, isProposal }: Props): ReactElement {
  const { value, errors, change, preview } = form;
  const [proposedTitle] = useState(isProposal ? value.title : null);
  const standard = wordingStandard(context.standards, preview.finding.citations);
  const titleInput = useRef<ComponentRef<typeof TextInput>>(null);

  // Text is hard to select and delete in gloves.
  function writeOwnTitle(): void {
    change({ title: '' });
    titleInput.current?.focus();
  }

  return (
    <>
      <TextField
        ref={titleInput}
        aside={
          value.title !== '' &&
          value.title === proposedTitle && (
            <Tappable onPress={writeOwnTitle} style={styles.clear}>
              <Text variant="label" tone="accent">
                Write my own
              </Text>
            </Tappable>
          )
        }
        multiline
        compact
        label="Title"
        placeholder="What is wrong, in one line"
        enterKeyHint="done"
        submitBehavior="blurAndSubmit"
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

const styles = StyleSheet.create({
  // On the label's line, which its target must not make taller.
  clear: {
    marginVertical: -14,
    minHeight: TARGET,
    justifyContent: 'center',
    paddingLeft: space.lg,
  },
});
