import type { Audit } from '@audit/contracts';
import {
  levelCounts,
  standardTallies,
  type AuditAction,
  type LevelCount,
  type StandardTally,
  type SyncState,
} from '@audit/domain';

import { answeredCount, answerMarks } from '../../db/repositories/answerMarks.ts';
import { itemStandards, sectionsOf, type SectionHeading } from '../../db/repositories/checklist.ts';
import { shownRecords } from '../../db/repositories/shown.ts';
import { tallyOf, type Tally } from '../checklist/tally.ts';
import { auditAccess } from '../fieldwork/access.ts';
import { standardsOf } from '../standards.ts';
import { downloadState, type DownloadState } from '../sync/download.ts';
import { syncSummaries } from '../sync/syncCentre.ts';
import type { Reader } from '../workspace.ts';

export type AuditOverview = Readonly<{
  audit: Audit;
  /** Why the user may not do this now, or null if they may. */
  refusedBecause(action: AuditAction): string | null;
  download: DownloadState;
  sync: SyncState;
  answered: number;
  sections: readonly SectionHeading[];
  answeredIn: Tally['answered'];
  differing: number;
  /** Non-compliant items that no finding covers. */
  needingFinding: number;
  standardCodes: readonly string[];
  byStandard: readonly (StandardTally & Readonly<{ code: string }>)[];
  levels: readonly LevelCount[];
  findingCount: number;
  inspectionCount: number;
}>;

export async function auditOverview(db: Reader, auditId: string): Promise<AuditOverview> {
  const { audit, refusal } = await auditAccess(db, auditId);
  const standards = await standardsOf(db, audit.orgId);
  const codeOf = (id: string): string => standards.find((other) => other.id === id)?.code ?? id;
  const tally = tallyOf(await answerMarks(db, auditId));
  const items = (await itemStandards(db, auditId)).map((item) => {
    const result = tally.marks.get(item.position)?.result;
    return { ...item, result, isAnswered: Boolean(result) };
  });
  const findings = (await shownRecords(db, 'finding', auditId)).map(({ record }) => record);
  const covered = new Set(findings.flatMap(({ itemIds }) => itemIds));
  const hasItems = items.length > 0;
  const tallies = hasItems ? standardTallies(audit.standardIds, items, findings) : [];
  return {
    audit,
    refusedBecause: (action) => refusal(action)?.message ?? null,
    download: await downloadState(db, audit),
    sync: (await syncSummaries(db))(auditId).state,
    answered: hasItems ? tally.answered() : await answeredCount(db, auditId),
    sections: (await sectionsOf(db, auditId)).filter(({ itemCount }) => itemCount > 0),
    answeredIn: tally.answered,
    differing: [...tally.marks.values()].filter(({ differs }) => differs).length,
    needingFinding: items.filter(({ id, result }) => result === 'non_compliant' && !covered.has(id))
      .length,
    standardCodes: audit.standardIds.map(codeOf),
    byStandard: tallies.map((entry) => ({ ...entry, code: codeOf(entry.standardId) })),
    levels: levelCounts(findings, standards, audit.standardIds[0]),
    findingCount: findings.length,
    inspectionCount: (await shownRecords(db, 'inspection', auditId)).length,
  };
}
