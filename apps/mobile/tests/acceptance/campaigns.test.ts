import {
  createCafe,
  createCampaign,
  createGroup,
  createRecipient,
  openApp,
  readCampaign,
  readDeliveries,
  screen,
  tap,
} from '../support';

it('8: a push to a group of three logs three deliveries, is marked sent and disables the button', async () => {
  const cafe = await createCafe();
  const [, ...members] = await Promise.all([1, 2, 3, 4].map(() => createRecipient(cafe)));
  const group = await createGroup(cafe, { customerIds: members.map((member) => member.id) });
  const campaign = await createCampaign(cafe, { group });
  await openApp(cafe.manager, '/campaigns');
  await tap(/Spring treat/);

  await tap('Send push');
  await tap('Send to 3 customers');

  expect(await screen.findByRole('button', { name: 'Push sent' })).toBeDisabled();
  expect(await readDeliveries(cafe, campaign)).toHaveLength(3);
  expect((await readCampaign(cafe, campaign)).pushSentAt).not.toBeNull();
});
