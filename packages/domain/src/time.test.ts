import fc from 'fast-check';
import { expect, test } from 'vitest';
import { beijingDay, DAY, formatBeijing, startOfBeijingDay } from './time';

const moment = fc.date({ min: new Date('2000'), max: new Date('2100'), noInvalidDate: true });

test('Beijing time agrees with the time zone database, and a moment lies within its own day', () => {
  fc.assert(
    fc.property(moment, (at) => {
      const official = at.toLocaleString('sv', { timeZone: 'Asia/Shanghai' });
      expect(formatBeijing(at, 'YYYY-MM-DD HH:mm:ss')).toBe(official);

      const intoDay = at.getTime() - startOfBeijingDay(beijingDay(at)).getTime();
      expect(intoDay >= 0 && intoDay < DAY).toBe(true);
    }),
  );
});
