import { DAY, formatBeijing } from '@huoyuan/domain/time';
import { expect } from '@playwright/test';
import { advanceReturn, askReturn, deliveredOrder } from '../actors/returns';
import { test } from './support/fixtures';
import { expectAccessible, shot } from './support/inspect';
import { tap } from './support/steps';

test('a partly returned order shows in her earnings and, once due, in his statement', async ({
  world,
  open,
}) => {
  const sale = await deliveredOrder(world);
  const { merchant, reseller, orderId } = sale;
  await advanceReturn(sale, await askReturn(reseller, orderId), 'received');
  const { windowEndsAt } = await merchant.call('getOrderReturns', { orderId });
  world.clock.advance(9 * DAY);
  const [shop, page] = await Promise.all([open(merchant), open(reseller)]);

  await test.step('earnings', async () => {
    await tap(page, 'Settings');
    await tap(page, 'Earnings');
    await expect(page.getByText('No earnings in this period')).toBeVisible();
    await page.getByRole('radio', { name: '30 days' }).click();
    await expect(page.getByRole('group', { name: 'You earned' })).toContainText(/¥23.60.*2 sold/);
    await expect(page.getByRole('button', { name: /\d · ¥23.60/ })).toBeVisible();
    await expect(page.getByRole('button', { name: /法式碎花连衣裙/ })).toContainText('¥23.60');
    await shot(page, 'earnings');
    await expectAccessible(page);
  });

  await test.step('the statement, for days picked on the calendar', async () => {
    await tap(shop, 'Settings');
    await tap(shop, 'Statement');
    const totals = shop.getByRole('group', { name: 'Amount due' });
    await expect(totals).toContainText('So far');
    await shop.getByRole('radio', { name: 'Dates' }).click();
    await tap(shop, 'Previous month');
    await tap(shop, /^\w+ 1$/);
    const dueThisMonth = formatBeijing(windowEndsAt, 'M') === formatBeijing(world.clock.now(), 'M');
    if (dueThisMonth) await tap(shop, 'Next month');
    await tap(shop, formatBeijing(windowEndsAt, 'MMM D'));
    await expect(totals).toContainText(/Final.*¥118.*1 order.*Sales.*¥177.*Refunds.*59/);
    await shot(shop, 'statement');
    await expectAccessible(shop);
    await tap(shop, 'Export as xlsx');
    await expect(shop.getByRole('dialog', { name: 'Share' })).toContainText(/statement-.*\.xlsx/);
  });
});
