import fc from 'fast-check';
import { expect, test } from 'vitest';
import { dealEndsAt, priceTermsOf, sectionOf } from './sections';
import { after, beijingDay, DAY } from './time';

const factory = { section: 'factory', isBrand: false, originalPrice: 10_000 } as const;

test('a deal day runs from midnight to midnight in Beijing', () => {
  const product = { ...factory, dealDays: ['2027-01-09'] };
  const sectionAt = (moment: string) => sectionOf(product, new Date(moment));
  expect(sectionAt('2027-01-08T15:59:59.999Z')).toBe('factory');
  expect(sectionAt('2027-01-08T16:00:00.000Z')).toBe('deal');
  expect(sectionAt('2027-01-09T15:59:59.999Z')).toBe('deal');
  expect(sectionAt('2027-01-09T16:00:00.000Z')).toBe('factory');
});

test('a deal binds prices until its last day has passed', () => {
  const product = { ...factory, dealDays: ['2027-01-09'] };
  expect(priceTermsOf(product, new Date('2027-01-01T00:00Z')).isDeal).toBe(true);
  expect(priceTermsOf(product, new Date('2027-01-09T16:00Z')).isDeal).toBe(false);
});

test('a deal ends at the first moment at which it is none', () => {
  const start = new Date('2027-02-25T00:00Z');
  const moment = fc.nat(8 * DAY).map((offset) => after(start, offset));
  const days = fc.subarray([0, 1, 2, 3, 4, 5, 6, 7].map((n) => beijingDay(after(start, n * DAY))));
  fc.assert(
    fc.property(days, moment, (dealDays, now) => {
      const isDealAt = (time: Date) => sectionOf({ ...factory, dealDays }, time) === 'deal';
      const end = dealEndsAt(dealDays, now);
      expect(end !== null).toBe(isDealAt(now));
      if (!end) return;
      expect([isDealAt(after(end, -1)), isDealAt(end)]).toEqual([true, false]);
      for (let time = now; time < end; time = after(time, DAY)) expect(isDealAt(time)).toBe(true);
    }),
  );
});
