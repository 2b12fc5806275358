import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createCafe, createImage, platform } from '../support';

describe('the profile', () => {
  it.each([
    [{ phone: '012 555 01 42' }, { phone: '+994125550142' }],
    [{ website: 'example.com/menu' }, { website: 'https://example.com/menu' }],
    [{ website: '' }, { website: null }],
    [{ categories: ['cafe', 'cafe', 'bakery'] }, { categories: ['cafe', 'bakery'] }],
    [{ defaultLanguage: 'ru' }, { languages: ['ru', 'en', 'az'] }],
  ])('stores %j as %j', async (sent, stored) => {
    const { owner, staff } = await createCafe();

    await owner.patch('/business', sent);

    expect((await staff.get('/business')).body).toMatchObject({ name: 'Test Café', ...stored });
  });

  it.each([
    { name: ' ' },
    { phone: '12' },
    { website: 'javascript:alert(1)' },
    { website: 'two words.az' },
    { languages: ['az'] },
  ])('refuses %j', async (fault) => {
    const { body } = await (await createCafe()).owner.patch('/business', fault);

    expect(Object.keys(body.fields)).toEqual(Object.keys(fault));
  });

  it('removes the cover and keeps the logo', async () => {
    const cafe = await createCafe();
    const { url } = await createImage(cafe);
    await cafe.owner.patch('/business', { logoUrl: url, coverUrl: url });

    const { body } = await cafe.owner.patch('/business', { coverUrl: null });

    expect(body).toMatchObject({ logoUrl: url, coverUrl: null });
  });

  it("refuses another business's picture", async () => {
    const { url } = await createImage(await createCafe());

    expect((await (await createCafe()).owner.patch('/business', { logoUrl: url })).body.code).toBe(
      'image_unknown',
    );
  });
});

describe('the subscription', () => {
  const plus = { plan: 'Plus', status: 'active', currentPeriodEnd: '2027-04-01T00:00:00.000Z' };

  it('is missing until billing mirrors one for this business', async () => {
    await (await createCafe()).platform.put('/subscription', plus);

    expect((await (await createCafe()).owner.get('/subscription')).status).toBe(404);
  });

  it('is replaced whole by the latest mirror', async () => {
    const cafe = await createCafe();
    await cafe.platform.put('/subscription', { ...plus, cardBrand: 'Visa', last4: '4417' });

    await cafe.platform.put('/subscription', { ...plus, status: 'past_due' });

    expect((await cafe.owner.get('/subscription')).body).toMatchObject({ status: 'past_due', last4: null });
  });

  it('is mirrored while the business is switched off', async () => {
    const cafe = await createCafe();
    await platform.patch(`/businesses/${cafe.business.id}`, { active: false });

    expect((await cafe.platform.put('/subscription', plus)).status).toBe(200);
  });

  it("takes no more of a card's number than four digits", async () => {
    const { body } = await (await createCafe()).platform.put('/subscription', { ...plus, last4: '44174417' });

    expect(body.fields).toEqual({ last4: 'invalid' });
  });
});

it.each([
  'PATCH /business',
  'GET /setup',
  'POST /setup/dismiss',
  'POST /branches',
  'PATCH /branches/:id',
  'GET /staff',
  'POST /staff',
  'GET /staff/:id',
  'PATCH /staff/:id',
  'POST /staff/:id/resend',
  'POST /staff/:id/revoke',
  'GET /subscription',
  'GET /activity',
])('refuses %s to a manager', async (route) => {
  const [method, path] = route.replace(':id', randomUUID()).split(' ');

  expect((await (await createCafe()).manager.send(method, path)).body.code).toBe('forbidden');
});
