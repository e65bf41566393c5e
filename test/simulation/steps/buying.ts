import { randomUUID } from 'node:crypto';
import { idsOf } from '@huoyuan/domain/collections';
import { onOneOf, type Scene, type Steps } from '../scene';
import { pay } from './paying';

/** Each line has a note of its own, by which the ledger follows its units from cart to order. */
async function addLines({ dice, ledger, network }: Scene, buyer, skus: { id: string }[]) {
  const lines = skus.map((sku) => ({
    skuId: sku.id,
    qty: dice.between(1, 3),
    addressId: dice.pick(buyer.addresses).id,
    note: randomUUID(),
  }));
  if (!(await network.call(buyer, 'addCartLines', { lines }))) return;
  for (const { note, qty } of lines) ledger.add(`unit noted ${note}`, qty);
}

async function removeLines({ ledger, network }: Scene, buyer, lines) {
  if (!(await network.call(buyer, 'removeCartLines', { lineIds: idsOf(lines) }))) return;
  for (const { note, qty } of lines) ledger.add(`unit noted ${note}`, -qty);
}

/** Confirms her whole cart and usually pays. A cart that cannot be quoted is emptied. */
async function buy(scene: Scene, buyer, skus: { id: string }[]) {
  const { dice, ledger, network } = scene;
  await addLines(scene, buyer, skus);
  const { lines } = await network.call(buyer, 'getCart', {});
  if (lines.length === 0) return;

  const lineIds = idsOf(lines);
  const quote = await network.call(buyer, 'quoteCheckout', { lineIds });
  if (!quote) return removeLines(scene, buyer, lines);

  const { fingerprint, total } = quote;
  const confirmed = await network.call(buyer, 'confirmCheckout', { lineIds, fingerprint });
  if (!confirmed) return;
  ledger.add(`checkout ${confirmed.checkoutId} of ${total}`);
  for (const orderId of confirmed.orderIds) ledger.add(`order ${orderId} placed`);
  if (dice.chance(0.7)) await pay(scene, buyer, confirmed.checkoutId);
}

function shop(scene: Scene) {
  const { dice, market } = scene;
  const skus = Array.from({ length: dice.between(1, 4) }, () => dice.pick(market.skus));
  return buy(scene, dice.pick(market.resellers), skus);
}

/** Several want the same goods at once, each in another order, which is how deadlocks are made. */
function scramble(scene: Scene) {
  const { dice, market } = scene;
  const skus = dice.some(market.skus, 3);
  const buyers = dice.some(market.resellers, 3);
  return Promise.all(buyers.map((buyer) => buy(scene, buyer, dice.some(skus, skus.length))));
}

const putBack = onOneOf(
  `select id, user_id from checkouts
   where cancelled_at is not null and put_back_at is null and group_id is null`,
  async ({ ledger, market, network }, { id, user_id }) => {
    const done = await network.call(market.user(user_id), 'putBackInCart', { checkoutId: id });
    if (done) ledger.add(`checkout ${id} put back`);
  },
);

export const buyingSteps: Steps = [
  [100, shop],
  [8, scramble],
  [10, putBack],
];
