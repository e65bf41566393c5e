import type { GroupState } from '@huoyuan/domain/group-buy';
import type { Cents } from '@huoyuan/domain/money';
import type { NewOrder } from '../order-state/new-order';

/** A group copies its price and size from the offer, so that a later edit does not change it. */
export interface GroupRow {
  id: string;
  merchantId: string;
  skuId: string;
  groupPrice: Cents;
  targetSize: number;
  state: GroupState;
  expiresAt: Date;
}

/** One unit, reserved while the group is open. More places can be held than the group has. */
export interface PlaceRow {
  /** Also the id of the order that it becomes. */
  id: string;
  groupId: string;
  userId: string;
  checkoutId: string;
  /** Only `paid` places are members. */
  state: 'held' | 'paid' | 'given_up';
  /** The order to place on success, as it was agreed. It holds an address, so it goes at the end. */
  sale: NewOrder | null;
}

export interface GroupsTables {
  groupBuys: GroupRow;
  groupPlaces: PlaceRow;
}
