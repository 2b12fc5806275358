import {
  cardTokenLength,
  searchTextOf,
  type Instant,
  type JoinedCard,
  type JoinInput,
  type PlatformCardInput,
} from '@mohur/contract';
import type { Context } from '../../context';
import type { Database } from '../../database/connection';
import { requireActiveBranch, type Actor, type Member } from '../../support/access';
import { requirePhone } from '../../support/phones';
import { randomCode } from '../../support/secrets';
import { requireCustomer } from '../customers/read';
import { readProgram } from '../programs/read';
import { requireActiveProgram, requireRunningAt } from '../programs/rules';
import { readCard } from './read';

interface NewCard {
  customerId: string;
  programId: string;
  joinedBranchId?: string;
}

async function findOrEnrolCustomer(transaction: Database, member: Member, input: JoinInput, now: Instant) {
  const phone = requirePhone(input.phone, member.business.country);
  const customer = await transaction
    .insertInto('customers')
    .values({
      businessId: member.businessId,
      displayName: input.displayName,
      phone,
      language: member.business.defaultLanguage,
      searchText: searchTextOf(input.displayName, phone),
      createdAt: now,
    })
    // The update changes nothing; it makes `returning` yield the existing row.
    .onConflict((conflict) => conflict.constraint('customers_phone').doUpdateSet({ phone }))
    .returning('id')
    .executeTakeFirstOrThrow();
  return customer.id;
}

async function findOrOpenCard(database: Database, actor: Actor, card: NewCard, now: Instant) {
  const cardToken = randomCode(cardTokenLength);
  const saved = await database
    .insertInto('cards')
    .values({
      ...card,
      businessId: actor.businessId,
      joinedByStaffId: actor.staffId,
      cardToken,
      lastVisitAt: now,
      createdAt: now,
    })
    .onConflict((conflict) =>
      conflict.columns(['customerId', 'programId']).doUpdateSet({ programId: card.programId }),
    )
    .returning(['id', 'cardToken'])
    .executeTakeFirstOrThrow();
  return { id: saved.id, alreadyJoined: saved.cardToken !== cardToken };
}

export async function joinAtCounter(context: Context, member: Member, input: JoinInput): Promise<JoinedCard> {
  requireActiveBranch(member, input.branchId);
  const program = await readProgram(context.database, member, input.programId);
  requireRunningAt(program, input.branchId);
  requireActiveProgram(program);

  const now = context.clock();
  const { id, alreadyJoined } = await context.database.transaction().execute(async (transaction) => {
    const customerId = await findOrEnrolCustomer(transaction, member, input, now);
    return findOrOpenCard(
      transaction,
      member,
      { customerId, programId: program.id, joinedBranchId: input.branchId },
      now,
    );
  });
  return { ...(await readCard(context, member, id)), alreadyJoined };
}

export async function joinFromPlatform(
  context: Context,
  actor: Actor,
  input: PlatformCardInput,
): Promise<JoinedCard> {
  await requireCustomer(context.database, actor, input.customerId);
  requireActiveProgram(await readProgram(context.database, actor, input.programId));
  const { id, alreadyJoined } = await findOrOpenCard(context.database, actor, input, context.clock());
  return { ...(await readCard(context, actor, id)), alreadyJoined };
}
