type GridCell = Readonly<{ text: string; columns?: string; rows?: string }>;

const WIDEST_SPAN = 50;

function span(typed: string | undefined): number {
  return Math.min(Math.max(parseInt(typed ?? '') || 1, 1), WIDEST_SPAN);
}

/** Each row as a tab-separated line, with empty cells where a merged one reaches. */
export function gridLines(rows: readonly (readonly GridCell[])[]): string[] {
  const takenUntil: number[] = [];
  return rows.map((cells, row) => {
    const line: string[] = [];
    for (const { text, columns, rows: height } of cells) {
      while ((takenUntil[line.length] ?? 0) > row) line.push('');
      for (let column = 0; column < span(columns); column++) {
        takenUntil[line.length] = row + span(height);
        line.push(column === 0 ? text : '');
      }
    }
    return line.join('\t');
  });
}
