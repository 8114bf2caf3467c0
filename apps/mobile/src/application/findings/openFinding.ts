import {
  answerId,
  Refusal,
  type Citation,
  type EarlierFinding,
  type Finding,
  type Level,
} from '@audit/contracts';
import {
  localDay,
  photoFieldsOf,
  proposedDueDay,
  proposedTitle,
  splitRequirement,
  type CitedText,
} from '@audit/domain';

import { checklistItem } from '../../db/repositories/checklist.ts';
import { downloadOf, earlierFindingsOf } from '../../db/repositories/downloads.ts';
import { getSetting } from '../../db/repositories/settings.ts';
import { shownRecord } from '../../db/repositories/shown.ts';
import { auditAccess } from '../fieldwork/access.ts';
import { citedText } from '../library/citedText.ts';
import { standardsOf } from '../standards.ts';
import type { Reader } from '../workspace.ts';
import { auditFindings, standardsInForce, type AuditFindings } from './auditFindings.ts';
import {
  findingDrafts,
  withProposedDue,
  type FindingDraft,
  type FindingInput,
} from './findingDraft.ts';
import { recentChoices } from './taxonomy.ts';

export type FindingStart = Readonly<{
  auditId: string;
  findingId?: string;
  itemId?: string;
  inspectionId?: string;
  level?: Level;
  citation?: Citation;
}>;

export type OpenedFinding = Readonly<{ draft: FindingDraft; resumed: boolean }>;

async function withTexts(
  db: Reader,
  auditId: string,
  citations: readonly Citation[],
): Promise<CitedText[]> {
  const cited: CitedText[] = [];
  for (const citation of citations) {
    cited.push({ citation, text: await citedText(db, auditId, citation) });
  }
  return cited;
}

async function inputOf(db: Reader, finding: Finding): Promise<FindingInput> {
  const { id, auditId, number, itemId, regulationId, citations, requirement, ...rest } = finding;
  const { state, serverWorkflowId, authorId, updatedAt, rev, ...written } = rest;
  const texts = await withTexts(db, auditId, citations);
  const { cited, own } = splitRequirement(requirement, texts);
  return { ...written, cited, ownRequirement: own, dueIsProposed: false, originId: null };
}

async function fromItem(
  db: Reader,
  auditId: string,
  itemId: string,
  asked?: Level,
): Promise<Partial<FindingInput>> {
  const item = await checklistItem(db, auditId, itemId);
  if (!item) throw new Refusal('not_found', 'Download the audit before raising a finding.');
  const answer = (await shownRecord(db, 'answer', answerId(auditId, itemId)))?.record;
  const level = asked ?? (answer?.result === 'observation' ? 'observation' : 'level2');
  return {
    title: proposedTitle(item.question, level),
    level,
    itemIds: [itemId],
    cited: await withTexts(db, auditId, item.citations),
    evidence: answer?.comment ?? '',
    ...photoFieldsOf(answer ?? {}),
    repeat: (await earlierFindingsOf(db, auditId)).some((earlier) => earlier.itemId === itemId),
  };
}

async function prefilled(db: Reader, start: FindingStart): Promise<Partial<FindingInput>> {
  const { auditId, itemId, inspectionId, citation } = start;
  if (itemId) return fromItem(db, auditId, itemId, start.level);
  if (citation) return { cited: await withTexts(db, auditId, [citation]) };
  const inspection = inspectionId && (await shownRecord(db, 'inspection', inspectionId))?.record;
  if (!inspection) return {};
  const title = proposedTitle(inspection.subject, start.level ?? 'level2');
  return { title, evidence: inspection.notes, ...photoFieldsOf(inspection) };
}

/** What the editor opens on: unsaved work if there is any, or the finding, or a prefilled new one. */
export async function openFinding(
  watching: Reader,
  start: FindingStart,
  { newId, today }: Readonly<{ newId: string; today: string }>,
): Promise<OpenedFinding> {
  // From here on the form owns its content, so its own keystrokes are no reason to read again.
  const db = { ...watching, watch() {} };
  // A restore is one: the rev that the form opened on may then name someone else's version.
  await getSetting(watching, 'epoch');
  const { auditId, findingId, level = 'level2' } = start;
  const originId = start.itemId ?? start.inspectionId ?? null;
  const unsaved = (await findingDrafts(db, auditId)).find(({ id, body }) =>
    findingId ? id === findingId : originId !== null && body.originId === originId,
  );
  if (unsaved) return { draft: unsaved, resumed: true };

  const { audit } = await auditAccess(db, auditId);
  const standards = await standardsOf(db, audit.orgId);
  const place = { auditId, entity: 'finding' } as const;
  if (findingId) {
    const finding = (await shownRecord(db, 'finding', findingId))?.record;
    if (!finding) throw new Refusal('not_found', 'This finding was deleted.');
    const inForce = standardsInForce(standards, audit, finding.citations);
    const savedOn = localDay(Date.parse(finding.updatedAt));
    const dueIsProposed = finding.proposedDue === proposedDueDay(finding.level, inForce, savedOn);
    const body = { ...(await inputOf(db, finding)), dueIsProposed };
    return { draft: { ...place, id: findingId, seenRev: finding.rev, body }, resumed: false };
  }

  const input: FindingInput = {
    title: '',
    level,
    itemIds: [],
    cited: [],
    ownRequirement: '',
    evidence: '',
    description: '',
    photoIds: [],
    correctedOnSpot: false,
    repeat: false,
    categoryId: null,
    departmentId: null,
    locationId: null,
    proposedDue: null,
    dueIsProposed: true,
    originId,
    ...(await prefilled(db, start)),
  };
  const citations = input.cited.map(({ citation }) => citation);
  const body = withProposedDue(input, standardsInForce(standards, audit, citations), today);
  return { draft: { ...place, id: newId, seenRev: 0, body }, resumed: false };
}

export type EditorContext = AuditFindings &
  Readonly<{
    recentIds: readonly string[];
    earlier: readonly EarlierFinding[];
    isDownloaded: boolean;
  }>;

/** What stands around the editor's fields, and may change while it is open. */
export async function editorContext(
  db: Reader,
  auditId: string,
  today: string,
): Promise<EditorContext> {
  return {
    ...(await auditFindings(db, auditId, today)),
    recentIds: await recentChoices(db),
    earlier: await earlierFindingsOf(db, auditId),
    isDownloaded: (await downloadOf(db, auditId)) !== null,
  };
}
