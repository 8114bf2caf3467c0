import {
  editionKey,
  type Audit,
  type AuditPackage,
  type EarlierFinding,
  type PackageQuery,
} from '@audit/contracts';
import { deviceLetter, splitFindingNumber } from '@audit/domain';

import { findChecklist, regulationBodies } from '../../db/repositories/content.ts';
import { insertLetter, lettersOf } from '../../db/repositories/deviceLetters.ts';
import { recordsWhere } from '../../db/repositories/records.ts';
import type { Db } from '../../db/tables.ts';
import { visibleAudit } from '../access.ts';
import { storeAudit } from '../auditRecords.ts';
import { writerOf } from '../digest.ts';
import { change, type Server } from '../server.ts';
import { standardsFor } from '../setup/content.ts';

async function letterFor(db: Db, auditId: string, writer: string): Promise<string> {
  const given = await lettersOf(db, auditId);
  const own = given.find((row) => row.writer === writer);
  if (own) return own.letter;
  // A restore may have lost a letter that a device still uses.
  const inUse = (await recordsWhere(db, 'finding', { auditId })).map(({ number }) =>
    splitFindingNumber(number),
  );
  const taken = new Set([...given, ...inUse].map(({ letter }) => letter));
  let index = 0;
  while (taken.has(deviceLetter(index))) index += 1;
  await insertLetter(db, { audit_id: auditId, writer, letter: deviceLetter(index) });
  return deviceLetter(index);
}

async function earlierFindings(db: Db, audit: Audit): Promise<EarlierFinding[]> {
  const [last] = (await recordsWhere(db, 'audit', { orgIds: [audit.orgId] }))
    .filter(
      ({ id, state, checklistId }) =>
        id !== audit.id && state === 'submitted' && checklistId === audit.checklistId,
    )
    .filter(({ site }) => site.toLowerCase() === audit.site.toLowerCase())
    .sort((a, b) => Date.parse(b.submittedAt ?? '') - Date.parse(a.submittedAt ?? ''));
  if (!last) return [];
  const findings = await recordsWhere(db, 'finding', { auditId: last.id });
  return findings.flatMap(({ itemIds, title, level }) =>
    itemIds.map((itemId) => ({ itemId, title, level, date: last.plannedDate })),
  );
}

/** The first call pins the audit's checklist and editions. The reply is JSON text. */
export async function auditPackage(
  server: Server,
  userId: string,
  auditId: string,
  query: PackageQuery,
): Promise<string> {
  const { db } = server;
  const { orgId } = (await visibleAudit(db, userId, auditId)).audit;
  const { audit, letter } = await change(server, [orgId], async (write) => {
    const current = (await visibleAudit(write.db, userId, auditId)).audit;
    return {
      audit: current.downloaded
        ? current
        : await storeAudit(write, { ...current, downloaded: true }),
      letter: query.deviceId
        ? await letterFor(write.db, auditId, writerOf(userId, query.deviceId))
        : null,
    };
  });
  const stored = await findChecklist(db, audit.checklistId, audit.checklistVersion);
  if (!stored) throw new Error(`The checklist of audit ${auditId} is not stored.`);
  const heading: Omit<AuditPackage, 'regulations'> = {
    audit,
    checklist: stored.checklist,
    standards: (await standardsFor(db, orgId)).filter(({ id }) => audit.standardIds.includes(id)),
    taxonomy: await recordsWhere(db, 'taxonomy', { orgIds: [orgId] }),
    deviceLetter: letter,
    earlierFindings: await earlierFindings(db, audit),
  };
  const held = new Set(query.held?.split(','));
  const regulations: string[][] = [];
  for (const edition of audit.editions) {
    if (!held.has(editionKey(edition))) regulations.push(await regulationBodies(db, edition));
  }
  return `${JSON.stringify(heading).slice(0, -1)},"regulations":[${regulations.flat().join(',')}]}`;
}
