import { expect, it } from 'vitest';
import { buildApp } from '../../src/app';
import { documentedFields, examples, placesIn } from '../examples';
import { server } from '../support';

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
