export const checkout = `
  create table cart_lines (
    id uuid primary key,
    user_id uuid not null references users,
    sku_id uuid not null references skus,
    address_id uuid references addresses,
    qty integer not null check (qty > 0),
    note text not null
  );
  create index cart_lines_by_user on cart_lines (user_id, sku_id);

  create table checkouts (
    id uuid primary key,
    user_id uuid not null references users,
    total bigint not null check (total > 0),
    created_at timestamptz not null,
    expires_at timestamptz not null,
    paid_at timestamptz,
    cancelled_at timestamptz,
    put_back_at timestamptz,
    check (paid_at is null or cancelled_at is null)
  );
  create index checkouts_by_user on checkouts (user_id, id);
  create index checkouts_unpaid on checkouts (user_id)
    where paid_at is null and cancelled_at is null;
  create index checkouts_to_expire on checkouts (expires_at)
    where paid_at is null and cancelled_at is null;

  create table stock_movements (
    id bigint generated always as identity primary key,
    sku_id uuid not null references skus,
    kind text not null check (kind in ('set', 'reserve', 'release', 'consume', 'write_off')),
    stock_change integer not null,
    reserved_change integer not null,
    cause_id uuid,
    created_at timestamptz not null
  );
`;
