export const loyalty = `
create extension if not exists pg_trgm;

create table programs (
  id uuid primary key default gen_random_uuid(),
  business_id uuid not null references businesses,
  name text not null,
  terms text not null default '',
  stamps_required integer not null check (stamps_required between 2 and 50),
  reward_text text not null,
  reward_validity_days integer not null default 0 check (reward_validity_days >= 0),
  status text not null default 'draft' check (status in ('draft', 'active', 'archived')),
  created_at timestamptz(3) not null,
  unique (business_id, id)
);

create table program_branches (
  business_id uuid not null,
  program_id uuid not null,
  branch_id uuid not null,
  primary key (program_id, branch_id),
  foreign key (business_id, program_id) references programs (business_id, id),
  foreign key (business_id, branch_id) references branches (business_id, id)
);
create index on program_branches (branch_id);

create table customers (
  id uuid primary key default gen_random_uuid(),
  business_id uuid not null references businesses,
  external_id text,
  display_name text not null,
  phone text,
  language text not null,
  push_token text,
  push_opt_out boolean not null default false,
  search_text text not null,
  created_at timestamptz(3) not null,
  erased_at timestamptz(3),
  unique (business_id, id),
  unique (business_id, external_id),
  constraint customers_phone unique (business_id, phone)
);
create index on customers (business_id, display_name, id);
create index on customers using gin (search_text gin_trgm_ops);

create table cards (
  id uuid primary key default gen_random_uuid(),
  business_id uuid not null,
  program_id uuid not null,
  customer_id uuid not null,
  joined_branch_id uuid,
  joined_by_staff_id uuid,
  card_token text not null unique,
  stamps integer not null default 0 check (stamps between 0 and 49),
  status text not null default 'active' check (status in ('active', 'completed')),
  last_stamp_at timestamptz(3),
  last_visit_at timestamptz(3) not null,
  created_at timestamptz(3) not null,
  unique (business_id, id),
  unique (customer_id, program_id),
  foreign key (business_id, program_id) references programs (business_id, id),
  foreign key (business_id, customer_id) references customers (business_id, id),
  foreign key (business_id, joined_branch_id) references branches (business_id, id),
  foreign key (business_id, joined_by_staff_id) references staff (business_id, id)
);
create index on cards (business_id, last_visit_at, id);

create table stamps (
  id uuid primary key default gen_random_uuid(),
  business_id uuid not null,
  card_id uuid not null,
  branch_id uuid not null,
  staff_id uuid not null,
  count integer not null check (count > 0),
  stamps_before integer not null,
  stamps_after integer not null,
  status_before text not null check (status_before in ('active', 'completed')),
  created_at timestamptz(3) not null,
  undone_at timestamptz(3),
  foreign key (business_id, card_id) references cards (business_id, id),
  foreign key (business_id, branch_id) references branches (business_id, id),
  foreign key (business_id, staff_id) references staff (business_id, id)
);
create index on stamps (card_id, created_at);
create index stamps_by_branch on stamps (branch_id, created_at) include (count) where undone_at is null;

create table rewards (
  id uuid primary key default gen_random_uuid(),
  business_id uuid not null,
  card_id uuid not null,
  customer_id uuid not null,
  program_id uuid not null,
  stamp_id uuid references stamps,
  reward_text text not null,
  stamps_spent integer not null,
  status text not null default 'available' check (status in ('available', 'used', 'expired')),
  issued_at timestamptz(3) not null,
  expires_at timestamptz(3),
  used_at timestamptz(3),
  used_branch_id uuid,
  used_by_staff_id uuid,
  check ((status = 'used') = (used_at is not null)),
  foreign key (business_id, card_id) references cards (business_id, id),
  foreign key (customer_id, program_id) references cards (customer_id, program_id),
  foreign key (business_id, used_branch_id) references branches (business_id, id),
  foreign key (business_id, used_by_staff_id) references staff (business_id, id)
);
create index on rewards (card_id) include (stamps_spent);
create index on rewards (business_id, issued_at, id);
create index on rewards (business_id, used_at, id) where used_at is not null;
create index on rewards (expires_at) where status = 'available';
create index on rewards (used_branch_id, used_at) where used_at is not null;

create table undone_redemptions (
  id uuid primary key default gen_random_uuid(),
  business_id uuid not null,
  card_id uuid not null,
  branch_id uuid not null,
  staff_id uuid not null,
  reward_text text not null,
  used_at timestamptz(3) not null,
  foreign key (business_id, card_id) references cards (business_id, id),
  foreign key (business_id, branch_id) references branches (business_id, id),
  foreign key (business_id, staff_id) references staff (business_id, id)
);
create index on undone_redemptions (card_id);
`;
