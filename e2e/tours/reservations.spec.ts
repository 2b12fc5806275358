import { between, bodyOf, createCafe, createReservation, createResource, demoClient, test } from '../support';

test('reservations in the demo business', async ({ page, phone, snap, t }) => {
  async function snapFurtherDown(name, distance) {
    await page.mouse.move(30, 300);
    await page.mouse.wheel(0, distance);
    await snap(name);
  }

  await phone.signInToDemo('owner');
  await phone.open('/reservations');
  await snap('reservations');
  await snapFurtherDown('reservations-scrolled', 700);
  await phone.tap(t('reservations.views.timeline'), 'radio');
  await snap('reservations-timeline');
  await snapFurtherDown('reservations-timeline-rooms', 600);
  await phone.tap(t('common.search'));
  await snap('reservations-search-blank');
  await phone.type(t('reservations.search'), 'aysel');
  await snap('reservations-search');
  await phone.tap(t('common.back'));
  await phone.tap(t('reservations.walkIn'));
  await snap('reservations-walk-in');
  await phone.tap(t('common.back'));
  await phone.tap(t('reservations.add'));
  await snap('reservations-new');
  await phone.tap(t('resources.types.room'), 'radio');
  await phone.tap(t('common.dateOf', { label: t('reservations.end') }));
  await snapFurtherDown('reservations-new-room', 250);

  await phone.open('/reservations/requests');
  await snap('reservations-requests');
  await phone.text(t('reservations.statuses.requested')).click();
  await snap('reservations-detail');
  await phone.tap(t('reservations.moves.declined'));
  await snap('reservations-decline');

  const { items } = await bodyOf((await demoClient('owner')).get('/reservations', { status: 'confirmed' }));
  await phone.open(`/reservations/${items.find((item) => item.resourceType === 'room').id}`);
  await snap('reservations-detail-stay');
  await phone.tap(t('common.edit'));
  await snap('reservations-edit');
  await phone.open('/resources');
  await snap('resources');
  await phone.text('M1').click();
  await snap('resources-editor');
});

test('reservations with nothing yet', async ({ phone, snap, t }) => {
  await phone.signIn((await createCafe()).manager.email);
  await phone.tap(t('navigation.reservations'), 'tab');
  await snap('reservations-empty');
  await phone.tap(t('reservations.views.timeline'), 'radio');
  await snap('reservations-timeline-empty');
  await phone.open('/reservations/requests');
  await snap('reservations-requests-empty');
});

test('warnings about a reservation', async ({ phone, snap, t }) => {
  const cafe = await createCafe();
  const dinner = between('18:00', '20:00', '2040-05-04');
  await createResource(cafe, { capacity: 1 });
  await createReservation(cafe, dinner);
  await phone.signIn(cafe.staff.email);
  await phone.open(`/reservations/new?${new URLSearchParams(dinner)}`);
  await phone.type(t('reservations.guestName'), 'Leyla Əliyeva');
  await phone.type(t('resources.types.table'), 't1');
  await snap('reservations-too-large');
  await phone.tap(t('common.save'));
  await snap('reservations-overlap');
});
