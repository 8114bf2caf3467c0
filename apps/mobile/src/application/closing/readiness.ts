import type { Answer, Audit } from '@audit/contracts';
import { differingVersions, type CloseBlocker } from '@audit/domain';

import { draftsOf } from '../../db/repositories/drafts.ts';
import { getSetting } from '../../db/repositories/settings.ts';
import { shownRecords } from '../../db/repositories/shown.ts';
import { blockersOf } from '../fieldwork/commands.ts';
import {
  auditFindings,
  type AuditFindings,
  type ListedFinding,
} from '../findings/auditFindings.ts';
import { namesIn } from '../people.ts';
import type { Reader } from '../workspace.ts';

export type Disagreement = Readonly<{
  itemId: string;
  number: string;
  /** The one that stands first. */
  answers: readonly (Pick<Answer, 'result' | 'comment'> & Readonly<{ author: string }>)[];
}>;

export async function disagreementsOf(
  db: Reader,
  { access: { audit }, itemNumbers }: AuditFindings,
): Promise<Disagreement[]> {
  const nameOf = await namesIn(db, audit.orgId);
  return (await shownRecords(db, 'answer', audit.id)).flatMap(({ record }) => {
    const others = differingVersions(record);
    if (others.length === 0) return [];
    const answers = [record, ...others].map(({ result, comment, authorId }) => ({
      result,
      comment,
      author: nameOf(authorId),
    }));
    return [{ itemId: record.itemId, number: itemNumbers.get(record.itemId) ?? '', answers }];
  });
}

export type Teammate = Readonly<{ userId: string; name: string; lastSyncAt: string | null }>;

export type Readiness = Readonly<{
  audit: Audit;
  /** Why this user may not close, or null. */
  refusal: string | null;
  blockers: readonly CloseBlocker[];
  disagreements: readonly Disagreement[];
  /** Those with a hint, or not yet reviewed. */
  doubtful: readonly ListedFinding[];
  /** Findings and inspections that were begun on this device and never saved. */
  unsavedForms: Readonly<{ findings: number; inspections: number }>;
  teammates: readonly Teammate[];
}>;

export async function readiness(db: Reader, auditId: string, today: string): Promise<Readiness> {
  const all = await auditFindings(db, auditId, today);
  const { audit, refusal } = all.access;
  const nameOf = await namesIn(db, audit.orgId);
  const lastSynced = await getSetting(db, 'teamLastSynced');
  return {
    audit,
    refusal: refusal('close')?.message ?? null,
    blockers: await blockersOf(db, auditId),
    disagreements: await disagreementsOf(db, all),
    doubtful: all.findings.filter(
      ({ finding, hints }) => hints.length > 0 || finding.state === 'draft',
    ),
    unsavedForms: {
      findings: (await draftsOf(db, 'finding', auditId)).length,
      inspections: (await draftsOf(db, 'inspection', auditId)).length,
    },
    teammates: [audit.leadUserId, ...audit.teamUserIds]
      .filter((userId) => userId !== db.userId)
      .map((userId) => ({ userId, name: nameOf(userId), lastSyncAt: lastSynced[userId] ?? null })),
  };
}
