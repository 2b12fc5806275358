export const orders = `
create table orders (
  id uuid primary key default gen_random_uuid(),
  business_id uuid not null,
  branch_id uuid not null,
  customer_id uuid,
  local_date date not null,
  number integer not null,
  source text not null check (source in ('online', 'onsite')),
  table_label text,
  note text,
  total bigint not null check (total >= 0),
  currency text not null,
  status text not null default 'new' check (status in ('new', 'in_progress', 'ready', 'done', 'cancelled')),
  cancel_reason text,
  expected_ready_at timestamptz(3),
  version integer not null default 1,
  created_at timestamptz(3) not null,
  updated_at timestamptz(3) not null,
  unique (business_id, id),
  unique (branch_id, local_date, number),
  foreign key (business_id, branch_id) references branches (business_id, id),
  foreign key (business_id, customer_id) references customers (business_id, id)
);
create index orders_by_business on orders (business_id, created_at, id);
create index orders_by_branch on orders (branch_id, created_at) include (status, total);
create index orders_by_customer on orders (customer_id, created_at) where customer_id is not null;
create index orders_open on orders (branch_id, status, created_at, id) where status in ('new', 'in_progress', 'ready');
create index orders_ended on orders (branch_id, status, updated_at, id) where status in ('done', 'cancelled');

create table order_lines (
  business_id uuid not null,
  order_id uuid not null,
  position integer not null,
  product_id uuid not null,
  name jsonb not null,
  options jsonb not null default '[]',
  qty integer not null check (qty > 0),
  unit_price bigint not null check (unit_price >= 0),
  note text,
  branch_id uuid not null,
  ordered_at timestamptz(3) not null,
  sold boolean not null default false,
  primary key (order_id, position),
  foreign key (business_id, order_id) references orders (business_id, id),
  foreign key (business_id, product_id) references products (business_id, id)
);
create index order_lines_sold on order_lines (branch_id, ordered_at) include (product_id, qty, unit_price) where sold;

create table order_events (
  business_id uuid not null,
  order_id uuid not null,
  position bigint generated always as identity,
  kind text not null check (kind in ('new', 'in_progress', 'ready', 'done', 'cancelled', 'edited')),
  staff_id uuid,
  created_at timestamptz(3) not null,
  primary key (order_id, position),
  foreign key (business_id, order_id) references orders (business_id, id),
  foreign key (business_id, staff_id) references staff (business_id, id)
);

create table ordering_settings (
  business_id uuid not null,
  branch_id uuid primary key,
  enabled boolean not null,
  preparation_minutes integer not null check (preparation_minutes > 0),
  paused_until timestamptz(3),
  foreign key (business_id, branch_id) references branches (business_id, id)
);

create table unanswered_order_alerts (
  business_id uuid not null,
  branch_id uuid primary key,
  raised_at timestamptz(3) not null,
  foreign key (business_id, branch_id) references branches (business_id, id)
);
`;
