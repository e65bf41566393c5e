import type { Input } from '@huoyuan/contract/calls';
import { operate } from '@huoyuan/server/operator/operate';
import fc from 'fast-check';
import { beforeAll, expect, test } from 'vitest';
import type { Actor } from '../../../dev/server/actor';
import { allTitles } from '../../actors/catalogue';
import { draftProduct, editProduct, listProduct } from '../../actors/listing';
import { worldForFile } from '../../support/world-for-file';

const DRESS = '女装法式碎花连衣裙';
const SKIRT = '半身裙 女 童装';
const SHIRT = '2027春季新款纯棉T恤 100%棉';
const FAN = 'ＵＳＢ_风扇 mini\\pro 🌀𠮷';

const goods = [
  { title: DRESS, itemCode: 'Lq-8801', price: 5900, freeShipExcludedRegions: ['650000'] },
  { title: SKIRT, itemCode: '', category: 'kids', price: 3900, returnsAllowed: false },
  { title: SHIRT, itemCode: 'T100', skus: [{ price: 1900, stock: 0 }, { price: 2990 }] },
  { title: FAN, itemCode: '', category: 'digital', price: 4500 },
] satisfies Parameters<typeof listProduct>[1][];

const world = worldForFile();
let merchant: Actor;
let reseller: Actor;

const search = (input: Input<'searchProducts'>) => allTitles(reseller, 'searchProducts', input);

beforeAll(async () => {
  // Spreads a few products over many buckets, as a large catalogue would.
  await world.services.pool.query('alter table search_entries alter position set increment 1500');
  merchant = await world.newMerchant();
  reseller = await world.newReseller();
  for (const product of goods) await listProduct(merchant, product);
});

test.each([
  ['裙', [SKIRT, DRESS]],
  ['女装', [DRESS]],
  ['装　女', [SKIRT, DRESS]],
  ['2027春季 T恤', [SHIRT]],
  ['２０２７ ｔ恤', [SHIRT]],
  ['usb MINI', [FAN]],
  ['lQ-8801', [DRESS]],
  ['%', [SHIRT]],
  ['_', [FAN]],
  ['\\', [FAN]],
  ['女%裙', []],
  ['连_裙', []],
  ['𠮷', [FAN]],
  ['裙 T恤', []],
  [`'"{},NULL`, []],
])('%s finds %j', async (keyword, titles) => {
  expect(await search({ keyword })).toEqual(titles);
});

test('results equal a substring match of every word', async () => {
  const plain = (text: string) => text.normalize('NFKC').toLowerCase();
  const characters = [...goods.map(({ title, itemCode }) => title + itemCode).join('')];
  const word = fc
    .tuple(fc.nat(characters.length), fc.integer({ min: 1, max: 5 }))
    .map(([start, length]) => characters.slice(start, start + length).join(''));

  await fc.assert(
    fc.asyncProperty(fc.array(word, { minLength: 1, maxLength: 2 }), async (words) => {
      const keyword = words.join(' ');
      const wanted = plain(keyword).split(' ');
      const matching = goods.filter(({ title, itemCode }) =>
        wanted.every((part) => plain(title).includes(part) || plain(itemCode).includes(part)),
      );
      expect(await search({ keyword })).toEqual(matching.map(({ title }) => title).reverse());
    }),
  );
});

test.each<[Input<'searchProducts'>, string[]]>([
  [{ category: 'kids' }, [SKIRT]],
  [{ keyword: '裙', freeShipping: true }, [SKIRT]],
  [{ keyword: '裙', returnsAllowed: true }, [DRESS]],
  [{ keyword: '裙', returnsAllowed: false, freeShipping: false }, [SKIRT, DRESS]],
  [{ minPrice: 3900, maxPrice: 4500 }, [FAN, SKIRT]],
  [{ minPrice: 3901, maxPrice: 4499 }, []],
  [{ keyword: '裙', minPrice: 4000 }, [DRESS]],
  [{ maxPrice: 2990 }, [SHIRT]],
  // Its cheaper variant is sold out, so the card would show a price outside the range.
  [{ maxPrice: 2000 }, []],
])('the filters %j leave %j', async (input, titles) => {
  expect(await search(input)).toEqual(titles);
});

test('a range that ends before it starts is refused', async () => {
  const range = { minPrice: 500, maxPrice: 100 };
  expect(await reseller.outcome('searchProducts', range)).toBe('invalidInput');
});

test('pages run newest first across buckets, and an edit does not lift a product', async () => {
  const titles = Array.from({ length: 23 }, (_, n) => `茶壶 ${n}`);
  const listed = [];
  for (const title of titles) listed.push(await listProduct(merchant, { title }));
  await editProduct(merchant, listed[0]!.id, { itemCode: 'CH-1' });

  expect(await search({ keyword: '茶壶' })).toEqual(titles.toReversed());
});

test('search follows edits, and leaves out whatever is off sale', async () => {
  await draftProduct(merchant, { title: '草稿雨伞' });
  const { id: productId } = await listProduct(merchant, { title: '折叠雨伞' });
  await editProduct(merchant, productId, { title: '遮阳伞', everySku: { price: 900 } });
  expect(await search({ keyword: '雨伞' })).toEqual([]);
  expect(await search({ keyword: '伞', maxPrice: 1000 })).toEqual(['遮阳伞']);

  await merchant.call('unpublishProduct', { productId });
  expect(await search({ keyword: '伞' })).toEqual([]);
  await merchant.call('publishProduct', { productId });
  expect(await search({ keyword: '伞' })).toEqual(['遮阳伞']);
  await operate(world.services, 'take-down', productId);
  expect(await search({ keyword: '伞' })).toEqual([]);
});
