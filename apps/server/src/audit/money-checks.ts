import { sql } from 'kysely';
import type { Check } from './check';

/** Worked out from the prices paid, so that a wrong stored amount cannot vouch for itself. */
const refundedReturns = sql`
  select request.id, request.order_id, orders.checkout_id,
    request.qty::bigint * line.unit_price as amount
  from return_requests as request
  join order_lines as line on line.id = request.line_id
  join orders on orders.id = request.order_id
  where request.state = 'refunded'`;

const pricedOrders = sql`
  select orders.*, shipping_fee + coalesce(goods, 0) as worth
  from orders
  left join (
    select order_id as id, sum(qty::bigint * unit_price) as goods from order_lines group by 1
  ) as lines using (id)`;

export const moneyChecks = {
  balance: {
    rule: 'Money captured equals goods and fees kept, places in open groups, and refunds owed and sent',
    offenders: sql`
      with entries (checkout_id, captured, kept, in_open_group, refunds) as (
        select checkout_id, captured, 0, 0, 0 from payment_attempts where captured is not null
        union all
        select checkout_id, 0, worth, 0, 0 from (${pricedOrders}) as orders
        where state not in ('pending_payment', 'cancelled')
        union all
        select checkout_id, 0, -amount, 0, 0 from (${refundedReturns}) as returned
        union all
        select checkout_id, 0, 0, group_price + (sale ->> 'shippingFee')::bigint, 0
        from group_places as place join group_buys on group_buys.id = place.group_id
        where place.state = 'paid' and group_buys.state = 'open'
        union all
        select checkout_id, 0, 0, 0, amount from refunds
      )
      select checkout_id, sum(captured) as captured, sum(kept) as kept,
        sum(in_open_group) as in_open_group, sum(refunds) as refunds
      from entries
      group by checkout_id
      having sum(captured) is distinct from sum(kept) + sum(in_open_group) + sum(refunds)`,
  },

  refundCauses: {
    rule: 'Each cause has one refund, of its amount and out of its payment, and each refund has a cause',
    offenders: sql`
      with purchases_undone (cause, cause_id, checkout_id, amount) as (
        select 'order_cancelled', id, checkout_id, total from orders
        where state = 'cancelled' and paid_at is not null
        union all
        select 'return', id, checkout_id, amount from (${refundedReturns}) as returned
        union all
        select 'group_failed', checkouts.id, checkouts.id, total
        from checkouts join group_buys on group_buys.id = group_id
        where state = 'failed' and paid_at is not null
      ), due as (
        select cause, cause_id, payment.id as attempt_id, amount
        from purchases_undone as undone
        left join payment_attempts as payment
          on payment.checkout_id = undone.checkout_id and state = 'paid'
        union all
        select 'stray_payment', id, id, captured from payment_attempts where state = 'stray'
      ), written as (
        select cause, cause_id, attempt_id, count(*) as refunds, sum(amount) as amount
        from refunds group by 1, 2, 3
      )
      select cause, cause_id, attempt_id, due.amount as due, written.amount as written, refunds
      from due full join written using (cause, cause_id, attempt_id)
      where due.amount is distinct from written.amount or refunds > 1`,
  },

  orderTotals: {
    rule: "An order's total is its lines and fee, and its refund total is its refunds",
    offenders: sql`
      select id as order_id, total, worth, refund_total, refunds
      from (${pricedOrders}) as orders
      left join (
        select order_id as id, sum(amount) as refunds from refunds group by 1
      ) as refunded using (id)
      where total <> worth or refund_total <> coalesce(refunds, 0)`,
  },

  payments: {
    rule: 'A checkout is paid exactly when one payment of its total was taken for it',
    offenders: sql`
      select checkouts.id as checkout_id, total, paid_at, captured
      from checkouts
      left join payment_attempts on checkout_id = checkouts.id and state = 'paid'
      where captured is distinct from case when paid_at is not null then total end`,
  },
} satisfies Record<string, Check>;
