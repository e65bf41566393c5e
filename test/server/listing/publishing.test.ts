import { beijingDay, after, DAY, HOUR } from '@huoyuan/domain/time';
import { operate } from '@huoyuan/server/operator/operate';
import { expect, test } from 'vitest';
import { draftProduct, editOf, listProduct, RETURN_ADDRESS, setUpShop } from '../../actors/listing';
import { listenAs, untilEventsSent } from '../../support/push-listener';
import { worldForFile } from '../../support/world-for-file';

const world = worldForFile();

const offer = (price: number) => ({ price, size: 3, hours: 24 });

test('a deal above 60% is refused, naming the offending SKU, and passes at exactly 60%', async () => {
  const merchant = await world.newMerchant();
  await setUpShop(merchant);
  const draft = await draftProduct(merchant, {
    originalPrice: 10_000,
    price: 6000,
    skus: [{}, {}],
  });
  const productId = draft.id;
  await operate(world.services, 'flag-deal', productId);

  const dear = editOf(draft);
  dear.skus[1].price = 7000;
  await merchant.call('saveProduct', dear);
  expect(await merchant.attempt('publishProduct', { productId })).toMatchObject({
    problem: {
      message: 'Deal price exceeds 60%',
      details: { skus: [{ skuId: draft.skus[1].id, variant: '红色 / L' }] },
    },
  });
  expect((await merchant.call('getMerchantProduct', { productId })).status).toBe('draft');

  await merchant.call('saveProduct', editOf(draft));
  expect((await merchant.call('publishProduct', { productId })).status).toBe('published');
});

test('no edit after publishing can break the deal rule, until the deal is over', async () => {
  const merchant = await world.newMerchant();
  const product = await listProduct(merchant, { originalPrice: 10_000, price: 6000 });
  const tomorrow = beijingDay(after(world.clock.now(), DAY));
  await operate(world.services, 'flag-deal', product.id, tomorrow);

  const dearer = editOf(product, { title: '改过的标题', everySku: { price: 6001, stock: 5 } });
  const withDearSku = editOf(product);
  withDearSku.skus.push({ ...dearer.skus[0], attrs: { 颜色: '蓝色', 尺码: 'M' }, stockSeen: 0 });
  for (const edit of [dearer, withDearSku, editOf(product, { originalPrice: 9999 })]) {
    expect(await merchant.outcome('saveProduct', edit)).toBe('dealPriceTooHigh');
  }
  expect(await merchant.call('getMerchantProduct', { productId: product.id })).toEqual({
    ...product,
    dealDays: [tomorrow],
  });

  world.clock.advance(2 * DAY);
  expect(await merchant.outcome('saveProduct', dearer)).toBe('ok');
});

test('of a price rise and a deal flag at the same moment, only one holds', async () => {
  const merchant = await world.newMerchant();
  for (let round = 0; round < 5; round++) {
    const product = await listProduct(merchant, { originalPrice: 10_000, price: 6000 });
    const outcomes = await Promise.allSettled([
      merchant.call('saveProduct', editOf(product, { everySku: { price: 7000 } })),
      merchant.call('getShop', {}).then(() => operate(world.services, 'flag-deal', product.id)),
    ]);
    expect(outcomes.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  }
});

test('brand goods and group offers keep their limits', async () => {
  const merchant = await world.newMerchant();
  const product = await listProduct(merchant, { originalPrice: 10_000, price: 5000 });
  await operate(world.services, 'flag-brand', product.id);
  const save = (everySku) => merchant.outcome('saveProduct', editOf(product, { everySku }));

  expect(await save({ price: 999 })).toBe('brandPriceTooLow');
  expect(await save({ groupOffer: offer(5000) })).toBe('groupPriceNotLower');
  expect(await save({ groupOffer: offer(999) })).toBe('groupPriceTooLow');
  expect(await save({ groupOffer: { ...offer(1000), size: 1 } })).toBe('invalidInput');
  expect(await save({ groupOffer: offer(1000) })).toBe('ok');
});

test('a title or variant that leads to the supplier is refused, on publishing and after', async () => {
  const merchant = await world.newMerchant('小满女装');
  const draft = await draftProduct(merchant, {
    title: '【小满 女装】连衣裙',
    skus: [{ attrs: { 颜色: '红色' } }, { attrs: { 颜色: '蓝色 138-0000-1234' } }],
  });
  expect(await merchant.attempt('publishProduct', { productId: draft.id })).toMatchObject({
    problem: {
      code: 'revealsSupplier',
      details: { title: 'shopName', skus: [{ skuId: draft.skus[1].id, kind: 'phone' }] },
    },
  });

  const product = await listProduct(merchant, { description: '小满女装，十年老店' });
  const save = (edit) => merchant.outcome('saveProduct', editOf(product, edit));
  expect(await save({ title: '连衣裙 example.com' })).toBe('revealsSupplier');
  expect(await save({ everySku: { attrs: { 微信: 'xiaoman88' } } })).toBe('revealsSupplier');
});

test('publishing needs an image, a return address and, to exclude regions, the remote fee', async () => {
  const merchant = await world.newMerchant();
  expect(await merchant.outcome('publishProduct', await merchant.call('createProduct', {}))).toBe(
    'imageMissing',
  );

  const { id: productId } = await draftProduct(merchant, { freeShipExcludedRegions: ['650000'] });
  expect(await merchant.outcome('publishProduct', { productId })).toBe('returnAddressMissing');
  await merchant.call('updateShop', { returnAddress: RETURN_ADDRESS });
  expect(await merchant.outcome('publishProduct', { productId })).toBe('remoteFeeMissing');
  expect(await merchant.call('updateShop', { remoteFee: 1500 })).toMatchObject({
    remoteFee: 1500,
    returnAddress: RETURN_ADDRESS,
  });
  expect(await merchant.outcome('publishProduct', { productId })).toBe('ok');
});

test('a product arrives once: republishing neither moves publishedAt nor announces it', async () => {
  const merchant = await world.newMerchant();
  await untilEventsSent(world);
  const phone = await listenAs(await world.newReseller());
  const { id: productId, publishedAt } = await listProduct(merchant);

  world.clock.advance(HOUR);
  expect((await merchant.call('unpublishProduct', { productId })).status).toBe('unpublished');
  expect(await merchant.call('publishProduct', { productId })).toMatchObject({
    status: 'published',
    publishedAt,
  });
  const next = await listProduct(merchant);

  await expect
    .poll(() => phone.events.filter(({ type }) => type === 'productPublished'))
    .toMatchObject([{ productId }, { productId: next.id }]);
  phone.close();
});
