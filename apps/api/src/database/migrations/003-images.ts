export const images = `
create table images (
  id uuid primary key default gen_random_uuid(),
  business_id uuid not null references businesses,
  display bytea not null,
  thumbnail bytea not null,
  created_at timestamptz(3) not null,
  unique (business_id, id)
);

alter table businesses
  add logo_image_id uuid,
  add cover_image_id uuid,
  add foreign key (id, logo_image_id) references images (business_id, id),
  add foreign key (id, cover_image_id) references images (business_id, id);
`;
