import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { documentedFields, examples, operationOf } from '../examples';
import {
  addMember,
  bodyOf,
  createCafe,
  createCampaign,
  createCategory,
  createRecipient,
  earnReward,
  visitor,
} from '../support';

const cafe = await createCafe();
await createRecipient(cafe);

/** Without axios, which would choose the content type itself. */
function call(method, path, { type = undefined, body = undefined }) {
  const headers = {
    authorization: `Bearer ${cafe.owner.session.accessToken}`,
    'idempotency-key': randomUUID(),
    ...(type && { 'content-type': type }),
  };
  return fetch(process.env.TEST_API_URL + path, { method, headers, body });
}

describe.each([
  ['nothing', {}],
  ['{}', { type: 'application/json', body: '{}' }],
  ['only a JSON content type', { type: 'application/json; charset=utf-8' }],
  ["only a form's content type", { type: 'application/x-www-form-urlencoded' }],
])('sending %s for a body', (_name, sent) => {
  it.each([
    ['undoes a stamp', 'POST', async () => `/stamps/${(await earnReward(cafe)).stamp.id}/undo`],
    ['revokes a member', 'POST', async () => `/staff/${(await addMember(cafe.business, 'owner')).id}/revoke`],
    ['sends a push', 'POST', async () => `/campaigns/${(await createCampaign(cafe)).id}/push`],
    ['deletes a record', 'DELETE', async () => `/menu/categories/${(await createCategory(cafe)).id}`],
  ])('%s', async (_action, method, makePath) => {
    expect((await call(method, await makePath(), sent)).status).toBeLessThan(300);
  });
});

it.each([
  ['broken JSON', 'application/json', '{"name":'],
  ['no body', 'application/json', ''],
  ['a form', 'application/x-www-form-urlencoded', 'name=Regulars'],
  ['plain text', 'text/plain', 'Regulars'],
  ['a prototype', 'application/json', '{"name": "Regulars", "__proto__": {}}'],
  ['deep nesting', 'application/json', `{"name": ${'['.repeat(100_000)}${']'.repeat(100_000)}}`],
])('answers %s with 422 where it needs a JSON body', async (_name, type, body) => {
  expect((await call('POST', '/groups', { type, body })).status).toBe(422);
});

it.each([
  ['a broken escape', '%zz'],
  ['an overlong id', 'a'.repeat(200)],
])('answers %s in a path with a coded error', async (_name, id) => {
  expect((await visitor.get(`/images/${id}`)).body.code).toBe('unreadable_request');
});

it.each(['/rewards?status=', '/analytics?days=&branchId=', '/cards?search=&cursor=&limit='])(
  'takes the empty parameters of %s as unset',
  async (address) => {
    expect((await cafe.owner.get(address)).status).toBe(200);
  },
);

it("pages categories in the menu's order", async () => {
  const own = await createCafe();
  for (const sortIndex of [10, 2, 1])
    await own.owner.post('/menu/categories', { name: { en: 'Tea' }, sortIndex });

  const first = await bodyOf(own.staff.get('/menu/categories', { limit: 2 }));
  const second = await bodyOf(own.staff.get('/menu/categories', { cursor: first.nextCursor }));

  expect([first, second].map(({ items }) => items.map(({ sortIndex }) => sortIndex))).toEqual([[1, 2], [10]]);
});

describe('the OpenAPI document', () => {
  const routesWhere = (isWrong) =>
    examples.filter((example) => isWrong(operationOf(example), example)).map(({ route }) => route);

  it('has a summary for every route', () => {
    expect(routesWhere(({ summary }) => !summary)).toEqual([]);
  });

  it("names a route's permission and the roles that have it", () => {
    expect(operationOf({ route: 'POST /programs' })).toMatchObject({
      'x-permission': 'programs.manage',
      description: 'Needs the permission `programs.manage` (owner, manager).',
    });
  });

  it('describes every field of every upload', () => {
    const lacksField = ({ requestBody }, { upload = {} }) =>
      Object.keys(upload).some(
        (field) => !requestBody?.content['multipart/form-data']?.schema.properties[field],
      );

    expect(routesWhere(lacksField)).toEqual([]);
  });

  it("names the media type of an answer that isn't JSON", () => {
    expect(operationOf({ route: 'GET /exports/:kind' }).responses[200].content).toHaveProperty('text/csv');
  });

  it("gives a cursor to every list but the menu's whole order", () => {
    const isList = ({ responses }) =>
      responses[200]?.content?.['application/json']?.schema.properties?.nextCursor;
    const takesCursor = (example) => documentedFields(example).some(({ path }) => path.at(-1) === 'cursor');

    expect(routesWhere((operation, example) => isList(operation) && !takesCursor(example))).toEqual([
      'GET /menu/categories/order',
      'POST /menu/categories/order',
    ]);
  });
});
