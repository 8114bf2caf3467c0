import * as Type from 'typebox/type';

import { Count, Id, Nullable } from './primitives.ts';

export const LEVELS = ['level1', 'level2', 'observation'] as const;
export const Level = Type.Enum([...LEVELS]);
export type Level = Type.Static<typeof Level>;

/** Zero days is the same day. */
export const Period = Type.Object({ count: Count, unit: Type.Enum(['days', 'months']) });
export type Period = Type.Static<typeof Period>;

const WORD = '([A-Za-z0-9]+([./-][A-Za-z0-9]+)*|[/§-])';
const WORDS = `${WORD}(\\|${WORD})*`;
const PIECE = `(\\{[a-z]+:${WORDS}\\}|${WORDS}\\??)`;
const Spelling = Type.String({ minLength: 1, maxLength: 100 });

/**
 * One way to type a reference; docs/standards.md has the notation. It is no regular expression, and
 * its few pieces each match a bounded length, so an imported form cannot hang a device.
 */
export const ReferenceForm = Type.Object({
  typed: Type.String({ maxLength: 400, pattern: `^${PIECE}( ${PIECE}){0,9}$` }),
  written: Spelling,
  /** The name of the document that holds it. Equal to `written` where it names a whole one. */
  document: Spelling,
});
export type ReferenceForm = Type.Static<typeof ReferenceForm>;

export const ReferenceStyle = Type.Object({
  /** The first that fits is taken. With none, references are read by their numbers alone. */
  forms: Type.Array(ReferenceForm, { maxItems: 50 }),
  /** How a paragraph's number follows the reference: `(1)` or `.1`. */
  paragraphs: Type.Enum(['brackets', 'dots']),
  /** Prefixes of material that accompanies a rule, in the order in which it follows the rule. */
  companions: Type.Array(Type.String({ pattern: '^[A-Za-z]{1,10}$' }), { maxItems: 10 }),
});
export type ReferenceStyle = Type.Static<typeof ReferenceStyle>;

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
  references: ReferenceStyle,
  rev: Count,
});
export type Standard = Type.Static<typeof Standard>;
