export const feedback = `
create table forms (
  id uuid primary key default gen_random_uuid(),
  business_id uuid not null references businesses,
  name text not null default '',
  languages text[] not null check (cardinality(languages) > 0),
  version integer not null default 1,
  active boolean not null default true,
  created_at timestamptz(3) not null,
  unique (business_id, id)
);

create table form_versions (
  business_id uuid not null,
  form_id uuid not null,
  version integer not null,
  questions jsonb not null check (jsonb_array_length(questions) > 0),
  primary key (form_id, version),
  foreign key (business_id, form_id) references forms (business_id, id)
);

create table responses (
  id uuid primary key default gen_random_uuid(),
  business_id uuid not null,
  form_id uuid not null,
  form_version integer not null,
  branch_id uuid not null,
  language text not null,
  answers jsonb not null,
  mean_rating double precision check (mean_rating between 1 and 5),
  lowest_rating integer check (lowest_rating between 1 and 5),
  created_at timestamptz(3) not null,
  constraint responses_form_version foreign key (form_id, form_version) references form_versions,
  foreign key (business_id, form_id) references forms (business_id, id),
  foreign key (business_id, branch_id) references branches (business_id, id)
);
create index on responses (business_id, created_at, id);
create index on responses (form_id, created_at, id);
create index responses_by_branch on responses (branch_id, created_at) include (mean_rating);

create table analyses (
  id uuid primary key default gen_random_uuid(),
  business_id uuid not null,
  form_id uuid not null,
  branch_ids uuid[] not null,
  period_days integer not null check (period_days > 0),
  response_count integer not null,
  comment_count integer not null,
  read_count integer not null,
  average_rating double precision,
  previous_average_rating double precision,
  themes jsonb not null,
  theme_sources jsonb not null,
  model_name text,
  model_summary jsonb not null,
  created_at timestamptz(3) not null,
  foreign key (business_id, form_id) references forms (business_id, id)
);
create index on analyses (business_id, created_at, id);
`;
