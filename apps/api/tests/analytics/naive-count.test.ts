import fc from 'fast-check';
import { expect, it } from 'vitest';
import { addUpStampHours } from '../../src/services/stamps/hours';
import { addBranch, clock, createCafe, createForm, readAnalytics, server } from '../support';
import { randomHistory, saveHistory, zones } from './random-history';

// The count below compares what each branch's clock read, by Intl, and shares no code with the server.
const wallClocks = zones.map(
  (timeZone) => new Intl.DateTimeFormat('sv-SE', { timeZone, dateStyle: 'short', timeStyle: 'short' }),
);
const wallTime = ({ branch, at }) => wallClocks[branch].format(new Date(at)).replace(' ', 'T');
const daysEarlier = (time, days) =>
  new Date(Date.parse(`${time}Z`) - days * 86_400_000).toISOString().slice(0, 16);

const sum = (events, field) => events.reduce((total, event) => total + event[field], 0);
const having = (events, ...statuses) => events.filter((event) => statuses.includes(event.status));
const standing = (stamps) => stamps.filter((stamp) => !stamp.undone);

function countNaively(history, counts) {
  const orders = history.orders.filter(counts);
  const reservations = history.reservations.filter(counts);
  const settled = having(reservations, 'no_show', 'checked_in', 'completed');
  const rated = history.responses.filter((response) => response.rating && counts(response));
  return {
    newCustomers: history.customers.filter(counts).length,
    stamps: sum(standing(history.stamps).filter(counts), 'count'),
    completedCards: history.rewards.filter(counts).length,
    redemptions: history.rewards.filter(({ use }) => use && counts(use)).length,
    expiredRewards: history.rewards.filter(
      ({ use, branch, expiresAt }) => !use && counts({ branch, at: expiresAt }),
    ).length,
    orders: orders.length - having(orders, 'cancelled').length,
    revenue: sum(having(orders, 'done'), 'total'),
    reservations: reservations.length - having(reservations, 'declined', 'cancelled').length,
    noShowRate: settled.length > 0 ? having(settled, 'no_show').length / settled.length : null,
    averageRating: rated.length > 0 ? sum(rated, 'rating') / rated.length : null,
  };
}

function countReturningNaively(history, counts, isOld) {
  const stamped = standing(history.stamps)
    .filter(counts)
    .map((stamp) => stamp.customer);
  return new Set(stamped.filter(isOld)).size;
}

/** Saves the history, and tells which of its events a report of `days`, at one branch or all, covers. */
async function stage({ history, days, onlyBranch, jobRanDaysAgo }) {
  const cafe = await createCafe();
  const branches = await Promise.all(zones.map((zone) => addBranch(cafe.business, zone, zone)));
  await saveHistory(history, { cafe, branches, form: await createForm(cafe) });
  for (const daysAgo of jobRanDaysAgo) {
    clock.set(Date.parse(history.now) - daysAgo * 86_400_000);
    await addUpStampHours(server.context);
  }
  clock.set(history.now);

  const query = onlyBranch === null ? { days } : { days, branchId: branches[onlyBranch].id };
  const isWithin = (dayCount, event) =>
    (onlyBranch === null || event.branch === onlyBranch) &&
    event.at <= history.now &&
    wallTime(event) >= daysEarlier(wallTime({ branch: event.branch, at: history.now }), dayCount);
  return {
    history,
    read: (report = '') => readAnalytics(cafe.owner, query, report),
    predates:
      (periods) =>
      ({ at }) =>
        zones.every((_, branch) => !isWithin(periods * days, { branch, at })),
    isCurrent: (event) => isWithin(days, event),
    isPrevious: (event) => isWithin(2 * days, event) && !isWithin(days, event),
  };
}

const scenario = fc.record({
  history: randomHistory,
  days: fc.constantFrom(7, 30, 90),
  jobRanDaysAgo: fc.subarray([100, 20, 0]),
  onlyBranch: fc.option(fc.nat({ max: zones.length - 1 }), { freq: 2 }),
});

const forRandomHistories = (numRuns, check) =>
  fc.assert(
    fc.asyncProperty(scenario, async (drawn) => check(await stage(drawn))),
    { seed: 8, numRuns, endOnFailure: true },
  );

it('gives the figures of a naive count, for both periods and for each day', () =>
  forRandomHistories(25, async ({ history, read, isCurrent, isPrevious }) => {
    const { totals, previous, series } = await read();

    expect(totals).toEqual(countNaively(history, isCurrent));
    expect(previous).toEqual(countNaively(history, isPrevious));
    expect(sum(series, 'stamps')).toBe(totals.stamps);
    for (const { date, ...figures } of series)
      expect(figures).toEqual(
        countNaively(history, (event) => wallTime(event).startsWith(date) && isCurrent(event)),
      );
  }));

it('gives the returning customers of a naive count, in a chart that adds up', () =>
  forRandomHistories(10, async ({ history, read, isCurrent, isPrevious, predates }) => {
    const { returning } = await read('/customers');

    expect(returning.total).toBe(countReturningNaively(history, isCurrent, predates(1)));
    expect(returning.previous).toBe(countReturningNaively(history, isPrevious, predates(2)));
    expect(sum(returning.series, 'customers')).toBe(returning.total);
  }));

it('gives the hours of a naive count', () =>
  forRandomHistories(10, async ({ history, read, isCurrent }) => {
    const { hours } = await read('/sales');

    for (const { hour, ...counted } of hours) {
      const isInHour = (event) => Number(wallTime(event).slice(11, 13)) === hour && isCurrent(event);
      expect(countNaively(history, isInHour)).toMatchObject(counted);
    }
  }));
