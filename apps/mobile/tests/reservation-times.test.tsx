import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { WallClockPicker } from '../src/lib/device/wall-clock-picker';
import { endAfterMove, inWorkingOrder, stayPhaseOn, usualStart } from '../src/lib/reservations/schedule';
import { tracksOf } from '../src/lib/reservations/timeline';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const date = '2027-03-28';

const table = (from, until, status = 'confirmed') => ({
  resourceType: 'table',
  resourceLabel: 'T1',
  localStart: `${date}T${from}`,
  localEnd: `${date}T${until}`,
  status,
});

describe('times', () => {
  it("keeps a table's two hours when it is moved across a clock change", () => {
    expect(endAfterMove(table('18:00', '20:00'), `${date}T00:30`)).toBe(`${date}T02:30`);
  });

  it("keeps a stay's check-out time when the arrival is moved", () => {
    const stay = { resourceType: 'room', localStart: '2027-03-25T14:00', localEnd: '2027-03-27T12:00' };

    expect(endAfterMove(stay, '2027-03-27T22:00')).toBe('2027-03-29T12:00');
  });

  it("doesn't call a dinner past midnight a stay", () => {
    expect(stayPhaseOn(date, { ...table('23:00', '23:30'), localEnd: '2027-03-29T01:00' })).toBeUndefined();
  });

  it('starts a reservation for today at the next half hour', () => {
    expect(usualStart('table', date, `${date}T23:41`)).toBe('2027-03-29T00:00');
  });
});

it('lists comings and goings by time, then who stays on, then what is over', () => {
  const leaving = {
    ...table('00:00', '12:00', 'checked_in'),
    resourceType: 'room',
    localStart: '2027-03-25T14:00',
  };
  const staying = { ...leaving, localEnd: '2027-03-30T12:00' };
  const over = table('08:00', '09:00', 'completed');
  const brunch = table('11:00', '12:00');

  const listed = inWorkingOrder({ date, reservations: [staying, leaving, over, brunch] });

  expect(listed).toEqual([brunch, leaving, staying, over]);
});

describe('the timeline at 18:50', () => {
  const trackOf = (...reservations) =>
    tracksOf({ date, localNow: `${date}T18:50`, reservations, resources: [] })[0];
  const freeTimes = (track) => track.slots.map((slot) => slot.localStart.slice(11));

  it('offers the time still to come around a reservation', () => {
    expect(freeTimes(trackOf(table('20:00', '21:30')))).toEqual(['19:00', '21:30', '23:00']);
  });

  it('frees a table whose party left early', () => {
    expect(freeTimes(trackOf(table('18:00', '22:00', 'completed')))).toContain('19:00');
  });

  it('draws overlapping reservations one under another', () => {
    const track = trackOf(table('18:00', '20:00'), table('19:00', '21:00'), table('20:00', '22:00'));

    expect(track.blocks.map((block) => block.lane)).toEqual([0, 1, 0]);
  });
});

describe("the phone's picker", () => {
  afterEach(() => jest.restoreAllMocks());

  it("runs in UTC, so that the phone's zone can't skip a time", () => {
    const onPick = jest.fn();
    render(<WallClockPicker mode="time" value={`${date}T00:30`} onPick={onPick} onClose={jest.fn()} />);

    fireEvent(screen.root, 'valueChange', {}, new Date(`${date}T01:30Z`));

    expect(screen.root.props).toMatchObject({ timeZoneName: 'UTC', value: new Date(`${date}T00:30Z`) });
    expect(onPick).toHaveBeenCalledWith(`${date}T01:30`);
  });

  it("takes Android's dialog away with its screen", () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    render(<WallClockPicker mode="date" value={`${date}T00:30`} onPick={jest.fn()} onClose={jest.fn()} />);

    screen.unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
});
