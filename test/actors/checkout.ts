import { buy, checkOut } from '../../dev/server/shopping';
import type { World } from '../support/world';
import { addRecipient } from './addresses';
import { listProduct } from './listing';

type ProductOverrides = Parameters<typeof listProduct>[1];

/** A new merchant with a product, a new reseller with a recipient, and a line that joins them. */
export async function newSale(world: World, overrides: ProductOverrides & { qty?: number } = {}) {
  const { qty = 1, ...productOverrides } = overrides;
  const [merchant, reseller] = await Promise.all([world.newMerchant(), world.newReseller()]);
  const [product, recipient] = await Promise.all([
    listProduct(merchant, productOverrides),
    addRecipient(reseller),
  ]);
  const skuId = product.skus[0]!.id;
  return {
    merchant,
    reseller,
    product,
    recipient,
    skuId,
    line: { skuId, qty, addressId: recipient.id },
  };
}

/** A new sale, confirmed and not paid. */
export async function unpaidOrder(...parameters: Parameters<typeof newSale>) {
  const sale = await newSale(...parameters);
  const { checkoutId, orderIds, total } = await checkOut(sale.reseller, [sale.line]);
  return { ...sale, checkoutId, orderId: orderIds[0]!, total };
}

/** A new sale, paid. */
export async function paidOrder(...parameters: Parameters<typeof newSale>) {
  const sale = await newSale(...parameters);
  const { checkoutId, orderIds, total } = await buy(sale.reseller, [sale.line]);
  return { ...sale, checkoutId, orderId: orderIds[0]!, total };
}
