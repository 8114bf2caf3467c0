import * as Type from 'typebox/type';

import { Audit } from './audit.ts';
import { Change } from './changes.ts';
import { Checklist, Regulation, TaxonomyNode } from './content.ts';
import { Answer, Finding, Inspection, LateEntry, Tombstone, Workflow } from './fieldwork.ts';
import { Colleague, LastSynced, Organisation, Permission, User } from './people.ts';
import { Count, Day, Id, Nullable, Timestamp } from './primitives.ts';
import { Level, Standard } from './standards.ts';

export const ErrorDetail = Type.Object({ code: Type.String(), message: Type.String() });
export type ErrorDetail = Type.Static<typeof ErrorDetail>;

export const ErrorReply = Type.Object({ error: ErrorDetail });

export const HealthReply = Type.Object({ status: Type.Literal('ok') });

export const SignInRequest = Type.Object({
  email: Type.String({ maxLength: 320 }),
  password: Type.String({ maxLength: 1024 }),
});
export type SignInRequest = Type.Static<typeof SignInRequest>;

export const RefreshRequest = Type.Object({ refreshToken: Type.String({ maxLength: 200 }) });

export const SessionReply = Type.Object({
  sessionToken: Type.String(),
  refreshToken: Type.String(),
  profile: User,
  permissions: Type.Array(Permission),
  organisations: Type.Array(Organisation),
});
export type SessionReply = Type.Static<typeof SessionReply>;

export const PullQuery = Type.Object({
  /** Comma-separated. Absent means all of the user's organisations. */
  orgIds: Type.Optional(Type.String()),
  /** Comma-separated: one for each organisation (empty where there is none yet), or one for all. */
  since: Type.Optional(Type.String()),
  epoch: Type.Optional(Id),
  /** Leaves out what this device itself pushed. */
  deviceId: Type.Optional(Id),
});
export type PullQuery = Type.Static<typeof PullQuery>;

function Listed<Schema extends Type.TSchema>(
  schema: Schema,
): Type.TOptional<Type.TArray<Type.TUnion<[Schema, typeof Tombstone]>>> {
  return Type.Optional(Type.Array(Type.Union([schema, Tombstone])));
}

export const PulledRecords = Type.Object({
  audit: Listed(Audit),
  answer: Listed(Answer),
  finding: Listed(Finding),
  inspection: Listed(Inspection),
  lateEntry: Listed(LateEntry),
  permission: Listed(Permission),
  colleague: Listed(Colleague),
  taxonomy: Listed(TaxonomyNode),
  /** Those that the quality manager added or replaced; the built-in ones ship with the app. */
  standard: Listed(Standard),
});
export type PulledRecords = Type.Static<typeof PulledRecords>;
export type Entity = keyof PulledRecords;
export type RecordOf<Kind extends Entity> = Exclude<
  NonNullable<PulledRecords[Kind]>[number],
  Tombstone
>;

export const PullReply = Type.Object({
  epoch: Id,
  serverTime: Timestamp,
  /** The next `since` of each organisation that was asked for and that the user may still see. */
  cursors: Type.Record(Type.String(), Timestamp),
  more: Type.Boolean(),
  /** Every audit that the user may see in those organisations. */
  auditIds: Type.Array(Id),
  /** Every organisation that the user may see, asked for or not. */
  organisations: Type.Array(Organisation),
  lastSynced: LastSynced,
  records: PulledRecords,
});
export type PullReply = Type.Static<typeof PullReply>;

export const PushRequest = Type.Object({
  deviceId: Id,
  epoch: Type.Optional(Id),
  changes: Type.Array(Change),
});
export type PushRequest = Type.Static<typeof PushRequest>;

export const PushResult = Type.Object({
  id: Id,
  status: Type.Enum(['accepted', 'conflict', 'rejected']),
  code: Type.Enum([200, 403, 409, 422]),
  rev: Type.Optional(Count),
  /** The server's copy, where it differs from what was sent. */
  record: Type.Optional(Type.Union([Answer, Finding, Inspection, TaxonomyNode, Audit, Tombstone])),
  error: Type.Optional(ErrorDetail),
});
export type PushResult = Type.Static<typeof PushResult>;

export const PushReply = Type.Object({ epoch: Id, results: Type.Array(PushResult) });
export type PushReply = Type.Static<typeof PushReply>;

export const PackageQuery = Type.Object({
  deviceId: Type.Optional(Id),
  /** Comma-separated `<documentId>@<version>`: editions whose regulations are left out. */
  held: Type.Optional(Type.String()),
});
export type PackageQuery = Type.Static<typeof PackageQuery>;

/** A finding of the last submitted audit with the same checklist and site. */
export const EarlierFinding = Type.Object({
  itemId: Id,
  title: Type.String(),
  level: Nullable(Level),
  date: Day,
});
export type EarlierFinding = Type.Static<typeof EarlierFinding>;

export const AuditPackage = Type.Object({
  audit: Audit,
  checklist: Checklist,
  standards: Type.Array(Standard),
  /** Each edition's, whole and in its order. */
  regulations: Type.Array(Regulation),
  taxonomy: Type.Array(TaxonomyNode),
  /** This device's letter for finding numbers; null when no device was named. */
  deviceLetter: Nullable(Type.String()),
  earlierFindings: Type.Array(EarlierFinding),
});
export type AuditPackage = Type.Static<typeof AuditPackage>;

export const PhotoQuery = Type.Object({ id: Id, auditId: Id });
export type PhotoQuery = Type.Static<typeof PhotoQuery>;

export const PhotoReply = Type.Object({ remotePath: Type.String() });
export type PhotoReply = Type.Static<typeof PhotoReply>;

export const SubmitRequest = Type.Object({
  /** The cursor that the user confirmed. */
  seen: Type.Optional(Timestamp),
  withoutPhotoIds: Type.Optional(Type.Array(Id)),
  epoch: Type.Optional(Id),
});
export type SubmitRequest = Type.Static<typeof SubmitRequest>;

export const SubmitReply = Type.Object({
  findings: Type.Array(Type.Object({ id: Id, serverWorkflowId: Id })),
});
export type SubmitReply = Type.Static<typeof SubmitReply>;

/** What a submit's `photos_missing` carries beside its error. */
export const MissingPhotos = Type.Object({ photoIds: Type.Array(Id) });

export const WorkflowsQuery = Type.Object({ orgId: Id });

export const WorkflowsReply = Type.Object({ workflows: Type.Array(Workflow) });
export type WorkflowsReply = Type.Static<typeof WorkflowsReply>;
