import type { OutlineEntry, Regulation } from '@audit/contracts';
import type { Span } from '@audit/domain';

/** Some of a line of the regulation. `start` is its offset in the whole text. */
export type Piece = Readonly<{ text: string; line: number; start: number }>;

export type TableRow = Readonly<{ isHeader: boolean; cells: readonly Piece[] }>;

type Placed = Span & Readonly<{ line: number; depth: number }>;

export type ProseBlock = Placed &
  Readonly<{
    kind: 'text' | Exclude<OutlineEntry['kind'], 'row' | 'header_row' | undefined>;
    /** Such as `(a)`; it hangs in the margin. The rest of a long line has an empty one. */
    marker: Piece | null;
    body: Piece;
  }>;

export type TableBlock = Placed &
  Readonly<{
    kind: 'table';
    rows: readonly TableRow[];
    /** The length of each column's longest cell, over the whole table. */
    columnLengths: readonly number[];
  }>;

/** What the viewer draws at a time. None is large, however long a line or a table is. */
export type TextBlock = ProseBlock | TableBlock;

const LONGEST_PROSE = 2000;
const MOST_ROWS = 30;
const MARKER = /^(?:\(\w{1,5}\)|[•·▪◦—–-])(?= )/;
const NUMBERED_MARKER = /^(?:\.?\d{1,3}(?:\.\d{1,3}){0,3}[.)]?|[a-z]{1,4}[.)])(?= )/i;

/** Where a long line can be broken: after a sentence, or else after a word. */
function breakIn(text: string, from: number): number {
  if (text.length - from <= LONGEST_PROSE) return text.length;
  const window = text.slice(from, from + LONGEST_PROSE);
  const gap = [window.lastIndexOf('. ') + 1, window.lastIndexOf(' ')].find((at) => at > 0);
  return from + (gap === undefined ? window.replace(/[\ud800-\udbff]$/, '').length : gap + 1);
}

function proseBlocks({ text, line, start }: Piece, entry: OutlineEntry): ProseBlock[] {
  const kind = (entry.kind ?? 'text') as ProseBlock['kind'];
  const [marker] = MARKER.exec(text) ?? (entry.paragraph ? NUMBERED_MARKER.exec(text) : null) ?? [];
  const blocks: ProseBlock[] = [];
  let from = marker ? marker.length + 1 : 0;
  do {
    const end = breakIn(text, from);
    const isFirst = blocks.length === 0;
    blocks.push({
      kind,
      line,
      depth: entry.depth,
      start: isFirst ? start : start + from,
      end: start + end,
      marker: marker ? { text: isFirst ? marker : '', line, start } : null,
      body: { text: text.slice(from, end), line, start: start + from },
    });
    from = end;
  } while (from < text.length);
  return blocks;
}

function split(text: string, separator: string, start: number): Omit<Piece, 'line'>[] {
  let offset = start;
  return text.split(separator).map((part) => {
    const piece = { text: part, start: offset };
    offset += part.length + separator.length;
    return piece;
  });
}

function tableBlocks(lines: readonly Piece[], outline: Regulation['outline']): TableBlock[] {
  const columnLengths: number[] = [];
  const rows = lines.map(({ text, line, start }): TableRow => {
    const cells = split(text, '\t', start).map((cell) => ({ ...cell, line }));
    for (const [column, cell] of cells.entries()) {
      columnLengths[column] = Math.max(columnLengths[column] ?? 0, cell.text.length);
    }
    return { isHeader: outline[line]?.kind === 'header_row', cells };
  });
  return lines.flatMap(({ line, start }, at) => {
    const last = lines[Math.min(at + MOST_ROWS, lines.length) - 1];
    if (at % MOST_ROWS > 0 || !last) return [];
    const end = last.start + last.text.length;
    const depth = outline[line]?.depth ?? 0;
    const part = rows.slice(at, at + MOST_ROWS);
    return { kind: 'table', line, depth, start, end, rows: part, columnLengths };
  });
}

export function textBlocks({ text, outline }: Pick<Regulation, 'text' | 'outline'>): TextBlock[] {
  const lines = text ? split(text, '\n', 0).map((piece, line) => ({ ...piece, line })) : [];
  const groups: TextBlock[][] = [];
  let tableStart = 0;
  const isRow = (line: number): boolean => outline[line]?.kind?.endsWith('row') ?? false;
  for (const piece of lines) {
    const { line } = piece;
    const opensNextTable =
      outline[line]?.kind === 'row' && outline[line + 1]?.kind === 'header_row';
    if (!isRow(line)) groups.push(proseBlocks(piece, outline[line] ?? { depth: 0 }));
    else if (isRow(line + 1) && !opensNextTable) continue;
    else groups.push(tableBlocks(lines.slice(tableStart, line + 1), outline));
    tableStart = line + 1;
  }
  return groups.flat();
}

/** In spans that are in order, the place of the first that ends after an offset. */
export function firstEndingAfter(spans: readonly Span[], offset: number): number {
  let [low, high] = [0, spans.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((spans[middle]?.end ?? 0) <= offset) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** The spans of the whole text that reach into a piece, counted from the piece's own start. */
export function spansWithin(spans: readonly Span[], { text, start }: Piece): Span[] {
  const within: Span[] = [];
  for (let at = firstEndingAfter(spans, start); at < spans.length; at++) {
    const span = spans[at];
    if (!span || span.start >= start + text.length) break;
    within.push({
      start: Math.max(span.start - start, 0),
      end: Math.min(span.end - start, text.length),
    });
  }
  return within;
}

/** The offset in the text at which a line begins. */
export function lineOffset(text: string, line: number): number {
  return text.split('\n', line).reduce((offset, { length }) => offset + length + 1, 0);
}

/** The words of a block that stand at an offset: its body, or one cell of its table. */
export function pieceAt(block: TextBlock, offset: number): Piece | undefined {
  if (block.kind !== 'table') return block.body;
  return block.rows
    .flatMap(({ cells }) => cells)
    .find(({ start, text }) => offset <= start + text.length);
}
