import { expect, type Page } from '@playwright/test';
import { test } from './support/fixtures';
import { expectAccessible, shot } from './support/inspect';
import { field, setAirplaneMode, tap } from './support/steps';

test('a new merchant signs up with a code, through a failure and a restart', async ({
  open,
  world,
  consoleErrors,
}) => {
  const page = await open(null);
  await field(page, 'Phone or e-mail').fill('138 0000');
  await tap(page, 'Send code');
  await expect(page.getByText('Enter an 11-digit mobile number or an e-mail')).toBeVisible();

  await field(page, 'Phone or e-mail').fill('+86 138 0000 1234');
  await tap(page, 'Send code');
  await expect(page.getByText('Code sent to 13800001234')).toBeVisible();
  await expect(page.getByText(/Resend in \d+ s/)).toBeVisible();
  await shot(page, 'sign-in');
  await expectAccessible(page);

  const code = world.outbox.latestCodeFor('13800001234')!;
  await field(page, 'Code').fill(code === '000000' ? '000001' : '000000');
  // A code has five tries, and insisting on one typo must not use them up.
  for (let taps = 0; taps < 5; taps++) {
    await expect(page.getByText('The code is wrong or has expired.')).toBeVisible();
    await page.keyboard.press('Enter');
    await field(page, 'Code').focus();
  }

  consoleErrors.allow(/ERR_FAILED/);
  await page.route('**/api/auth', (route) => route.abort(), { times: 3 });
  await field(page, 'Code').fill(code);
  await expect(page.getByText('Cannot reach the server.')).toBeVisible();
  await shot(page, 'sign-in-unreachable');
  await tap(page, 'Try again');

  await expect(page.getByRole('radio', { name: /Reseller/ })).toBeChecked();
  await page.reload();
  await page.getByRole('radio', { name: /Merchant/ }).click();
  await expect(field(page, 'Display name')).toBeEmpty();
  await field(page, 'Display name').fill('林小满');
  await tap(page, 'Get started');
  await expect(page.getByText('Enter a shop name')).toBeVisible();
  await shot(page, 'role');
  await expectAccessible(page);
  await field(page, 'Shop name').fill('小满女装');
  await tap(page, 'Get started');

  await expect(page.getByRole('tab', { name: 'Go Live' })).toBeVisible();
  await shot(page, 'tabs');
  const { account } = await world.signIn('13800001234');
  expect(account).toMatchObject({ displayName: '林小满', merchant: { shopName: '小满女装' } });
});

test('a reseller changes her settings, and typed text is not lost unasked', async ({
  open,
  world,
}) => {
  const reseller = await world.newReseller();
  const page = await open(reseller);
  await tap(page, 'Settings');
  await shot(page, 'settings');
  await expectAccessible(page);

  await tap(page, /Default markup/);
  await field(page, 'Default markup').fill('lots');
  await tap(page, 'Save');
  await expect(page.getByText('Enter a percentage from 0 to 1000')).toBeVisible();
  await field(page, 'Default markup').fill('12.5');
  await expect(page.getByText('Goods that cost ¥100 sell for ¥112.50')).toBeVisible();
  await tap(page, 'Back');
  await tap(page, 'Keep editing');

  await setAirplaneMode(page, true);
  await tap(page, 'Save');
  await expect(page.getByText('Try again when you are connected.')).toBeVisible();
  await shot(page, 'markup-offline');
  await setAirplaneMode(page, false);
  await tap(page, 'Save');
  await expect(page.getByRole('button', { name: 'Default markup 12.5%' })).toBeVisible();

  const typed = { 'Sender name': '小美', 'Sender phone': '137 0000 8810', 'Display name': '美美' };
  for (const [label, text] of Object.entries(typed)) {
    await tap(page, new RegExp(label));
    await field(page, label).fill(text);
    await page.keyboard.press('Enter');
    await expect(page.getByRole('button', { name: `${label} ${text}` })).toBeVisible();
  }

  await tap(page, /Sender name/);
  await field(page, 'Sender name').fill('not to be kept');
  await swipeFromLeftEdge(page);
  await tap(page, 'Discard');
  await page.getByRole('radio', { name: '简体中文' }).click();

  await setAirplaneMode(page, true);
  await page.reload();
  await tap(page, '设置');
  await expect(page.getByRole('button', { name: '寄件人姓名 小美' })).toBeVisible();
  await shot(page, 'settings-zh');
  expect(await reseller.call('getAccount', {})).toMatchObject({
    displayName: '美美',
    senderName: '小美',
    senderPhone: '13700008810',
    defaultMarkupBp: 1250,
  });
});

test('a new password signs the other phone out, and then signs in', async ({ open, world }) => {
  const login = 'mei@example.com';
  const here = await world.signIn(login, { role: 'reseller', displayName: '小美' });
  const page = await open(here, { width: 320, height: 568 });
  const other = await open(await world.signIn(login), { language: 'zh', width: 320, height: 568 });

  await tap(page, 'Settings');
  await shot(page, 'settings-320');
  await tap(page, 'Password Not set');
  await page.getByLabel('New password').fill('correct horse');
  await shot(page, 'password-320');
  await tap(page, 'Save');

  await other.getByRole('radio', { name: '密码登录' }).click();
  await field(other, '手机号或邮箱').fill('Mei@Example.com');
  await other.getByLabel('密码', { exact: true }).fill('wrong horse');
  await tap(other, '登录');
  await expect(other.getByText('账号或密码错误。')).toBeVisible();
  await shot(other, 'sign-in-zh-320');
  await other.getByLabel('密码', { exact: true }).fill('correct horse');
  await tap(other, '登录');
  await expect(other.getByRole('tab', { name: '首页' })).toBeVisible();

  await tap(page, 'Password Set');
  await page.getByLabel('New password').fill('another horse');
  await tap(page, 'Forgot it?');
  await expect(page.getByText(`Code sent to ${login}`)).toBeVisible();
  await field(page, 'Code').fill(world.outbox.latestCodeFor(login)!);
  await tap(page, 'Save');

  await tap(page, 'Sign out');
  await tap(page.getByRole('dialog'), 'Sign out');
  await expect(field(page, 'Phone or e-mail')).toBeEmpty();
  await expect.poll(() => here.outcome('getAccount', {})).toBe('signedOut');
  const stored = () => page.evaluate(() => JSON.stringify(sessionStorage));
  await expect.poll(stored).not.toMatch(/plain:(?!consent")|secure:/);
});

async function swipeFromLeftEdge({ mouse }: Page) {
  await mouse.move(4, 500);
  await mouse.down();
  await mouse.move(160, 500, { steps: 10 });
  await mouse.up();
}
