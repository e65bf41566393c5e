import { readFile } from 'node:fs/promises';
import { XLSX_MEDIA_TYPE } from '@huoyuan/contract/sheets';
import type { FileChooser, Page } from '@playwright/test';
import { drawPictures, loadIllustrations } from '../../dev/demo/listing/pictures';
import { enterRoom } from '../../dev/live/chat-client';
import { StandInEncoder } from '../../dev/live/stand-in-encoder';
import { buyMany, fillExport } from '../../test/actors/shipping';
import { field, openTab, tap } from '../../test/browser/support/steps';
import { madeUpCustomers } from './customers';
import { see, type Studio, toastGone } from './studio';

export const merchantsDay = [listProduct, goLive, shipFiveHundred, takeReturn];

const CHAT = {
  阿芳严选: '红色这件有 L 码吗？',
  朵朵妈: '上次拿了二十件，客户都说好',
  果果妈: '今天下单什么时候发？',
};

async function chooserOf(page: Page, button: string): Promise<FileChooser> {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(page, button)]);
  return chooser;
}

async function listProduct({ merchant, open, photograph }: Studio): Promise<void> {
  const photos = await drawPictures((await loadIllustrations())('running-shirt'), 5, 1);
  const page = await open(merchant);
  await openTab(page, 'Products');
  await see(page, 'A101');
  await photograph(page, 'products');

  await tap(page, 'New product');
  const chooser = await chooserOf(page, 'Add photos');
  await chooser.setFiles(
    photos.map((buffer, n) => ({ name: `${n}.jpg`, mimeType: 'image/jpeg', buffer })),
  );
  await field(page, 'Title').fill('速干运动背心 男女同款');
  await page.getByRole('radio', { name: 'Womenswear' }).click();
  await page.getByRole('progressbar').first().waitFor({ state: 'hidden' });
  await photograph(page, 'editor');

  await field(page, 'Add to Colour').fill('蓝色，黑色');
  await field(page, 'Add to Size').fill('M, L');
  await page.keyboard.press('Enter');
  await field(page, 'Original price').fill('69');
  await field(page, 'Suggested retail').fill('39');
  await field(page, 'Price, Fill all').fill('22.5');
  await field(page, 'Stock, Fill all').fill('300');
  await field(page, 'Price, 黑色 / L').fill('24');
  await page.getByText('Prices and stock').click();
  await page.mouse.wheel(0, 250);
  await photograph(page, 'variants');

  await tap(page, 'Publish');
  await page.getByRole('group', { name: '速干运动背心' }).getByText('On sale').waitFor();
}

async function goLive({ server, merchant, reseller, open, photograph }: Studio): Promise<void> {
  const page = await open(merchant);
  await openTab(page, 'Go Live');
  await field(page, 'Title').fill('春装上新 档口直供');
  await tap(page, 'Pin products');
  for (const name of ['法式碎花连衣裙', '速干运动背心']) {
    await page.getByRole('checkbox', { name }).click();
  }
  await tap(page, /^Done/);
  await tap(page, 'Get stream key');

  const copy = async (label: string): Promise<string> => {
    await tap(page, `Copy ${label}`);
    return page.evaluate<string>('navigator.clipboard.readText()');
  };
  const encoder = await StandInEncoder.connect({
    serverUrl: await copy('Server'),
    streamKey: await copy('Stream key'),
  });
  const streaming = encoder.stream();
  await see(page, 'Receiving video');
  await tap(page, 'Start');

  const viewer = await open(reseller);
  await openTab(viewer, 'Live');
  await tap(viewer, /春装上新/);
  const { session } = await merchant.call('getOwnLiveSession', {});
  for (const [name, text] of Object.entries(CHAT)) {
    const chat = await enterRoom(await server.newReseller(name), session?.id ?? '');
    chat.post(text);
    chat.like();
    await see(viewer, text);
  }
  await viewer.waitForFunction('document.querySelector("video")?.readyState > 2');
  await photograph(viewer, 'live-room');
  await viewer.close();
  await tap(page, 'Back');
  await see(page, '3 likes');
  await toastGone(page, 'Copied');
  await photograph(page, 'on-air');

  await tap(page, 'End');
  await tap(page, 'End stream');
  await streaming;
}

async function shipFiveHundred(studio: Studio): Promise<void> {
  const { merchant, open, photograph } = studio;
  await bringOrdersTo(studio, 500);
  const page = await open(merchant);
  await see(page, '500 orders');
  await page.getByRole('checkbox').first().waitFor();
  await photograph(page, 'to-ship');

  await tap(page, 'Pick list');
  await see(page, /units for 500 orders/);
  await photograph(page, 'pick-list');
  await tap(page, 'Back');

  await tap(page, 'Bulk ship');
  await see(page, 'Choose file');
  await photograph(page, 'bulk-ship');

  await tap(page, 'Export orders to ship');
  const shareSheet = page.getByRole('dialog', { name: 'Share' });
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    shareSheet.getByRole('link').click(),
  ]);
  await tap(shareSheet, 'Done');
  const buffer = await fillExport({
    name: download.suggestedFilename(),
    mediaType: XLSX_MEDIA_TYPE,
    base64: await readFile(await download.path(), 'base64'),
  });
  const chooser = await chooserOf(page, 'Choose file');
  await chooser.setFiles({ name: 'numbered.xlsx', mimeType: XLSX_MEDIA_TYPE, buffer });
  await see(page, 'Ship 500 orders');
  await photograph(page, 'bulk-preview');

  await tap(page, 'Ship 500 orders');
  await see(page, 'Shipped 500 orders');
}

/** Another reseller buys the shop's goods until `count` orders are waiting to ship. */
async function bringOrdersTo({ server, merchant }: Studio, count: number): Promise<void> {
  const { toShip } = await merchant.call('getShippingSummary', {});
  const { items } = await merchant.call('listMerchantProducts', { status: 'published' });
  const products = await Promise.all(
    items.slice(0, 4).map(({ id }) => merchant.call('getMerchantProduct', { productId: id })),
  );
  const skus = products.flatMap((product) => product.skus.slice(0, 3));
  const buyer = await server.newReseller('阿芳的衣橱');
  const { addresses } = await buyer.call('saveAddresses', {
    addresses: madeUpCustomers(count - toShip),
  });
  await buyMany(
    buyer,
    addresses.map(({ id }, n) => ({
      skuId: skus[n % skus.length]?.id ?? '',
      qty: 1,
      addressId: id,
    })),
  );
}

async function takeReturn({ merchant, reseller, open, photograph }: Studio): Promise<void> {
  const buyer = await open(reseller);
  await openTab(buyer, 'Orders');
  await openTab(buyer, 'Delivered');
  const delivered = buyer.getByRole('tabpanel', { name: 'Delivered' });
  await delivered.getByText('法式碎花连衣裙').first().click();
  await tap(buyer, 'Return');
  await buyer.getByText('Wrong size').click();
  await photograph(buyer, 'return-form');
  await tap(buyer, 'Send request');
  await see(buyer, /Approved automatically on/);

  const page = await open(merchant);
  await openTab(page, 'Returns');
  await see(page, 'Wrong size');
  await photograph(page, 'returns');

  await tap(page, /Wrong size/);
  await tap(page, 'Approve');
  await tap(buyer, 'Add tracking');
  await field(buyer, 'Tracking number').fill('SF1423456789012');
  await tap(buyer, 'Save number');
  await see(page, 'SF1423456789012');
  await toastGone(page, 'Approved');
  await photograph(page, 'return');

  await tap(page, 'Receive and refund');
  await tap(
    page.getByRole('alertdialog').or(page.getByRole('dialog')).last(),
    'Receive and refund',
  );
  await see(page, 'Refunded');
  await toastGone(page, 'Refunded');
  await photograph(page, 'refunded');

  await tap(page, 'Back');
  await tap(page, 'Settings');
  await tap(page, 'Statement');
  await see(page, 'So far');
  await photograph(page, 'statement');
}
