import type { Readable, Writable } from 'node:stream';

/** All that a command may use of its process, so that tests can run one in theirs. */
export type Terminal = Readonly<{
  stdin: Readable & { isTTY?: boolean };
  stdout: Writable;
  stderr: Writable & { isTTY?: boolean };
  env: Readonly<Record<string, string | undefined>>;
  /** Where the app's web build is, unless `--web` says otherwise. */
  webDir: string;
  /** Resolves when the process is asked to stop. Until it is called, a signal ends the process. */
  stopRequested(): Promise<void>;
}>;

/** What people typed must not be able to move the cursor or retitle the window. */
export function printable(text: string): string {
  return text.replace(/[^\P{Cc}\n\t]/gu, '\ufffd');
}

/** Aligned columns under their headings, or `whenEmpty`. */
export function table(rows: readonly Record<string, string | number>[], whenEmpty: string): string {
  const [first] = rows;
  if (!first) return whenEmpty;
  const lines = [Object.keys(first), ...rows.map((row) => Object.values(row).map(String))];
  const widths = Object.keys(first).map((_, column) =>
    lines.reduce((widest, cells) => Math.max(widest, cells[column]?.length ?? 0), 0),
  );
  return lines
    .map((cells) => cells.map((cell, column) => cell.padEnd(widths[column] ?? 0)).join('  '))
    .map((line) => line.replaceAll('\n', ' ').trimEnd())
    .join('\n');
}
