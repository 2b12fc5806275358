import Fastify from 'fastify';
import { expect, it } from 'vitest';
import { guardRoutes } from '../../src/http/guard';
import { server, visitor } from '../support';

it('answers the health check', async () => {
  expect((await visitor.get('/health')).status).toBe(200);
});

it('describes its routes in an OpenAPI document', async () => {
  const { body } = await visitor.get('/openapi.json');

  expect(body.paths['/stamps'].post.requestBody.content['application/json'].schema.required).toEqual([
    'cardId',
    'branchId',
    'count',
  ]);
});

it('refuses to start with a route that declares no permission', () => {
  const app = Fastify();
  guardRoutes(app, server.context);

  expect(() => app.get('/open', () => 'hello')).toThrow('GET /open declares no permission');
});

it('answers an unknown address with a coded error', async () => {
  expect(await visitor.get('/nowhere')).toMatchObject({ status: 404, body: { code: 'not_found' } });
});

it('refuses a body over a megabyte', async () => {
  const response = await visitor.post('/auth/login', { email: 'x'.repeat(1_100_000) });

  expect(response).toMatchObject({ status: 413, body: { code: 'too_large' } });
});
