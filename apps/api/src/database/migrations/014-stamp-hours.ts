export const stampHours = `
create table stamp_hours (
  business_id uuid not null,
  branch_id uuid not null,
  starts_at timestamptz(3) not null,
  given integer not null,
  primary key (branch_id, starts_at) include (given),
  foreign key (business_id, branch_id) references branches (business_id, id)
);

create index stamps_undone on stamps (branch_id, created_at) include (count) where undone_at is not null;
`;
