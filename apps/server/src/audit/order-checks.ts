import { canMove, ORDER_STATES } from '@huoyuan/domain/order-states';
import { canMoveReturn, RETURN_STATES } from '@huoyuan/domain/returns';
import { type RawBuilder, sql } from 'kysely';
import type { Check } from './check';

interface Process<State> {
  table: string;
  history: string;
  /** The history's column that names a row of the table. */
  key: string;
  states: readonly State[];
  first: State;
  allows: (from: State, to: State) => boolean;
}

/** Rows whose history does not lead, by legal moves, from the first state to their present one. */
function illegalPaths<State extends string>(process: Process<State>): RawBuilder<unknown> {
  const { table, history, key, states, first, allows } = process;
  const moves = states.flatMap((from) =>
    states.filter((to) => allows(from, to)).map((to) => `${from}>${to}`),
  );
  return sql`
    with steps as (
      select ${sql.ref(key)} as id, position, state,
        concat(lag(state) over (partition by ${sql.ref(key)} order by position), '>', state) as move
      from ${sql.table(history)}
    ), paths as (
      select id, array_agg(state order by position) as path,
        bool_and(move = any(${[`>${first}`, ...moves]})) as is_legal
      from steps group by id
    )
    select id as ${sql.ref(key)}, state, path
    from ${sql.table(table)} left join paths using (id)
    where is_legal is not true or path[cardinality(path)] <> state`;
}

export const orderChecks = {
  orderHistories: {
    rule: "Every order's history is a legal path to its state",
    offenders: illegalPaths({
      table: 'orders',
      history: 'order_history',
      key: 'order_id',
      states: ORDER_STATES,
      first: 'pending_payment',
      allows: canMove,
    }),
  },

  returnHistories: {
    rule: "Every return request's history is a legal path to its state",
    offenders: illegalPaths({
      table: 'return_requests',
      history: 'return_history',
      key: 'return_id',
      states: RETURN_STATES,
      first: 'requested',
      allows: (from, to) => to !== 'requested' && canMoveReturn(from, to),
    }),
  },

  checkoutOrders: {
    rule: "A checkout's orders add up to its total, and await payment exactly while it does",
    offenders: sql`
      select checkouts.id as checkout_id, checkouts.total, checkouts.paid_at, cancelled_at,
        sum(orders.total) as ordered, array_agg(orders.state) as states
      from checkouts left join orders on checkout_id = checkouts.id
      where group_id is null or orders.id is not null
      group by checkouts.id
      having sum(orders.total) is distinct from checkouts.total or bool_or(
        (orders.state = 'pending_payment') <> (checkouts.paid_at is null and cancelled_at is null)
      )`,
  },

  returnedUnits: {
    rule: 'No more units of a line are returned than were bought',
    offenders: sql`
      select line.order_id, line.id as line_id, line.qty as bought, sum(request.qty) as returned
      from order_lines as line join return_requests as request on line_id = line.id
      where state not in ('rejected', 'withdrawn', 'lapsed')
      group by line.id
      having sum(request.qty) > line.qty`,
  },

  suspendedShops: {
    rule: 'No paid order waits for a suspended shop',
    offenders: sql`
      select orders.id as order_id, state, merchant_id, suspended_at
      from orders join merchants on merchants.id = merchant_id
      where state in ('paid', 'accepted') and suspended_at is not null`,
  },
} satisfies Record<string, Check>;
