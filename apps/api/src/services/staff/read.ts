import type { StaffMember } from '@mohur/contract';
import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import type { Actor } from '../../support/access';
import { notFound } from '../../support/refusal';

/** An owner has every branch, including those added later. */
export const staffBranchIds = sql<string[]>`case when staff.role = 'owner'
  then array(select id from branches where business_id = staff.business_id)
  else array(select branch_id from staff_branches where staff_id = staff.id)
end`.as('branchIds');

export function readStaffMember(database: Database, actor: Actor, staffId: string): Promise<StaffMember> {
  return database
    .selectFrom('staff')
    .select(['id', 'businessId', 'email', 'displayName', 'role', 'status', staffBranchIds])
    .where('businessId', '=', actor.businessId)
    .where('id', '=', staffId)
    .executeTakeFirstOrThrow(notFound);
}
