import type { ImportPlace, ImportProblem } from '@audit/contracts';

import { oneLine } from '../files/text.ts';
import { headingWords, type Header } from './headings.ts';
import { columnLetters, filledCells, type Row } from './sheet.ts';

export type TableRecord<Field extends string> = Readonly<{
  place: ImportPlace;
  /** Trimmed, and empty where the table has no such column. */
  values: Record<Field, string>;
  /** The row's only cell, in whichever column: it may be a heading between the records. */
  loneText: string | null;
  isMergedAcross: boolean;
}>;

export type Table<Field extends string> = Readonly<{
  /** The first cell above the headings. */
  title: string;
  fields: ReadonlySet<Field>;
  records: readonly TableRecord<Field>[];
  problems: ImportProblem[];
  notes: string[];
}>;

/** How exports stop a spreadsheet from turning 1.10 into a number. */
const KEPT_AS_TEXT = /^="([^"]*)"$/;
const FORMULA_ERROR = /^#(?:REF!|N\/A|NAME\?|VALUE!|DIV\/0!|NUM!|NULL!)$/;

export function tableOf<Field extends string>(
  rows: readonly Row[],
  header: Header<Field>,
  allFields: readonly Field[],
  isSeparated: boolean,
): Table<Field> {
  const [key] = allFields as [Field];
  const used = [...header.columns.values()].flat();
  const headings = used.map((column) => headingWords(header.row.cells[column] ?? ''));
  const repeatsHeader = ({ cells }: Row): boolean =>
    used.every(
      (column, at) =>
        (cells[column] ?? '').length < 200 && headingWords(cells[column] ?? '') === headings[at],
    );
  const records: TableRecord<Field>[] = [];
  const problems: ImportProblem[] = [];

  for (const row of rows) {
    const isRuledLine = filledCells(row).every((cell) => /^[-–—_=*`~.]+$/.test(cell));
    if (row.number <= header.row.number || isRuledLine || repeatsHeader(row)) continue;
    const place = { name: `Row ${row.number}`, order: row.number };
    const extra = isSeparated
      ? row.cells.findIndex((cell, at) => at >= header.row.cells.length && cell?.trim())
      : -1;
    if (extra >= 0) {
      const message = `Column ${columnLetters(extra)} has text but no heading. Put quotation marks around a cell that holds the separator.`;
      problems.push({ place, message });
      continue;
    }
    const isMerged = (column: number): boolean => row.mergedDown?.has(column) ?? false;
    // Where the main cell is merged down several rows, they are one record.
    const continued = header.columns.get(key)?.some(isMerged) ? records.at(-1) : undefined;
    const values = continued?.values ?? ({} as Record<Field, string>);
    for (const field of allFields) {
      const columns = (header.columns.get(field) ?? []).filter(
        (column) => !continued || !isMerged(column),
      );
      const cells = columns.map(
        (column) => row.cells[column]?.trim().replace(KEPT_AS_TEXT, '$1') ?? '',
      );
      const broken = cells.find((cell) => FORMULA_ERROR.test(cell));
      if (broken) problems.push({ place, message: `The ${field} is the formula error ${broken}.` });
      values[field] = [values[field], ...cells].filter(Boolean).join('\n');
    }
    if (continued) continue;
    const [first = '', ...others] = filledCells(row);
    const loneText = others.length === 0 ? oneLine(first) : null;
    records.push({ place, values, loneText, isMergedAcross: row.isMergedAcross ?? false });
  }

  const unused = header.row.cells.flatMap((cell, at) =>
    cell?.trim() && !used.includes(at) ? oneLine(cell) : [],
  );
  const above = rows.filter((row) => row.number < header.row.number).flatMap(filledCells);
  return {
    title: oneLine(above.find((cell) => !/^(?:sep=|#)/i.test(cell)) ?? ''),
    fields: new Set(header.columns.keys()),
    records,
    problems,
    notes: unused.length > 0 ? [`Columns not used: ${unused.join(', ')}.`] : [],
  };
}
