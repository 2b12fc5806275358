import { mostBranches } from '@mohur/contract';
import { expect, it } from 'vitest';
import {
  bodyOf,
  clock,
  countStatus,
  createCafe,
  createCard,
  readCard,
  runSql,
  stamp,
  times,
} from '../support';

const openBranch = (cafe, overrides = {}) =>
  cafe.owner.post('/branches', {
    name: 'Sahil',
    address: 'Neftçilər 67',
    timezone: 'Asia/Baku',
    ...overrides,
  });

const lunch = { day: 5, open: '12:00', close: '15:00' };
const lateNight = { day: 5, open: '18:00', close: '02:00' };

it('keeps several periods a day, in order', async () => {
  const { body } = await openBranch(await createCafe(), { hours: [lateNight, lunch] });

  expect(body.hours).toEqual([lunch, lateNight]);
});

it.each([
  ['01:30', true],
  ['02:00', false],
])('with Friday 18:00–02:00, is open on Saturday at %s: %s', async (time, openNow) => {
  const cafe = await createCafe();
  const branch = await bodyOf(openBranch(cafe, { hours: [lateNight] }));

  clock.set(`2027-03-13T${time}+04:00`);

  expect((await cafe.owner.get(`/branches/${branch.id}`)).body.openNow).toBe(openNow);
});

it('changes only the fields that are sent', async () => {
  const cafe = await createCafe();
  const branch = await bodyOf(openBranch(cafe, { hours: [lunch], openingNote: { en: 'Ring the bell' } }));

  const { body } = await cafe.owner.patch(`/branches/${branch.id}`, { name: 'Bulvar' });

  expect(body).toMatchObject({ name: 'Bulvar', hours: [lunch], openingNote: { en: 'Ring the bell' } });
});

it.each(['+04:00', 'UTC+4', 'CET', 'Etc/GMT+4', 'Asia/Nowhere', 'posix/Asia/Baku'])(
  'refuses the time zone %s',
  async (timezone) => {
    const cafe = await createCafe();

    expect((await openBranch(cafe, { timezone })).body.code).toBe('time_zone_unknown');
    expect((await cafe.owner.patch(`/branches/${cafe.branch.id}`, { timezone })).body.code).toBe(
      'time_zone_unknown',
    );
  },
);

it('lists time zones with their present offsets', async () => {
  const { body } = await (await createCafe()).owner.get('/time-zones');

  expect(body.zones).toContainEqual({ id: 'Asia/Baku', offset: '+04:00' });
});

it('stops new stamps at a deactivated branch', async () => {
  const cafe = await createCafe();
  const card = await createCard(cafe);

  await cafe.owner.patch(`/branches/${cafe.branch.id}`, { active: false });

  expect((await stamp(cafe, card)).body.code).toBe('branch_inactive');
});

it("keeps a deactivated branch's stamps", async () => {
  const cafe = await createCafe();
  const card = await createCard(cafe);
  await stamp(cafe, card);

  await cafe.owner.patch(`/branches/${cafe.branch.id}`, { active: false });

  expect((await readCard(cafe, card)).stamps).toBe(1);
});

it('shows staff only their own branches', async () => {
  const { staff, branch, otherBranch } = await createCafe();

  expect((await staff.get('/branches')).body.items).toMatchObject([{ id: branch.id }]);
  expect((await staff.get(`/branches/${otherBranch.id}`)).status).toBe(403);
});

it("doesn't change another business's branch", async () => {
  const { branch } = await createCafe();
  const { owner } = await createCafe();

  expect((await owner.patch(`/branches/${branch.id}`, { active: false })).status).toBe(404);
});

it('gives the last free place to one of five branches opened together', async () => {
  const cafe = await createCafe();
  await runSql(
    `insert into branches (business_id, name, address, timezone, created_at)
     select $1, 'Kiosk', 'Bulvar', 'Asia/Baku', '2020-01-01' from generate_series(3, $2::int - 1)`,
    [cafe.business.id, mostBranches],
  );

  const responses = await times(5, () => openBranch(cafe));

  expect([countStatus(responses, 200), countStatus(responses, 409)]).toEqual([1, 4]);
});
