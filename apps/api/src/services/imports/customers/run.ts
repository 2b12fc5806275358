import type { ImportResult, Program } from '@mohur/contract';
import { sql } from 'kysely';
import type { Context } from '../../../context';
import type { Database } from '../../../database/connection';
import { takeTurn } from '../../../database/locks';
import type { Member } from '../../../support/access';
import { transactOnce } from '../../../support/idempotency';
import { recordActivity } from '../../activity/record';
import { readProgram } from '../../programs/read';
import { requireActiveProgram } from '../../programs/rules';
import { fingerprintOf, firstNames, inRowOrder } from '../outcome';
import { readTable, type ImportRequest } from '../table';
import { gatherPeople } from './people';
import { countOpeningStamps, planCustomers, type CustomerPlan } from './plan';
import { saveCustomerPlan } from './save';

const largeImport = 2000;

/** The one that was asked for, or else the only active one. */
async function chooseProgram(database: Database, member: Member, programId?: string) {
  if (programId) {
    const program = await readProgram(database, member, programId);
    requireActiveProgram(program);
    return program;
  }
  const [only, another] = await database
    .selectFrom('programs')
    .select('id')
    .where('businessId', '=', member.businessId)
    .where('status', '=', 'active')
    .execute();
  return only && !another ? readProgram(database, member, only.id) : undefined;
}

/** Holds back a change of target. Stamps share this lock, so they go on. */
async function holdPrograms(transaction: Database, { businessId }: Member) {
  await transaction.selectFrom('programs').where('businessId', '=', businessId).forShare().execute();
}

/** Until autovacuum came by, the planner would take the business for as small as it was, and scan all of it. */
async function refreshStatistics(database: Database) {
  await sql`analyze (skip_locked) customers, cards, rewards, opening_stamps`.execute(database);
}

export async function importCustomers(
  context: Context,
  member: Member,
  file: ImportRequest,
  key?: string,
): Promise<ImportResult> {
  const rows = await readTable('customers', file);
  const { people, skipped } = await gatherPeople(rows, member.business.country);

  const resultOf = (plan: CustomerPlan, program?: Program) => ({
    created: plan.created.length,
    updated: plan.updated.length,
    unchanged: plan.unchanged,
    skipped: inRowOrder(skipped, plan.skipped),
    ...countOpeningStamps(plan.enrolled, program),
  });

  if (file.dryRun) {
    const program = await chooseProgram(context.database, member, file.programId);
    const plan = await planCustomers(context.database, member, people, program);
    return {
      ...resultOf(plan, program),
      examples: { created: firstNames(plan.created), updated: firstNames(plan.updated) },
    };
  }

  const request = await fingerprintOf('customers', file);
  const result = await transactOnce(context, member, { key, request }, async (transaction) => {
    await takeTurn(transaction, 'customer import', member.businessId);
    await holdPrograms(transaction, member);
    const program = await chooseProgram(transaction, member, file.programId);
    const plan = await planCustomers(transaction, member, people, program);
    const now = context.clock();
    const saved = await saveCustomerPlan({ transaction, member, now }, plan, program);
    if (saved.created.length + saved.updated.length > 0)
      await recordActivity(transaction, member, { action: 'customers_imported', subject: '', at: now });
    return resultOf(saved, program);
  });
  if (result.created >= largeImport) await refreshStatistics(context.database);
  return result;
}
