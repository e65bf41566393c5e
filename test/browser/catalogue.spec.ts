import { readFile } from 'node:fs/promises';
import { idsOf } from '@huoyuan/domain/collections';
import { indexProducts } from '@huoyuan/server/catalogue/index-products';
import { operate } from '@huoyuan/server/operator/operate';
import { expect, type Page } from '@playwright/test';
import { uploadToProduct } from '../../dev/demo/media';
import { newSale } from '../actors/checkout';
import { editProduct, listProduct } from '../actors/listing';
import { copyProduct } from '../actors/selection';
import { test } from './support/fixtures';
import { expectAccessible, shot } from './support/inspect';
import { field, openTab, setAirplaneMode, tap } from './support/steps';

const card = (page: Page, title: string) =>
  page.getByRole('button', { name: new RegExp(`^${title}.*Earn`) });
const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

test('she browses the sections and reads a product', async ({ world, open }) => {
  const merchant = await world.newMerchant('小满女装');
  const dress = await listProduct(merchant, {
    title: '碎花连衣裙',
    suggestedPrice: 6500,
    freeShipExcludedRegions: ['650000'],
    skus: [{ price: 1900, stock: 0 }, { price: 5900, stock: 7 }, { price: 6900 }],
  });
  const clip = await readFile('dev/demo/listing/dress.mp4');
  const videoKey = await uploadToProduct(merchant, dress.id, clip, 'video/mp4');
  await editProduct(merchant, dress.id, { videoKey });
  await operate(world.services, 'flag-deal', dress.id);
  await listProduct(merchant, {
    title: '陶瓷茶壶',
    section: 'factory',
    originalPrice: 4500,
    suggestedPrice: 3900,
    forwardAllowed: false,
    returnsAllowed: false,
    skus: [{ groupOffer: { price: 4900, size: 3, hours: 24 } }],
  });
  const page = await open(await world.newReseller());

  await expect(card(page, '碎花连衣裙')).toHaveText(
    /Free shipping.*7-day.*48 h.*from ¥59.*¥129.*Earn ¥11\.80/,
  );
  await openTab(page, 'Brands');
  await expect(page.getByText('No products yet')).toBeInViewport();

  await openTab(page, 'Factory');
  await card(page, '陶瓷茶壶').click();
  await expect(page.getByText('No returns or exchanges')).toBeVisible();
  await expect(page.getByText('you would sell at a loss')).toBeVisible();
  await expect(page.getByText('¥45')).toHaveCount(0);
  await expect(page.getByText('The supplier does not allow forwarding')).toBeVisible();
  await expect(button(page, 'Forward')).toBeDisabled();
  await expect(button(page, /Start Group Buy.*¥49 each for a group of 3/)).toBeEnabled();
  await tap(page, 'Back');

  await openTab(page, 'Deals');
  await expect(page.getByText(/Ends in [\d:]+/)).toBeVisible();
  await expect(card(page, '碎花连衣裙')).toContainText('54% off');
  await expect(card(page, '陶瓷茶壶')).toHaveCount(0);
  await expectAccessible(page);

  await card(page, '碎花连衣裙').click();
  await expect(page.getByRole('listitem')).toHaveText([/Sold out/, /7 in stock¥59/, /¥69/]);
  await expect(page.getByText('Suggested retail¥65')).toBeVisible();
  await expect(page.getByText('you would sell some variants at a loss')).toBeVisible();
  await expect(page.getByText('Free shipping, except to Xinjiang¥12 per order')).toBeVisible();
  await expect(page.getByText('Dispatched within 48 hours')).toBeVisible();
  await expect(button(page, /Start Group Buy.*offers no group price/)).toBeDisabled();
  await expect(button(page, 'Forward')).toBeEnabled();
  await expectAccessible(page);

  await tap(page, 'Play video');
  const played = () =>
    page.locator('video').evaluate((video: HTMLVideoElement) => video.currentTime);
  await expect.poll(played).toBeGreaterThan(0);
  await shot(page, 'product-video');
});

test('new arrivals wait behind a pill, also those missed offline', async ({ world, open }) => {
  const merchant = await world.newMerchant();
  await listProduct(merchant, { title: '手提包' });
  const page = await open(await world.newReseller());
  await card(page, '手提包').click({ trial: true });
  const place = await card(page, '手提包').boundingBox();

  await listProduct(merchant, { title: '跑步鞋' });
  await expect(button(page, '1 new arrival')).toBeVisible();
  expect(await card(page, '手提包').boundingBox()).toEqual(place);
  await shot(page, 'new-arrivals');

  await setAirplaneMode(page, true);
  await page.reload();
  await listProduct(merchant, { title: '保温杯' });
  await expect(card(page, '手提包')).toBeVisible();
  await setAirplaneMode(page, false);
  await expect(button(page, '2 new arrivals')).toBeVisible();
  expect(await card(page, '手提包').boundingBox()).toEqual(place);
  await tap(page, '2 new arrivals');
  await expect(card(page, '保温杯')).toBeInViewport();
  await expect(card(page, '跑步鞋')).toBeInViewport();
  await expect(button(page, /new arrival/)).toHaveCount(0);
});

test('she searches, filters, and finds the search again', async ({ world, open }) => {
  const merchant = await world.newMerchant();
  await listProduct(merchant, { title: '碎花连衣裙', price: 5900 });
  await listProduct(merchant, { title: '半身裙', price: 2990, returnsAllowed: false });
  const teapot = await listProduct(merchant, { title: '陶瓷茶壶', category: 'home' });
  const page = await open(await world.newReseller());

  await tap(page, 'Search goods');
  await field(page, 'Search goods').fill('裙');
  await expect(card(page, '')).toHaveText([/半身裙/, /碎花连衣裙/]);

  await tap(page, 'Price');
  await field(page, 'Lowest price').fill('２０');
  await field(page, 'Highest price').fill('10');
  await tap(page, 'Apply');
  await expect(page.getByText('Enter a price, not below the lowest')).toBeVisible();
  await field(page, 'Highest price').fill('29.9');
  await tap(page, 'Apply');
  await expect(card(page, '')).toHaveText([/半身裙/]);

  await page.getByRole('checkbox', { name: '7-day returns' }).click();
  await expect(page.getByText('Try clearing the filters.')).toBeVisible();
  await expectAccessible(page);
  await shot(page, 'search-no-results');
  await tap(page, 'Clear filters');
  await card(page, '碎花连衣裙').click();
  await expect(page.getByText('Supplier price')).toBeVisible();

  await page.reload();
  await tap(page, 'Search goods');
  await shot(page, 'search-recent');
  await tap(page, '裙');
  await expect(card(page, '')).toHaveCount(2);

  await tap(page, 'Select several');
  await page.getByRole('checkbox', { name: 'First 2' }).click();
  await expect(page.getByText('2 selected')).toBeVisible();
  await tap(page, 'Cancel');

  await test.step('far down a long list, a command refreshes only what is near', async () => {
    const { db } = world.services;
    await indexProducts(db, idsOf(await copyProduct(world, teapot.id, 78)));
    await listProduct(merchant, { title: '开头茶壶' });
    await db
      .updateTable('products')
      .set({ title: '末尾茶壶' })
      .where('id', '=', teapot.id)
      .execute();
    await field(page, 'Search goods').fill('茶壶');
    await card(page, '开头茶壶').hover();
    const last = card(page, '末尾茶壶');
    await expect(async () => {
      await page.mouse.wheel(0, 20_000);
      await expect(last).toBeInViewport({ ratio: 1, timeout: 100 });
    }).toPass({ intervals: [0] });
    await last.click({ trial: true });
    const place = await last.boundingBox();

    let searches = 0;
    page.on('request', (request) => (searches += Number(request.url().endsWith('searchProducts'))));
    await db.updateTable('skus').set({ price: 6100 }).execute();
    await tap(page, 'Add 末尾茶壶');
    await expect(last).toContainText('¥61');
    expect(await last.boundingBox()).toEqual(place);
    expect(searches).toBe(1);

    await page.mouse.wheel(0, -20_000);
    await expect(card(page, '开头茶壶')).toContainText('¥61');
  });
});

test('acceptance 11: offline, Home shows the cached feed under a banner, and Checkout is disabled', async ({
  world,
  open,
  consoleErrors,
}) => {
  const { reseller, product, line } = await newSale(world);
  await reseller.call('addCartLines', { lines: [line] });
  const page = await open(reseller);
  await expect(page.getByRole('tab', { name: 'Cart, 1' })).toBeVisible();
  await card(page, product.title).click();
  await expect(button(page, 'Forward')).toBeEnabled();

  // Offline, a picture that has left the phone's cache fails too.
  consoleErrors.allow(/ERR_FAILED at .*\/media\//);
  await page.route('**/media/**', (route) => route.abort());
  await setAirplaneMode(page, true);
  await page.reload();

  const banner = page.getByRole('status').filter({ hasText: /offline/i });
  await expect(banner).toBeVisible();
  await expect(card(page, product.title)).toBeVisible();
  const picture = card(page, product.title).locator('img');
  await expect(picture).toHaveCount(0);
  await shot(page, 'home-offline');
  await card(page, product.title).click();
  await expect(page.getByText('100 in stock')).toBeVisible();
  await expect(page.getByText('Forwarding needs a connection')).toBeVisible();
  await expect(button(page, 'Forward')).toBeDisabled();
  await shot(page, 'product-offline');
  await tap(page, 'Back');

  await openTab(page, 'Live');
  await expect(page.getByText('Live needs a connection')).toBeVisible();
  await openTab(page, 'Cart');
  await expect(page.getByText('Checkout needs a connection')).toBeVisible();
  await expect(button(page, 'Checkout')).toBeDisabled();

  await page.unroute('**/media/**');
  await setAirplaneMode(page, false);
  await expect(button(page, 'Checkout')).toBeEnabled();
  await expect(banner).toHaveCount(0);
  await openTab(page, 'Live');
  await expect(page.getByText('Nobody is live right now')).toBeVisible();
  await openTab(page, 'Home');
  await expect(button(page, `Forward ${product.title}`)).toBeEnabled();
  await expect(picture).not.toHaveJSProperty('naturalWidth', 0);
});
