import { InvalidArgumentError } from 'commander';

/** Reads `a,b`, and adds to what an earlier use of the same option gave. */
export function commaList(value: string, earlier: readonly string[] = []): string[] {
  return [...earlier, ...value.split(',').map((word) => word.trim())].filter(Boolean);
}

export function portNumber(value: string): number {
  if (/^\d{1,5}$/.test(value) && Number(value) <= 65_535) return Number(value);
  throw new InvalidArgumentError('A port is a number from 0 to 65535.');
}
