import type { Handler } from '../kernel/handler';
import { ordersAt } from './merchant-orders';

export const getShippingSummary: Handler<'getShippingSummary'> = ({ db, caller, now }) =>
  ordersAt(db, caller.merchantId, 'toShip')
    .select(({ fn }) => [
      fn.countAll<number>().as('toShip'),
      fn.countAll<number>().filterWhere('state', '=', 'paid').as('unaccepted'),
      fn.countAll<number>().filterWhere('dispatchBy', '<', now).as('late'),
    ])
    .executeTakeFirstOrThrow();
