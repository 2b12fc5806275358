import { addResponses, createCafe, createForm, earnReward, openApp, screen, tap } from './support';

describe('the branch picker', () => {
  it('carries the branch chosen at the counter into reports', async () => {
    const phone = await openApp((await createCafe()).owner, '/orders');
    await tap('Branch: Branch A');
    await tap('Branch B', 'radio');

    await phone.restart('/exports');

    expect(await screen.findByRole('button', { name: 'Branch: Branch B' })).toBeOnTheScreen();
  });

  it('leaves the counter at its branch when a report covers them all', async () => {
    const phone = await openApp((await createCafe()).owner, '/exports');
    await tap('Branch: All branches');
    await tap('Branch B', 'radio');
    await tap('Branch: Branch B');
    await tap('All branches', 'radio');

    await phone.restart('/orders');

    expect(await screen.findByRole('button', { name: 'Branch: Branch B' })).toBeOnTheScreen();
  });
});

describe('an insight', () => {
  it('about expiring rewards leads to their holders, with a way to call', async () => {
    const cafe = await createCafe({ rewardValidityDays: 3 });
    await earnReward(cafe, { displayName: 'Rauf Əliyev' });
    await openApp(cafe.owner, '/analytics');

    await tap(/1 reward expires within 7 days/);

    expect(await screen.findByText('Rauf Əliyev')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Call' })).toBeOnTheScreen();
  });

  it('about a fallen rating leads to the low ratings of its period', async () => {
    const cafe = await createCafe();
    await addResponses(cafe, await createForm(cafe), [{ rating: 5 }, { rating: 1 }]);

    await openApp(cafe.owner, '/feedback?days=7&lowRating=true');

    expect(await screen.findByText('1 response')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: '7 days' })).toBeChecked();
  });

  it('about a slow branch starts a campaign at that branch alone', async () => {
    const cafe = await createCafe();
    await openApp(cafe.owner, `/campaigns/new?branchId=${cafe.otherBranch.id}`);

    await tap(/Fill a quiet day/);

    expect(await screen.findByRole('checkbox', { name: /^Branch/, checked: true })).toHaveAccessibleName(
      'Branch B',
    );
  });
});
