export const media = `
  create table uploads (
    key text primary key,
    user_id uuid not null references users,
    state text not null check (state in ('granted', 'receiving', 'stored')),
    clear_at timestamptz
  );
  create index uploads_by_user on uploads (user_id);
  create index uploads_to_clear on uploads (clear_at) where clear_at is not null;
`;
