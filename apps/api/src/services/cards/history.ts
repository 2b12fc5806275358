import { text, type CardEvent, type Instant, type Page, type PageQuery } from '@mohur/contract';
import { sql } from 'kysely';
import type { Context } from '../../context';
import type { Member } from '../../support/access';
import { mapPage, newestFirst, readPage, type Ordering } from '../../support/paging';
import { wallTimeAt } from '../../support/time';
import { readCard } from './read';
import { mayUndo } from './undo-rules';

type EventRow = Pick<CardEvent, 'id' | 'kind' | 'subjectId' | 'at' | 'count' | 'rewardText' | 'undone'> & {
  branchId: string | null;
  staffId: string | null;
  reversible: boolean;
};

// The digit that starts each id orders events of one instant: a stamp comes before the reward it earned.
const eventsOf = (cardId: string) => sql<EventRow>`(
  select '1' || id as id, 'joined' as kind, id as subject_id, created_at as at, joined_branch_id as branch_id,
    joined_by_staff_id as staff_id, null::integer as count, null as reward_text, false as undone, false as reversible
  from cards where id = ${cardId}
  union all
  select '2' || card_id, 'opening', card_id, created_at, null, staff_id, count, null, false, false
  from opening_stamps where card_id = ${cardId}
  union all
  select '2' || id, 'stamp', id, created_at, branch_id, staff_id, count, null, undone_at is not null,
    undone_at is null and created_at = (select last_stamp_at from cards where id = ${cardId})
  from stamps where card_id = ${cardId}
  union all
  select '3' || id, 'reward', id, issued_at, (select branch_id from stamps where id = stamp_id), null, null,
    reward_text, false, false
  from rewards where card_id = ${cardId}
  union all
  select '4' || id, 'redemption', id, used_at, used_branch_id, used_by_staff_id, null, reward_text, false, true
  from rewards where card_id = ${cardId} and used_at is not null
  union all
  select '4' || id, 'redemption', id, used_at, branch_id, staff_id, null, reward_text, true, false
  from undone_redemptions where card_id = ${cardId}
)`;

const latestFirst: Ordering = {
  ...newestFirst('events.at'),
  tieBreaker: { column: 'events.id', holds: text(40) },
};

function presentEvent(
  member: Member,
  event: EventRow & Pick<CardEvent, 'staffName' | 'bonusCount' | 'campaignTitle'>,
  now: Instant,
): CardEvent {
  const branch = member.allBranches.find(({ id }) => id === event.branchId);
  const isOwn = branch !== undefined && member.branchIds.includes(branch.id);
  return {
    ...event,
    localAt: branch ? wallTimeAt(event.at, branch.timezone) : null,
    branchName: isOwn ? branch.name : null,
    staffName: isOwn ? event.staffName : null,
    campaignTitle: isOwn ? event.campaignTitle : null,
    atAnotherBranch: branch !== undefined && !isOwn,
    canUndo: isOwn && event.reversible && mayUndo(member, event, now),
  };
}

export async function listCardHistory(
  context: Context,
  member: Member,
  cardId: string,
  query: PageQuery,
): Promise<Page<CardEvent>> {
  const card = await readCard(context, member, cardId);
  const events = context.database
    .selectFrom(eventsOf(card.id).as('events'))
    .leftJoin('staff', 'staff.id', 'events.staffId')
    .leftJoin('stamps', 'stamps.id', 'events.subjectId')
    .leftJoin('campaigns', 'campaigns.id', 'stamps.campaignId')
    .selectAll('events')
    .select(['staff.displayName as staffName', 'stamps.bonusCount', 'campaigns.title as campaignTitle']);
  const page = await readPage(events, query, latestFirst);
  return mapPage(page, (event) => presentEvent(member, event, context.clock()));
}
