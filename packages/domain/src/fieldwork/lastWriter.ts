/** A user on one device, or the server itself. Ties in time go to the greater writer. */
export type Written = Readonly<{ updatedAt: string; writer: string }>;

/** The time in UTC with milliseconds, so that times compare as text, and never after `now`. */
export function clampedTime(time: string, now: string): string {
  const utc = time.length === 24 && time.endsWith('Z') ? time : new Date(time).toISOString();
  return utc > now ? now : utc;
}

/** A device's time for an edit: always later than that of the version being replaced. */
export function editTime(nowMs: number, replaced?: Readonly<{ updatedAt: string }> | null): string {
  return new Date(Math.max(nowMs, replaced ? Date.parse(replaced.updatedAt) + 1 : 0)).toISOString();
}

/** Sorts the winner first. */
export function byLastWriter(a: Written, b: Written): number {
  if (a.updatedAt !== b.updatedAt) return a.updatedAt > b.updatedAt ? -1 : 1;
  return a.writer > b.writer ? -1 : 1;
}

/** One device's changes apply in their order, and a tie goes to the one that saw the other. */
export function replaces(
  incoming: Written,
  current: Written & Readonly<{ rev: number }>,
  baseRev: number,
): boolean {
  if (incoming.writer === current.writer) return true;
  if (incoming.updatedAt === current.updatedAt && baseRev >= current.rev) return true;
  return byLastWriter(incoming, current) < 0;
}
