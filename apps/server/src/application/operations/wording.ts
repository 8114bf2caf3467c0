import type { Audit, Checklist, ChecklistItem, Finding, Standard } from '@audit/contracts';
import { itemsOf, levelWord, wordingStandard } from '@audit/domain';

import { findChecklist } from '../../db/repositories/content.ts';
import { allAccounts, type AccountListing } from '../../db/repositories/listings.ts';
import type { Db } from '../../db/tables.ts';
import { standardsFor } from '../setup/content.ts';
import { listTaxonomy, type PlacedNode } from './taxonomy.ts';

/** What turns one organisation's ids into words that a reader of an export can use. */
export type Wording = Readonly<{
  standards: readonly Standard[];
  taxonomy: ReadonlyMap<string, PlacedNode>;
  accounts: ReadonlyMap<string, AccountListing>;
}>;

export type ExportedFinding = Finding &
  Readonly<{
    workflowId: string | null;
    levelWord: string;
    category: string;
    department: string;
    location: string;
    author: string;
    /** Each item's number and question. */
    items: string[];
    auditTitle: string;
    site: string;
    auditDate: string;
    submittedAt: string | null;
  }>;

export async function wordingFor(db: Db, orgId: string): Promise<Wording> {
  return {
    standards: await standardsFor(db, orgId),
    taxonomy: new Map((await listTaxonomy({ db }, orgId)).map((node) => [node.id, node])),
    accounts: new Map((await allAccounts(db)).map((account) => [account.id, account])),
  };
}

/** With its question, since a spreadsheet would read a bare 1.10 as the number 1.1. */
export function itemLabel({ number, question }: ChecklistItem): string {
  return `${number} ${question}`.trim();
}

export async function pinnedChecklist(db: Db, audit: Audit): Promise<Checklist> {
  const stored = await findChecklist(db, audit.checklistId, audit.checklistVersion);
  if (!stored) throw new Error(`The checklist of audit ${audit.id} is not stored.`);
  return stored.checklist;
}

export function exportedFindings(
  wording: Wording,
  audit: Audit,
  checklist: Checklist,
  findings: readonly Finding[],
): ExportedFinding[] {
  const items = new Map(itemsOf(checklist).map((item) => [item.id, itemLabel(item)]));
  const labelOf = (id: string | null): string => wording.taxonomy.get(id ?? '')?.label ?? '';
  return findings.map((finding) => {
    const standard = wordingStandard(wording.standards, finding.citations);
    return {
      ...finding,
      workflowId: finding.serverWorkflowId,
      levelWord: finding.level ? levelWord(standard, finding.level) : '',
      category: labelOf(finding.categoryId),
      department: labelOf(finding.departmentId),
      location: labelOf(finding.locationId),
      author: wording.accounts.get(finding.authorId)?.displayName ?? finding.authorId,
      items: finding.itemIds.map((id) => items.get(id) ?? id),
      auditTitle: audit.title,
      site: audit.site,
      auditDate: audit.plannedDate,
      submittedAt: audit.submittedAt,
    };
  });
}
