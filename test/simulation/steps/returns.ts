import { newTrackingNo } from '../../actors/shipping';
import { notForgotten, onOneOf, type Steps } from '../scene';
import { operate } from './shops';

const request = onOneOf(
  `select orders.id, user_id, line.id as line_id, qty, product_id
   from orders join order_lines as line on order_id = orders.id
   where state in ('delivered', 'return_requested')`,
  async ({ dice, ledger, market, network }, line) => {
    const { skus } = market.merchants
      .flatMap(({ products }) => products)
      .find(({ id }) => id === line.product_id);
    const wish = dice.chance(0.6) ? { kind: 'exchange', exchangeSkuId: dice.pick(skus).id } : {};
    const asked = await network.call(market.user(line.user_id), 'requestReturn', {
      ...wish,
      orderId: line.id,
      lineId: line.line_id,
      qty: dice.between(1, line.qty),
    });
    if (asked) ledger.add(`return ${asked.returnId} requested by buyer`);
  },
);

const requestsThatAre = (states: string[]) => `
  select request.id, orders.user_id as buyer, merchants.user_id as merchant
  from return_requests as request
  join orders on orders.id = order_id
  join merchants on merchants.id = request.merchant_id
  where request.state in ('${states.join("', '")}')
    and (request.state = 'received' or ${notForgotten('request')})`;

/** One party takes a request from one of some states to the next. */
function move(party: string, command: string, from: string[], to: string, details = {}) {
  return onOneOf(requestsThatAre(from), async ({ ledger, market, network }, row) => {
    const input = { returnId: row.id, ...details };
    const done = await network.call(market.user(row[party]), command, input);
    if (done) ledger.add(`return ${row.id} ${to} by ${party}`);
  });
}

/** As `move`, but a second number only corrects the first. */
function sendParcel(party: string, command: string, from: string, to: string) {
  return onOneOf(requestsThatAre([from]), async ({ ledger, market, network }, row) => {
    const input = { returnId: row.id, trackingNo: newTrackingNo() };
    const done = await network.call(market.user(row[party]), command, input);
    if (done) ledger.ensure(`return ${row.id} ${to}`);
  });
}

const REJECTION = { reason: '已穿过' };

const dispute = onOneOf(
  requestsThatAre(['returning']),
  async ({ ledger, market, network }, row) => {
    const input = { returnId: row.id, ...REJECTION };
    const done = await network.call(market.user(row.merchant), 'disputeReturn', input);
    if (done) ledger.add(`return ${row.id} disputed`);
  },
);

const decideDispute = onOneOf(
  `select id, number from return_requests where state = 'returning' and dispute_reason is not null`,
  (scene, { number }) =>
    scene.dice.chance(0.5)
      ? operate(scene, 'accept-return', number)
      : operate(scene, 'reject-return', number, REJECTION.reason),
);

export const returnSteps: Steps = [
  [110, request],
  [45, move('merchant', 'approveReturn', ['requested'], 'approved')],
  [6, move('merchant', 'rejectReturn', ['requested'], 'rejected', REJECTION)],
  [6, move('buyer', 'withdrawReturn', ['requested', 'approved'], 'withdrawn')],
  [20, sendParcel('buyer', 'sendReturn', 'approved', 'returning')],
  [8, dispute],
  [30, decideDispute],
  [35, move('merchant', 'receiveReturn', ['approved', 'returning'], 'received')],
  [10, sendParcel('merchant', 'sendExchange', 'received', 'exchanged')],
  [2, move('merchant', 'refundReturn', ['received'], 'refunded')],
  [6, move('buyer', 'refundReturn', ['received'], 'refunded')],
];
