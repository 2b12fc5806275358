import { randomUUID } from 'node:crypto';
import type { GroupRule } from '@mohur/contract';
import { sql, type Insertable, type Selectable } from 'kysely';
import type { Tables } from '../../apps/api/src/database/tables';
import { hasWallet } from '../../apps/api/src/services/groups/members';
import { matchedRuleAt } from '../../apps/api/src/services/groups/rule';
import { campaignCovers } from './campaign-covers';
import { addPicture } from './pictures';
import { bakuTime, demoTimezone, insertAll, type DemoBranch, type Stage } from './stage';

type StoredCampaign = Selectable<Tables['campaigns']>;

interface Plan extends Omit<
  Insertable<Tables['campaigns']>,
  'businessId' | 'startAt' | 'endAt' | 'createdAt'
> {
  /** Days from today. */
  runs: [from: number, until: number];
  cover?: string;
  branches?: DemoBranch[];
}

const absent = { inactiveDays: 30 };
const regulars = { minStamps: 10 };
const localTime = sql`(created_at at time zone ${demoTimezone})`;

async function addGroup({ database, businessId, now }: Stage, name: string, rule: GroupRule | null) {
  const id = randomUUID();
  await insertAll(database, 'customerGroups', [
    { id, businessId, name, rule, createdAt: bakuTime(now, 60, 11) },
  ]);
  return id;
}

async function addPickedGroup(stage: Stage, name: string) {
  const groupId = await addGroup(stage, name, null);
  await sql`
    insert into group_picks (business_id, group_id, customer_id)
    select business_id, ${groupId}, id from customers where business_id = ${stage.businessId} order by phone limit 7
  `.execute(stage.database);
}

async function addCampaign(
  stage: Stage,
  { runs: [from, until], cover, branches = stage.branches, ...fields }: Plan,
) {
  const { database, businessId, now } = stage;
  const createdAt = bakuTime(now, from < 0 ? 1 - from : 14, 16);
  const campaign = await database
    .insertInto('campaigns')
    .values({
      businessId,
      createdAt,
      publishedAt: createdAt,
      startAt: bakuTime(now, -from, 8),
      endAt: bakuTime(now, -until, 22),
      coverImageId: cover && (await addPicture(stage, cover)),
      ...fields,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  await insertAll(
    database,
    'campaignBranches',
    branches.map((branch) => ({ businessId, campaignId: campaign.id, branchId: branch.id })),
  );
  return campaign;
}

/** About one token in twenty turns out to be dead. */
async function pushAtStart({ database, businessId }: Stage, campaign: StoredCampaign, rule: GroupRule) {
  const { id: campaignId, title, body, startAt } = campaign;
  await database.updateTable('campaigns').set({ pushSentAt: startAt }).where('id', '=', campaignId).execute();
  await insertAll(database, 'pushes', [{ campaignId, businessId, title, body, expiresAt: startAt }]);
  await sql`
    insert into push_deliveries (business_id, campaign_id, customer_id, language, status, settled_at)
    select business_id, ${campaignId}, id, case when language = 'en' then 'en' else 'az' end,
      case when row_number() over (order by phone) % 20 = 0 then 'failed' else 'sent' end, ${startAt}
    from customers where business_id = ${businessId} and push_token is not null
      and ${hasWallet({ businessId }, matchedRuleAt(rule, startAt))}
  `.execute(database);
}

const isDuring = ({ id, startAt, endAt, weekdays }: StoredCampaign) => sql`
  branch_id in (select branch_id from campaign_branches where campaign_id = ${id})
  and created_at between ${startAt} and ${endAt} and extract(isodow from ${localTime}) = any(${weekdays})
`;

/** Gives the campaign the credit for double stamps that the history already holds, so no card changes. */
async function creditBonus({ database }: Stage, campaign: StoredCampaign) {
  await sql`
    update stamps set campaign_id = ${campaign.id}, bonus_count = 1
    where count = 2 and ${isDuring(campaign)}
  `.execute(database);
}

async function applyDiscount({ database }: Stage, campaign: StoredCampaign) {
  const discount = sql`round(total * ${campaign.percentOff} / 100.0)`;
  await sql`
    update orders
    set campaign_id = ${campaign.id}, percent_off = ${campaign.percentOff}, discount = ${discount}, total = total - ${discount}
    where ${isDuring(campaign)}
      and ${localTime}::time >= ${campaign.hours?.open} and ${localTime}::time < ${campaign.hours?.close}
  `.execute(database);
}

async function seedRunning(stage: Stage) {
  const winBack = await addCampaign(stage, {
    type: 'offer',
    title: { az: 'Paxlava bizdən', en: 'The pakhlava is on us' },
    body: {
      az: 'Çoxdandır görüşmürük. Növbəti qəhvənizin yanında bir paxlava hədiyyədir.',
      en: "It's been a while. Your next coffee comes with a free piece of pakhlava.",
    },
    groupId: await addGroup(stage, 'Çoxdan gəlməyənlər', absent),
    cover: campaignCovers.pakhlava,
    runs: [-9, 12],
  });
  await pushAtStart(stage, winBack, absent);

  const happyHour = await addCampaign(stage, {
    type: 'discount',
    percentOff: 20,
    title: { az: 'Günorta fasiləsi', en: 'The afternoon break' },
    body: {
      az: 'İş günləri 15:00–17:00 arası bütün sifarişlərə 20% endirim.',
      en: '20% off every order on weekdays from 15:00 to 17:00.',
    },
    weekdays: [1, 2, 3, 4, 5],
    hours: { open: '15:00', close: '17:00' },
    cover: campaignCovers.afternoon,
    runs: [-12, 18],
    branches: stage.branches.slice(0, 2),
  });
  await applyDiscount(stage, happyHour);
}

async function seedEnded(stage: Stage) {
  const tuesdays = await addCampaign(stage, {
    type: 'bonus',
    multiplier: 2,
    title: { az: 'Çərşənbə axşamı ikiqat', en: 'Tuesdays count twice' },
    body: {
      az: 'Çərşənbə axşamı gəlin, bir möhür əvəzinə ikisini qazanın.',
      en: 'Drop in on a Tuesday and get two stamps for one.',
    },
    weekdays: [2],
    cover: campaignCovers.twoCups,
    runs: [-50, -20],
  });
  await pushAtStart(stage, tuesdays, {});
  await creditBonus(stage, tuesdays);
}

async function seedUpcoming(stage: Stage) {
  await addCampaign(stage, {
    type: 'bonus',
    multiplier: 3,
    title: { az: 'Dostlara üçqat möhür', en: 'Triple stamps for old friends' },
    body: {
      az: 'Həmişə bizimlə olduğunuz üçün üç gün ərzində hər möhür üç sayılır.',
      en: 'To thank you for always coming back, every stamp counts as three for three days.',
    },
    groupId: await addGroup(stage, 'Daimi müştərilər', regulars),
    runs: [5, 7],
  });
  await addCampaign(stage, {
    type: 'offer',
    title: { az: 'Lənkəran çayının dadımı', en: 'A taste of Lankaran tea' },
    body: {
      az: 'Kartınızı göstərin, yeni məhsuldan bir armudu çay bizdən olsun.',
      en: 'Show your card for a free glass from the new harvest.',
    },
    cover: campaignCovers.armudu,
    publishedAt: null,
    runs: [10, 17],
    branches: stage.branches.slice(0, 1),
  });
}

export async function seedCampaigns(stage: Stage) {
  await addPickedGroup(stage, 'Qonşu ofislər');
  await addGroup(stage, 'Sahilin qonaqları', { branchId: stage.branches[1].id, minStamps: 3 });
  await seedRunning(stage);
  await seedEnded(stage);
  await seedUpcoming(stage);
}
