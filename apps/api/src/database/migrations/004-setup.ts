export const setup = `
alter table businesses
  add profile_saved boolean not null default false,
  add setup_dismissed boolean not null default false;

alter table staff
  add deleted_at timestamptz(3),
  add check (deleted_at is null or status = 'revoked');

alter table activity
  add subject_staff_id uuid,
  add foreign key (business_id, subject_staff_id) references staff (business_id, id);

create table password_resets (
  staff_id uuid primary key references staff,
  code_hash text not null unique,
  expires_at timestamptz(3) not null
);

create table subscriptions (
  business_id uuid primary key references businesses,
  plan text not null,
  status text not null check (status in ('active', 'past_due', 'canceled')),
  current_period_end timestamptz(3) not null,
  card_brand text,
  last4 text check (last4 ~ '^[0-9]{4}$')
);
`;
