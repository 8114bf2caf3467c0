import {
  checked,
  LEVELS,
  Refusal,
  StandardChanges,
  type ImportedStandards,
  type ImportPlace,
  type ImportProblem,
  type Period,
} from '@audit/contracts';

import {
  fileSource,
  firstBytes,
  unreadable,
  type ReadOptions,
  type Source,
} from './files/source.ts';
import { encodingOf } from './files/encoding.ts';
import { oneLine, textOf } from './files/text.ts';
import { readTable, type TableKind } from './tables/readTable.ts';

type Field = 'code' | 'title' | (typeof LEVELS)[number] | 'due1' | 'due2';
type Unchecked = Readonly<{ place: ImportPlace; value: unknown }>;
type Read = Readonly<{ found: Unchecked[]; problems: ImportProblem[]; notes: string[] }>;

const WORD = '(?: label| word| name)?';
const dueHeading = (level: number): string =>
  `(?:proposed )?(?:due|period|due period) ?(?:level ?)?${level}|(?:level ?|l)${level} (?:due|period|due period)(?: days)?|(?:level ?|l)${level} days`;

const STANDARDS: TableKind<Field> = {
  rules: {
    code: { isRequired: true, headings: ['(?:standard )?code', 'standard|id'] },
    title: { headings: ['title', 'name|standard'] },
    level1: { headings: [`(?:level ?|l)1${WORD}`] },
    level2: { headings: [`(?:level ?|l)2${WORD}`] },
    observation: { headings: [`observation${WORD}`] },
    due1: { headings: [dueHeading(1)] },
    due2: { headings: [dueHeading(2)] },
  },
  mostRows: 1000,
  tooLong: 'A table of standards can have at most 1,000 rows.',
};
const LARGEST_JSON = 16 * 2 ** 20;

function periodIn(cell: string): Period | null {
  if (/^(?:same day|immediate(?:ly)?)$/i.test(cell)) return { count: 0, unit: 'days' };
  const [, digits, unit = 'd'] =
    /^(\d{1,4})(?:[.,]0{1,2})? ?(d|days?|w|weeks?|m|months?|y|years?)?$/i.exec(cell) ?? [];
  if (!digits) return null;
  const letter = unit.charAt(0).toLowerCase();
  return {
    count: Number(digits) * ({ w: 7, y: 12 }[letter] ?? 1),
    unit: 'dw'.includes(letter) ? 'days' : 'months',
  };
}

async function fromTable(path: string, options: ReadOptions): Promise<Read> {
  const { records, fields, problems, notes } = await readTable(path, STANDARDS, options);
  if (fields.size === 1) {
    throw unreadable(
      'The table has no column of labels or periods. Name one with --column, as in --column level1=HEADING.',
    );
  }
  const filled = (entries: [string, unknown][]): object =>
    Object.fromEntries(entries.filter(([, value]) => value));
  const found = records.flatMap(({ place, values }) => {
    const period = (cell: string): Period | null => {
      const read = periodIn(cell);
      const message = `"${cell}" is not a period such as "same day", "30 days" or "3 months".`;
      if (cell && !read) problems.push({ place, message });
      return read;
    };
    const changes = filled([
      ['title', oneLine(values.title)],
      ['levelWords', filled(LEVELS.map((level) => [level, oneLine(values[level])]))],
      [
        'periods',
        filled([
          ['level1', period(oneLine(values.due1))],
          ['level2', period(oneLine(values.due2))],
        ]),
      ],
    ]);
    // One row can serve several, as in "SOLAS, MARPOL, Flag".
    const codes = values.code
      .split(/[,;\n]/)
      .map(oneLine)
      .filter(Boolean);
    if (codes.length === 0 && Object.values(values).some(Boolean))
      problems.push({ place, message: 'The code is empty.' });
    return codes.map((code) => ({ place, value: { code, ...changes } }));
  });
  return { found, problems, notes };
}

async function fromJson(source: Source, options: ReadOptions): Promise<Read> {
  if (source.size > LARGEST_JSON)
    throw new Refusal('too_large', 'A JSON file of standards can be at most 16 MB.');
  let text = '';
  for await (const piece of textOf(source, options.encoding ?? (await encodingOf(source))))
    text += piece;
  let parsed: { standards?: unknown };
  try {
    parsed = JSON.parse(text, (_, value) => (typeof value === 'string' ? oneLine(value) : value));
  } catch (error) {
    throw unreadable(`${source.name} is not valid JSON: ${(error as Error).message}`);
  }
  const found = [parsed.standards ?? parsed]
    .flat()
    .map((value, at) => ({ place: { name: `Entry ${at + 1}`, order: at }, value }));
  if (found.length === 0) throw unreadable(`${source.name} lists no standards.`);
  return { found, problems: [], notes: [] };
}

/** A table gives labels and periods; JSON can also give the forms of references. */
export async function readStandards(
  path: string,
  options: ReadOptions = {},
): Promise<ImportedStandards> {
  const source = await fileSource(path);
  const isJson =
    /\.json$/i.test(path) ||
    /^[\xef\xbb\xbf\xfe\xff\s\0]*[[{]/.test((await firstBytes(source)).toString('latin1'));
  const { found, problems, notes } = await (isJson
    ? fromJson(source, options)
    : fromTable(path, options));
  const entries = found.flatMap(({ place, value }) => {
    try {
      return { place, changes: checked(StandardChanges, value, 'standard') };
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      problems.push({ place, message: error.message });
      return [];
    }
  });
  return { entries, problems, notes };
}
