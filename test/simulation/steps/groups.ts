import { onOneOf, type Scene, type Steps } from '../scene';
import { openCashier, pay, useCashier } from './paying';

const OPEN_GROUPS = `select id from group_buys where state = 'open'`;

/** Gives the place's checkout, unless she was refused. */
async function holdPlace({ dice, ledger, network }: Scene, buyer, target) {
  const place = { ...target, addressId: dice.pick(buyer.addresses).id };
  const quote = await network.call(buyer, 'quoteGroupPlace', place);
  if (!quote) return null;
  const command = target.groupId ? 'joinGroupBuy' : 'startGroupBuy';
  const held = await network.call(buyer, command, { ...place, fingerprint: quote.fingerprint });
  if (held) ledger.add(`checkout ${held.checkoutId} of ${quote.total}`);
  return held?.checkoutId;
}

async function takePlace(scene: Scene, target) {
  const buyer = scene.dice.pick(scene.market.resellers);
  const checkoutId = await holdPlace(scene, buyer, target);
  if (checkoutId && scene.dice.chance(0.8)) await pay(scene, buyer, checkoutId);
}

function startGroup(scene: Scene) {
  const offered = scene.market.skus.filter((sku) => sku.groupOffer);
  return takePlace(scene, { skuId: scene.dice.pick(offered).id });
}

const joinGroup = onOneOf(OPEN_GROUPS, (scene, { id }) => takePlace(scene, { groupId: id }));

/** Friends pay in the same instant, and may be more than the group has room for. */
const rushGroup = onOneOf(OPEN_GROUPS, async (scene, { id }) => {
  const { dice, market } = scene;
  const friends = dice.some(market.resellers, dice.between(2, 3));
  const trades = await Promise.all(
    friends.map(async (friend) => {
      const checkoutId = await holdPlace(scene, friend, { groupId: id });
      return checkoutId && openCashier(scene, friend, checkoutId);
    }),
  );
  await Promise.all(trades.map((trade, n) => trade && useCashier(scene, friends[n], trade)));
});

export const groupSteps: Steps = [
  [30, startGroup],
  [15, joinGroup],
  [15, rushGroup],
];
