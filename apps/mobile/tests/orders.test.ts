import { setTimeout as sleep } from 'node:timers/promises';
import { focusManager } from '@tanstack/react-query';
import { useKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';
import { haptics } from '../src/lib/announcements';
import {
  act,
  advanceOrder,
  bodyOf,
  changeProduct,
  createCafeWithMenu,
  createCard,
  createOnlineOrder,
  createOrder,
  createProduct,
  extraOptions,
  fireEvent,
  markSoldOut,
  moveOrder,
  openApp,
  orderOnline,
  screen,
  sizeOptions,
  startNetwork,
  tap,
  type,
  waitFor,
} from './support';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

const listOrders = async (cafe) => (await bodyOf(cafe.owner.get('/orders'))).items;

describe('taking an order', () => {
  async function reviewOneLatte(cafe, deviceOverrides = {}) {
    await openApp(cafe.staff, '/orders/new', deviceOverrides);
    await tap('Add Latte');
    await tap('Review · 4.50 ₼');
  }

  it('sends the options, note, table and customer, at the running total', async () => {
    const cafe = await createCafeWithMenu({ optionGroups: [sizeOptions, extraOptions] });
    const { customerId } = await createCard(cafe);
    await openApp(cafe.staff, '/orders/new');

    await tap('Add Latte');
    await tap(/Large/, 'radio');
    await tap(/Syrup/, 'checkbox');
    await tap('Quantity: more');
    await type('Note for this item', 'Extra hot');
    await tap('Add');
    await tap('Review · 12.00 ₼');
    await type('Table or label', '4');
    await tap('Add a customer');
    await tap(/Aysel Quliyeva/);
    await tap('Place order · 12.00 ₼');

    await screen.findByText('Order #1 placed');
    expect(await listOrders(cafe)).toMatchObject([
      { total: 1200, tableLabel: '4', customerId, items: [{ qty: 2, note: 'Extra hot' }] },
    ]);
  });

  it('names a product that has just sold out, and keeps the basket', async () => {
    const cafe = await createCafeWithMenu();
    await reviewOneLatte(cafe);
    await markSoldOut(cafe, cafe.latte);

    await tap(/Place order/);

    expect(await screen.findByText("Latte isn't available right now.")).toBeOnTheScreen();
    expect(await screen.findByText('Sold out today')).toBeOnTheScreen();
    expect(screen.getByText('Place order · 4.50 ₼')).toBeOnTheScreen();
  });

  it('makes one order of a double tap whose answers are lost and retried', async () => {
    const cafe = await createCafeWithMenu();
    const { apiUrl, faults } = await startNetwork();
    await reviewOneLatte(cafe, { apiUrl });
    faults.set('POST /orders', 'lostAnswer');

    const place = await screen.findByRole('button', { name: /Place order/, disabled: false });
    fireEvent.press(place);
    fireEvent.press(place);
    await screen.findByRole('button', { name: 'Retry' });
    faults.clear();
    await tap(/Place order/);

    await screen.findByText('Order #1 placed');
    expect(await listOrders(cafe)).toHaveLength(1);
  });

  it('goes back from the review to the menu, and only then asks about discarding', async () => {
    await reviewOneLatte(await createCafeWithMenu());

    await tap('Back');
    await screen.findByText('Review · 4.50 ₼');
    await tap('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('adds to an order without repricing what it already has', async () => {
    const cafe = await createCafeWithMenu();
    const order = await createOrder(cafe);
    await changeProduct(cafe, cafe.latte, { price: 600 });
    await createProduct(cafe, { name: { en: 'Bun' }, price: 200 });
    await openApp(cafe.staff, `/orders/${order.id}`);

    for (const button of ['Edit order', 'Add items', 'Add Bun', 'Review · 11.00 ₼', 'Save · 11.00 ₼'])
      await tap(button);

    expect(await screen.findByLabelText('Total: 11.00 ₼')).toBeOnTheScreen();
  });
});

describe('serving orders', () => {
  it('announces an online order on another screen, with a sound, a haptic and the badge', async () => {
    const cafe = await createCafeWithMenu();
    await createOrder(cafe);
    const buzz = jest.spyOn(haptics, 'attention');
    const { device } = await openApp(cafe.staff, '/more');
    await screen.findByRole('tab', { name: 'Orders, 1 waiting' });

    await createOnlineOrder(cafe);

    expect(await screen.findByText('New online order')).toBeOnTheScreen();
    expect(screen.getByRole('tab', { name: 'Orders, 2 waiting' })).toBeOnTheScreen();
    expect(device.playChime).toHaveBeenCalledTimes(1);
    expect(buzz).toHaveBeenCalledTimes(1);
  });

  async function receiveOrderInBackground(deviceOverrides = {}) {
    const cafe = await createCafeWithMenu();
    await createOrder(cafe);
    await openApp(cafe.staff, '/orders?status=done', deviceOverrides);
    await screen.findByRole('tab', { name: 'Orders, 1 waiting' });
    act(() => focusManager.setFocused(false));
    await createOnlineOrder(cafe);
  }

  it('asks nothing in the background', async () => {
    const { apiUrl, requests } = await startNetwork();
    await receiveOrderInBackground({ apiUrl });
    requests.length = 0;

    const longerThanOnePoll = 3500;
    await sleep(longerThanOnePoll);

    expect(requests).not.toContain('GET /waiting');
  });

  it('leads to what arrived in the background', async () => {
    await receiveOrderInBackground();

    act(() => focusManager.setFocused(true));
    await tap('View');

    expect(await screen.findByText('#2')).toBeOnTheScreen();
  });

  it('keeps the screen awake only while the Orders tab is in view', async () => {
    const wakeLocks = new Set();
    useKeepAwake.mockImplementation(function useWakeLock(tag) {
      useEffect(() => {
        wakeLocks.add(tag);
        return () => void wakeLocks.delete(tag);
      }, [tag]);
    });

    await openApp((await createCafeWithMenu()).staff, '/orders');
    await screen.findByText('No new orders');
    expect(wakeLocks.size).toBe(1);

    await tap('More', 'tab');
    await waitFor(() => expect(wakeLocks.size).toBe(0));
  });

  it('shows the slower of two phones where the order is now', async () => {
    const cafe = await createCafeWithMenu();
    const order = await createOrder(cafe);
    const { apiUrl, faults } = await startNetwork();
    faults.set('GET /waiting', 500);
    await openApp(cafe.staff, '/orders', { apiUrl });
    await screen.findByText('#1');
    await moveOrder(cafe, order, 'in_progress', { by: cafe.manager });

    await tap('Start');

    expect(await screen.findByText('Order #1 is already in progress.')).toBeOnTheScreen();
    expect(await screen.findByRole('tab', { name: 'In progress, 1' })).toBeOnTheScreen();
  });

  it('cancels an order only with a reason', async () => {
    const cafe = await createCafeWithMenu();
    await openApp(cafe.staff, `/orders/${(await createOrder(cafe)).id}`);

    await tap('Cancel order');
    expect(await screen.findByRole('button', { name: 'Cancel this order' })).toBeDisabled();
    await tap('Too busy', 'radio');
    await tap('Cancel this order');

    await screen.findAllByText('Cancelled');
    expect(await listOrders(cafe)).toMatchObject([{ status: 'cancelled', cancelReason: 'Too busy' }]);
  });

  it("calls an order's customer", async () => {
    const cafe = await createCafeWithMenu();
    const { customer } = await createCard(cafe);
    const order = await createOrder(cafe, { customerId: customer.id });
    const { device } = await openApp(cafe.staff, `/orders/${order.id}`);

    await tap('Call');

    expect(device.call).toHaveBeenCalledWith(customer.phone);
  });

  it("offers a stamp on the customer's card when their order is done", async () => {
    const cafe = await createCafeWithMenu();
    const { customerId } = await createCard(cafe, { stamps: 2 });
    await advanceOrder(cafe, await createOrder(cafe, { customerId }), 'ready');
    await openApp(cafe.staff, '/orders');

    await tap('Ready, 1', 'tab');
    await tap('Mark done');
    await tap('Add stamp');

    expect(await screen.findByText('2/5')).toBeOnTheScreen();
  });

  it('lets a manager pause online orders', async () => {
    const cafe = await createCafeWithMenu();
    await openApp(cafe.manager, '/orders');

    await tap('Taking online orders · 15 min');
    await tap('20 min');

    await screen.findByRole('button', { name: /paused until \d\d:\d\d/ });
    expect((await orderOnline(cafe)).body.code).toBe('ordering_paused');
  });
});
