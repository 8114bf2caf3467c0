import type { Audit, Standard } from '@audit/contracts';
import type { SyncState } from '@audit/domain';

import { allDownloads } from '../../db/repositories/downloads.ts';
import { shownAudits } from '../../db/repositories/shown.ts';
import { standardsOf } from '../standards.ts';
import { syncSummaries } from '../sync/syncCentre.ts';
import type { Reader } from '../workspace.ts';

export { answeredCount } from '../../db/repositories/answerMarks.ts';

export type ListedAudit = Readonly<{
  audit: Audit;
  standardCodes: readonly string[];
  onDevice: boolean;
  sync: SyncState;
}>;

export type AuditList = Readonly<{
  entries: readonly ListedAudit[];
  /** Those that at least one of the audits touches. */
  standards: readonly Standard[];
}>;

const ORDER: readonly Audit['state'][] = ['in_progress', 'closed', 'assigned', 'submitted'];

/** Work in hand, then what is coming up, soonest first, then the past, latest first. */
function byUrgency(a: Audit, b: Audit): number {
  if (a.state !== b.state) return ORDER.indexOf(a.state) - ORDER.indexOf(b.state);
  if (a.plannedDate === b.plannedDate) return a.title.localeCompare(b.title);
  return a.plannedDate < b.plannedDate === (a.state === 'submitted') ? 1 : -1;
}

export async function auditList(db: Reader, orgId: string): Promise<AuditList> {
  const audits = await shownAudits(db, orgId);
  const standards = await standardsOf(db, orgId);
  const codes = new Map(standards.map(({ id, code }) => [id, code]));
  const versions = new Map(
    (await allDownloads(db)).map(({ auditId, checklistVersion }) => [auditId, checklistVersion]),
  );
  const syncOf = await syncSummaries(db);
  const touched = new Set(audits.flatMap(({ standardIds }) => standardIds));
  return {
    entries: audits.sort(byUrgency).map((audit) => ({
      audit,
      standardCodes: audit.standardIds.map((id) => codes.get(id) ?? id),
      onDevice: versions.get(audit.id) === audit.checklistVersion,
      sync: syncOf(audit.id).state,
    })),
    standards: standards.filter(({ id }) => touched.has(id)),
  };
}
