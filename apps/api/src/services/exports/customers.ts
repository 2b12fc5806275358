import { sql } from 'kysely';
import { ownBranches } from '../../support/access';
import { alphabetically } from '../../support/paging';
import { fromCustomers } from '../customers/read';
import { runsAtAny } from '../programs/read';
import { eachPage, type Cell, type ExportScope, type Sheet } from './sheet';

const noCard = [null, null, null, null, null];

function cardCells({ context, member, branchIds }: ExportScope) {
  // A card belongs to no one branch, so its dates follow the first in view.
  const timezone = ownBranches(member).find(({ id }) => branchIds.includes(id))?.timezone ?? 'UTC';
  return sql<Cell[][] | null>`(
    select json_agg(json_build_array(
      programs.name,
      cards.stamps,
      (select count(*) from rewards where card_id = cards.id and status = 'available'
        and (expires_at is null or expires_at > ${context.clock()})),
      (cards.created_at at time zone ${timezone})::date,
      (cards.last_stamp_at at time zone ${timezone})::date
    ) order by cards.created_at, programs.name)
    from cards join programs on programs.id = cards.program_id
    where cards.customer_id = customers.id and ${runsAtAny('cards.programId', branchIds)}
  )`;
}

/** A row for each card. People without one belong to no branch, so only an owner's whole export has them. */
export async function* customerSheet(scope: ExportScope): Sheet {
  const { context, member, branchId, words } = scope;
  const withoutCards = member.role === 'owner' && !branchId ? [noCard] : [];
  const customers = fromCustomers(context.database, member).select([
    'id',
    'displayName',
    'phone',
    cardCells(scope).as('cards'),
  ]);

  yield [words.headings.customers];
  for await (const page of eachPage(customers, alphabetically('customers.displayName'))) {
    yield page.flatMap(({ id, displayName, phone, cards }) =>
      (cards ?? withoutCards).map((card) => [displayName, phone, ...card, id]),
    );
  }
}
