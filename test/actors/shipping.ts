import type { Input } from '@huoyuan/contract/calls';
import type { EncodedFile } from '@huoyuan/contract/fields';
import { MAX_ORDERS_PER_CHECKOUT } from '@huoyuan/domain/checkout';
import { readSheet } from 'read-excel-file/node';
import writeXlsxFile from 'write-excel-file/node';
import type { Actor } from '../../dev/server/actor';
import type { ScratchServer } from '../../dev/server/scratch-server';
import { buy, type Lines } from '../../dev/server/shopping';
import { addRecipients } from './addresses';
import { listProduct } from './listing';

let serial = 0;

/** A 圆通 number that no other parcel has. */
export function newTrackingNo(): string {
  return `YT${7_500_000_000_000 + ++serial}`;
}

/** Ships a paid or accepted order, and gives its tracking number. */
export async function ship(merchant: Actor, orderId: string, trackingNo = newTrackingNo()) {
  await merchant.call('addTracking', { orderId, trackingNo });
  return trackingNo;
}

/** Ships a paid or accepted order and has it signed for. */
export async function deliver(merchant: Actor, orderId: string) {
  const trackingNo = newTrackingNo();
  await merchant.call('addTracking', { orderId, trackingNo, kind: 'delivered' });
  return trackingNo;
}

/** The specification's sample record. Give it the id of a real order. */
export const SAMPLE_TRACKING_RECORD: Input<'addTracking'> = {
  orderId: 'o_81',
  time: '2024-05-02T09:10:00+08:00',
  location: 'Hangzhou hub',
  text: 'Departed sorting center',
};

/** Buys lines that each go to another recipient, in as many checkouts as that takes. */
export async function buyMany(reseller: Actor, lines: Lines) {
  const orderIds = [];
  for (let start = 0; start < lines.length; start += MAX_ORDERS_PER_CHECKOUT) {
    const bought = await buy(reseller, lines.slice(start, start + MAX_ORDERS_PER_CHECKOUT));
    orderIds.push(...bought.orderIds);
  }
  return orderIds;
}

/** A new shop with paid orders of one unit each, for 顾客1, 顾客2 and so on. */
export async function shopWithOrders(world: ScratchServer, count: number) {
  const [merchant, reseller] = await Promise.all([world.newMerchant(), world.newReseller()]);
  const [product, recipients] = await Promise.all([
    listProduct(merchant, { stock: count + 100 }),
    addRecipients(reseller, count),
  ]);
  const skuId = product.skus[0]!.id;
  const orderIds = await buyMany(
    reseller,
    recipients.map(({ id }) => ({ skuId, qty: 1, addressId: id })),
  );
  return { merchant, reseller, product, skuId, recipients, orderIds };
}

/** An export's rows, its header first. */
export function openExport({ base64 }: EncodedFile) {
  return readSheet(Buffer.from(base64, 'base64')) as Promise<(string | number | null)[][]>;
}

/** What a carrier's system gives back: the export with a number in every row. */
export async function fillExport(
  file: EncodedFile,
  numberFor: (row: number) => string | number = newTrackingNo,
) {
  const [header = [], ...rows] = await openExport(file);
  const column = header.indexOf('快递单号');
  return writeXlsxFile([
    header,
    ...rows.map((row, index) => row.with(column, numberFor(index))),
  ]).toBuffer();
}

/** Previews a spreadsheet and ships its good rows, as the app does. Gives the preview's rows. */
export async function importTracking(
  merchant: Actor,
  { source, replacing }: Input<'previewShipments'>,
) {
  const { rows } = await merchant.call('previewShipments', { source, replacing });
  const shipments = rows
    .filter(({ outcome }) => outcome === 'ships' || outcome === 'replaces')
    .map(({ orderId, returnId, carrier, trackingNo }) => ({
      orderId: orderId!,
      returnId,
      carrier,
      trackingNo,
    }));
  if (shipments.length > 0) await merchant.call('shipOrders', { shipments, replacing });
  return rows;
}
