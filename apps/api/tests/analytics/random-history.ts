import { randomUUID } from 'node:crypto';
import { orderStatuses, reservationStatuses } from '@mohur/contract';
import fc from 'fast-check';
import { recountedVisits } from '../../src/services/cards/visits';
import { addTime } from '../../src/support/time';
import { server } from '../support';

export const zones = ['Asia/Baku', 'America/New_York', 'Asia/Kathmandu', 'Pacific/Auckland', 'Europe/London'];

const branch = fc.nat({ max: zones.length - 1 });

// In quarters of an hour, half of them near a period's edge, so that many fall on an edge or a midnight.
const quartersADay = 96;
const age = fc.oneof(
  fc.nat({ max: 190 * quartersADay }),
  fc
    .tuple(fc.constantFrom(0, 7, 14, 30, 60, 90, 180), fc.integer({ min: -5, max: 5 }))
    .map(([days, quarters]) => Math.abs(days * quartersADay + quarters)),
);

const several = (shape, maxLength) => fc.array(fc.record(shape), { maxLength, size: 'max' });

const stampShape = {
  age,
  branch,
  count: fc.integer({ min: 1, max: 5 }),
  undone: fc.constantFrom(false, false, false, true),
  reward: fc.option(
    fc.record({ validDays: fc.constantFrom(7, 30), use: fc.option(fc.record({ age, branch }), { freq: 2 }) }),
  ),
};

function inInstants({ now, customers, orders, reservations, responses }) {
  const timed = (event, oldest = Infinity) => ({
    ...event,
    age: Math.min(event.age, oldest),
    at: addTime(now, { minutes: -15 * Math.min(event.age, oldest) }),
  });
  const people = customers.map((customer) => ({ ...timed(customer), id: randomUUID() }));
  const stamps = people.flatMap((customer) =>
    customer.stamps
      .map((stamp) => ({ ...timed(stamp, customer.age), customer }))
      .filter((stamp, index, all) => all.findIndex(({ at }) => at === stamp.at) === index),
  );
  const rewards = stamps
    .filter((stamp) => stamp.reward && !stamp.undone)
    .map(({ reward, ...stamp }) => ({
      ...stamp,
      expiresAt: addTime(stamp.at, { days: reward.validDays }),
      use: reward.use && timed(reward.use, stamp.age),
    }));
  return {
    now,
    customers: people,
    stamps,
    rewards,
    orders: orders.map((event) => timed(event)),
    reservations: reservations.map((event) => timed(event)),
    responses: responses.map((event) => timed(event)),
  };
}

/** Ends in the spring of 2027, when three of the zones change their clocks. */
export const randomHistory = fc
  .noBias(
    fc.record({
      now: fc
        .nat({ max: 40 * quartersADay })
        .map((quarters) => addTime('2027-03-10T00:00:00Z', { minutes: 15 * quarters })),
      customers: several({ age, branch, stamps: several(stampShape, 8) }, 30),
      orders: several({ age, branch, total: fc.nat(5000), status: fc.constantFrom(...orderStatuses) }, 60),
      reservations: several({ age, branch, status: fc.constantFrom(...reservationStatuses) }, 60),
      responses: several({ age, branch, rating: fc.option(fc.integer({ min: 1, max: 5 })) }, 40),
    }),
  )
  .map(inInstants);

/** A customer's card has the customer's id. */
export async function saveHistory(history, { cafe, branches, form }) {
  const programId = cafe.program.id;
  const branchOf = (event) => branches[event.branch].id;
  const whereAndWhen = (event) => ({ branchId: branchOf(event), createdAt: event.at });

  async function insert(table, events, toRow) {
    const rows = events.map((event, index) => ({ businessId: cafe.business.id, ...toRow(event, index) }));
    if (rows.length > 0) await server.context.database.insertInto(table).values(rows).execute();
  }

  await insert('customers', history.customers, ({ id, at }) => ({
    id,
    displayName: 'Guest',
    language: 'en',
    searchText: '',
    createdAt: at,
  }));
  await insert('cards', history.customers, (customer) => ({
    id: customer.id,
    customerId: customer.id,
    programId,
    joinedBranchId: branchOf(customer),
    cardToken: customer.id,
    lastVisitAt: customer.at,
    createdAt: customer.at,
  }));
  await insert('stamps', history.stamps, (stamp) => ({
    ...whereAndWhen(stamp),
    cardId: stamp.customer.id,
    staffId: cafe.owner.id,
    count: stamp.count,
    stampsBefore: 0,
    stampsAfter: 0,
    statusBefore: 'active',
    undoneAt: stamp.undone ? stamp.at : null,
  }));
  await insert('rewards', history.rewards, ({ customer, branch, at, expiresAt, use }) => ({
    cardId: customer.id,
    customerId: customer.id,
    programId,
    rewardText: 'Free coffee',
    stampsSpent: 5,
    earnedBranchId: branchOf({ branch }),
    issuedAt: at,
    expiresAt,
    ...(use && { status: 'used', usedAt: use.at, usedBranchId: branchOf(use) }),
  }));
  await server.context.database
    .updateTable('cards')
    .set(recountedVisits)
    .where('programId', '=', programId)
    .execute();
  await insert('orders', history.orders, (order, number) => ({
    ...whereAndWhen(order),
    number,
    localDate: '2027-01-01',
    source: 'onsite',
    total: order.total,
    currency: 'AZN',
    status: order.status,
    updatedAt: order.at,
  }));
  await insert('reservations', history.reservations, (reservation) => ({
    ...whereAndWhen(reservation),
    source: 'onsite',
    guestName: 'Guest',
    searchText: '',
    resourceType: 'table',
    partySize: 2,
    startAt: reservation.at,
    endAt: addTime(reservation.at, { hours: 1 }),
    status: reservation.status,
  }));
  await insert('responses', history.responses, (response) => ({
    ...whereAndWhen(response),
    formId: form.id,
    formVersion: 1,
    language: 'en',
    answers: '[]',
    meanRating: response.rating,
  }));
}
