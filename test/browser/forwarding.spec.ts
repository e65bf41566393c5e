import { readFile } from 'node:fs/promises';
import { expect, type Page } from '@playwright/test';
import { forwardOf, gridOf, mixedPictures, readGrid } from '../actors/forwarding';
import { editProduct, listProduct } from '../actors/listing';
import { copyProduct, select, selectedProduct, selectionOf } from '../actors/selection';
import { test } from './support/fixtures';
import { expectAccessible, shot } from './support/inspect';
import { field, openTab, setAirplaneMode, setSwitch, tap } from './support/steps';

/** What stands in for the system's share sheet, Photos, Settings or WeChat. */
const outside = (page: Page, name: string) => page.getByRole('dialog', { name, exact: true });
const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
const clipboardOf = (page: Page) => page.evaluate(() => navigator.clipboard.readText());

test('acceptance 7: Merged shares one 3×3 image, and the history records it', async ({
  world,
  open,
}) => {
  const [reseller, merchant] = await Promise.all([world.newReseller(), world.newMerchant()]);
  const dress = await listProduct(merchant, { title: 'Dress', images: await mixedPictures(9) });
  const page = await open(reseller);
  await tap(page, 'Forward Dress');
  await expect(field(page, 'Caption')).toHaveValue('Dress\n¥70.80 Free shipping');

  await test.step('a cancelled share of nine images records nothing', async () => {
    await tap(page, 'Share');
    await expect(outside(page, 'Share').getByRole('img')).toHaveCount(9);
    await tap(outside(page, 'Share'), 'Cancel');
  });

  await page.getByRole('radio', { name: 'Merged' }).click();
  await field(page, 'Caption').fill('Was ¥129, today ¥70.80!');
  await expect(page.getByRole('img', { name: 'Merged image' })).toBeVisible({ timeout: 60_000 });
  await expectAccessible(page);
  await shot(page, 'forward');
  await tap(page, 'Share');
  await expect(outside(page, 'Share').getByRole('img')).toHaveCount(1);
  const download = page.waitForEvent('download');
  await page.getByRole('link', { name: 'Download merged.jpg' }).click();
  expect(await readGrid(await readFile(await (await download).path()))).toEqual(gridOf(9));
  await tap(outside(page, 'Share'), 'Done');
  expect(await clipboardOf(page)).toBe('Was ¥129, today ¥70.80!');

  await openTab(page, 'Selection');
  await openTab(page, 'History');
  await expect(page.getByText('Was ¥129, today ¥70.80!')).toBeVisible();
  expect((await reseller.call('listForwards', {})).items).toMatchObject([{ mode: 'merged' }]);

  await test.step('forwarding again takes one tap, and keeps her words at the present price', async () => {
    await editProduct(merchant, dress.id, { everySku: { price: 6500 } });
    await tap(page, 'Forward again: Dress');
    await expect(outside(page, 'Share').getByRole('img')).toHaveCount(1);
    expect(await clipboardOf(page)).toBe('Was ¥129, today ¥78!');
    await tap(outside(page, 'Share'), 'Cancel');
  });

  await test.step('a save that fails halfway is no forward, and goes on with the rest', async () => {
    const photos = outside(page, 'Save to Photos');
    await page.getByRole('radio', { name: 'Nine images' }).click();
    await field(page, 'Caption').fill('Only 78 yuan');
    await setSwitch(page, 'photosFull', true);
    await tap(page, 'Save to Photos');
    await tap(photos, 'Done');
    await expect(page.getByText('That did not work')).toBeVisible();

    await setSwitch(page, 'photosFull', false);
    await tap(page, 'Save 5 more');
    await expect(photos.getByRole('img')).toHaveCount(5);
    await expect(photos.getByRole('link').first()).toHaveAccessibleName('Download 5.jpg');
    expect((await reseller.call('listForwards', {})).items).toHaveLength(1);
    await tap(photos, 'Done');
    await expect(page.getByText('9 images saved')).toBeVisible();
    await tap(page, 'Done');
  });

  const forwardAgain = (caption: string) =>
    tap(
      page.getByRole('tabpanel').getByText(caption).first().locator('../..'),
      'Forward again: Dress',
    );

  await test.step('from then on, forwarding again saves to Photos', async () => {
    await forwardAgain('Only 78 yuan');
    await tap(outside(page, 'Save to Photos'), 'Done');
    await expect(page.getByText('9 images saved')).toBeVisible();
    await tap(page, 'Done');
  });

  await test.step('a caption that may name an old price waits for her', async () => {
    await editProduct(merchant, dress.id, { everySku: { price: 7000 } });
    await forwardAgain('Only 78 yuan');
    await expect(page.getByText('Your price is now ¥84')).toBeInViewport();
    await tap(page, 'Share');
    await expect(outside(page, 'Share')).toBeVisible();
  });
});

test('what stands in the way of a forward is explained', async ({ world, open, consoleErrors }) => {
  const { reseller, merchant, product } = await selectedProduct(world, { title: 'Dress' });
  await listProduct(merchant, { title: 'Teapot', forwardAllowed: false });
  const page = await open(reseller);
  await expect(button(page, 'Forward Teapot')).toBeDisabled();

  await test.step('a failed image fetch', async () => {
    consoleErrors.allow(/Failed to load resource/);
    await page.route(/\/media\/.*(?<!thumb)\.jpg/, (route) => route.abort(), { times: 1 });
    await tap(page, 'Forward Dress');
    await expect(page.getByText('The images could not be fetched')).toBeVisible();
    await expect(button(page, 'Share')).toBeDisabled();
    await tap(page, 'Retry');
    await expect(button(page, 'Share')).toBeEnabled();
  });

  await test.step('no connection', async () => {
    await setAirplaneMode(page, true);
    await expect(page.getByText('Forwarding needs a connection')).toBeVisible();
    await expect(button(page, 'Save to Photos')).toBeDisabled();
    await setAirplaneMode(page, false);
  });

  await test.step('denied access to Photos', async () => {
    await tap(page, 'Save to Photos');
    await outside(page, 'Save to Photos').press('Escape');
    await tap(page, 'Open Settings');
    await tap(outside(page, 'Settings'), 'Allow Photos');
  });

  await test.step('a zero markup', async () => {
    await tap(page, /^Markup 20%/);
    await field(page, 'Markup').fill('0');
    await tap(page, 'Save');
    await expect(field(page, 'Caption')).toHaveValue('Dress\n¥59 Free shipping');
    await tap(page, 'Share');
    await expect(page.getByText('would see what you pay: ¥59')).toBeVisible();
    await tap(page, 'Cancel');
    expect(await clipboardOf(page)).not.toContain('¥59');

    await tap(page, 'Share');
    await tap(page, 'Forward at cost');
    await tap(outside(page, 'Share'), 'Cancel');
  });

  expect((await reseller.call('listForwards', {})).items).toEqual([]);

  await test.step('old shipping terms in the history, which leaves her unsent caption alone', async () => {
    await field(page, 'Caption').fill('Not sent yet');
    await tap(page, 'Back');
    const posted = { caption: 'Dress\n¥70.80 Free shipping', resalePrice: 7080 };
    await reseller.call('recordForward', { ...forwardOf(product), ...posted });
    await editProduct(merchant, product.id, { freeShipExcludedRegions: ['650000'] });
    await openTab(page, 'Selection');
    await openTab(page, 'History');
    await tap(page, 'Forward again: Dress');
    await expect(page.getByText('are “¥59 Free shipping, except remote regions”')).toBeVisible();
    await tap(page, 'Reset');
    await tap(page, 'Back');

    await openTab(page, 'Home');
    await tap(page, 'Forward Dress');
    await expect(field(page, 'Caption')).toHaveValue('Not sent yet');
  });
});

test('forty products go out, at one tap each, also through Photos, past a skip and a restart', async ({
  world,
  open,
}) => {
  const { reseller, product } = await selectedProduct(world, { title: 'Dress' });
  await select(reseller, await copyProduct(world, product.id, 39));
  const page = await open(reseller);

  async function share() {
    await tap(page, 'Share');
    await tap(outside(page, 'Share'), 'Done');
  }
  async function save(label: string) {
    await tap(page, label);
    await tap(outside(page, 'Save to Photos'), 'Done');
  }

  await openTab(page, 'Selection');
  await tap(page, 'Forward or edit several');
  await page.getByRole('checkbox', { name: 'Select all' }).click();
  await tap(page, 'Forward 40');

  await expect(button(page, '1 of 40')).toBeVisible();
  await save('Save to Photos');
  await expect(page.getByText('1 image saved. The caption is copied.')).toBeVisible();
  await tap(page, 'Open WeChat');
  await tap(outside(page, 'WeChat'), 'Back to Huoyuan');
  expect(await clipboardOf(page)).toBe('Dress\n¥70.80 Free shipping');

  await expect(button(page, '2 of 40')).toBeVisible();
  await tap(page, 'Skip');
  await save('Save, open WeChat');
  await expect(outside(page, 'WeChat')).toBeVisible();
  await page.reload();
  await expect(page.getByText('37 products left to forward')).toBeVisible();
  await tap(page, 'Resume');
  for (let place = 4; place <= 40; place++) {
    await expect(button(page, `${place} of 40`)).toBeVisible();
    if (place === 30) await world.services.db.updateTable('skus').set({ price: 9000 }).execute();
    await share();
  }
  expect(await clipboardOf(page)).toBe('Dress\n¥108 Free shipping');

  await expect(page.getByText('39 sent, 1 skipped')).toBeVisible();
  await tap(page, /Skipped/);
  await share();
  await expect(page.getByText('All 40 sent')).toBeVisible();
  await expect
    .poll(async () => (await selectionOf(reseller)).filter((item) => item.lastForward).length)
    .toBe(40);
});
