export const kernel = `
  create table request_keys (
    user_id uuid not null,
    key text not null,
    fingerprint text not null,
    reply json,
    created_at timestamptz not null,
    primary key (user_id, key)
  );
  create index request_keys_with_reply on request_keys (created_at) where reply is not null;

  create table rate_limits (
    key text primary key,
    used integer not null,
    window_ends_at timestamptz not null
  );
  create index rate_limits_by_end on rate_limits (window_ends_at);
`;
