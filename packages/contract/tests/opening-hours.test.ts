import { expect, it } from 'vitest';
import { isWithinPeriods } from '../src';

it.each([
  [5, '17:59', false],
  [5, '18:00', true],
  [5, '01:30', false],
  [6, '01:30', true],
  [6, '02:00', false],
])('Friday 18:00–02:00 on day %d at %s is open: %s', (day, time, isOpen) => {
  expect(isWithinPeriods([{ day: 5, open: '18:00', close: '02:00' }], day, time)).toBe(isOpen);
});

it('carries Sunday night into Monday', () => {
  expect(isWithinPeriods([{ day: 7, open: '20:00', close: '03:00' }], 1, '02:00')).toBe(true);
});
