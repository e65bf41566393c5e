export const shipping = `
  create table tracking_events (
    id uuid primary key,
    order_id uuid not null references orders,
    parcel_id uuid not null,
    kind text not null,
    time timestamptz not null,
    location text not null,
    text text not null
  );
  create index tracking_events_by_parcel on tracking_events (parcel_id, time, id);

  create index orders_by_merchant on orders (merchant_id, id) where paid_at is not null;
  create index orders_on_the_way on orders (merchant_id, id) where state = 'shipped';
  create index orders_cancelled_after_payment on orders (merchant_id, id)
    where state = 'cancelled' and paid_at is not null;
  create index orders_by_tracking_no on orders (tracking_no) where tracking_no is not null;
  create index orders_to_auto_deliver on orders (auto_deliver_at) where state = 'shipped';
  create index orders_to_flag_late on orders (dispatch_by)
    where state in ('paid', 'accepted') and late_flagged_at is null;
`;
