import AsyncStorage from '@react-native-async-storage/async-storage';
import { queryClient } from '../src/lib/api/query-client';
import {
  act,
  createCafeWithMenu,
  createCard,
  createOrder,
  fireEvent,
  openApp,
  screen,
  startNetwork,
  tap,
  waitFor,
} from './support';
// These come after the support module, which sets up the router's stand-ins for native code.
import * as cardRows from '../src/components/cards/CardRow';
import * as orderRows from '../src/components/orders/OrderRow';
import { keepRecord } from '../src/hooks/requests';

const renderCardRow = jest.spyOn(cardRows, 'CardRow');
const renderOrderRow = jest.spyOn(orderRows, 'OrderRow');

const readStoredCache = async () => String(await AsyncStorage.getItem('mohur.cache'));

/** Longer than the cache waits before it writes. */
const letSettle = () => act(() => new Promise((resolve) => setTimeout(resolve, 700)));

async function pollNow() {
  await act(() => queryClient.refetchQueries({ predicate: ({ meta }) => meta?.background }));
  await letSettle();
}

let cafe;

beforeAll(async () => {
  cafe = await createCafeWithMenu();
  await createOrder(cafe);
  await createCard(cafe, { displayName: 'Orxan Rzayev' });
});

async function openList(path, rowText) {
  await openApp(cafe.staff, path);
  await screen.findByText(rowText);
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  await letSettle();
}

it('renders no row while a search is being typed', async () => {
  await openList('/cards', 'Orxan Rzayev');
  const field = screen.getByLabelText('Name or phone');
  expect(renderCardRow).toHaveBeenCalled();
  renderCardRow.mockClear();

  for (const typed of ['O', 'Or', 'Orx']) fireEvent.changeText(field, typed);

  expect(renderCardRow).not.toHaveBeenCalled();
});

it('renders no row for a poll with no news', async () => {
  await openList('/orders', '#1');
  expect(renderOrderRow).toHaveBeenCalled();
  renderOrderRow.mockClear();

  await pollNow();

  expect(renderOrderRow).not.toHaveBeenCalled();
});

it("doesn't rewrite the stored cache for a poll with no news", async () => {
  await openList('/orders', '#1');
  expect(await readStoredCache()).toContain('/orders');
  AsyncStorage.setItem.mockClear();

  await pollNow();

  expect(AsyncStorage.setItem).not.toHaveBeenCalledWith('mohur.cache', expect.anything());
});

it('paints a revisited list before the server answers', async () => {
  const { apiUrl, faults } = await startNetwork();
  await openApp(cafe.staff, '/more', { apiUrl });
  await tap('Customer cards');
  await screen.findByText('Orxan Rzayev');
  await tap('Back');
  faults.set('GET /cards', 'hang');
  await queryClient.invalidateQueries({ queryKey: ['/cards'] });

  await tap('Customer cards');

  expect(screen.getByText('Orxan Rzayev')).toBeOnTheScreen();
});

it("keeps the stored cache within Android's 2 MB, however much was read", async () => {
  await openList('/cards', 'Orxan Rzayev');

  for (let page = 0; page < 100; page++) keepRecord(`/long/${page}`, '₼'.repeat(20_000));

  await waitFor(async () => expect((await readStoredCache()).includes('/long/')).toBe(true));
  expect(Buffer.byteLength(await readStoredCache())).toBeLessThan(2_000_000);
});
