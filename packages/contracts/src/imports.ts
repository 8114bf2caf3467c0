import * as Type from 'typebox/type';

import type { Regulation, TaxonomyNode } from './content.ts';
import { Refusal } from './errors.ts';
import { LIMITS } from './limits.ts';
import { Period, ReferenceStyle } from './standards.ts';

/** Where in its file something stands, such as `Row 7`; `order` sorts places as the file does. */
export type ImportPlace = Readonly<{ name: string; order: number }>;
export type ImportProblem = Readonly<{ place: ImportPlace; message: string }>;

/** A reader goes on past a bad row, so that one run can name every problem. */
type ImportRemarks = Readonly<{
  problems: readonly ImportProblem[];
  /** What was left out or inferred. */
  notes: readonly string[];
}>;

export type ImportedRegulation = Readonly<
  Pick<Regulation, 'reference' | 'title' | 'kind' | 'group' | 'text' | 'outline'> & {
    place: ImportPlace;
    /** The rule that the file says an acceptable means or guidance belongs to. */
    ruleReference: string | null;
  }
>;

export type ImportedDocument = ImportRemarks &
  Readonly<{
    name: string;
    /** Neither the user nor the content named it. */
    isNamedAfterFile?: boolean;
    /** The issuer's words for the edition. */
    label: string | null;
    /** An issuer's own file, whose faults the user cannot mend. */
    isPublished: boolean;
    regulations: readonly ImportedRegulation[];
  }>;

export type ImportedItem = Readonly<{
  place: ImportPlace;
  section: string;
  number: string;
  question: string;
  guidance: string;
  references: readonly string[];
}>;

export type ImportedChecklist = ImportRemarks &
  Readonly<{ title: string; items: readonly ImportedItem[] }>;

export type ImportedTaxon = Readonly<
  Pick<TaxonomyNode, 'kind' | 'label'> & { place: ImportPlace; parent: string }
>;

export type ImportedTaxonomy = ImportRemarks & Readonly<{ entries: readonly ImportedTaxon[] }>;

const Words = Type.String({ minLength: 1, maxLength: LIMITS.label, pattern: '^[^\\x00-\\x1f]+$' });
const SomeWords = Type.Optional(Words);
const SomePeriod = Type.Optional(Period);
const CLOSED = { additionalProperties: false };

/** What is left out stays as it is. */
export const StandardChanges = Type.Object(
  {
    code: Type.String({ minLength: 1, maxLength: 60 }),
    title: Type.Optional(Words),
    levelWords: Type.Optional(
      Type.Object({ level1: SomeWords, level2: SomeWords, observation: SomeWords }, CLOSED),
    ),
    periods: Type.Optional(Type.Object({ level1: SomePeriod, level2: SomePeriod }, CLOSED)),
    references: Type.Optional(ReferenceStyle),
  },
  CLOSED,
);
export type StandardChanges = Type.Static<typeof StandardChanges>;

export type ImportedStandards = ImportRemarks &
  Readonly<{ entries: readonly Readonly<{ place: ImportPlace; changes: StandardChanges }>[] }>;

/** Throws one refusal that lists the problems in the file's order. */
export function refuseProblems(problems: readonly ImportProblem[]): void {
  if (problems.length === 0) return;
  const lines = [...problems]
    .sort((a, b) => a.place.order - b.place.order)
    .map(({ place, message }) => `  ${place.name}: ${message}`);
  const count = problems.length === 1 ? '1 problem' : `${problems.length} problems`;
  throw new Refusal('invalid', `Nothing was imported. The file has ${count}:\n${lines.join('\n')}`);
}
