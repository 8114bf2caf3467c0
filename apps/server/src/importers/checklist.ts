import { basename } from 'node:path';

import { LIMITS, Refusal, type ImportedChecklist, type ImportedItem } from '@audit/contracts';
import { splitReferences } from '@audit/domain';

import { unreadable, withoutExtension, type ReadOptions } from './files/source.ts';
import { linesOf, oneLine } from './files/text.ts';
import { readTable, type TableKind } from './tables/readTable.ts';
import type { Table, TableRecord } from './tables/records.ts';

type Field = 'question' | 'reference' | 'item' | 'section' | 'guidance';

const isNumber = (text: string): boolean =>
  /^(?=\S*\d)\S{1,20}$|^\(?[A-Za-z]{1,2}[.)]?$|^\w{1,8} [\d.]+$/.test(text);
const most = <Entry>(entries: readonly Entry[], test: (entry: Entry) => unknown): boolean =>
  entries.filter(test).length * 2 > entries.length;

const CHECKLIST: TableKind<Field> = {
  rules: {
    question: {
      isRequired: true,
      headings: [
        '(?:audit |checklist |inspection )?question(?: text)?',
        'check ?list item|check item|item to (?:be )?check(?:ed)?|check ?point|audit item|frage|pregunta',
        'requirement(?: text)?|check|recommendation|criteria|criterion|control',
        '(?:item )?(?:description|text)|task|item|subject',
      ],
      fits: (cells) => !most(cells, isNumber),
    },
    reference: {
      isRepeatable: true,
      headings: [
        '(?:(?!item|doc|evidence|manual|cross)\\w+ ){0,2}reference|(?:reg|regulation|regulatory|rule|standard|easa|faa|iso|ism) ref|regulation|citation|referenz|referencia',
        'rule|clause|paragraph|cfr|far|legal basis',
        'ref|reg',
      ],
    },
    item: {
      headings: [
        '(?:item|question|q|check|serial|s) ?(?:no|nr|num|number|id|ref|reference)',
        'item',
        'no|nr|n|num|number|id|ref|ref no|code|criteria|criterion',
      ],
      fits: (cells) => cells.length === 0 || most(cells, isNumber),
    },
    section: {
      headings: [
        'section (?:title|name|heading)',
        'section',
        'main area|theme|chapter|category|area|topic|group|heading|subpart|element|process|abschnitt|seccion',
      ],
    },
    guidance: {
      headings: [
        '(?:auditor )?guidance(?: note| material| text)?',
        'guideline|help|hint|instruction|explanation|what to look for|description|detail',
        'note',
      ],
    },
  },
  // Every item could have a section row above it.
  mostRows: 2 * LIMITS.checklistItems + 100,
  tooLong: `A checklist can have at most ${LIMITS.checklistItems.toLocaleString('en-US')} items. Split this one.`,
};

const NO_REFERENCE = /^(?:[-–—]+|n\/?a|none|nil)$/i;
const paragraphs = (cell: string): string => linesOf(cell).map(oneLine).join('\n');

/** Spreadsheets turn 1.10 into 1.1, 3 into 3.0, and in some countries 1.2 into 1,2. */
function itemNumber(cell: string, previous = ''): string {
  const number = oneLine(cell).replace(/^(\d+),(\d+)$/, '$1.$2');
  const [, whole, last] = /^(\d+)\.(\d*9)$/.exec(previous) ?? [];
  const next = `${whole}.${Number(last) + 1}`;
  return next.replace(/0+$/, '') === number ? next : number;
}

/** Gives the title of a row that opens a section, and null for any other row. */
function sectionReader({ fields, records }: Table<Field>): (at: number) => string | null {
  const items = records.filter(({ values }) => values.question).map(({ values }) => values);
  const areNumbered = most(items, ({ item }) => item);
  const areQuestions = most(items, ({ question }) => question.endsWith('?'));
  const hasColumn = fields.has('section') && records.some(({ values }) => values.section);

  return (at) => {
    const { values, loneText, isMergedAcross } = records[at] as TableRecord<Field>;
    const { section, item, question, reference, guidance } = values;
    if (reference || guidance) return null;
    if (!question) return section || (loneText && !(item && isNumber(item)) ? loneText : null);
    if (hasColumn || /[?.]$/.test(question)) return null;
    if (item) {
      const parent = `${item.replace(/[.,]0?$/, '')}.`;
      return itemNumber(records[at + 1]?.values.item ?? '').startsWith(parent)
        ? `${item} ${question}`
        : null;
    }
    const isHeading =
      areNumbered || (areQuestions && question.length <= 80) || (isMergedAcross && loneText);
    return isHeading && at < records.length - 1 ? question : null;
  };
}

export async function readChecklist(
  path: string,
  options: ReadOptions = {},
): Promise<ImportedChecklist> {
  const table = await readTable(path, CHECKLIST, options);
  const { problems, notes } = table;
  const sectionAt = sectionReader(table);
  const items: ImportedItem[] = [];
  const emptySections: string[] = [];
  const inferred: number[] = [];
  let section = '';

  for (const [at, { place, values }] of table.records.entries()) {
    const title = sectionAt(at);
    if (title !== null || values.section) {
      section = oneLine(title ?? values.section).replace(
        / ?[(–-] ?cont(?:inued|'d|d)?\.?\)?$/i,
        '',
      );
    }
    if (title !== null) {
      emptySections.push(section);
      if (values.question) inferred.push(place.order);
    } else if (oneLine(values.question)) {
      if (emptySections.at(-1) === section) emptySections.pop();
      items.push({
        place,
        section,
        number: itemNumber(values.item, items.at(-1)?.number),
        question: paragraphs(values.question),
        guidance: paragraphs(values.guidance),
        references: splitReferences(values.reference).filter((typed) => !NO_REFERENCE.test(typed)),
      });
    } else if (Object.values(values).some(Boolean)) {
      problems.push({ place, message: 'The question is empty.' });
    }
  }
  if (items.length > LIMITS.checklistItems) throw new Refusal('too_large', CHECKLIST.tooLong);
  if (items.length + problems.length === 0) throw unreadable(`${basename(path)} has no questions.`);
  if (inferred.length > 0) notes.push(`Rows read as section titles: ${inferred.join(', ')}.`);
  if (emptySections.length > 0)
    notes.push(`Left out, having no items: ${emptySections.join('; ')}.`);
  return { title: table.title || withoutExtension(basename(path)), items, problems, notes };
}
