import type { Inspection } from '@audit/contracts';
import { inspectionFromPayload } from '@audit/domain';

import { removeDraft } from '../../db/repositories/drafts.ts';
import { shownRecord } from '../../db/repositories/shown.ts';
import type { Workspace } from '../workspace.ts';
import { requireAccess } from './access.ts';
import { queueRecord, timeOfEdit } from './queueing.ts';

export type InspectionContent = Pick<
  Inspection,
  'subject' | 'kind' | 'at' | 'result' | 'notes' | 'photoIds' | 'photoNotes'
>;

export function saveInspection(
  workspace: Workspace,
  form: Readonly<{ id: string; auditId: string; content: InspectionContent }>,
): Promise<Inspection> {
  return workspace.store.write(async (db) => {
    const { id, auditId, content } = form;
    await requireAccess(db, auditId, 'inspect');
    const before = (await shownRecord(db, 'inspection', id))?.record ?? null;
    const updatedAt = await timeOfEdit(workspace, db, before);
    const payload = { ...content, auditId, updatedAt };
    const after = inspectionFromPayload(id, payload, before?.authorId ?? db.userId, updatedAt);
    const label = `${after.kind === 'inspection' ? 'Inspection' : 'Observation'}: ${after.subject}`;
    await queueRecord(workspace, db, 'inspection', { before, after, label });
    await removeDraft(db, id);
    return after;
  });
}
