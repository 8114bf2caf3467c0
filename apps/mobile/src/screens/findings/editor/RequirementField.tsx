import { LIMITS, type Citation } from '@audit/contracts';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, IconButton } from '../../../components/Button.tsx';
import { Card } from '../../../components/Card.tsx';
import { Field } from '../../../components/Field.tsx';
import { Row } from '../../../components/Row.tsx';
import { TextField } from '../../../components/TextField.tsx';
import { space } from '../../../theme/metrics.ts';
import { CitationPicker, type PickedCitation } from '../../library/CitationPicker.tsx';
import { Passage } from '../Passage.tsx';
import { ReferenceLink } from '../ReferenceLink.tsx';
import type { FindingFormState } from './useFindingForm.ts';

function isSame(a: Citation, b: Citation): boolean {
  return a.standardId === b.standardId && a.reference === b.reference;
}

export function RequirementField({ form }: Readonly<{ form: FindingFormState }>): ReactElement {
  const { value, errors, preview } = form;
  const { cited, ownRequirement } = value;
  // `from` is the citation that was tapped to read it, if any.
  const [picking, setPicking] = useState<Readonly<{ from?: Citation }> | null>(null);
  const from = picking?.from;
  const takesOwnText = ownRequirement !== '' || cited.some(({ text }) => !text);

  function cite({ citation, requirement: text }: PickedCitation): void {
    if (cited.some((other) => isSame(other.citation, citation))) return;
    // Citing another paragraph of the regulation that was opened moves its citation there.
    const moves = from?.regulationId === citation.regulationId;
    form.changeGrounds({
      cited: moves
        ? cited.map((other) => (other.citation === from ? { citation, text } : other))
        : [...cited, { citation, text }],
    });
  }

  return (
    <View style={styles.parts}>
      <Field label="Requirement" error={errors.citations}>
        {cited.map(({ citation, text }, index) => (
          <Card key={`${index} ${citation.reference}`} style={[styles.card, !text && styles.bare]}>
            <Row style={styles.head}>
              <ReferenceLink
                reference={citation.reference}
                onPress={citation.regulationId ? () => setPicking({ from: citation }) : null}
              />
              <IconButton
                icon="close"
                label={`Remove ${citation.reference}`}
                onPress={() => form.changeGrounds({ cited: cited.filter((_, at) => at !== index) })}
              />
            </Row>
            {text ? <Passage text={text} /> : null}
          </Card>
        ))}
        <Button
          variant={cited.length > 0 ? 'text' : 'tonal'}
          icon="plus"
          label={cited.length > 0 ? 'Cite another regulation' : 'Cite a regulation'}
          disabledBecause={
            cited.length >= LIMITS.citationsPerRecord ? 'Remove a citation to add another.' : null
          }
          onPress={() => setPicking({})}
        />
      </Field>
      {takesOwnText && (
        <TextField
          multiline
          label="Requirement text"
          placeholder="The cited text is not on this device. Quote it here if you have it."
          limit={LIMITS.requirement}
          error={errors.requirement}
          value={ownRequirement}
          onChangeText={(text) => form.change({ ownRequirement: text })}
        />
      )}
      <CitationPicker
        auditId={preview.finding.auditId}
        visible={picking !== null}
        opensAt={
          from?.regulationId
            ? { regulationId: from.regulationId, paragraph: from.paragraph }
            : undefined
        }
        onPick={cite}
        onClose={() => setPicking(null)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  parts: { gap: space.sm },
  card: { paddingTop: space.xs, gap: 0 },
  bare: { paddingBottom: space.xs },
  head: { justifyContent: 'space-between', marginRight: -space.md },
});
