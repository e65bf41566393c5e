import { listProvinces } from '@huoyuan/address/regions';
import {
  MAX_DESCRIPTION_LENGTH,
  MAX_DISPATCH_HOURS,
  MAX_GROUP_HOURS,
  MAX_GROUP_SIZE,
  MAX_IMAGES,
  MAX_ITEM_CODE_LENGTH,
  MAX_OPTION_LENGTH,
  MAX_STOCK,
  MAX_TITLE_LENGTH,
  type MerchantProduct,
} from '@huoyuan/contract/endpoints/listing';
import { MAX_PRICE } from '@huoyuan/domain/money';
import { dealCeiling } from '@huoyuan/domain/price-rules';
import { gridOf } from '@huoyuan/domain/variants';
import type { Actor } from '../../dev/server/actor';
import { drawPictures, loadIllustrations } from '../../dev/demo/listing/pictures';
import { draftProduct, listProduct } from '../../test/actors/listing';
import { LONGEST_PRICE, longestAddress, longestTitle, NAMED } from './longest';

/** The coat is at every limit, the socks sell by the ten thousand, and the dress is ordinary. */
export type Goods = Record<'coat' | 'socks' | 'dress' | 'deal' | 'withdrawn', MerchantProduct>;

const option = (start: string): string => start.padEnd(MAX_OPTION_LENGTH, '（加绒加厚升级款）');

const LONGEST_VARIANTS = gridOf([
  { name: option('颜色'), values: ['燕麦色', '雾霾蓝'].map(option) },
  { name: option('尺码'), values: ['M', 'XXXL'].map(option) },
  { name: option('包装'), values: ['礼盒'].map(option) },
]);

export async function listGoods(merchant: Actor): Promise<Goods> {
  const illustration = await loadIllustrations();
  const pictures = (name: string, count = 1): Promise<Buffer[]> =>
    drawPictures(illustration(name), count, name.length);
  const dearest = {
    price: LONGEST_PRICE,
    originalPrice: MAX_PRICE,
    suggestedPrice: MAX_PRICE,
    stock: MAX_STOCK,
    itemCode: 'HY'.padEnd(MAX_ITEM_CODE_LENGTH, '-W2027'),
    dispatchHours: MAX_DISPATCH_HOURS,
  };
  const groupOffer = { price: LONGEST_PRICE - 11, size: MAX_GROUP_SIZE, hours: MAX_GROUP_HOURS };

  await merchant.call('updateShop', {
    remoteFee: LONGEST_PRICE,
    returnAddress: longestAddress('退货仓'),
  });
  await draftProduct(merchant, { ...dearest, title: longestTitle('真丝衬衫') });
  return {
    withdrawn: await listProduct(merchant, {
      ...dearest,
      title: longestTitle('羊毛围巾'),
      images: await pictures('scarf'),
    }),
    deal: await listProduct(merchant, {
      ...dearest,
      title: longestTitle('头层牛皮手提包'),
      price: dealCeiling(LONGEST_PRICE),
      images: await pictures('handbag'),
    }),
    dress: await listProduct(merchant, {
      title: NAMED.dress,
      stock: MAX_STOCK,
      images: await pictures('dress'),
    }),
    socks: await listProduct(merchant, {
      title: NAMED.socks.padEnd(MAX_TITLE_LENGTH, ' Merino Wool Mountaineering Socks,'),
      section: 'factory',
      price: 99_999,
      stock: MAX_STOCK,
      images: await pictures('socks'),
    }),
    coat: await listProduct(merchant, {
      ...dearest,
      title: longestTitle(NAMED.coat),
      description: ''.padEnd(MAX_DESCRIPTION_LENGTH, '手工缝制，版型挺括，不起球，建议干洗。'),
      freeShipExcludedRegions: listProvinces()
        .slice(1)
        .map(({ code }) => code),
      skus: LONGEST_VARIANTS.map((attrs) => ({ attrs, groupOffer })),
      images: await pictures('coat', MAX_IMAGES),
    }),
  };
}

export function skuOf({ skus }: MerchantProduct, place = 0): string {
  return skus[place]?.id ?? '';
}
