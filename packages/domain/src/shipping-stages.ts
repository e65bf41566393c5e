import type { OrderState } from './order-states';

/** An order's states as its merchant groups them. */
export const SHIPPING_STAGES = ['toShip', 'shipped', 'delivered', 'cancelled'] as const;
export type ShippingStage = (typeof SHIPPING_STAGES)[number];

export const STAGE_STATES: Record<ShippingStage, readonly OrderState[]> = {
  toShip: ['paid', 'accepted'],
  shipped: ['shipped'],
  delivered: ['delivered', 'return_requested', 'returned'],
  cancelled: ['cancelled'],
};

/** An unpaid order never reaches its merchant; were it to, he could do no more than with a cancelled one. */
export function stageOf(state: OrderState): ShippingStage {
  return SHIPPING_STAGES.find((stage) => STAGE_STATES[stage].includes(state)) ?? 'cancelled';
}

export const MERCHANT_ACTIONS = ['accept', 'ship', 'cancel', 'print', 'correct', 'track'] as const;
export type MerchantAction = (typeof MERCHANT_ACTIONS)[number];

const ACTIONS_BY_STATE: Partial<Record<OrderState, MerchantAction[]>> = {
  paid: ['accept', 'ship', 'cancel', 'print'],
  accepted: ['ship', 'cancel', 'print'],
  shipped: ['print', 'correct', 'track'],
};

export function merchantActions(state: OrderState): MerchantAction[] {
  return ACTIONS_BY_STATE[state] ?? [];
}

export function merchantMay(action: MerchantAction, { state }: { state: OrderState }): boolean {
  return merchantActions(state).includes(action);
}
