import fc from 'fast-check';
import { expect, test } from 'vitest';
import { inferTrackingKind, TRACKING_KINDS, TRACKING_PHRASES } from './tracking';

test.each([
  ['【杭州四季青】的小王已揽收', 'collected'],
  ['快件离开【杭州转运中心】，已发往【成都】', 'departed'],
  ['快件已到达【成都转运中心】', 'arrived'],
  ['派件员正在为您派件，请保持电话畅通并准备签收', 'out_for_delivery'],
  ['您的快件已存放至菜鸟驿站，请及时领取', 'ready_for_pickup'],
  ['快递柜已签收，取件码 8-2031', 'ready_for_pickup'],
  ['您的快件已签收，签收人：本人。如有疑问请联系派件员', 'delivered'],
  ['Signed for by the front desk', 'delivered'],
  ['客户拒收，快件退回', 'problem'],
  ['Could not be delivered', 'problem'],
  ['Delivered to the sorting center', 'in_transit'],
  ['On the truck', 'in_transit'],
])('"%s" is %s', (text, kind) => {
  expect(inferTrackingKind(text)).toBe(kind);
});

test('each phrase reads back as its own kind, in both languages', () => {
  for (const kind of TRACKING_KINDS) {
    expect(Object.values(TRACKING_PHRASES[kind]).map(inferTrackingKind)).toEqual([kind, kind]);
  }
});

test('a delivery that is only expected or denied is never a delivery', () => {
  const step = fc.constantFrom('', '快件已到达成都', '运输中', 'Departed Hangzhou');
  const notYet = fc.constantFrom(
    '预计明天签收',
    '尚未签收',
    '待签收',
    '签收前请验货',
    '签收失败',
    'not yet delivered',
    "hasn't been delivered",
    'will be delivered today',
    'undelivered',
  );
  fc.assert(
    fc.property(step, notYet, (before, after) => {
      expect(inferTrackingKind(`${before}, ${after}`)).not.toBe('delivered');
    }),
  );
});
