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
  ['已签收，如有异常请致电95338', 'delivered'],
  ['如有疑问请致电95338，您的快件已签收', 'delivered'],
  ['派送失败，如有疑问请致电95338', 'problem'],
  ['未能送达', 'problem'],
  ['超时未取，快件已退回', 'problem'],
  ['快件有破损，请联系网点', 'problem'],
  ['【如皋】的张若曦已揽收', 'collected'],
  ['快件在【若羌】滞留', 'problem'],
  ['顺丰速运 已收取快件', 'collected'],
  ['【九堡驿站】已揽收，取件码 8203', 'collected'],
  ['快递员已取走包裹', 'collected'],
  ['快件已到达【玉林路菜鸟驿站】', 'ready_for_pickup'],
  ['您的快件已由【菜鸟驿站】代签收', 'ready_for_pickup'],
  ['已签收，签收人：玉林路菜鸟驿站', 'ready_for_pickup'],
  ['已签收，签收人：本人 感谢使用菜鸟驿站', 'delivered'],
  ['您已凭取件码取出快件，感谢使用丰巢', 'delivered'],
  ['快件已到达【成都派送中心】', 'arrived'],
  ['快件已到达成都，预计明天派送', 'arrived'],
  ['运输中，预计明天到达成都', 'in_transit'],
  ['Delivered to the parcel locker', 'ready_for_pickup'],
  ['Left in the locker, waiting to be collected', 'ready_for_pickup'],
  ['快件已由【菜鸟驿站麓谷明珠店】代签收', 'ready_for_pickup'],
  ['快件已在【兔喜生活】签收', 'ready_for_pickup'],
  ['快件已在【阳光便利店】签收，请凭取货码 8-2-1031 领取', 'ready_for_pickup'],
  ['快件已投递至【速递易】智能柜', 'ready_for_pickup'],
  ['您的快件已派送至【中邮驿站】，超过3天未取将退回', 'ready_for_pickup'],
  ['您的快件已派送成功（韵达超市），请及时取件', 'ready_for_pickup'],
  ['您的快件已在代收点取出签收', 'delivered'],
  ['快件已在菜鸟驿站由本人签收', 'delivered'],
  ['您的快件已凭取件码签收，感谢使用菜鸟驿站', 'delivered'],
  ['您的快件已派送成功（家门口）', 'delivered'],
  ['快件已签收。快件破损、丢失等问题请联系95543', 'delivered'],
  ['快件已发往【沈阳转运中心】，物流异常请致电956025', 'departed'],
  ['正在为您派送。签收前请检查包装，破损可拒收', 'out_for_delivery'],
  ['快递员已出发派送，今日将送至菜鸟驿站', 'out_for_delivery'],
  ['您的订单正在配送途中', 'out_for_delivery'],
  ['【合肥蜀山揽投部】安排投递', 'out_for_delivery'],
  ['快件派送不成功(收方客户不在家)，待再次派送', 'problem'],
  ['派送失败请联系快递员', 'problem'],
  ['受暴雪天气影响，您的快件将延误', 'problem'],
  ['未妥投，原因：收件地址不详', 'problem'],
  ['已揽收，受暴雪天气影响将延误', 'collected'],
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

test("a carrier's advice changes no event's kind", () => {
  const advice = fc.constantFrom(
    '如有异常请致电95338',
    '如遇破损、丢失，可拒收',
    '若无法联系到您，快件将退回',
    '如需放驿站或快递柜请联系派件员',
    '如非本人签收请联系网点',
    '如已签收请忽略',
    '有异常请联系我们',
    '请保持电话畅通，以免退回',
    '逾期未取将退回',
    '外包装无破损',
    'if it is damaged or lost, call us',
    'call 95338 to report a delivery problem',
  );
  const kind = fc.constantFrom(...TRACKING_KINDS);
  const language = fc.constantFrom('zh', 'en');
  const joint = fc.constantFrom('，', '。', ' ', '; ');
  fc.assert(
    fc.property(kind, language, joint, advice, (kind, language, joint, advice) => {
      expect(inferTrackingKind(TRACKING_PHRASES[kind][language] + joint + advice)).toBe(kind);
    }),
    { numRuns: 1000 },
  );
});

test('a collection or a departure is one whatever its place is called', () => {
  const place = fc.constantFrom(
    '四季青菜鸟驿站',
    '丰巢快递柜',
    '九堡代收点',
    '九堡自提点',
    '杭州派送中心',
    'Sijiqing pickup point',
  );
  fc.assert(
    fc.property(place, (name) => {
      const collections = [`【${name}】已揽收`, `快递员已在${name}揽件`, `Picked up at ${name}`];
      const departures = [`快件离开【${name}】`, `已发往【${name}】`, `Departed ${name}`];
      for (const text of collections) expect(inferTrackingKind(text)).toBe('collected');
      for (const text of departures) expect(inferTrackingKind(text)).toBe('departed');
    }),
  );
});
