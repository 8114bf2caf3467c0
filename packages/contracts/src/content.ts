import * as Type from 'typebox/type';

import { LIMITS } from './limits.ts';
import { Count, Id, Nullable } from './primitives.ts';

/** One immutable version of a document, such as Part-145 as it stood at one import. */
export const Edition = Type.Object({
  documentId: Id,
  version: Count,
  standardId: Id,
  /** Set on an organisation's private content. */
  orgId: Nullable(Id),
  name: Type.String(),
  /** The issuer's words for the edition, or else the day of the import. */
  label: Type.String(),
  regulationCount: Count,
  /** What its regulations add to a download. */
  bytes: Count,
});
export type Edition = Type.Static<typeof Edition>;

/** How one line of a regulation's text is laid out. The cells of a table row are split by tabs. */
export const OutlineEntry = Type.Object({
  depth: Count,
  /** Absent on running text. */
  kind: Type.Optional(Type.Enum(['heading', 'note', 'image', 'header_row', 'row'])),
  /** Set on the line that opens a citable paragraph, such as `(b)(1)` or `.2.1`. */
  paragraph: Type.Optional(Type.String()),
});
export type OutlineEntry = Type.Static<typeof OutlineEntry>;

export const Regulation = Type.Object({
  /** The same in every edition of its document. */
  id: Id,
  standardId: Id,
  documentId: Id,
  /** The version of its edition. */
  version: Count,
  reference: Type.String(),
  title: Type.String(),
  kind: Type.Enum(['rule', 'acceptable_means', 'guidance']),
  /** The rule that an acceptable means or guidance belongs to. */
  ruleId: Nullable(Id),
  /** Its subpart or chapter, or empty. */
  group: Type.String(),
  /** Empty in a reference-only entry. */
  text: Type.String(),
  /** One entry for each line of `text`. */
  outline: Type.Array(OutlineEntry),
});
export type Regulation = Type.Static<typeof Regulation>;

export const Citation = Type.Object({
  standardId: Id,
  /** Null where the auditor typed a reference that was not on the device. */
  regulationId: Nullable(Id),
  /** An outline's `paragraph`, or null for the whole regulation. */
  paragraph: Nullable(Type.String({ maxLength: LIMITS.label })),
  /** As it is shown, paragraph included: `14 CFR 145.109(b)`. */
  reference: Type.String({ minLength: 1, maxLength: 300 }),
});
export type Citation = Type.Static<typeof Citation>;

export const ChecklistItem = Type.Object({
  /** The same from one checklist version to the next. At most 60 characters, and no colon. */
  id: Id,
  number: Type.String(),
  question: Type.String(),
  guidance: Type.String(),
  /** That of the first citation. */
  regulationId: Nullable(Id),
  citations: Type.Array(Citation),
});
export type ChecklistItem = Type.Static<typeof ChecklistItem>;

export const Checklist = Type.Object({
  id: Id,
  standardId: Id,
  title: Type.String(),
  version: Count,
  sections: Type.Array(
    Type.Object({ id: Id, title: Type.String(), items: Type.Array(ChecklistItem) }),
  ),
});
export type Checklist = Type.Static<typeof Checklist>;

export const TAXONOMY_KINDS = ['category', 'department', 'location'] as const;

export const TaxonomyNode = Type.Object({
  id: Id,
  orgId: Id,
  parentId: Nullable(Id),
  label: Type.String(),
  kind: Type.Enum([...TAXONOMY_KINDS]),
  /** Added by an auditor, and not yet accepted by the quality manager. */
  proposed: Type.Boolean(),
  rev: Count,
});
export type TaxonomyNode = Type.Static<typeof TaxonomyNode>;
