import fc from 'fast-check';
import { expect, test } from 'vitest';
import { mayNameOldPrice, repriceCaption } from './caption';
import { formatYuan, MAX_PRICE } from './money';

test('repricing changes her price and no other amount', () => {
  const price = fc.integer({ min: 1, max: MAX_PRICE });
  const three = fc.uniqueArray(price, { minLength: 3, maxLength: 3 });
  fc.assert(
    fc.property(three, ([before, after, other]) => {
      const at = (hers) => `专柜${formatYuan(other)}，今天${formatYuan(hers)}. 包邮`;
      const written = { text: at(before), price: before };
      expect(repriceCaption(written, after)).toBe(at(after));
      expect(mayNameOldPrice(written, after)).toBe(false);
    }),
  );
});

test.each([
  ['¥70 ¥700 ¥70.50 ¥70,000', '¥80 ¥700 ¥70.50 ¥70,000'],
  ['￥70.0 包邮', '¥80 包邮'],
])('%s at ¥80 reads %s', (text, expected) => {
  expect(repriceCaption({ text, price: 7000 }, 8000)).toBe(expected);
});

test('a price in her own spelling is flagged once it is out of date', () => {
  const written = { text: '七十块包邮', price: 7000 };
  expect(mayNameOldPrice(written, 7000)).toBe(false);
  expect(mayNameOldPrice(written, 8000)).toBe(true);
});
