export const accounts = `
  create table users (
    id uuid primary key,
    auth_id text not null unique,
    password_hash text,
    role text check (role in ('reseller', 'merchant')),
    display_name text not null default '',
    sender_name text not null default '',
    sender_phone text,
    default_markup_bp integer not null check (default_markup_bp >= 0),
    created_at timestamptz not null,
    suspended_at timestamptz,
    deleted_at timestamptz,
    erase_again_at timestamptz
  );
  create index users_to_erase_again on users (erase_again_at) where erase_again_at is not null;

  create table merchants (
    id uuid primary key,
    user_id uuid not null unique references users,
    shop_name text not null,
    remote_fee integer check (remote_fee >= 0),
    return_address jsonb,
    rating real,
    suspended_at timestamptz
  );

  create table sessions (
    id uuid primary key,
    user_id uuid not null references users,
    expires_at timestamptz not null
  );
  create index sessions_by_user on sessions (user_id);
  create index sessions_by_expiry on sessions (expires_at);

  create table sign_in_codes (
    auth_id text primary key,
    code_hash text not null,
    tries_left integer not null,
    expires_at timestamptz not null
  );
`;
