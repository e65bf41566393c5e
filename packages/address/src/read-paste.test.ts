import fc from 'fast-check';
import { expect, test } from 'vitest';
import { allProvinces, childrenOf } from './data/region-table';
import { indexProducts } from './goods/product-index';
import { readOrders } from './goods/read-orders';
import { recognise } from './recognise';
import { checkRegion } from './regions';

const FIELD_PIECES = [
  ...'张三 李 欧阳 先生 浙江省 杭州 市 西湖区 朝阳 吉林 东莞市 文三路 100号 3栋 菜鸟驿站 红色 M 2件 x1 周末送 谢谢'.split(
    ' ',
  ),
  ...'13800001234 139 0000 5678 310000 330106199001011234 Li Ming Zhejiang Hangzhou District Road'.split(
    ' ',
  ),
  ...[' ', ' ', '\n', '\n\n', '，', '\t'],
];
const LAYOUT_PIECES =
  '收件人： 电话 地址: 备注： 寄件人 收 1. ① 10:58 [8527] 转 +86 - / （ ） ： 同上'.split(' ');

const soupOf = (pieces) =>
  fc
    .array(fc.constantFrom(...pieces), { maxLength: 40, size: 'max' })
    .map((parts) => parts.join(''));
const anyPaste = fc.oneof(
  soupOf([...FIELD_PIECES, ...LAYOUT_PIECES]),
  fc.string({ unit: 'binary' }),
);
const lettersOf = (text) =>
  (text.normalize('NFC').match(/[\u4e00-\u9fffa-z\d]/gi) ?? []).sort().join('');
const runs = { numRuns: 400 };

test('any text is read without throwing, with products or without', () => {
  const products = indexProducts([
    { id: 'p', title: '杭州丝巾', itemCode: '139', skus: [{ id: 's', attrs: { 颜色: '红色' } }] },
  ]);
  fc.assert(
    fc.property(anyPaste, (paste) => {
      expect(recognise(paste).tooLong).toBe(false);
      for (const { items } of readOrders(paste, products).orders) expect(items).not.toEqual([]);
    }),
    runs,
  );
});

test('a phone is always eleven digits that the paste holds in that order', () => {
  fc.assert(
    fc.property(anyPaste, (paste) => {
      const digits = paste.normalize('NFKC').replace(/[ ().-]/g, '');
      for (const { phone } of recognise(paste).recipients) {
        expect(phone).toMatch(/^(1\d{10})?$/);
        expect(digits).toContain(phone);
      }
    }),
    runs,
  );
});

test('no phone is cut from a longer number that stands alone', () => {
  const digits = fc.stringMatching(/^[1-57]{0,8}$/);
  fc.assert(
    fc.property(digits, digits, (before, after) => {
      fc.pre(before + after !== '');
      const { recipients } = recognise(`张三 杭州市西湖区文三路100号 ${before}13800001234${after}`);
      expect(recipients).toMatchObject([{ phone: '' }]);
    }),
  );
});

test("every letter is in one recipient's source or in the unread text", () => {
  fc.assert(
    fc.property(anyPaste, (paste) => {
      const { recipients, unread } = recognise(paste);
      expect(lettersOf(recipients.map(({ source }) => source).join('') + unread)).toBe(
        lettersOf(paste),
      );
    }),
    runs,
  );
});

test('a strange word comes out in a field or beside them, wherever it is put', () => {
  const soup = soupOf([...FIELD_PIECES, ...LAYOUT_PIECES]);
  fc.assert(
    fc.property(soup, soup, (before, after) => {
      const { recipients, unread } = recognise(`${before}饕餮${after}`);
      const shown = recipients.flatMap(({ name, detail, leftover, ignored }) => [
        name,
        detail,
        leftover,
        ...ignored,
      ]);
      expect(shown.join('') + unread).toMatch(/饕[^]*餮|餮[^]*饕/);
    }),
    runs,
  );
});

test('a region with nothing missing passes the check for saving', () => {
  fc.assert(
    fc.property(soupOf(FIELD_PIECES), (paste) => {
      for (const recipient of recognise(paste).recipients) {
        const isComplete = !recipient.missing.some((field) =>
          ['province', 'city', 'district'].includes(field),
        );
        expect(checkRegion(recipient) !== null).toBe(isComplete);
      }
    }),
    runs,
  );
});

test('people from any district are read back, in any order of fields', () => {
  const districts = allProvinces()
    .flatMap(childrenOf)
    .flatMap(childrenOf)
    .filter(({ standing }) => standing === 'official');
  const person = fc
    .record({
      name: fc.constantFrom('张三', '刘思雨', '欧阳娜', '黄山', '陈小姐'),
      phone: fc.stringMatching(/^1[3-9]\d{9}$/),
      region: fc.constantFrom(...districts.map(({ path }) => path.map(({ name }) => name))),
      detail: fc.constantFrom('人民路12号', '幸福小区3栋2单元501', '南京路8号菜鸟驿站'),
    })
    .map(({ region: [province, city, district], ...rest }) => ({
      ...rest,
      province,
      city,
      district,
    }));
  fc.assert(
    fc.property(
      fc.array(person, { minLength: 1, maxLength: 4 }),
      fc.shuffledSubarray([0, 1, 2], { minLength: 3 }),
      fc.constantFrom('', ' ', '，', '\t', '\n'),
      (people, order, separator) => {
        const entries = people.map(({ name, phone, province, city, district, detail }) => {
          const fields = [name, phone, province + city + district + detail];
          return order.map((index) => fields[index]).join(separator);
        });
        expect(recognise(entries.join('\n')).recipients).toMatchObject(people);
      },
    ),
    runs,
  );
});

test.each([
  '1',
  'a',
  '(',
  '张',
  '吉林',
  '西湖区',
  '13800001234 ',
  'xi an ',
  '红色M',
  '地址:',
  '1号 ',
  '10:58 ',
  '张三:改成2件\n',
])('a long run of %j does not hang', (piece) => {
  const paste = piece.repeat(4_000 / piece.length);
  const { recipients, unread } = recognise(paste);
  expect(lettersOf(recipients.map(({ source }) => source).join('') + unread)).toBe(
    lettersOf(paste),
  );
});
