import type { Card, Instant, Program } from '@mohur/contract';
import { sql, type InferResult } from 'kysely';
import type { Context } from '../../context';
import type { Database } from '../../database/connection';
import type { OfBusiness } from '../../database/operands';
import { prepare, type Given } from '../../database/prepared';
import { requireAnyBranch, type Actor } from '../../support/access';
import { notFound } from '../../support/refusal';
import { customerJson } from '../customers/read';
import { programBranchIds } from '../programs/read';
import { readCardRewards } from '../rewards/read';

export interface CardKey {
  businessId: string;
  cardId: string;
}

export const listedProgramFields = sql`
  'name', programs.name, 'status', programs.status,
  'stampsRequired', programs.stamps_required, 'rewardText', programs.reward_text`;

const program = sql<Omit<Program, 'id' | 'businessId' | 'terms' | 'createdAt'>>`json_build_object(
  ${listedProgramFields}, 'rewardValidityDays', programs.reward_validity_days, 'branchIds', ${programBranchIds}
)`.as('program');

/** What a list and a single card both show. */
export function selectCardSummaries(database: Database, { businessId }: OfBusiness) {
  return database
    .selectFrom('cards')
    .innerJoin('programs', 'programs.id', 'cards.programId')
    .innerJoin('customers', 'customers.id', 'cards.customerId')
    .select(['cards.id', 'cards.businessId', 'programId', 'customerId', 'stamps', 'cards.status'])
    .select(['lastVisitAt', 'cards.createdAt', customerJson.as('customer')])
    .where('cards.businessId', '=', businessId)
    .where('customers.erasedAt', 'is', null);
}

export const selectCards = (database: Database, business: OfBusiness) =>
  selectCardSummaries(database, business).select(['cardToken', 'lastStampAt', program]);

export type CardRow = InferResult<ReturnType<typeof selectCards>>[number];

/** Adds what only a single card carries: its QR payload and its rewards. */
export async function presentCard(
  database: Database,
  actor: Actor,
  card: CardRow,
  now: Instant,
): Promise<Card> {
  const rewards = await readCardRewards(database, actor, card.id, now);
  return { code: `${card.customerId}:${card.cardToken}`, rewards, ...card };
}

const selectCard = (database: Database, key: Given<CardKey>) =>
  selectCards(database, key).where('cards.id', '=', key.cardId);

/**
 * Every change to a card or its rewards starts here. The programme is locked first, as it is when
 * it's edited, so a stamp can neither miss a new target nor deadlock with it.
 */
export const selectLockedCard = (transaction: Database, key: Given<CardKey>) =>
  selectCard(transaction, key).forShare('programs').forNoKeyUpdate('cards');

const findCard = prepare(selectCard);
const findAndLockCard = prepare(selectLockedCard);

export function lockCard(transaction: Database, { businessId }: Actor, cardId: string): Promise<CardRow> {
  return findAndLockCard.one(transaction, { businessId, cardId }, notFound);
}

export async function readCard(context: Context, actor: Actor, cardId: string): Promise<Card> {
  const card = await findCard.one(context.database, { businessId: actor.businessId, cardId }, notFound);
  requireAnyBranch(actor, card.program.branchIds);
  return presentCard(context.database, actor, card, context.clock());
}
