import type { BranchSummary } from '@mohur/contract';
import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import { prepare, type Given } from '../../database/prepared';
import type { Actor, Member } from '../../support/access';
import { notFound } from '../../support/refusal';
import { staffBranchIds } from '../staff/read';

const business = sql<Actor['business']>`json_build_object(
  'active', businesses.active, 'country', businesses.country,
  'currency', businesses.currency, 'defaultLanguage', businesses.default_language
)`.as('business');

const allBranches = sql<BranchSummary[]>`(
  select coalesce(json_agg(branch), '[]') from (
    select id, name, timezone, active from branches where business_id = businesses.id order by created_at, name
  ) branch
)`.as('allBranches');

const memberOfSession = prepare((database, { sessionId }: Given<{ sessionId: string }>) =>
  database
    .selectFrom('sessions')
    .innerJoin('staff', 'staff.id', 'sessions.staffId')
    .innerJoin('businesses', 'businesses.id', 'staff.businessId')
    .select(['sessions.id as sessionId', 'sessions.staffId', 'staff.businessId', 'staff.role'])
    .select([business, allBranches, staffBranchIds])
    .where('sessions.id', '=', sessionId)
    .where('staff.status', '=', 'active'),
);

/** Read on every request, so that a revocation or a sign-out bites at once. */
export async function findMember(database: Database, sessionId: string): Promise<Member | undefined> {
  const [member] = await memberOfSession.all(database, { sessionId });
  return member;
}

export async function readPlatformActor(database: Database, businessId: string): Promise<Actor> {
  const found = await database
    .selectFrom('businesses')
    .select([business, allBranches])
    .where('id', '=', businessId)
    .executeTakeFirstOrThrow(notFound);
  return {
    ...found,
    businessId,
    staffId: null,
    role: 'platform',
    branchIds: found.allBranches.map((branch) => branch.id),
  };
}
