import type { Scene } from './scene';

/** A run of this many steps must also have taken the rare paths. */
const LONG_RUN = 20_000;

const cancelled = (reason: string) =>
  `orders where paid_at is not null and cancel_reason = '${reason}'`;
const stray = (condition: string) =>
  `payment_attempts join checkouts on checkouts.id = checkout_id
   where state = 'stray' and ${condition}`;
const returnStep = (state: string, condition = 'true') =>
  `return_history as step join return_requests on id = return_id
   where step.state = '${state}' and ${condition}`;

/** A path is counted in the database where its rows are given, and otherwise in the journal. */
type Path = [name: string, rows?: string];

const COMMON: Path[] = [
  ['command acknowledged'],
  ['server killed'],
  ['request cut off by a kill'],
  ['request lost'],
  ['reply lost'],
  ['request sent twice at once'],
  ['request repeated much later'],
  ['clock moved'],
  ['notification lost'],
  ['provider declined'],
  ['provider answered late'],
  ['provider timed out before acting'],
  ['provider timed out after acting'],
  ['refused: outOfStock'],
  ['checkout paid', 'checkouts where paid_at is not null'],
  ['checkout cancelled or expired', 'checkouts where cancelled_at is not null'],
  ['order with a remote fee', 'orders where shipping_fee > 0'],
  ['order shipped', 'orders where shipped_at is not null'],
  ['order delivered', 'orders where delivered_at is not null'],
  ['order cancelled by its buyer', cancelled('by_buyer')],
  ['order cancelled as out of stock', cancelled('out_of_stock')],
  ['payment refunded as stray', stray('true')],
  ['refund sent', 'refunds where confirmed_at is not null'],
  ['return refunded', returnStep('refunded')],
  ['exchange approved', returnStep('approved', `kind = 'exchange'`)],
  ['group place paid', `group_places where state = 'paid'`],
  ['stock edited', `stock_movements where kind = 'set' and id > (select count(*) from skus)`],
];

const RARE: Path[] = [
  ['request repeated after its reply expired'],
  ['provider put off a refund'],
  ['provider timed out after charging'],
  ['shop suspended'],
  ['refused: quoteChanged'],
  ['refused: stockChanged'],
  ['checkout put back in the cart', 'checkouts where put_back_at is not null'],
  ['order expired unpaid', `orders where cancel_reason = 'expired'`],
  ['order delivered by the clock', 'orders where delivered_at = auto_deliver_at'],
  ['order cancelled by a suspension', cancelled('shop_suspended')],
  [
    'order cancelled as late after acceptance',
    `${cancelled('by_buyer')} and id in (select order_id from order_history where state = 'accepted')`,
  ],
  ['order returned whole', `orders where state = 'returned'`],
  ['payment came late', stray('captured = total and cancelled_at is not null')],
  ['payment came twice', stray('captured = total and paid_at is not null')],
  ['payment came in the wrong amount', stray('captured <> total')],
  ['refund sent more than once', 'refunds where tries > 1'],
  ['return rejected', returnStep('rejected')],
  ['return withdrawn', returnStep('withdrawn')],
  ['return lapsed', returnStep('lapsed')],
  ['return approved by the clock', returnStep('approved', `actor = 'system'`)],
  ['return received by the clock', returnStep('received', `actor = 'system'`)],
  ['dispute won by the buyer', returnStep('received', `actor = 'operator'`)],
  ['dispute won by the shop', returnStep('rejected', `actor = 'operator'`)],
  ['exchange sent', returnStep('exchanged')],
  [
    'exchange without stock',
    `return_requests where kind = 'refund' and exchange_sku_id is not null`,
  ],
  ['exchange written off', returnStep('refunded', `kind = 'exchange' and actor = 'merchant'`)],
  ['exchange refunded as late', returnStep('refunded', `kind = 'exchange' and actor = 'buyer'`)],
  ['group succeeded', `group_buys where state = 'succeeded'`],
  ['group member refunded', `refunds where cause = 'group_failed'`],
  [
    'group paid for after it filled',
    stray(`cancelled_at is not null
      and group_id in (select id from group_buys where state = 'succeeded')`),
  ],
];

/** Adds to the journal how often each path was taken. A run that avoids one proves nothing of it. */
export async function countPaths({ journal, pool }: Scene) {
  for (const [name, rows] of [...COMMON, ...RARE]) {
    const counted = rows && (await pool.query(`select count(*) from ${rows}`)).rows[0].count;
    journal.counts.set(name, counted ?? journal.counts.get(name) ?? 0);
  }
}

export function missedPaths({ journal }: Scene, steps: number) {
  return [...COMMON, ...(steps >= LONG_RUN ? RARE : [])]
    .filter(([name]) => !journal.counts.get(name))
    .map(([name]) => `This never happened, so take more steps: ${name}`);
}
