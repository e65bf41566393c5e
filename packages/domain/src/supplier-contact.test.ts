import fc from 'fast-check';
import { expect, test } from 'vitest';
import { supplierContactIn } from './supplier-contact';

const SHOP = '四季青·小满女装';

const ordinaryTitles = [
  '法式碎花连衣裙 收腰显瘦',
  '小满节气限定 女装',
  '童装卫衣 130 140 150 160 170',
  '童装 130-140-150-16岁',
  '四件套 150/180/200/220cm',
  '收纳箱 400 600 1000ml',
  '条码 6913800001234',
  'V领 oversize 针织衫',
  '微信爆款 2027春季 T恤',
  '微喇 vintage 牛仔裤',
  'VX2758-2KP 显示器',
  'QQ糖 500g',
  'Dr.Martens 风 No.5 马丁靴 1.5cm',
  '充电器 5V:2000mA',
  '2.5kg/袋 crop top',
  'iphone15 手机壳',
  'oversize 微信同款',
  '一二三四五六七八九十 识字卡',
  '三八节 五一 双十一 七分裤',
];

test.each(ordinaryTitles)('"%s" gives nothing away', (title) => {
  expect(supplierContactIn(title, SHOP)).toBeNull();
});

test.each([
  ['【四季青 小满女装】连衣裙', 'shopName'],
  ['连衣裙 13800001234', 'phone'],
  ['连衣裙 +8613800001234', 'phone'],
  ['连衣裙 1 3 8 0 0 0 0 1 2 3 4', 'phone'],
  ['连衣裙 ①③⑧00001234', 'phone'],
  ['连衣裙 (0571) 8888 1234', 'phone'],
  ['连衣裙 400-820-8820', 'phone'],
  ['连衣裙 一三八零零零零一二三四', 'phone'],
  ['连衣裙 幺38 〇〇〇〇 壹贰叁肆一件代发', 'phone'],
  ['连衣裙 13800001234五一特惠', 'phone'],
  ['连衣裙 拿货联系 xiaoman88', 'wechat'],
  ['连衣裙 🛰️xiaoman88', 'wechat'],
  ['连衣裙 xiaoman88（微信）', 'wechat'],
  ['连衣裙 扣扣八八六六一二三', 'wechat'],
  ['连衣裙 微信：xiaoman88', 'wechat'],
  ['连衣裙 加V xiaoman88', 'wechat'],
  ['连衣裙ＶＸ:xiaoman88', 'wechat'],
  ['Dress, WeChat ID: xiaoman88', 'wechat'],
  ['连衣裙 wxid_a1b2c3', 'wechat'],
  ['连衣裙 https://shop.example/1', 'link'],
  ['连衣裙 EXAMPLE.COM', 'link'],
  ['连衣裙 example点com', 'link'],
  ['连衣裙 sales@example.org', 'link'],
])('"%s" holds a %s', (title, kind) => {
  expect(supplierContactIn(title, SHOP)).toBe(kind);
});

test('a Latin shop name counts as a word, not as part of one', () => {
  expect(supplierContactIn('Long sleeve shirt', 'Lee')).toBeNull();
  expect(supplierContactIn('LEE牛仔裤', 'Lee')).toBe('shopName');
});

const title = fc.constantFrom(...ordinaryTitles);
const gap = fc.constantFrom('', ' ', '-', '·', '\u200b', '　');
const fullWidth = (text: string) =>
  text.replace(/\d/g, (digit) => String.fromCharCode(0xff10 + Number(digit)));

test('any mobile number is found, however it is spaced or typed', () => {
  const mobile = fc.stringMatching(/^1[3-9]\d{9}$/);
  fc.assert(
    fc.property(title, mobile, gap, fc.boolean(), (words, phone, between, wide) => {
      const typed = [phone.slice(0, 3), phone.slice(3, 7), phone.slice(7)].join(between);
      expect(supplierContactIn(`${words}电${wide ? fullWidth(typed) : typed}`, SHOP)).toBe('phone');
    }),
  );
});

test("any shop's name is found, also with gaps or a pattern's symbols in it", () => {
  const name = fc.stringMatching(/^[晋江鞋业][晋江鞋业a-z0-9().*+[\\]{1,12}$/);
  fc.assert(
    fc.property(title, name, gap, (words, shopName, between) => {
      const typed = [...shopName.toUpperCase()].join(between);
      expect(supplierContactIn(`${words} ${typed}`, shopName)).toBe('shopName');
    }),
  );
});
