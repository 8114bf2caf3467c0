import type {
  Answer,
  Audit,
  Checklist,
  Inspection,
  LateEntry,
  PushResult,
  Regulation,
} from '@audit/contracts';
import { byFindingNumber, itemsOf } from '@audit/domain';

import { logOfAudit } from '../../db/repositories/changeLog.ts';
import { regulationsOf } from '../../db/repositories/content.ts';
import { photoIdsOf } from '../../db/repositories/evidence.ts';
import { recordsWhere } from '../../db/repositories/records.ts';
import type { ChangeLogRow, Db } from '../../db/tables.ts';
import { digest } from '../digest.ts';
import { requireAudit } from '../setup/audits.ts';
import { pinnedChecklist, exportedFindings, wordingFor, type ExportedFinding } from './wording.ts';

type LogEntry = Readonly<
  Record<'at' | 'userId' | 'entity' | 'entityId' | 'op', string> & {
    status: PushResult['status'];
    payload: unknown;
  }
>;

export type WholeAudit = Readonly<{
  audit: Audit;
  people: { id: string; email: string; displayName: string }[];
  checklist: Checklist;
  /** Those that it cites, in its pinned editions. */
  regulations: Regulation[];
  answers: Answer[];
  findings: ExportedFinding[];
  inspections: Inspection[];
  lateEntries: LateEntry[];
  /** `file` is null for a photo that a record names but that never reached the server. */
  photos: { id: string; file: string | null }[];
  log: LogEntry[];
}>;

/** A device chooses a photo's id, so only one that is harmless on any file system becomes a name. */
function photoFile(id: string): string {
  const isPlain = /^(?!(con|prn|aux|nul|com\d|lpt\d)$)[a-z\d][a-z\d_-]{0,63}$/.test(id);
  return `photos/${isPlain ? id : `_${digest(id).slice(0, 32)}`}.jpg`;
}

function logEntry(row: ChangeLogRow): LogEntry {
  return {
    at: new Date(row.stamp).toISOString(),
    userId: row.user_id,
    entity: row.entity,
    entityId: row.entity_id,
    op: row.op,
    status: JSON.parse(row.outcome).status,
    payload: JSON.parse(row.payload ?? 'null'),
  };
}

export async function wholeAudit(db: Db, auditId: string): Promise<WholeAudit> {
  const audit = await requireAudit(db, auditId);
  const wording = await wordingFor(db, audit.orgId);
  const checklist = await pinnedChecklist(db, audit);
  const answers = await recordsWhere(db, 'answer', { auditId });
  const findings = (await recordsWhere(db, 'finding', { auditId })).sort(byFindingNumber);
  const inspections = await recordsWhere(db, 'inspection', { auditId });
  const lateEntries = await recordsWhere(db, 'lateEntry', { auditId });
  const log = (await logOfAudit(db, auditId)).map(logEntry);

  const citedIds = [...itemsOf(checklist), ...findings]
    .flatMap(({ citations }) => citations)
    .flatMap(({ regulationId }) => regulationId ?? []);
  const regulations: Regulation[][] = [];
  for (const edition of audit.editions)
    regulations.push(await regulationsOf(db, edition, citedIds));

  const received = new Set(await photoIdsOf(db, auditId));
  const named = [
    ...answers,
    ...findings,
    ...inspections,
    ...lateEntries.map((late) => late.record),
  ];
  const photoIds = new Set([...named.flatMap((record) => record?.photoIds ?? []), ...received]);
  const userIds = new Set([
    audit.leadUserId,
    ...audit.teamUserIds,
    ...log.map(({ userId }) => userId),
    ...lateEntries.map(({ authorId }) => authorId),
  ]);

  return {
    audit,
    people: [...wording.accounts.values()]
      .filter(({ id }) => userIds.has(id))
      .map(({ id, email, displayName }) => ({ id, email, displayName })),
    checklist,
    regulations: regulations.flat(),
    answers,
    findings: exportedFindings(wording, audit, checklist, findings),
    inspections: inspections.sort((a, b) => a.at.localeCompare(b.at)),
    lateEntries,
    photos: [...photoIds].map((id) => ({ id, file: received.has(id) ? photoFile(id) : null })),
    log,
  };
}
