import { carrierNamed, carrierOf, MAX_TRACKING_LENGTH, tidyNumber } from '@huoyuan/domain/carriers';
import { judgeShipments } from '@huoyuan/domain/shipments';
import type { Handler } from '../kernel/handler';
import { isRefusal } from '../kernel/refusal';
import { isDestroyedNumber, isTotal } from '../sheets/cells';
import { readSheet } from '../sheets/read-sheet';
import { findParcels, loadHolders } from './parcels';
import { trackingSheet } from './tracking-sheet';

/** Longer than any real number, so that cutting a cell to it never makes the cell valid. */
const MAX_CELL_SHOWN = 2 * MAX_TRACKING_LENGTH;

/** Without its hyphens, a date would pass for a short number. */
const DATE = /^20\d\d[-/.]\d\d?[-/.]\d\d?$/;

function numberIn(cell: string): string {
  return DATE.test(cell) ? '' : tidyNumber(cell).slice(0, MAX_CELL_SHOWN);
}

export const previewShipments: Handler<'previewShipments'> = async (
  context,
  { source, replacing },
) => {
  const { merchantId } = context.caller;
  const sheet = await readSheet(source, trackingSheet);
  if (isRefusal(sheet)) return sheet;

  const numbers = sheet.map(({ cells }) => numberIn(cells.order));
  const parcels = await findParcels(context.db, merchantId, 'number', numbers);
  const byNumber = new Map(parcels.map((parcel) => [parcel.number, parcel]));

  // An order of several products may take further rows, under merged and so empty cells.
  const filled = sheet.filter(
    ({ cells }) => cells.tracking || (cells.order && !isTotal(cells.order)),
  );
  const rows = filled.map(({ line, cells }) => {
    const parcel = byNumber.get(numberIn(cells.order));
    return {
      line,
      orderId: parcel?.orderId ?? null,
      returnId: parcel?.returnId,
      orderNumber: parcel?.number ?? cells.order.slice(0, MAX_CELL_SHOWN),
      recipientName: parcel?.recipientName ?? '',
      parcel,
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
      carrier: carrierOf(row),
    })),
    replaceable: ifReplacing.filter(({ outcome }) => outcome === 'replaces').length,
  };
};
