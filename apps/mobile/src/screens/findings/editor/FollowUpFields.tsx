import { formatDay } from '@audit/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { EditorContext } from '../../../application/findings/openFinding.ts';
import { Card } from '../../../components/Card.tsx';
import { Chip } from '../../../components/Chip.tsx';
import { Field } from '../../../components/Field.tsx';
import { ListRow } from '../../../components/ListRow.tsx';
import { Row } from '../../../components/Row.tsx';
import { Section } from '../../../components/Section.tsx';
import { WhenField } from '../../../components/WhenField';
import { useToday } from '../../../hooks/useToday.ts';
import { TaxonomyField } from './TaxonomyField.tsx';
import type { FindingFormState } from './useFindingForm.ts';

type Props = Readonly<{ form: FindingFormState; context: EditorContext }>;

export function FollowUpFields({ form, context }: Props): ReactElement {
  const today = useToday();
  const { value, errors, change, preview, due, chooseDue } = form;
  const dueHint = preview.hints.find(({ kind }) => kind.startsWith('due_'))?.message;
  const isProposed = due.shown !== null && due.shown === due.proposed;
  const mayRepeat =
    value.repeat || context.earlier.some(({ itemId }) => value.itemIds.includes(itemId));
  return (
    <>
      <Section title="Follow-up" />
      <TaxonomyField
        kind="department"
        context={context}
        chosenId={value.departmentId}
        shown={preview.department}
        onChoose={(departmentId) => change({ departmentId })}
      />
      <TaxonomyField
        kind="location"
        context={context}
        chosenId={value.locationId}
        shown={preview.location}
        onChoose={(locationId) => change({ locationId })}
      />
      <View>
        <WhenField
          kind="day"
          label="Proposed due date"
          earliestDay={today}
          hint={dueHint ?? (isProposed ? 'From the period for this level.' : null)}
          error={errors.proposedDue}
          value={due.shown}
          onChange={chooseDue}
        />
        <Row wrap>
          {due.proposed && !isProposed && (
            <Chip
              icon="calendar-check"
              label={`Use ${formatDay(due.proposed)}`}
              onPress={() => chooseDue(due.proposed)}
            />
          )}
          {due.shown && !isProposed && (
            <Chip icon="close" label="No due date" onPress={() => chooseDue(null)} />
          )}
        </Row>
      </View>
      <Card flush>
        <ListRow
          role="switch"
          title="Corrected on the spot"
          checked={value.correctedOnSpot}
          onPress={() => change({ correctedOnSpot: !value.correctedOnSpot })}
        />
        {mayRepeat && (
          <ListRow
            role="switch"
            title="Repeat finding"
            checked={value.repeat}
            onPress={() => change({ repeat: !value.repeat })}
          />
        )}
      </Card>
      {value.itemIds.length > 1 && (
        <Field label="Items covered">
          <Row wrap>
            {value.itemIds.map((id, index) => {
              const number = context.itemNumbers.get(id) ?? `no. ${index + 1}`;
              return (
                <Chip
                  key={id}
                  label={`Item ${number}`}
                  spokenLabel={`Take item ${number} off this finding`}
                  trailingIcon="close"
                  onPress={() => change({ itemIds: value.itemIds.filter((other) => other !== id) })}
                />
              );
            })}
          </Row>
        </Field>
      )}
    </>
  );
}
