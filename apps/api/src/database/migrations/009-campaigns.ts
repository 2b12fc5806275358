export const campaigns = `
create table customer_groups (
  id uuid primary key default gen_random_uuid(),
  business_id uuid not null references businesses,
  name text not null,
  rule jsonb,
  created_at timestamptz(3) not null,
  unique (business_id, id)
);

create table group_picks (
  business_id uuid not null,
  group_id uuid not null,
  customer_id uuid not null,
  primary key (group_id, customer_id),
  foreign key (business_id, group_id) references customer_groups (business_id, id) on delete cascade,
  foreign key (business_id, customer_id) references customers (business_id, id)
);
create index on group_picks (customer_id);

create table campaigns (
  id uuid primary key default gen_random_uuid(),
  business_id uuid not null references businesses,
  type text not null check (type in ('bonus', 'discount', 'offer')),
  title jsonb not null,
  body jsonb not null default '{}',
  cover_image_id uuid,
  group_id uuid,
  multiplier integer check (multiplier in (2, 3)),
  percent_off integer check (percent_off between 1 and 100),
  weekdays integer[] not null default '{1,2,3,4,5,6,7}',
  hours jsonb,
  start_at timestamptz(3) not null,
  end_at timestamptz(3) not null,
  published_at timestamptz(3),
  ended_at timestamptz(3),
  push_sent_at timestamptz(3),
  starters_listed boolean not null default false,
  created_at timestamptz(3) not null,
  check (end_at > start_at),
  check (multiplier is null or type = 'bonus'),
  check (percent_off is null or type = 'discount'),
  unique (business_id, id),
  foreign key (business_id, cover_image_id) references images (business_id, id),
  foreign key (business_id, group_id) references customer_groups (business_id, id)
);
create index on campaigns (business_id, created_at, id);
create index on campaigns (business_id, end_at);
create index on campaigns (group_id);

create table campaign_branches (
  business_id uuid not null,
  campaign_id uuid not null,
  branch_id uuid not null,
  primary key (campaign_id, branch_id),
  foreign key (business_id, campaign_id) references campaigns (business_id, id) on delete cascade,
  foreign key (business_id, branch_id) references branches (business_id, id)
);

create table campaign_starters (
  business_id uuid not null,
  campaign_id uuid not null,
  customer_id uuid not null,
  primary key (campaign_id, customer_id),
  foreign key (business_id, campaign_id) references campaigns (business_id, id),
  foreign key (business_id, customer_id) references customers (business_id, id)
);

create table pushes (
  campaign_id uuid primary key,
  business_id uuid not null,
  title jsonb not null,
  body jsonb not null,
  failures integer not null default 0,
  due_at timestamptz(3),
  expires_at timestamptz(3) not null,
  unique (business_id, campaign_id),
  foreign key (business_id, campaign_id) references campaigns (business_id, id)
);
create index on pushes (due_at) where due_at is not null;

create table push_deliveries (
  id uuid not null default gen_random_uuid(),
  business_id uuid not null,
  campaign_id uuid not null,
  customer_id uuid not null,
  language text not null,
  status text not null default 'queued' check (status in ('queued', 'sent', 'failed')),
  settled_at timestamptz(3),
  primary key (campaign_id, customer_id),
  foreign key (business_id, campaign_id) references pushes (business_id, campaign_id),
  foreign key (business_id, customer_id) references customers (business_id, id)
);
create index on push_deliveries (campaign_id, customer_id) where status = 'queued';

alter table stamps
  add bonus_count integer not null default 0,
  add campaign_id uuid,
  add check (bonus_count between 0 and count),
  add foreign key (business_id, campaign_id) references campaigns (business_id, id);
create index on stamps (campaign_id) where campaign_id is not null;

-- Group rules look through every card's stamps, which this lets them do without reading the table.
drop index stamps_card_id_created_at_idx;
create index stamps_by_card on stamps (card_id, created_at) include (branch_id, undone_at);

alter table orders
  add discount bigint not null default 0 check (discount >= 0),
  add percent_off integer not null default 0 check (percent_off between 0 and 100),
  add campaign_id uuid,
  add foreign key (business_id, campaign_id) references campaigns (business_id, id);
create index on orders (campaign_id) where campaign_id is not null;
`;
