import { expect, it } from 'vitest';
import { bodyOf, changeProgram, clock, createCafe, programInput, runProgramAtBothBranches } from '../support';

/** What the log gains, newest first, from something done at a new café. */
async function entriesFrom(act) {
  const cafe = await createCafe();
  clock.advance({ minutes: 1 });
  await act(cafe);
  const { items } = await bodyOf(cafe.owner.get('/activity'));
  return items.filter((entry) => entry.createdAt === clock.now);
}

it('says who changed whose role', async () => {
  const entries = await entriesFrom(({ owner, staff }) =>
    owner.patch(`/staff/${staff.id}`, { role: 'manager' }),
  );

  expect(entries).toMatchObject([
    {
      action: 'member_changed',
      staffName: 'Test owner',
      subject: 'Test staff',
      changes: [{ field: 'role', from: 'staff', to: 'manager' }],
    },
  ]);
});

it("names a programme's branches before and after", async () => {
  const [entry] = await entriesFrom(runProgramAtBothBranches);

  expect(entry.changes).toEqual([{ field: 'branches', from: 'Branch A', to: 'Branch A, Branch B' }]);
});

it('notes new terms without quoting them', async () => {
  const [entry] = await entriesFrom((cafe) => changeProgram(cafe, { terms: 'One stamp a drink.' }));

  expect(entry.changes).toEqual([{ field: 'terms', from: null, to: null }]);
});

it('notes that a branch was deactivated', async () => {
  const [entry] = await entriesFrom(({ owner, branch }) =>
    owner.patch(`/branches/${branch.id}`, { active: false }),
  );

  expect(entry).toMatchObject({ subject: 'Branch A', changes: [{ field: 'active', from: true, to: false }] });
});

it.each([
  ['programme', (cafe) => cafe.owner.patch(`/programs/${cafe.program.id}`, programInput(cafe))],
  [
    'branch',
    ({ owner, branch }) =>
      owner.patch(`/branches/${branch.id}`, { name: branch.name, hours: [], openingNote: {} }),
  ],
  ['member', ({ owner, staff, branch }) => owner.patch(`/staff/${staff.id}`, { branchIds: [branch.id] })],
  ['profile', ({ owner }) => owner.patch('/business', {})],
])('logs nothing for a %s saved unchanged', async (_name, save) => {
  expect(await entriesFrom((cafe) => bodyOf(save(cafe)))).toEqual([]);
});

it('logs nothing for a change that is rolled back', async () => {
  expect(await entriesFrom(({ owner }) => owner.post(`/staff/${owner.id}/revoke`))).toEqual([]);
});
