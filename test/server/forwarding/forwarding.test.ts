import { PAGE_SIZE } from '@huoyuan/contract/fields';
import { percentMarkup } from '@huoyuan/domain/markup';
import { expect, test } from 'vitest';
import { forwardOf } from '../../actors/forwarding';
import { draftProduct } from '../../actors/listing';
import { fixedMarkup, listMany, select, selectedProduct } from '../../actors/selection';
import { worldForFile } from '../../support/world-for-file';

const world = worldForFile();

test('products come in the order asked for, on her own terms or else her default', async () => {
  const reseller = await world.newReseller();
  const [plain, hers] = await listMany(await world.newMerchant(), 2);
  const terms = { markup: fixedMarkup(3000), customTitle: '自留款' };
  await select(reseller, [hers], terms);
  await reseller.call('recordForward', forwardOf(plain));

  const { items } = await reseller.call('prepareForward', { productIds: [hers.id, plain.id] });
  expect(items).toMatchObject([
    { ...terms, isSelected: true, lastForward: null, images: [{}] },
    { markup: percentMarkup(2000), isSelected: false, lastForward: { supplierPrice: 5900 } },
  ]);
});

test('the server refuses a product that may not be forwarded, and a draft', async () => {
  const { reseller, merchant, product } = await selectedProduct(world, { forwardAllowed: false });
  const { items } = await reseller.call('prepareForward', { productIds: [product.id] });
  expect(items[0].images).toEqual([]);
  expect(await reseller.outcome('recordForward', forwardOf(product))).toBe('forwardNotAllowed');

  const draft = await draftProduct(merchant);
  expect(await reseller.outcome('prepareForward', { productIds: [draft.id] })).toBe('notFound');
  expect(await reseller.outcome('recordForward', forwardOf(draft))).toBe('notFound');
  expect((await reseller.call('listForwards', {})).items).toEqual([]);
});

test('her history is paged, newest first, and outlives the product', async () => {
  const { reseller, merchant, product } = await selectedProduct(world);
  const captions = Array.from({ length: PAGE_SIZE + 1 }, (_, n) => `第 ${n} 次`);
  for (const caption of captions) {
    await reseller.call('recordForward', forwardOf(product, { caption }));
  }
  await merchant.call('unpublishProduct', { productId: product.id });

  const first = await reseller.call('listForwards', {});
  const second = await reseller.call('listForwards', { cursor: first.nextCursor });
  const records = [...first.items, ...second.items];
  expect(records.map(({ caption }) => caption)).toEqual(captions.toReversed());
  expect(second).toMatchObject({ nextCursor: null, items: [{ mode: 'merged', onSale: false }] });
  expect((await (await world.newReseller()).call('listForwards', {})).items).toEqual([]);
});
