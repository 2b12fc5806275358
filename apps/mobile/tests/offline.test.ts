import AsyncStorage from '@react-native-async-storage/async-storage';
import { RefreshControl } from 'react-native';
import { createCafe, createCard, fireEvent, openApp, screen, startNetwork, waitFor } from './support';

async function openCardList() {
  const cafe = await createCafe();
  const card = await createCard(cafe, { displayName: 'Orxan Rzayev' });
  const { apiUrl, faults } = await startNetwork();
  const phone = await openApp(cafe.staff, '/cards', { apiUrl });
  await screen.findByText('Orxan Rzayev');
  return { phone, faults, card };
}

it('shows a stored list under the banner after a cold start without network', async () => {
  const { phone, faults, card } = await openCardList();
  await waitFor(async () => expect(await AsyncStorage.getItem('mohur.cache')).toContain(card.id));
  faults.set('GET /cards', 'lostAnswer');
  await phone.setNetwork(false);

  await phone.restart('/cards');

  expect(await screen.findByText('Orxan Rzayev')).toBeOnTheScreen();
  expect(screen.getByText('Offline')).toBeOnTheScreen();
});

it('keeps a list under the banner when the server answers 500', async () => {
  const { faults } = await openCardList();
  faults.set('GET /cards', 500);

  fireEvent(screen.UNSAFE_getAllByType(RefreshControl).at(-1), 'refresh');

  expect(await screen.findByText('Offline')).toBeOnTheScreen();
  expect(screen.getByText('Orxan Rzayev')).toBeOnTheScreen();
});
