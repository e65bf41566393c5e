import { type Carrier, carrierOf } from '@huoyuan/domain/carriers';
import type { Party } from '@huoyuan/domain/return-actions';
import { updateRows } from '../database/rows';
import type { Work } from '../kernel/work';
import { moveReturn } from './move-return';
import type { LockedReturn } from './party-returns';
import { tellOthers } from './return-effects';

/** The buyer sends the goods back, and the merchant sends the exchange. */
const PARCELS = {
  buyer: { to: 'returning', carrier: 'returnCarrier', number: 'returnTrackingNo' },
  merchant: { to: 'exchanged', carrier: 'exchangeCarrier', number: 'exchangeTrackingNo' },
} as const;

/** The first number moves the request on. A correction moves nothing, not even a deadline. */
export async function numberParcel(
  work: Work,
  locked: LockedReturn,
  by: Party,
  given: { trackingNo: string; carrier?: Carrier },
): Promise<void> {
  const { request } = locked;
  const { to, ...column } = PARCELS[by];
  const { trackingNo } = given;
  const carrier = carrierOf(given);
  const changes = { [column.carrier]: carrier, [column.number]: trackingNo };
  if (request.state !== to) {
    await moveReturn(work, locked, { to, by, changes });
    return;
  }

  if (request[column.carrier] === carrier && request[column.number] === trackingNo) return;
  await updateRows(work.db, 'returnRequests', [{ ...changes, id: request.id }]);
  await tellOthers(work, locked, 'return_tracking_corrected', by);
}
