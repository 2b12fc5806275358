import {
  campaignTypes,
  parseCardCode,
  type Card,
  type CardsQuery,
  type Instant,
  type ListedCard,
  type LookupInput,
  type Page,
  type PageQuery,
  type Program,
} from '@mohur/contract';
import { sql, type InferResult } from 'kysely';
import type { Context } from '../../context';
import type { Database } from '../../database/connection';
import { matchesTyped } from '../../database/expressions';
import { prepared } from '../../database/prepared';
import { branchesInView, requireActiveBranch, requireAnyBranch, type Actor } from '../../support/access';
import { newestFirst, readPage } from '../../support/paging';
import { notFound, Refusal } from '../../support/refusal';
import { chooseBest, selectCandidates } from '../campaigns/match';
import { customerJson, requireCustomer } from '../customers/read';
import { programBranchIds, runsAtAny } from '../programs/read';
import { requireRunningAt } from '../programs/rules';
import { readCardRewards } from '../rewards/read';

const program = sql<Omit<Program, 'id' | 'businessId' | 'terms' | 'createdAt'>>`json_build_object(
  'name', programs.name, 'status', programs.status, 'stampsRequired', programs.stamps_required,
  'rewardText', programs.reward_text, 'rewardValidityDays', programs.reward_validity_days,
  'branchIds', ${programBranchIds}
)`.as('program');

function selectCards(database: Database, actor: Actor) {
  return database
    .selectFrom('cards')
    .innerJoin('programs', 'programs.id', 'cards.programId')
    .innerJoin('customers', 'customers.id', 'cards.customerId')
    .select([
      'cards.id',
      'cards.businessId',
      'programId',
      'customerId',
      'cardToken',
      'stamps',
      'cards.status',
    ])
    .select(['joinedBranchId', 'joinedByStaffId', 'lastStampAt', 'lastVisitAt', 'cards.createdAt'])
    .select([customerJson.as('customer'), program])
    .where('cards.businessId', '=', actor.businessId)
    .where('customers.erasedAt', 'is', null);
}

export type CardRow = InferResult<ReturnType<typeof selectCards>>[number];

/** Adds what only a single card carries: its QR payload and its rewards. */
export async function presentCard(
  database: Database,
  actor: Actor,
  card: CardRow,
  now: Instant,
): Promise<Card> {
  const rewards = await readCardRewards(database, actor, card.id, now);
  return { ...card, code: `${card.customerId}:${card.cardToken}`, rewards };
}

/**
 * Every change to a card or its rewards starts here. The programme is locked first, as it is when
 * it's edited, so a stamp can neither miss a new target nor deadlock with it.
 */
export function selectLockedCard(transaction: Database, actor: Actor, cardId: string) {
  return selectCards(transaction, actor)
    .where('cards.id', '=', cardId)
    .forShare('programs')
    .forNoKeyUpdate('cards')
    .modifyEnd(prepared);
}

export function lockCard(transaction: Database, actor: Actor, cardId: string): Promise<CardRow> {
  return selectLockedCard(transaction, actor, cardId).executeTakeFirstOrThrow(notFound);
}

export async function readCard(context: Context, actor: Actor, cardId: string): Promise<Card> {
  const card = await selectCards(context.database, actor)
    .where('cards.id', '=', cardId)
    .executeTakeFirstOrThrow(notFound);
  requireAnyBranch(actor, card.program.branchIds);
  return presentCard(context.database, actor, card, context.clock());
}

export async function lookUpCard(context: Context, actor: Actor, input: LookupInput): Promise<Card> {
  const occasion = { branch: requireActiveBranch(actor, input.branchId), now: context.clock() };
  const code = parseCardCode(input.code);
  if (!code) throw new Refusal('card_not_found');

  let cards = selectCards(context.database, actor).where('cards.cardToken', '=', code.cardToken);
  if (code.customerId) cards = cards.where('cards.customerId', '=', code.customerId);
  const { candidates, ...card } = await cards
    .select(selectCandidates(actor, campaignTypes, occasion))
    .modifyEnd(prepared)
    .executeTakeFirstOrThrow(() => new Refusal('card_not_found'));
  requireRunningAt(card.program, input.branchId);

  const [presented, campaigns] = await Promise.all([
    presentCard(context.database, actor, card, occasion.now),
    chooseBest(context.database, candidates, card.customerId, occasion),
  ]);
  return { ...presented, campaigns };
}

export function listCards(context: Context, actor: Actor, query: CardsQuery): Promise<Page<ListedCard>> {
  const branchIds = branchesInView(actor, query.branchId);
  let cards = selectCards(context.database, actor)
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
