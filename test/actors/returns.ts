import type { Input } from '@huoyuan/contract/calls';
import { putFile } from '../../dev/demo/media';
import type { Actor } from '../../dev/server/actor';
import type { World } from '../support/world';
import { paidOrder } from './checkout';
import { plainImage } from './media';
import { deliver, newTrackingNo } from './shipping';

type Wishes = Partial<Input<'requestReturn'>>;

/** A new sale, delivered: three units of 红色 / M at ¥59, of a product that also has 红色 / L. */
export async function deliveredOrder(...[world, overrides]: Parameters<typeof paidOrder>) {
  const sale = await paidOrder(world, { qty: 3, skus: [{}, {}], ...overrides });
  await deliver(sale.merchant, sale.orderId);
  return { ...sale, otherSkuId: sale.product.skus.at(-1)!.id };
}

/** The input that asks for a refund of one unit of the order's first line, unless wished otherwise. */
export async function returnInputFor(reseller: Actor, orderId: string, wishes: Wishes = {}) {
  const { lines } = await reseller.call('getOrderReturns', { orderId });
  const kind = wishes.exchangeSkuId ? 'exchange' : 'refund';
  return { orderId, lineId: lines[0]!.id, qty: 1, kind, ...wishes } as const;
}

export async function askReturn(reseller: Actor, orderId: string, wishes?: Wishes) {
  const input = await returnInputFor(reseller, orderId, wishes);
  return (await reseller.call('requestReturn', input)).returnId;
}

export async function uploadReturnPhoto(reseller: Actor, orderId: string, colour?: string) {
  const bytes = await plainImage(colour);
  const file = { type: 'image/jpeg', size: bytes.length } as const;
  return putFile(reseller, await reseller.call('requestReturnUpload', { orderId, file }), bytes);
}

const WAY = ['requested', 'approved', 'returning', 'received', 'exchanged'] as const;

/** Takes a new request along the usual way as far as a state. A refund ends at `received`. */
export async function advanceReturn(
  { merchant, reseller }: { merchant: Actor; reseller: Actor },
  returnId: string,
  until: (typeof WAY)[number],
) {
  const steps = [
    () => merchant.call('approveReturn', { returnId }),
    () => reseller.call('sendReturn', { returnId, trackingNo: newTrackingNo() }),
    () => merchant.call('receiveReturn', { returnId }),
    () => merchant.call('sendExchange', { returnId, trackingNo: newTrackingNo() }),
  ];
  for (const step of steps.slice(0, WAY.indexOf(until))) await step();
}

/** A new delivered sale, with an exchange of one unit for 红色 / L that has come as far as a state. */
export async function exchangeAt(world: World, state: (typeof WAY)[number]) {
  const sale = await deliveredOrder(world);
  const returnId = await askReturn(sale.reseller, sale.orderId, { exchangeSkuId: sale.otherSkuId });
  await advanceReturn(sale, returnId, state);
  return { ...sale, returnId };
}
