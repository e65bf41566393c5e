import type { ProductInput } from '@huoyuan/contract/endpoints/listing';
import { HOUR } from '@huoyuan/domain/time';
import { newId } from '../database/ids';
import type { Handler } from '../kernel/handler';
import { type RateLimit, spendAllowance } from '../kernel/rate-limit';

const DEFAULT_DISPATCH_HOURS = 48;

/** A draft that has not been saved, and so is in no list. */
export const BLANK_PRODUCT: Omit<ProductInput, 'skus'> = {
  title: '',
  description: '',
  itemCode: '',
  category: 'other',
  section: 'new',
  imageKeys: [],
  videoKey: null,
  originalPrice: 0,
  suggestedPrice: 0,
  freeShipExcludedRegions: [],
  returnsAllowed: true,
  dispatchHours: DEFAULT_DISPATCH_HOURS,
  forwardAllowed: true,
};

const NEW_PRODUCTS: RateLimit = { name: 'newProducts', max: 2000, windowMs: HOUR };

export const createProduct: Handler<'createProduct'> = async (work) => {
  const { merchantId } = work.caller;
  const limited = await spendAllowance(work, NEW_PRODUCTS, merchantId);
  if (limited) return limited;

  const productId = newId();
  await work.db
    .insertInto('products')
    .values({ ...BLANK_PRODUCT, id: productId, merchantId, status: 'draft' })
    .execute();
  return { productId };
};
