import {
  carrierNamed,
  MAX_TRACKING_LENGTH,
  suggestCarrier,
  tidyNumber,
} from '@huoyuan/domain/carriers';
import { judgeShipments } from '@huoyuan/domain/shipments';
import { anyOf } from '../database/rows';
import type { Handler } from '../kernel/handler';
import { isRefusal } from '../kernel/refusal';
import { isDestroyedNumber } from '../sheets/cells';
import { readSheet } from '../sheets/read-sheet';
import { ordersOf } from './merchant-orders';
import { loadHolders, PARCEL_COLUMNS, toParcel } from './parcels';
import { trackingSheet } from './tracking-sheet';

/** Longer than any real number, so that cutting a cell to it never makes the cell valid. */
const MAX_CELL_SHOWN = 2 * MAX_TRACKING_LENGTH;

function numberIn(cell: string): string {
  return tidyNumber(cell).slice(0, MAX_CELL_SHOWN);
}

export const previewShipments: Handler<'previewShipments'> = async (
  context,
  { source, replacing },
) => {
  const { merchantId } = context.caller;
  const sheet = await readSheet(source, trackingSheet);
  if (isRefusal(sheet)) return sheet;

  const orders = await ordersOf(context.db, merchantId)
    .select([...PARCEL_COLUMNS, 'number'])
    .where('number', '=', anyOf(sheet.map(({ cells }) => numberIn(cells.order))))
    .execute();
  const byNumber = new Map(orders.map((order) => [order.number, order]));

  // An order of several products may take further rows, under merged and so empty cells.
  const filled = sheet.filter(({ cells }) => cells.order || cells.tracking);
  const rows = filled.map(({ line, cells }) => {
    const order = byNumber.get(numberIn(cells.order));
    return {
      line,
      orderId: order?.id ?? null,
      orderNumber: order?.number ?? cells.order.slice(0, MAX_CELL_SHOWN),
      recipientName: order?.addressSnapshot.name ?? '',
      parcel: order && toParcel(order),
      // A carrier that we do not know is "other": the number's shape would name a wrong one.
      carrier: /\p{L}/u.test(cells.carrier) ? (carrierNamed(cells.carrier) ?? 'other') : undefined,
      trackingNo: numberIn(cells.tracking),
      destroyed: isDestroyedNumber(cells.tracking),
    };
  });

  const holders = await loadHolders(context, merchantId, rows);
  const ifReplacing = judgeShipments(rows, holders, true);
  return {
    rows: (replacing ? ifReplacing : judgeShipments(rows, holders, false)).map((row) => ({
      ...row,
      carrier: row.carrier ?? suggestCarrier(row.trackingNo) ?? 'other',
    })),
    replaceable: ifReplacing.filter(({ outcome }) => outcome === 'replaces').length,
  };
};
