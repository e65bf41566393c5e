import { expect, type Page } from '@playwright/test';
import { addRecipient, addRecipients, URUMQI } from '../actors/addresses';
import { newSale } from '../actors/checkout';
import { editProduct, listProduct } from '../actors/listing';
import { test } from './support/fixtures';
import { expectAccessible, shot } from './support/inspect';
import { field, openTab, setAirplaneMode, tap } from './support/steps';

const checkoutButton = (page: Page) => page.getByRole('button', { name: 'Checkout', exact: true });

test('she splits a line, changes a note and a variant, and undoes a removal', async ({
  world,
  open,
}) => {
  const { reseller } = await newSale(world, {
    skus: [{}, { price: 6500 }],
    freeShipExcludedRegions: ['650000'],
  });
  await addRecipient(reseller, { name: '古丽', ...URUMQI });
  const page = await open(reseller);

  await test.step('she unticks her only recipient, and adds the goods with none', async () => {
    await page.getByText('法式碎花连衣裙').click();
    await tap(page, 'Add to Cart');
    await page.getByRole('radio', { name: 'M', exact: true }).click();
    await field(page, 'Quantity').fill('4');
    await tap(page, /^Recipients/);
    await page.getByRole('checkbox', { name: /李明/ }).click();
    await tap(page, 'Use 1 recipient');
    await tap(page, /^Recipients.*李明/);
    await page.getByRole('checkbox', { name: /李明/, checked: true }).first().click();
    await shot(page, 'no-recipient-yet');
    await tap(page, 'No recipient yet');
    await expect(page.getByText('Optional: you can choose them in the cart')).toBeVisible();
    await tap(page.getByRole('dialog'), 'Add to Cart');
    await tap(page, 'Back');
  });
  await openTab(page, 'Cart');
  await expect(page.getByText('1 thing to fix before checkout')).toBeVisible();
  await expect(checkoutButton(page)).toBeDisabled();

  await tap(page, 'Choose recipient');
  await page.getByRole('checkbox', { name: /李明/ }).click();
  await page.getByRole('checkbox', { name: /古丽/ }).click();
  await tap(page, /^Use/);
  await expect(field(page, 'Quantity for 古丽')).toHaveValue('2');
  await expect(page.getByText('Remote region: ¥12 shipping')).toBeVisible();
  await expect(page.getByText('2 orders · ¥12 shipping')).toBeVisible();
  await expect(page.getByText('Earn ¥47.20')).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Cart, 2' })).toBeVisible();
  await expectAccessible(page);

  await tap(page, /^李明/);
  await page.getByRole('radio', { name: 'L', exact: true }).click();
  await field(page, 'Note to the supplier').fill('周末送');
  await tap(page, 'Close');
  await tap(page, 'Keep editing');
  await shot(page, 'cart-line');
  await tap(page, 'Save');
  await expect(page.getByText('红色 / L')).toBeVisible();
  await expect(page.getByText('¥260')).toBeVisible();

  await tap(page, 'Decrease Quantity for 李明');
  await tap(page, 'Decrease Quantity for 李明');
  await expect(page.getByText('Note: 周末送')).toBeHidden();
  await tap(page, 'Undo');
  await expect(page.getByText('Note: 周末送')).toBeVisible();
  await expect(page.getByText('¥195')).toBeVisible();
});

test('in a long cart, she is led to each short, sold-out and withdrawn line', async ({
  world,
  open,
}) => {
  const { merchant, reseller, skuId, line } = await newSale(world, { stock: 500 });
  const [scarce, gone, withdrawn, crowd] = await Promise.all([
    listProduct(merchant, { title: '针织开衫', stock: 2 }),
    listProduct(await world.newMerchant(), { title: '跑步鞋', skus: [{ stock: 0 }, {}] }),
    listProduct(merchant, { title: '旧款围巾' }),
    addRecipients(reseller, 200),
  ]);
  await reseller.call('addCartLines', {
    lines: [
      { ...line, skuId: withdrawn.skus[0].id },
      ...crowd.map(({ id }) => ({ skuId, qty: 1, addressId: id })),
      { ...line, skuId: scarce.skus[0].id, qty: 3 },
      { ...line, skuId: gone.skus[0].id },
    ],
  });
  await merchant.call('unpublishProduct', { productId: withdrawn.id });
  const page = await open(reseller);
  await openTab(page, 'Cart');

  await expect(page.getByText('3 things to fix before checkout')).toBeVisible();
  await expect(page.getByText('No longer on sale')).toBeVisible();
  await tap(page, /^Remove 旧款围巾/);
  await tap(page, 'Show next');
  await expect(page.getByText('Only 2 left, 3 in cart')).toBeInViewport();
  await shot(page, 'cart-to-fix');

  await tap(page, /^跑步鞋.*Sold out$/);
  await page.getByRole('radio', { name: 'L', exact: true }).click();
  await tap(page, 'Save');
  await expect(page.getByText('1 thing to fix before checkout')).toBeVisible();

  await editProduct(merchant, scarce.id, { everySku: { stock: 3 } });
  await openTab(page, 'Home');
  await openTab(page, 'Cart');
  await expect(page.getByText('You will pay in 5 checkouts')).toBeVisible();
  await expect(checkoutButton(page)).toBeEnabled();
});

test('a failing server or a lost connection leaves the cart as it was', async ({
  world,
  open,
  consoleErrors,
}) => {
  const { reseller, line } = await newSale(world);
  await reseller.call('addCartLines', { lines: [line] });
  const page = await open(reseller);
  await openTab(page, 'Cart');

  await test.step('the call is retried twice under one key, and then shows an error', async () => {
    const keys: string[] = [];
    consoleErrors.allow(/status of 503/);
    await page.route('**/api/changeCartLine', (route) => {
      keys.push(route.request().headers()['idempotency-key']);
      return route.fulfill({ status: 503 });
    });
    await tap(page, 'Increase Quantity for 李明');
    await expect(page.getByText('Cannot reach the server. Try again.')).toBeVisible();
    expect(keys).toEqual([expect.any(String), keys[0], keys[0]]);
    await expect(field(page, 'Quantity for 李明')).toHaveValue('1');
    await expect(page.getByText('Earn ¥11.80')).toBeVisible();
  });

  await test.step('after a start offline, Checkout waits for the connection', async () => {
    await setAirplaneMode(page, true);
    await page.reload();
    await openTab(page, 'Cart');
    await expect(field(page, 'Quantity for 李明')).toHaveValue('1');
    await expect(page.getByText('Checkout needs a connection')).toBeVisible();
    await expect(checkoutButton(page)).toBeDisabled();
    await shot(page, 'cart-offline');

    await setAirplaneMode(page, false);
    await expect(checkoutButton(page)).toBeEnabled();
  });
});
