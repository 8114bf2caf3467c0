import type { Level, Period, Standard } from '@audit/contracts';

type Periods = readonly Pick<Standard, 'periods'>[];

const LAST_DAY = Date.UTC(9999, 11, 31);

/** Works in UTC throughout: local dates, as date-fns has them, skip days in some zones. */
function dayAfter(day: string, { count, unit }: Period): string {
  const [year = 0, month = 1, date = 1] = day.split('-').map(Number);
  const time =
    unit === 'days'
      ? Date.UTC(year, month - 1, date + count)
      : Math.min(Date.UTC(year, month - 1 + count, date), Date.UTC(year, month + count, 0));
  return new Date(time <= LAST_DAY ? time : LAST_DAY).toISOString().slice(0, 10);
}

/** The earliest day that any of the standards proposes. An observation has no period. */
export function proposedDueDay(
  level: Level | null,
  standards: Periods,
  from: string,
): string | null {
  if (level === null || level === 'observation') return null;
  return standards.map(({ periods }) => dayAfter(from, periods[level])).sort()[0] ?? null;
}

export function isBeyondPeriod(
  due: string,
  level: Level | null,
  standards: Periods,
  from: string,
): boolean {
  return due > (proposedDueDay(level, standards, from) ?? due);
}
