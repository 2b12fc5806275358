import {
  advanceOrder,
  backdateLastVisit,
  createCafe,
  createCafeWithMenu,
  createCard,
  createOrder,
  daysBeforeNow,
  earnReward,
  fireEvent,
  openApp,
  recordPastStamp,
  screen,
  tap,
} from './support';

/** Two stamps at Branch A and four at Branch B today, after four in the period before. */
async function createBusyCafe() {
  const cafe = await createCafe();
  const card = await createCard(cafe);
  const today = daysBeforeNow(0);
  await recordPastStamp(cafe, card, daysBeforeNow(45), { count: 4 });
  await recordPastStamp(cafe, card, today, { count: 2 });
  await recordPastStamp(cafe, card, today, { count: 4, at: cafe.otherBranch });
  return cafe;
}

async function layOutChart() {
  fireEvent(await screen.findByTestId('chart'), 'layout', { nativeEvent: { layout: { width: 300 } } });
  return screen.findByRole('image', { name: /Peak/ });
}

const branchOrder = () => screen.getAllByText(/^Branch [AB]$/).map((name) => name.props.children);

it('shows how a figure changed from the period before', async () => {
  await openApp((await createBusyCafe()).owner, '/analytics');

  expect(await screen.findByRole('radio', { name: 'Stamps: 6, up 50%' })).toBeOnTheScreen();
});

it('charts the figure that is tapped', async () => {
  await openApp((await createBusyCafe()).owner, '/analytics');

  await tap('New customers: 1, New', 'radio');

  expect(await layOutChart()).toHaveAccessibleName(/^New customers\. Peak · .*: 1$/);
});

it('shows the value of a day that is touched', async () => {
  await openApp((await createBusyCafe()).owner, '/analytics');
  const [plot] = (await layOutChart()).findAll((part) => part.props.onResponderGrant);
  const touch = { nativeEvent: { locationX: 150, locationY: 80 }, preventDefault: jest.fn() };

  fireEvent(plot, 'responderGrant', touch);

  expect(await screen.findByText(/^\w{3}, \d+ \w+.*: 0$/)).toBeOnTheScreen();
});

it('offers the chart as a list of days', async () => {
  await openApp((await createBusyCafe()).owner, '/analytics');

  await tap('Day by day');

  expect(await screen.findAllByText(/^\w{3}, \d+ \w+( \d{4})?$/)).toHaveLength(31);
});

it('narrows the figures to one branch', async () => {
  await openApp((await createBusyCafe()).owner, '/analytics');

  await tap('Branch: All branches');
  await tap('Branch A', 'radio');

  expect(await screen.findByRole('radio', { name: 'Stamps: 2, down 50%' })).toBeOnTheScreen();
});

it('turns the branch comparison round when its heading is tapped', async () => {
  await openApp((await createBusyCafe()).owner, '/analytics');
  await tap('Branches', 'tab');
  await screen.findByText('Branch comparison');
  expect(branchOrder()).toEqual(['Branch B', 'Branch A']);

  await tap('Stamps, highest first');

  expect(branchOrder()).toEqual(['Branch A', 'Branch B']);
});

it('shows a manager of one branch that branch, with nothing to compare', async () => {
  await openApp((await createBusyCafe()).manager, '/analytics');

  expect(await screen.findByRole('radio', { name: /^Stamps: 2,/ })).toBeOnTheScreen();
  expect(screen.queryByRole('tab', { name: 'Branches' })).toBeNull();
});

it('opens a win-back campaign from the insight', async () => {
  const cafe = await createCafe();
  await backdateLastVisit(await createCard(cafe), daysBeforeNow(31));
  await openApp(cafe.owner, '/analytics');

  await tap(/1 customer hasn't been in for 30 days/);

  expect(screen).toHavePathnameWithParams('/campaigns/new?template=winBack&inactiveDays=30');
});

it('follows a programme from joining to redeeming', async () => {
  const cafe = await createCafe();
  await createCard(cafe);
  await earnReward(cafe);
  await openApp(cafe.owner, '/analytics');

  await tap('Customers', 'tab');

  for (const step of ['Joined: 2', 'Completed: 1', 'Redeemed: 0'])
    expect(await screen.findByLabelText(step)).toBeOnTheScreen();
});

it('lists the best sellers with what they brought in', async () => {
  const cafe = await createCafeWithMenu();
  await advanceOrder(cafe, await createOrder(cafe));
  await openApp(cafe.owner, '/analytics');

  await tap('Sales', 'tab');

  expect(await screen.findByLabelText(/^Latte: 2, 9\.00\s₼$/)).toBeOnTheScreen();
});

it('opens a card that one person stamped unusually often', async () => {
  const cafe = await createCafe();
  const card = await createCard(cafe);
  const yesterday = daysBeforeNow(1);
  for (let time = 0; time < 4; time++) await recordPastStamp(cafe, card, yesterday);
  await openApp(cafe.owner, '/analytics');
  await tap('Team', 'tab');

  await tap(/Test staff stamped it 4 times/);

  expect(screen).toHavePathname(`/cards/${card.id}`);
});

it('tells a new business how to get its first figures', async () => {
  await openApp((await createCafe()).owner, '/analytics');

  expect(await screen.findByText(/Figures appear with your first stamp/)).toBeOnTheScreen();
});
