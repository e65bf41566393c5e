export const inbox = `
  create table notices (
    id uuid primary key,
    user_id uuid not null references users,
    kind text not null,
    subject_ids uuid[] not null,
    count integer not null generated always as (cardinality(subject_ids)) stored check (count > 0),
    created_at timestamptz not null,
    read_at timestamptz
  );
  create index notices_by_user on notices (user_id, id);
  create index notices_by_age on notices (created_at);
  create index notices_unread on notices (user_id) where read_at is null;
`;
