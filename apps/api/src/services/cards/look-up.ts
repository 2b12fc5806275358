import { campaignTypes, parseCardCode, type Card, type LookupInput } from '@mohur/contract';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { prepare, type Given } from '../../database/prepared';
import { requireActiveBranch, type Actor } from '../../support/access';
import { Refusal } from '../../support/refusal';
import { chooseBest, selectCandidates, type OccasionValues } from '../campaigns/match';
import { requireRunningAt } from '../programs/rules';
import { presentCard, selectCards } from './read';

const cardNotFound = () => new Refusal('card_not_found');

const findByToken = prepare(
  (database, given: Given<OccasionValues & { cardToken: string; customerId: string | null }>) =>
    selectCards(database, given)
      .select(selectCandidates(campaignTypes, given))
      .where('cards.cardToken', '=', given.cardToken)
      .where('cards.customerId', '=', sql<string>`coalesce(${given.customerId}, cards.customer_id)`),
);

export async function lookUpCard(
  { database, clock }: Context,
  actor: Actor,
  input: LookupInput,
): Promise<Card> {
  const branch = requireActiveBranch(actor, input.branchId);
  const code = parseCardCode(input.code);
  if (!code) throw cardNotFound();

  const { cardToken, customerId = null } = code;
  const now = clock();
  const wanted = { businessId: actor.businessId, branchId: branch.id, now, cardToken, customerId };
  const { candidates, ...card } = await findByToken.one(database, wanted, cardNotFound);
  requireRunningAt(card.program, branch.id);

  const [presented, campaigns] = await Promise.all([
    presentCard(database, actor, card, now),
    chooseBest(database, candidates, card.customerId, { branch, now }),
  ]);
  return { campaigns, ...presented };
}
