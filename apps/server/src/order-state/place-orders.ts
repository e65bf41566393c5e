import { postalAddressSchema } from '@huoyuan/contract/address';
import { unique } from '@huoyuan/domain/collections';
import { unitResalePrice } from '@huoyuan/domain/order-plan';
import { formatBeijing } from '@huoyuan/domain/time';
import type { Insertable } from 'kysely';
import { customAlphabet } from 'nanoid';
import { newId } from '../database/ids';
import { insertRows } from '../database/rows';
import { phonesOf } from '../kernel/topics';
import type { Work } from '../kernel/work';
import { writeHistory } from './move-orders';
import type { NewOrder, SoldLine } from './new-order';
import type { OrderTables } from './tables';

/** Without 0, 1, I, L and O, which are mistaken for each other. */
const randomPart = customAlphabet('23456789ABCDEFGHJKMNPQRSTUVWXYZ', 9);

/** Starts with a letter so that spreadsheets keep it as text, and is random so that it counts nothing. */
function newOrderNumber(day: string): string {
  return `H${day}${randomPart()}`;
}

/** Writes orders that await payment. The caller reserves their stock. */
export async function placeOrders(work: Work, orders: NewOrder[]): Promise<void> {
  const day = formatBeijing(work.now, 'YYMMDD');
  const rows = orders.map((order) => ({
    id: order.id,
    number: newOrderNumber(day),
    merchantId: order.merchantId,
    addressId: order.address.id,
    addressSnapshot: postalAddressSchema.parse(order.address),
    toOwnAddress: order.address.isOwn,
    note: unique(order.lines.map((line) => line.note).filter(Boolean)).join('；'),
    dispatchHours: order.dispatchHours,
    shippingFee: order.shippingFee,
    total: order.total,
    state: 'pending_payment' as const,
    createdAt: work.now,
    ...order.purchase,
  }));
  const lines = orders.flatMap((order) => order.lines.map((line) => copyLine(order.id, line)));

  await insertRows(work.db, 'orders', rows);
  await insertRows(work.db, 'orderLines', lines);
  await writeHistory(work, rows, 'buyer');
  for (const { userId } of rows) work.publish(phonesOf(userId), { type: 'ordersChanged' });
}

function copyLine(orderId: string, line: SoldLine): Insertable<OrderTables['orderLines']> {
  const { sku } = line;
  return {
    id: newId(),
    orderId,
    skuId: sku.id,
    productId: sku.productId,
    title: sku.title,
    itemCode: sku.itemCode,
    variant: sku.variant,
    imageKey: sku.imageKey,
    returnsAllowed: sku.returnsAllowed,
    qty: line.qty,
    unitPrice: sku.price,
    resalePrice: unitResalePrice(line),
    note: line.note,
  };
}
