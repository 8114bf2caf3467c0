import { Refusal, type Citation, type Finding, type FindingPayload } from '@audit/contracts';

import { clampedTime } from './lastWriter.ts';
import { photoFieldsOf } from './photoFields.ts';
import { findingErrors, refuseErrors } from './validation.ts';

/** What an auditor writes. A change to any of these returns a reviewed finding to draft. */
export const FINDING_CONTENT = [
  'title',
  'level',
  'itemIds',
  'citations',
  'regulationId',
  'requirement',
  'evidence',
  'description',
  'categoryId',
  'departmentId',
  'locationId',
  'proposedDue',
  'correctedOnSpot',
  'repeat',
  'photoIds',
  'photoNotes',
] as const;
export type FindingContentField = (typeof FINDING_CONTENT)[number];

export function changedFindingFields(a: Finding, b: Finding): FindingContentField[] {
  return FINDING_CONTENT.filter((field) => JSON.stringify(a[field]) !== JSON.stringify(b[field]));
}

export function isSubmitted(finding: Pick<Finding, 'state'>): boolean {
  return finding.state === 'submitted' || finding.state === 'in_workflow';
}

export type FindingEdit = Readonly<{
  id: string;
  payload: FindingPayload;
  current: Finding | null;
  userId: string;
  /** Why this user may not review, or null if they may. */
  reviewRefusal: Refusal | null;
  now: string;
}>;

/** The finding after an edit, at the rev it had. Fields that this project adds default to `current`. */
export function findingAfterEdit(edit: FindingEdit): Finding {
  const { id, payload, current, userId, now } = edit;
  if (current && isSubmitted(current)) {
    throw new Refusal('audit_submitted', 'A submitted finding cannot change.');
  }
  const added = { ...current, ...payload };
  const itemIds = itemsAfterEdit(payload, current);
  const citations = citationsAfterEdit(payload, current);
  const finding: Finding = {
    id,
    auditId: payload.auditId,
    number: current?.number ?? payload.number ?? '',
    itemId: itemIds[0] ?? null,
    itemIds,
    title: payload.title.trim(),
    requirement: added.requirement ?? '',
    evidence: added.evidence ?? '',
    description: payload.description ?? '',
    level: payload.level ?? null,
    regulationId: citations[0] ? citations[0].regulationId : payload.regulationId || null,
    citations,
    categoryId: payload.categoryId || null,
    departmentId: payload.departmentId || null,
    locationId: added.locationId || null,
    proposedDue: payload.proposedDue ?? null,
    correctedOnSpot: added.correctedOnSpot ?? false,
    repeat: added.repeat ?? false,
    ...photoFieldsOf({ photoIds: payload.photoIds, photoNotes: added.photoNotes }),
    state: 'draft',
    serverWorkflowId: null,
    authorId: current?.authorId ?? userId,
    updatedAt: clampedTime(payload.updatedAt ?? now, now),
    rev: current?.rev ?? 0,
  };
  refuseErrors(findingErrors(finding));
  return { ...finding, state: stateAfterEdit(finding, edit) };
}

// A client that knows only `itemId` and `regulationId` leaves their lists out, or sends them back as
// it got them. Its one field then decides.

function isUntouched(sent: unknown, stored: unknown): boolean {
  return sent === undefined || JSON.stringify(sent) === JSON.stringify(stored);
}

function itemsAfterEdit({ itemId, itemIds }: FindingPayload, current: Finding | null): string[] {
  const isFirstReplaced =
    isUntouched(itemIds, current?.itemIds) && (itemId !== undefined || !itemIds);
  const others = isFirstReplaced ? current?.itemIds.slice(1) : itemIds;
  return [...new Set([...(itemId ? [itemId] : []), ...(others ?? [])])];
}

function citationsAfterEdit(payload: FindingPayload, current: Finding | null): Citation[] {
  const sent = payload.citations?.map(citationFields);
  const stored = current?.citations.map(citationFields) ?? [];
  if (sent && (payload.regulationId === undefined || !isUntouched(sent, stored))) return sent;
  return (payload.regulationId || null) === current?.regulationId ? stored : [];
}

function citationFields({ standardId, regulationId, paragraph, reference }: Citation): Citation {
  return { standardId, regulationId, paragraph, reference };
}

function stateAfterEdit(edited: Finding, edit: FindingEdit): Finding['state'] {
  const { payload, current, reviewRefusal } = edit;
  if (payload.state !== 'reviewed') return 'draft';
  if (!reviewRefusal) return 'reviewed';
  // A teammate's payload may only carry along a review that the lead gave to this same content.
  if (current?.state !== 'reviewed') throw reviewRefusal;
  return changedFindingFields(current, edited).length === 0 ? 'reviewed' : 'draft';
}

export function deleteRefusal(finding: Pick<Finding, 'state'>): Refusal | null {
  if (finding.state === 'draft') return null;
  return isSubmitted(finding)
    ? new Refusal('audit_submitted', 'A submitted finding cannot be deleted.')
    : new Refusal('invalid', 'Only a draft can be deleted.');
}

/** Who last wrote a record, and the last rev that anyone else wrote. */
export type WriteTrail = Readonly<{ rev: number; writer: string; otherWriterRev: number }>;

/** A conflict needs another writer since `baseRev`, so a device never conflicts with itself. */
export function conflicts(trail: WriteTrail, writer: string, baseRev: number): boolean {
  return (trail.writer === writer ? trail.otherWriterRev : trail.rev) > baseRev;
}

export function trailAfterWrite(trail: WriteTrail | null, writer: string): WriteTrail {
  if (!trail) return { rev: 1, writer, otherWriterRev: 0 };
  const otherWriterRev = trail.writer === writer ? trail.otherWriterRev : trail.rev;
  return { rev: trail.rev + 1, writer, otherWriterRev };
}

/** A for the first device, then B to Z, AA and so on. */
export function deviceLetter(index: number): string {
  const letter = String.fromCharCode(65 + (index % 26));
  return index < 26 ? letter : deviceLetter(Math.floor(index / 26) - 1) + letter;
}

export function splitFindingNumber(number: string): Readonly<{ letter: string; count: number }> {
  const letter = number.replace(/\d+$/, '');
  return { letter, count: Number(number.slice(letter.length)) };
}

/** A2 before A10 before B1. */
export function byFindingNumber(a: Pick<Finding, 'number'>, b: Pick<Finding, 'number'>): number {
  const [left, right] = [splitFindingNumber(a.number), splitFindingNumber(b.number)];
  if (left.letter === right.letter) return left.count - right.count;
  return left.letter.length - right.letter.length || (left.letter < right.letter ? -1 : 1);
}
