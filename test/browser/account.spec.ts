import { expect } from '@playwright/test';
import { test } from './support/fixtures';
import { expectAccessible, shot } from './support/inspect';
import { field, tap } from './support/steps';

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
  await expect(page.getByRole('button', { name: /Resend in \d+ s/ })).toBeDisabled();
  await shot(page, 'sign-in');
  await expectAccessible(page);

  const code = world.outbox.latestCodeFor('13800001234')!;
  await field(page, 'Code').fill(code === '000000' ? '000001' : '000000');
  await tap(page, 'Sign in');
  await expect(page.getByText('The code is wrong or has expired.')).toBeVisible();

  consoleErrors.allow(/ERR_FAILED/);
  await page.route('**/api/auth', (route) => route.abort(), { times: 3 });
  await field(page, 'Code').fill(code);
  await tap(page, 'Sign in');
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
