import { DAY, HOUR, MINUTE, SECOND } from '@huoyuan/domain/time';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatCountdown, formatDateTime, formatDuration, formatPhone } from './format';

test('moments show in Beijing time', () => {
  expect(formatDateTime('2027-01-08T16:30:00Z', 'en')).toBe('Jan 9 00:30');
  expect(formatDateTime('2027-01-08T16:30:00Z', 'zh')).toBe('1月9日 00:30');
});

test.each([
  [-SECOND, '0 min', '0分钟'],
  [SECOND, '1 min', '1分钟'],
  [HOUR - SECOND, '1 h', '1小时'],
  [5 * HOUR + 20 * MINUTE, '5 h 20 min', '5小时20分钟'],
  [2 * DAY + 3 * HOUR + MINUTE, '2 d 3 h', '2天3小时'],
])('%i ms reads %s', (span, english, chinese) => {
  expect(formatDuration(span, 'en')).toBe(english);
  expect(formatDuration(span, 'zh')).toBe(chinese);
});

test('a countdown adds up to the seconds that are left', () => {
  fc.assert(
    fc.property(fc.integer({ min: -HOUR, max: 7 * DAY }), (span) => {
      const shown = formatCountdown(span);
      const seconds = shown.split(':').reduce((sum, part) => sum * 60 + Number(part), 0);
      expect(shown).toMatch(/^(\d{2,}:)?[0-5]\d:[0-5]\d$/);
      expect(seconds).toBe(Math.max(0, Math.ceil(span / SECOND)));
    }),
  );
});

test.each([
  ['13800001234', '138 0000 1234'],
  ['18400001234-5678', '184 0000 1234-5678'],
  ['057188886666', '057188886666'],
])('the phone %s reads %s', (phone, shown) => {
  expect(formatPhone(phone)).toBe(shown);
});
