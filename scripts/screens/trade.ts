import { MAX_RETURN_PHOTOS, MAX_RETURN_REASON } from '@huoyuan/contract/endpoints/returns';
import { MAX_QUANTITY } from '@huoyuan/contract/fields';
import { trackingEventInput } from '@huoyuan/contract/tracking';
import type { Actor } from '../../dev/server/actor';
import { buy, checkOut, type Lines } from '../../dev/server/shopping';
import { addRecipient } from '../../test/actors/addresses';
import { advanceReturn, askReturn, uploadReturnPhoto } from '../../test/actors/returns';
import { ship } from '../../test/actors/shipping';
import { type Goods, skuOf } from './list-goods';
import { LONGEST, longestAddress, longestTrackingNo, NAMED } from './longest';

export interface Traders {
  reseller: Actor;
  merchant: Actor;
  goods: Goods;
}

/** With the remote fee, as many as one checkout holds. */
const MOST_COATS = 9;

const { location, text } = trackingEventInput.shape;
const EVENT = {
  location: ''.padEnd(location.unwrap().maxLength ?? 0, '乌鲁木齐市经济技术开发区转运中心'),
  text: ''.padEnd(text.unwrap().maxLength ?? 0, '快件已到达转运中心，正在分拣，请耐心等待。'),
};

const REASON = ''.padEnd(MAX_RETURN_REASON, '尺码偏小，袖口有线头，颜色和图片不一样。');

export async function coatsFor({ reseller, goods }: Traders, name: string): Promise<Lines[number]> {
  const { id: addressId } = await addRecipient(reseller, longestAddress(name));
  return { skuId: skuOf(goods.coat), qty: MOST_COATS, addressId, note: LONGEST.note };
}

async function paidOrder(traders: Traders, name: string): Promise<string> {
  const { orderIds } = await buy(traders.reseller, [await coatsFor(traders, name)]);
  return orderIds[0] ?? '';
}

async function shippedOrder(traders: Traders, name: string): Promise<string> {
  const orderId = await paidOrder(traders, name);
  await ship(traders.merchant, orderId, longestTrackingNo());
  await traders.merchant.call('addTracking', { orderId, kind: 'arrived', ...EVENT });
  return orderId;
}

async function deliveredOrder(traders: Traders, name: string): Promise<string> {
  const orderId = await shippedOrder(traders, name);
  await traders.merchant.call('addTracking', { orderId, kind: 'delivered' });
  return orderId;
}

async function returnRequest(
  traders: Traders,
  name: string,
  exchangeSkuId?: string,
): Promise<string> {
  const { reseller } = traders;
  const orderId = await deliveredOrder(traders, name);
  const photoKeys = await Promise.all(
    Array.from({ length: MAX_RETURN_PHOTOS }, () => uploadReturnPhoto(reseller, orderId)),
  );
  const wishes = { qty: MOST_COATS, reason: REASON, photoKeys, exchangeSkuId };
  return askReturn(reseller, orderId, wishes);
}

/** Orders that time will make late, or due to the merchant. */
export async function tradeEarlier(traders: Traders): Promise<void> {
  await deliveredOrder(traders, NAMED.settled);
  const line = await coatsFor(traders, NAMED.late);
  await buy(traders.reseller, [{ ...line, skuId: skuOf(traders.goods.socks), qty: MAX_QUANTITY }]);
  // Two orders that fall late together make a notice with several subjects.
  const other = await coatsFor(traders, NAMED.firstOfTwo);
  await buy(traders.reseller, [{ ...other, skuId: skuOf(traders.goods.dress), qty: 1 }]);
}

/** Makes an order and a return at each stage, and gives the id of the order that is on its way. */
export async function tradeToday(traders: Traders): Promise<string> {
  const { reseller, merchant, goods } = traders;
  const otherSize = skuOf(goods.coat, 1);
  for (const [name, state] of [
    [NAMED.exchanged, 'exchanged'],
    [NAMED.exchanging, 'received'],
    [NAMED.approved, 'approved'],
  ] as const) {
    await advanceReturn(traders, await returnRequest(traders, name, otherSize), state);
  }
  await returnRequest(traders, NAMED.refunding);
  await merchant.call('cancelMerchantOrder', {
    orderId: await paidOrder(traders, NAMED.cancelled),
  });
  await deliveredOrder(traders, NAMED.delivered);
  await paidOrder(traders, NAMED.paid);
  await checkOut(reseller, [await coatsFor(traders, '南宫飞燕')]);
  await checkOut(reseller, [await coatsFor(traders, NAMED.unpaid)]);
  return shippedOrder(traders, NAMED.shipped);
}
