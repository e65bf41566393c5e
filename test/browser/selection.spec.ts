import { expect } from '@playwright/test';
import { forwardOf } from '../actors/forwarding';
import { editProduct, listProduct } from '../actors/listing';
import { fixedMarkup, selectionOf } from '../actors/selection';
import { test } from './support/fixtures';
import { expectAccessible, shot } from './support/inspect';
import { field, openTab, setAirplaneMode, tap } from './support/steps';

test('acceptance 1: Add puts a product in My Selection at the default markup', async ({
  world,
  open,
}) => {
  await listProduct(await world.newMerchant(), { title: 'Dress' });
  const page = await open(await world.newReseller());
  await openTab(page, 'Selection');
  await expect(page.getByText('Tap Add on any product')).toBeVisible();

  await test.step('an Add that fails is taken back', async () => {
    await tap(page, 'Browse goods');
    await expect(page.getByText('Earn ¥11.80')).toBeVisible();
    await setAirplaneMode(page, true);
    await tap(page, 'Add Dress');
    await expect(page.getByRole('button', { name: 'Add Dress' })).toBeVisible();
    await setAirplaneMode(page, false);
  });

  await tap(page, 'Add Dress');
  await openTab(page, 'Selection');
  await expect(page.getByText('All 1')).toBeVisible();
  await expect(page.getByText('Markup 20%')).toBeVisible();
  await expect(page.getByText('¥70.80')).toBeVisible();

  await test.step('her own markup and title show everywhere', async () => {
    await tap(page, 'Edit Dress');
    await field(page, 'Markup').fill('1500');
    await tap(page, 'Save');
    await expect(page.getByText('Enter a percentage from 0 to 1000')).toBeVisible();
    await page.getByRole('radio', { name: 'Fixed amount' }).click();
    await field(page, 'Markup').fill('30');
    await field(page, 'Your title').fill('Daisy');
    await setAirplaneMode(page, true);
    await tap(page, 'Save');
    await expect(page.getByRole('dialog').getByRole('alert')).toContainText('offline');
    await expectAccessible(page);
    await setAirplaneMode(page, false);
    await tap(page, 'Save');
    await expect(page.getByRole('button', { name: /Daisy.*Markup ¥30.*89/ })).toBeVisible();

    await openTab(page, 'Home');
    await page.getByText('Earn ¥30').click();
    await expect(page.getByText('Your price at ¥30')).toBeVisible();
    await tap(page, 'Added: edit Dress');
    await tap(page, 'Remove');
    await expect(page.getByText('Your price at 20%')).toBeVisible();
  });
});

test('she adds several from a search, sees what changed, and edits them together', async ({
  world,
  open,
}) => {
  const [reseller, merchant] = await Promise.all([world.newReseller(), world.newMerchant()]);
  const titles = ['Red dress', 'Blue dress', 'Green dress', 'Black dress', 'Teapot'];
  const [dearer, soldOut, withdrawn] = await Promise.all(
    titles.map((title) => listProduct(merchant, { title })),
  );
  const page = await open(reseller);
  await tap(page, 'Search goods');
  await page.getByPlaceholder('Search goods').fill('dress');
  await tap(page, 'Select several');
  for (const name of titles.slice(0, 4)) await page.getByRole('checkbox', { name }).click();
  await tap(page, 'Add to Selection');
  await expect(page.getByText('4 products added to My Selection')).toBeVisible();

  await reseller.call('recordForward', forwardOf(dearer));
  await editProduct(merchant, dearer.id, { everySku: { price: 6400 } });
  await editProduct(merchant, soldOut.id, { everySku: { stock: 0 } });
  await merchant.call('unpublishProduct', { productId: withdrawn.id });
  await tap(page, 'Back');
  await openTab(page, 'Selection');
  await page.getByText('Changed 3').click();
  for (const name of [/Red.*Cost up ¥5 since/, /Blue.*Sold out/, /Green.*Withdrawn/]) {
    await expect(page.getByRole('button', { name })).toBeVisible();
  }
  await expectAccessible(page);
  await shot(page, 'selection');

  await tap(page, 'Forward or edit several');
  await page.getByRole('checkbox', { name: 'Select all' }).click();
  await expect(page.getByText('1 cannot be forwarded')).toBeVisible();
  await tap(page, 'Markup');
  await page.getByRole('radio', { name: 'Fixed amount' }).click();
  await field(page, 'Markup').fill('15');
  await tap(page, 'Save');
  await expect(page.getByText('Markup ¥15')).toHaveCount(3);

  await tap(page, 'Remove');
  await expect(page.getByText('All 1')).toBeVisible();
  await tap(page, 'Undo');
  await expect(page.getByText('All 4')).toBeVisible();
  const markups = (await selectionOf(reseller)).map(({ markup }) => markup);
  expect(markups.slice(0, 3)).toEqual(Array(3).fill(fixedMarkup(1500)));
});
