export const readIndexes = `
-- Two letters are too few for the trigram index, so their search reads down this one, and never the table.
drop index customers_business_id_display_name_id_idx;
create index customers_by_name on customers (business_id, display_name, id) include (search_text, phone, language)
  where erased_at is null;

drop index customers_by_arrival;
create index customers_by_arrival on customers (business_id, created_at) include (id, imported);
create index cards_by_opening on cards (business_id, created_at);

create index rewards_unused_by_issue on rewards (business_id, issued_at, id, expires_at) where used_at is null;

-- With the default sample, PostgreSQL can take a rare name for a common one, and walk every row to find it.
alter table customers alter search_text set statistics 400;
alter table reservations alter search_text set statistics 400;
analyze customers, reservations, cards;
`;
