import { HOUR } from '@huoyuan/domain/time';
import { expect } from '@playwright/test';
import { checkOut } from '../../dev/server/shopping';
import { editProduct } from '../actors/listing';
import { ship, shopWithOrders } from '../actors/shipping';
import { test } from './support/fixtures';
import { expectAccessible, shot } from './support/inspect';
import { field, openTab, tap } from './support/steps';

test('a reseller finds, corrects, cancels and receives her orders', async ({ world, open }) => {
  const { merchant, reseller, product, skuId, recipients, orderIds } = await shopWithOrders(
    world,
    3,
  );
  const trackingNo = await ship(merchant, orderIds[0]);
  await merchant.call('acceptOrders', { orderIds: [orderIds[1]] });
  await editProduct(merchant, product.id, { freeShipExcludedRegions: ['650000'] });
  world.clock.advance(49 * HOUR);
  await checkOut(reseller, [{ skuId, qty: 2, addressId: recipients[0].id }]);

  const page = await open(reseller);
  const cards = page.getByRole('group');
  const row = (name) => page.getByRole('button', { name });
  const question = page.getByRole('alertdialog').or(page.getByRole('dialog')).last();
  await openTab(page, 'Orders');
  await expect(page.getByRole('tab', { name: 'To ship, 2' })).toBeVisible();
  await expect(cards).toHaveCount(4);
  await shot(page, 'orders');
  await expectAccessible(page);

  await test.step('an unpaid order leads to Pay and, once cancelled, back to the cart', async () => {
    await tap(page, 'Pay');
    await tap(page, 'Cancel checkout');
    await tap(question, 'Cancel checkout');
    await tap(page, 'Back');
    await tap(cards, 'Put back in cart');
    await expect(field(page, 'Quantity for 顾客1')).toHaveValue('2');
    await openTab(page, 'Orders');
    await expect(cards).toHaveCount(4);
    await expect(row('Put back in cart')).toBeHidden();
  });

  await test.step('a late order is cancelled, and its refund followed', async () => {
    await openTab(page, 'To ship');
    await tap(page.getByRole('tabpanel', { name: 'To ship' }), /顾客2.*Late/);
    await expect(row('Correct address')).toBeDisabled();
    await expect(row('Correct address')).toContainText('The supplier has accepted the order.');
    await expectAccessible(page);
    await row('Cancel order').click();
    await tap(question, 'Cancel order');
    await expect(page.getByText('Refund of ¥59 on its way').first()).toBeVisible();
    await world.runJobs('sendRefunds');
    await expect(page.getByRole('listitem').first()).toContainText('¥59 refunded');
    await tap(page, 'Back');
  });

  await test.step('a phone ending finds an order, whose address is corrected from a paste', async () => {
    await field(page, 'Search orders').fill(recipients[2].phone.slice(-4));
    await expect(page.getByRole('tab', { name: 'Unpaid' })).toBeHidden();
    await tap(page, /顾客3/);
    await row('Correct address').click();
    const saveFrom = async (paste) => {
      await field(page, 'Paste an address').fill(paste);
      await tap(page, 'Recognise');
      await tap(page, 'Save');
    };
    await saveFrom('古丽 13700008810 新疆乌鲁木齐市天山区解放路8号');
    await expect(page.getByText('Shipping there costs ¥12')).toBeVisible();
    await shot(page, 'correct-address');
    await saveFrom('赵磊 18600004172 四川省成都市武侯区科华路88号');
    await expect(page.getByText('赵磊 186 0000 4172')).toBeVisible();
  });

  await test.step("the whole checkout's tracking is copied", async () => {
    await row("Copy the whole checkout's tracking").click();
    await expect(page.getByText('Tracking of 2 orders copied')).toBeVisible();
    expect(await page.evaluate(() => navigator.clipboard.readText())).toMatch(
      new RegExp(`顾客1[^]*${trackingNo}[^]*赵磊[^]*Not shipped yet`),
    );
    await tap(page, 'Back');
  });

  await test.step('a notice opens its order, whose receipt she confirms', async () => {
    await tap(page, 'Inbox, 2');
    await tap(page, /Unread, Order shipped/);
    await row('Confirm receipt').click();
    await tap(question, 'Confirm receipt');
    await expect(page.getByRole('heading', { name: 'Delivered' })).toBeVisible();
  });
});
