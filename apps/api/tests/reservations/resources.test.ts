import { expect, it } from 'vitest';
import {
  between,
  createCafe,
  createReservation,
  createResource,
  readReservation,
  resourceInput,
  runSql,
} from '../support';

async function freeLabels(cafe, query) {
  const { body } = await cafe.staff.get('/reservations/vacancies', {
    branchId: cafe.branch.id,
    resourceType: 'table',
    ...query,
  });
  return body.resources.filter((resource) => resource.isFree).map((resource) => resource.label);
}

async function writeStatuses(member, { id, ...fields }) {
  const responses = await Promise.all([
    member.post('/resources', fields),
    member.patch(`/resources/${id}`, {}),
    member.delete(`/resources/${id}`),
  ]);
  return responses.map((response) => response.status);
}

it('lists tables before rooms, and T2 before T10', async () => {
  const cafe = await createCafe();
  await createResource(cafe, { type: 'room', label: '101' });
  await createResource(cafe, { label: 'T10' });
  await createResource(cafe, { label: 'T2' });

  const { body } = await cafe.staff.get('/resources', { branchId: cafe.branch.id });

  expect(body.items.map((resource) => resource.label)).toEqual(['T2', 'T10', '101']);
});

it('refuses a label that differs only in case and spacing', async () => {
  const cafe = await createCafe();
  await createResource(cafe, { label: 'İç zal' });

  const { body } = await cafe.manager.post('/resources', resourceInput(cafe, { label: 'iç  ZAL ' }));

  expect(body.fields).toEqual({ label: 'resource_label_taken' });
});

it('stops at 300 a branch', async () => {
  const cafe = await createCafe();
  await runSql(
    `insert into resources (business_id, branch_id, type, label, label_key, sort_key, capacity)
     select $1, $2, 'room', number, number, number, 2 from generate_series(1, 300) number`,
    [cafe.business.id, cafe.branch.id],
  );

  expect((await cafe.manager.post('/resources', resourceInput(cafe))).body.code).toBe('too_many_resources');
});

it("doesn't let staff change them", async () => {
  const cafe = await createCafe();

  expect(await writeStatuses(cafe.staff, await createResource(cafe))).toEqual([403, 403, 403]);
});

it("doesn't let a manager change another branch's", async () => {
  const cafe = await createCafe();
  const elsewhere = await createResource(cafe, { branchId: cafe.otherBranch.id });

  expect(await writeStatuses(cafe.manager, elsewhere)).toEqual([403, 403, 403]);
});

it("doesn't find another business's", async () => {
  const theirs = await createResource(await createCafe());

  expect(await writeStatuses((await createCafe()).owner, theirs)).toEqual([404, 404, 404]);
});

it('marks those that are free at the chosen time', async () => {
  const cafe = await createCafe();
  for (const label of ['T1', 'T2']) await createResource(cafe, { label });
  await createReservation(cafe, { resourceLabel: 'T1', ...between('18:00', '20:00') });

  expect(await freeLabels(cafe, between('19:59', '21:00'))).toEqual(['T2']);
  expect(await freeLabels(cafe, between('20:00', '21:00'))).toEqual(['T1', 'T2']);
});

it('counts a table as free for the reservation that holds it', async () => {
  const cafe = await createCafe();
  await createResource(cafe);
  const { id, localStart, localEnd } = await createReservation(cafe);

  expect(await freeLabels(cafe, { exceptId: id, localStart, localEnd })).toEqual(['T1']);
});

it("spells a typed label the resource's way", async () => {
  const cafe = await createCafe();
  await createResource(cafe);

  expect((await createReservation(cafe, { resourceLabel: 't1 ' })).resourceLabel).toBe('T1');
});

it('carries coming reservations over to a new label', async () => {
  const cafe = await createCafe();
  const table = await createResource(cafe);
  const reservation = await createReservation(cafe);

  await cafe.manager.patch(`/resources/${table.id}`, { label: 'Window' });

  expect((await readReservation(cafe, reservation)).resourceLabel).toBe('Window');
});

it("keeps a deleted table's reservations", async () => {
  const cafe = await createCafe();
  const table = await createResource(cafe);
  const reservation = await createReservation(cafe);

  expect((await cafe.manager.delete(`/resources/${table.id}`)).status).toBe(204);
  expect(await readReservation(cafe, reservation)).toEqual(reservation);
});
