import AsyncStorage from '@react-native-async-storage/async-storage';
import { dehydrate, QueryClient } from '@tanstack/react-query';
import { expo } from '../app.json';
import { api, http } from '../src/lib/api/client';
import { queryClient } from '../src/lib/api/query-client';
import { beginSession, endSession } from '../src/lib/session';
import {
  act,
  bodyOf,
  createCafe,
  createCard,
  openApp,
  screen,
  startNetwork,
  tap,
  type,
  waitFor,
} from './support';

function storeCardList(version, items) {
  const client = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  client.setQueryData(['/cards', { search: '' }], {
    pages: [{ items, nextCursor: null }],
    pageParams: [null],
  });
  const cache = { buster: version, timestamp: Date.now(), clientState: dehydrate(client) };
  return AsyncStorage.setItem('mohur.cache', JSON.stringify(cache));
}

function muteExpectedErrors() {
  jest.spyOn(console, 'error').mockImplementation();
  jest.spyOn(console, 'warn').mockImplementation();
}

afterEach(() => {
  console.error.mockRestore?.();
  console.warn.mockRestore?.();
});

describe('what is stored on the phone', () => {
  const cardOfAnotherShape = { id: 'old', customerName: 'Orxan' };
  let cafe;

  beforeAll(async () => {
    cafe = await createCafe();
    await createCard(cafe, { displayName: 'Orxan Rzayev' });
  });

  it("reads afresh in place of an older version's cache", async () => {
    await storeCardList('0.9.0', [cardOfAnotherShape]);

    await openApp(cafe.staff, '/cards');

    expect(await screen.findByText('Orxan Rzayev')).toBeOnTheScreen();
  });

  it('reads afresh in place of a cache that was cut short', async () => {
    muteExpectedErrors();
    await AsyncStorage.setItem('mohur.cache', '{"buster":"1.0.0","clientSt');

    await openApp(cafe.staff, '/cards');

    expect(await screen.findByText('Orxan Rzayev')).toBeOnTheScreen();
  });

  it('recovers from a render error by clearing the cache that caused it', async () => {
    muteExpectedErrors();
    await storeCardList(expo.version, [cardOfAnotherShape]);
    await openApp(cafe.staff, '/');
    await tap('Find a customer');

    await tap('Reload the app');
    await tap('Find a customer');

    expect(await screen.findByText('Orxan Rzayev')).toBeOnTheScreen();
  });

  it('starts a blank form in place of a corrupt draft', async () => {
    const key = `mohur.formDraft.${cafe.owner.id}.new`;
    await AsyncStorage.setItem(key, '{"name":"Brunch","questions":7}');

    await openApp(cafe.owner, '/feedback/forms/new');

    await waitFor(async () => expect(await AsyncStorage.getItem(key)).toBeNull());
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('');
  });
});

describe('an app older than the server allows', () => {
  const sendVersion = (version) => void (http.defaults.headers['x-app-version'] = version);
  const ownVersion = http.defaults.headers['x-app-version'];
  beforeEach(() => sendVersion('0.9.0'));
  afterEach(() => sendVersion(ownVersion));

  it('is told apart by the version in app.json', () => {
    expect(ownVersion).toBe(expo.version);
  });

  it('asks for an update and leads to the store', async () => {
    const { device } = await openApp((await createCafe()).staff);

    await tap('Update the app');

    expect(device.openAppStore).toHaveBeenCalled();
  });

  it('is still signed in once the server takes it again', async () => {
    await openApp((await createCafe()).staff);
    await screen.findByText('Update needed');
    await waitFor(() => expect(queryClient.isFetching()).toBe(0));
    sendVersion(ownVersion);

    await tap('Check again');

    expect(await screen.findByText('Today')).toBeOnTheScreen();
  });
});

describe('a server that hangs', () => {
  const { timeout } = http.defaults;
  beforeEach(() => void (http.defaults.timeout = 1000));
  afterEach(() => void (http.defaults.timeout = timeout));

  it('ends in a screen that offers Retry', async () => {
    const { apiUrl, faults } = await startNetwork();
    for (const path of ['/cards', '/health', '/me', '/waiting']) faults.set(`GET ${path}`, 'hang');

    await openApp((await createCafe()).staff, '/cards', { apiUrl });

    expect(await screen.findByText("Couldn't load this")).toBeOnTheScreen();
    expect(screen.getAllByRole('button', { name: 'Retry' })[0]).toBeEnabled();
  });
});

describe('access taken away in mid-use', () => {
  const changeAccess = (cafe, member, role, branch) =>
    bodyOf(cafe.owner.patch(`/staff/${member.id}`, { role, branchIds: [branch.id] }));

  it('closes a screen at its first refusal when the role has gone', async () => {
    const cafe = await createCafe();
    await openApp(cafe.manager, '/programs');
    await screen.findByText('Coffee card');
    await changeAccess(cafe, cafe.manager, 'staff', cafe.branch);

    await tap(/Coffee card/);
    await tap('Save');

    expect(await screen.findByText("This isn't part of your role")).toBeOnTheScreen();
  });

  it("moves to the member's new branch at the next poll, and says why", async () => {
    const cafe = await createCafe();
    await openApp(cafe.staff, '/');
    await screen.findByText('Today');

    await changeAccess(cafe, cafe.staff, 'staff', cafe.otherBranch);

    expect(await screen.findByText('Your role or branches have changed.')).toBeOnTheScreen();
    expect(screen.getByText('Branch B')).toBeOnTheScreen();
  });
});

describe('a request that outlasts its session', () => {
  async function handPhoneTo(member) {
    await act(() => endSession('signedOut'));
    await act(() => beginSession(member.session));
  }

  async function startHeldRename(member) {
    const network = await startNetwork();
    await openApp(member, '/more', { apiUrl: network.apiUrl });
    const release = network.hold('PATCH /me');
    const outcome = api.patch('/me', { displayName: 'Leyla' }).catch((error) => error);
    await waitFor(() => expect(network.requests).toContain('PATCH /me'));
    return { release, outcome };
  }

  it("doesn't hand its answer to the next person", async () => {
    const cafe = await createCafe();
    const { release, outcome } = await startHeldRename(cafe.owner);
    await handPhoneTo(cafe.staff);

    release();

    expect(await outcome).toMatchObject({ code: 'ERR_CANCELED' });
  });

  it("isn't repeated with the next person's token", async () => {
    const cafe = await createCafe();
    const { release, outcome } = await startHeldRename(cafe.staff);
    await handPhoneTo(cafe.owner);
    await bodyOf(cafe.staff.post('/auth/logout', { refreshToken: cafe.staff.session.refreshToken }));

    release();
    await outcome;

    expect((await bodyOf(cafe.owner.get('/me'))).staff.displayName).toBe('Test owner');
  });
});

describe('a write whose screen has gone', () => {
  async function saveName(fault) {
    const network = await startNetwork();
    network.faults.set('PATCH /me', fault);
    await openApp((await createCafe()).staff, '/account/name', { apiUrl: network.apiUrl });
    await type('Your name', 'Leyla');
    await tap('Save');
    return network;
  }

  async function discardForm() {
    await tap('Back');
    await tap('Discard');
    await screen.findByRole('tab', { name: 'Home' });
  }

  it("takes its toast's Retry with it", async () => {
    await saveName(500);
    await screen.findByRole('button', { name: 'Retry' });

    await discardForm();

    expect(screen.queryByRole('button', { name: 'Retry' })).not.toBeOnTheScreen();
  });

  it('reports a late failure without a Retry', async () => {
    const network = await saveName('hang');
    await discardForm();

    network.dropHanging();

    await screen.findByText("We can't reach the server right now.");
    expect(screen.queryByRole('button', { name: 'Retry' })).not.toBeOnTheScreen();
  });
});
