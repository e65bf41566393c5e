import { idsOf } from '@huoyuan/domain/collections';
import { MAX_MARKUP, percentMarkup } from '@huoyuan/domain/markup';
import { changeOf, MAX_SELECTION_ITEMS } from '@huoyuan/domain/selection';
import { expect, test } from 'vitest';
import { forwardOf } from '../../actors/forwarding';
import { draftProduct, editProduct, listProduct } from '../../actors/listing';
import {
  copyProduct,
  fixedMarkup,
  listMany,
  select,
  selectedProduct,
  selectionOf,
} from '../../actors/selection';
import { worldForFile } from '../../support/world-for-file';

const world = worldForFile();

test('products are added once each, in order, at her default markup of the time', async () => {
  const reseller = await world.newReseller();
  const [first, second, third] = await listMany(await world.newMerchant(), 3);
  await Promise.all([select(reseller, [first]), select(reseller, [first, first])]);
  await reseller.call('updateAccount', { defaultMarkupBp: 3500 });
  await select(reseller, [second, third, first]);

  expect(await selectionOf(reseller)).toMatchObject([
    { product: { title: 'Goods 2' }, markup: percentMarkup(3500) },
    { product: { title: 'Goods 3' }, markup: percentMarkup(3500) },
    { product: { title: 'Goods 1' }, markup: percentMarkup(2000), customTitle: null },
  ]);
});

test('a draft cannot be added, and nothing beside it is', async () => {
  const [reseller, merchant] = await Promise.all([world.newReseller(), world.newMerchant()]);
  const products = [await listProduct(merchant), await draftProduct(merchant)];
  await expect(select(reseller, products)).rejects.toThrow('notFound');
  expect(await selectionOf(reseller)).toEqual([]);
});

test('one markup for many keeps their titles, and edits and removals are hers alone', async () => {
  const [reseller, other] = await Promise.all([world.newReseller(), world.newReseller()]);
  const products = await listMany(await world.newMerchant(), 2);
  const productIds = idsOf(products);
  await select(reseller, products, { customTitle: ' 自留款 ' });
  const { items: others } = await select(other, products);

  const markup = fixedMarkup(1500);
  await reseller.call('updateSelection', { productIds, markup });
  await reseller.call('updateSelection', { productIds: [productIds[1]], markup, customTitle: ' ' });
  expect(await selectionOf(reseller)).toMatchObject([
    { markup, customTitle: '自留款' },
    { markup, customTitle: null },
  ]);

  await reseller.call('recordForward', forwardOf(products[0]));
  await reseller.call('removeFromSelection', { productIds });
  expect(await selectionOf(reseller)).toEqual([]);
  expect(await selectionOf(other)).toEqual(others);
});

test('a markup out of range is refused', async () => {
  const { reseller, product } = await selectedProduct(world);
  for (const markup of [percentMarkup(MAX_MARKUP + 1), fixedMarkup(-1), fixedMarkup(0.5)]) {
    const outcome = await reseller.outcome('updateSelection', { productIds: [product.id], markup });
    expect(outcome).toBe('invalidInput');
  }
});

test('an item shows what changed since she last forwarded it', async () => {
  const { reseller, merchant, product } = await selectedProduct(world);
  const change = async () => changeOf((await selectionOf(reseller))[0]);
  await reseller.call('recordForward', forwardOf(product));
  expect(await change()).toBeNull();

  await editProduct(merchant, product.id, { everySku: { price: 6400 } });
  expect(await change()).toEqual({ kind: 'price', by: 500 });
  await reseller.call('recordForward', forwardOf(product, { supplierPrice: 6400 }));
  expect(await change()).toBeNull();

  await editProduct(merchant, product.id, { everySku: { stock: 0 } });
  expect(await change()).toEqual({ kind: 'soldOut' });
  await merchant.call('unpublishProduct', { productId: product.id });
  expect(await change()).toEqual({ kind: 'withdrawn' });
});

test('a full selection takes no more', async () => {
  const { reseller, product } = await selectedProduct(world);
  const [extra, ...copies] = await copyProduct(world, product.id, MAX_SELECTION_ITEMS);
  await select(reseller, copies);
  await expect(select(reseller, [extra])).rejects.toThrow('selectionFull');
  await expect(select(reseller, [product])).resolves.toBeDefined();
});
