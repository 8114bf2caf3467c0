import type { Inspection } from '@audit/contracts';
import type { SyncState } from '@audit/domain';

import { serverNow } from '../db/repositories/settings.ts';
import { shownRecord, shownRecords } from '../db/repositories/shown.ts';
import { auditAccess } from './fieldwork/access.ts';
import { draftsOf, type Draft } from './fieldwork/drafts.ts';
import type { InspectionContent } from './fieldwork/inspections.ts';
import type { Reader } from './workspace.ts';

/** `unsaved`: there is typing for it that was never saved. `sync` is null until its first save. */
export type ListedInspection = InspectionContent &
  Pick<Inspection, 'id'> &
  Readonly<{ sync: SyncState | null; unsaved: boolean }>;

export type InspectionList = Readonly<{
  /** The latest first. */
  inspections: readonly ListedInspection[];
  refusal: string | null;
}>;

export async function inspectionList(db: Reader, auditId: string): Promise<InspectionList> {
  const { refusal } = await auditAccess(db, auditId);
  const listed = new Map<string, ListedInspection>();
  for (const { record, sync } of await shownRecords(db, 'inspection', auditId)) {
    listed.set(record.id, { ...record, sync, unsaved: false });
  }
  for (const { id, body } of await draftsOf<InspectionContent>(db, 'inspection', auditId)) {
    listed.set(id, { ...body, id, sync: null, ...listed.get(id), unsaved: true });
  }
  return {
    inspections: [...listed.values()].sort((a, b) => b.at.localeCompare(a.at)),
    refusal: refusal('inspect')?.message ?? null,
  };
}

export type OpenedInspection = Readonly<{
  draft: Draft<InspectionContent>;
  resumed: boolean;
  isSaved: boolean;
  refusal: string | null;
  mayRaiseFinding: boolean;
}>;

/** What the form starts with: unsaved typing, or the record, or a blank one dated now. */
export async function openInspection(
  db: Reader,
  auditId: string,
  id: string,
  deviceNow: number,
): Promise<OpenedInspection> {
  const { refusal } = await auditAccess(db, auditId);
  const kept = (await draftsOf<InspectionContent>(db, 'inspection', auditId)).find(
    (draft) => draft.id === id,
  );
  const record = (await shownRecord(db, 'inspection', id))?.record;
  const at = new Date(await serverNow(db, deviceNow)).toISOString();
  const body = record ?? {
    subject: '',
    kind: 'inspection',
    at,
    result: 'satisfactory',
    notes: '',
    photoIds: [],
  };
  return {
    draft: kept ?? { id, auditId, entity: 'inspection', seenRev: record?.rev ?? 0, body },
    resumed: kept !== undefined,
    isSaved: record !== undefined,
    refusal: refusal('inspect')?.message ?? null,
    mayRaiseFinding: refusal('raise') === null,
  };
}
