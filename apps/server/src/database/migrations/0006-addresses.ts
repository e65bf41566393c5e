export const addresses = `
  create table addresses (
    id uuid primary key,
    user_id uuid not null references users,
    name text not null,
    phone text not null,
    phone_extension text not null,
    province_code text not null,
    province text not null,
    city text not null,
    district text not null,
    detail text not null,
    is_remote boolean not null,
    is_own boolean not null,
    in_book boolean not null,
    saved_at timestamptz not null,
    search_text text not null generated always as (
      lower(replace(name || '|' || phone || '|' || province || city || district || detail, ' ', ''))
    ) stored
  );
  create index addresses_by_phone on addresses (user_id, phone);
  create index addresses_in_book on addresses (user_id, is_own, saved_at, id) where in_book;
`;
