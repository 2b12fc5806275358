import { describe, expect, it } from 'vitest';
import { buildApp } from '../../src/app';
import { createAccessTokens } from '../../src/services/auth/access-tokens';
import {
  createFurnishedCafe,
  documentedFields,
  examples,
  examplesFor,
  placesIn,
  platformCaller,
  prepare,
  send,
  sendExample,
} from '../examples';
import { addMember, bodyOf, createClient, platform, runSql, server, visitor } from '../support';

const cafe = await createFurnishedCafe();

async function prepareAll(chosen, business) {
  const requests = [];
  for (const example of chosen) requests.push(await prepare(example, business));
  return requests;
}

// A refused request changes nothing, so these serve every test of a refusal.
const appRequests = await prepareAll(examplesFor('owner'), cafe);
const platformRequests = await prepareAll(examplesFor('platform'), cafe);

async function expectAllRefused(caller, requests, status, code) {
  for (const request of requests)
    expect.soft(await send(caller, request), request.route).toMatchObject({ status, body: { code } });
}

describe('the walk', () => {
  async function readRouteTable() {
    const routes = new Set();
    const app = buildApp(server.context);
    app.addHook('onRoute', ({ method, url }) => void (method !== 'HEAD' && routes.add(`${method} ${url}`)));
    await app.ready();
    await app.close();
    return routes;
  }

  const namesOf = (example, fields) => fields.map(({ path }) => `${example.route} ${path.join('.')}`);

  it('has an example in tests/examples for every route that the server has', async () => {
    expect(new Set(examples.map(({ route }) => route))).toEqual(await readRouteTable());
  });

  it('has an example of every id that a request may hold', () => {
    const documented = examples.flatMap((example) =>
      namesOf(
        example,
        documentedFields(example).filter(({ schema }) => schema.format === 'uuid'),
      ),
    );
    const made = examples.flatMap((example) =>
      namesOf(
        example,
        placesIn(example).filter(({ value }) => typeof value === 'function'),
      ),
    );

    expect(documented).toContain('POST /orders body.items.0.productId');
    expect(documented.filter((name) => !made.includes(name))).toEqual([]);
  });
});

it.each(['visitor', 'staff', 'manager', 'owner', 'platform'])(
  'answers every route that is open to the %s',
  async (role) => {
    for (const example of examplesFor(role)) {
      const { status, body } = await sendExample(example, cafe, role);
      expect.soft(status, `${example.route} ${body.code}`).toBeLessThan(300);
    }
  },
);

it.each(['staff', 'manager'])('refuses the %s every other route', async (role) => {
  const closed = appRequests.filter(({ callers }) => !callers.includes(role));

  await expectAllRefused(cafe[role], closed, 403, 'forbidden');
});

it('refuses every private route without a token', async () => {
  await expectAllRefused(visitor, [...appRequests, ...platformRequests], 401, 'not_signed_in');
});

it('refuses a token signed with another secret', async () => {
  const [session] = await runSql('select id from sessions where staff_id = $1', [cafe.owner.id]);
  const token = createAccessTokens('not the secret that this server has').issue(
    session.id,
    new Date().toISOString(),
  );

  await expectAllRefused(createClient(token), appRequests, 401, 'not_signed_in');
});

it("refuses the platform key on the app's routes", async () => {
  await expectAllRefused(platformCaller, appRequests, 401, 'not_signed_in');
});

it("refuses an owner on the platform's routes", async () => {
  await expectAllRefused(cafe.owner, platformRequests, 401, 'not_signed_in');
});

it('refuses a revoked owner every route', async () => {
  const revoked = await addMember(cafe.business, 'owner');
  await bodyOf(cafe.owner.post(`/staff/${revoked.id}/revoke`));

  await expectAllRefused(revoked, appRequests, 401, 'not_signed_in');
});

describe('an inactive business', () => {
  const switchOff = ({ business }) => bodyOf(platform.patch(`/businesses/${business.id}`, { active: false }));

  it('refuses its owner every route', async () => {
    const closed = await createFurnishedCafe();
    await switchOff(closed);

    await expectAllRefused(closed.owner, appRequests, 403, 'no_active_business');
  });

  it("refuses its customers' requests", async () => {
    const closed = await createFurnishedCafe();
    const requests = await prepareAll(
      examplesFor('platform').filter((example) => !example.whileInactive),
      closed,
    );
    await switchOff(closed);

    await expectAllRefused(platformCaller, requests, 403, 'no_active_business');
  });

  it('can still be read, billed, asked to erase someone, and switched on', async () => {
    const closed = await createFurnishedCafe();

    for (const request of await prepareAll(
      examples.filter((example) => example.whileInactive),
      closed,
    )) {
      await switchOff(closed);
      expect.soft((await send(platformCaller, request)).status, request.route).toBeLessThan(300);
    }
  });
});
