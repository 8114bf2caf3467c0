import * as Type from 'typebox/type';

import { Edition } from './content.ts';
import { Count, Day, Id, Nullable, Timestamp } from './primitives.ts';

export const AUDIT_STATES = ['assigned', 'in_progress', 'closed', 'submitted'] as const;

/** What the server has that is newer than the audit's pinned checklist and editions. */
export const DriftNotice = Type.Object({
  checklistVersion: Count,
  /** Item numbers. */
  added: Type.Array(Type.String()),
  removed: Type.Array(Type.String()),
  reworded: Type.Array(Type.String()),
  newerEditions: Type.Array(Type.Object({ name: Type.String(), label: Type.String() })),
  /** References of the cited regulations whose text has changed. */
  amended: Type.Array(Type.String()),
});
export type DriftNotice = Type.Static<typeof DriftNotice>;

export const Audit = Type.Object({
  id: Id,
  orgId: Id,
  title: Type.String(),
  scope: Type.String(),
  site: Type.String(),
  plannedDate: Day,
  checklistId: Id,
  checklistVersion: Count,
  itemCount: Count,
  checklistBytes: Count,
  /** The checklist's own standard first, then the others that its items cite. */
  standardIds: Type.Array(Id),
  editions: Type.Array(Edition),
  /** Someone has fetched the package, which pinned the checklist version and the editions. */
  downloaded: Type.Boolean(),
  drift: Nullable(DriftNotice),
  leadUserId: Id,
  /** Without the lead. */
  teamUserIds: Type.Array(Id),
  state: Type.Enum([...AUDIT_STATES]),
  closedAt: Nullable(Timestamp),
  /** The auditee's representative at the closing meeting, or empty. */
  representative: Type.String(),
  submittedAt: Nullable(Timestamp),
  updatedAt: Timestamp,
  rev: Count,
});
export type Audit = Type.Static<typeof Audit>;
