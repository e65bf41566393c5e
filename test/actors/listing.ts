import type { Input } from '@huoyuan/contract/calls';
import type { MerchantProduct, ProductInput, SkuInput } from '@huoyuan/contract/endpoints/listing';
import { uploadToProduct } from '../../dev/demo/media';
import type { Actor } from '../../dev/server/actor';
import { plainImage } from './media';

export const REMOTE_FEE = 1200;

export const RETURN_ADDRESS = {
  name: '退货仓',
  phone: '13700009999',
  province: '广东省',
  city: '广州市',
  district: '白云区',
  detail: '石井大道 88 号 3 号仓',
};

interface ProductOverrides extends Partial<Omit<ProductInput, 'skus' | 'imageKeys'>> {
  /** The price and the stock of every SKU that names none: ¥59 and 100. */
  price?: number;
  stock?: number;
  /** One SKU, 红色 / M, unless given. Those without `attrs` get sizes of their own. */
  skus?: Partial<SkuInput>[];
  /** JPEG files. One plain image, unless given. */
  images?: Uint8Array[];
}

const SIZES = ['M', 'L', 'XL', 'S'];

/** Saves a complete product, and leaves it a draft. */
export async function draftProduct(merchant: Actor, overrides: ProductOverrides = {}) {
  const { price = 5900, stock = 100, skus = [{}], images, ...fields } = overrides;
  const { productId } = await merchant.call('createProduct', {});
  const files = images ?? [await plainImage()];
  return merchant.call('saveProduct', {
    productId,
    title: '法式碎花连衣裙',
    description: '',
    itemCode: '',
    category: 'women',
    section: 'new',
    imageKeys: await Promise.all(files.map((file) => uploadToProduct(merchant, productId, file))),
    videoKey: null,
    originalPrice: 12_900,
    suggestedPrice: 8900,
    freeShipExcludedRegions: [],
    returnsAllowed: true,
    dispatchHours: 48,
    forwardAllowed: true,
    skus: skus.map((sku, index) => ({
      attrs: { 颜色: '红色', 尺码: SIZES[index] ?? `${index}号` },
      price,
      stock,
      stockSeen: 0,
      groupOffer: null,
      ...sku,
    })),
    ...fields,
  });
}

/** Gives the shop whichever of its two settings it lacks. */
export async function setUpShop(merchant: Actor) {
  const shop = await merchant.call('getShop', {});
  if (shop.remoteFee !== null && shop.returnAddress) return;
  await merchant.call('updateShop', {
    remoteFee: shop.remoteFee ?? REMOTE_FEE,
    returnAddress: shop.returnAddress ?? RETURN_ADDRESS,
  });
}

/** Puts a product on sale. */
export async function listProduct(merchant: Actor, overrides: ProductOverrides = {}) {
  const [draft] = await Promise.all([draftProduct(merchant, overrides), setUpShop(merchant)]);
  return merchant.call('publishProduct', { productId: draft.id });
}

type Edit = Partial<ProductInput> & { everySku?: Partial<SkuInput> };

/** What an editor that was opened on `product` sends after some changes. */
export function editOf(product: MerchantProduct, edit: Edit = {}): Input<'saveProduct'> {
  const { everySku, ...changes } = edit;
  const skus = product.skus.map((sku) => ({ ...sku, stockSeen: sku.stock, ...everySku }));
  return { ...product, productId: product.id, skus, ...changes };
}

/** Opens a product afresh, changes it and saves: `{ everySku: { price: 6900 } }`, say. */
export async function editProduct(merchant: Actor, productId: string, edit: Edit) {
  const product = await merchant.call('getMerchantProduct', { productId });
  return merchant.call('saveProduct', editOf(product, edit));
}
