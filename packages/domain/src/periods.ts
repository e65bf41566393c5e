import { after, beijingDay, DAY, startOfBeijingDay } from './time';

/** Calendar days in Beijing, such as "2027-01-08". Both belong to it. */
export interface Period {
  from: string;
  to: string;
}

export const PERIOD_NAMES = ['last7Days', 'last30Days', 'thisMonth', 'lastMonth'] as const;
export type PeriodName = (typeof PERIOD_NAMES)[number];

export function addDays(day: string, count: number): string {
  return beijingDay(after(startOfBeijingDay(day), count * DAY));
}

function firstOfMonth(day: string): string {
  return `${day.slice(0, 7)}-01`;
}

export function monthOf(day: string): Period {
  const from = firstOfMonth(day);
  return { from, to: addDays(firstOfMonth(addDays(from, 31)), -1) };
}

const NAMED: Record<PeriodName, (today: string) => Period> = {
  last7Days: (today) => ({ from: addDays(today, -6), to: today }),
  last30Days: (today) => ({ from: addDays(today, -29), to: today }),
  thisMonth: monthOf,
  lastMonth: (today) => monthOf(addDays(firstOfMonth(today), -1)),
};

export function resolvePeriod(period: Period | PeriodName, now: Date): Period {
  return typeof period === 'string' ? NAMED[period](beijingDay(now)) : period;
}

/** `end` is the next period's `start`, and belongs to that one. */
export function boundsOf({ from, to }: Period): { start: Date; end: Date } {
  return { start: startOfBeijingDay(from), end: after(startOfBeijingDay(to), DAY) };
}

/** Cuts a period into at most so many runs of days, all but the last equally long. */
export function splitPeriod(period: Period, maxParts: number): Period[] {
  const { start, end } = boundsOf(period);
  const days = (end.getTime() - start.getTime()) / DAY;
  const size = Math.ceil(days / maxParts);
  return Array.from({ length: Math.ceil(days / size) }, (_, part) => ({
    from: addDays(period.from, part * size),
    to: addDays(period.from, Math.min((part + 1) * size, days) - 1),
  }));
}

export function isWithin(day: string, { from, to }: Period): boolean {
  return from <= day && day <= to;
}
