import type { AnswerResult, Finding } from '@audit/contracts';
import { byFindingNumber } from '@audit/domain';

import { shownRecords } from '../../db/repositories/shown.ts';
import { auditAccess } from '../fieldwork/access.ts';
import type { Reader } from '../workspace.ts';

export type AnswerMove = Readonly<{
  item: Readonly<{ id: string; number: string }>;
  from: AnswerResult | null;
  to: AnswerResult | null;
}>;

export type FollowUp =
  | Readonly<{ kind: 'nothing' | 'covered' | 'raise' | 'offer' | 'lead_raises' | 'lead_settles' }>
  | Readonly<{ kind: 'settle'; findings: readonly Finding[] }>;

/** What an answer calls for by way of findings. */
export async function followUpOf(
  db: Reader,
  auditId: string,
  { item, from, to }: AnswerMove,
): Promise<FollowUp> {
  // Most taps are plain, and must not pay for reading every finding.
  if (from !== 'non_compliant' && to !== 'non_compliant' && to !== 'observation') {
    return { kind: 'nothing' };
  }
  const mayRaise = (await auditAccess(db, auditId)).refusal('raise') === null;
  const findings = (await shownRecords(db, 'finding', auditId))
    .map(({ record }) => record)
    .filter(({ itemIds }) => itemIds.includes(item.id))
    .sort(byFindingNumber);
  if (findings.length > 0) {
    if (from !== 'non_compliant' || to === from) return { kind: 'covered' };
    return mayRaise ? { kind: 'settle', findings } : { kind: 'lead_settles' };
  }
  if (to === 'non_compliant') return { kind: mayRaise ? 'raise' : 'lead_raises' };
  return { kind: to === 'observation' && mayRaise ? 'offer' : 'nothing' };
}
