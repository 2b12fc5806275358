import fc from 'fast-check';
import { expect, it } from 'vitest';
import {
  bodyOf,
  clock,
  createCafe,
  createGroup,
  createRecipient,
  createSharedCampaign,
  readCard,
  redeem,
  runProgramAtBothBranches,
  stamp,
  times,
} from '../support';

const customerCount = 3;

const step = fc.record({
  kind: fc.constantFrom('stamp', 'stamp', 'redeem'),
  customer: fc.nat(customerCount - 1),
  branch: fc.constantFrom('branch', 'otherBranch'),
  count: fc.integer({ min: 1, max: 4 }),
  isUndone: fc.constantFrom(false, false, true),
});
const steps = fc.array(step, { minLength: 3, maxLength: 8 });

const ruleShape = fc.record({
  branch: fc.constantFrom(undefined, 'branch', 'otherBranch'),
  minStamps: fc.constantFrom(undefined, 2, 5),
  inactiveDays: fc.constantFrom(undefined, 2, 4),
});

const acts = {
  async stamp(cafe, card, { branch, count }) {
    const given = await bodyOf(stamp(cafe, card, { count, by: cafe.owner, at: cafe[branch] }));
    return { stamps: count, undoPath: `/stamps/${given.stamp.id}/undo` };
  },
  async redeem(cafe, card, { branch }) {
    const reward = (await readCard(cafe, card)).rewards.find(({ status }) => status === 'available');
    if (!reward) return null;
    await bodyOf(redeem(cafe, reward, { by: cafe.owner, at: cafe[branch] }));
    return { stamps: 0, undoPath: `/rewards/${reward.id}/undo` };
  },
};

/** A step a day. Each customer keeps a list of the visits that stand. */
async function play({ cafe, customers }, plan) {
  for (const next of plan) {
    const { card, visits } = customers[next.customer];
    const done = await acts[next.kind](cafe, card, next);
    if (done && next.isUndone) await bodyOf(cafe.owner.post(done.undoPath));
    else if (done) visits.push({ branch: next.branch, stamps: done.stamps, at: clock.now });
    clock.advance({ days: 1 });
  }
}

function matchingNow(customers, { branch, minStamps = 0, inactiveDays = 0 }) {
  return customers.filter(
    ({ visits }) =>
      (!branch || visits.some((visit) => visit.branch === branch)) &&
      visits.reduce((total, visit) => total + visit.stamps, 0) >= minStamps &&
      Date.parse(clock.now) - Date.parse(visits.at(-1).at) >= inactiveDays * 86_400_000,
  );
}

/** Plays some visits, starts a campaign for the rule, and plays some more. */
async function stage(shape, before, during) {
  const cafe = await createCafe({ stampsRequired: 3 });
  await runProgramAtBothBranches(cafe);
  const recipients = await times(customerCount, () => createRecipient(cafe));
  const customers = recipients.map((customer) => ({ ...customer, visits: [{ stamps: 0, at: clock.now }] }));
  const { branch, ...conditions } = shape;
  const group = await createGroup(cafe, { rule: { ...conditions, branchId: cafe[branch]?.id } });

  await play({ cafe, customers }, before);
  const starters = matchingNow(customers, shape);
  const campaign = await createSharedCampaign(cafe, { group });
  await play({ cafe, customers }, during);
  const members = matchingNow(customers, shape);
  return { cafe, customers, group, campaign, members, audience: new Set([...starters, ...members]) };
}

const forRandomVisits = (check) =>
  fc.assert(
    fc.asyncProperty(ruleShape, steps, steps, async (...drawn) => check(await stage(...drawn))),
    { seed: 12, numRuns: 12, endOnFailure: true, unbiased: true },
  );

it('puts in a group those whose standing visits match its rule', () =>
  forRandomVisits(async ({ cafe, group, members }) => {
    const { body } = await cafe.owner.get(`/groups/${group.id}`);

    expect(body.members.customers.map(({ id }) => id).sort()).toEqual(members.map(({ id }) => id).sort());
  }));

it('addresses a push to those who match now or matched at the start', () =>
  forRandomVisits(async ({ cafe, campaign, audience }) => {
    const { body } = await cafe.owner.get(`/campaigns/${campaign.id}/push-preview`);

    expect(body.recipients).toBe(audience.size);
  }));

it('shows the offer at the counter to those same customers', () =>
  forRandomVisits(async ({ cafe, customers, audience }) => {
    for (const customer of customers) {
      const { body } = await cafe.staff.post('/cards/lookup', {
        code: customer.card.code,
        branchId: cafe.branch.id,
      });

      expect(body.campaigns).toHaveLength(audience.has(customer) ? 1 : 0);
    }
  }));
