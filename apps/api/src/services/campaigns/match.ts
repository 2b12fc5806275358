import {
  appliedCampaignSchema,
  type AppliedCampaign,
  type BranchSummary,
  type Campaign,
  type CampaignType,
  type CurrentDiscount,
  type DiscountQuery,
  type Instant,
} from '@mohur/contract';
import { sql } from 'kysely';
import type { Context } from '../../context';
import type { Database } from '../../database/connection';
import { requireBranch, type Actor } from '../../support/access';
import { isOpenAt } from '../../support/opening-hours';
import { requireCustomer } from '../customers/read';
import { isInAudience, type CampaignAudience } from './audience';
import { campaignBeginning, campaignBranchIds, campaignGroup, isActiveAt, isAtAnyOf } from './read';

/** Where and when someone is being served. */
interface Occasion {
  branch: BranchSummary;
  now: Instant;
}

type Candidate = AppliedCampaign & CampaignAudience & Pick<Campaign, 'weekdays' | 'hours'>;

/**
 * The branch's active campaigns of these types, best first, as one column. A card's own query selects
 * it, so a stamp makes another round trip only while a campaign for a group is on.
 */
export function selectCandidates(actor: Actor, types: readonly CampaignType[], { branch, now }: Occasion) {
  return sql<Candidate[]>`to_json(array(
    select json_build_object(
      'id', id, 'type', type, 'status', 'active', 'title', title, 'body', body,
      'multiplier', multiplier, 'percentOff', percent_off, 'weekdays', weekdays, 'hours', hours,
      'branchIds', ${campaignBranchIds}, 'group', ${campaignGroup},
      'beginsAt', ${campaignBeginning}, 'startersListed', starters_listed
    )
    from campaigns
    where business_id = ${actor.businessId} and ${isActiveAt(now)} and ${isAtAnyOf([branch.id])}
      and type = any(${types}) and (type = 'offer' or coalesce(multiplier, percent_off) is not null)
    order by type, coalesce(multiplier, percent_off) desc, group_id is null, end_at, id
  ))`.as('candidates');
}

const allDay = { open: '00:00', close: '00:00' };

function isWithinHours({ weekdays, hours }: Candidate, { branch, now }: Occasion) {
  const periods = weekdays.map((day) => ({ day, ...(hours ?? allDay) }));
  return isOpenAt(periods, now, branch.timezone);
}

async function keepOpenTo(
  database: Database,
  campaigns: Candidate[],
  customerId: string | null,
  now: Instant,
) {
  const forEveryone = campaigns.filter((campaign) => !campaign.group);
  if (!customerId || forEveryone.length === campaigns.length) return forEveryone;

  const tests = campaigns.map((campaign) => (campaign.group ? isInAudience(campaign, now) : sql`true`));
  const { isOpen } = await database
    .selectFrom('customers')
    .select(sql<boolean[]>`array[${sql.join(tests)}]`.as('isOpen'))
    .where('id', '=', customerId)
    .executeTakeFirstOrThrow();
  return campaigns.filter((_, position) => isOpen[position]);
}

/** Campaigns never stack: of those that match, only the best of each type applies. */
export async function chooseBest(
  database: Database,
  candidates: Candidate[],
  customerId: string | null,
  occasion: Occasion,
): Promise<AppliedCampaign[]> {
  const onNow = candidates.filter((campaign) => isWithinHours(campaign, occasion));
  const matching = await keepOpenTo(database, onNow, customerId, occasion.now);
  return matching
    .filter((campaign) => campaign === matching.find(({ type }) => type === campaign.type))
    .map((campaign) => appliedCampaignSchema.parse(campaign));
}

export async function findDiscount(
  database: Database,
  actor: Actor,
  customerId: string | null,
  occasion: Occasion,
): Promise<AppliedCampaign | null> {
  const { candidates } = await database
    .selectNoFrom(selectCandidates(actor, ['discount'], occasion))
    .executeTakeFirstOrThrow();
  const [discount] = await chooseBest(database, candidates, customerId, occasion);
  return discount ?? null;
}

/** What an order would get, for the basket's running total. */
export async function readCurrentDiscount(
  { database, clock }: Context,
  actor: Actor,
  { branchId, customerId, placedAt }: DiscountQuery,
): Promise<CurrentDiscount> {
  const branch = requireBranch(actor, branchId);
  if (customerId) await requireCustomer(database, actor, customerId);
  return {
    campaign: await findDiscount(database, actor, customerId ?? null, { branch, now: placedAt ?? clock() }),
  };
}
