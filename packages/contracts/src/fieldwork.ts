import * as Type from 'typebox/type';

import { Citation } from './content.ts';
import { Count, Day, Id, Nullable, Timestamp } from './primitives.ts';
import { Level } from './standards.ts';

// Text lengths are rules of the domain package, which words them for the form and the server alike.

export const PhotoNote = Type.Object({ id: Id, takenAt: Timestamp, caption: Type.String() });
export type PhotoNote = Type.Static<typeof PhotoNote>;

const photoFields = {
  photoIds: Type.Array(Id),
  /** Left out when there are none. */
  photoNotes: Type.Optional(Type.Array(PhotoNote)),
};

export const ANSWER_RESULTS = ['compliant', 'non_compliant', 'observation', 'na'] as const;
export const AnswerResult = Type.Enum([...ANSWER_RESULTS]);
export type AnswerResult = Type.Static<typeof AnswerResult>;

const answerFields = {
  /** Null is unanswered: a first answer was undone, or a comment came first. */
  result: Nullable(AnswerResult),
  comment: Type.String(),
  ...photoFields,
  authorId: Id,
  updatedAt: Timestamp,
  rev: Count,
};

export const AnswerVersion = Type.Object({ ...answerFields, writer: Type.String() });
export type AnswerVersion = Type.Static<typeof AnswerVersion>;

export const Answer = Type.Object({
  /** `<auditId>:<itemId>`, so two auditors cannot make two answers. */
  id: Id,
  auditId: Id,
  itemId: Id,
  ...answerFields,
  /** Versions made without sight of each other, the winner first. Left out when there is one. */
  concurrent: Type.Optional(Type.Array(AnswerVersion)),
  /** The latest versions that were replaced, newest first. The server's log has them all. */
  history: Type.Optional(Type.Array(AnswerVersion)),
});
export type Answer = Type.Static<typeof Answer>;

export const FINDING_STATES = ['draft', 'reviewed', 'submitted', 'in_workflow'] as const;

export const Finding = Type.Object({
  id: Id,
  auditId: Id,
  /** The device's letter and a count, such as A1. It never changes. */
  number: Type.String({ maxLength: 12 }),
  /** The first of `itemIds`. */
  itemId: Nullable(Id),
  itemIds: Type.Array(Id),
  title: Type.String(),
  /** The cited text, as it read when it was cited. */
  requirement: Type.String(),
  evidence: Type.String(),
  /** The statement of the non-conformity. */
  description: Type.String(),
  level: Nullable(Level),
  /** That of the first citation. */
  regulationId: Nullable(Id),
  citations: Type.Array(Citation),
  categoryId: Nullable(Id),
  departmentId: Nullable(Id),
  locationId: Nullable(Id),
  proposedDue: Nullable(Day),
  correctedOnSpot: Type.Boolean(),
  /** Its item also had a finding in the last audit of this checklist and site. */
  repeat: Type.Boolean(),
  ...photoFields,
  state: Type.Enum([...FINDING_STATES]),
  serverWorkflowId: Nullable(Id),
  authorId: Id,
  updatedAt: Timestamp,
  rev: Count,
});
export type Finding = Type.Static<typeof Finding>;

export const INSPECTION_KINDS = ['inspection', 'observation'] as const;
export const INSPECTION_RESULTS = ['satisfactory', 'unsatisfactory', 'note'] as const;

export const Inspection = Type.Object({
  id: Id,
  auditId: Id,
  subject: Type.String(),
  kind: Type.Enum([...INSPECTION_KINDS]),
  at: Timestamp,
  result: Type.Enum([...INSPECTION_RESULTS]),
  notes: Type.String(),
  ...photoFields,
  authorId: Id,
  updatedAt: Timestamp,
  rev: Count,
});
export type Inspection = Type.Static<typeof Inspection>;

export const Tombstone = Type.Object({ id: Id, rev: Count, deleted: Type.Literal(true) });
export type Tombstone = Type.Static<typeof Tombstone>;

/** Work that came after the submit, or from someone taken off the team. Only the lead pulls it. */
export const LateEntry = Type.Object({
  id: Id,
  auditId: Id,
  authorId: Id,
  entity: Type.Enum(['answer', 'finding', 'inspection']),
  entityId: Id,
  op: Type.Enum(['upsert', 'delete']),
  /** The record as it was sent; null for a delete. */
  record: Type.Union([Answer, Finding, Inspection, Type.Null()]),
  receivedAt: Timestamp,
  rev: Count,
});
export type LateEntry = Type.Static<typeof LateEntry>;

export const Workflow = Type.Object({
  id: Id,
  findingId: Id,
  auditId: Id,
  orgId: Id,
  state: Type.Literal('open'),
  departmentId: Nullable(Id),
  dueDate: Nullable(Day),
  openedAt: Timestamp,
  /** The finding as it was submitted. */
  finding: Finding,
});
export type Workflow = Type.Static<typeof Workflow>;
