import { expect, type Page } from '@playwright/test';
import { addRecipients } from '../actors/addresses';
import { newSale } from '../actors/checkout';
import { cartInWords } from '../actors/order-import';
import { test } from './support/fixtures';
import { expectAccessible, shot } from './support/inspect';
import { field, openTab, tap } from './support/steps';

const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

async function openBook(page: Page) {
  await tap(page, 'Settings');
  await tap(page, 'Address Book');
}

async function recognise(page: Page, text: string) {
  await field(page, 'Paste an address').fill(text);
  await tap(page, 'Recognise');
}

test('acceptance 3: a pasted address fills all six fields', async ({ open, world }) => {
  const page = await open(await world.newReseller());
  await openBook(page);
  await shot(page, 'book-empty');
  await tap(page, 'Add address');
  await page.evaluate(() => navigator.clipboard.writeText('王芳 13700008810 东莞塘厦镇花园街6号'));
  await recognise(page, 'Li Ming 13800001234 Zhejiang Hangzhou Xihu District 1 Example Road');

  await expect(field(page, 'Name')).toHaveValue('Li Ming');
  await expect(field(page, 'Phone')).toHaveValue('13800001234');
  for (const region of ['Province: 浙江省', 'City: 杭州市', 'District: 西湖区']) {
    await expect(button(page, region)).toBeVisible();
  }
  await expect(field(page, 'Detail')).toHaveValue('1 Example Road');
  await shot(page, 'address-recognised');
  await tap(page, 'Save');
  await expect(page.getByText('浙江省 杭州市 西湖区 1 Example Road')).toBeVisible();

  // Only with an empty box does Recognise read the clipboard.
  await tap(page, 'Add address');
  await expect(field(page, 'Name')).toBeEmpty();
  await tap(page, 'Recognise');
  await expect(field(page, 'Name')).toHaveValue('王芳');
});

test('acceptance 4: a missing phone is highlighted and blocks Save', async ({ open, world }) => {
  const page = await open(await world.newReseller());
  await openBook(page);
  await tap(page, 'Add address');
  await recognise(page, 'Li Ming Zhejiang Hangzhou Xihu District 1 Example Road');

  await expect(field(page, 'Phone')).toBeEmpty();
  await expect(field(page, 'Phone')).toHaveAttribute('aria-invalid', 'true');
  await expect(page.getByRole('alert')).toHaveText(['Enter an 11-digit mobile number']);
  await expect(button(page, 'Save')).toBeDisabled();
  await expectAccessible(page);

  await field(page, 'Phone').fill('138 0000 1234');
  await expect(button(page, 'Save')).toBeEnabled();
});

test('she saves a block of addresses, then finds, corrects and removes one', async ({
  open,
  world,
}) => {
  const reseller = await world.newReseller();
  await addRecipients(reseller, 5000);
  const page = await open(reseller);
  await openBook(page);
  await tap(page, 'Add address');
  await recognise(
    page,
    '王芳 13700008810\n东莞塘厦镇花园街6号\n\n陈静 13900005521\n朝阳区建设街18号2-401\n\n古丽 18400006603转8527\n乌鲁木齐天山区解放北路35号 周末送',
  );
  await expect(page.getByText('3 recipients found · 1 needs a look')).toBeVisible();
  await expect(page.getByText('Not used: 周末送')).toBeVisible();
  await expect(page.getByText('Which 朝阳区?')).toBeVisible();
  await expect(button(page, 'Save 3')).toBeDisabled();
  await shot(page, 'address-block');
  await tap(page, '吉林省 长春市');
  await tap(page, 'Save 3');
  await expect(page.getByText('Saved 3 addresses')).toBeVisible();
  await expect(page.getByText('古丽 184 0000 6603-8527')).toBeVisible();
  await shot(page, 'book');
  await expectAccessible(page);

  await field(page, 'Search name, phone or address').fill('顾客1234');
  await tap(page, /^顾客1234/);
  await tap(page, 'Province: 浙江省');
  await shot(page, 'region-picker');
  await page.getByRole('radio', { name: 'Shanghai 上海' }).click();
  await page.getByRole('radio', { name: /静安区/ }).click();
  await page.getByRole('switch', { name: 'My own address' }).click();
  await tap(page, 'Save');
  await expect(button(page, /^顾客1234/)).toContainText(/Mine\s*上海市 静安区 文三路1号/);

  await tap(page, /^顾客1234/);
  await expect(button(page, 'District: 静安区')).toBeVisible();
  await tap(page, 'Back');

  await tap(page, 'Remove 顾客1234');
  await expect(page.getByText('Nobody matches')).toBeVisible();
  await tap(page, 'Undo');
  await expect(button(page, /^顾客1234/)).toBeVisible();
});

test('the picker takes saved and pasted recipients together, and saves only by her choice', async ({
  open,
  world,
}) => {
  const { reseller, line } = await newSale(world);
  await addRecipients(reseller, 3);
  await reseller.call('addCartLines', { lines: [line] });
  const page = await open(reseller);
  await openTab(page, 'Cart');
  await tap(page, /^Add recipient/);
  await page.getByRole('checkbox', { name: /^顾客2/ }).click();
  await shot(page, 'picker');
  await expectAccessible(page);

  await recognise(
    page,
    '王芳 13700008810 东莞塘厦镇花园街6号\n赵磊 18600004172 成都武侯区科华路88号',
  );
  await expect(button(page, 'Save and use 3')).toBeEnabled();
  await expect(page.getByText('Also chosen: 顾客2')).toBeVisible();
  await shot(page, 'picker-pasted');
  await page.getByRole('checkbox', { name: 'Save to Address Book' }).click();
  await tap(page, 'Use 3 recipients');

  await expect
    .poll(() => cartInWords(reseller))
    .toEqual(['李明', '顾客2', '王芳', '赵磊'].map((name) => `${name} 红色 / M ×1`));
  expect((await reseller.call('listAddresses', { search: '王芳' })).items).toEqual([]);

  await test.step('a split keeps a recipient who is not in the book, and a change replaces one', async () => {
    await tap(page, /^王芳/);
    await tap(page, 'Split');
    await expect(page.getByRole('checkbox', { name: /^王芳/ })).toBeChecked();
    await page.getByRole('checkbox', { name: /^顾客1/ }).click();
    await shot(page, 'picker-split');
    await tap(page, 'Use 2 recipients');
    await expect(field(page, 'Quantity for 顾客1')).toBeVisible();

    await tap(page, /^赵磊/);
    await tap(page, 'Reassign');
    await tap(page, /^顾客3/);
    await expect
      .poll(async () => new Set(await cartInWords(reseller)))
      .toEqual(
        new Set(['李明', '王芳', '顾客1', '顾客2', '顾客3'].map((name) => `${name} 红色 / M ×1`)),
      );
  });
});
