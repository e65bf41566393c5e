import { MAX_PRINTED_EXCHANGES } from '@huoyuan/contract/endpoints/returns';
import { returnActions } from '@huoyuan/domain/return-actions';
import type { Handler } from '../kernel/handler';
import { refuse } from '../kernel/refusal';
import { writeCarrierSheet } from '../shipping/carrier-sheet';
import { writeLabels } from '../shipping/labels/write-labels';
import { printoutName } from '../shipping/waybill';
import { exchangeWaybills } from './exchange-parcels';

function printWith(
  kind: string,
  write: typeof writeLabels,
): Handler<'exportExchanges'> & Handler<'printExchangeLabels'> {
  return async ({ db, now, caller }, { returnId }) => {
    const found = await db
      .selectFrom('returnRequests')
      .selectAll()
      .where('merchantId', '=', caller.merchantId)
      .where((row) => row.and(returnId ? { id: returnId } : { state: 'received' }))
      .orderBy('dueAt')
      .limit(MAX_PRINTED_EXCHANGES)
      .execute();
    if (returnId && found.length === 0) return refuse('notFound');

    const requests = found.filter((row) => returnActions(row, 'merchant', now).print === 'allowed');
    if (requests.length === 0) return refuse('nothingToSend');

    const name = printoutName(kind, now);
    const file = await write(name, await exchangeWaybills(db, requests));
    return { file, count: requests.length };
  };
}

export const exportExchanges = printWith('exchanges', writeCarrierSheet);
export const printExchangeLabels = printWith('exchange-labels', writeLabels);
