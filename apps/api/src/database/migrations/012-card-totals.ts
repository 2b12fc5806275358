export const cardTotals = `
-- Kept on the card so that group rules and reports needn't read its history.
alter table cards
  add stamps_collected integer not null default 0,
  add served_branch_ids uuid[] not null default '{}';

update cards set
  stamps_collected = stamps + (select coalesce(sum(stamps_spent), 0) from rewards where card_id = cards.id),
  served_branch_ids = array(
    select branch_id from (
      select branch_id, created_at from stamps where card_id = cards.id and undone_at is null
      union all
      select used_branch_id, used_at from rewards where card_id = cards.id and used_at is not null
    ) visits
    group by branch_id order by min(created_at)
  );

create index customers_erased on customers (business_id) where erased_at is not null;
`;
