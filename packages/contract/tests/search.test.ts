import { expect, it } from 'vitest';
import { matchesSearch, searchTerms, searchTextOf } from '../src';

const finds = (typed, stored) => matchesSearch(searchTextOf(stored), searchTerms(typed));

it.each([
  ['rashad', 'Rəşad'],
  ['resad', 'Rəşad'],
  ['Məmmədov', 'Mammadov'],
  ['gunel', 'Günel'],
  ['chay', 'Çay'],
  ['ИВАН', 'Иван'],
  ['haciyeva', 'Hacıyeva'],
])('"%s" finds %s', (typed, stored) => {
  expect(finds(typed, stored)).toBe(true);
});

it('needs every typed word', () => {
  expect(finds('aysel memmedova', 'Aysel Quliyeva')).toBe(false);
});
