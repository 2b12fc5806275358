import {
  createCafeWithMenu,
  createOnlineOrder,
  fireEvent,
  moveOrder,
  openApp,
  screen,
  tap,
} from '../support';

it("6: a product marked unavailable can't be added to an on-site order", async () => {
  const cafe = await createCafeWithMenu({ available: false });
  await openApp(cafe.staff, '/orders');
  await tap('New on-site order');

  fireEvent.press(await screen.findByText('Latte'));

  expect(screen.getByText('Unavailable')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add Latte' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Review · 0.00 ₼' })).toBeDisabled();
});

it("7: an online order tapped through its statuses ends in Done and can't go back", async () => {
  const cafe = await createCafeWithMenu();
  const order = await createOnlineOrder(cafe);
  await openApp(cafe.staff, '/orders');
  await tap(/#1/);
  await screen.findByText('Order #1');

  for (const step of ['Start', 'Mark ready', 'Mark done']) await tap(step);

  expect(await screen.findByText('Done')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Start|Mark|Cancel|Edit/ })).toBeNull();
  expect((await moveOrder(cafe, order, 'ready')).status).toBe(409);
});
