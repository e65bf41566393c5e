import { MINUTE } from '@huoyuan/domain/time';
import { expect, type Page } from '@playwright/test';
import { checkOut } from '../../dev/server/shopping';
import { addRecipient, addRecipients, URUMQI } from '../actors/addresses';
import { newSale, unpaidOrder } from '../actors/checkout';
import { editProduct, listProduct } from '../actors/listing';
import { ship } from '../actors/shipping';
import type { World } from '../support/world';
import { test } from './support/fixtures';
import { expectAccessible, shot } from './support/inspect';
import { field, loseReply, openTab, tap } from './support/steps';

function expectStanding(page: Page, standing: string) {
  return expect(page.getByText(standing, { exact: true })).toBeVisible();
}

async function confirmCart(page: Page) {
  await openTab(page, 'Cart');
  await tap(page, 'Checkout');
  await tap(page, 'Confirm');
}

function ordersIn(world: World) {
  return world.services.db
    .selectFrom('orders')
    .select(['id', 'checkoutId', 'merchantId', 'addressId', 'state'])
    .execute();
}

const amountsAsked = (world: World) =>
  [...world.cashier.trades.values()].map(({ amount }) => amount);

const statesIn = async (world: World) => (await ordersIn(world)).map(({ state }) => state);

test('acceptance 5: three products from two merchants for two recipients make one checkout of four orders', async ({
  world,
  open,
}) => {
  const { merchant, reseller, recipient } = await newSale(world, {
    freeShipExcludedRegions: ['650000'],
  });
  const cobbler = await world.newMerchant('晋江鞋业直供');
  const [remote] = await Promise.all([
    addRecipient(reseller, { name: '古丽', ...URUMQI }),
    listProduct(merchant, { title: '针织开衫', price: 4000 }),
    listProduct(cobbler, { title: '轻量透气跑步鞋', skus: [{}, { price: 7900 }, { stock: 0 }] }),
  ]);
  const page = await open(reseller);

  async function addToCart(title: string, names: string[], size?: string) {
    await page.getByText(title).click();
    await tap(page, 'Add to Cart');
    if (size) await page.getByRole('radio', { name: size, exact: true }).click();
    await tap(page, /^Recipients/);
    for (const name of names) await page.getByRole('checkbox', { name }).click();
    await tap(page, /^Use/);
    await shot(page, 'add-to-cart');
    await tap(page.getByRole('dialog'), 'Add to Cart');
    await tap(page, 'Back');
  }
  await addToCart('法式碎花连衣裙', ['李明', '古丽']);
  await addToCart('针织开衫', ['李明']);
  await addToCart('轻量透气跑步鞋', ['李明', '古丽'], 'L');

  await openTab(page, 'Cart');
  await tap(page, 'Checkout');
  await expect(page.getByText('1 order goes to a remote region: ¥12 shipping')).toBeVisible();
  await expectAccessible(page);
  await shot(page, 'quote');
  await tap(page, 'Confirm');
  await expectStanding(page, 'Paid');
  expect(amountsAsked(world)).toEqual([32_800]);
  await shot(page, 'paid');

  const orders = await ordersIn(world);
  const [{ checkoutId }] = orders;
  expect(orders).toHaveLength(4);
  for (const { account } of [merchant, cobbler]) {
    for (const { id: addressId } of [recipient, remote]) {
      const merchantId = account.merchant.id;
      expect(orders).toContainEqual(
        expect.objectContaining({ checkoutId, merchantId, addressId, state: 'paid' }),
      );
    }
  }

  const shoes = orders.filter(({ merchantId }) => merchantId === cobbler.account.merchant.id);
  for (const { id } of shoes) await ship(cobbler, id);
  await tap(page, 'View orders');
  await openTab(page, 'Shipped');
  await tap(page, 'Copy all tracking');
  await expect(page.getByText('Tracking of 4 orders copied')).toBeVisible();
});

test('acceptance 6: a failed payment leaves the orders pending, and 30 minutes cancel them', async ({
  world,
  open,
}) => {
  const { merchant, product, reseller, line } = await newSale(world);
  const other = await addRecipient(reseller, { name: '王芳' });
  await reseller.call('addCartLines', { lines: [line, { ...line, addressId: other.id }] });
  world.cashier.buyer = 'isDeclined';
  const page = await open(reseller);

  await confirmCart(page);
  await expectStanding(page, 'Failed');
  await expect(page.getByText(/^\d\d:\d\d left to pay$/)).toBeVisible();
  await expectAccessible(page);
  await shot(page, 'failed');

  world.clock.advance(25 * MINUTE);
  await world.runJobs();
  await tap(page, 'Retry');
  await expect.poll(() => world.cashier.trades.size).toBe(2);
  await expect(page.getByText(/^0\d:\d\d left to pay$/)).toBeVisible();
  expect(await statesIn(world)).toEqual(['pending_payment', 'pending_payment']);

  world.clock.advance(5 * MINUTE);
  await world.runJobs();
  await expectStanding(page, 'Cancelled');
  expect(await statesIn(world)).toEqual(['cancelled', 'cancelled']);

  await tap(page, 'Put back in cart');
  await expect(field(page, 'Quantity for 王芳')).toHaveValue('1');
  await expect(page.getByText('2 orders · Free shipping')).toBeVisible();

  // Meanwhile somebody else has bought nearly all of it.
  await tap(page, 'Checkout');
  await page.getByText(/^Sender:/).waitFor();
  await editProduct(merchant, product.id, { everySku: { stock: 1 } });
  await tap(page, 'Confirm');
  await expect(page.getByText('Only 1 left, 2 in cart')).toBeVisible();
});

test('a first checkout of 52 orders shows a changed quote, asks for her phone, and goes in two parts', async ({
  world,
  open,
}) => {
  const merchant = await world.newMerchant();
  const reseller = await world.signIn('mei@example.com', { role: 'reseller', displayName: '小美' });
  const [product, crowd] = await Promise.all([listProduct(merchant), addRecipients(reseller, 52)]);
  const lines = crowd.map(({ id }) => ({ skuId: product.skus[0].id, qty: 1, addressId: id }));
  await reseller.call('addCartLines', { lines });
  const page = await open(reseller);

  await openTab(page, 'Cart');
  await tap(page, 'Checkout');
  await expect(page.getByText('These are the first 50 orders. The other 2 follow')).toBeVisible();
  await editProduct(merchant, product.id, { everySku: { price: 6000 } });
  await tap(page, 'Confirm');
  await expect(page.getByText(/The total changed from ¥2,?950 to ¥3,?000/)).toBeVisible();
  await shot(page, 'quote-changed');
  expect(await ordersIn(world)).toEqual([]);

  await tap(page, 'Confirm');
  await field(page, 'Sender phone').fill('138 0000 0001');
  await shot(page, 'sender-phone');
  await tap(page, 'Save and continue');
  await tap(page, 'Check out the other 2 orders');
  await tap(page, /^Sender: 小美 138 0000 0001/);
  await field(page, 'Sender name').fill('小美优选');
  await tap(page, 'Save');
  await expect(page.getByText('Sender: 小美优选 138 0000 0001')).toBeVisible();
  await tap(page, 'Confirm');
  await tap(page, 'Done');
  await expect(page.getByText('Your cart is empty')).toBeVisible();
  expect(await statesIn(world)).toEqual(Array(52).fill('paid'));
  expect(amountsAsked(world)).toEqual([300_000, 12_000]);
});

test('a confirm whose reply was lost leads to its one checkout, also after a restart', async ({
  world,
  open,
  consoleErrors,
}) => {
  const { reseller, line } = await newSale(world);
  await reseller.call('addCartLines', { lines: [line] });
  const page = await open(reseller);
  consoleErrors.allow(/ERR_CONNECTION_RESET/);

  async function confirmUnanswered() {
    await page.route('**/api/confirmCheckout', loseReply);
    await confirmCart(page);
    await expect(page.getByText('Cannot reach the server. Try again.')).toBeVisible();
    await page.unrouteAll();
  }

  await confirmUnanswered();
  await tap(page, 'Confirm');
  await expectStanding(page, 'Paid');
  await reseller.call('addCartLines', { lines: [{ ...line, qty: 2 }] });
  await tap(page, 'Done');

  await confirmUnanswered();
  await page.reload();
  await openTab(page, 'Cart');
  await expect(page.getByText('1 checkout awaits payment')).toBeVisible();
  await shot(page, 'cart-unpaid');
  await tap(page, 'Pay now');
  await tap(page, 'Pay ¥118');
  await expectStanding(page, 'Paid');
  expect(await statesIn(world)).toEqual(['paid', 'paid']);
});

test('at five unpaid checkouts she cancels one, and sees its late payment refunded', async ({
  world,
  open,
}) => {
  const { reseller, line, checkoutId } = await unpaidOrder(world);
  for (const qty of [2, 3, 4, 5]) await checkOut(reseller, [{ ...line, qty }]);
  await reseller.call('addCartLines', { lines: [{ ...line, qty: 10 }] });
  world.cashier.buyer = 'walksAway';
  const page = await open(reseller);

  await confirmCart(page);
  await expect(page.getByText('You can hold 5 unpaid checkouts.')).toBeVisible();
  await shot(page, 'unpaid');
  await tap(page, /^1 order · 李明.*¥\s?59$/);
  await tap(page, 'Pay ¥59');
  await expectStanding(page, 'Waiting for the result');
  await shot(page, 'pending');
  await tap(page, 'Cancel checkout');
  await tap(page.getByRole('dialog'), 'Cancel checkout');
  await expectStanding(page, 'Cancelled');

  const [trade] = world.cashier.tradesOf(checkoutId);
  trade.status = 'paid';
  await world.cashier.notify(trade);
  await expect(page.getByText('Refund on its way')).toBeVisible();
  await shot(page, 'refunding');
  await world.runJobs();
  await expectStanding(page, 'Refunded');

  // Going back while Confirm is on its way leaves the provider for her to open.
  await tap(page, 'Back');
  await page.route('**/api/confirmCheckout', async (route) => {
    await tap(page, 'Back');
    await route.continue();
  });
  const called: string[] = [];
  page.on('request', (request) => called.push(request.url()));
  await Promise.all([page.waitForResponse('**/api/confirmPayment'), tap(page, 'Confirm')]);
  expect(called.join()).not.toContain('startPayment');
  await tap(page, 'Pay ¥590');
  await expectStanding(page, 'Waiting for the result');

  // She pays on the provider's page, whose notification never comes.
  [...world.cashier.trades.values()].at(-1).status = 'paid';
  await expectStanding(page, 'Paid');
});
