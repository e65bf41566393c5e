import { type Address, postalAddressSchema } from '@huoyuan/contract/address';
import { lookUpById } from '@huoyuan/domain/collections';
import type { Cents } from '@huoyuan/domain/money';
import { planOrders, totalsOf } from '@huoyuan/domain/order-plan';
import { lockUser } from '../accounts/lock-user';
import { storeAddresses } from '../addresses/save-addresses';
import { selectAddresses } from '../addresses/select-addresses';
import { loadOffers } from '../cart/offers';
import type { Tx } from '../database/database';
import { updateRows } from '../database/rows';
import type { Handler } from '../kernel/handler';
import { isRefusal, refuse } from '../kernel/refusal';
import type { LockedOrder } from '../order-state/lock-orders';
import { announceChange, tellMerchants, unitsOf } from '../order-state/order-effects';
import { loadOrderLines } from '../order-state/order-rows';
import { lockOwnOrder } from './own-orders';

/** Within its province an order keeps the fee that it was sold with. Elsewhere, today's terms hold. */
async function feeTo(db: Tx, order: LockedOrder, address: Address): Promise<Cents> {
  if (address.provinceCode === order.addressSnapshot.provinceCode) return order.shippingFee;
  const skuIds = (await unitsOf(db, [order])).map((units) => units.skuId);
  const skus = await loadOffers(db, order.userId, skuIds);
  return totalsOf(planOrders(skus.map((sku) => ({ sku, address, qty: 1 })))).shippingFee;
}

/** An order that turns to her own address loses its margin, and one that leaves it gets today's. */
async function resellTo(db: Tx, order: LockedOrder, { isOwn }: Address): Promise<void> {
  const lines = await loadOrderLines(db, [order]);
  const skuIds = lines.map((line) => line.skuId);
  const skuOf = lookUpById(await loadOffers(db, order.userId, skuIds));
  const changes = lines.map(({ id, skuId, unitPrice }) => ({
    id,
    resalePrice: isOwn ? unitPrice : Math.max(unitPrice, skuOf(skuId).resalePrice),
  }));
  await updateRows(db, 'orderLines', changes);
}

export const correctOrderAddress: Handler<'correctOrderAddress'> = async (
  work,
  { orderId, address },
) => {
  const { db } = work;
  const user = await lockUser(db, work.caller.userId);
  const order = await lockOwnOrder(work, orderId, 'correctAddress');
  if (isRefusal(order)) return order;

  const former = await selectAddresses(db, user.id)
    .where('id', '=', order.addressId)
    .executeTakeFirstOrThrow();
  const isOwn = former.isOwn && address.name === former.name;
  // Stored as a recipient, so that "Put back in cart" brings back the corrected address.
  const [recipient] = await storeAddresses(work, user.id, [address], { inBook: false, isOwn });
  if (!recipient) throw new Error('The address was not stored');
  const shippingFee = await feeTo(db, order, recipient);
  if (shippingFee !== order.shippingFee) return refuse('feeWouldChange', { shippingFee });

  await updateRows(db, 'orders', [
    {
      id: orderId,
      addressId: recipient.id,
      addressSnapshot: postalAddressSchema.parse(address),
      toOwnAddress: recipient.isOwn,
    },
  ]);
  if (order.toOwnAddress !== recipient.isOwn) await resellTo(db, order, recipient);
  if (order.paidAt) {
    // He may have copied the old address onto a waybill without accepting the order.
    await tellMerchants(work, 'address_corrected', [order]);
    announceChange(work, [order]);
  }
  return {};
};
