import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { addressOf, callerOf, createFurnishedCafe, examples, prepare, sendExample } from '../examples';
import { bodyOf } from '../support';

const cafe = await createFurnishedCafe();

const under = '/platform/businesses/:businessId';
const exampleOf = (wanted) => examples.find(({ route }) => route === wanted);

const signedIn = 'accessToken refreshToken staff business role';
const business = 'id name logoUrl coverUrl categories phone email website defaultLanguage createdAt';
const member = 'id businessId email displayName role branchIds status';
const card =
  'id programId customerId businessId stamps cardToken status lastVisitAt createdAt code customer rewards';
const order =
  'id businessId branchId customerId source tableLabel items total note status createdAt updatedAt';
const booking = 'branchId guestName resourceType partySize localStart localEnd';
const reservation = `${booking} id customerId resourceLabel start end status note`;
const program = 'name terms stampsRequired rewardText rewardValidityDays branchIds status';
const campaign = 'type title body startAt endAt branchIds audienceType status';
const product = 'categoryId name description price currency available branchIds';

// Other teams' programs send only these fields, and rely on these in the answer.
it.each([
  ['POST /auth/login', 'email password', signedIn],
  ['POST /auth/refresh', 'refreshToken', 'accessToken refreshToken'],
  ['POST /auth/accept-invite', 'code displayName password', signedIn],
  ['PATCH /business', 'name', business],
  [
    'POST /branches',
    'name address timezone hours active',
    'id businessId name address timezone hours active',
  ],
  ['POST /programs', program, `${program} id businessId createdAt`],
  ['POST /groups', 'name rule', 'id businessId name rule customerIds'],
  ['POST /campaigns', `${campaign} groupId`, `${campaign} id businessId coverUrl groupId pushSentAt`],
  ['POST /campaigns/:id/push', '', 'deliveries'],
  ['POST /forms', 'languages questions active', 'id businessId languages questions active'],
  ['POST /forms/:id/analyse', 'periodDays', 'id formId periodDays summary themes createdAt'],
  ['POST /staff', 'email role branchIds', member],
  ['POST /staff/:id/revoke', '', member],
  ['POST /cards', 'programId branchId displayName phone', card],
  ['POST /cards/lookup', 'code branchId', card],
  ['POST /stamps', 'cardId branchId count', 'stamp card issuedRewards'],
  ['POST /stamps/:id/undo', '', card],
  [
    'POST /rewards/:id/redeem',
    'branchId',
    'id cardId customerId programId status issuedAt expiresAt usedAt usedBranchId usedByStaffId',
  ],
  ['GET /menu', '', 'categories'],
  ['POST /menu/categories', 'name sortIndex', 'id businessId name sortIndex'],
  ['POST /menu/products', product, `${product} id imageUrl`],
  ['POST /orders', 'branchId items', order],
  ['POST /orders/:id/status', 'status', order],
  ['POST /reservations', booking, reservation],
  ['POST /reservations/:id/status', 'status', reservation],
  ['GET /analytics', '', 'totals previous series branches'],
  ['POST /images', 'file', 'url thumbnailUrl'],
  ['POST /imports/menu', 'file', 'created updated skipped'],
  ['POST /imports/customers', 'file', 'created updated skipped'],
  ['POST /platform/businesses', 'name phone email country currency defaultLanguage ownerEmail', business],
  [
    `PUT ${under}/subscription`,
    'plan status currentPeriodEnd',
    'businessId plan status currentPeriodEnd cardBrand last4',
  ],
  [`POST ${under}/customers`, 'externalId displayName language', 'id displayName phone language'],
  [`POST ${under}/cards`, 'customerId programId', card],
  [`GET ${under}/storefront`, '', 'profile hours menu programs campaigns forms'],
  [`POST ${under}/orders`, 'branchId items customerId', order],
  [`POST ${under}/reservations`, `${booking} customerId`, reservation],
  [`POST ${under}/reservations/:reservationId/cancel`, 'customerId', reservation],
  [
    `POST ${under}/responses`,
    'formId branchId language answers',
    'id formId branchId language answers createdAt',
  ],
])('keeps the fields of %s', async (route, sent, answered) => {
  const example = exampleOf(route);
  const onlySent = (fields) =>
    fields && Object.fromEntries(sent.split(' ').map((name) => [name, fields[name]]));

  const answer = await bodyOf(
    sendExample({ ...example, body: onlySent(example.body), upload: onlySent(example.upload) }, cafe),
  );

  expect(Object.keys(answer)).toEqual(expect.arrayContaining(answered.split(' ')));
});

describe('a repeat with the same Idempotency-Key', () => {
  const setBranchActive = (active) => bodyOf(cafe.owner.patch(`/branches/${cafe.branch.id}`, { active }));

  it.each([
    'POST /stamps',
    'POST /rewards/:id/redeem',
    'POST /campaigns/:id/push',
    'POST /orders',
    'POST /reservations',
    'POST /reservations/walk-ins',
    `POST ${under}/orders`,
    `POST ${under}/reservations`,
    `POST ${under}/responses`,
  ])('gets the first answer of %s, even once the branch is deactivated', async (route) => {
    const request = await prepare(exampleOf(route), cafe);
    const caller = await callerOf(request, cafe);
    const key = randomUUID();
    const first = await bodyOf(caller.post(addressOf(request), request.body, key));

    await setBranchActive(false);
    const repeat = await caller.post(addressOf(request), request.body, key);
    await setBranchActive(true);

    expect(repeat.body).toEqual(first);
  });
});
