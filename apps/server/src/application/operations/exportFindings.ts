import { Refusal } from '@audit/contracts';
import { byFindingNumber, FINDING_STATE_WORDS, referenceList } from '@audit/domain';
import { extname } from 'node:path';

import { workflowsOf } from '../../db/repositories/evidence.ts';
import { recordsWhere } from '../../db/repositories/records.ts';
import type { Db } from '../../db/tables.ts';
import { inSnapshot } from '../../db/transactions.ts';
import type { Server } from '../server.ts';
import { csvText, type Columns } from './csv.ts';
import { jsonText, saveFile } from './files.ts';
import { pinnedChecklist, exportedFindings, wordingFor, type ExportedFinding } from './wording.ts';

const yesOrNo = (value: boolean): string => (value ? 'yes' : 'no');

export const FINDING_COLUMNS: Columns<ExportedFinding> = {
  'Workflow id': (finding) => finding.workflowId,
  Number: (finding) => finding.number,
  Title: (finding) => finding.title,
  Level: (finding) => finding.levelWord,
  Citations: (finding) => referenceList(finding.citations),
  Description: (finding) => finding.description,
  Evidence: (finding) => finding.evidence,
  Requirement: (finding) => finding.requirement,
  Category: (finding) => finding.category,
  Department: (finding) => finding.department,
  Location: (finding) => finding.location,
  'Proposed due': (finding) => finding.proposedDue,
  'Corrected on the spot': (finding) => yesOrNo(finding.correctedOnSpot),
  Repeat: (finding) => yesOrNo(finding.repeat),
  'Checklist items': (finding) => finding.items.join('\n'),
  Photos: (finding) => finding.photoIds.length,
  'Raised by': (finding) => finding.author,
  State: (finding) => FINDING_STATE_WORDS[finding.state],
  Audit: (finding) => finding.auditTitle,
  Site: (finding) => finding.site,
  'Audit date': (finding) => finding.auditDate,
  'Submitted at': (finding) => finding.submittedAt,
  'Level code': (finding) => finding.level,
  'Audit id': (finding) => finding.auditId,
  'Finding id': (finding) => finding.id,
};

async function submittedFindings(db: Db, orgId: string): Promise<ExportedFinding[]> {
  const wording = await wordingFor(db, orgId);
  const findings = (await workflowsOf(db, orgId)).map(({ finding }) => finding);
  const byAudit = Map.groupBy(findings.sort(byFindingNumber), ({ auditId }) => auditId);
  const audits = (await recordsWhere(db, 'audit', { orgIds: [orgId] })).sort((a, b) =>
    (a.submittedAt ?? '').localeCompare(b.submittedAt ?? ''),
  );
  const worded: ExportedFinding[][] = [];
  for (const audit of audits) {
    const own = byAudit.get(audit.id);
    if (own) worded.push(exportedFindings(wording, audit, await pinnedChecklist(db, audit), own));
  }
  return worded.flat();
}

/** In the order of submission, so a later export only adds rows. Returns how many there are. */
export async function exportFindings(server: Server, orgId: string, path: string): Promise<number> {
  const format = extname(path).toLowerCase();
  if (format !== '.csv' && format !== '.json') {
    throw new Refusal('invalid', `--out must end in .csv or .json, which "${path}" does not.`);
  }
  const findings = await inSnapshot(server.db, (db) => submittedFindings(db, orgId));
  await saveFile(path, format === '.csv' ? csvText(FINDING_COLUMNS, findings) : jsonText(findings));
  return findings.length;
}
