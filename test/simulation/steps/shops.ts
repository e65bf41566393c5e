import { editOf } from '../../actors/listing';
import { FULL_SHELF } from '../market';
import { onOneOf, type Scene, type Steps } from '../scene';

/** Counts the shelves that run low, and now and then changes a price, while others are buying. */
async function editProduct({ dice, ledger, market, network }: Scene) {
  const merchant = dice.pick(market.merchants);
  const listed = dice.pick(merchant.products);
  const edit = editOf(await network.call(merchant, 'getMerchantProduct', { productId: listed.id }));
  for (const [index, sku] of edit.skus.entries()) {
    if (sku.stock < FULL_SHELF / 2) sku.stock = FULL_SHELF;
    else if (dice.chance(0.05)) sku.stock = 0;
    sku.price = listed.skus[index].price + (dice.chance(0.1) ? 101 : 0);
  }
  if (!(await network.call(merchant, 'saveProduct', edit))) return;
  for (const { id, stock, stockSeen } of edit.skus) {
    ledger.add(`unit of ${id} counted in`, stock - stockSeen);
  }
}

export function operate({ network }: Scene, ...words: string[]) {
  return network.insist({ path: '/dev/operator', body: { words } });
}

async function suspendShop(scene: Scene) {
  await operate(scene, 'suspend-shop', scene.dice.pick(scene.market.merchants).id);
  scene.journal.count('shop suspended');
}

const reopenShop = onOneOf(
  `select user_id from merchants join products on merchant_id = merchants.id
   where status = 'unpublished'`,
  async (scene, { user_id }) => {
    const merchant = scene.market.user(user_id);
    await operate(scene, 'restore-shop', merchant.id);
    for (const { id } of merchant.products) {
      await scene.network.call(merchant, 'publishProduct', { productId: id });
    }
  },
);

export const shopSteps: Steps = [
  [70, editProduct],
  [4, suspendShop],
  [40, reopenShop],
];
