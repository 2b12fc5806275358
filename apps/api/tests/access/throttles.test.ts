import { describe, expect, it } from 'vitest';
import { buildApp } from '../../src/app';
import { trafficDefaults } from '../../src/settings';
import { createCafe, password, server, times } from '../support';

// These addresses are only ever written into injected requests. Nothing connects to them.
const [proxy, cafeAddress, stranger] = ['192.0.2.1', '198.51.100.7', '203.0.113.9'];

describe('the login throttle behind a proxy', () => {
  const app = buildApp(server.context, { ...trafficDefaults, trustedProxies: proxy });

  const logIn = ({ email }, typed, forwardedFor, remoteAddress = proxy) =>
    app.inject({
      method: 'POST',
      url: '/auth/login',
      remoteAddress,
      headers: { 'x-forwarded-for': forwardedFor },
      body: { email, password: typed },
    });

  it('lets a member in from the café though a stranger has used up their own guesses', async () => {
    const { staff } = await createCafe();
    await times(60, () => logIn(staff, 'guess', stranger));

    expect((await logIn(staff, password, stranger)).statusCode).toBe(429);
    expect((await logIn(staff, password, cafeAddress)).statusCode).toBe(200);
  });

  it("lets a colleague in from the address of one person's typos", async () => {
    const { staff, manager } = await createCafe();
    await times(250, () => logIn(staff, 'typo', cafeAddress));

    expect((await logIn(manager, password, cafeAddress)).statusCode).toBe(200);
  });

  it('believes only the address that the proxy itself added', async () => {
    const { staff } = await createCafe();
    await times(10, (index) => logIn(staff, 'guess', `198.51.100.${index}, ${stranger}`));

    expect((await logIn(staff, password, `198.51.100.99, ${stranger}`)).statusCode).toBe(429);
  });

  it("ignores a forwarded address from a caller that isn't the proxy", async () => {
    const { staff } = await createCafe();
    await times(10, (index) => logIn(staff, 'guess', `198.51.100.${index}`, stranger));

    expect((await logIn(staff, password, '198.51.100.99', stranger)).statusCode).toBe(429);
  });

  it('stops guesses at one account after 50 from all addresses together', async () => {
    const { staff } = await createCafe();
    await times(50, (index) => logIn(staff, 'guess', `203.0.113.${100 + index}`));

    expect((await logIn(staff, 'guess', '203.0.113.200')).statusCode).toBe(429);
  });

  it("doesn't hold a burst of right passwords against the member", async () => {
    const { staff } = await createCafe();
    await times(40, () => logIn(staff, password, cafeAddress));

    expect((await logIn(staff, password, cafeAddress)).statusCode).toBe(200);
  });

  it('says in Retry-After how many seconds are left', async () => {
    const { staff } = await createCafe();
    await times(10, () => logIn(staff, 'typo', cafeAddress));

    const seconds = Number((await logIn(staff, password, cafeAddress)).headers['retry-after']);

    expect(seconds).toBeGreaterThan(10 * 60);
    expect(seconds).toBeLessThanOrEqual(15 * 60);
  });
});

describe('the request rate', () => {
  const app = buildApp(server.context, { ...trafficDefaults, requestsPerMinute: 5 });

  const readMe = ({ session }) =>
    app.inject({ url: '/me', headers: { authorization: `Bearer ${session.accessToken}` } });
  const checkHealth = (remoteAddress) => app.inject({ url: '/health', remoteAddress });

  it('holds back the member who exceeds it, and not their colleague', async () => {
    const { staff, manager } = await createCafe();
    await times(5, () => readMe(staff));

    expect(await readMe(staff)).toMatchObject({
      statusCode: 429,
      headers: { 'retry-after': expect.anything() },
    });
    expect((await readMe(manager)).statusCode).toBe(200);
  });

  it("counts those who aren't signed in by their address", async () => {
    await times(5, () => checkHealth(stranger));

    expect((await checkHealth(stranger)).statusCode).toBe(429);
    expect((await checkHealth(cafeAddress)).statusCode).toBe(200);
  });
});
