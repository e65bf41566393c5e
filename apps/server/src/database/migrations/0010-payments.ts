export const payments = `
  create table payment_attempts (
    id uuid primary key,
    checkout_id uuid not null references checkouts,
    state text not null check (state in ('open', 'failed', 'closed', 'paid', 'stray')),
    captured bigint check (captured > 0),
    provider_ref text,
    created_at timestamptz not null,
    next_check_at timestamptz,
    check ((captured is not null) = (state in ('paid', 'stray')))
  );
  create index payment_attempts_by_checkout on payment_attempts (checkout_id);
  create unique index one_open_attempt on payment_attempts (checkout_id) where state = 'open';
  create unique index one_paid_attempt on payment_attempts (checkout_id) where state = 'paid';
  create index payment_attempts_to_check on payment_attempts (next_check_at)
    where next_check_at is not null;

  create table refunds (
    id uuid primary key,
    attempt_id uuid not null references payment_attempts,
    checkout_id uuid not null references checkouts,
    order_id uuid references orders,
    cause text not null,
    cause_id uuid not null,
    amount bigint not null check (amount > 0),
    tries integer not null default 0,
    created_at timestamptz not null,
    next_try_at timestamptz not null,
    confirmed_at timestamptz,
    unique (cause, cause_id)
  );
  create index refunds_by_checkout on refunds (checkout_id);
  create index refunds_by_order on refunds (order_id);
  create index refunds_to_send on refunds (next_try_at) where confirmed_at is null;
`;
