import type { Page } from '@playwright/test';
import { canForward } from '@huoyuan/domain/selection';
import { select, selectionOf } from '../../test/actors/selection';
import { field, openTab, tap } from '../../test/browser/support/steps';
import { madeUpCustomers } from './customers';
import { see, type Studio, toastGone } from './studio';

export const resellersDay = [browse, answerWhereIsMyParcel, forwardForty, orderForSixty];

const WISHES = ['红色M 2件', '蓝 S x1 周末送', '红L', '蓝色 M 两件', '红色S 1件'];

function openDress(page: Page): Promise<void> {
  return page.getByText('法式碎花连衣裙').first().click();
}

async function browse({ reseller, open, photograph }: Studio): Promise<void> {
  const page = await open(reseller);
  await see(page, '法式碎花连衣裙');
  await photograph(page, 'home');

  await openDress(page);
  await see(page, /^Your price/);
  await photograph(page, 'product');
  await tap(page, 'Back');

  await tap(page, /Group Buy/);
  await openTab(page, 'Open groups');
  await page.getByText('1 place left').filter({ visible: true }).first().click();
  await see(page, '2 of 3 joined');
  await photograph(page, 'group');
  await tap(page, 'Back');
  await tap(page, 'Back');

  await openTab(page, 'Orders');
  await tap(page, 'Earnings');
  await see(page, /\d+ sold/);
  await photograph(page, 'earnings');
  await tap(page, 'Back');

  await openTab(page, 'Cart');
  await see(page, '古丽');
  await photograph(page, 'cart');
}

async function answerWhereIsMyParcel({ reseller, open, photograph }: Studio): Promise<void> {
  const page = await open(reseller);
  await openTab(page, 'Orders');
  await page.getByRole('textbox').fill('李明');
  await see(page, 'Copy tracking');
  await photograph(page, 'orders');

  await tap(page, /李明.*茶壶/);
  await see(page, 'Share Logistics');
  await photograph(page, 'order');

  await tap(page, 'Share Logistics');
  await page.getByRole('radio', { name: 'Image' }).click();
  await page.getByRole('img', { name: /JT\d+/ }).waitFor();
  await photograph(page, 'logistics');

  await page.getByRole('radio', { name: 'Link' }).click();
  const [customer] = await Promise.all([
    page.context().waitForEvent('page'),
    tap(page, 'Preview the page'),
  ]);
  await customer.getByRole('heading').first().waitFor();
  await photograph(customer, 'tracking-page');
}

async function forwardForty(studio: Studio): Promise<void> {
  const { reseller, open, photograph } = studio;
  const page = await open(reseller);
  await openTab(page, 'Selection');
  await see(page, /^Markup/);
  await photograph(page, 'selection');

  await fillSelection(studio, 40);
  await page.reload();
  await openTab(page, 'Selection');
  await see(page, '法式碎花连衣裙');
  await tap(page, 'Forward or edit several');
  await page.getByRole('checkbox', { name: 'Select all' }).click();
  await tap(page, 'Forward 40');
  await page.getByRole('radio', { name: 'Merged' }).click();
  await page.getByRole('img', { name: 'Merged image' }).waitFor();
  await photograph(page, 'forward');

  for (let place = 1; place <= 40; place++) {
    await see(page, new RegExp(`^${place} of 40$`));
    await tap(page, 'Share');
    await tap(page.getByRole('dialog', { name: 'Share' }), 'Done');
  }
  await see(page, 'All 40 sent');
  await tap(page, 'Done');

  await tap(page, 'Storefront');
  await tap(page, 'Switch on');
  const [customer] = await Promise.all([
    page.context().waitForEvent('page'),
    tap(page, 'See it as a customer'),
  ]);
  await customer.getByRole('heading').first().waitFor();
  await photograph(customer, 'storefront-page');
  await customer.close();
  await page.getByRole('img', { name: 'QR code of your storefront' }).waitFor();
  await toastGone(page, 'Handed over');
  await photograph(page, 'storefront');
}

/** Adds the newest goods, until `count` of her selection can be forwarded. */
async function fillSelection({ reseller }: Studio, count: number): Promise<void> {
  const selected = await selectionOf(reseller);
  const first = await reseller.call('listFeed', { section: 'new' });
  const second = await reseller.call('listFeed', {
    section: 'new',
    cursor: first.nextCursor ?? undefined,
  });
  const fresh = [...first.items, ...second.items].filter(
    ({ id, forwardAllowed }) =>
      forwardAllowed && !selected.some(({ product }) => product.id === id),
  );
  await select(reseller, fresh.slice(0, count - selected.filter(canForward).length));
}

async function orderForSixty({ reseller, open, photograph }: Studio): Promise<void> {
  const messages = madeUpCustomers(59).map(
    ({ name, phone, city, district, detail }, n) =>
      `${name} ${phone} ${city}${district}${detail} ${WISHES[n % WISHES.length]}`,
  );
  // Beijing and Changchun each have a district of this name.
  messages.splice(2, 0, '陈露 13900009021 朝阳区建设街18号2-401 红色L');

  const page = await open(reseller);
  await openDress(page);
  await tap(page, /^Paste orders/);
  await field(page, 'Customers’ messages').fill(
    messages.map((message, n) => `${n + 1}. ${message}`).join('\n'),
  );
  await page.evaluate('document.activeElement.scrollTo(0, 0)');
  await photograph(page, 'paste');

  await tap(page, 'Recognise');
  await see(page, '60 orders found');
  await photograph(page, 'pasted');

  await tap(page, '北京市');
  await tap(page, 'Add 60 to cart');
  await tap(page, 'Checkout');
  await see(page, 'These are the first 50 orders');
  await photograph(page, 'checkout');

  await tap(page, 'Confirm');
  await see(page, /^Check out the other/);
  await photograph(page, 'paid');

  for (const button of [/^Check out the other/, 'Confirm', 'Done']) await tap(page, button);
  await see(page, 'Your cart is empty');
}
