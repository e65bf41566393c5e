import type pg from 'pg';

/** Facts that only a user's command brings about. Each row is a fact and how often it holds. */
const COMMANDED = `
  select 'key ' || key, 1 from request_keys
  union all
  select 'unit noted ' || note, qty from cart_lines
  union all
  select 'unit noted ' || line.note, qty
  from order_lines as line
  join orders on orders.id = order_id
  join checkouts on checkouts.id = checkout_id
  where put_back_at is null and group_id is null
  union all
  select concat('checkout ', id, ' of ', total), 1 from checkouts
  union all
  select concat('checkout ', id, ' put back'), 1 from checkouts where put_back_at is not null
  union all
  select concat('order ', orders.id, ' placed'), 1
  from orders join checkouts on checkouts.id = checkout_id where group_id is null
  union all
  select concat('order ', id, ' cancelled ', cancel_reason), 1 from orders
  where paid_at is not null and cancel_reason in ('by_buyer', 'out_of_stock')
  union all
  select concat('order ', id, ' shipped as ', tracking_no), 1 from orders
  where shipped_at is not null
  union all
  select concat('order ', order_id, ' delivered by ', actor), 1 from (
    select *, lag(state) over (partition by order_id order by position) as before from order_history
  ) as steps
  where before = 'shipped' and actor <> 'system'
  union all
  select concat('order ', order_id, ' tracked'), 1 from tracking_events
  union all
  select concat('return ', return_id, ' ', step.state, ' by ', actor), 1
  from return_history as step join return_requests on id = return_id
  where actor in ('buyer', 'merchant') and step.state not in ('returning', 'exchanged')
    and (step.state, kind) <> ('refunded', 'refund')
  union all
  select concat('return ', id, ' disputed'), 1 from return_requests where dispute_reason is not null
  union all
  select concat('unit of ', sku_id, ' counted in'), stock_change from stock_movements
  where kind = 'set'`;

/** Facts that a command is also acknowledged for when they already hold. */
const ENSURED = `
  select concat('checkout ', id, ' cancelled'), 1 from checkouts where cancelled_at is not null
  union all
  select concat('order ', order_id, ' accepted'), 1 from order_history where state = 'accepted'
  union all
  select concat('return ', return_id, ' ', state), 1 from return_history`;

async function readFacts(pool: pg.Pool, facts: string) {
  const { rows } = await pool.query<[string, number]>({
    text: `select fact, sum(times) from (${facts}) as facts (fact, times) group by fact`,
    rowMode: 'array',
  });
  return new Map(rows);
}

/** What the users were told has happened, kept apart from the database so as to be held against it. */
export class Ledger {
  private commanded = new Map<string, number>();
  private readonly ensured = new Set<string>();

  constructor(private readonly pool: pg.Pool) {}

  /** Takes over what setting up has left. */
  async open() {
    this.commanded = await readFacts(this.pool, COMMANDED);
  }

  add(fact: string, times = 1) {
    this.commanded.set(fact, (this.commanded.get(fact) ?? 0) + times);
  }

  ensure(fact: string) {
    this.ensured.add(fact);
  }

  /** Whatever was acknowledged and is lost or doubled, and whatever was refused and yet done. */
  async differences() {
    const commanded = await readFacts(this.pool, COMMANDED);
    const ensured = await readFacts(this.pool, ENSURED);
    const facts = new Set([...commanded.keys(), ...this.commanded.keys()]);
    return [
      ...[...facts].map((fact) => [fact, this.commanded.get(fact) ?? 0, commanded.get(fact) ?? 0]),
      ...[...this.ensured].map((fact) => [fact, 1, ensured.get(fact) ?? 0]),
    ]
      .filter(([, acknowledged, stored]) => acknowledged !== stored)
      .map(([fact, told, stored]) => `Acknowledged ${told} times, stored ${stored} times: ${fact}`);
  }
}
