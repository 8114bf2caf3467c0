import { linesOf, oneLine } from '../files/text.ts';
import { markersOf } from './markers.ts';
import type { Block } from './outline.ts';

const BEFORE_MARKER = /(?<=(?:[:;.—]|[;,] and|[;,] or)) (?=(?:\(\w{1,4}\)|\.\d{1,2}) )/;

/** "shall: (a) do this; and (b) do that" was typed without line breaks. */
function splitAtMarkers(line: string): string[] {
  const pieces = line.split(BEFORE_MARKER);
  return pieces.filter((piece) => markersOf(piece).length > 0).length > 1 ? pieces : [line];
}

/** The lines of a cell. Those with tabs between their words are the rows of a pasted table. */
export function blocksOfCell(cell: string): Block[] {
  const lines = linesOf(cell);
  if (lines.length === 1) return splitAtMarkers(oneLine(cell)).map((text) => ({ text }));
  return lines.map((line) => {
    const [text, cells] = [oneLine(line), line.trim().split('\t').map(oneLine)];
    const isMarked =
      cells.length === 2 && (markersOf(`${cells[0]} X`).length > 0 || cells[0]?.length === 1);
    return cells.length > 1 && !isMarked ? { text: cells.join('\t'), kind: 'row' } : { text };
  });
}
