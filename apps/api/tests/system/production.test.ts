import pg from 'pg';
import { expect, it } from 'vitest';
import {
  bodyOf,
  createCard,
  createClient,
  createProgram,
  password,
  runSql,
  stamp,
  times,
  visitor,
} from '../support';
import { eventually, prepareHost } from '../support/production';

async function deploy() {
  const host = await prepareHost();
  await host.run('migrate');
  const server = host.start();
  await server.serve();
  return { host, server };
}

async function join(host, email) {
  const code = await host.codeMailedTo(email);
  const session = await bodyOf(visitor.post('/auth/accept-invite', { code, displayName: 'Nigar', password }));
  return { ...createClient(session.accessToken), id: session.staff.id };
}

it('takes a business from an empty database to a stamp and a revocation', async () => {
  const { host } = await deploy();
  await host.run('business:create', [
    '--name=Nar',
    '--phone=+994125550100',
    '--email=nar@example.com',
    '--owner-email=nigar@example.com',
    '--country=AZ',
    '--currency=AZN',
    '--language=az',
  ]);
  const owner = await join(host, 'nigar@example.com');
  const stepsDone = async () => Object.values((await bodyOf(owner.get('/setup'))).done);
  expect(await stepsDone()).toEqual([false, false, false, false]);

  await owner.patch('/business', { categories: ['cafe'] });
  const branch = await bodyOf(
    owner.post('/branches', { name: 'Sahil', address: 'Bulvar', timezone: 'Asia/Baku' }),
  );
  const program = await createProgram({ owner, branch });
  await owner.post('/staff', { email: 'lale@example.com', role: 'staff', branchIds: [branch.id] });
  expect(await stepsDone()).toEqual([true, true, true, true]);

  const cafe = { owner, branch, program, staff: await join(host, 'lale@example.com') };
  const card = await createCard(cafe);
  expect((await stamp(cafe, card)).body.card.stamps).toBe(1);

  await owner.post(`/staff/${cafe.staff.id}/revoke`);
  expect((await stamp(cafe, card)).status).toBe(401);
});

it('answers the request in flight before it stops on SIGTERM', async () => {
  const { server } = await deploy();
  const blocker = new pg.Client(process.env.TEST_DATABASE_URL);
  await blocker.connect();
  await blocker.query('begin; lock table rate_limits');
  const inFlight = visitor.post('/auth/forgot-password', { email: 'nigar@example.com' });
  const waitingForLock = "select from pg_locks where relation = 'rate_limits'::regclass and not granted";
  await eventually(async () => (await runSql(waitingForLock)).length > 0);

  server.signal('SIGTERM');
  await eventually(() => server.output.includes('draining'));
  await blocker.end();

  expect((await inFlight).status).toBe(204);
  expect(await server.exitCode).toBe(0);
});

it('refuses to start on bad settings, and names each', async () => {
  const server = (await prepareHost()).start({ JWT_SECRET: 'short', PLATFORM_API_KEY: undefined });

  expect(await server.exitCode).toBe(1);
  expect(server.output).toContain('JWT_SECRET must be at least 32 characters\nPLATFORM_API_KEY is not set');
});

it('refuses to start before the database is migrated', async () => {
  const server = (await prepareHost()).start();

  expect(await server.exitCode).toBe(1);
  expect(server.output).toContain('npm run migrate');
});

it('takes a setting that is present but empty as unset', async () => {
  const host = await prepareHost();

  const server = host.start({ HOST: '', PUSH_GATEWAY_URL: '', FEEDBACK_MODEL_COMMENTS: ' ', JWT_SECRET: '' });

  expect(await server.exitCode).toBe(1);
  expect(server.output.match(/^[A-Z_]{4,} .*/gm)).toEqual(['JWT_SECRET is not set']);
});

it('migrates once when three processes migrate together', async () => {
  const host = await prepareHost();

  const runs = await times(3, () => host.run('migrate'));

  expect(runs.map(({ stdout }) => /Applied 001|up to date/.exec(stdout)[0]).sort()).toEqual([
    'Applied 001',
    'up to date',
    'up to date',
  ]);
});
