import { fillCart } from '../../../dev/server/shopping';
import { newSale, unpaidOrder } from '../../actors/checkout';
import type { World } from '../../support/world';
import type { AccessCases } from '../access-case';

async function quotedCart(world: World) {
  const { reseller, line } = await newSale(world);
  return { caller: reseller, input: await fillCart(reseller, [line]) };
}

async function unpaidCheckout(world: World) {
  const { reseller, checkoutId } = await unpaidOrder(world);
  return { caller: reseller, input: { checkoutId } };
}

export const cases: AccessCases = {
  quoteCheckout: quotedCart,
  confirmCheckout: quotedCart,
  getCheckout: unpaidCheckout,
  listUnpaidCheckouts: async (world) => ({
    caller: (await unpaidCheckout(world)).caller,
    input: {},
  }),
  cancelCheckout: unpaidCheckout,
  startPayment: unpaidCheckout,
  confirmPayment: unpaidCheckout,
  async putBackInCart(world) {
    const { caller, input } = await unpaidCheckout(world);
    await caller.call('cancelCheckout', input);
    return { caller, input };
  },
};
