import { after, HOUR } from '@huoyuan/domain/time';
import type { Trade } from '../../../dev/server/cashier';
import { IDLE, onOneOf, type Scene, type Steps } from '../scene';

/** How long after its deadline the provider may still complete a payment. */
const SLOWEST_CHARGE = 12 * HOUR;

/** Takes the money. The notification is often lost, and then only a look-up finds it. */
async function charge({ cluster, dice, journal, provider }: Scene, trade: Trade) {
  if (dice.chance(0.02)) trade.amount -= 1;
  trade.status = 'paid';
  if (dice.chance(0.5)) await provider.notify(cluster, trade);
  else journal.count('notification lost');
}

function canBePaid({ clock }: Scene, trade: Trade) {
  const lastMoment = after(new Date(trade.expiresAt), SLOWEST_CHARGE);
  return trade.status === 'pending' && clock.now() < lastMoment;
}

/** Goes to the provider's page, and gives the trade that it shows. */
export async function openCashier({ network, provider }: Scene, buyer, checkoutId: string) {
  const started = await network.call(buyer, 'startPayment', { checkoutId });
  return started && provider.cashier.trades.get(started.payUrl.split('/').at(-1));
}

/** She pays, is declined or walks away. If her phone comes back, it races the notification. */
export async function useCashier(scene: Scene, buyer, trade: Trade) {
  const { dice, journal, network } = scene;
  if (!canBePaid(scene, trade) || dice.chance(0.08)) return;
  const isDeclined = dice.chance(0.1);
  if (isDeclined) {
    trade.status = 'failed';
    journal.count('provider declined');
  }
  await Promise.all([
    isDeclined || charge(scene, trade),
    dice.chance(0.8) && network.call(buyer, 'confirmPayment', { checkoutId: trade.checkoutId }),
  ]);
}

export async function pay(scene: Scene, buyer, checkoutId: string) {
  const trade = await openCashier(scene, buyer, checkoutId);
  if (trade) await useCashier(scene, buyer, trade);
}

async function cancel({ ledger, market, network }: Scene, { id, user_id }) {
  const done = await network.call(market.user(user_id), 'cancelCheckout', { checkoutId: id });
  if (done) ledger.ensure(`checkout ${id} cancelled`);
}

const UNPAID = 'select id, user_id from checkouts where paid_at is null and cancelled_at is null';

const payLater = onOneOf(UNPAID, (scene, { id, user_id }) =>
  pay(scene, scene.market.user(user_id), id),
);

const cancelWhilePaying = onOneOf(UNPAID, async (scene, checkout) => {
  const buyer = scene.market.user(checkout.user_id);
  const trade = await openCashier(scene, buyer, checkout.id);
  await Promise.all([cancel(scene, checkout), trade && useCashier(scene, buyer, trade)]);
});

const attemptsThatAre = (state: string) =>
  `select id, replace(id::text, '-', '') as reference from payment_attempts where state = '${state}'`;

/** The provider's page was still open when its checkout ended. */
const payTooLate = onOneOf(attemptsThatAre('closed'), async (scene, { reference }) => {
  const trade = scene.provider.cashier.trades.get(reference);
  return trade && canBePaid(scene, trade) ? charge(scene, trade) : IDLE;
});

/** The provider goes back on a "failed", so a checkout that was retried is paid twice. */
const chargeAfterAll = onOneOf(attemptsThatAre('failed'), async (scene, { reference }) => {
  const trade = scene.provider.cashier.trades.get(reference);
  if (trade?.status !== 'failed') return IDLE;
  trade.status = 'paid';
  await scene.provider.notify(scene.cluster, trade);
});

export const payingSteps: Steps = [
  [40, payLater],
  [15, onOneOf(UNPAID, cancel)],
  [15, cancelWhilePaying],
  [15, payTooLate],
  [5, chargeAfterAll],
];
