import { randomUUID } from 'node:crypto';
import { cardTokenLength, searchTextOf, type Instant, type Program } from '@mohur/contract';
import type { Insertable, Selectable } from 'kysely';
import type { Tables } from '../../apps/api/src/database/tables';
import { recountedVisits } from '../../apps/api/src/services/cards/visits';
import { rewardExpiry } from '../../apps/api/src/services/rewards/issue';
import { fillCard } from '../../apps/api/src/services/stamps/add';
import { randomCode } from '../../apps/api/src/support/secrets';
import { createChance, type Chance } from './chance';
import { inventName, inventPhone } from './people';
import { seedPrograms } from './programs';
import { pastTime, daysOfHistory, insertAll, type Stage } from './stage';

const customerCount = 360;
const hoursByFootfall = [
  8, 8, 8, 9, 9, 9, 9, 10, 10, 11, 12, 13, 13, 13, 14, 15, 16, 17, 18, 18, 19, 19, 20, 21,
];
const dailyVisitPercents = [2, 4, 4, 8, 8, 14, 22, 45];

interface Visit {
  at: Instant;
  branchId: string;
  staffId: string;
}

interface CardStory {
  card: Selectable<Tables['cards']>;
  stamps: Insertable<Tables['stamps']>[];
  rewards: Insertable<Tables['rewards']>[];
}

function inventVisits(stage: Stage, chance: Chance): Visit[] {
  const usualBranch = chance.pick([...stage.branches, ...stage.branches.slice(0, 2), stage.branches[0]]);
  const firstDay = chance.between(0, daysOfHistory);
  const lastDay = chance.happens(30) ? chance.between(0, firstDay) : 0;
  const dailyPercent = chance.pick(dailyVisitPercents);

  const visits: Visit[] = [];
  for (let daysAgo = firstDay; daysAgo >= lastDay; daysAgo--) {
    if (daysAgo !== firstDay && !chance.happens(dailyPercent)) continue;
    const branch = chance.happens(85) ? usualBranch : chance.pick(stage.branches);
    const at = pastTime(stage.now, daysAgo, chance.pick(hoursByFootfall), chance.between(0, 59));
    visits.push({ at, branchId: branch.id, staffId: chance.pick(branch.staffIds) });
  }
  return visits.filter((visit) => visit.at < stage.now);
}

function redeemWaitingReward({ rewards }: CardStory, visit: Visit) {
  const reward = rewards.find(({ usedAt, expiresAt }) => !usedAt && (!expiresAt || expiresAt > visit.at));
  if (reward)
    Object.assign(reward, {
      status: 'used',
      usedAt: visit.at,
      usedBranchId: visit.branchId,
      usedByStaffId: visit.staffId,
    });
}

function addStamp(
  { card, stamps, rewards }: CardStory,
  program: Program,
  { at, ...counter }: Visit,
  count: number,
) {
  const { rewardsDue, ...filled } = fillCard(card.stamps + count, program.stampsRequired);
  const { businessId, customerId, programId, id: cardId } = card;
  const id = randomUUID();
  stamps.push({
    ...counter,
    id,
    businessId,
    cardId,
    count,
    stampsBefore: card.stamps,
    stampsAfter: filled.stamps,
    statusBefore: card.status,
    createdAt: at,
  });
  Object.assign(card, filled, { stampsCollected: card.stampsCollected + count });
  if (rewardsDue === 0) return;

  const { rewardText, stampsRequired: stampsSpent } = program;
  rewards.push({
    businessId,
    cardId,
    customerId,
    programId,
    stampId: id,
    rewardText,
    stampsSpent,
    earnedBranchId: counter.branchId,
    issuedAt: at,
    expiresAt: rewardExpiry(program, at),
  });
}

function tellCardStory(chance: Chance, program: Program, customerId: string, visits: Visit[]): CardStory[] {
  const [first] = visits;
  if (!first) return [];
  const card: CardStory['card'] = {
    id: randomUUID(),
    businessId: program.businessId,
    programId: program.id,
    customerId,
    joinedBranchId: first.branchId,
    joinedByStaffId: first.staffId,
    cardToken: randomCode(cardTokenLength),
    stamps: 0,
    stampsCollected: 0,
    servedBranchIds: [],
    status: 'active',
    lastStampAt: null,
    lastVisitAt: first.at,
    createdAt: first.at,
  };
  const story: CardStory = { card, stamps: [], rewards: [] };
  for (const visit of visits) {
    if (chance.happens(35)) redeemWaitingReward(story, visit);
    addStamp(story, program, visit, chance.happens(20) ? 2 : 1);
  }
  return [story];
}

function inventCustomer({ businessId }: Stage, chance: Chance, serial: number, createdAt: Instant) {
  const displayName = inventName(chance);
  const phone = inventPhone(chance, serial);
  const hasApp = chance.happens(70);
  return {
    id: randomUUID(),
    businessId,
    displayName,
    phone,
    language: chance.pick(['az', 'az', 'az', 'en', 'ru']),
    externalId: hasApp ? `demo-${serial}` : null,
    pushToken: hasApp && chance.happens(85) ? `demo-push-${serial}` : null,
    searchText: searchTextOf(displayName, phone),
    createdAt,
  };
}

export async function seedLoyalty(stage: Stage) {
  const chance = createChance(1);
  const { coffee, breakfast } = await seedPrograms(stage);
  const customers: Insertable<Tables['customers']>[] = [];
  const stories: CardStory[] = [];

  for (let serial = 1; serial <= customerCount; serial++) {
    const visits = inventVisits(stage, chance);
    if (!visits[0]) continue;
    const customer = inventCustomer(stage, chance, serial, visits[0].at);
    const breakfasts = visits.filter(
      (visit) => breakfast.branchIds.includes(visit.branchId) && chance.happens(40),
    );
    customers.push(customer);
    stories.push(...tellCardStory(chance, coffee, customer.id, visits));
    if (chance.happens(30)) stories.push(...tellCardStory(chance, breakfast, customer.id, breakfasts));
  }

  await insertAll(stage.database, 'customers', customers);
  await insertAll(
    stage.database,
    'cards',
    stories.map((story) => story.card),
  );
  await insertAll(
    stage.database,
    'stamps',
    stories.flatMap((story) => story.stamps),
  );
  await insertAll(
    stage.database,
    'rewards',
    stories.flatMap((story) => story.rewards),
  );
  await stage.database
    .updateTable('cards')
    .set(recountedVisits)
    .where('businessId', '=', stage.businessId)
    .execute();
}
