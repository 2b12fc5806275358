import { describe, expect, it } from 'vitest';
import {
  addMember,
  bodyOf,
  clock,
  countStatus,
  createCafe,
  createCard,
  password,
  runQueuedJobs,
  runSql,
  stamp,
  times,
  uniqueEmail,
  visitor,
  waitForMailedCode,
} from '../support';

const invite = (cafe, overrides = {}) =>
  cafe.owner.post('/staff', {
    email: uniqueEmail(),
    role: 'staff',
    branchIds: [cafe.branch.id],
    ...overrides,
  });
const accept = (code) => visitor.post('/auth/accept-invite', { code, displayName: 'Lalə', password });
const revoke = (owner, member) => owner.post(`/staff/${member.id}/revoke`);
const demote = (owner, member) => owner.patch(`/staff/${member.id}`, { role: 'staff' });

async function latestCodeFor({ email }) {
  await runQueuedJobs();
  return waitForMailedCode(email);
}

describe('an invitation', () => {
  it('gives the role and branches that it names', async () => {
    const cafe = await createCafe();
    const invited = await bodyOf(invite(cafe, { role: 'manager' }));

    const { body } = await accept(await latestCodeFor(invited));

    expect(body.staff).toMatchObject({ role: 'manager', branchIds: [cafe.branch.id], status: 'active' });
  });

  it('is voided by a resend', async () => {
    const cafe = await createCafe();
    const invited = await bodyOf(invite(cafe));
    const firstCode = await latestCodeFor(invited);

    await cafe.owner.post(`/staff/${invited.id}/resend`);

    expect((await accept(firstCode)).body.code).toBe('invitation_invalid');
    expect((await accept(await latestCodeFor(invited))).status).toBe(200);
  });

  it('is voided by revoking', async () => {
    const cafe = await createCafe();
    const invited = await bodyOf(invite(cafe));
    const code = await latestCodeFor(invited);

    await revoke(cafe.owner, invited);

    expect((await accept(code)).body.code).toBe('invitation_invalid');
  });

  it('is listed as expired after seven days', async () => {
    const cafe = await createCafe();
    await latestCodeFor(await bodyOf(invite(cafe)));

    clock.advance({ days: 7 });

    const { body } = await cafe.owner.get('/staff', { status: 'invited' });
    expect(body.items).toMatchObject([{ invitationExpired: true }]);
  });

  it('is made once when one address is invited five times together', async () => {
    const cafe = await createCafe();
    const email = uniqueEmail();

    const responses = await times(5, () => invite(cafe, { email }));

    expect([countStatus(responses, 200), countStatus(responses, 409)]).toEqual([1, 4]);
  });

  it("isn't resent to someone who has joined", async () => {
    const { owner, staff } = await createCafe();

    expect((await owner.post(`/staff/${staff.id}/resend`)).body.code).toBe('not_invited');
  });

  it('needs a branch for a staff member', async () => {
    const cafe = await createCafe();

    expect((await invite(cafe, { branchIds: [] })).body.fields).toEqual({ branchIds: 'too_few:1' });
  });

  it('needs no branch for an owner', async () => {
    const cafe = await createCafe();

    expect((await invite(cafe, { branchIds: [], role: 'owner' })).status).toBe(200);
  });

  it("can't name another business's branch", async () => {
    const { branch } = await createCafe();

    expect((await invite(await createCafe(), { branchIds: [branch.id] })).status).toBe(404);
  });

  it('gives a revoked person their record back', async () => {
    const cafe = await createCafe();
    await revoke(cafe.owner, cafe.staff);

    await invite(cafe, { email: cafe.staff.email, branchIds: [cafe.otherBranch.id] });
    const { body } = await accept(await latestCodeFor(cafe.staff));

    expect(body.staff).toMatchObject({ id: cafe.staff.id, branchIds: [cafe.otherBranch.id] });
  });

  it("doesn't bring back a revoked person's old sign-ins", async () => {
    const cafe = await createCafe();
    await revoke(cafe.owner, cafe.staff);

    await invite(cafe, { email: cafe.staff.email, branchIds: [cafe.otherBranch.id] });
    await accept(await latestCodeFor(cafe.staff));

    expect((await cafe.staff.get('/me')).status).toBe(401);
  });
});

describe("a member's next request", () => {
  it('is refused after revoking', async () => {
    const { owner, staff } = await createCafe();

    await revoke(owner, staff);

    expect((await staff.get('/me')).status).toBe(401);
  });

  it('is refused at a branch that was taken from them', async () => {
    const cafe = await createCafe();

    await cafe.owner.patch(`/staff/${cafe.staff.id}`, { branchIds: [cafe.otherBranch.id] });

    expect((await stamp(cafe, await createCard(cafe))).body.code).toBe('branch_forbidden');
  });

  it('has their new role', async () => {
    const { owner, manager, program } = await createCafe();

    await demote(owner, manager);

    expect((await manager.patch(`/programs/${program.id}`, { name: 'Mine' })).body.code).toBe('forbidden');
  });
});

describe.each([
  ['revoking', revoke],
  ['demoting', demote],
])('%s', (_name, remove) => {
  it('spares the last owner, even with another invited', async () => {
    const cafe = await createCafe();
    await invite(cafe, { role: 'owner' });

    expect((await remove(cafe.owner, cafe.owner)).body.code).toBe('last_owner');
  });

  it('leaves one owner when five do it to themselves together', async () => {
    const cafe = await createCafe();
    const owners = [cafe.owner, ...(await times(4, () => addMember(cafe.business, 'owner')))];

    await Promise.all(owners.map((owner) => remove(owner, owner)));

    const left = await runSql(
      "select from staff where business_id = $1 and role = 'owner' and status = 'active'",
      [cafe.business.id],
    );
    expect(left).toHaveLength(1);
  });

  it("doesn't reach another business's member", async () => {
    expect((await remove((await createCafe()).owner, (await createCafe()).staff)).status).toBe(404);
  });
});
