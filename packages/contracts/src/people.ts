import * as Type from 'typebox/type';

import { Count, Id, Timestamp } from './primitives.ts';

export const ORGANISATION_TYPES = [
  'airline',
  'airport',
  'maintenance',
  'ship_operator',
  'other',
] as const;

export const Organisation = Type.Object({
  id: Id,
  name: Type.String(),
  type: Type.Enum([...ORGANISATION_TYPES]),
});
export type Organisation = Type.Static<typeof Organisation>;

export const User = Type.Object({
  id: Id,
  email: Type.String(),
  displayName: Type.String(),
  roles: Type.Array(Type.String()),
  orgIds: Type.Array(Id),
});
export type User = Type.Static<typeof User>;

export const Permission = Type.Object({
  /** `<orgId>:<userId>` */
  id: Id,
  userId: Id,
  orgId: Id,
  canAnswer: Type.Boolean(),
  canRaiseFindings: Type.Boolean(),
  canClose: Type.Boolean(),
  canSubmit: Type.Boolean(),
  rev: Count,
});
export type Permission = Type.Static<typeof Permission>;

/** A person as others in one organisation see them. It outlives their access, to name their work. */
export const Colleague = Type.Object({
  /** `<orgId>:<userId>` */
  id: Id,
  userId: Id,
  orgId: Id,
  displayName: Type.String(),
  active: Type.Boolean(),
  rev: Count,
});
export type Colleague = Type.Static<typeof Colleague>;

/** When each teammate last synced, by user id. */
export const LastSynced = Type.Record(Type.String(), Timestamp);
export type LastSynced = Type.Static<typeof LastSynced>;
