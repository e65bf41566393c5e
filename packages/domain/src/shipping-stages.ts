import { type OrderState, TO_SHIP_STATES } from './order-states';
import type { ReturnState } from './returns';

/** An order's states as its merchant groups them. */
export const SHIPPING_STAGES = ['toShip', 'shipped', 'delivered', 'cancelled'] as const;
export type ShippingStage = (typeof SHIPPING_STAGES)[number];

export const STAGE_STATES: Record<ShippingStage, readonly OrderState[]> = {
  toShip: TO_SHIP_STATES,
  shipped: ['shipped'],
  delivered: ['delivered', 'return_requested', 'returned'],
  cancelled: ['cancelled'],
};

/** An unpaid order never reaches its merchant; were it to, he could do no more than with a cancelled one. */
export function stageOf(state: OrderState): ShippingStage {
  return SHIPPING_STAGES.find((stage) => STAGE_STATES[stage].includes(state)) ?? 'cancelled';
}

/** An exchange that is not owed, or not yet, must no more be sent than a cancelled order. */
export function exchangeStage(request: {
  state: ReturnState;
  exchangeDeliveredAt: Date | null;
}): ShippingStage {
  if (request.state === 'exchanged') return request.exchangeDeliveredAt ? 'delivered' : 'shipped';
  return request.state === 'received' ? 'toShip' : 'cancelled';
}

export const MERCHANT_ACTIONS = ['accept', 'ship', 'cancel', 'print', 'correct', 'track'] as const;
type MerchantAction = (typeof MERCHANT_ACTIONS)[number];

const ACTIONS_BY_STATE: Partial<Record<OrderState, MerchantAction[]>> = {
  paid: ['accept', 'ship', 'cancel', 'print'],
  accepted: ['ship', 'cancel', 'print'],
  shipped: ['print', 'correct', 'track'],
};

export function merchantMay(action: MerchantAction, { state }: { state: OrderState }): boolean {
  return ACTIONS_BY_STATE[state]?.includes(action) ?? false;
}

type MerchantActions = Record<MerchantAction, 'allowed' | OrderState>;

/** The order's state is the reason for each action that is not allowed. */
export function merchantActions(order: { state: OrderState }): MerchantActions {
  return Object.fromEntries(
    MERCHANT_ACTIONS.map((action) => [
      action,
      merchantMay(action, order) ? 'allowed' : order.state,
    ]),
  ) as MerchantActions;
}
