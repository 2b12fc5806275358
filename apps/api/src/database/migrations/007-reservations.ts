export const reservations = `
create table resources (
  id uuid primary key default gen_random_uuid(),
  business_id uuid not null,
  branch_id uuid not null,
  type text not null check (type in ('table', 'room', 'service')),
  label text not null,
  label_key text not null,
  sort_key text not null,
  capacity integer not null check (capacity between 1 and 500),
  constraint resources_label unique (branch_id, label_key),
  foreign key (business_id, branch_id) references branches (business_id, id)
);

create table reservations (
  id uuid primary key default gen_random_uuid(),
  business_id uuid not null,
  branch_id uuid not null,
  customer_id uuid,
  source text not null check (source in ('online', 'onsite')),
  guest_name text not null,
  guest_phone text,
  search_text text not null,
  resource_type text not null check (resource_type in ('table', 'room', 'service')),
  resource_label text,
  label_key text,
  party_size integer not null check (party_size between 1 and 500),
  start_at timestamptz(3) not null,
  end_at timestamptz(3) not null,
  status text not null check (
    status in ('requested', 'confirmed', 'declined', 'checked_in', 'completed', 'no_show', 'cancelled')
  ),
  note text,
  created_at timestamptz(3) not null,
  check (end_at > start_at),
  check ((resource_label is null) = (label_key is null)),
  foreign key (business_id, branch_id) references branches (business_id, id),
  foreign key (business_id, customer_id) references customers (business_id, id)
);
create index on reservations (branch_id, start_at, id) include (status);
create index on reservations (branch_id, end_at, start_at);
create index on reservations (branch_id, end_at) where status = 'requested';
create index on reservations (customer_id, start_at, id) where customer_id is not null;
create index on reservations (business_id, guest_phone) where status = 'no_show';
create index on reservations using gin (search_text gin_trgm_ops);

create table reservation_books (
  branch_id uuid primary key references branches,
  revision bigint not null
);
`;
