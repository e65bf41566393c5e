import { DAY } from '@huoyuan/domain/time';
import { operate } from '@huoyuan/server/operator/operate';
import { beforeAll, expect, onTestFinished, test } from 'vitest';
import { type Actor, createActor } from '../../../dev/server/actor';
import { startDevServer } from '../../../dev/server/dev-server';
import { allTitles } from '../../actors/catalogue';
import { draftProduct, listProduct, REMOTE_FEE } from '../../actors/listing';
import { listenAs, untilEventsSent } from '../../support/push-listener';
import { worldForFile } from '../../support/world-for-file';

const world = worldForFile();
let merchant: Actor;
let reseller: Actor;

beforeAll(async () => {
  merchant = await world.newMerchant('小满女装');
  reseller = await world.newReseller();
});

test('New Arrivals pages through what is on sale, newest first, while more arrives', async () => {
  const titles = Array.from({ length: 22 }, (_, n) => `连衣裙 ${n}`);
  for (const title of titles) await listProduct(merchant, { title });
  await draftProduct(merchant);
  const withdrawn = await listProduct(merchant);
  await merchant.call('unpublishProduct', { productId: withdrawn.id });

  const first = await reseller.call('listFeed', { section: 'new' });
  await listProduct(merchant);
  await merchant.call('unpublishProduct', { productId: first.nextCursor! });
  const rest = await allTitles(reseller, 'listFeed', { section: 'new', cursor: first.nextCursor! });

  expect([...first.items.map((card) => card.title), ...rest]).toEqual(titles.toReversed());
});

test('each section lists its own goods, and a deal ends with its day', async () => {
  await listProduct(merchant, { title: '工厂货', section: 'factory' });
  await operate(world.services, 'flag-deal', (await listProduct(merchant, { title: '特价' })).id);
  await operate(world.services, 'flag-brand', (await listProduct(merchant, { title: '大牌' })).id);

  expect(await allTitles(reseller, 'listFeed', { section: 'factory' })).toEqual(['工厂货']);
  expect(await allTitles(reseller, 'listFeed', { section: 'brand' })).toEqual(['大牌']);
  const deals = await reseller.call('listFeed', { section: 'deal' });
  expect(deals.items).toMatchObject([{ title: '特价', section: 'deal' }]);
  expect(deals.dayEndsAt).toMatch(/T16:00:00.000Z$/);

  world.clock.advance(DAY);
  expect(await allTitles(reseller, 'listFeed', { section: 'deal' })).toEqual([]);
  expect(await allTitles(reseller, 'listFeed', { section: 'new' })).toContain('特价');
});

test.each([
  [[5, 5, 5], { price: 4900, pricesDiffer: true, soldOut: false }],
  [[0, 5, 5], { price: 5900, pricesDiffer: false, soldOut: false }],
  [[0, 0, 0], { price: 4900, pricesDiffer: true, soldOut: true }],
])('with stocks of %j, the card shows %j', async (stocks, expected) => {
  const skus = [4900, 5900, 5900].map((price, index) => ({ price, stock: stocks[index] }));
  const { id } = await listProduct(merchant, { skus });
  const { items } = await reseller.call('listFeed', { section: 'new' });
  expect(items[0]).toMatchObject({ id, ...expected });
});

test('a product shows its variants and terms only while it is on sale', async () => {
  const groupOffer = { price: 4900, size: 3, hours: 24 };
  const terms = { freeShipExcludedRegions: ['650000'], returnsAllowed: false, dispatchHours: 72 };
  const { id } = await listProduct(merchant, { ...terms, skus: [{ groupOffer }, { stock: 0 }] });

  const product = await reseller.call('getProduct', { productId: id });
  expect(product).toMatchObject({
    ...terms,
    freeShipping: false,
    remoteFee: REMOTE_FEE,
    suggestedPrice: 8900,
    shopName: '小满女装',
    shopRating: null,
    skus: [
      { variant: '红色 / M', stock: 100, groupOffer },
      { variant: '红色 / L', stock: 0, groupOffer: null },
    ],
  });
  for (const path of [product.thumbnailPath, product.images[0]!.path]) {
    expect((await fetch(world.url + path, { method: 'HEAD' })).status).toBe(200);
  }

  await merchant.call('unpublishProduct', { productId: id });
  for (const productId of [id, (await draftProduct(merchant)).id]) {
    expect(await reseller.outcome('getProduct', { productId })).toBe('notFound');
  }
});

test('a phone on another server hears of a new arrival; an old product is not counted', async () => {
  const old = await listProduct(merchant);
  await merchant.call('unpublishProduct', { productId: old.id });
  const seen = await listProduct(merchant);

  await untilEventsSent(world);
  const other = await startDevServer({ settings: world.services.settings });
  onTestFinished(() => other.close());
  const { events } = await listenAs(createActor(other.url, reseller));

  await merchant.call('publishProduct', { productId: old.id });
  const { id } = await listProduct(merchant);

  await expect.poll(() => events).toEqual([{ type: 'productPublished', productId: id }]);
  expect(await reseller.call('countNewArrivals', { newestId: seen.id })).toEqual({ count: 1 });
  expect(await reseller.call('countNewArrivals', { newestId: id })).toEqual({ count: 0 });
});
