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
    in_book boolean not null
  );
`;
