import type { Instant, Page, StaffMember, TeamMember, TeamQuery } from '@mohur/contract';
import { sql } from 'kysely';
import type { Context } from '../../context';
import type { Database } from '../../database/connection';
import type { Actor } from '../../support/access';
import { newestFirst, readPage } from '../../support/paging';
import { notFound } from '../../support/refusal';

/** An owner has every branch, including those added later. */
export const staffBranchIds = sql<string[]>`to_json(case when staff.role = 'owner'
  then array(select id from branches where business_id = staff.business_id)
  else array(select branch_id from staff_branches where staff_id = staff.id)
end)`.as('branchIds');

const invitationExpired = (now: Instant) =>
  sql<boolean>`exists (select from invitations where staff_id = staff.id and expires_at <= ${now})`.as(
    'invitationExpired',
  );

function selectStaff(database: Database, actor: Actor) {
  return database
    .selectFrom('staff')
    .select(['id', 'businessId', 'email', 'displayName', 'role', 'status', staffBranchIds])
    .where('businessId', '=', actor.businessId)
    .where('deletedAt', 'is', null);
}

export function readStaffMember(database: Database, actor: Actor, staffId: string): Promise<StaffMember> {
  return selectStaff(database, actor).where('id', '=', staffId).executeTakeFirstOrThrow(notFound);
}

export function readTeamMember(
  database: Database,
  actor: Actor,
  staffId: string,
  now: Instant,
): Promise<TeamMember> {
  return selectStaff(database, actor)
    .select(invitationExpired(now))
    .where('id', '=', staffId)
    .executeTakeFirstOrThrow(notFound);
}

export function listTeam(context: Context, actor: Actor, query: TeamQuery): Promise<Page<TeamMember>> {
  let team = selectStaff(context.database, actor).select(invitationExpired(context.clock()));
  if (query.status) team = team.where('status', '=', query.status);
  return readPage(team, query, newestFirst('staff.createdAt'));
}
