export const selection = `
  create table selection_items (
    id uuid primary key,
    user_id uuid not null references users,
    product_id uuid not null references products,
    markup_type text not null check (markup_type in ('pct', 'fixed')),
    markup_value integer not null check (markup_value >= 0),
    custom_title text,
    created_at timestamptz not null,
    unique (user_id, product_id)
  );
`;
