import type { ActivityEntry, Page, PageQuery } from '@mohur/contract';
import { sql } from 'kysely';
import type { Context } from '../../context';
import type { Actor } from '../../support/access';
import { newestFirst, readPage } from '../../support/paging';

// Someone who hasn't accepted their invitation has no name yet.
const subject = sql<string>`coalesce(nullif(colleague.display_name, ''), colleague.email, activity.subject)`;

export function listActivity(context: Context, actor: Actor, query: PageQuery): Promise<Page<ActivityEntry>> {
  const entries = context.database
    .selectFrom('activity')
    .innerJoin('staff', 'staff.id', 'activity.staffId')
    .leftJoin('staff as colleague', (join) =>
      join.onRef('colleague.id', '=', 'activity.subjectStaffId').on('colleague.deletedAt', 'is', null),
    )
    .select(['activity.id', 'activity.action', 'activity.staffId', 'activity.changes', 'activity.createdAt'])
    .select(['staff.displayName as staffName', subject.as('subject')])
    .where('activity.businessId', '=', actor.businessId);
  return readPage(entries, query, newestFirst('activity.createdAt'));
}
