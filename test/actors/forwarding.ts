import type { Forward } from '@huoyuan/contract/endpoints/forwarding';

/** What the app records after sharing a ¥59 product at the default markup. */
export function forwardOf(product: { id: string }, overrides: Partial<Forward> = {}): Forward {
  return {
    productId: product.id,
    mode: 'merged',
    caption: '上新 ¥70.80 包邮',
    supplierPrice: 5900,
    resalePrice: 7080,
    ...overrides,
  };
}
