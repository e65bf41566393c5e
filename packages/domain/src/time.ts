import dayjs, { type Dayjs } from 'dayjs';
import utc from 'dayjs/plugin/utc.js';

dayjs.extend(utc);

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export function after(moment: Date, milliseconds: number): Date {
  return new Date(moment.getTime() + milliseconds);
}

/** China keeps one offset all year, so no time zone data is needed. */
const BEIJING_OFFSET_HOURS = 8;

/** Shifted by hand, since dayjs's `utcOffset` slips when the device's own zone changes to DST. */
function beijingWallClock(moment: Date | string): Dayjs {
  return dayjs.utc(moment).add(BEIJING_OFFSET_HOURS, 'hour');
}

/** A moment in Beijing time, in a dayjs format such as "MM-DD HH:mm". */
export function formatBeijing(moment: Date | string, format: string): string {
  return beijingWallClock(moment).format(format);
}

/** The calendar day in Beijing, as "2027-01-08". Feeds ask for every card, so it skips dayjs. */
export function beijingDay(moment: Date | string): string {
  return after(new Date(moment), BEIJING_OFFSET_HOURS * HOUR)
    .toISOString()
    .slice(0, 10);
}

/** The moment at which a calendar day begins in Beijing. */
export function startOfBeijingDay(day: string): Date {
  return dayjs.utc(day).subtract(BEIJING_OFFSET_HOURS, 'hour').toDate();
}
