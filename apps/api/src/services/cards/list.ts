import type { Card, CardsQuery, ListedCard, Page, PageQuery } from '@mohur/contract';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { matchesTyped } from '../../database/expressions';
import { branchesInView, type Actor } from '../../support/access';
import { newestFirst, readPage } from '../../support/paging';
import { requireCustomer } from '../customers/read';
import { runsAtAny } from '../programs/read';
import { listedProgramFields, presentCard, selectCards, selectCardSummaries } from './read';

export function listCards(context: Context, actor: Actor, query: CardsQuery): Promise<Page<ListedCard>> {
  const branchIds = branchesInView(actor, query.branchId);
  let cards = selectCardSummaries(context.database, actor)
    .select(sql<ListedCard['program']>`json_build_object(${listedProgramFields})`.as('program'))
    .where(runsAtAny('cards.programId', branchIds))
    .where(matchesTyped('customers.searchText', query.search));
  if (query.customerId) cards = cards.where('cards.customerId', '=', query.customerId);
  return readPage(cards, query, newestFirst('cards.lastVisitAt'));
}

/** A customer's own wallet, codes included. */
export async function listWallet(
  { database, clock }: Context,
  actor: Actor,
  customerId: string,
  query: PageQuery,
): Promise<Page<Card>> {
  await requireCustomer(database, actor, customerId);
  const cards = selectCards(database, actor).where('cards.customerId', '=', customerId);
  const page = await readPage(cards, query, newestFirst('cards.createdAt'));
  return {
    ...page,
    items: await Promise.all(page.items.map((card) => presentCard(database, actor, card, clock()))),
  };
}
