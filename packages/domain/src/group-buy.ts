import type { Cents } from './money';
import type { Verdicts } from './verdicts';

export const GROUP_STATES = ['open', 'succeeded', 'failed'] as const;
export type GroupState = (typeof GROUP_STATES)[number];

interface Group {
  state: GroupState;
  targetSize: number;
  expiresAt: Date;
}

/** What a group with so many paid members is at this moment. One that is out of time has failed. */
export function groupStateAt(group: Group, members: number, now: Date): GroupState {
  if (group.state !== 'open') return group.state;
  if (now >= group.expiresAt) return 'failed';
  return members >= group.targetSize ? 'succeeded' : 'open';
}

/** Each thing that a reseller does with a group, and what can stand in its way. */
export const GROUP_OBSTACLES = {
  join: ['alreadyJoined', 'groupClosed', 'notOnSale', 'soldOut'],
  invite: ['groupClosed', 'notOnSale', 'soldOut'],
} as const;

type GroupActions = Verdicts<typeof GROUP_OBSTACLES>;

interface GroupGoods {
  isOnSale: boolean;
  /** The SKU's ordinary price today. */
  price: Cents;
  groupPrice: Cents;
}

/** A group keeps the price that it started with, so a later cut can leave it with no discount. */
export function isOnGroupSale({ isOnSale, price, groupPrice }: GroupGoods): boolean {
  return isOnSale && groupPrice < price;
}

interface Vacancy extends GroupGoods {
  state: GroupState;
  stock: number;
}

/** Whether somebody who has no place in the group could take one. */
export function newcomerVerdict(group: Vacancy): GroupActions['invite'] {
  if (group.state !== 'open') return 'groupClosed';
  if (!isOnGroupSale(group)) return 'notOnSale';
  return group.stock > 0 ? 'allowed' : 'soldOut';
}

/** She may invite for as long as a friend could join. */
export function groupActions(group: Vacancy, hasPlace: boolean): GroupActions {
  const invite = newcomerVerdict(group);
  return { invite, join: hasPlace && group.state === 'open' ? 'alreadyJoined' : invite };
}
