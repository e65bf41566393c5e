import { isLate, type OrderState, TO_SHIP_STATES } from './order-states';
import type { Verdicts } from './verdicts';

/** An order's states as its buyer groups them. */
export const BUYER_STAGES = [
  'unpaid',
  'toShip',
  'shipped',
  'delivered',
  'returns',
  'cancelled',
] as const;
export type BuyerStage = (typeof BUYER_STAGES)[number];

export const BUYER_STAGE_STATES: Record<BuyerStage, readonly OrderState[]> = {
  unpaid: ['pending_payment'],
  toShip: TO_SHIP_STATES,
  shipped: ['shipped'],
  delivered: ['delivered'],
  returns: ['return_requested', 'returned'],
  cancelled: ['cancelled'],
};

/** Each thing that a buyer does with an order, and what can stand in its way. */
export const BUYER_OBSTACLES = {
  pay: ['paid', 'cancelled'],
  /** An `unpaid` order is cancelled with its whole checkout, since one payment covers that. */
  cancel: ['unpaid', 'accepted', 'shipped', 'cancelled'],
  correctAddress: ['accepted', 'shipped', 'cancelled'],
  confirmReceipt: ['notShipped', 'delivered', 'cancelled'],
  share: ['notShipped', 'cancelled'],
} as const;

type BuyerActions = Verdicts<typeof BUYER_OBSTACLES>;

const WHEN_PAID: BuyerActions = {
  pay: 'paid',
  cancel: 'allowed',
  correctAddress: 'allowed',
  confirmReceipt: 'notShipped',
  share: 'notShipped',
};

const WHEN_DELIVERED: BuyerActions = {
  pay: 'paid',
  cancel: 'shipped',
  correctAddress: 'shipped',
  confirmReceipt: 'delivered',
  share: 'allowed',
};

const ACTIONS_BY_STATE: Record<OrderState, BuyerActions> = {
  pending_payment: { ...WHEN_PAID, pay: 'allowed', cancel: 'unpaid' },
  paid: WHEN_PAID,
  accepted: { ...WHEN_PAID, cancel: 'accepted', correctAddress: 'accepted' },
  shipped: { ...WHEN_DELIVERED, confirmReceipt: 'allowed' },
  delivered: WHEN_DELIVERED,
  return_requested: WHEN_DELIVERED,
  returned: WHEN_DELIVERED,
  cancelled: {
    pay: 'cancelled',
    cancel: 'cancelled',
    correctAddress: 'cancelled',
    confirmReceipt: 'cancelled',
    share: 'cancelled',
  },
};

/** What the buyer may do now, and the reason for each thing that she may not. */
export function buyerActions(order: Parameters<typeof isLate>[0], now: Date): BuyerActions {
  const actions = ACTIONS_BY_STATE[order.state];
  // Accepting holds her to the order only for as long as the merchant keeps to his deadline.
  return order.state === 'accepted' && isLate(order, now)
    ? { ...actions, cancel: 'allowed' }
    : actions;
}
