import { DAY } from '@huoyuan/domain/time';
import { expect } from '@playwright/test';
import { editProduct, RETURN_ADDRESS } from '../actors/listing';
import { plainImage } from '../actors/media';
import { askReturn, deliveredOrder } from '../actors/returns';
import { test } from './support/fixtures';
import { expectAccessible, shot } from './support/inspect';
import { field, openTab, tap } from './support/steps';

async function openOrder(page) {
  await openTab(page, 'Orders');
  await tap(page, /李明.*法式碎花连衣裙/);
}

/** Taps a button, and then the one of the same name in the question or sheet that it opens. */
async function tapAndConfirm(page, label) {
  await tap(page, label);
  await tap(page.getByRole('alertdialog').or(page.getByRole('dialog')).last(), label);
}

test('acceptance 9: 8 days after delivery there is no Return button, and the window shows as expired', async ({
  world,
  open,
}) => {
  const page = await open((await deliveredOrder(world)).reseller);
  const button = page.getByRole('button', { name: 'Return', exact: true });
  await openOrder(page);
  await expect(button).toBeVisible();

  world.clock.advance(8 * DAY);
  await tap(page, 'Back');
  await openOrder(page);
  await expect(page.getByText('Return window expired')).toBeVisible();
  await expect(button).toBeHidden();
  await shot(page, 'return-expired');
});

test('a reseller and a merchant take an exchange, a rejection and a refund to their end', async ({
  world,
  open,
}) => {
  const { merchant, reseller, product, orderId, otherSkuId } = await deliveredOrder(world);
  const [shop, page] = await Promise.all([open(merchant), open(reseller)]);

  await test.step('she asks to exchange two units, with a reason and a photo', async () => {
    await openOrder(page);
    await tap(page, 'Return');
    await page.getByRole('radio', { name: 'Exchange' }).click();
    await tap(page, 'Send request');
    await expect(page.getByText('Choose what to exchange it for')).toBeVisible();
    await page.getByText('红色 / L').click();
    await field(page, 'Quantity').fill('2');
    await page.getByText('Wrong size').click();
    const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(page, /Add photo/)]);
    await chooser.setFiles({
      name: 'seam.jpg',
      mimeType: 'image/jpeg',
      buffer: await plainImage(),
    });
    await shot(page, 'return-form');
    await expectAccessible(page);
    await tap(page, 'Send request');
    await expect(page.getByText(/Approved automatically on/)).toBeVisible();
    await expect(page.getByText(RETURN_ADDRESS.detail)).toBeHidden();
  });

  await test.step('he approves, and she gets the address and sends the goods back', async () => {
    await shop.getByRole('tab', { name: 'Returns, 1' }).click();
    await expect(shop.getByRole('group')).toContainText(/× 2.*for 红色 \/ L.*1 photo · Wrong size/);
    await shot(shop, 'returns-inbox');
    await expectAccessible(shop);
    await tap(shop, 'Approve');

    await expect(page.getByText(RETURN_ADDRESS.detail)).toBeVisible();
    await shot(page, 'return-approved');
    await expectAccessible(page);
    await tap(page, 'Add tracking');
    await field(page, 'Tracking number').fill('SF1423456789012');
    await tap(page, 'Save number');
  });

  await test.step('he receives them, prints the label, exports and sends the exchange', async () => {
    await openTab(shop, 'Awaited');
    await tap(shop, /SF1423456789012/);
    await expect(shop.getByLabel('Photo 1').locator('img')).toHaveJSProperty('naturalWidth', 64);
    await tapAndConfirm(shop, 'Receive');
    await tap(shop, 'Label');
    await expect(shop.getByRole('dialog', { name: 'Share' })).toContainText('.pdf');
    await tap(shop, 'Done');
    await shot(shop, 'return-received');
    await tap(shop, 'Back');
    await openTab(shop, 'To send');
    await tap(shop, 'Bulk ship');
    await tap(shop, 'Export exchanges to send');
    await expect(shop.getByRole('dialog', { name: 'Share' })).toContainText('.xlsx');
    await tap(shop, 'Done');
    await tap(shop, 'Back');
    await tap(shop.getByRole('tabpanel', { name: 'To send' }), /for 红色 \/ L/);
    await tap(shop, 'Send exchange');
    await field(shop, 'Tracking number').fill('YT7512345678901');
    await tap(shop, 'Save number');
    await tap(shop, 'Add tracking event');
    await tap(shop, 'Out for delivery');

    await expect(page.getByRole('listitem').first()).toContainText('Out for delivery');
    await tap(page, 'Share Logistics');
    await expect(page.getByText(/YT7512345678901[^]*红色 \/ L ×2/)).toBeVisible();
  });

  await test.step('from his order he rejects the last unit', async () => {
    await tap(shop, /View order/);
    await askReturn(reseller, orderId);
    await tap(shop, /Refund ¥59.*Requested/);
    await tapAndConfirm(shop, 'Reject');
    await expect(shop.getByText('Tell the buyer why')).toBeVisible();
    await field(shop, 'Reason').fill('Please add a photo');
    await tap(shop.getByRole('dialog').last(), 'Reject');
    await expect(shop.getByText('Reason for rejection: Please add a photo')).toBeVisible();

    await tap(shop, 'Back');
    await expect(shop.getByRole('button', { name: /Refund ¥59.*Rejected/ })).toBeVisible();
  });

  await test.step('he is asked before an exchange without stock becomes a refund', async () => {
    await editProduct(merchant, product.id, { everySku: { stock: 0 } });
    await askReturn(reseller, orderId, { exchangeSkuId: otherSkuId });
    await tap(shop, /Exchange.*Requested.*Out of stock/);
    await tap(shop, 'Approve');
    await expect(shop.getByText('Approving makes this a refund of ¥59')).toBeVisible();
    await shot(shop, 'return-short');
    await tap(shop, 'Approve as refund');
    await tapAndConfirm(shop, 'Receive and refund');
    await expect(shop.getByRole('listitem').first()).toContainText('Refunded');
  });
});
