export const analytics = `
drop index stamps_by_branch;
create index stamps_by_branch on stamps (branch_id, created_at) include (count, card_id, staff_id)
  where undone_at is null;

-- A reward is earned where its card was last stamped. Keeping that on the reward spares every
-- report a join with the stamps, and the trigger serves all the ways in which one is issued.
alter table rewards
  add earned_branch_id uuid,
  add foreign key (business_id, earned_branch_id) references branches (business_id, id);

create function earning_branch(reward rewards) returns uuid stable language sql as $$
  select coalesce(
    (select branch_id from stamps
     where card_id = reward.card_id and created_at <= reward.issued_at and undone_at is null
     order by created_at desc limit 1),
    (select joined_branch_id from cards where id = reward.card_id)
  )
$$;

create function place_reward() returns trigger language plpgsql as $$
begin
  new.earned_branch_id := earning_branch(new);
  return new;
end
$$;

create trigger place_reward before insert on rewards
  for each row when (new.earned_branch_id is null) execute function place_reward();

update rewards set earned_branch_id = earning_branch(rewards);

create index rewards_earned on rewards (earned_branch_id, issued_at) include (program_id);
create index rewards_unused on rewards (earned_branch_id, expires_at) where used_at is null;

drop index rewards_used_branch_id_used_at_idx;
create index rewards_used on rewards (used_branch_id, used_at) include (program_id) where used_at is not null;

create index customers_by_arrival on customers (business_id, created_at);
`;
