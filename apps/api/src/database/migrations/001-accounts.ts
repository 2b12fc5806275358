export const accounts = `
create table businesses (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  categories text[] not null default '{}',
  phone text not null,
  email text not null,
  website text,
  country text not null,
  currency text not null,
  default_language text not null,
  languages text[] not null,
  active boolean not null default true,
  created_at timestamptz(3) not null,
  check (default_language = any (languages))
);

create table branches (
  id uuid primary key default gen_random_uuid(),
  business_id uuid not null references businesses,
  name text not null,
  address text not null,
  timezone text not null,
  hours jsonb not null default '[]',
  opening_note jsonb not null default '{}',
  active boolean not null default true,
  created_at timestamptz(3) not null,
  unique (business_id, id)
);

create table staff (
  id uuid primary key default gen_random_uuid(),
  business_id uuid not null references businesses,
  email text not null,
  display_name text not null default '',
  role text not null check (role in ('owner', 'manager', 'staff')),
  status text not null check (status in ('invited', 'active', 'revoked')),
  password_hash text,
  created_at timestamptz(3) not null,
  unique (business_id, id),
  constraint staff_email_in_business unique (email, business_id),
  check (status <> 'active' or password_hash is not null)
);
create unique index staff_active_email on staff (email) where status = 'active';

create table staff_branches (
  business_id uuid not null,
  staff_id uuid not null,
  branch_id uuid not null,
  primary key (staff_id, branch_id),
  foreign key (business_id, staff_id) references staff (business_id, id),
  foreign key (business_id, branch_id) references branches (business_id, id)
);

create table invitations (
  id uuid primary key default gen_random_uuid(),
  staff_id uuid not null unique references staff,
  code_hash text unique,
  expires_at timestamptz(3)
);

create table sessions (
  id uuid primary key default gen_random_uuid(),
  staff_id uuid not null references staff,
  token_hash text not null unique,
  previous_token_hash text unique,
  expires_at timestamptz(3) not null
);
create index on sessions (staff_id);

create table rate_limits (
  key varchar(255) primary key,
  points integer not null default 0,
  expire bigint
);

create table idempotency_keys (
  business_id uuid not null,
  key text not null,
  fingerprint text not null,
  answer json,
  created_at timestamptz(3) not null,
  primary key (business_id, key)
);

create table activity (
  id uuid primary key default gen_random_uuid(),
  business_id uuid not null,
  staff_id uuid not null,
  action text not null,
  subject text not null,
  changes jsonb not null,
  created_at timestamptz(3) not null,
  foreign key (business_id, staff_id) references staff (business_id, id)
);
create index on activity (business_id, created_at, id);
`;
