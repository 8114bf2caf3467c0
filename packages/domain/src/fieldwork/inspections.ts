import type { Inspection, InspectionPayload } from '@audit/contracts';

import { clampedTime } from './lastWriter.ts';
import { photoFieldsOf } from './photoFields.ts';
import { inspectionErrors, refuseErrors } from './validation.ts';

/** The record that a payload stands for. Whether it wins is for `replaces` to say. */
export function inspectionFromPayload(
  id: string,
  payload: InspectionPayload,
  authorId: string,
  now: string,
): Inspection {
  const inspection: Inspection = {
    id,
    auditId: payload.auditId,
    subject: payload.subject.trim(),
    kind: payload.kind,
    at: new Date(payload.at).toISOString(),
    result: payload.result,
    notes: payload.notes ?? '',
    ...photoFieldsOf(payload),
    authorId,
    updatedAt: clampedTime(payload.updatedAt, now),
    rev: 0,
  };
  refuseErrors(inspectionErrors(inspection));
  return inspection;
}
