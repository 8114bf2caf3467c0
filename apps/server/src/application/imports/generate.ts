import { Refusal, type Edition, type Regulation, type Standard } from '@audit/contracts';
import { citationOf } from '@audit/domain';

import { regulationsOf } from '../../db/repositories/content.ts';
import type { Server } from '../server.ts';
import type { ChecklistOptions } from './checklists.ts';
import { planChecklist, type ChecklistFigures } from './checklistVersions.ts';
import { isReferenceOnlyDocument, nameKey } from './ids.ts';
import type { DraftItem } from './itemIds.ts';
import { openLibrary, standardByCode, unknownStandard, type Library } from './library.ts';
import { carryOut, listed, type ImportResult } from './plan.ts';

/** The whole paragraph is a tap away, so a long one is cut short. */
const LONGEST_QUESTION = 600;
const RESERVED = /^(?:\(\w+\)[ –-]*)*[[(]?reserved[\])]?\.?$/i;
const TOP_LEVEL = /^(?:\([^)]*\)|\.\d+)/;

/** By its whole name, or by words that are in no other's. An organisation's own copy comes first. */
function documentNamed({ editions }: Library, standard: Standard, typed: string): Edition {
  const own = editions.filter(
    ({ standardId, documentId }) =>
      standardId === standard.id && !isReferenceOnlyDocument(documentId),
  );
  const exact = own.filter(({ name }) => nameKey(name) === nameKey(typed));
  const holding = (phrases: readonly string[]): Edition[] =>
    own.filter(({ name }) => phrases.every((one) => ` ${nameKey(name)} `.includes(` ${one} `)));
  const inARow = holding([nameKey(typed)]);
  const partial = inARow.length > 0 ? inARow : holding(nameKey(typed).split(' '));
  const found =
    exact.find(({ orgId }) => orgId) ?? exact[0] ?? (partial.length === 1 ? partial[0] : undefined);
  if (found) return found;
  const names = listed((partial.length > 0 ? partial : own).map(({ name }) => `"${name}"`));
  const cause =
    partial.length > 0
      ? `Several documents are named like "${typed}"`
      : `${standard.code} has no document "${typed}"`;
  throw new Refusal(
    'not_found',
    `${cause}. ${names ? `--document takes one of: ${names}.` : 'Load one with "import regulations".'}`,
  );
}

function shortened(lines: readonly string[]): string {
  const text = lines.join('\n');
  if (text.length <= LONGEST_QUESTION) return text;
  return `${text
    .slice(0, LONGEST_QUESTION)
    .replace(/\s+\S{0,40}$/, '')
    .toWellFormed()} …`;
}

function itemsOfRule(rule: Regulation): DraftItem[] {
  const lines = rule.text.split('\n');
  const leadIn: string[] = [];
  const paragraphs = new Map<string, string[]>();
  let current = leadIn;
  for (const [at, { paragraph, kind }] of rule.outline.entries()) {
    const top = TOP_LEVEL.exec(paragraph ?? '')?.[0];
    if (top && !paragraphs.has(top)) paragraphs.set(top, (current = []));
    if (!kind || top) current.push(lines[at] ?? '');
  }
  const item = (paragraph: string | null, own: string[], opening: string[] = []): DraftItem[] => {
    if (RESERVED.test(own.join(' ').slice(0, 100))) return [];
    const question = shortened([...opening, ...own]) || rule.title || rule.reference;
    const guidance = question === rule.title ? '' : rule.title;
    return [
      {
        section: rule.group,
        number: '',
        question,
        guidance,
        citations: [citationOf(rule, paragraph)],
      },
    ];
  };
  if (paragraphs.size === 0) return RESERVED.test(rule.title) ? [] : item(null, leadIn);
  // "The operator shall:" belongs to each paragraph that finishes its sentence.
  const opening = leadIn
    .slice(-1)
    .filter((line) => /[^.]$/.test(line) && line.length < LONGEST_QUESTION / 2);
  return [...paragraphs].flatMap(([paragraph, own]) => item(paragraph, own, opening));
}

/** A section for each subpart, and an item for each top-level paragraph of each rule. */
export function generateChecklist(
  server: Server,
  options: ChecklistOptions & Readonly<{ document: string }>,
): Promise<ImportResult<ChecklistFigures>> {
  return carryOut(server, options, async (db) => {
    const library = await openLibrary(db, options.orgId);
    const standard = standardByCode(library, options.standard);
    if (!standard)
      throw unknownStandard(
        library,
        options.standard,
        library.orgId ? '' : ' For a company manual, add --org.',
      );
    const edition = documentNamed(library, standard, options.document);
    const items = (await regulationsOf(db, edition))
      .filter(({ kind }) => kind === 'rule')
      .flatMap(itemsOfRule);
    if (items.length === 0)
      throw new Refusal('invalid', `"${edition.name}" has no rules to make items of.`);
    const { id, title } = options;
    return planChecklist(db, {
      id,
      standardId: standard.id,
      orgId: library.orgId,
      title,
      ownTitle: edition.name,
      items,
    });
  });
}
