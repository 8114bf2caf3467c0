import { basename } from 'node:path';

import type { ImportedDocument, ImportedRegulation } from '@audit/contracts';

import { withoutExtension, type ReadOptions } from './files/source.ts';
import { oneLine } from './files/text.ts';
import { outlined } from './outline/outline.ts';
import { blocksOfCell } from './outline/typedText.ts';
import { headingWords } from './tables/headings.ts';
import { readTable, type TableKind } from './tables/readTable.ts';

const REGULATIONS: TableKind<'reference' | 'title' | 'text' | 'kind' | 'group' | 'rule'> = {
  rules: {
    reference: {
      isRequired: true,
      headings: [
        '(?:regulation |regulatory |rule )?(?:reference|ref)(?: no| number)?|referenz|referencia',
        'citation|(?:regulation|clause|section|paragraph|rule|article) (?:no|nr|number|id)',
        'clause|paragraph|para|article|regulation|reg|rule|§',
        'no|nr|number|id|section|code',
      ],
    },
    title: { headings: ['(?:\\w+ )?title', 'heading|subject|name|topic|titre|titel|titulo'] },
    text: {
      headings: [
        '(?:\\w+ )?text',
        'content|body|wording|requirement|provision|texte|texto',
        'description|regulation',
      ],
    },
    kind: { headings: ['kind', 'type|type of content|content type'] },
    group: { headings: ['group', 'subpart|chapter', 'part|section'] },
    rule: { headings: ['belongs to|parent(?: rule)?'] },
  },
  mostRows: 200_000,
  tooLong: 'A table of regulations can have at most 200,000 rows. Split it into documents.',
};

const KINDS: readonly [RegExp, ImportedRegulation['kind']][] = [
  [/^(?:amc\d*|acceptable means)\b/, 'acceptable_means'],
  [/^(?:gm\d*|guidance)\b/, 'guidance'],
  [/^(?:rules?|regulation|requirement|standard|ir|dr|cs|implementing rule)\b/, 'rule'],
];
const kindIn = (text: string): ImportedRegulation['kind'] | undefined =>
  KINDS.find(([words]) => words.test(headingWords(text)))?.[1];

/** "Subpart A: General" or "Training", alone in its row. */
const GROUP_ROW = /^(?:(?:subpart|chapter|part|section) \S+ .*\p{L}{4}|[^\d]*\p{Ll}{3}[^\d]*$)/iu;

export async function readRegulationTable(
  path: string,
  options: ReadOptions,
): Promise<ImportedDocument> {
  const { records, fields, problems, notes } = await readTable(path, REGULATIONS, options);
  const regulations: ImportedRegulation[] = [];
  const groupRows: number[] = [];
  let group = '';
  if (!fields.has('text')) {
    notes.push(
      'No column holds the text, so the entries are reference-only. --column text=HEADING names one.',
    );
  }

  for (const { place, values, loneText } of records) {
    const reference = oneLine(values.reference);
    const isGroupRow =
      loneText &&
      !values.text &&
      loneText.length < 200 &&
      (!reference || (fields.size > 1 && GROUP_ROW.test(loneText)));
    if (isGroupRow) {
      group = loneText;
      groupRows.push(place.order);
      continue;
    }
    group = oneLine(values.group) || group;
    const kind = values.kind
      ? kindIn(values.kind)
      : (/^(?:AMC|GM)/i.test(reference) && kindIn(reference)) || 'rule';
    if (!kind) {
      const message = `The kind "${oneLine(values.kind)}" is not rule, acceptable means or guidance. If the column means something else, leave it out with --column kind=.`;
      problems.push({ place, message });
    }
    if (!reference && Object.values(values).some(Boolean))
      problems.push({ place, message: 'The reference is empty.' });
    if (!reference || !kind) continue;
    regulations.push({
      place,
      reference,
      title: oneLine(values.title),
      kind,
      ruleReference: oneLine(values.rule) || null,
      group,
      ...outlined(blocksOfCell(values.text), reference),
    });
  }
  if (groupRows.length > 0) notes.push(`Rows read as headings: ${groupRows.join(', ')}.`);
  const [first] = records;
  if (first && regulations.length + problems.length === 0) {
    problems.push({ place: first.place, message: 'No row has a reference.' });
  }
  return {
    name: withoutExtension(basename(path)),
    label: null,
    isPublished: false,
    regulations,
    problems,
    notes,
  };
}
