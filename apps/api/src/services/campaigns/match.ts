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
import { prepare, type Given } from '../../database/prepared';
import { requireBranch, type Actor } from '../../support/access';
import { isOpenAt } from '../../support/opening-hours';
import { requireCustomer } from '../customers/read';
import { isOpenTo, type CampaignAudience } from './eligibility';
import { campaignBeginning, campaignBranchIds, campaignGroup, isActiveAt, isAtAnyOf } from './read';

/** Where and when someone is being served. */
interface Occasion {
  branch: BranchSummary;
  now: Instant;
}

/** The same, as a statement takes it. */
export interface OccasionValues {
  businessId: string;
  branchId: string;
  now: Instant;
}

type Candidate = AppliedCampaign & CampaignAudience & Pick<Campaign, 'weekdays' | 'hours'>;

/**
 * The branch's active campaigns of these types, best first, as one column. A card's own query selects
 * it, so a stamp makes another round trip only while a campaign for a group is on.
 */
export function selectCandidates(
  types: readonly CampaignType[],
  { businessId, branchId, now }: Given<OccasionValues>,
) {
  return sql<Candidate[]>`to_json(array(
    select json_build_object(
      'id', id, 'type', type, 'title', title, 'body', body,
      'multiplier', multiplier, 'percentOff', percent_off, 'weekdays', weekdays, 'hours', hours,
      'branchIds', ${campaignBranchIds}, 'group', ${campaignGroup},
      'beginsAt', ${campaignBeginning}, 'startersListed', starters_listed
    )
    from campaigns
    where business_id = ${businessId} and ${isActiveAt(now)} and ${isAtAnyOf(sql`array[${branchId}::uuid]`)}
      and type = any(${types}) and (type = 'offer' or coalesce(multiplier, percent_off) is not null)
    order by type, coalesce(multiplier, percent_off) desc, group_id is null, end_at, id
  ))`.as('candidates');
}

const allDay = { open: '00:00', close: '00:00' };

function isWithinHours({ weekdays, hours }: Candidate, { branch, now }: Occasion) {
  const periods = weekdays.map((day) => ({ day, ...(hours ?? allDay) }));
  return isOpenAt(periods, now, branch.timezone);
}

/** Campaigns never stack: of those that match, only the best of each type applies. */
export async function chooseBest(
  database: Database,
  candidates: Candidate[],
  customerId: string | null,
  occasion: Occasion,
): Promise<AppliedCampaign[]> {
  const best: AppliedCampaign[] = [];
  for (const campaign of candidates) {
    const isBeaten = best.some(({ type }) => type === campaign.type);
    if (isBeaten || !isWithinHours(campaign, occasion)) continue;
    if (await isOpenTo(database, campaign, customerId, occasion.now))
      best.push(appliedCampaignSchema.parse(campaign));
  }
  return best;
}

const readDiscounts = prepare((database, given: Given<OccasionValues>) =>
  database.selectNoFrom(selectCandidates(['discount'], given)),
);

export async function findDiscount(
  database: Database,
  { businessId }: Actor,
  customerId: string | null,
  occasion: Occasion,
): Promise<AppliedCampaign | null> {
  const { branch, now } = occasion;
  const { candidates } = await readDiscounts.one(database, { businessId, branchId: branch.id, now });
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
