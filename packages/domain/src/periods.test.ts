import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays, boundsOf, monthOf, resolvePeriod, splitPeriod } from './periods';

const anyDay = fc.nat(30_000).map((days) => addDays('2000-01-01', days));

test('named periods follow the calendar in Beijing', () => {
  const now = new Date('2028-02-29T16:00:00Z');
  expect(resolvePeriod('last7Days', now)).toEqual({ from: '2028-02-24', to: '2028-03-01' });
  expect(resolvePeriod('thisMonth', now)).toEqual({ from: '2028-03-01', to: '2028-03-31' });
  expect(resolvePeriod('lastMonth', now)).toEqual({ from: '2028-02-01', to: '2028-02-29' });
});

test("a day's month runs from the first to the day before the next first", () => {
  fc.assert(
    fc.property(anyDay, (day) => {
      const { from, to } = monthOf(day);
      expect([from, to.slice(0, 7)]).toEqual([`${day.slice(0, 7)}-01`, day.slice(0, 7)]);
      expect(addDays(to, 1)).toMatch(/-01$/);
    }),
  );
});

test("a period's parts cover it with no gap and no overlap", () => {
  fc.assert(
    fc.property(anyDay, fc.nat(800), fc.integer({ min: 1, max: 31 }), (from, days, most) => {
      const period = { from, to: addDays(from, days) };
      const whole = boundsOf(period);
      const parts = splitPeriod(period, most).map(boundsOf);
      expect(parts.length).toBeLessThanOrEqual(most);
      expect([...parts.map(({ start }) => start), whole.end]).toEqual([
        whole.start,
        ...parts.map(({ end }) => end),
      ]);
    }),
  );
});
