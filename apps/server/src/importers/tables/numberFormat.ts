const DAY_MS = 86_400_000;
const DAY_ZERO = Date.UTC(1899, 11, 30);
const LAST_DAY = 2_958_465;

/** A number as its cell shows it, so that item 1.10 is not 1.1 and 007 is not 7. */
export function shownNumber(value: number, format: string): string {
  const bare = format.replace(/"[^"]*"|\[[^\]]*\]|\\./g, '');
  if (/[dy]/i.test(bare) && value >= 0 && value <= LAST_DAY) {
    return new Date(DAY_ZERO + value * DAY_MS).toISOString().slice(0, 10);
  }
  // A spreadsheet keeps 15 digits: 1.1 + 0.1 shows as 1.2.
  const [whole = '', fraction = ''] = String(Number(value.toPrecision(15))).split('.');
  const [, leading = '', trailing = ''] = /^(0{1,15})(?:\.(0{1,15}))?$/.exec(bare) ?? [];
  const decimals = fraction.padEnd(trailing.length, '0');
  return whole.padStart(leading.length, '0') + (decimals && `.${decimals}`);
}
