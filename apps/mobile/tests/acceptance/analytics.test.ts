import { createCafe, createCard, daysBeforeNow, openApp, recordPastStamp, screen, tap } from '../support';

it('9: of stamps 10 and 40 days ago, 30 days count one and 90 days count two', async () => {
  const cafe = await createCafe();
  const card = await createCard(cafe);
  await recordPastStamp(cafe, card, daysBeforeNow(10));
  await recordPastStamp(cafe, card, daysBeforeNow(40));
  await openApp(cafe.owner, '/analytics');

  await tap('30 days', 'radio');
  expect(await screen.findByRole('radio', { name: 'Stamps: 1, No change' })).toBeOnTheScreen();

  await tap('90 days', 'radio');
  expect(await screen.findByRole('radio', { name: 'Stamps: 2, New' })).toBeOnTheScreen();
});
