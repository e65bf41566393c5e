export const orders = `
  create table orders (
    id uuid primary key,
    number text not null unique,
    checkout_id uuid not null references checkouts,
    user_id uuid not null references users,
    merchant_id uuid not null references merchants,
    address_id uuid not null references addresses,
    address_snapshot jsonb not null,
    sender_name text not null,
    sender_phone text not null,
    note text not null,
    dispatch_hours integer not null,
    shipping_fee integer not null check (shipping_fee >= 0),
    total bigint not null check (total > 0),
    refund_total bigint not null default 0,
    confidential_waybill boolean not null default true check (confidential_waybill),
    state text not null check (state in (
      'pending_payment', 'paid', 'accepted', 'shipped', 'delivered',
      'cancelled', 'return_requested', 'returned'
    )),
    cancel_reason text,
    carrier text,
    tracking_no text,
    created_at timestamptz not null,
    paid_at timestamptz,
    dispatch_by timestamptz,
    late_flagged_at timestamptz,
    shipped_at timestamptz,
    auto_deliver_at timestamptz,
    delivered_at timestamptz,
    constraint refunds_within_total check (refund_total between 0 and total)
  );
  create index orders_by_checkout on orders (checkout_id);
  create index orders_by_buyer on orders (user_id, id);
  -- Nearly all orders end up delivered, so those are found soon enough by the index above.
  create index orders_by_buyer_state on orders (user_id, state, id) where state <> 'delivered';
  create index orders_unshipped on orders (merchant_id, dispatch_by, id)
    where state in ('paid', 'accepted');

  create table order_lines (
    id uuid primary key,
    order_id uuid not null references orders,
    sku_id uuid not null references skus,
    product_id uuid not null,
    title text not null,
    item_code text not null,
    variant text not null,
    image_key text not null,
    qty integer not null check (qty > 0),
    unit_price integer not null check (unit_price > 0),
    resale_price integer not null,
    returns_allowed boolean not null,
    note text not null
  );
  create index order_lines_by_order on order_lines (order_id);

  create table order_history (
    order_id uuid not null references orders,
    position bigint generated always as identity,
    state text not null,
    actor text not null,
    created_at timestamptz not null,
    primary key (order_id, position)
  );
`;
