import { canMoveReturn, RETURN_STATES, type ReturnMove, type ReturnState } from './returns';
import { exchangeStage } from './shipping-stages';

export const RETURN_ACTIONS = [
  'approve',
  'reject',
  /** Asks the operator to judge a parcel that is wrong or never came. */
  'dispute',
  'receive',
  'refund',
  'print',
  /** Ships the exchange, or corrects its number. */
  'sendExchange',
  'trackExchange',
  'withdraw',
  /** Gives the return parcel's number, or corrects it. */
  'sendBack',
  'share',
] as const;
export type ReturnAction = (typeof RETURN_ACTIONS)[number];

/** An action is barred by the request's state, or because it is the other party's. */
export const ACTION_OBSTACLES = [...RETURN_STATES, 'otherParty'] as const;
export type ActionObstacle = (typeof ACTION_OBSTACLES)[number];

export type Party = 'buyer' | 'merchant';

interface Standing {
  state: ReturnState;
  dueAt: Date | null;
  disputeReason: string | null;
  exchangeDeliveredAt: Date | null;
}

type Rule = (request: Standing, now: Date) => boolean;

function movesTo(to: ReturnMove): Rule {
  return ({ state }) => canMoveReturn(state, to);
}

const exchangeOnItsWay: Rule = (request) => exchangeStage(request) === 'shipped';

const exchangeUndelivered: Rule = (request) =>
  ['toShip', 'shipped'].includes(exchangeStage(request));

const RULES: Record<ReturnAction, Partial<Record<Party, Rule>>> = {
  approve: { merchant: movesTo('approved') },
  reject: { merchant: ({ state }) => state === 'requested' },
  dispute: { merchant: ({ state, disputeReason }) => state === 'returning' && !disputeReason },
  receive: { merchant: movesTo('received') },
  refund: {
    merchant: movesTo('refunded'),
    // As with a late order. She has neither goods nor money, and no deadline would end that.
    buyer: ({ state, dueAt }, now) => state === 'received' && dueAt !== null && now > dueAt,
  },
  print: { merchant: exchangeUndelivered },
  sendExchange: { merchant: exchangeUndelivered },
  trackExchange: { merchant: exchangeOnItsWay },
  withdraw: { buyer: movesTo('withdrawn') },
  sendBack: { buyer: ({ state }) => state === 'approved' || state === 'returning' },
  share: { buyer: ({ state }) => state === 'exchanged' },
};

type Verdicts = Record<ReturnAction, 'allowed' | ActionObstacle>;

/** What one party may do with a request now, and the reason for each thing that it may not. */
export function returnActions(request: Standing, party: Party, now: Date): Verdicts {
  const verdicts = RETURN_ACTIONS.map((action) => {
    const allows = RULES[action][party];
    if (!allows) return [action, 'otherParty'];
    return [action, allows(request, now) ? 'allowed' : request.state];
  });
  return Object.fromEntries(verdicts) as Verdicts;
}
