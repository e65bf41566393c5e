import { someAddress, URUMQI } from '../../actors/addresses';
import { newTrackingNo } from '../../actors/shipping';
import { notForgotten, onOneOf, type Steps } from '../scene';

const ordersThatAre = (...states: string[]) => `
  select orders.id, orders.user_id as buyer, merchants.user_id as seller, merchant_id
  from orders join merchants on merchants.id = merchant_id
  where state in ('${states.join("', '")}')`;

const NEW = ordersThatAre('paid');
const UNSHIPPED = ordersThatAre('paid', 'accepted');
const ON_THE_WAY = `${ordersThatAre('shipped')} and ${notForgotten('orders')}`;

const accept = onOneOf(NEW, async ({ ledger, market, network }, { id, seller }) => {
  const reply = await network.call(market.user(seller), 'acceptOrders', { orderIds: [id] });
  if (reply?.accepted) ledger.ensure(`order ${id} accepted`);
});

async function ship({ ledger, market, network }, { id, seller }) {
  const trackingNo = newTrackingNo();
  const done = await network.call(market.user(seller), 'addTracking', { orderId: id, trackingNo });
  if (done) ledger.add(`order ${id} shipped as ${trackingNo}`);
}

const shipBatch = onOneOf(UNSHIPPED, async (scene, { seller, merchant_id }) => {
  const { dice, ledger, market, network, pool } = scene;
  const { rows } = await pool.query(`${UNSHIPPED} and merchant_id = $1 limit 20`, [merchant_id]);
  const shipments = dice
    .some(rows, 4)
    .map(({ id }) => ({ orderId: id, carrier: 'yuantong', trackingNo: newTrackingNo() }));
  if (shipments.length === 0) return;

  const { skipped } = await network.call(market.user(seller), 'shipOrders', { shipments });
  for (const { orderId, trackingNo } of shipments) {
    const isSkipped = skipped.some((row) => row.orderId === orderId);
    if (!isSkipped) ledger.add(`order ${orderId} shipped as ${trackingNo}`);
  }
});

async function cancelAsBuyer({ ledger, market, network }, { id, buyer }) {
  const done = await network.call(market.user(buyer), 'cancelOrder', { orderId: id });
  if (done) ledger.add(`order ${id} cancelled by_buyer`);
}

async function cancelAsMerchant({ ledger, market, network }, { id, seller }) {
  const done = await network.call(market.user(seller), 'cancelMerchantOrder', { orderId: id });
  if (done) ledger.add(`order ${id} cancelled out_of_stock`);
}

/** Only one of them can win. */
const fightOver = onOneOf(UNSHIPPED, (scene, order) => {
  const moves = scene.dice.some([ship, cancelAsBuyer, cancelAsMerchant], 2);
  return Promise.all(moves.map((move) => move(scene, order)));
});

const correctAddress = onOneOf(NEW, ({ dice, market, network }, { id, buyer }) => {
  const address = someAddress(dice.pick([{}, URUMQI]));
  return network.call(market.user(buyer), 'correctOrderAddress', { orderId: id, address });
});

const track = onOneOf(ON_THE_WAY, async ({ dice, ledger, market, network }, { id, seller }) => {
  const kind = dice.pick(['in_transit', 'delivered']);
  if (!(await network.call(market.user(seller), 'addTracking', { orderId: id, kind }))) return;
  ledger.add(`order ${id} tracked`);
  if (kind === 'delivered') ledger.add(`order ${id} delivered by merchant`);
});

const confirmReceipt = onOneOf(ON_THE_WAY, async ({ ledger, market, network }, { id, buyer }) => {
  const done = await network.call(market.user(buyer), 'confirmReceipt', { orderId: id });
  if (done) ledger.add(`order ${id} delivered by buyer`);
});

export const orderSteps: Steps = [
  [45, accept],
  [45, onOneOf(UNSHIPPED, ship)],
  [12, shipBatch],
  [12, onOneOf(UNSHIPPED, cancelAsBuyer)],
  [15, onOneOf(`${ordersThatAre('accepted')} and late_flagged_at is not null`, cancelAsBuyer)],
  [12, onOneOf(UNSHIPPED, cancelAsMerchant)],
  [12, fightOver],
  [10, correctAddress],
  [60, track],
  [35, confirmReceipt],
];
