import { importLimits, type Program, type SkippedRow } from '@mohur/contract';
import { sql } from 'kysely';
import type { Database } from '../../../database/connection';
import { anyOf } from '../../../database/expressions';
import type { Member } from '../../../support/access';
import { fieldRefusal, Refusal } from '../../../support/refusal';
import { fillCard } from '../../stamps/add';
import { keyOf } from '../cells';
import { inBatches } from '../pacing';
import type { Person } from './people';

export interface CustomerPlan {
  created: Person[];
  updated: Person[];
  unchanged: number;
  skipped: SkippedRow[];
  renamed: { id: string; person: Person }[];
  /** Those who get a card, opening stamps or both. */
  enrolled: Person[];
}

interface HeldCard {
  programId: string;
  stamps: number;
  openingStamps: number | null;
  wasStamped: boolean;
}

const heldCards = sql<HeldCard[]>`(
  select coalesce(json_agg(json_build_object(
    'programId', program_id, 'stamps', stamps, 'wasStamped', last_stamp_at is not null,
    'openingStamps', (select count from opening_stamps where card_id = cards.id)
  )), '[]')
  from cards where customer_id = customers.id
)`;

async function findKnown(database: Database, member: Member, people: Person[]) {
  const customers = await database
    .selectFrom('customers')
    .select(['id', 'phone', 'displayName', 'externalId', heldCards.as('cards')])
    .where('businessId', '=', member.businessId)
    .where('phone', '=', anyOf(people.map(({ phone }) => phone)))
    .execute();
  return new Map(customers.map((customer) => [customer.phone, customer]));
}

interface KnownCustomer {
  id: string;
  displayName: string;
  externalId: string | null;
  cards: HeldCard[];
}

/** Stamps slipped in under a card's history would leave its last stamp with no state to be undone to. */
const isInUse = (card: HeldCard) => card.wasStamped || card.stamps > 0 || card.openingStamps !== null;

function judgeCard({ stamps, exportedId }: Person, known: KnownCustomer, program?: Program) {
  // A row of our own export tells of a card that they have already, in whichever programme.
  const isOurExport = exportedId === known.id;
  const cards = known.cards.filter((card) => isOurExport || card.programId === program?.id);

  if (stamps === 0) return program && cards.length === 0 && !isOurExport ? 'enrol' : 'leave';
  if (cards.some((card) => card.openingStamps === stamps || card.stamps === stamps)) return 'leave';
  return cards.some(isInUse) ? 'inUse' : 'enrol';
}

function planNewcomer(plan: CustomerPlan, person: Person, program?: Program) {
  plan.created.push(person);
  if (program || person.stamps > 0) plan.enrolled.push(person);
}

function planKnown(plan: CustomerPlan, person: Person, known: KnownCustomer, program?: Program) {
  const card = judgeCard(person, known, program);
  if (card === 'inUse') {
    plan.skipped.push({ row: person.row, reason: 'card_in_use' });
    return;
  }
  // Someone who has the customer app chooses their own name.
  const isRenamed = known.externalId === null && keyOf(known.displayName) !== keyOf(person.name);
  if (isRenamed) plan.renamed.push({ id: known.id, person });
  if (card === 'enrol') plan.enrolled.push(person);
  if (isRenamed || card === 'enrol') plan.updated.push(person);
  else plan.unchanged += 1;
}

export function countOpeningStamps(people: Person[], program?: Program) {
  const totals = { openingStamps: 0, rewards: 0 };
  if (!program) return totals;
  for (const { stamps } of people) {
    totals.openingStamps += stamps;
    totals.rewards += fillCard(stamps, program.stampsRequired).rewardsDue;
  }
  return totals;
}

export async function planCustomers(database: Database, member: Member, people: Person[], program?: Program) {
  const plan: CustomerPlan = {
    created: [],
    updated: [],
    unchanged: 0,
    skipped: [],
    renamed: [],
    enrolled: [],
  };
  for (const batch of inBatches(people)) {
    const knownByPhone = await findKnown(database, member, batch);
    for (const person of batch) {
      const known = knownByPhone.get(person.phone);
      if (known) planKnown(plan, person, known, program);
      else planNewcomer(plan, person, program);
    }
  }

  if (!program && plan.enrolled.length > 0) throw fieldRefusal('programId', 'import_needs_program');
  if (countOpeningStamps(plan.enrolled, program).rewards > importLimits.rewards)
    throw new Refusal('import_too_many_rewards');
  return plan;
}

/** The plan as it turned out, when these people's cards were stamped at the counter while it was saved. */
export function withoutOvertaken(plan: CustomerPlan, overtaken: Person[]): CustomerPlan {
  const wasSaved = (person: Person) => !overtaken.includes(person);
  return {
    ...plan,
    created: plan.created.filter(wasSaved),
    updated: plan.updated.filter(wasSaved),
    enrolled: plan.enrolled.filter(wasSaved),
    skipped: [...plan.skipped, ...overtaken.map(({ row }): SkippedRow => ({ row, reason: 'card_in_use' }))],
  };
}
