import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import {
  addMember,
  bodyOf,
  createCafe,
  createCard,
  earnReward,
  runProgramAtBothBranches,
  stamp,
  times,
} from '../support';

const lookUp = (cafe, code, branch = cafe.branch) =>
  cafe.owner.post('/cards/lookup', { code, branchId: branch.id });

it('looks a card up by its QR payload', async () => {
  const cafe = await createCafe();
  const card = await createCard(cafe);

  expect((await lookUp(cafe, card.code)).body.id).toBe(card.id);
});

it('looks a card up by its token alone, in any case and with spaces or dashes', async () => {
  const cafe = await createCafe();
  const card = await createCard(cafe);
  const typed =
    ` ${card.cardToken.slice(0, 3)} ${card.cardToken.slice(3, 6)}-${card.cardToken.slice(6)}`.toLowerCase();

  expect((await lookUp(cafe, typed)).body.id).toBe(card.id);
});

it("refuses a token with another customer's id", async () => {
  const cafe = await createCafe();
  const card = await createCard(cafe);

  expect((await lookUp(cafe, `${randomUUID()}:${card.cardToken}`)).body.code).toBe('card_not_found');
});

it("doesn't know another business's card", async () => {
  const [cafe, rival] = await times(2, () => createCafe());

  expect((await lookUp(cafe, (await createCard(rival)).code)).body.code).toBe('card_not_found');
});

it("says at lookup that the programme doesn't run at this branch", async () => {
  const cafe = await createCafe();
  const card = await createCard(cafe);

  expect((await lookUp(cafe, card.code, cafe.otherBranch)).body.code).toBe('program_not_at_branch');
});

it.each([
  '050 123 45 67',
  '1234567',
  '+994 50 123',
  'ilqar',
  'ILQAR',
  'memmedov',
  'mammadov',
  'Məmmədov ilq',
])('finds İlqar Məmmədov, +994501234567, by "%s"', async (search) => {
  const cafe = await createCafe();
  const card = await createCard(cafe, { displayName: 'İlqar Məmmədov', phone: '+994501234567' });
  await createCard(cafe, { displayName: 'Someone Else', phone: '+994559998877' });

  expect((await cafe.staff.get('/cards', { search })).body.items).toMatchObject([{ id: card.id }]);
});

it.each(['%', 'a ə|', 'a ə.*', 'a ə(', 'a ***ə', 'a ə\\'])(
  'treats the signs in a search for "%s" as text',
  async (search) => {
    const cafe = await createCafe();
    await createCard(cafe);

    expect((await cafe.staff.get('/cards', { search })).body.items).toEqual([]);
  },
);

it('finds a name of the greatest length, with four spellings in the widest letters', async () => {
  const cafe = await createCafe();
  const syllables = Array.from({ length: 118 }, (_, index) => String.fromCodePoint(0xac01 + index * 93));
  const card = await createCard(cafe, { displayName: `Şə${syllables.join('')}` });

  expect((await cafe.staff.get('/cards', { search: 'sha' })).body.items).toMatchObject([{ id: card.id }]);
});

it('carries no card token in a list', async () => {
  const cafe = await createCafe();
  const card = await createCard(cafe);

  const list = JSON.stringify(await bodyOf(cafe.staff.get('/cards')));

  expect(list).toContain(card.id);
  expect(list).not.toContain(card.cardToken);
});

it('pages through cards with the same last visit without a gap or a repeat', async () => {
  const cafe = await createCafe();
  const cards = await times(5, () => createCard(cafe));

  const first = await bodyOf(cafe.staff.get('/cards', { limit: 3 }));
  const second = await bodyOf(cafe.staff.get('/cards', { limit: 3, cursor: first.nextCursor }));

  const idsOf = (list) => list.map((card) => card.id).sort();
  expect(idsOf([...first.items, ...second.items])).toEqual(idsOf(cards));
});

it('refuses a damaged cursor', async () => {
  const cafe = await createCafe();

  expect((await cafe.staff.get('/cards', { cursor: 'nonsense' })).body.fields).toEqual({ cursor: 'invalid' });
});

it.each(['/cards', '/rewards', '/customers'])(
  'lists nothing at %s for a branch without the programme',
  async (path) => {
    const cafe = await createCafe();
    await earnReward(cafe);
    const outsider = await addMember(cafe.business, 'manager', [cafe.otherBranch]);

    expect((await outsider.get(path)).body.items).toEqual([]);
  },
);

it('refuses a card to a member whose branches lack its programme', async () => {
  const cafe = await createCafe();
  const card = await createCard(cafe);
  const outsider = await addMember(cafe.business, 'manager', [cafe.otherBranch]);

  expect((await outsider.get(`/cards/${card.id}`)).status).toBe(403);
});

it('tells who stamped, where and at what time on the branch clock', async () => {
  const cafe = await createCafe();
  const card = await createCard(cafe);
  await stamp(cafe, card);

  const { items } = await bodyOf(cafe.staff.get(`/cards/${card.id}/history`));

  expect(items[0]).toMatchObject({
    staffName: 'Test staff',
    branchName: 'Branch A',
    localAt: '2027-03-10T12:00',
  });
});

it('names neither the place nor the person in history from another branch', async () => {
  const cafe = await createCafe();
  await runProgramAtBothBranches(cafe);
  const card = await createCard(cafe);
  await stamp(cafe, card, { by: cafe.owner, at: cafe.otherBranch });

  const { items } = await bodyOf(cafe.staff.get(`/cards/${card.id}/history`));

  expect(items[0]).toMatchObject({ atAnotherBranch: true, branchName: null, staffName: null });
});
