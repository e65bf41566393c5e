import { sql } from 'kysely';
import type { Check } from './check';

export const stockChecks = {
  stockLevels: {
    rule: "A SKU's stock and reserved units equal its movements",
    offenders: sql`
      select id as sku_id, stock, moved_stock, reserved, moved_reserved
      from skus
      left join (
        select sku_id as id, sum(stock_change) as moved_stock, sum(reserved_change) as moved_reserved
        from stock_movements group by 1
      ) as moved using (id)
      where stock <> coalesce(moved_stock, 0) or reserved <> coalesce(moved_reserved, 0)`,
  },

  reservations: {
    rule: 'Reservations equal live order lines, group places and exchanges',
    offenders: sql`
      with entries (sku_id, cause_id, reserved, live) as (
        select sku_id, cause_id, reserved_change, 0 from stock_movements
        union all
        select sku_id, order_id, 0, qty from order_lines join orders on orders.id = order_id
        where state in ('pending_payment', 'paid', 'accepted')
        union all
        select sku_id, place.id, 0, 1
        from group_places as place join group_buys on group_buys.id = place.group_id
        where place.state <> 'given_up' and group_buys.state = 'open'
        union all
        select exchange_sku_id, id, 0, qty from return_requests
        where kind = 'exchange' and state in ('approved', 'returning', 'received')
      )
      select sku_id, cause_id, sum(reserved) as reserved, sum(live) as live
      from entries
      group by sku_id, cause_id
      having sum(reserved) <> sum(live)`,
  },

  unitsGone: {
    rule: 'The units that have left for good are those shipped, and those that a merchant could not find',
    offenders: sql`
      with entries (sku_id, cause_id, gone, explained) as (
        select sku_id, cause_id, -stock_change - reserved_change, 0 from stock_movements
        where kind <> 'set'
        union all
        select sku_id, order_id, 0, qty from order_lines join orders on orders.id = order_id
        where shipped_at is not null or cancel_reason = 'out_of_stock'
        union all
        select exchange_sku_id, id, 0, qty
        from return_requests join return_history as step on return_id = id
        where kind = 'exchange'
          and (step.state = 'exchanged' or (step.state = 'refunded' and actor = 'merchant'))
      )
      select sku_id, cause_id, sum(gone) as gone, sum(explained) as explained
      from entries
      group by sku_id, cause_id
      having sum(gone) <> sum(explained)`,
  },
} satisfies Record<string, Check>;
