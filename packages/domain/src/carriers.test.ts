import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  CARRIER_NAMES,
  carrierNamed,
  CARRIERS,
  isTrackingNumber,
  suggestCarrier,
  tidyNumber,
} from './carriers';

test.each([
  ['78123456789012', 'zhongtong'],
  ['yt 1234 5678 90123', 'yuantong'],
  ['773123456789012', 'shentong'],
  ['433123456789012', 'yunda'],
  ['ＪＴ1234567890123', 'jtexpress'],
  ['SF1234567890123', 'shunfeng'],
  ['JDVA12345678901', 'jd'],
  ['JDVX13700009999', 'jd'],
  ['8613700009999', 'youzhengguonei'],
  ['QQ123456789CN', 'ems'],
  ['9812345678901', 'youzhengguonei'],
  ['EA123456789CN', 'ems'],
  ['DPK123456789012', 'debangkuaidi'],
  ['E201812548541251', undefined],
])('%s is a tracking number that suggests %s', (number, carrier) => {
  expect(isTrackingNumber(tidyNumber(number))).toBe(true);
  expect(suggestCarrier(number)).toBe(carrier);
});

test.each([
  '',
  '12345',
  '无需物流',
  'PENDING',
  'ZTO 78123456789012',
  '4.33123E+14',
  '13800001234',
  'WX13700009999',
  'vx 137-0000-9999',
  'TEL8613700009999',
  '13700009999wx',
  'QQ88886666',
  'weixin xiaoman88',
  '1'.repeat(33),
])('"%s" is no tracking number', (text) => expect(isTrackingNumber(tidyNumber(text))).toBe(false));

test('gaps and letter case never change a number', () => {
  const parts = fc.array(fc.stringMatching(/^[A-Z0-9]{1,4}$/));
  fc.assert(
    fc.property(parts, fc.constantFrom(' ', '-', '\u3000'), (groups, gap) => {
      expect(tidyNumber(groups.join(gap).toLowerCase())).toBe(groups.join(''));
    }),
  );
});

test('a carrier is known by its code and by both of its names', () => {
  for (const carrier of CARRIERS.filter((code) => code !== 'other')) {
    const { en, zh } = CARRIER_NAMES[carrier];
    expect([carrier, en, zh].map(carrierNamed)).toEqual([carrier, carrier, carrier]);
  }
  expect(['邮政EMS', '邮政包裹', '百世快递'].map(carrierNamed)).toEqual([
    'ems',
    'youzhengguonei',
    undefined,
  ]);
});
