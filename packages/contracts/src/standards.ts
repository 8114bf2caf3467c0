import * as Type from 'typebox/type';

import { Count, Id, Nullable } from './primitives.ts';

export const LEVELS = ['level1', 'level2', 'observation'] as const;
export const Level = Type.Enum([...LEVELS]);
export type Level = Type.Static<typeof Level>;

/** Zero days is the same day. */
export const Period = Type.Object({ count: Count, unit: Type.Enum(['days', 'months']) });
export type Period = Type.Static<typeof Period>;

export const Standard = Type.Object({
  /** Its code; for a company manual, `<orgId>:<code>`. */
  id: Id,
  code: Type.String(),
  title: Type.String(),
  /** Set on a company manual, which is private to its organisation. */
  orgId: Nullable(Id),
  levelWords: Type.Object({
    level1: Type.String(),
    level2: Type.String(),
    observation: Type.String(),
  }),
  periods: Type.Object({ level1: Period, level2: Period }),
  rev: Count,
});
export type Standard = Type.Static<typeof Standard>;
