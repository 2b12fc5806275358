import type { GroupRule, Instant } from '@mohur/contract';
import type { Database } from '../../database/connection';
import { prepare, type Given } from '../../database/prepared';
import { isPickedDuring, matchesDuring, type Run } from './audience';
import type { CampaignRow } from './read';

export type CampaignAudience = Run & Pick<CampaignRow, 'group'>;

const findPicked = prepare((database, given: Given<Run & { customerId: string; groupId: string }>) =>
  database
    .selectFrom('customers')
    .select('id')
    .where('id', '=', given.customerId)
    .where(isPickedDuring(given, given.groupId)),
);

const findMatching = prepare(
  (database, given: Given<Run & GroupRule & { customerId: string; now: Instant }>) =>
    database
      .selectFrom('cards')
      .select('customerId')
      .where('customerId', '=', given.customerId)
      .groupBy('customerId')
      .having(matchesDuring(given, given, given.now)),
);

/** `isInAudience` for one customer at the counter, and a campaign that is running there. */
export async function isOpenTo(
  database: Database,
  { id, beginsAt, startersListed, branchIds, group }: CampaignAudience,
  customerId: string | null,
  now: Instant,
): Promise<boolean> {
  if (!group) return true;
  if (!customerId) return false;
  const run = { id, beginsAt, startersListed, branchIds };
  if (!group.rule) return findPicked.any(database, { customerId, groupId: group.id, ...run });

  const { branchId = null, minStamps = null, inactiveDays = null } = group.rule;
  return findMatching.any(database, { customerId, now, branchId, minStamps, inactiveDays, ...run });
}
