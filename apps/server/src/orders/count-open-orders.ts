import { BUYER_STAGE_STATES } from '@huoyuan/domain/buyer-orders';
import { literals } from '../database/rows';
import type { Handler } from '../kernel/handler';
import { ownOrders } from './own-orders';

const { unpaid, toShip, shipped } = BUYER_STAGE_STATES;

export const countOpenOrders: Handler<'countOpenOrders'> = ({ db, caller }) =>
  ownOrders(db, caller.userId)
    .where('state', 'in', literals([...unpaid, ...toShip, ...shipped, 'return_requested']))
    .select(({ fn }) => [
      fn.countAll<number>().filterWhere('state', 'in', unpaid).as('unpaid'),
      fn.countAll<number>().filterWhere('state', 'in', toShip).as('toShip'),
      fn.countAll<number>().filterWhere('state', 'in', shipped).as('shipped'),
      fn.countAll<number>().filterWhere('state', '=', 'return_requested').as('returns'),
    ])
    .executeTakeFirstOrThrow();
