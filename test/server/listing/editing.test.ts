import { MAX_SKUS } from '@huoyuan/contract/endpoints/listing';
import { expect, test } from 'vitest';
import { buy } from '../../../dev/server/shopping';
import { newSale } from '../../actors/checkout';
import { draftProduct, editOf, listProduct } from '../../actors/listing';
import { levelsOf, movementsOf } from '../../support/books';
import { worldForFile } from '../../support/world-for-file';

const world = worldForFile();

test('an editor left open during sales does not bring stock back', async () => {
  const { merchant, reseller, product, skuId, line } = await newSale(world, { stock: 10, qty: 3 });
  await buy(reseller, [line]);

  const saved = await merchant.call('saveProduct', editOf(product, { everySku: { price: 6900 } }));
  expect(saved.skus).toMatchObject([{ id: skuId, price: 6900, stock: 7 }]);

  const recount = { everySku: { stock: 12 } };
  expect(await merchant.attempt('saveProduct', editOf(product, recount))).toMatchObject({
    problem: { code: 'stockChanged', details: { skus: [{ skuId, stock: 7 }] } },
  });
  expect(await levelsOf(world, skuId)).toEqual({ stock: 7, reserved: 3 });

  await merchant.call('saveProduct', editOf(saved, recount));
  expect(await movementsOf(world, skuId)).toEqual([
    ['set', 10, 0],
    ['reserve', -3, 3],
    ['set', 5, 0],
  ]);
});

test('a dropped variant is archived, and comes back as the same SKU with the new count', async () => {
  const { merchant, reseller, product, skuId, line } = await newSale(world, { stock: 10 });
  await buy(reseller, [line]);
  const blue = { attrs: { 颜色: '蓝色', 尺码: 'M' }, stock: 4, stockSeen: 0 };
  const swapped = await merchant.call('saveProduct', editOf(product, { everySku: blue }));
  expect(swapped.skus).toMatchObject([{ variant: '蓝色 / M', stock: 4 }]);
  expect(swapped.skus[0].id).not.toBe(skuId);
  expect(await levelsOf(world, skuId)).toEqual({ stock: 9, reserved: 1 });

  const fromStaleEditor = await merchant.call('saveProduct', editOf(product));
  expect(fromStaleEditor.skus).toMatchObject([{ id: skuId, stock: 9 }]);

  const readded = await merchant.call(
    'saveProduct',
    editOf(product, { everySku: { ...blue, stock: 0 } }),
  );
  expect(readded.skus).toMatchObject([{ id: swapped.skus[0].id, stock: 0 }]);
});

test('the largest grid is saved in its order, and bad input changes nothing', async () => {
  const merchant = await world.newMerchant();
  const product = await listProduct(merchant, { skus: Array(MAX_SKUS).fill({}) });
  const { skus } = editOf(product);
  const [image] = product.imageKeys;

  const badEdits = [
    { title: '  ' },
    { skus: [] },
    { skus: [skus[0], skus[0]] },
    { skus: [skus[0], { ...skus[1], attrs: { 口味: '抹茶' } }] },
    { skus: [...skus, { ...skus[0], attrs: { 颜色: '蓝色', 尺码: 'M' } }] },
    { everySku: { price: 0 } },
    { everySku: { price: 59.9 } },
    { everySku: { stock: -1 } },
    { imageKeys: [image, image] },
    { videoKey: image },
    { freeShipExcludedRegions: ['新疆'] },
    { dispatchHours: 0 },
    { section: 'deal' },
  ];
  for (const edit of badEdits) {
    expect(await merchant.outcome('saveProduct', editOf(product, edit))).toBe('invalidInput');
  }

  const ownFlags = { isBrand: true, dealDays: ['2099-01-01'], skus: skus.toReversed() };
  expect(await merchant.call('saveProduct', editOf(product, ownFlags))).toEqual({
    ...product,
    skus: product.skus.toReversed(),
  });
});

test('a merchant pages through her own products, by status and by words', async () => {
  const merchant = await world.newMerchant();
  await listProduct(await world.newMerchant());
  await merchant.call('createProduct', {});
  await Promise.all(Array.from({ length: 20 }, () => draftProduct(merchant, { images: [] })));
  const shirt = await listProduct(merchant, {
    title: '100%纯棉 T恤',
    itemCode: 'AB-12',
    skus: [{ price: 1900, stock: 0 }, { price: 2500 }],
  });
  const list = (input) => merchant.call('listMerchantProducts', input);

  const first = await list({});
  expect(first.items).toHaveLength(20);
  expect(await list({ cursor: first.nextCursor })).toMatchObject({
    items: [{ thumbnail: null }],
    nextCursor: null,
  });

  const row = { id: shirt.id, lowestPrice: 1900, highestPrice: 2500, stock: 100, soldOutSkus: 1 };
  for (const filter of [{ status: 'published' }, { search: 'ａｂ-12 t恤' }, { search: '%' }]) {
    expect((await list(filter)).items).toMatchObject([row]);
  }
  expect((await list({ status: 'draft', search: 'T恤' })).items).toEqual([]);
});

test('a draft can be deleted and saved back, but not once it has been on sale', async () => {
  const merchant = await world.newMerchant();
  const [draft, sold] = await Promise.all([draftProduct(merchant), listProduct(merchant)]);
  await merchant.call('unpublishProduct', { productId: sold.id });
  expect(await merchant.outcome('deleteDraft', { productId: sold.id })).toBe('notADraft');

  const deleted = await merchant.call('deleteDraft', { productId: draft.id });
  expect((await merchant.call('listMerchantProducts', {})).items).toMatchObject([{ id: sold.id }]);
  expect(await merchant.outcome('publishProduct', { productId: draft.id })).toBe('imageMissing');
  expect(await merchant.call('saveProduct', editOf(deleted))).toEqual(draft);
});
