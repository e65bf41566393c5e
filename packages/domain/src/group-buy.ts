export const groupStates = ['open', 'succeeded', 'failed'] as const;
export type GroupState = (typeof groupStates)[number];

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

export const joinBlocks = ['alreadyJoined', 'groupClosed', 'notOnSale', 'soldOut'] as const;

interface JoinFacts {
  state: GroupState;
  hasPlace: boolean;
  isOnSale: boolean;
  stock: number;
}

export function mayJoin(facts: JoinFacts): 'allowed' | (typeof joinBlocks)[number] {
  if (facts.state !== 'open') return 'groupClosed';
  if (facts.hasPlace) return 'alreadyJoined';
  if (!facts.isOnSale) return 'notOnSale';
  return facts.stock > 0 ? 'allowed' : 'soldOut';
}
