import type { CartLine } from '@huoyuan/domain/cart';

export interface CartTables {
  cartLines: CartLine & { userId: string };
}
