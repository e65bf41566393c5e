import { sql } from 'kysely';
import type { Check } from './check';

export const groupChecks = {
  groupOrders: {
    rule: 'Each member of a group that succeeded has one order at its price, and nobody else has any',
    offenders: sql`
      with due as (
        select checkout_id, place.id as order_id, sku_id, 1 as qty, group_price as unit_price
        from group_places as place join group_buys on group_buys.id = place.group_id
        where place.state = 'paid' and group_buys.state = 'succeeded'
      ), placed as (
        select checkout_id, orders.id, sku_id, qty, unit_price
        from orders
        join checkouts on checkouts.id = checkout_id and group_id is not null
        left join order_lines on order_id = orders.id
      )
      select 'missing' as fault, * from (table due except all table placed) as missing
      union all
      select 'surplus', * from (table placed except all table due) as surplus`,
  },

  groupOutcomes: {
    rule: 'A group that filled in time has succeeded, and one that succeeded is exactly full',
    offenders: sql`
      select * from (
        select group_buys.id as group_id, state, target_size, count(paid_at) as members,
          count(*) filter (where paid_at < group_buys.expires_at) as in_time
        from group_buys left join checkouts on group_id = group_buys.id
        group by group_buys.id
      ) as counted
      where case state when 'succeeded' then members <> target_size else in_time >= target_size end`,
  },

  groupPlaces: {
    rule: 'A place is held, paid or given up as its checkout is, and held only in an open group',
    offenders: sql`
      select place.id as place_id, place.state, group_buys.state as group_state, paid_at, cancelled_at
      from group_places as place
      join group_buys on group_buys.id = place.group_id
      join checkouts on checkouts.id = checkout_id
      where (place.state = 'paid') <> (paid_at is not null)
        or (place.state = 'given_up') <> (cancelled_at is not null)
        or (place.state = 'held' and group_buys.state <> 'open')`,
  },
} satisfies Record<string, Check>;
