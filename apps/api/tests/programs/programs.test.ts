import { expect, it } from 'vitest';
import {
  changeProgram,
  createCafe,
  createCard,
  createProgram,
  programInput,
  readCard,
  runProgramAtBothBranches,
} from '../support';

it.each([
  [{ stampsRequired: 1 }, { stampsRequired: 'at_least:2' }],
  [{ stampsRequired: 51 }, { stampsRequired: 'at_most:50' }],
  [{ name: '   ' }, { name: 'required' }],
  [{ name: 'a\0b' }, { name: 'invalid_characters' }],
  [{ branchIds: [] }, { branchIds: 'too_few:1' }],
])('names the field at fault in %o', async (fault, fields) => {
  const cafe = await createCafe();

  const response = await cafe.owner.post('/programs', programInput(cafe, fault));

  expect(response).toMatchObject({ status: 422, body: { fields } });
});

it('is a draft when saved without a status', async () => {
  const program = await createProgram(await createCafe(), { status: undefined });

  expect(program.status).toBe('draft');
});

it('leaves the other fields alone when one is changed', async () => {
  const cafe = await createCafe({ terms: 'One a day' });

  expect(await changeProgram(cafe, { name: 'Tea card' })).toEqual({ ...cafe.program, name: 'Tea card' });
});

it("doesn't let staff make a programme", async () => {
  const cafe = await createCafe();

  expect((await cafe.staff.post('/programs', programInput(cafe))).status).toBe(403);
});

it('lets a manager change a programme that runs only at their branches', async () => {
  const cafe = await createCafe();

  expect((await cafe.manager.patch(`/programs/${cafe.program.id}`, { name: 'Ours' })).status).toBe(200);
});

it("doesn't let a manager change a programme that also runs elsewhere", async () => {
  const cafe = await createCafe();
  await runProgramAtBothBranches(cafe);

  expect((await cafe.manager.patch(`/programs/${cafe.program.id}`, { name: 'Ours' })).status).toBe(403);
});

it("doesn't let a manager spread a programme to another branch", async () => {
  const cafe = await createCafe();

  const response = await cafe.manager.patch(`/programs/${cafe.program.id}`, {
    branchIds: [cafe.otherBranch.id],
  });

  expect(response.status).toBe(403);
});

it("lists only the programmes of a member's branches", async () => {
  const cafe = await createCafe();
  await createProgram(cafe, { branchIds: [cafe.otherBranch.id] });

  expect((await cafe.staff.get('/programs')).body.items).toEqual([cafe.program]);
});

it('says how many open cards a new target affects', async () => {
  const cafe = await createCafe({ stampsRequired: 8 });
  await Promise.all([0, 2, 7].map((stamps) => createCard(cafe, { stamps })));

  const { body } = await cafe.owner.get(`/programs/${cafe.program.id}/target-impact`, { stampsRequired: 3 });

  expect(body).toEqual({ openCards: 2, rewardsDue: 2 });
});

it('issues the rewards now due when the target is lowered', async () => {
  const cafe = await createCafe({ stampsRequired: 8 });
  const card = await createCard(cafe, { stamps: 7 });

  await changeProgram(cafe, { stampsRequired: 5 });

  expect(await readCard(cafe, card)).toMatchObject({ stamps: 2, rewards: [{ status: 'available' }] });
});
