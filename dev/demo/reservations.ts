import {
  labelKeyOf,
  searchTextOf,
  type Instant,
  type ReservationStatus,
  type ResourceFields,
  type ResourceType,
} from '@mohur/contract';
import type { Insertable } from 'kysely';
import type { Tables } from '../../apps/api/src/database/tables';
import { resourceColumns } from '../../apps/api/src/services/resources/save';
import { addTime, type Span } from '../../apps/api/src/support/time';
import { createChance, type Chance } from './chance';
import { inventName, inventPhone } from './people';
import { bakuTime, daysOfHistory, insertAll, type Stage } from './stage';

type ReservationRow = Insertable<Tables['reservations']>;
type Guest = Pick<ReservationRow, 'customerId' | 'guestName' | 'guestPhone'>;

const daysAhead = 28;
const requestsPerBranch = 3;

const tables = (...capacities: number[]) =>
  capacities.map((capacity, index): ResourceFields => ({ type: 'table', label: `M${index + 1}`, capacity }));

const oldCityResources: ResourceFields[] = [
  ...tables(2, 2, 4, 4, 6),
  { type: 'table', label: 'Terras', capacity: 10 },
  { type: 'room', label: '201', capacity: 2 },
  { type: 'room', label: '202', capacity: 2 },
  { type: 'room', label: '203', capacity: 4 },
  { type: 'service', label: 'Qəhvə dadımı', capacity: 8 },
];

const sittingHours = { table: [10, 12, 15, 17, 19], service: [11, 16] };

const notes: Record<ResourceType, string[]> = {
  table: [
    'Pəncərə kənarı olsun',
    'Ad günüdür, tort gətirəcəklər',
    'Uşaq oturacağı lazımdır',
    'Qoza allergiyası var',
  ],
  room: ['Gec gələcək', 'Hava limanından transfer lazımdır', 'Səhər yeməyi otağa'],
  service: ['İngilis dilində', 'Kofeinsiz seçim də olsun'],
};

/** The book thins out with distance. `daysAgo` is negative for days to come. */
const bookedPercent = (daysAgo: number) => (daysAgo > 0 ? 22 : Math.max(48 + daysAgo * 4, 6));

function inventSittings(now: Instant, chance: Chance, type: 'table' | 'service'): Span[] {
  const sittings: Span[] = [];
  for (let daysAgo = daysOfHistory; daysAgo >= -daysAhead; daysAgo--) {
    for (const hour of sittingHours[type]) {
      if (!chance.happens(bookedPercent(daysAgo))) continue;
      const from = bakuTime(now, daysAgo, hour, chance.pick([0, 30]));
      sittings.push({ from, until: addTime(from, { minutes: hour >= 19 ? 120 : 90 }) });
    }
  }
  return sittings;
}

function inventStays(now: Instant, chance: Chance): Span[] {
  const stays: Span[] = [];
  let arrival = daysOfHistory;
  while (arrival > -daysAhead) {
    const departure = arrival - chance.between(1, 4);
    stays.push({ from: bakuTime(now, arrival, 14), until: bakuTime(now, departure, 12) });
    arrival = departure - chance.between(0, departure > -5 ? 2 : 7);
  }
  return stays;
}

function inventStatus(now: Instant, chance: Chance, { from, until }: Span): ReservationStatus {
  if (chance.happens(7)) return chance.pick(['cancelled', 'cancelled', 'declined']);
  if (from > now) return 'confirmed';
  if (until > now) return 'checked_in';
  return chance.happens(6) ? 'no_show' : 'completed';
}

function inventGuest(chance: Chance, customers: Guest[]): Guest {
  if (chance.happens(55)) return chance.pick(customers);
  return {
    customerId: null,
    guestName: inventName(chance),
    guestPhone: inventPhone(chance, chance.between(5000, 8999)),
  };
}

function inventReservations(
  { now, businessId }: Stage,
  chance: Chance,
  customers: Guest[],
  { branchId, type, label, capacity }: ResourceFields & { branchId: string },
): ReservationRow[] {
  const spans = type === 'room' ? inventStays(now, chance) : inventSittings(now, chance, type);
  return spans.map((span) => {
    const guest = inventGuest(chance, customers);
    return {
      ...guest,
      businessId,
      branchId,
      source: guest.customerId ? 'online' : 'onsite',
      searchText: searchTextOf(guest.guestName, guest.guestPhone),
      resourceType: type,
      resourceLabel: label,
      labelKey: labelKeyOf(label),
      partySize: chance.between(Math.floor(capacity / 2) + 1, capacity),
      startAt: span.from,
      endAt: span.until,
      status: inventStatus(now, chance, span),
      note: chance.happens(20) ? chance.pick(notes[type]) : null,
      createdAt: addTime(span.from < now ? span.from : now, { hours: -chance.between(2, 96) }),
    };
  });
}

function leaveSomeWaiting(now: Instant, chance: Chance, reservations: ReservationRow[]) {
  const soonestFirst = [...reservations].sort((one, other) => one.startAt.localeCompare(other.startAt));
  for (let days = 0; days < requestsPerBranch; days++) {
    const earliest = addTime(now, { days: days * 2, hours: 3 });
    const request = soonestFirst.find(
      ({ source, status, startAt }) => source === 'online' && status === 'confirmed' && startAt > earliest,
    );
    if (request)
      Object.assign(request, {
        status: 'requested',
        createdAt: addTime(now, { minutes: -chance.between(3, 90) }),
      });
  }
}

export async function seedReservations(stage: Stage): Promise<void> {
  const { database, businessId, now } = stage;
  const [oldCity, seaside, uptown] = stage.branches;
  const chance = createChance(7);
  const customers = await database
    .selectFrom('customers')
    .select(['id as customerId', 'displayName as guestName', 'phone as guestPhone'])
    .where('businessId', '=', businessId)
    .where('externalId', 'is not', null)
    .orderBy('phone')
    .execute();

  for (const [{ id: branchId }, fields] of [
    [oldCity, oldCityResources],
    [seaside, tables(2, 4, 4, 6, 8)],
    [uptown, tables(2, 4, 6)],
  ] as const) {
    const resources = fields.map((each) => ({ ...resourceColumns(each), businessId, branchId }));
    const reservations = resources.flatMap((resource) =>
      inventReservations(stage, chance, customers, resource),
    );
    leaveSomeWaiting(now, chance, reservations);
    await insertAll(database, 'resources', resources);
    await insertAll(database, 'reservations', reservations);
  }
}
