export const groups = `
  create table group_buys (
    id uuid primary key,
    merchant_id uuid not null references merchants,
    sku_id uuid not null references skus,
    group_price integer not null check (group_price > 0),
    target_size integer not null check (target_size > 1),
    state text not null check (state in ('open', 'succeeded', 'failed')),
    expires_at timestamptz not null
  );
  create index group_buys_open on group_buys (id) where state = 'open';
  create index group_buys_to_expire on group_buys (expires_at) where state = 'open';

  alter table checkouts add column group_id uuid references group_buys;

  create table group_places (
    id uuid primary key,
    group_id uuid not null references group_buys,
    user_id uuid not null references users,
    checkout_id uuid not null unique references checkouts,
    state text not null check (state in ('held', 'paid', 'given_up')),
    sale jsonb
  );
  create index group_places_by_group on group_places (group_id);
  create index group_places_unpaid on group_places (user_id) where state = 'held';
  create unique index one_place_each on group_places (user_id, group_id) where state <> 'given_up';

  create index skus_offered_to_groups on skus (product_id) where group_price is not null;
`;
