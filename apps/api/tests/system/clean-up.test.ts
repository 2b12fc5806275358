import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { cleanUp } from '../../src/jobs/clean-up';
import {
  bodyOf,
  clock,
  createCafe,
  createCampaign,
  createCard,
  createImage,
  createProduct,
  runQueuedJobs,
  runSql,
  server,
  stamp,
  uniqueEmail,
  visitor,
} from '../support';

async function cleanUpAfter(duration) {
  clock.advance(duration);
  await cleanUp(server.context);
}

describe('an idempotency key', () => {
  async function stampsAfterRepeating(wait) {
    const cafe = await createCafe();
    const card = await createCard(cafe);
    const key = randomUUID();
    await stamp(cafe, card, { key });
    await cleanUpAfter(wait);
    return (await stamp(cafe, card, { key })).body.card.stamps;
  }

  it('is honoured for seven days', async () => {
    expect(await stampsAfterRepeating({ days: 7 })).toBe(1);
  });

  it('is forgotten after that', async () => {
    expect(await stampsAfterRepeating({ days: 7, seconds: 1 })).toBe(2);
  });
});

it.each([
  [29, 1],
  [30, 0],
])('after %i idle days keeps %i of a session', async (days, kept) => {
  const cafe = await createCafe();

  await cleanUpAfter({ days });

  expect(await runSql('select from sessions where staff_id = $1', [cafe.staff.id])).toHaveLength(kept);
});

it.each([
  [59, 1],
  [60, 0],
])('after %i minutes keeps %i of a reset code', async (minutes, kept) => {
  const cafe = await createCafe();
  await visitor.post('/auth/forgot-password', { email: cafe.staff.email });
  await runQueuedJobs();

  await cleanUpAfter({ minutes });

  expect(await runSql('select from password_resets where staff_id = $1', [cafe.staff.id])).toHaveLength(kept);
});

it.each([
  [6, false],
  [7, true],
])("after %i days has an invitation's code gone and shown as expired: %s", async (days, isDead) => {
  const cafe = await createCafe();
  const { id } = await bodyOf(
    cafe.owner.post('/staff', { email: uniqueEmail(), role: 'owner', branchIds: [] }),
  );
  await runQueuedJobs();

  await cleanUpAfter({ days });

  expect(await runSql('select code_hash is null as gone from invitations where staff_id = $1', [id])).toEqual(
    [{ gone: isDead }],
  );
  expect((await cafe.owner.get(`/staff/${id}`)).body.invitationExpired).toBe(isDead);
});

it('clears only the throttle counts that have run out', async () => {
  await runSql("insert into rate_limits values ('over', 1, $1), ('running', 1, $2)", [
    Date.now() - 1,
    Date.now() + 600_000,
  ]);

  await cleanUp(server.context);

  expect(await runSql("select key from rate_limits where key in ('over', 'running')")).toEqual([
    { key: 'running' },
  ]);
});

it('clears a job that failed for good a week ago', async () => {
  const [{ id }] = await runSql(
    "select id from graphile_worker.add_job('failing', run_at => now() - interval '8 days')",
  );
  await runSql('select from graphile_worker.permanently_fail_jobs($1)', [[id]]);

  await cleanUp(server.context);

  expect(await runSql('select from graphile_worker.jobs where id = $1', [id])).toEqual([]);
});

describe('a picture', () => {
  const statusOf = async ({ url }) => (await visitor.get(new URL(url).pathname)).status;

  it.each([
    [7, 200],
    [8, 404],
  ])('that nothing shows answers after %i days with %i', async (days, status) => {
    const image = await createImage(await createCafe());

    await cleanUpAfter({ days });

    expect(await statusOf(image)).toBe(status);
  });

  it.each([
    ['a logo', (cafe, logoUrl) => bodyOf(cafe.owner.patch('/business', { logoUrl }))],
    ["a business's cover", (cafe, coverUrl) => bodyOf(cafe.owner.patch('/business', { coverUrl }))],
    ["a product's", (cafe, imageUrl) => createProduct(cafe, { imageUrl })],
    ["a campaign's", (cafe, coverUrl) => createCampaign(cafe, { coverUrl })],
  ])('stays while it is %s', async (_use, show) => {
    const cafe = await createCafe();
    const image = await createImage(cafe);
    await show(cafe, image.url);

    await cleanUpAfter({ days: 8 });

    expect(await statusOf(image)).toBe(200);
  });

  it('can be shown nowhere but in those four places', async () => {
    expect(await runSql("select from pg_constraint where confrelid = 'images'::regclass")).toHaveLength(4);
  });
});
