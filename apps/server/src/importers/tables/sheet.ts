/** A row that has something in it. Empty cells may be holes. */
export type Row = {
  /** As a spreadsheet shows it, from 1. */
  readonly number: number;
  readonly cells: (string | undefined)[];
  /** The columns in which it is the lower part of a merged cell. */
  mergedDown?: Set<number>;
  /** A cell of it is merged with those to its right. */
  isMergedAcross?: boolean;
};

export type Sheet = Readonly<{
  name: string;
  isHidden: boolean;
  /** Stops once it has more than `most`. */
  rows: (most: number) => Promise<Row[]>;
}>;

export function columnLetters(index: number): string {
  const last = String.fromCharCode(65 + (index % 26));
  return index < 26 ? last : columnLetters(Math.floor(index / 26) - 1) + last;
}

export function columnIndex(letters: string): number {
  return [...letters].reduce((index, letter) => index * 26 + letter.charCodeAt(0) - 64, 0) - 1;
}

export function filledCells(row: Row): string[] {
  return Object.values(row.cells).flatMap((cell) => cell?.trim() || []);
}
