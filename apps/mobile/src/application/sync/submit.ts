import type { SubmitReply, SubmitRequest } from '@audit/contracts';

import { putRecords, serverCopies } from '../../db/repositories/records.ts';
import { getSetting } from '../../db/repositories/settings.ts';
import type { Writer } from '../../db/store.ts';
import { steadyEpoch } from '../../sync/restore.ts';
import { auditAccess, requireAccess } from '../fieldwork/access.ts';
import type { Reader, Workspace } from '../workspace.ts';
import { refuseUnsent } from './unsentWork.ts';

/** The cursor that stands for what the user is looking at. Read it together with what they see. */
export async function seenCursor(db: Reader, auditId: string): Promise<string | undefined> {
  const { audit } = await auditAccess(db, auditId);
  return (await getSetting(db, 'cursors'))[audit.orgId];
}

/** Sends everything, held photos too, so that the user confirms what the server really has. */
export async function syncForSubmit(workspace: Workspace, auditId: string): Promise<void> {
  const failure = await workspace.engine.sync({ heldPhotosToo: true });
  if (failure) throw failure;
  await workspace.store.read((db) => refuseUnsent(db, auditId));
}

/** Shows the receipt at once. The next pull brings the same records at their new revs. */
async function applyReceipt(db: Writer, auditId: string, receipt: SubmitReply): Promise<void> {
  const workflowIds = new Map(receipt.findings.map((entry) => [entry.id, entry.serverWorkflowId]));
  const findings = (await serverCopies(db, 'finding', auditId)).flatMap((finding) => {
    const serverWorkflowId = workflowIds.get(finding.id);
    return serverWorkflowId
      ? [{ ...finding, state: 'in_workflow' as const, serverWorkflowId }]
      : [];
  });
  await putRecords(db, 'finding', findings);
  const { audit } = await auditAccess(db, auditId);
  await putRecords(db, 'audit', [{ ...audit, state: 'submitted' }]);
}

/** Safe to repeat after a cut at any point: the server answers with the same workflows. */
export async function submitAudit(
  workspace: Workspace,
  auditId: string,
  request: SubmitRequest,
): Promise<SubmitReply> {
  const { store, link, engine } = workspace;
  await store.read(async (db) => {
    if ((await auditAccess(db, auditId)).audit.state === 'submitted') return;
    await requireAccess(db, auditId, 'submit');
    await refuseUnsent(db, auditId);
  });
  const epoch = await store.read(steadyEpoch);
  const receipt = await link.submit(auditId, { ...request, epoch });
  await store.write(async (db) => {
    await steadyEpoch(db, epoch);
    await applyReceipt(db, auditId, receipt);
  });
  void engine.sync();
  return receipt;
}
