import { readFile } from 'node:fs/promises';
import { operate } from '@huoyuan/server/operator/operate';
import { expect, type Page, type Route } from '@playwright/test';
import { buy } from '../../dev/server/shopping';
import { newSale } from '../actors/checkout';
import { draftProduct, setUpShop } from '../actors/listing';
import { colourOf, plainImage } from '../actors/media';
import { test } from './support/fixtures';
import { expectAccessible, shot } from './support/inspect';
import { field, openTab, tap } from './support/steps';

const group = (page: Page, name: string) => page.getByRole('group', { name, exact: true });

async function photo(colour: string) {
  return { name: `${colour}.jpg`, mimeType: 'image/jpeg', buffer: await plainImage(colour) };
}

async function pickFiles(page: Page, button: string | RegExp, files) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(page, button)]);
  await chooser.setFiles(files);
}

test('acceptance 2: a deal at 70 of 100 is rejected with "Deal price exceeds 60%"', async ({
  world,
  open,
}) => {
  const merchant = await world.newMerchant();
  await setUpShop(merchant);
  const blue = Array.from({ length: 19 }, (_, size) => ({
    attrs: { 颜色: '蓝色', 尺码: `${size}` },
  }));
  const skus = [{}, {}, ...blue];
  const { id: productId } = await draftProduct(merchant, { originalPrice: 10_000, skus });
  await operate(world.services, 'flag-deal', productId);

  const page = await open(merchant);
  await openTab(page, 'Products');
  await tap(page, 'Delete draft');
  await expect(page.getByText('No products yet')).toBeVisible();
  await tap(page, 'Undo');

  await tap(page, /法式碎花连衣裙/);
  await field(page, 'Price, 红色 / L').fill('70');
  await page.getByRole('radio', { name: '蓝色' }).click();
  await expect(group(page, '红色 / L')).toHaveCount(0);
  await tap(page, 'Publish');

  await expect(group(page, '红色 / L').getByRole('alert')).toHaveText('Deal price exceeds 60%');
  await expect(group(page, '红色 / L')).toBeInViewport({ ratio: 1 });
  await expect(group(page, '红色 / M').getByRole('alert')).toHaveCount(0);
  await expect(field(page, 'Price, 红色 / L')).toBeFocused();
  expect((await merchant.call('getMerchantProduct', { productId })).status).toBe('draft');
  await shot(page, 'editor-refused');
  await expectAccessible(page);

  await field(page, 'Price, 红色 / L').fill('60');
  await tap(page, 'Publish');
  await expect(group(page, '法式碎花连衣裙')).toContainText('On sale');
  await expectAccessible(page);
});

test('a new merchant lists a product, through a failed upload and a restart', async ({
  world,
  open,
  consoleErrors,
}) => {
  consoleErrors.allow(/\/media\/upload\//);
  const merchant = await world.newMerchant();
  const page = await open(merchant);
  await openTab(page, 'Products');
  await expect(page.getByText('No products yet')).toBeVisible();
  await tap(page, 'New product');

  await pickFiles(page, 'Add photos', [
    await photo('red'),
    { name: 'fake.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('no picture') },
    { name: 'notes.txt', mimeType: 'text/plain', buffer: Buffer.from('words') },
  ]);
  await expect(page.getByText('notes.txt is not a JPEG, PNG or WebP image.')).toBeVisible();
  await expect(page.getByText('Photo 2: The file is damaged')).toBeVisible();
  await expect(page.getByText('Cover', { exact: true })).toBeVisible();
  await tap(page, 'Remove Photo 2');

  await page.route('**/media/upload/*', (route) => route.abort());
  await pickFiles(page, 'Add photos', [await photo('lime'), await photo('blue')]);
  await expect(page.getByRole('button', { name: /^Retry Photo/ })).toHaveCount(2);
  await shot(page, 'editor-upload-failed');
  await page.unrouteAll();
  await tap(page, 'Retry Photo 2');
  await expect(page.getByRole('button', { name: /^Retry Photo/ })).toHaveCount(1);

  await field(page, 'Title').fill('针织开衫 微信 xiaoman88');
  await page.getByRole('radio', { name: 'Womenswear' }).click();
  await field(page, 'Add to Colour').fill('杏色，黑色');
  await field(page, 'Add to Size').fill('M, L');
  await page.keyboard.press('Enter');
  await field(page, 'Original price').fill('129');
  await field(page, 'Price, Fill all').fill('39.9');
  await field(page, 'Stock, Fill all').fill('50');
  await field(page, 'Price, 黑色 / L').fill('42');

  await page.reload();
  await openTab(page, 'Products');
  await tap(page, 'Continue');
  await expect(field(page, 'Price, 黑色 / L')).toHaveValue('42');
  await tap(page, 'Photo 3');
  await tap(page, 'Make cover');
  const film = await readFile('test/server/media/fixtures/located.mov');
  await pickFiles(page, /^Add a video/, {
    name: 'a.mov',
    mimeType: 'video/quicktime',
    buffer: film,
  });

  await tap(page, 'Group buy, 杏色 / M');
  await field(page, 'Group price').fill('39.9');
  await tap(page, 'Set offer');
  await expect(page.getByText('Group price must be below the price')).toBeVisible();
  await field(page, 'Group price').fill('35');
  await page.getByRole('switch', { name: 'Apply to all variants' }).click();
  await tap(page, 'Set offer');
  await tap(page, 'Group buy, 杏色 / L');
  await tap(page, 'Remove offer');
  await expect(page.getByText('Group buy ¥35 · 3 people · 24 h')).toHaveCount(3);
  await tap(page, /^Excluded regions/);
  await page.getByRole('checkbox', { name: 'Xinjiang' }).click();
  await tap(page, 'Done');

  await tap(page, 'Publish');
  await expect(field(page, 'Suggested retail')).toBeFocused();
  await test.step('a retail price below that of a variant is pointed out', async () => {
    const warnings = page.getByText(/^Below your price/);
    await field(page, 'Suggested retail').fill('40');
    await expect(warnings).toHaveText([/¥42$/]);
    await field(page, 'Price, 黑色 / L').fill('420');
    await expect(warnings).toHaveText([/¥420$/, /¥420$/]);
    await field(page, 'Price, 黑色 / L').fill('42');
    await field(page, 'Suggested retail').fill('69');
    await expect(warnings).toHaveCount(0);
  });
  await tap(page, 'Publish');
  await expect(page.getByText('Remove the WeChat or QQ id.')).toBeVisible();
  await field(page, 'Title').fill('针织开衫');
  await tap(page, 'Publish');

  await field(page, 'Paste an address').fill('林小满 13800000002 浙江省杭州市上城区杭海路31号');
  await tap(page, 'Recognise');
  await tap(page, 'Save and continue');
  await expect(page.getByText('Enter an amount, such as 12')).toBeVisible();
  await field(page, 'Remote fee').fill('12');
  await tap(page, 'Save and continue');
  await expect(group(page, '针织开衫')).toContainText('On sale');
  await expect(page.getByText('Not saved yet')).toHaveCount(0);

  const [{ id: productId }] = (await merchant.call('listMerchantProducts', {})).items;
  const product = await merchant.call('getMerchantProduct', { productId });
  expect(product).toMatchObject({
    category: 'women',
    originalPrice: 12_900,
    suggestedPrice: 6900,
    videoKey: expect.stringMatching(/\.mp4$/),
    freeShipExcludedRegions: ['650000'],
    skus: [
      { variant: '杏色 / M', price: 3990, stock: 50, groupOffer: { price: 3500, size: 3 } },
      { variant: '杏色 / L', price: 3990, stock: 50, groupOffer: null },
      { variant: '黑色 / M', price: 3990, stock: 50 },
      { variant: '黑色 / L', price: 4200, stock: 50 },
    ],
  });
  const colours = await Promise.all(product.thumbnails.map((path) => colourOf(world.url + path)));
  expect(colours).toEqual(['blue', 'red', 'lime']);

  // A similar product is a draft only once she has typed into it.
  await tap(page, 'List similar');
  await field(page, 'Title').waitFor();
  await tap(page, 'Back');
  await tap(page, 'List similar');
  await field(page, 'Title').fill('羊毛开衫');
  await tap(page, 'Back');
  await expect(page.getByText('Not saved yet')).toHaveText([/羊毛开衫/]);
  await tap(page, 'Continue');
  await expect(field(page, 'Price, 黑色 / L')).toHaveValue('42');
  await expect(field(page, 'Stock, 黑色 / L')).toBeEmpty();
});

test('an editor left open during sales does not bring stock back', async ({ world, open }) => {
  const { merchant, reseller, line } = await newSale(world, { stock: 10, qty: 3 });
  const page = await open(merchant);
  const card = group(page, '法式碎花连衣裙');
  const stock = field(page, 'Stock, 红色 / M');
  await openTab(page, 'Products');

  await tap(card, /连衣裙/);
  await field(page, 'Price, 红色 / M').fill('62');
  await buy(reseller, [line]);
  await tap(page, 'Save');
  await expect(card).toContainText('Stock 7¥62');

  await tap(card, /连衣裙/);
  await stock.fill('8');
  await buy(reseller, [line]);
  await tap(page, 'Save');
  await expect(page.getByText('Stock is now 4, so 8 was not saved')).toBeVisible();
  await expect(stock).toHaveValue('4');
  await stock.fill('5');
  await tap(page, 'Save');
  await expect(card).toContainText('Stock 5');

  await tap(card, /连衣裙/);
  const size = field(page, 'Add to 尺码');
  const save = page.getByRole('button', { name: 'Save', exact: true });
  const checkFields = page.getByText('Check the marked fields');
  await test.step('a field spoilt while Save waits for a photo is marked until mended', async () => {
    const held: Route[] = [];
    await page.route('**/media/upload/*', (route) => held.push(route));
    await pickFiles(page, 'Add photos', [await photo('red')]);
    await expect.poll(() => held.length).toBe(1);
    await tap(page, 'Save');
    await expect(page.getByRole('button', { name: 'Unpublish' })).toBeDisabled();
    await field(page, 'Title').fill('');
    await held[0].fallback();
    await expect(page.getByRole('button', { name: 'Unpublish' })).toBeEnabled();
    await expect(field(page, 'Title')).toHaveAttribute('aria-invalid', 'true');
    await expect(checkFields).toBeVisible();
    await field(page, 'Title').fill('法式碎花连衣裙');
    await expect(checkFields).toBeHidden();
  });
  await test.step('a size that is not added yet stays in the draft', async () => {
    await size.fill('L'.repeat(100));
    await tap(page, 'Back');
    await tap(card, /连衣裙/);
    await expect(size).toHaveValue('L'.repeat(100));
  });
  await test.step('the banner goes once the refused size is mended', async () => {
    await save.dispatchEvent('click');
    await expect(size).toHaveAttribute('aria-invalid', 'true');
    await expect(checkFields).toBeVisible();
    await size.fill('L');
    await expect(size).toHaveAttribute('aria-invalid', 'false');
    await expect(checkFields).toBeHidden();
  });
  await test.step('Save takes a size from a field that keeps the focus, as on a phone', async () => {
    await save.dispatchEvent('click');
    await expect(field(page, 'Stock, 红色 / L')).toBeFocused();
    await expect(size).toBeEmpty();
  });
  await tap(page, 'Remove M');
  await expect(stock).toHaveCount(0);
  await tap(page, 'Undo');
  await expect(stock).toHaveValue('5');
  await tap(page, 'Discard');
  await tap(page.getByRole('dialog'), 'Discard');
  await expect(group(page, '红色 / L')).toHaveCount(0);
  await tap(page, 'Back');

  await tap(card, 'Unpublish');
  await expect(card).toContainText('Off sale');
  await tap(page, 'Undo');
  await expect(card).toContainText('On sale');
});
