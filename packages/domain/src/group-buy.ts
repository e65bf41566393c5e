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

interface Vacancy {
  state: GroupState;
  isOnSale: boolean;
  stock: number;
}

function newcomerVerdict({ state, isOnSale, stock }: Vacancy): GroupActions['invite'] {
  if (state !== 'open') return 'groupClosed';
  if (!isOnSale) return 'notOnSale';
  return stock > 0 ? 'allowed' : 'soldOut';
}

/** She may invite for as long as a friend could join. */
export function groupActions(group: Vacancy, hasPlace: boolean): GroupActions {
  const invite = newcomerVerdict(group);
  return { invite, join: hasPlace && group.state === 'open' ? 'alreadyJoined' : invite };
}
