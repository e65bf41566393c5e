import { expect, test } from 'vitest';
import { contentOf, draftLike, draftOf, draftShape, withDraft } from './draft';
import { regrid, splitValues } from './product-form';

function product(stocks: number[], changes = {}) {
  const skus = stocks.map((stock, index) => ({
    attrs: { 颜色: ['红色', '蓝色'][index] },
    price: 5900 + index,
    stock,
    groupOffer: null,
  }));
  const words = {
    title: '连衣裙',
    description: '',
    itemCode: '',
    category: 'women',
    section: 'new',
  };
  const media = { imageKeys: ['a.jpg'], thumbnails: ['/a'], videoKey: null };
  const prices = { originalPrice: 12_900, suggestedPrice: 8900, freeShipExcludedRegions: [] };
  const terms = { returnsAllowed: true, dispatchHours: 48, forwardAllowed: true };
  return { ...words, ...media, ...prices, ...terms, skus, ...changes };
}

const saved = (stocks: number[], changes = {}) => contentOf(product(stocks, changes), []);

test('an editor that was only looked at leaves no draft', () => {
  expect(draftOf(saved([10]), saved([10]))).toBeUndefined();
});

test('a draft brings back what she typed, and all else follows the server', () => {
  const shown = saved([10, 10], { title: '新标题' });
  shown.skus[1].stock = 30;
  shown.suggestedPrice = NaN;
  const stored = draftShape.parse(JSON.parse(JSON.stringify(draftOf(saved([10, 10]), shown))));

  expect(withDraft(saved([7, 6], { itemCode: 'A1' }), stored)).toMatchObject({
    title: '新标题',
    itemCode: 'A1',
    suggestedPrice: null,
    skus: [
      { stock: 7, stockSeen: 7 },
      { stock: 30, stockSeen: 10 },
    ],
  });
});

test('a similar product takes variants, prices and terms, but no words, pictures or stock', () => {
  const model = product([10, 20], { itemCode: 'A1', dispatchHours: 24 });
  const blank = saved([], { title: '', imageKeys: [] });

  expect(withDraft(blank, draftLike(model))).toMatchObject({
    title: '',
    itemCode: '',
    images: [],
    category: 'women',
    dispatchHours: 24,
    options: [{ name: '颜色', values: ['红色', '蓝色'] }],
    skus: [
      { price: 5900, stock: null, stockSeen: 0 },
      { price: 5901, stock: null, stockSeen: 0 },
    ],
  });
});

test("a new side of the grid takes each colour's price, and no stock", () => {
  const { options, skus } = saved([10, 20]);
  const sized = regrid(
    [...options, { name: '尺码', values: splitValues('M，175/96A、 ') }],
    skus,
    skus,
  );
  expect(sized.map(({ price, stock }) => [price, stock])).toEqual([
    [5900, null],
    [5900, null],
    [5901, null],
    [5901, null],
  ]);
  expect(regrid(options, sized, skus)).toEqual(skus);
});
