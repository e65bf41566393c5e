import { sumBy } from './collections';
import type { OrderState } from './order-states';
import { after, DAY, HOUR } from './time';

export const RETURN_KINDS = ['refund', 'exchange'] as const;
export type ReturnKind = (typeof RETURN_KINDS)[number];

export const RETURN_STATES = [
  'requested',
  'approved',
  /** The goods are on their way back, under a tracking number. */
  'returning',
  'received',
  'refunded',
  'exchanged',
  'rejected',
  'withdrawn',
  'lapsed',
] as const;
export type ReturnState = (typeof RETURN_STATES)[number];

/** Any state but the first. */
export type ReturnMove = Exclude<ReturnState, 'requested'>;

const LEGAL_MOVES: Record<ReturnState, readonly ReturnMove[]> = {
  requested: ['approved', 'rejected', 'withdrawn'],
  // Customers often send goods back without telling anybody the number.
  approved: ['returning', 'received', 'withdrawn', 'lapsed'],
  // Only the operator rejects these, since the merchant could keep both goods and money.
  returning: ['received', 'rejected'],
  received: ['refunded', 'exchanged'],
  refunded: [],
  exchanged: [],
  rejected: [],
  withdrawn: [],
  lapsed: [],
};

export function canMoveReturn(from: ReturnState, to: ReturnMove): boolean {
  return LEGAL_MOVES[from].includes(to);
}

export function isOpen(state: ReturnState): boolean {
  return LEGAL_MOVES[state].length > 0;
}

/** How long a request may rest in a state, and where it then goes by itself. */
export const RETURN_DEADLINES: Partial<Record<ReturnState, { wait: number; to: ReturnMove }>> = {
  requested: { wait: 72 * HOUR, to: 'approved' },
  approved: { wait: 7 * DAY, to: 'lapsed' },
  returning: { wait: 10 * DAY, to: 'received' },
};

/** How much later a disputed parcel counts as received, unless the operator decides first. */
export const DISPUTE_WAIT = 7 * DAY;

/** A request's states as the merchant's inbox groups them. */
export const RETURN_STAGES = ['toAnswer', 'toReceive', 'toSend', 'closed'] as const;
export type ReturnStage = (typeof RETURN_STAGES)[number];

export const RETURN_STAGE_STATES: Record<ReturnStage, readonly ReturnState[]> = {
  toAnswer: ['requested'],
  toReceive: ['approved', 'returning'],
  toSend: ['received'],
  closed: RETURN_STATES.filter((state) => !isOpen(state)),
};

export const RETURN_WINDOW = 168 * HOUR;

/** The last moment at which a return can be requested. */
export function windowEnd(deliveredAt: Date): Date {
  return after(deliveredAt, RETURN_WINDOW);
}

interface Claim {
  state: ReturnState;
  qty: number;
}

/** These end with the goods still sold, so their units can be asked for again. */
const CAME_TO_NOTHING: readonly ReturnState[] = ['rejected', 'withdrawn', 'lapsed'];

/** How many units of a line its requests leave to be returned. */
export function unitsLeft(line: { qty: number }, requests: readonly Claim[]): number {
  const standing = requests.filter(({ state }) => !CAME_TO_NOTHING.includes(state));
  return line.qty - sumBy(standing, ({ qty }) => qty);
}

/** Where an order's lines are barred for different reasons, the first of these speaks for it. */
export const RETURN_OBSTACLES = [
  'notDelivered',
  'expired',
  'nothingLeft',
  'notReturnable',
] as const;
type ReturnVerdict = 'allowed' | (typeof RETURN_OBSTACLES)[number];

export function lineVerdict(
  line: { returnsAllowed: boolean; qtyLeft: number },
  deliveredAt: Date | null,
  now: Date,
): ReturnVerdict {
  if (!line.returnsAllowed) return 'notReturnable';
  if (!deliveredAt) return 'notDelivered';
  if (line.qtyLeft === 0) return 'nothingLeft';
  return now > windowEnd(deliveredAt) ? 'expired' : 'allowed';
}

export function orderVerdict(lines: readonly ReturnVerdict[]): ReturnVerdict {
  if (lines.includes('allowed')) return 'allowed';
  return RETURN_OBSTACLES.find((obstacle) => lines.includes(obstacle)) ?? 'nothingLeft';
}

/** The state of a delivered order of so many units, given all of its requests. */
export function orderStateWith(requests: readonly Claim[], unitsBought: number): OrderState {
  if (requests.some(({ state }) => isOpen(state))) return 'return_requested';
  const refunded = requests.filter(({ state }) => state === 'refunded');
  return sumBy(refunded, ({ qty }) => qty) === unitsBought ? 'returned' : 'delivered';
}

/**
 * Of a product's SKUs, those that cost the same as the one bought: what she paid, or what that one
 * costs today. So neither a group price nor a later change of prices takes her exchange away.
 */
export function samePriced<Sku extends { id: string; price: number }>(
  line: { skuId: string; unitPrice: number },
  skus: readonly Sku[],
): Sku[] {
  const priceToday = skus.find(({ id }) => id === line.skuId)?.price;
  return skus.filter(({ price }) => price === line.unitPrice || price === priceToday);
}

/** An exchange has its units reserved from its approval until it is sent or ends otherwise. */
export function holdsStock({ kind, state }: { kind: ReturnKind; state: ReturnState }): boolean {
  return kind === 'exchange' && state !== 'requested' && isOpen(state);
}
