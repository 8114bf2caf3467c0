import type { Reader } from '../workspace.ts';
import { auditFindings, type AuditFindings } from './auditFindings.ts';
import { findingDrafts, type FindingDraft } from './findingDraft.ts';

export type FindingsView = AuditFindings &
  Readonly<{
    /** Every finding with unsaved typing, saved before or not. */
    unsavedIds: ReadonlySet<string>;
    neverSaved: readonly FindingDraft[];
  }>;

export async function findingsWithDrafts(
  db: Reader,
  auditId: string,
  today: string,
): Promise<FindingsView> {
  const view = await auditFindings(db, auditId, today);
  const drafts = await findingDrafts(db, auditId);
  const savedIds = new Set(view.findings.map(({ finding }) => finding.id));
  return {
    ...view,
    unsavedIds: new Set(drafts.map(({ id }) => id)),
    neverSaved: drafts.filter(({ id }) => !savedIds.has(id)),
  };
}
