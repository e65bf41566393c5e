export const forwarding = `
  create table forward_records (
    id uuid primary key,
    user_id uuid not null references users,
    product_id uuid not null references products,
    mode text not null check (mode in ('nine', 'merged')),
    caption text not null,
    supplier_price integer not null,
    resale_price integer not null,
    created_at timestamptz not null
  );
  create index forward_records_by_user on forward_records (user_id, id);
  create index forward_records_by_product on forward_records (user_id, product_id, id);

  create table storefronts (
    user_id uuid primary key references users,
    key text not null unique
  );
  create index selection_items_by_user on selection_items (user_id, id);
`;
