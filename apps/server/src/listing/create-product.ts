import { HOUR } from '@huoyuan/domain/time';
import { newId } from '../database/rows';
import type { Handler } from '../kernel/handler';
import { type RateLimit, spendAllowance } from '../kernel/rate-limit';

const DEFAULT_DISPATCH_HOURS = 48;

const newProducts: RateLimit = { name: 'newProducts', max: 2000, windowMs: HOUR };

export const createProduct: Handler<'createProduct'> = async (work) => {
  const { merchantId } = work.caller;
  const limited = await spendAllowance(work, newProducts, merchantId);
  if (limited) return limited;

  const productId = newId();
  await work.db
    .insertInto('products')
    .values({
      id: productId,
      merchantId,
      status: 'draft',
      title: '',
      description: '',
      itemCode: '',
      category: 'other',
      section: 'new',
      imageKeys: [],
      originalPrice: 0,
      suggestedPrice: 0,
      freeShipExcludedRegions: [],
      returnsAllowed: true,
      dispatchHours: DEFAULT_DISPATCH_HOURS,
      forwardAllowed: true,
    })
    .execute();
  return { productId };
};
