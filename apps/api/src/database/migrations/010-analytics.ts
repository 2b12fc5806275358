export const analytics = `
drop index stamps_by_branch;
create index stamps_by_branch on stamps (branch_id, created_at) include (count, card_id, staff_id)
  where undone_at is null;

-- Kept on the reward to spare every report a join with the stamps.
alter table rewards
  add earned_branch_id uuid,
  add foreign key (business_id, earned_branch_id) references branches (business_id, id);

create index rewards_earned on rewards (earned_branch_id, issued_at) include (program_id);
create index rewards_unused on rewards (earned_branch_id, expires_at) where used_at is null;

drop index rewards_used_branch_id_used_at_idx;
create index rewards_used on rewards (used_branch_id, used_at) include (program_id) where used_at is not null;

create index customers_by_arrival on customers (business_id, created_at);
`;
