import { describe, expect, it } from 'vitest';
import {
  bodyOf,
  clock,
  createCafe,
  createCampaign,
  createCard,
  createGroup,
  createProgram,
  createSharedCampaign,
  runProgramAtBothBranches,
  stamp,
  times,
} from '../support';

const countMatching = async (member, rule) => (await bodyOf(member.get('/groups/preview', rule))).count;

async function addSecondCard(cafe, card) {
  const program = await createProgram(cafe, { name: 'Breakfast card' });
  return createCard(cafe, { programId: program.id, phone: card.customer.phone });
}

async function createCardElsewhere(cafe) {
  const program = await createProgram(cafe, { branchIds: [cafe.otherBranch.id] });
  return createCard(cafe, { programId: program.id, branchId: cafe.otherBranch.id });
}

describe('a rule', () => {
  it('finds those who have visited a branch', async () => {
    const cafe = await createCafe();
    await runProgramAtBothBranches(cafe);
    const [visitor] = await times(2, () => createCard(cafe));
    await stamp(cafe, visitor, { by: cafe.owner, at: cafe.otherBranch });

    const { body } = await cafe.owner.get('/groups/preview', { branchId: cafe.otherBranch.id });

    expect(body).toEqual({ count: 1, customers: [visitor.customer] });
  });

  it('adds up stamps across cards and rewards, and counts the customer once', async () => {
    const cafe = await createCafe({ stampsRequired: 3 });
    const card = await createCard(cafe);
    await stamp(cafe, card, { count: 4 });
    await stamp(cafe, await addSecondCard(cafe, card), { count: 2 });

    expect(await countMatching(cafe.owner, { minStamps: 6 })).toBe(1);
    expect(await countMatching(cafe.owner, { minStamps: 7 })).toBe(0);
  });

  it('forgets an undone stamp', async () => {
    const cafe = await createCafe();
    const result = await bodyOf(stamp(cafe, await createCard(cafe), { count: 5 }));

    await cafe.owner.post(`/stamps/${result.stamp.id}/undo`);

    expect(await countMatching(cafe.owner, { minStamps: 1 })).toBe(0);
  });

  it("counts absence from the latest visit on any of the customer's cards", async () => {
    const cafe = await createCafe();
    const second = await addSecondCard(cafe, await createCard(cafe));
    clock.advance({ days: 10 });
    await stamp(cafe, second);

    clock.advance({ days: 30 });

    expect(await countMatching(cafe.owner, { inactiveDays: 30 })).toBe(1);
    expect(await countMatching(cafe.owner, { inactiveDays: 31 })).toBe(0);
  });

  it('needs every condition to hold', async () => {
    const cafe = await createCafe();
    await createCard(cafe);
    clock.advance({ days: 40 });
    await stamp(cafe, await createCard(cafe));

    expect(await countMatching(cafe.owner, { inactiveDays: 30, minStamps: 1 })).toBe(0);
  });

  it('is worked out afresh each time', async () => {
    const cafe = await createCafe();
    const group = await createGroup(cafe, { rule: { minStamps: 1 } });

    await stamp(cafe, await createCard(cafe));

    expect((await cafe.owner.get(`/groups/${group.id}`)).body.members.count).toBe(1);
  });

  it('gets one group however often a template asks for it', async () => {
    const cafe = await createCafe();

    await times(3, () =>
      cafe.owner.post('/groups/find-or-create', { name: 'Away', rule: { inactiveDays: 30 } }),
    );

    expect((await cafe.owner.get('/groups')).body.items).toMatchObject([{ rule: { inactiveDays: 30 } }]);
  });
});

describe('picked customers', () => {
  it('are replaced by a change', async () => {
    const cafe = await createCafe();
    const [first, second] = await times(2, () => createCard(cafe));
    const group = await createGroup(cafe, { customerIds: [first.customerId] });

    const { body } = await cafe.owner.patch(`/groups/${group.id}`, { customerIds: [second.customerId] });

    expect(body).toMatchObject({ rule: null, customerIds: [second.customerId] });
  });

  it('stay when the group is renamed', async () => {
    const cafe = await createCafe();
    const group = await createGroup(cafe, { customerIds: [(await createCard(cafe)).customerId] });

    const { body } = await cafe.owner.patch(`/groups/${group.id}`, { name: 'Neighbours' });

    expect(body).toEqual({ ...group, name: 'Neighbours' });
  });

  it('leave when they are erased', async () => {
    const cafe = await createCafe();
    const { customerId } = await createCard(cafe);
    const group = await createGroup(cafe, { customerIds: [customerId] });

    await cafe.platform.delete(`/customers/${customerId}`);

    expect((await cafe.owner.get(`/groups/${group.id}`)).body.customerIds).toEqual([]);
  });

  it("can't be combined with a rule", async () => {
    const cafe = await createCafe();
    const customerIds = [(await createCard(cafe)).customerId];

    const { body } = await cafe.owner.post('/groups', { name: 'Both', rule: { minStamps: 1 }, customerIds });

    expect(body.code).toBe('group_rule_and_picks');
  });

  it("can't come from another business", async () => {
    const [cafe, rival] = await times(2, () => createCafe());
    const customerIds = [(await createCard(rival)).customerId];

    expect((await cafe.owner.post('/groups', { name: 'Theirs', customerIds })).status).toBe(404);
  });
});

describe('deleting', () => {
  it('removes a group that nothing uses', async () => {
    const cafe = await createCafe();
    const group = await createGroup(cafe, { customerIds: [(await createCard(cafe)).customerId] });

    await cafe.manager.delete(`/groups/${group.id}`);

    expect((await cafe.owner.get('/groups')).body.items).toEqual([]);
  });

  it('is refused while a campaign uses the group', async () => {
    const cafe = await createCafe();
    const group = await createGroup(cafe, { rule: { minStamps: 1 } });
    await createCampaign(cafe, { group, status: 'draft' });

    expect((await cafe.owner.delete(`/groups/${group.id}`)).body.code).toBe('group_in_use');
  });
});

describe('a manager', () => {
  it('counts only their own customers', async () => {
    const cafe = await createCafe();
    await createCard(cafe);
    await createCardElsewhere(cafe);

    expect(await countMatching(cafe.manager, {})).toBe(1);
  });

  it("can't pick another branch's customer", async () => {
    const cafe = await createCafe();
    const customerIds = [(await createCardElsewhere(cafe)).customerId];

    expect((await cafe.manager.post('/groups', { name: 'Theirs', customerIds })).status).toBe(403);
  });

  it("can't make a rule about another branch", async () => {
    const cafe = await createCafe();
    const rule = { branchId: cafe.otherBranch.id };

    expect((await cafe.manager.post('/groups', { name: 'Theirs', rule })).status).toBe(403);
  });

  it("neither sees nor drops another branch's picked customers", async () => {
    const cafe = await createCafe();
    const { customerId } = await createCardElsewhere(cafe);
    const group = await createGroup(cafe, { customerIds: [customerId] });

    const { body } = await cafe.manager.patch(`/groups/${group.id}`, { customerIds: [] });

    expect(body.customerIds).toEqual([]);
    expect((await cafe.owner.get(`/groups/${group.id}`)).body.customerIds).toEqual([customerId]);
  });

  it('changes a group only while every campaign that uses it is theirs', async () => {
    const cafe = await createCafe();
    const group = await createGroup(cafe, { rule: { minStamps: 1 } });
    const rename = () => cafe.manager.patch(`/groups/${group.id}`, { name: 'Mine' });

    await createCampaign(cafe, { group });
    expect((await rename()).status).toBe(200);
    await createSharedCampaign(cafe, { group });
    expect((await rename()).status).toBe(403);
  });
});

it('keeps groups from staff', async () => {
  const cafe = await createCafe();

  expect((await cafe.staff.get('/groups')).status).toBe(403);
});

it("hides another business's group", async () => {
  const [cafe, rival] = await times(2, () => createCafe());
  const group = await createGroup(rival, { rule: { minStamps: 1 } });

  expect((await cafe.owner.get(`/groups/${group.id}`)).status).toBe(404);
});
