export const menu = `
create table menu_categories (
  id uuid primary key default gen_random_uuid(),
  business_id uuid not null references businesses,
  name jsonb not null,
  sort_index integer not null,
  unique (business_id, id)
);

create table products (
  id uuid primary key default gen_random_uuid(),
  business_id uuid not null references businesses,
  category_id uuid,
  position bigint generated always as identity,
  name jsonb not null,
  description jsonb not null default '{}',
  price integer not null check (price >= 0),
  image_id uuid,
  available boolean not null default true,
  option_groups jsonb not null default '[]',
  created_at timestamptz(3) not null,
  deleted_at timestamptz(3),
  unique (business_id, id),
  check ((deleted_at is null) = (category_id is not null)),
  foreign key (business_id, category_id) references menu_categories (business_id, id),
  foreign key (business_id, image_id) references images (business_id, id)
);
create index on products (category_id);
create index on products (image_id) where image_id is not null;

create table product_branches (
  business_id uuid not null,
  product_id uuid not null,
  branch_id uuid not null,
  sold_out_until timestamptz(3),
  primary key (product_id, branch_id),
  foreign key (business_id, product_id) references products (business_id, id),
  foreign key (business_id, branch_id) references branches (business_id, id)
);
create index on product_branches (branch_id);
create index on product_branches (product_id, sold_out_until) where sold_out_until is not null;
`;
