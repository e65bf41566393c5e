import { expect } from '@playwright/test';
import jsQR from 'jsqr';
import sharp from 'sharp';
import { listProduct } from '../actors/listing';
import { select } from '../actors/selection';
import { test } from './support/fixtures';
import { expectAccessible, shot } from './support/inspect';
import { openTab, tap } from './support/steps';

const TITLE = '<script>alert(1)</script>';
const NAME = '"><b>Mei</b>';

test('a customer scans her QR code and sees her prices, until she revokes it', async ({
  world,
  open,
}) => {
  const reseller = await world.newReseller(NAME);
  const merchant = await world.newMerchant('Sijiqing Stall');
  await select(reseller, [
    await listProduct(merchant, { title: TITLE, price: 5937 }),
    await listProduct(merchant, { title: 'Teapot', forwardAllowed: false }),
  ]);
  const page = await open(reseller);
  await openTab(page, 'Selection');
  await tap(page, 'Storefront');
  await expect(page.getByText('Your storefront is off')).toBeVisible();
  await tap(page, 'Switch on');
  await expect(page.getByText('1 left out')).toBeVisible();

  await tap(page, 'Share');
  const download = page.waitForEvent('download');
  await page.getByRole('link', { name: 'Download storefront.png' }).click();
  const card = sharp(await (await download).path()).ensureAlpha();
  const { data, info } = await card.raw().toBuffer({ resolveWithObject: true });
  const link = jsQR(new Uint8ClampedArray(data), info.width, info.height).data;
  await tap(page, 'Done');

  const customer = await page.context().newPage();
  const bytes = await (await customer.goto(link)).text();
  expect(bytes).not.toMatch(/Sijiqing|59\.37|Teapot|<script/);
  await expect(customer.getByRole('heading')).toHaveText([NAME, TITLE]);
  await expect(customer.locator('img')).toHaveJSProperty('naturalWidth', 64);
  await expectAccessible(customer);
  await shot(customer, 'storefront-page');

  await customer.getByRole('link', { name: '¥71.24' }).click();
  await expect(customer).toHaveTitle(TITLE);
  await expect(customer.getByRole('listitem')).toHaveText('红色 / M ¥71.24');
  expect(await customer.content()).not.toMatch(/Sijiqing|59\.37|<script/);

  await tap(page, 'Switch off');
  await tap(page.getByRole('dialog'), 'Switch off');
  await expect(page.getByText('Your storefront is off')).toBeVisible();
  expect((await customer.request.get(link)).status()).toBe(404);
});
