import type { Audit } from '@audit/contracts';

import { shownRecords } from '../../db/repositories/shown.ts';
import { auditFindings, type ListedFinding } from '../findings/auditFindings.ts';
import { seenCursor } from '../sync/submit.ts';
import type { Reader } from '../workspace.ts';
import { disagreementsOf, type Disagreement } from './readiness.ts';

export type Submission = Readonly<{
  audit: Audit;
  refusal: string | null;
  /** The cursor that stands for this very view. */
  seen: string | undefined;
  findings: readonly ListedFinding[];
  answerCount: number;
  inspectionCount: number;
  disagreements: readonly Disagreement[];
  /** The record that names each photo, in the auditor's words. */
  photoOwners: ReadonlyMap<string, string>;
}>;

export async function submission(db: Reader, auditId: string, today: string): Promise<Submission> {
  const all = await auditFindings(db, auditId, today);
  const answers = (await shownRecords(db, 'answer', auditId)).map(({ record }) => record);
  const inspections = (await shownRecords(db, 'inspection', auditId)).map(({ record }) => record);
  const owners = [
    ...answers.map(
      ({ photoIds, itemId }) => [photoIds, `Item ${all.itemNumbers.get(itemId) ?? ''}`] as const,
    ),
    ...inspections.map(({ photoIds, subject }) => [photoIds, subject] as const),
    ...all.findings.map(({ finding }) => [finding.photoIds, `Finding ${finding.number}`] as const),
  ];
  return {
    audit: all.access.audit,
    refusal: all.access.refusal('submit')?.message ?? null,
    seen: await seenCursor(db, auditId),
    findings: all.findings,
    answerCount: answers.length,
    inspectionCount: inspections.length,
    disagreements: await disagreementsOf(db, all),
    photoOwners: new Map(owners.flatMap(([ids, owner]) => ids.map((id) => [id, owner]))),
  };
}
