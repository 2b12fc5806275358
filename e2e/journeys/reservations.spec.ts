import { addWallMinutes } from '@mohur/contract';
import {
  between,
  bodyOf,
  createAppCustomer,
  createCafe,
  createResource,
  expect,
  readReservationDay,
  requestReservation,
  test,
} from '../support';

async function datesFromToday(cafe) {
  const { localNow } = await readReservationDay(cafe);
  return [0, 1, 2, 3].map((days) => addWallMinutes(localNow, days * 24 * 60).slice(0, 10));
}

const turnPickerTo = (page, value) => page.locator('.clock-picker').last().fill(value);

test.describe('on a phone in London', () => {
  test.use({ timezoneId: 'Europe/London' });

  test("a host runs a Baku restaurant's evening", async ({ page, phone, t }) => {
    const cafe = await createCafe({ timezone: 'Asia/Baku' });
    for (const label of ['T1', 'T2']) await createResource(cafe, { label });
    const table = (label, vacancy) =>
      `${label} · ${t('resources.holds', { capacity: 4 })} · ${t(`reservations.${vacancy}`)}`;
    const [, tomorrow] = await datesFromToday(cafe);
    await phone.signIn(cafe.staff.email);
    await phone.tap(t('navigation.reservations'), 'tab');

    await test.step('books 19:00, Baku time', async () => {
      await phone.tap(t('reservations.add'));
      await phone.type(t('reservations.guestName'), 'Murad Vəliyev');
      await phone.tap(t('common.dateOf', { label: t('reservations.start') }));
      await turnPickerTo(page, tomorrow);
      await phone.tap(t('common.timeOf', { label: t('reservations.start') }));
      await turnPickerTo(page, '19:00');
      await phone.tap(table('T1', 'free'), 'radio');
      await phone.tap(t('common.save'));
      await phone.tap(t('reservations.chooseDate'));
      await turnPickerTo(page, tomorrow);
      await phone.tap(t('common.done'));

      await expect(phone.text('19:00')).toBeVisible();
      const { reservations } = await readReservationDay(cafe, { date: tomorrow });
      expect(reservations).toMatchObject([
        { start: `${tomorrow}T15:00:00.000Z`, end: `${tomorrow}T17:00:00.000Z` },
      ]);
    });

    await test.step('moves a clashing request to the free table', async () => {
      const customer = await createAppCustomer(cafe, { displayName: 'Leyla Əliyeva' });
      await bodyOf(requestReservation(cafe, customer, between('20:00', '22:00', tomorrow)));
      await expect(phone.text(t('navigation.arrivals.reservations'))).toBeVisible();
      await phone.text('Leyla Əliyeva').click();
      await expect(phone.text(t('reservations.sources.online'))).toBeVisible();
      await phone.tap(t('reservations.moves.confirmed'));
      await expect(phone.text(t('reservations.overlapTitle', { label: 'T1' }))).toBeVisible();
      await phone.tap(t('reservations.goBack'));
      await phone.tap(t('common.edit'));
      await expect(page.getByRole('radio', { name: table('T1', 'taken') })).toBeChecked();
      await phone.tap(table('T2', 'free'), 'radio');
      await phone.tap(t('common.save'));
      await phone.tap(t('reservations.moves.confirmed'));
    });

    await test.step('seats the party and sees it out', async () => {
      await phone.tap(t('reservations.moves.seated'));
      await phone.tap(t('reservations.warnings.earlyArrival.action'));
      await phone.tap(t('reservations.moves.completed'));
      await phone.tap(t('reservations.warnings.earlyDeparture.action'));
      await expect(phone.text(t('reservations.statuses.completed'))).toBeVisible();
    });

    await test.step('seats a walk-in', async () => {
      await phone.open('/reservations');
      await phone.tap(t('reservations.walkIn'));
      await phone.tap(table('T2', 'free'), 'radio');
      await phone.tap(t('reservations.moves.seated'));
      await expect(phone.text(t('reservations.statuses.seated'))).toBeVisible();
    });
  });
});

test('a hotel desk runs a three-night stay', async ({ page, phone, t }) => {
  const cafe = await createCafe();
  await createResource(cafe, { type: 'room', label: '204' });
  const [, second, third, last] = await datesFromToday(cafe);
  await phone.signIn(cafe.staff.email);
  await phone.tap(t('navigation.reservations'), 'tab');

  await phone.tap(t('reservations.views.timeline'), 'radio');
  await phone.text(t('reservations.free')).click();
  await phone.type(t('reservations.guestName'), 'Anna Weber');
  await phone.tap(t('common.increase', { label: t('reservations.nightCount') }));
  await phone.tap(t('common.increase', { label: t('reservations.nightCount') }));
  await phone.tap(t('common.save'));
  await phone.tap(t('reservations.views.list'), 'radio');
  await expect(phone.text(t('reservations.phases.arriving'))).toBeVisible();
  await phone.tap(t('reservations.moves.checked_in'));
  await expect(phone.text(t('reservations.statuses.checked_in'))).toBeVisible();

  await phone.tap(t('reservations.chooseDate'));
  for (const [date, phase] of [
    [second, 'staying'],
    [third, 'staying'],
    [last, 'leaving'],
  ]) {
    await turnPickerTo(page, date);
    await expect(phone.text(t(`reservations.phases.${phase}`))).toBeVisible();
  }
  await phone.text('Anna Weber').click();
  await phone.tap(t('reservations.moves.checked_out'));
  await phone.tap(t('reservations.warnings.earlyDeparture.action'));
  await expect(phone.text(t('reservations.statuses.checked_out'))).toBeVisible();
});
