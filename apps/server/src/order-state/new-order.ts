import type { Address } from '@huoyuan/contract/address';
import type { CartSku } from '@huoyuan/contract/endpoints/cart';
import type { PlannedOrder } from '@huoyuan/domain/order-plan';

/** A SKU as one reseller would buy it now, with all that an order copies from it. */
export interface OfferedSku extends CartSku {
  itemCode: string;
  imageKey: string;
}

export interface SoldLine {
  qty: number;
  note: string;
  sku: OfferedSku;
  address: Address;
}

/** What all the orders of one checkout have in common. */
export interface Purchase {
  checkoutId: string;
  userId: string;
  senderName: string;
  senderPhone: string;
}

/** Open groups store these as JSON, so a change of shape needs a migration. */
export interface NewOrder extends PlannedOrder<SoldLine> {
  id: string;
  purchase: Purchase;
}
