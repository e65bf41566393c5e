import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { indexProducts } from './goods/product-index';
import { readOrders } from './goods/read-orders';

const [P1, P2, P3] = ['13800001111', '13900002222', '13700003333'];
const [A, B, C] = ['杭州市西湖区文三路100号', '南京市玄武区珠江路8号', '成都市武侯区科华路5号'];
const [ZHANG, LI] = [`张三 ${P1} ${A} 2盒`, `李四 ${P2} ${B} 3盒`];
const pods = indexProducts([
  { id: 'pods', title: '洗衣凝珠', itemCode: null, skus: [{ id: 'box', attrs: {} }] },
]);

const read = (paste) =>
  readOrders(paste, pods).orders.map(
    ({ recipient: { name, phone, city, district, detail }, items }) => ({
      name,
      phone,
      address: district && detail && city + district + detail,
      count: items.every(({ quantity }) => quantity)
        ? items.map(({ quantity }) => `${quantity}盒`).join('+')
        : '',
    }),
  );
/** Each order as it would be written, with ? for what is asked. */
const lines = (paste) =>
  read(paste).map((order) =>
    Object.values(order)
      .map((value) => value || '?')
      .join(' '),
  );

describe('a correction', () => {
  test.each([
    ['张三', `不好意思 张三的电话改成${P3}`, P3, A],
    ['Lily', `Lily的电话改成${P3}`, P3, A],
    ['欧阳娜娜', `欧阳娜娜的电话写错了\n是${P3}`, P3, A],
    ['张三', `麻烦把张三的地址改成${C}`, P1, C],
    ['张三', `张三新地址\n${C}`, P1, C],
  ])('reaches %s from %j', (name, correction, phone, address) => {
    const later = '王芳 13600004444 武汉市洪山区珞喻路7号 4盒';
    expect(lines(`${name} ${P1} ${A} 2盒\n${LI}\n${correction}\n${later}`)).toEqual([
      `${name} ${phone} ${address} 2盒`,
      LI,
      later,
    ]);
  });

  test.each([
    `阿芬：${ZHANG}\n青青：${LI}\n阿芬：${P3}\n阿芬：用这个号 刚才那个是旧的`,
    `张三 2盒 ${A} ${P1}\n${P3}\n用这个号\n${LI}`,
  ])('that follows a bare number asks for the phone in %j', (paste) => {
    expect(lines(paste)).toEqual([`张三 ? ${A} 2盒`, LI]);
  });

  test('that points at nobody is for the order above', () => {
    expect(lines(`${ZHANG}\n${LI}\n电话写错了 是${P3}`)).toEqual([ZHANG, `李四 ${P3} ${B} 3盒`]);
  });

  test.each([
    [`小张的电话改成${P3}`, 'phone'],
    [`杭州那个电话改成${P3}`, 'phone'],
    [`电话改成${P3} 是张三的`, 'phone'],
    [`我妈的新号${P3}`, 'phone'],
    [`第一个改寄${C}`, 'address'],
  ])("such as %s, which may be another's, asks for the %s", (correction, field) => {
    expect(read(`${ZHANG}\n${LI}\n${correction}`)[1]).toMatchObject({ [field]: '' });
  });

  test('asks when two people have the name', () => {
    const paste = `王芳 ${P1} ${A}\n王芳 ${P2} ${B}\n王芳的电话改成${P3}`;
    expect(read(paste).map(({ phone }) => phone)).toEqual(['', '']);
  });

  test.each([
    [`电话改成${P3} 是张三的`, `张三 ? ${A} 2盒`],
    [`第一个改寄${C}`, `张三 ${P1} ? ?`],
    ['张三和李四的地址写反了', `张三 ${P1} ? 2盒`],
    [`地址写错了 张三 ${P1} ${C}`, '张三 ? ? 2盒'],
    ['取消张三的订单', `张三 ${P1} ${A} ?`],
    ['张三只要一盒', `张三 ${P1} ${A} ?`],
    ['张三说一盒就够', `张三 ${P1} ${A} ?`],
    ['杭州那个要5盒', `张三 ${P1} ${A} ?`],
    [`更正：张三 ${P3}`, `张三 ? ${A} 2盒`],
    [`杭州那个电话换成${P3}`, `张三 ? ${A} 2盒`],
    [`${P1}这个号不对，应该是${P3}`, `张三 ? ${A} 2盒`],
    [`张三的以这个为准：张三 ${P1} ${C} 2盒`, '张三 ? ? 2盒'],
    [`以这个为准\n张三 ${P1}\n${C} 2盒`, `张三 ? ${A} 2盒`],
  ])('such as %s, which is not followed, asks about the order that it concerns', (words, first) => {
    expect(lines(`${ZHANG}\n${LI}\n${words}`)[0]).toBe(first);
  });

  test.each(['1号改5盒', '1号不要了'])('such as %s asks about that entry alone', (words) => {
    expect(lines(`1. ${ZHANG}\n2. ${LI}\n${words}`)).toEqual([`张三 ${P1} ${A} ?`, LI]);
  });
});

test.each([
  '张三已付款',
  '杭州的几天能到',
  '张三同款 1盒',
  '1号再发',
  '第一个链接 2盒',
  '改寄杭州市滨江区江陵路8号',
])('talk such as %s leaves an earlier order alone', (words) => {
  expect(lines(`1. ${ZHANG}\n2. ${LI}\n${words}`)[0]).toBe(ZHANG);
});

test.each([
  [`1. ${ZHANG} 别发错了\n2. 张三 ${P1} ${B} 3盒`, `张三 ${P1} ${B} 3盒`],
  [`${ZHANG}\n漏写了一单 李四 ${P1} ${B} 3盒`, `李四 ${P1} ${B} 3盒`],
  [`${ZHANG}\n再寄一份给我妈 她现在在 ${B} 电话还是 ${P1}`, `? ${P1} ${B} 1盒`],
  [`${P1} ${A}\n张三 2盒\n${P2} ${B}\n张三 3盒`, `张三 ${P2} ${B} 3盒`],
  [`收货人：${ZHANG}\n下单人：${LI}`, LI],
  [`【收件人：张三 138-0000-1111 ${A} 2盒】\n----------\n${LI}`, LI],
  [`张三 ${P1} ${A}\n【数量：2盒】\n----------\n${LI}`, LI],
  [`收货人：张三 ${P1}\n下单人：王五 ${P3}\n地址：${A} 2盒\n收货人：${LI}`, LI],
  [`张三 ${P1} ${A} 紧急联系人 ${P3} 2盒\n${LI}`, LI],
])('both orders of %j are kept', (paste, second) => {
  expect(lines(paste)).toEqual([ZHANG, second]);
});

test.each([
  ['同一个地址', A],
  ['地址一样', A],
  ['跟上回同一个地址', ''],
  ['不是同一个地址', ''],
  ['地址同上次', ''],
  ['颜色：同上', ''],
  [`地址同上\n张三的地址改成${C}`, ''],
])('after %j the address is %j', (words, address) => {
  expect(read(`${ZHANG}\n李四 ${P2} ${words}`)[1]).toMatchObject({ name: '李四', address });
});

const PEOPLE = [
  { name: '张三', phone: P1, address: A, count: '2盒' },
  { name: 'Lily', phone: P2, address: B, count: '3盒' },
  { name: '欧阳娜娜', phone: '13600004444', address: '武汉市洪山区珞喻路7号', count: '4盒' },
  { name: '刘思雨', phone: '13500005555', address: '长沙市岳麓区银盆路2号', count: '5盒' },
];
const FORMS = [
  ({ name, phone, address, count }) => `${name} ${phone} ${address} ${count}`,
  ({ name, phone, address, count }) => `${address}，${name}，${phone}，${count}`,
  ({ name, phone, address, count }) => `糖糖：${name} ${phone} ${address} ${count}`,
  ({ name, phone, address, count }) => `下单人：${name} ${phone} ${address} ${count}`,
  ({ name, phone, address, count }) =>
    `【收件人：${name} ${phone} ${address}】\n【数量：${count}】`,
  ({ name, phone, address, count }) => `收货人：${name}\n电话：${phone}\n地址：${address} ${count}`,
];
const CHATTER = ['', ' 别发错了', ' 谢谢', '\n好的', '\n尽快发货', '\n上次发错了', ' 她现在住这'];
const SEPARATORS = ['\n', '\n\n', '\n----------\n', '；'];
const CORRECTIONS = [
  (whom) => `${whom}的电话改成${P3}`,
  (whom) => `不好意思 ${whom}电话写错了 是${P3}`,
  (whom) => `对了跟你说下${whom}的新号${P3}`,
  (whom) => `电话改成${P3} 是${whom}的`,
  (whom) => `麻烦把${whom}的地址改成${C}`,
  (whom) => `${whom}那单\n改寄${C}`,
  (whom) => `${whom}搬家了 新地址 ${C}`,
];

test("nobody is lost, or silently given another's phone, address or count", () => {
  const entry = fc.record({
    form: fc.constantFrom(...FORMS),
    chatter: fc.constantFrom(...CHATTER),
    separator: fc.constantFrom(...SEPARATORS),
  });
  fc.assert(
    fc.property(
      fc.shuffledSubarray(PEOPLE, { minLength: 2 }),
      fc.array(entry, { minLength: PEOPLE.length + 1, maxLength: PEOPLE.length + 1 }),
      fc.option(fc.constantFrom(...CORRECTIONS)),
      fc.constantFrom(null, null, '第一个', '我表姐'),
      fc.integer({ min: 2, max: PEOPLE.length }),
      (people, entries, correction, allusion, position) => {
        const parts = people.map((person, at) => entries[at].form(person) + entries[at].chatter);
        // It is always about the first person, and always comes after another.
        if (correction) parts.splice(position, 0, correction(allusion ?? people[0].name));
        const paste = parts.map((part, at) => part + entries[at].separator).join('');

        let orders = read(paste);
        if (correction && !allusion) expect(orders, paste).not.toContainEqual(people[0]);
        for (const person of people) {
          const allowed = ['', ...Object.values(person), ...(person === people[0] ? [P3, C] : [])];
          const at = orders.findIndex((order) =>
            ['name', 'phone', 'address'].some((field) => order[field] === person[field]),
          );
          expect(at, paste).toBeGreaterThanOrEqual(0);
          expect(allowed, paste).toEqual(expect.arrayContaining(Object.values(orders[at])));
          orders = orders.filter((_, index) => index !== at);
        }
      },
    ),
    { numRuns: 400, seed: 1 },
  );
});
