export const imports = `
alter table customers add column imported boolean not null default false;

create table opening_stamps (
  card_id uuid primary key,
  business_id uuid not null,
  staff_id uuid not null,
  count integer not null check (count > 0),
  created_at timestamptz(3) not null,
  foreign key (business_id, card_id) references cards (business_id, id),
  foreign key (business_id, staff_id) references staff (business_id, id)
);
`;
