import { idsOf } from '@huoyuan/domain/collections';
import { expect, test } from 'vitest';
import { addRecipients } from '../../actors/addresses';
import { newSale } from '../../actors/checkout';
import { draftProduct } from '../../actors/listing';
import { worldForFile } from '../../support/world-for-file';

const world = worldForFile();

test('a line of the same SKU, recipient and note adds to the one that is there', async () => {
  const { reseller, line } = await newSale(world);
  await reseller.call('addCartLines', { lines: [line, line] });
  await reseller.call('addCartLines', { lines: [line, { ...line, note: '周末送' }] });

  const { lines } = await reseller.call('getCart', {});
  expect(lines).toMatchObject([
    { qty: 3, note: '' },
    { qty: 1, note: '周末送' },
  ]);
});

test('a line is split across recipients, and keeps its id for the first', async () => {
  const { reseller, skuId } = await newSale(world);
  const addressIds = idsOf(await addRecipients(reseller, 3));
  await reseller.call('addCartLines', { lines: [{ skuId, qty: 4 }] });
  const [{ id: lineId }] = (await reseller.call('getCart', {})).lines;

  await reseller.call('changeCartLine', { lineId, addressIds });
  const { lines, addresses } = await reseller.call('getCart', {});
  expect(lines).toMatchObject([2, 1, 1].map((qty, n) => ({ addressId: addressIds[n], qty })));
  expect(lines[0].id).toBe(lineId);
  expect(addresses).toHaveLength(3);
});

test('lines that take another variant keep their recipients, and join their twins', async () => {
  const { reseller, product, line } = await newSale(world, { skus: [{}, {}] });
  const skuId = product.skus[1].id;
  const lines = [line, { ...line, note: '周末送' }, { ...line, skuId, qty: 2 }];
  await reseller.call('addCartLines', { lines });
  const lineIds = idsOf((await reseller.call('getCart', {})).lines).slice(0, 2);

  await reseller.call('changeCartVariant', { lineIds, skuId });
  expect((await reseller.call('getCart', {})).lines).toMatchObject([
    { skuId, addressId: line.addressId, qty: 1, note: '周末送' },
    { skuId, addressId: line.addressId, qty: 3, note: '' },
  ]);
});

test('removed lines are restored to their places', async () => {
  const { reseller, line } = await newSale(world);
  const notes = [...'abcdefgh'];
  await reseller.call('addCartLines', { lines: notes.map((note) => ({ ...line, note })) });
  const removed = (await reseller.call('getCart', {})).lines.filter((_, n) => n % 2 === 0);
  await reseller.call('removeCartLines', { lineIds: idsOf(removed) });

  await reseller.call('restoreCartLines', { lines: removed });
  expect((await reseller.call('getCart', {})).lines.map(({ note }) => note)).toEqual(notes);
});

test('the resale price is rounded half up at her markup', async () => {
  const { reseller, line } = await newSale(world, { price: 2990 });
  await reseller.call('updateAccount', { defaultMarkupBp: 1500 });
  await reseller.call('addCartLines', { lines: [line] });
  expect((await reseller.call('getCart', {})).skus).toMatchObject([{ resalePrice: 3439 }]);
});

test('a negative, zero, fractional or huge quantity is refused and changes nothing', async () => {
  const { reseller, line } = await newSale(world);
  await reseller.call('addCartLines', { lines: [line] });
  const before = await reseller.call('getCart', {});

  for (const qty of [-1, 0, 1.5, 10_000, '2', null]) {
    expect(await reseller.outcome('addCartLines', { lines: [{ ...line, qty }] })).toBe(
      'invalidInput',
    );
    expect(await reseller.outcome('changeCartLine', { lineId: before.lines[0].id, qty })).toBe(
      'invalidInput',
    );
  }
  expect(await reseller.outcome('addCartLines', { lines: [{ ...line, qty: 9999 }] })).toBe(
    'quantityTooHigh',
  );
  expect(await reseller.call('getCart', {})).toEqual(before);
});

test("a draft's SKU cannot be added", async () => {
  const { merchant, reseller } = await newSale(world);
  const { skus } = await draftProduct(merchant);
  expect(await reseller.outcome('addCartLines', { lines: [{ skuId: skus[0].id, qty: 1 }] })).toBe(
    'notFound',
  );
});
