import type { Carrier } from '@huoyuan/domain/carriers';
import type { Cents } from '@huoyuan/domain/money';
import type { OrderActor } from '@huoyuan/domain/order-states';
import type { PostalAddress } from '@huoyuan/domain/postal-address';
import type { ReturnKind, ReturnState } from '@huoyuan/domain/returns';
import type { Generated } from 'kysely';

/** A request is changed only under its order's lock, so it needs none of its own. */
export interface ReturnRow {
  id: string;
  /** The order's number, then R1, R2 and so on. An exchange's label bears it. */
  number: string;
  orderId: string;
  lineId: string;
  merchantId: string;
  kind: ReturnKind;
  qty: number;
  /** The quantity times the price paid. */
  amount: Cents;
  reason: string;
  photoKeys: string[];
  /** Only `move-return.ts` changes it. */
  state: ReturnState;
  rejectionReason: string | null;
  /** What the merchant says is wrong with the parcel that was sent back. */
  disputeReason: string | null;
  /** The shop's, copied on approval. */
  returnAddress: PostalAddress | null;
  returnCarrier: Carrier | null;
  returnTrackingNo: string | null;
  /** It stays, as does the variant, when an exchange becomes a refund. */
  exchangeSkuId: string | null;
  exchangeVariant: string | null;
  exchangeCarrier: Carrier | null;
  exchangeTrackingNo: string | null;
  exchangeDeliveredAt: Date | null;
  createdAt: Date;
  /** The deadline of an open request's present step. */
  dueAt: Date | null;
  /** When it was refunded, its exchange was shipped, or it came to nothing. */
  closedAt: Date | null;
}

export interface ReturnsTables {
  returnRequests: ReturnRow;
  returnHistory: {
    returnId: string;
    position: Generated<number>;
    state: ReturnState;
    actor: OrderActor;
    createdAt: Date;
  };
}
