import { readFile } from 'node:fs/promises';
import { XLSX_MEDIA_TYPE } from '@huoyuan/contract/sheets';
import { HOUR } from '@huoyuan/domain/time';
import { expect } from '@playwright/test';
import { buy } from '../../dev/server/shopping';
import { addRecipient, URUMQI } from '../actors/addresses';
import { fillExport, ship, shopWithOrders } from '../actors/shipping';
import { readPdf } from '../support/read-pdf';
import { test } from './support/fixtures';
import { expectAccessible, shot } from './support/inspect';
import { field, loseReply, openTab, tap } from './support/steps';

/** Saves the file in the share sheet, and closes the sheet. */
async function takeSharedFile(page) {
  const sheet = page.getByRole('dialog', { name: 'Share' });
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    sheet.getByRole('link').click(),
  ]);
  await tap(sheet, 'Done');
  return { base64: await readFile(await download.path(), 'base64') };
}

test('a merchant accepts, ships, corrects, tracks and cancels orders', async ({
  world,
  open,
  consoleErrors,
}) => {
  const { merchant, reseller, skuId } = await shopWithOrders(world, 2);
  world.clock.advance(49 * HOUR);
  const page = await open(merchant);
  const card = (name) => page.getByRole('group').filter({ hasText: name });
  const dialog = page.getByRole('dialog').last();

  await test.step('a paid order arrives by itself, after the late ones', async () => {
    await expect(page.getByText('2 late')).toBeVisible();
    const guli = await addRecipient(reseller, { name: '古丽', phoneExtension: '0421', ...URUMQI });
    await buy(reseller, [{ skuId, qty: 3, addressId: guli.id, note: '周末送' }]);
    await expect(card('古丽')).toContainText('Note: 周末送');
    await expect(card('顾客1')).toContainText('Late');
    await shot(page, 'merchant-orders');
    await expectAccessible(page);
  });

  await test.step('a selection is accepted, picked and printed', async () => {
    await card('顾客1').getByRole('checkbox').click();
    await card('古丽').getByRole('checkbox').click();
    await shot(page, 'merchant-orders-selected');
    await tap(page, 'Accept selected');
    await tap(page, 'Accept all (1)');
    await tap(page, 'Labels');
    expect((await readPdf(await takeSharedFile(page))).pages).toHaveLength(2);
    await tap(page, 'Pick list');
    await expect(page.getByText('4 units for 2 orders')).toBeVisible();
    await shot(page, 'pick-list');
    await tap(page, 'Back');
  });

  await test.step('the carrier is suggested from the number', async () => {
    await tap(card('古丽'), 'Ship');
    await tap(dialog, 'Close');
    await tap(card('古丽'), 'Ship');
    await tap(dialog, 'Mark as shipped');
    await expect(dialog.getByText('Choose the carrier')).toBeVisible();
    await field(dialog, 'Tracking number').fill('yt 7512345678901');
    await expect(dialog.getByRole('radio', { name: 'YTO' })).toBeChecked();
    await shot(page, 'ship-sheet');
  });

  await test.step('a tap outside the sheet asks before it drops the number', async () => {
    await page.mouse.click(10, 10);
    await tap(page, 'Keep editing');
  });

  await test.step('that question goes with the sheet when a slow save succeeds', async () => {
    await page.route('**/api/addTracking', async (route) => {
      await page.getByText('Discard your changes?').waitFor();
      await route.continue();
    });
    await tap(dialog, 'Mark as shipped');
    await page.mouse.click(10, 10);
    await expect(dialog).toBeHidden();
    await expect(card('古丽')).toBeHidden();
    await expect(page.getByText('Discard your changes?')).toBeHidden();
    await page.unroute('**/api/addTracking');
    await expect(page.getByText('1 selected')).toBeVisible();
  });

  await test.step('the number is corrected, and an event is read from the carrier’s text', async () => {
    await field(page, 'Search orders').fill('古丽');
    await card('古丽').getByText('YTO YT7512345678901').click();
    await tap(page, 'Correct number');
    await field(dialog, 'Tracking number').fill('SF1234567890123');
    await tap(dialog, 'Save number');
    await expect(page.getByText('SF Express SF1234567890123')).toBeVisible();

    await tap(page, 'Add tracking event');
    await field(dialog, "Carrier's text (optional)").fill('快件已到达乌鲁木齐转运中心');
    await shot(page, 'event-sheet');
    await tap(dialog, 'Add as “Arrived at sorting center”');
    await expect(page.getByRole('listitem').first()).toContainText('Arrived at sorting center');
    await shot(page, 'merchant-order');
    await expectAccessible(page);
  });

  await test.step('a step whose reply was lost can be added again after another', async () => {
    consoleErrors.allow(/ERR_CONNECTION_RESET/);
    await page.route('**/api/addTrackingEvents', loseReply);
    await tap(page, 'Add tracking event');
    await tap(dialog, 'Out for delivery');
    await expect(dialog.getByText('Cannot reach the server. Try again.')).toBeVisible();
    await page.unroute('**/api/addTrackingEvents');
    await tap(dialog, 'Delivery problem');
    await expect(dialog).toBeHidden();
    await expect(page.getByRole('listitem').first()).toContainText('Delivery problem');
    await tap(page, 'Add tracking event');
    await tap(dialog, 'Out for delivery');
    await expect(dialog).toBeHidden();
    await expect(page.getByRole('listitem').first()).toContainText('Out for delivery');
  });

  await test.step('delivery ends the corrections', async () => {
    await tap(page, 'Add tracking event');
    await tap(dialog, 'Delivered');
    await tap(page, 'Mark as delivered');
    await expect(page.getByRole('listitem').first()).toContainText('Delivered');
    await expect(page.getByRole('button', { name: 'Correct number' })).toBeHidden();
    await tap(page, 'Back');
    await field(page, 'Search orders').clear();
  });

  await test.step('an order is cancelled with a refund', async () => {
    await page.getByText('顾客2').click();
    await tap(page, 'Cancel and refund');
    await expect(dialog).toContainText('The buyer gets ¥59 back');
    await tap(dialog, 'Cancel and refund');
    await expect(page.getByText('Cancelled as out of stock')).toBeVisible();
    await tap(page, 'Back');
    await openTab(page, 'Cancelled');
    await expect(page.getByRole('tabpanel', { name: 'Cancelled' })).toContainText('顾客2');
  });
});

test('shipping 500 orders takes at most 10 taps', async ({ world, open }) => {
  const { merchant } = await shopWithOrders(world, 500);
  const page = await open(merchant);
  await expect(page.getByText('500 orders')).toBeVisible();

  await test.step('a ticked order stays current, however far she scrolls from it', async () => {
    await page.getByRole('checkbox').first().click();
    await expect(async () => {
      await page.mouse.wheel(0, 2500);
      expect(await page.getByText(/^顾客[4-9]\d$/).count()).toBeGreaterThan(0);
    }).toPass({ intervals: [100] });
    await tap(page, 'Accept selected');
    await expect(page.getByRole('button', { name: 'Bulk ship' })).toBeVisible();
    await tap(page, 'Clear');
  });

  await page.evaluate(() => {
    window.taps = 0;
    // The file chooser is opened by a click too, which stands for the tap on the file.
    document.addEventListener('click', () => window.taps++, { capture: true });
  });

  await tap(page, 'Export');
  const buffer = await fillExport(await takeSharedFile(page));
  await tap(page, 'Bulk ship');
  await shot(page, 'bulk-ship');
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(page, 'Choose file')]);
  await chooser.setFiles({ name: 'filled.xlsx', mimeType: XLSX_MEDIA_TYPE, buffer });
  await tap(page, 'Ship 500 orders');
  await expect(page.getByText('Shipped 500 orders')).toBeVisible();
  await tap(page, 'Done');

  await expect(page.getByText('Nothing to ship')).toBeVisible();
  expect(await page.evaluate(() => window.taps)).toBe(8);

  await openTab(page, 'Shipped');
  await tap(page, 'Mark 500 as collected');
  await tap(page, 'Mark as collected');
  await expect(page.getByText('Event added to 500 orders')).toBeVisible();
});

test('a pasted import names its bad rows and ships the rest', async ({ world, open }) => {
  const { merchant, orderIds } = await shopWithOrders(world, 4);
  const { items } = await merchant.call('listMerchantOrders', { stage: 'toShip' });
  await ship(merchant, orderIds[2]);
  const page = await open(merchant, { language: 'zh', width: 320, height: 640 });
  const paste = async (text) => {
    await field(page, '或直接粘贴这几列').fill(text);
    await tap(page, '预览');
  };

  await tap(page, '批量发货');
  await paste(`订单号\n${items[0].number}`);
  await expect(page.getByRole('alert')).toContainText('缺少“快递单号”列');
  await shot(page, 'bulk-ship-zh');

  const numbers = ['78123456789012', '4.33123E+14', 'JT1234567890123', '', ''];
  const rows = [...items, items[0]].map(({ number }, row) => `${number}\t${numbers[row]}`);
  await paste(rows.join('\n'));
  await expect(page.getByText('中通快递 78123456789012')).toBeVisible();
  await expect(page.getByText('单号已被表格软件舍入')).toBeVisible();
  await expect(page.getByText('已用其他单号发货')).toBeVisible();
  await shot(page, 'bulk-preview-zh');
  await expectAccessible(page);

  await page.getByRole('checkbox').click();
  await tap(page, '发货 2 单');
  await expect(page.getByText('已修改 1 个单号')).toBeVisible();
  await expect(page.getByText('以下 2 行未发货')).toBeVisible();
  await shot(page, 'bulk-receipt-zh');
  expect(await merchant.call('getShippingSummary', {})).toMatchObject({ toShip: 2 });
});
