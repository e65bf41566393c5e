import { expect, onTestFinished, test, vi } from 'vitest';
import { pay } from '../../../dev/server/shopping';
import { paidOrder, unpaidOrder } from '../../actors/checkout';
import { worldForFile } from '../../support/world-for-file';

const REFERENCE = expect.stringMatching(/^[a-z\d]{1,32}$/i);
const world = worldForFile();

async function countRows(query: string, ...values: string[]) {
  return (await world.services.pool.query(query, values)).rowCount;
}

/** Notes what another connection sees whenever the provider is given the reference of a row. */
function watchCalls(method, table: string, referenceIn) {
  const answer = world.cashier[method].bind(world.cashier);
  const sightings = [];
  const spy = vi.spyOn(world.cashier, method).mockImplementation(async (request) => {
    const reference = referenceIn(request);
    sightings.push({
      reference,
      committedRows: await countRows(`select from ${table} where id = $1`, reference),
      openTransactions: await countRows(`
        select from pg_stat_activity
        where datname = current_database() and state = 'idle in transaction'
      `),
    });
    return answer(request);
  });
  onTestFinished(() => spy.mockRestore());
  return sightings;
}

test('the provider hears of a payment or a refund only once it is committed', async () => {
  const sightings = [
    watchCalls('start', 'payment_attempts', ({ reference }) => reference),
    watchCalls('lookUp', 'payment_attempts', (reference) => reference),
    watchCalls('refund', 'refunds', ({ refundReference }) => refundReference),
  ];

  const { reseller, orderId } = await paidOrder(world);
  await reseller.call('cancelOrder', { orderId });
  await world.runJobs('sendRefunds');

  const once = [{ reference: REFERENCE, committedRows: 1, openTransactions: 0 }];
  expect(sightings).toEqual([once, once, once]);
});

test('money that the provider holds under another reference is neither kept nor refunded', async () => {
  const { reseller, checkoutId } = await unpaidOrder(world);
  const lookUp = world.cashier.lookUp.bind(world.cashier);
  vi.spyOn(world.cashier, 'lookUp').mockImplementationOnce(async (reference) => ({
    ...(await lookUp(reference)),
    reference: 'another',
  }));

  expect(await pay(reseller, checkoutId)).toMatchObject({
    paymentState: 'pending',
    refundPending: 0,
  });
  expect(world.takeErrors()).toHaveLength(1);
});
