import { expect, test } from 'vitest';
import { mayStateOtherTerms } from './terms-line';

test.each([
  ['¥78 Free shipping', {}, false],
  ['今日特价 ¥78 包邮！', {}, false],
  ['¥78 起 包邮（偏远地区除外）', { pricesDiffer: true, freeShipping: false }, false],
  ['Only ¥78!', { freeShipping: false }, false],
  ['全国包邮', {}, false],
  ['¥78 Free shipping', { freeShipping: false }, true],
  ['¥78 Free shipping', { pricesDiffer: true }, true],
  ['from ¥78 Free shipping', {}, true],
  ['¥78 包邮（偏远地区除外）', {}, true],
  ['全国包邮', { freeShipping: false }, true],
  ['With free shipping!', { freeShipping: false }, true],
])('%s, on the terms %o, needs a look: %s', (caption, terms, expected) => {
  const today = { price: 7800, pricesDiffer: false, freeShipping: true, ...terms };
  expect(mayStateOtherTerms(caption, today)).toBe(expected);
});
