import * as Type from 'typebox/type';

import { TaxonomyNode } from './content.ts';
import { Answer, Finding, Inspection } from './fieldwork.ts';
import { Count, Id, Nullable, Timestamp } from './primitives.ts';

export const CHANGE_ENTITIES = ['answer', 'finding', 'inspection', 'taxonomy', 'audit'] as const;
export type ChangeEntity = (typeof CHANGE_ENTITIES)[number];

/** The payload is checked apart, so that a bad one rejects its own change and not the request. */
export const Change = Type.Object({
  id: Id,
  entity: Type.Enum([...CHANGE_ENTITIES]),
  entityId: Id,
  op: Type.Enum(['upsert', 'delete']),
  payload: Type.Optional(Type.Unknown()),
  baseRev: Count,
  createdAt: Type.Optional(Timestamp),
});
export type Change = Type.Static<typeof Change>;

const answer = Answer.properties;
export const AnswerPayload = Type.Object({
  id: Type.Optional(Id),
  auditId: Id,
  itemId: Id,
  result: answer.result,
  comment: Type.Optional(answer.comment),
  photoIds: Type.Optional(answer.photoIds),
  photoNotes: answer.photoNotes,
  updatedAt: Timestamp,
});
export type AnswerPayload = Type.Static<typeof AnswerPayload>;

/** A form that was left blank may send an empty string for null. */
const BlankOrId = Type.Optional(Nullable(Type.Union([Id, Type.Literal('')])));

const finding = Finding.properties;
export const FindingPayload = Type.Object({
  auditId: Id,
  title: finding.title,
  id: Type.Optional(Id),
  number: Type.Optional(finding.number),
  itemId: BlankOrId,
  itemIds: Type.Optional(finding.itemIds),
  requirement: Type.Optional(finding.requirement),
  evidence: Type.Optional(finding.evidence),
  description: Type.Optional(finding.description),
  level: Type.Optional(finding.level),
  regulationId: BlankOrId,
  citations: Type.Optional(finding.citations),
  categoryId: BlankOrId,
  departmentId: BlankOrId,
  locationId: BlankOrId,
  proposedDue: Type.Optional(finding.proposedDue),
  correctedOnSpot: Type.Optional(finding.correctedOnSpot),
  repeat: Type.Optional(finding.repeat),
  photoIds: Type.Optional(finding.photoIds),
  photoNotes: finding.photoNotes,
  state: Type.Optional(finding.state),
  updatedAt: Type.Optional(Timestamp),
});
export type FindingPayload = Type.Static<typeof FindingPayload>;

/** A delete needs no payload. With this one, it leaves a tombstone even for an unknown finding. */
export const DeletePayload = Type.Object({ auditId: Id });

const { authorId: _authorId, rev: _rev, ...inspection } = Inspection.properties;
export const InspectionPayload = Type.Object({
  ...inspection,
  id: Type.Optional(Id),
  notes: Type.Optional(inspection.notes),
  photoIds: Type.Optional(inspection.photoIds),
});
export type InspectionPayload = Type.Static<typeof InspectionPayload>;

export const TaxonomyPayload = Type.Object({
  id: Type.Optional(Id),
  orgId: Id,
  parentId: Type.Optional(Nullable(Id)),
  label: Type.String(),
  kind: TaxonomyNode.properties.kind,
});
export type TaxonomyPayload = Type.Static<typeof TaxonomyPayload>;

export const AuditCommand = Type.Object({
  action: Type.Enum(['close', 'reopen', 'share', 'unshare']),
  /** Whom to share with, or to take off the team. */
  userId: Type.Optional(Id),
  /** For a close. */
  representative: Type.Optional(Type.String()),
  /** When the lead closed, which offline may be days before the server hears of it. */
  at: Type.Optional(Timestamp),
});
export type AuditCommand = Type.Static<typeof AuditCommand>;

/** Ends the id of a refused change in a rescue file: the server would only repeat its refusal. */
export const RESCUED_SUFFIX = '-rescued';

/** A device's unsent work as one file, for when the server is out of reach. */
export const RescueFile = Type.Object({
  format: Type.Literal('audit-rescue/1'),
  userId: Id,
  email: Type.String(),
  deviceId: Id,
  /** The epoch that its revs belong to. */
  epoch: Type.Optional(Id),
  createdAt: Timestamp,
  changes: Type.Array(Change),
  photos: Type.Array(Type.Object({ id: Id, auditId: Id, jpegBase64: Type.String() })),
});
export type RescueFile = Type.Static<typeof RescueFile>;
