import { DAY } from './time';

export const ORDER_STATES = [
  'pending_payment',
  'paid',
  'accepted',
  'shipped',
  'delivered',
  'cancelled',
  'return_requested',
  'returned',
] as const;
export type OrderState = (typeof ORDER_STATES)[number];

const LEGAL_MOVES: Record<OrderState, readonly OrderState[]> = {
  pending_payment: ['paid', 'cancelled'],
  paid: ['accepted', 'cancelled'],
  accepted: ['shipped', 'cancelled'],
  shipped: ['delivered'],
  delivered: ['return_requested'],
  return_requested: ['delivered', 'returned'],
  cancelled: [],
  returned: [],
};

export function canMove(from: OrderState, to: OrderState): boolean {
  return LEGAL_MOVES[from].includes(to);
}

export const TO_SHIP_STATES: readonly OrderState[] = ['paid', 'accepted'];

export function awaitsShipping(state: OrderState): boolean {
  return TO_SHIP_STATES.includes(state);
}

/** Who made a move. `system` is the clock or the payment provider. */
export const ORDER_ACTORS = ['buyer', 'merchant', 'operator', 'system'] as const;
export type OrderActor = (typeof ORDER_ACTORS)[number];

export const CANCEL_REASONS = ['expired', 'by_buyer', 'out_of_stock', 'shop_suspended'] as const;
export type CancelReason = (typeof CANCEL_REASONS)[number];

/** A parcel of which nothing more is heard counts as delivered this long after shipping. */
export const AUTO_DELIVERY = 10 * DAY;

interface Dispatch {
  state: OrderState;
  dispatchBy: Date | null;
  shippedAt: Date | null;
}

/** An order that shipped after its deadline stays late. */
export function isLate({ state, dispatchBy, shippedAt }: Dispatch, now: Date): boolean {
  if (!dispatchBy) return false;
  if (shippedAt) return shippedAt > dispatchBy;
  return awaitsShipping(state) && now > dispatchBy;
}
