const UNITS = ['', 'I', 'II', 'III', 'IV', 'V', 'VI', 'VII', 'VIII', 'IX'];

/** From 1 to 39, which covers annexes, chapters and lists. */
export function romanNumeral(value: number): string {
  return 'X'.repeat(Math.floor(value / 10)) + UNITS[value % 10];
}

const VALUES = new Map(Array.from({ length: 39 }, (_, at) => [romanNumeral(at + 1), at + 1]));

export function romanValue(numeral: string): number | undefined {
  return VALUES.get(numeral.toUpperCase());
}
