export const returns = `
  create table return_requests (
    id uuid primary key,
    number text not null unique,
    order_id uuid not null references orders,
    line_id uuid not null references order_lines,
    merchant_id uuid not null references merchants,
    kind text not null check (kind in ('refund', 'exchange')),
    qty integer not null check (qty > 0),
    amount bigint not null check (amount > 0),
    reason text not null,
    photo_keys text[] not null,
    state text not null check (state in (
      'requested', 'approved', 'returning', 'received',
      'refunded', 'exchanged', 'rejected', 'withdrawn', 'lapsed'
    )),
    rejection_reason text,
    dispute_reason text,
    return_address jsonb,
    return_carrier text,
    return_tracking_no text,
    exchange_sku_id uuid references skus,
    exchange_variant text,
    exchange_carrier text,
    exchange_tracking_no text,
    exchange_delivered_at timestamptz,
    created_at timestamptz not null,
    due_at timestamptz,
    closed_at timestamptz,
    check (kind = 'refund' or exchange_sku_id is not null),
    check ((rejection_reason is not null) = (state = 'rejected')),
    check ((due_at is null) = (closed_at is not null))
  );
  create index returns_by_order on return_requests (order_id);
  create index returns_by_merchant on return_requests (merchant_id, id);
  create index returns_open on return_requests (merchant_id, state, id)
    where state in ('requested', 'approved', 'returning', 'received');
  create index returns_due on return_requests (state, due_at) where due_at is not null;
  create index exchanges_by_tracking_no on return_requests (exchange_tracking_no)
    where exchange_tracking_no is not null;

  create table return_history (
    return_id uuid not null references return_requests,
    position bigint generated always as identity,
    state text not null,
    actor text not null,
    created_at timestamptz not null,
    primary key (return_id, position)
  );

  -- For statements and earnings.
  create index returns_refunded on return_requests (merchant_id, closed_at)
    where state = 'refunded';
  create index orders_by_delivery on orders (merchant_id, coalesce(delivered_at, auto_deliver_at))
    where shipped_at is not null;
  create index orders_by_payment on orders (user_id, paid_at) where paid_at is not null;
`;
