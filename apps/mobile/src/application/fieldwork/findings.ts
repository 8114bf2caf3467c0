import { Refusal, type Finding } from '@audit/contracts';
import {
  changedFindingFields,
  deleteRefusal,
  findingAfterEdit,
  splitFindingNumber,
  type FindingContentField,
} from '@audit/domain';

import { downloadOf } from '../../db/repositories/downloads.ts';
import { draftsOf, putDraft, removeDraft } from '../../db/repositories/drafts.ts';
import { enqueue } from '../../db/repositories/queue.ts';
import { getSetting, putSettings } from '../../db/repositories/settings.ts';
import { shownRecord, shownRecords } from '../../db/repositories/shown.ts';
import type { Writer } from '../../db/store.ts';
import { rememberChoices } from '../findings/taxonomy.ts';
import type { Reader, Workspace } from '../workspace.ts';
import { requireAccess } from './access.ts';
import { queueRecord, releasePhotos, timeOfEdit } from './queueing.ts';

export type FindingContent = Omit<Pick<Finding, FindingContentField>, 'regulationId'>;

export type FindingForm = Readonly<{
  /** Made when the form opens, so that a double tap makes one finding. */
  id: string;
  auditId: string;
  content: FindingContent;
  /** The rev that the form opened on; 0 for a new finding. */
  seenRev: number;
}>;

function labelOf({ number, title }: Finding): string {
  return `Finding ${number}: ${title}`;
}

/** The count is kept apart from the findings, so a deleted finding's number is not given again. */
async function takeNumber(db: Writer, auditId: string): Promise<string> {
  const download = await downloadOf(db, auditId);
  if (!download) throw new Refusal('not_found', 'Download the audit before raising a finding.');
  const counts = await getSetting(db, 'findingCounts');
  const used = (await shownRecords(db, 'finding', auditId))
    .map(({ record }) => splitFindingNumber(record.number))
    .flatMap(({ letter, count }) => (letter === download.deviceLetter ? [count] : []));
  const count = Math.max(counts[auditId] ?? 0, ...used) + 1;
  await putSettings(db, { findingCounts: { ...counts, [auditId]: count } });
  return `${download.deviceLetter}${count}`;
}

async function existing(db: Reader, id: string): Promise<Finding> {
  const shown = await shownRecord(db, 'finding', id);
  if (!shown) throw new Refusal('not_found', 'This finding was deleted.');
  return shown.record;
}

async function queueContent(workspace: Workspace, db: Writer, form: FindingForm): Promise<Finding> {
  const { id, auditId, content, seenRev } = form;
  const access = await requireAccess(db, auditId, 'raise');
  const before = (await shownRecord(db, 'finding', id))?.record ?? null;
  const updatedAt = await timeOfEdit(workspace, db, before);
  const after = findingAfterEdit({
    id,
    payload: {
      ...content,
      photoNotes: content.photoNotes ?? [],
      auditId,
      itemId: content.itemIds[0],
      number: before?.number ?? (await takeNumber(db, auditId)),
      state: 'draft',
      updatedAt,
    },
    current: before,
    userId: workspace.userId,
    reviewRefusal: access.refusal('review'),
    now: updatedAt,
  });
  if (before && changedFindingFields(before, after).length === 0) return before;
  await queueRecord(workspace, db, 'finding', { before, after, seenRev, label: labelOf(after) });
  return after;
}

/** Stores the finding as a draft. Saving a reviewed finding unchanged leaves it reviewed. */
export function saveFinding(workspace: Workspace, form: FindingForm): Promise<Finding> {
  return workspace.store.write(async (db) => {
    // A restore zeroes the draft's rev, which a form that stayed open does not hear of.
    const draft = (await draftsOf(db, 'finding', form.auditId)).find(({ id }) => id === form.id);
    const seenRev = Math.min(form.seenRev, draft?.seenRev ?? Infinity);
    const finding = await queueContent(workspace, db, { ...form, seenRev });
    await removeDraft(db, form.id);
    await rememberChoices(db, [finding.categoryId, finding.departmentId, finding.locationId]);
    return finding;
  });
}

/** The fields that can be changed from outside the editor. */
type Amendable = Pick<FindingContent, 'itemIds' | 'level' | 'proposedDue' | 'repeat'>;

async function amend(
  workspace: Workspace,
  db: Writer,
  current: Finding,
  change: (fields: Amendable) => Partial<Amendable>,
): Promise<Finding> {
  const { id, auditId, rev: seenRev } = current;
  // Unsaved typing gets the change too, or saving it later would take the change back.
  const draft = (await draftsOf<Amendable>(db, 'finding', auditId)).find((kept) => kept.id === id);
  if (draft) await putDraft(db, { ...draft, body: { ...draft.body, ...change(draft.body) } });
  const content = { ...current, ...change(current) };
  return queueContent(workspace, db, { id, auditId, content, seenRev });
}

/** Changes part of a finding as it stands, such as the items that it covers. */
export function amendFinding(
  workspace: Workspace,
  id: string,
  change: (fields: Amendable) => Partial<Amendable>,
): Promise<Finding> {
  return workspace.store.write(async (db) => amend(workspace, db, await existing(db, id), change));
}

/** Lets a finding cover one more item, in place of the unsaved one that was begun for that item. */
export function linkItem(
  workspace: Workspace,
  link: Readonly<{ findingId: string; itemId: string; repeat: boolean; insteadOfId: string }>,
): Promise<Finding> {
  return workspace.store.write(async (db) => {
    await removeDraft(db, link.insteadOfId);
    return amend(workspace, db, await existing(db, link.findingId), ({ itemIds, repeat }) => ({
      itemIds: [...new Set([...itemIds, link.itemId])],
      repeat: repeat || link.repeat,
    }));
  });
}

export function reviewFinding(workspace: Workspace, id: string, seenRev: number): Promise<void> {
  return workspace.store.write(async (db) => {
    const before = await existing(db, id);
    await requireAccess(db, before.auditId, 'review');
    if (before.state !== 'draft') return;
    const updatedAt = await timeOfEdit(workspace, db, before);
    const after: Finding = { ...before, state: 'reviewed', updatedAt };
    await queueRecord(workspace, db, 'finding', { before, after, seenRev, label: labelOf(after) });
  });
}

export function deleteFinding(workspace: Workspace, id: string): Promise<void> {
  return workspace.store.write(async (db) => {
    const finding = (await shownRecord(db, 'finding', id))?.record;
    if (!finding) return;
    await requireAccess(db, finding.auditId, 'raise');
    const refusal = deleteRefusal(finding);
    if (refusal) throw refusal;
    await enqueue(db, {
      id: workspace.newChangeId(),
      entity: 'finding',
      entityId: id,
      parentId: finding.auditId,
      op: 'delete',
      payload: null,
      baseRev: finding.rev,
      createdAt: await timeOfEdit(workspace, db, finding),
      label: `Deletion of finding ${finding.number}: ${finding.title}`,
    });
    await removeDraft(db, id);
    await releasePhotos(db, finding.auditId, finding.photoIds);
  });
}
