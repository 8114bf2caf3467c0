import type { EarlierFinding, Finding, Standard } from '@audit/contracts';
import { byFindingNumber } from '@audit/domain';

import { earlierFindingsOf } from '../../db/repositories/downloads.ts';
import { serverCopy } from '../../db/repositories/records.ts';
import { shownRecords } from '../../db/repositories/shown.ts';
import { namesIn, type NameOf } from '../people.ts';
import { standardsOf } from '../standards.ts';
import type { Reader } from '../workspace.ts';

/** What stands beside the items. No answer changes any of it. */
export type ChecklistNotes = Readonly<{
  findings: ReadonlyMap<string, readonly Finding[]>;
  earlier: ReadonlyMap<string, readonly EarlierFinding[]>;
  nameOf: NameOf;
  standards: readonly Standard[];
}>;

function byItem<Entry>(
  entries: readonly Entry[],
  itemIdsOf: (entry: Entry) => readonly string[],
): Map<string, Entry[]> {
  const groups = new Map<string, Entry[]>();
  for (const entry of entries) {
    for (const id of itemIdsOf(entry)) groups.set(id, [...(groups.get(id) ?? []), entry]);
  }
  return groups;
}

export async function checklistNotes(db: Reader, auditId: string): Promise<ChecklistNotes> {
  const orgId = (await serverCopy(db, 'audit', auditId)).record?.orgId ?? '';
  const findings = (await shownRecords(db, 'finding', auditId)).map(({ record }) => record);
  const nameOf = await namesIn(db, orgId);
  return {
    findings: byItem(findings.sort(byFindingNumber), ({ itemIds }) => itemIds),
    earlier: byItem(await earlierFindingsOf(db, auditId), ({ itemId }) => [itemId]),
    nameOf: (userId) => (userId === db.userId ? 'You' : nameOf(userId)),
    standards: await standardsOf(db, orgId),
  };
}
