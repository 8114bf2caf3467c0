import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';

import { parse, type CsvError } from 'csv-parse';

import { unreadable, type Source } from '../files/source.ts';
import { textOf } from '../files/text.ts';
import type { Row } from './sheet.ts';

/** Tab comes first so that a file of one column keeps its commas. */
export const SEPARATORS = ['\t', ',', ';', '|'];
/** A spreadsheet may save all of its million rows, though nearly all are empty. */
const MOST_ROWS = 2_000_000;
const LONGEST_ROW = 16 * 2 ** 20;

/** The rows read so far are returned even where the text then breaks off. */
export async function csvRows(
  source: Source,
  encoding: string,
  delimiter: string,
  most: number,
): Promise<{ rows: Row[]; failure?: Error }> {
  const rows: Row[] = [];
  const enough = new AbortController();
  let number = 0;
  const parser = parse({
    delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    ltrim: true,
    max_record_size: LONGEST_ROW,
    on_record(cells: string[]) {
      number++;
      if (rows.length > most || number > MOST_ROWS) enough.abort();
      else if (cells.some((cell) => cell.trim())) rows.push({ number, cells });
      return null;
    },
  }).resume();
  try {
    await pipeline(Readable.from(textOf(source, encoding)), parser, { signal: enough.signal });
  } catch (error) {
    const { code, message } = error as CsvError;
    if (number > MOST_ROWS) {
      return {
        rows,
        failure: unreadable(`${source.name} has over 2,000,000 rows, empty ones included.`),
      };
    }
    if (enough.signal.aborted) return { rows };
    if (!code?.includes('CSV') && !code?.includes('QUOTE')) throw error;
    const causes: Partial<Record<typeof code, string>> = {
      CSV_QUOTE_NOT_CLOSED: 'A cell opens with a quotation mark that is never closed.',
      CSV_MAX_RECORD_SIZE: 'The row is over 16 MB. Is a quotation mark left open?',
    };
    return { rows, failure: unreadable(`Row ${number + 1}: ${causes[code] ?? message}`) };
  }
  return { rows };
}
