export const listing = `
  create table products (
    id uuid primary key,
    merchant_id uuid not null references merchants,
    title text not null,
    description text not null,
    item_code text not null,
    category text not null,
    image_keys text[] not null check (cardinality(image_keys) <= 9),
    video_key text,
    original_price integer not null,
    suggested_price integer not null,
    section text not null check (section in ('new', 'factory')),
    is_brand boolean not null default false,
    deal_days text[] not null default '{}',
    free_ship_excluded_regions text[] not null,
    returns_allowed boolean not null,
    dispatch_hours integer not null check (dispatch_hours > 0),
    forward_allowed boolean not null,
    status text not null check (status in ('draft', 'published', 'unpublished')),
    published_at timestamptz,
    taken_down_at timestamptz,
    check (status <> 'published' or (published_at is not null and taken_down_at is null))
  );
  create index products_by_merchant on products (merchant_id, id);
  create index products_by_status on products (merchant_id, status, id);
  create index products_by_deal_day on products using gin (deal_days) with (fastupdate = off);

  create table skus (
    id uuid primary key,
    product_id uuid not null references products,
    position integer not null,
    -- json, unlike jsonb, keeps the order of the attributes.
    attrs json not null,
    variant text not null,
    price integer not null check (price > 0),
    stock integer not null default 0 check (stock >= 0),
    reserved integer not null default 0 check (reserved >= 0),
    group_price integer,
    group_size integer,
    group_hours integer,
    archived_at timestamptz,
    unique (product_id, variant),
    check (num_nulls(group_price, group_size, group_hours) in (0, 3))
  );

  create table shops_to_rate (
    id uuid primary key,
    merchant_id uuid not null references merchants,
    due_at timestamptz not null
  );
  create index shops_to_rate_by_time on shops_to_rate (due_at);
`;
