import { json } from 'node:stream/consumers';
import { expect } from '@playwright/test';
import { paidOrder } from '../actors/checkout';
import { deliver } from '../actors/shipping';
import { test } from './support/fixtures';
import { expectAccessible, shot } from './support/inspect';
import { openTab, tap } from './support/steps';

test('nothing leaves the phone until the privacy notice is accepted, once', async ({
  world,
  open,
}) => {
  const page = await open(null, { isFirstStart: true, width: 320 });
  const calls = [];
  page.on('request', (request) => request.url().includes('/api/') && calls.push(request));
  page.on('websocket', (socket) => calls.push(socket));
  // A keychain outlives the app, so a new installation can find a token there.
  const { token } = await world.newReseller();
  await page.evaluate((kept) => sessionStorage.setItem('secure:token', kept), token);
  await page.reload();

  await expect(page.getByText(/示例网络科技有限公司.*privacy@example\.com/)).toBeVisible();
  await tap(page, 'Disagree');
  await expect(page.getByText('Nothing has been collected')).toBeVisible();
  await expectAccessible(page);
  await shot(page, 'notice-en');
  await tap(page, '简体中文');
  await shot(page, 'notice-zh');
  expect(calls).toEqual([]);

  await tap(page, '同意');
  await openTab(page, '购物车');
  await page.reload();
  await tap(page, '设置');
  await tap(page, '隐私说明');
  await expect(page.getByText('还有谁会看到')).toBeVisible();
  await tap(page, '返回');
  await shot(page, 'settings-zh');
  await tap(page, '注销账号');
  await expect(page.getByText('将永久删除')).toBeVisible();
  await shot(page, 'delete-zh');
});

test('she exports her data, and deletes her account once her order has arrived', async ({
  world,
  open,
}) => {
  const { reseller, merchant, orderId } = await paidOrder(world);
  const page = await open(reseller, { width: 320 });
  await tap(page, 'Settings');
  await tap(page, 'Export my data');
  const download = page.waitForEvent('download');
  await page.getByRole('link', { name: /^Download huoyuan-.*\.json/ }).click();
  const exported = await json(await (await download).createReadStream());
  expect(exported).toMatchObject({ addresses: [{ name: '李明' }], orders: [{ id: orderId }] });
  await tap(page, 'Done');
  await shot(page, 'settings-en');

  await tap(page, 'Delete account');
  await expect(page.getByText('Some orders are not delivered yet.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Delete account' })).toBeDisabled();
  await expectAccessible(page);
  await shot(page, 'delete-en');

  await deliver(merchant, orderId);
  await tap(page, 'Back');
  await tap(page, 'Delete account');
  await expect(page.getByText('Erased for good')).toBeVisible();
  await tap(page, 'Delete account');
  await tap(page, 'Delete for good');

  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(sessionStorage))).not.toContain(
    reseller.account.id,
  );

  // Her login opens a new account, which she can delete before she has picked a role.
  const newcomer = await world.signIn(reseller.account.login);
  await page.evaluate((token) => sessionStorage.setItem('secure:token', token), newcomer.token);
  await page.reload();
  await expect(page.getByRole('radiogroup')).toBeVisible();
  await tap(page, 'Delete account');
  await tap(page, 'Delete for good');
  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
});

test('a screen that crashes is reported, and the rest of the app works on', async ({
  world,
  open,
  consoleErrors,
}) => {
  consoleErrors.allow(/planted/);
  const page = await open(await world.newReseller());
  // Settings pads a number as it draws the markup.
  await page.evaluate(() => {
    const { padStart } = String.prototype;
    String.prototype.padStart = function (...parameters) {
      if (!window.isMended) throw new Error('planted');
      return padStart.apply(this, parameters);
    };
  });

  const report = page.waitForEvent('console', (line) =>
    line.text().startsWith('Reported to monitoring'),
  );
  await tap(page, 'Settings');
  await expect(page.getByText('Something went wrong on this screen.')).toBeVisible();
  await report;

  await tap(page, 'Back');
  await expect(page.getByText('No products yet').first()).toBeVisible();
  await tap(page, 'Settings');
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await page.evaluate(() => (window.isMended = true));
  await tap(page, 'Retry');
  await expect(page.getByText('20%')).toBeVisible();
});
