import type { Finding, Standard } from '@audit/contracts';
import { dueDateError, findingErrors, proposedDueDay, type FieldErrors } from '@audit/domain';
import { useState } from 'react';

import { saveFinding } from '../../../application/fieldwork/findings.ts';
import {
  standardsInForce,
  type DescribedFinding,
} from '../../../application/findings/auditFindings.ts';
import {
  contentOf,
  previewOf,
  withProposedDue,
  type FindingInput,
} from '../../../application/findings/findingDraft.ts';
import type { EditorContext, OpenedFinding } from '../../../application/findings/openFinding.ts';
import { useWorkspace } from '../../../hooks/services.ts';
import { useFormDraft, type FormDraft } from '../../../hooks/useFormDraft.ts';
import { useToday } from '../../../hooks/useToday.ts';

export type FormField = keyof ReturnType<typeof findingErrors> | 'proposedDue';

export type FindingFormState = Omit<FormDraft<FindingInput>, 'save'> &
  Readonly<{
    /** As it would be if it were saved now. */
    preview: DescribedFinding;
    errors: FieldErrors<FormField>;
    /** For the level and the citations, which the due date may follow. */
    changeGrounds(fields: Partial<FindingInput>): void;
    due: Readonly<{ shown: string | null; proposed: string | null }>;
    chooseDue(day: string | null): void;
    /** The first field at fault, whose error shows from now on. */
    check(): FormField | undefined;
    save(): Promise<Finding>;
  }>;

export function useFindingForm(
  { draft, resumed }: OpenedFinding,
  context: EditorContext,
): FindingFormState {
  const workspace = useWorkspace();
  const today = useToday();
  const form = useFormDraft(draft, resumed);
  const [checked, setChecked] = useState(false);
  // A day in the past stays in its field, with the error, and never enters the finding.
  const [refusedDay, setRefusedDay] = useState<string | null>(null);
  const { value } = form;

  function inForce({ cited }: FindingInput): Standard[] {
    const citations = cited.map(({ citation }) => citation);
    return standardsInForce(context.standards, context.access.audit, citations);
  }

  const proposed = proposedDueDay(value.level, inForce(value), today);
  const about = { number: '', authorId: workspace.userId, updatedAt: `${today}T12:00` };
  const preview = context.describe(previewOf({ ...draft, body: value }, about));
  const faults: FieldErrors<FormField> = {
    ...findingErrors(preview.finding),
    ...(refusedDay ? { proposedDue: dueDateError(refusedDay, today) } : {}),
  };

  return {
    ...form,
    preview,
    // A title that is still being typed is not yet too short.
    errors: checked ? faults : { ...faults, title: undefined },
    due: { shown: refusedDay ?? value.proposedDue, proposed },
    changeGrounds: (fields) =>
      form.change((current) => {
        const next = { ...current, ...fields };
        return withProposedDue(next, inForce(next), today);
      }),
    chooseDue(day) {
      const isPast = day !== null && day !== value.proposedDue && dueDateError(day, today);
      setRefusedDay(isPast ? day : null);
      if (!isPast) form.change({ proposedDue: day, dueIsProposed: day === proposed });
    },
    check() {
      setChecked(true);
      return (Object.keys(faults) as FormField[])[0];
    },
    save: () =>
      form.save((input) => saveFinding(workspace, { ...draft, content: contentOf(input) })),
  };
}
