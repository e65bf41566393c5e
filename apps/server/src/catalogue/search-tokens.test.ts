import { MAX_PRICE } from '@huoyuan/domain/money';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { fold, priceRangeTokens, productTokens, requiredTokens, wordsOf } from './search-tokens';

test('a product has the tokens of every part of its text', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), fc.nat(12), fc.nat(40), (title, start, length) => {
      const text = fold(title);
      const part = [...text].slice(start, start + length).join('');
      expect(productTokens(wordsOf(text), {}, [])).toEqual(
        expect.arrayContaining(requiredTokens(wordsOf(part), {})),
      );
    }),
  );
});

test('a few tokens cover a price range, and no price outside it', () => {
  const amount = fc.oneof(fc.nat(300), fc.nat(50_000), fc.nat(MAX_PRICE));
  fc.assert(
    fc.property(amount, amount, amount, (one, another, anywhere) => {
      const [lowest, highest] = [Math.min(one, another), Math.max(one, another)];
      const range = priceRangeTokens(lowest, highest);
      expect(range.length).toBeLessThan(80);
      for (const price of [lowest - 1, lowest, anywhere, highest, highest + 1]) {
        const found = productTokens([], {}, [price]).some((token) => range.includes(token));
        expect(found).toBe(price >= lowest && price <= highest);
      }
    }),
  );
});
