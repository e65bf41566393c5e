import { expect } from '@playwright/test';
import { paidOrder } from '../actors/checkout';
import { plantSecrets, secretsOf } from '../actors/logistics';
import { SAMPLE_TRACKING_RECORD } from '../actors/shipping';
import { test } from './support/fixtures';
import { expectAccessible, shot } from './support/inspect';
import { field, openTab, tap } from './support/steps';

test('acceptance 8: a tracking number ships the order, and its card names no merchant', async ({
  world,
  open,
}) => {
  const { merchant, reseller, orderId } = await paidOrder(world);
  const [shop, page] = await Promise.all([open(merchant), open(reseller)]);
  const supplier = new RegExp(secretsOf(merchant).join('|'));
  const clipboard = () => page.evaluate(() => navigator.clipboard.readText());
  await openTab(page, 'Orders');
  await expect(page.getByRole('group')).toContainText('Paid');

  await test.step('the merchant ships, and her list follows by itself', async () => {
    await tap(shop.getByRole('group'), 'Ship');
    await field(shop, 'Tracking number').fill('YT7512345678901');
    await tap(shop, 'Mark as shipped');
    await expect(page.getByRole('group')).toContainText('Shipped');
  });

  await test.step('the sample record is on the card, one tap from the list, and on the timeline', async () => {
    await merchant.call('addTracking', { ...SAMPLE_TRACKING_RECORD, orderId });
    await tap(page, 'Copy tracking');
    await expect(page.getByText('Tracking for 李明 copied')).toBeVisible();
    expect(await clipboard()).toContain('Departed sorting center · Hangzhou');
    await page.reload();
    await openTab(page, 'Orders');
    await expect(page.getByRole('button', { name: 'Copy again' })).toBeVisible();
    await tap(page, /李明.*法式碎花连衣裙/);
    await expect(page.getByRole('listitem').filter({ hasText: 'Hangzhou hub' })).toContainText(
      'Departed sorting center',
    );
  });

  await test.step("the shop's name and phone stay on her own timeline", async () => {
    await plantSecrets(merchant, orderId, 'arrived');
    await expect(page.getByRole('listitem').first()).toContainText(supplier);
    await shot(page, 'order-shipped');
    await tap(page, 'Share Logistics');
    await expect(page.getByText('Your parcel: Arrived at sorting center')).toBeVisible();
    await tap(page, 'Copy');
    await expect.poll(clipboard).toMatch(/Guangzhou[^]*YTO YT7512345678901[^]*From: 小美优选/);
    expect(await clipboard()).not.toMatch(supplier);
  });

  await test.step('the image card goes to the share sheet and to Photos', async () => {
    await page.getByRole('radio', { name: 'Image' }).click();
    await page.getByRole('img', { name: 'YT7512345678901' }).waitFor();
    await shot(page, 'share-logistics');
    await expectAccessible(page);
    await tap(page, 'Share');
    const sheet = page.getByRole('dialog', { name: 'Share' });
    await expect(sheet.getByRole('img')).toHaveJSProperty('naturalWidth', 1080);
    await tap(sheet, 'Done');
    await tap(page, 'Save to Photos');
    await tap(page.getByRole('dialog', { name: 'Save to Photos' }), 'Done');
    await expect(page.getByText('Saved to Photos')).toBeVisible();
  });

  await test.step('the link opens the tracking page', async () => {
    await page.getByRole('radio', { name: 'Link' }).click();
    const [customer] = await Promise.all([
      page.context().waitForEvent('page'),
      tap(page, 'Preview the page'),
    ]);
    await expect(customer.getByRole('heading')).toHaveText('Arrived at sorting center · Guangzhou');
    expect(await customer.content()).not.toMatch(supplier);
    await shot(customer, 'tracking-page');
  });
});
