import { readFile } from 'node:fs/promises';
import type { MerchantProduct, SkuInput } from '@huoyuan/contract/endpoints/listing';
import type { Cents } from '@huoyuan/domain/money';
import { gridOf } from '@huoyuan/domain/variants';
import { operate } from '@huoyuan/server/operator/operate';
import type { Actor } from '../server/actor';
import type { DevServer } from '../server/dev-server';
import { signInDemoUser } from './demo-users';
import { flagDemoDeals } from './listing/deals';
import { type DemoShop, demoShops, type Goods } from './listing/goods';
import { drawPictures, loadIllustrations } from './listing/pictures';
import { uploadToProduct } from './media';

/** A product on sale, and who sells it. */
export interface DemoProduct extends MerchantProduct {
  merchant: Actor;
}

interface Listing {
  merchant: Actor;
  shop: DemoShop;
  goods: Goods;
  /** Its place among its shop's goods. */
  place: number;
}

/** Opens the demo's shops and lists their goods. Returns those on sale, newest first. */
export async function loadCatalogue(server: DevServer): Promise<DemoProduct[]> {
  const [illustrationNamed, byShop] = await Promise.all([
    loadIllustrations(),
    Promise.all(demoShops.map((shop) => openShop(server, shop))),
  ]);
  // Oldest first. The shops take turns, so that the feed is mixed.
  const listings = byShop
    .flat()
    .sort((a, b) => a.place - b.place)
    .reverse();

  const drafts = await Promise.all(
    listings.map(async (listing) => {
      const seed = demoShops.indexOf(listing.shop) + listing.place;
      const [illustration, , , , , , { pictures = 3, flag, status } = {}] = listing.goods;
      const images = await drawPictures(illustrationNamed(illustration), pictures, seed);
      const productId = await saveDraft(listing, images);
      if (flag === 'brand') await operate(server.services, 'flag-brand', productId);
      return { merchant: listing.merchant, productId, status };
    }),
  );
  await flagDemoDeals.run(server.services);

  const onSale: DemoProduct[] = [];
  for (const { merchant, productId, status } of drafts) {
    if (status === 'draft') continue;
    const product = await merchant.call('publishProduct', { productId });
    if (status === 'unpublished') await merchant.call('unpublishProduct', { productId });
    else onSale.unshift({ ...product, merchant });
  }
  return onSale;
}

function inCents(yuan: number): Cents {
  return Math.round(yuan * 100);
}

async function openShop(server: DevServer, shop: DemoShop): Promise<Listing[]> {
  const merchant = await (shop.owner
    ? server.signIn(shop.owner.phone, { role: 'merchant', ...shop.owner })
    : signInDemoUser(server, 'merchant'));
  const { displayName: name, login: phone } = merchant.account;
  const [province, city, district] = shop.regions;
  await merchant.call('updateShop', {
    remoteFee: inCents(shop.remoteFee),
    returnAddress: { name, phone, province, city, district, detail: shop.street },
  });
  return shop.goods.map((goods, place) => ({ merchant, shop, goods, place }));
}

async function saveDraft(
  { merchant, shop, goods, place }: Listing,
  images: Buffer[],
): Promise<string> {
  const [, title, category, price, originalPrice, , extras] = goods;
  const { productId } = await merchant.call('createProduct', {});
  const video = extras?.hasVideo && (await readFile(new URL('listing/dress.mp4', import.meta.url)));
  await merchant.call('saveProduct', {
    productId,
    title,
    category,
    itemCode: `${shop.prefix}${101 + place}`,
    section: 'new',
    imageKeys: await Promise.all(
      images.map((image) => uploadToProduct(merchant, productId, image)),
    ),
    videoKey: video ? await uploadToProduct(merchant, productId, video, 'video/mp4') : null,
    originalPrice: inCents(originalPrice),
    suggestedPrice: inCents(Math.ceil(price * 1.5 + (extras?.step ?? 0))),
    freeShipExcludedRegions: [],
    returnsAllowed: true,
    dispatchHours: 48,
    forwardAllowed: true,
    skus: skusOf(goods),
    ...shop.usual,
    ...extras,
  });
  return productId;
}

/** The ninth SKU of a product is sold out, to show how that looks. */
const STOCK_LEVELS = [320, 180, 260, 95, 410, 150, 230, 12, 0];

function skusOf([, , , price, , written, { step = 0, groupPrice } = {}]: Goods): SkuInput[] {
  const options = [...written.matchAll(/(\S+):(\S+)/g)].map(([, name = '', values = '']) => ({
    name,
    values: values.split(','),
  }));
  return gridOf(options).map((attrs, index) => ({
    attrs,
    price: inCents(price + step * index),
    stock: STOCK_LEVELS[index] ?? 0,
    stockSeen: 0,
    groupOffer: groupPrice ? { price: inCents(groupPrice), size: 3, hours: 24 } : null,
  }));
}
