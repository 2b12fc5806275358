import { cardTokenLength, searchTextOf, type Instant, type Program } from '@mohur/contract';
import { sql } from 'kysely';
import type { Database } from '../../../database/connection';
import { toJson } from '../../../database/expressions';
import type { Member } from '../../../support/access';
import { randomCode } from '../../../support/secrets';
import { earningBranch, rewardExpiry } from '../../rewards/issue';
import { fillCard } from '../../stamps/add';
import { inBatches, paced } from '../pacing';
import type { Person } from './people';
import { withoutOvertaken, type CustomerPlan } from './plan';

interface Saving {
  transaction: Database;
  member: Member;
  now: Instant;
}

const customerIdByPhone = (member: Member) =>
  sql`select id from customers where business_id = ${member.businessId} and phone = given.phone`;

async function insertCustomers({ transaction, member, now }: Saving, people: Person[]) {
  const given = [];
  for await (const { name, phone } of paced(people))
    given.push({ name, phone, search: searchTextOf(name, phone) });
  await sql`
    insert into customers (business_id, display_name, phone, language, search_text, imported, created_at)
    select ${member.businessId}, name, phone, ${member.business.defaultLanguage}, search, true, ${now}
    from json_to_recordset(${toJson(given)}) as given (name text, phone text, search text)
    on conflict on constraint customers_phone do nothing
  `.execute(transaction);
}

async function renameCustomers({ transaction }: Saving, renamed: CustomerPlan['renamed']) {
  const given = renamed.map(({ id, person: { name, phone } }) => ({
    id,
    name,
    phone,
    search: searchTextOf(name, phone),
  }));
  // The phone is compared so that someone who was erased meanwhile doesn't get their name back.
  await sql`
    update customers set display_name = given.name, search_text = given.search
    from json_to_recordset(${toJson(given)}) as given (id uuid, name text, phone text, search text)
    where customers.id = given.id and customers.phone = given.phone
  `.execute(transaction);
}

async function openCards({ transaction, member, now }: Saving, people: Person[], program: Program) {
  const given = people.map(({ phone }) => ({ phone, token: randomCode(cardTokenLength) }));
  // The customer is locked before the card, as when joining at the counter, so the two can't deadlock.
  await sql`
    insert into cards (business_id, program_id, customer_id, card_token, last_visit_at, created_at)
    select ${member.businessId}, ${program.id}, customer.id, given.token, ${now}, ${now}
    from json_to_recordset(${toJson(given)}) as given (phone text, token text),
      lateral (${customerIdByPhone(member)} for key share) as customer
    on conflict (customer_id, program_id) do nothing
  `.execute(transaction);
}

/** Returns the people who got none, because their card has been stamped since the plan was made. */
async function giveOpeningStamps({ transaction, member, now }: Saving, people: Person[], program: Program) {
  const given = people.map(({ phone, stamps }) => ({
    phone,
    count: stamps,
    ...fillCard(stamps, program.stampsRequired),
  }));
  const { rows } = await sql<{ phone: string }>`
    with filled as (
      update cards set stamps = given.stamps, stamps_collected = given.count, status = given.status
      from json_to_recordset(${toJson(given)})
        as given (phone text, count integer, stamps integer, status text, "rewardsDue" integer)
      where cards.customer_id = (${customerIdByPhone(member)}) and cards.program_id = ${program.id}
        and cards.last_stamp_at is null
      returning cards.id, cards.customer_id, given.phone, given.count, given."rewardsDue"
    ), recorded as (
      insert into opening_stamps (card_id, business_id, staff_id, count, created_at)
      select id, ${member.businessId}, ${member.staffId}, count, ${now} from filled
    ), rewarded as (
      insert into rewards
        (business_id, program_id, card_id, customer_id, reward_text, stamps_spent, issued_at, expires_at, earned_branch_id)
      select ${member.businessId}, ${program.id}, id, customer_id, ${program.rewardText},
        ${program.stampsRequired}, ${now}, ${rewardExpiry(program, now)}, ${earningBranch(sql.ref('filled.id'))}
      from filled, generate_series(1, "rewardsDue")
    )
    select phone from filled
  `.execute(transaction);
  const served = new Set(rows.map(({ phone }) => phone));
  return people.filter(({ phone }) => !served.has(phone));
}

/** Returns the plan as it turned out. */
export async function saveCustomerPlan(saving: Saving, plan: CustomerPlan, program?: Program) {
  for (const batch of inBatches(plan.created)) await insertCustomers(saving, batch);
  for (const batch of inBatches(plan.renamed)) await renameCustomers(saving, batch);
  if (!program) return plan;
  for (const batch of inBatches(plan.enrolled)) await openCards(saving, batch, program);

  // Cards that the counter can already see come last, so that they are locked only for a moment.
  const known = new Set(plan.updated);
  const stamped = [...plan.created, ...plan.enrolled.filter((person) => known.has(person))];
  const overtaken: Person[] = [];
  for (const batch of inBatches(stamped.filter(({ stamps }) => stamps > 0)))
    overtaken.push(...(await giveOpeningStamps(saving, batch, program)));
  return withoutOvertaken(plan, overtaken);
}
