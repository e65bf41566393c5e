import { basename } from 'node:path';
import { PAGE_SIZE } from '@huoyuan/contract/fields';
import { expect, test } from 'vitest';
import { editProduct, listProduct } from '../../actors/listing';
import { colourOf, plainImage } from '../../actors/media';
import { copyProduct, fixedMarkup, select, selectedProduct } from '../../actors/selection';
import { worldForFile } from '../../support/world-for-file';

const world = worldForFile();

/** Everything that a customer can reach from a link: each address, with its headers and bytes. */
async function crawl(url: string, found = new Map<string, string>()) {
  if (found.has(url)) return found;
  const reply = await fetch(url);
  expect(reply.status, url).toBe(200);
  const body = await reply.text();
  found.set(url, JSON.stringify([...reply.headers]) + body);
  for (const [, target] of body.matchAll(/(?:href|src)="(?!data:)([^"]+)"/g)) {
    const next = new URL(target, url);
    expect(next.origin).toBe(new URL(url).origin);
    await crawl(next.href, found);
  }
  return found;
}

async function statusesOf(urls: string[]) {
  return new Set(await Promise.all(urls.map(async (url) => (await fetch(url)).status)));
}

const open = async (reseller) => (await reseller.call('openStorefront', {})).link;

test('nothing that a customer can fetch holds the shop, the wholesale price or a way to them', async () => {
  const merchant = await world.newMerchant('四季青小满女装');
  const reseller = await world.newReseller('小美优选');
  const dress = await listProduct(merchant, {
    description: '四季青小满女装 档口直发',
    itemCode: 'XM-SECRET',
    skus: [{ price: 5937 }, { price: 6173 }],
    images: [await plainImage('red'), await plainImage('blue')],
  });
  const atCost = await listProduct(merchant, { title: '自用茶壶', price: 4519 });
  await select(reseller, [dress]);
  await select(reseller, [atCost], { markup: fixedMarkup(0) });

  const found = await crawl(await open(reseller));
  const bytes = [...found].join();
  for (const shown of ['小美优选', '¥71.24', '¥74.08', '红色 / L', '自用茶壶', '价格请私聊']) {
    expect(bytes).toContain(shown);
  }
  const imageNames = dress.imageKeys.map((key) => basename(key, '.jpg'));
  const ids = [dress.id, atCost.id, merchant.account.merchant.id, ...imageNames];
  for (const secret of ['小满', '档口', 'XM-SECRET', '/media', ...ids]) {
    expect(bytes).not.toContain(secret);
  }
  expect(bytes).not.toMatch(/(?<![\w-])(59\.?37|61\.?73|45\.?19)(?![\w-])/);
  expect(await colourOf([...found.keys()].find((url) => url.endsWith('/1.jpg')))).toBe('blue');
});

test('it is off until she opens it, and a revoked link stays dead, images too', async () => {
  const { reseller } = await selectedProduct(world);
  expect(await reseller.call('getStorefront', {})).toEqual({ link: null });
  const link = await open(reseller);
  expect(await open(reseller)).toBe(link);
  const urls = [...(await crawl(link)).keys()];
  expect(urls).toHaveLength(4);

  await reseller.call('closeStorefront', {});
  expect((await crawl(await open(reseller))).size).toBe(4);
  expect(await statusesOf(urls)).toEqual(new Set([404]));
});

test.each([
  ['may not be forwarded', (shop, id) => editProduct(shop, id, { forwardAllowed: false })],
  ['are withdrawn', (shop, productId) => shop.call('unpublishProduct', { productId })],
])('goods that %s leave it', async (_case, change) => {
  const { reseller, merchant, product } = await selectedProduct(world);
  const [link, ...ofProduct] = (await crawl(await open(reseller))).keys();
  await change(merchant, product.id);
  expect([...(await crawl(link)).keys()]).toEqual([link]);
  expect(await statusesOf(ofProduct)).toEqual(new Set([404]));
});

test("one storefront's link opens no item of another", async () => {
  const { reseller } = await selectedProduct(world);
  const [link, ...ofProduct] = (await crawl(await open(reseller))).keys();
  const otherLink = await open(await world.newReseller());
  const mixed = ofProduct.map((url) => url.replace(link, otherLink));
  expect(await statusesOf(mixed)).toEqual(new Set([404]));
});

test('a long selection comes in pages', async () => {
  const { reseller, product } = await selectedProduct(world);
  await select(reseller, await copyProduct(world, product.id, PAGE_SIZE));
  const found = await crawl(await open(reseller));
  const tileCounts = [...found.values()].map((page) => page.match(/cover\.jpg/g)?.length);
  expect(tileCounts.filter(Boolean)).toEqual([PAGE_SIZE, 1]);
});
