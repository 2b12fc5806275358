import { readFile } from 'node:fs/promises';
import { afterAll, expect, it, vi } from 'vitest';
import { createDatabaseIfMissing, databaseUrlFor, dropDatabase } from '../../../../dev/databases';
import { dumpedAt } from '../../../../dev/testing/fixtures/first-release/business';
import { scratchDatabaseName, startTestServer } from '../../../../dev/testing/test-server';
import { migrateDatabase } from '../../src/database/migrator';
import { addTime } from '../../src/support/time';
import { bodyOf, createClient, password, runSql, stamp, visitor } from '../support';

const dump = new URL('../../../../dev/testing/fixtures/first-release/dump.sql', import.meta.url);

async function describeSchema() {
  const rows = await runSql(`
    select concat_ws(' ', table_name, column_name, udt_name, is_nullable, column_default) as line
    from information_schema.columns where table_schema = 'public'
    union all select indexdef from pg_indexes where schemaname = 'public'
    union all select conname from pg_constraint where connamespace = 'public'::regnamespace and contype <> 'n'
    union all select proname || prosrc from pg_proc where pronamespace = 'public'::regnamespace`);
  return rows.map(({ line }) => line).sort();
}

async function serveUpgradedDump() {
  const restored = scratchDatabaseName();
  await createDatabaseIfMissing(restored);
  try {
    vi.stubEnv('TEST_DATABASE_URL', databaseUrlFor(restored));
    await runSql(`set check_function_bodies = off; ${await readFile(dump, 'utf8')}`);
    await migrateDatabase(databaseUrlFor(restored));
    return await startTestServer({
      template: restored,
      parts: { clock: () => addTime(dumpedAt, { hours: 1 }) },
    });
  } finally {
    await dropDatabase(restored);
  }
}

const newSchema = await describeSchema();
const upgraded = await serveUpgradedDump();
afterAll(upgraded.stop);

async function signInOwner() {
  const [{ email }] = await runSql("select email from staff where role = 'owner' and status = 'active'");
  return createClient((await bodyOf(visitor.post('/auth/login', { email, password }))).accessToken);
}

const firstOf = async (owner, path) => (await bodyOf(owner.get(path))).items[0];

it('brings the first release to the schema that a new database gets', async () => {
  const advice =
    'A migration in the dump was edited. Add a new one, or if nothing is released, run `npm run dev:dump`';

  expect(await describeSchema(), advice).toEqual(newSchema);
});

it.each([
  ['/business', { name: 'Test Café', languages: ['en', 'az'] }],
  ['/branches', { items: [{ timezone: 'Asia/Baku' }, { timezone: 'Asia/Baku' }] }],
  ['/staff?status=invited', { items: [{ email: 'lale@example.com' }] }],
  [
    '/activity',
    { items: expect.arrayContaining([expect.objectContaining({ action: 'redemption_undone' })]) },
  ],
  ['/subscription', { plan: 'Standard' }],
  ['/programs', { items: [{ stampsRequired: 5 }] }],
  ['/cards?search=rashad', { items: [{ stamps: 1, customer: { displayName: 'Rəşad Məmmədov' } }] }],
  ['/cards?search=aysel', { items: [{ stamps: 2 }] }],
  ['/rewards', { items: [{ status: 'available', rewardText: 'Free coffee' }] }],
  ['/menu', { categories: [{ products: [{ price: 450, optionGroups: [{ kind: 'one' }] }] }] }],
  ['/orders', { items: [{ status: 'done', discount: 180, total: 720, items: [{ name: 'Latte', qty: 2 }] }] }],
  ['/reservations', { items: [{ resourceLabel: 'T1', localStart: '2027-03-10T18:00' }] }],
  ['/groups', { items: [{ name: 'Regulars', customerIds: [expect.any(String)], campaignCount: 1 }] }],
  ['/campaigns', { items: expect.arrayContaining([expect.objectContaining({ pushSentAt: dumpedAt })]) }],
  ['/groups/preview?minStamps=2', { count: 2 }],
  ['/groups/preview?minStamps=6', { customers: [{ displayName: 'Rəşad Məmmədov' }] }],
  ['/forms', { items: [{ name: 'After the visit' }] }],
  ['/responses/summary', { count: 5, averageRating: 4 }],
  ['/analyses', { items: [{ themes: [{ key: 'service', count: 5 }] }] }],
  ['/analytics', { totals: { newCustomers: 2, stamps: 6, completedCards: 1, revenue: 720 } }],
])("reads the first release's %s", async (path, expected) => {
  const owner = await signInOwner();

  expect(await bodyOf(owner.get(path))).toMatchObject(expected);
});

it("serves the first release's pictures", async () => {
  const { imageUrl } = await firstOf(await signInOwner(), '/menu/products');

  expect((await visitor.get(new URL(imageUrl).pathname)).body).toContain('WEBP');
});

it("stamps the first release's cards", async () => {
  const owner = await signInOwner();
  const cafe = { staff: owner, branch: { id: (await firstOf(owner, '/programs')).branchIds[0] } };

  const { body } = await stamp(cafe, await firstOf(owner, '/cards?search=rashad'));

  expect(body).toMatchObject({ stamp: { count: 2, bonusCount: 1 }, card: { stamps: 3 } });
});

it("knows where the first release's cards were served", async () => {
  const [stamped] = await runSql('select card_id, branch_id from stamps where undone_at is null');

  const served = await runSql("select id, served_branch_ids from cards where served_branch_ids <> '{}'");

  expect(served).toEqual([{ id: stamped.card_id, served_branch_ids: [stamped.branch_id] }]);
});
