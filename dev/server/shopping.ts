import type { Input, Output } from '@huoyuan/contract/calls';
import type { Checkout } from '@huoyuan/contract/endpoints/checkout';
import { idsOf } from '@huoyuan/domain/collections';
import type { Visitor } from './actor';

// A reseller's steps from cart to payment, for the demo data, tests and benchmarks.

export type Lines = Input<'addCartLines'>['lines'];

/** Adds lines to her cart and has the whole cart quoted. Gives the input of `confirmCheckout`. */
export async function fillCart(buyer: Visitor, lines: Lines): Promise<Input<'confirmCheckout'>> {
  await buyer.call('addCartLines', { lines });
  const lineIds = idsOf((await buyer.call('getCart', {})).lines);
  const { fingerprint } = await buyer.call('quoteCheckout', { lineIds });
  return { lineIds, fingerprint };
}

/** Makes orders that await payment. */
export async function checkOut(buyer: Visitor, lines: Lines): Promise<Output<'confirmCheckout'>> {
  return buyer.call('confirmCheckout', await fillCart(buyer, lines));
}

/** Goes to the provider and comes back. What happens there is up to the cashier. */
export async function pay(buyer: Visitor, checkoutId: string): Promise<Checkout> {
  await buyer.call('startPayment', { checkoutId });
  return buyer.call('confirmPayment', { checkoutId });
}

/** Makes paid orders. */
export async function buy(buyer: Visitor, lines: Lines): Promise<Output<'confirmCheckout'>> {
  const confirmed = await checkOut(buyer, lines);
  const { paymentState } = await pay(buyer, confirmed.checkoutId);
  if (paymentState !== 'paid') throw new Error(`The payment is ${paymentState}`);
  return confirmed;
}

/** Holds a place in a new group on a SKU, or in an open group. It is not paid yet. */
export async function holdPlace(
  buyer: Visitor,
  place: Input<'quoteGroupPlace'>,
): Promise<Output<'joinGroupBuy'>> {
  const { fingerprint } = await buyer.call('quoteGroupPlace', place);
  return buyer.call('groupId' in place ? 'joinGroupBuy' : 'startGroupBuy', {
    ...place,
    fingerprint,
  });
}
