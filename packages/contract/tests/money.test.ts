import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { menuLimits, parsePrice } from '../src';

it.each([
  ['4,50', 'AZN', 450],
  ['4.50', 'AZN', 450],
  ['4.5', 'AZN', 450],
  ['19.99', 'AZN', 1999],
  [',5', 'AZN', 50],
  ['-0.50', 'AZN', -50],
  ['1 250,00', 'AZN', 125_000],
  ['1,250.00', 'AZN', 125_000],
  ['1.250,00', 'AZN', 125_000],
  ['1,250,000', 'JPY', 1_250_000],
  ['450.00', 'JPY', 450],
  ['4,505', 'KWD', 4505],
])('reads "%s" in %s as %d', (typed, currency, amount) => {
  expect(parsePrice(typed, currency)).toEqual({ amount });
});

it.each([
  ['4,505', 'AZN', 'price_decimals:2'],
  ['4,500', 'AZN', 'price_decimals:2'],
  ['4.5', 'JPY', 'price_decimals:0'],
  ['4 50', 'AZN', 'price_invalid'],
  ['1e3', 'AZN', 'price_invalid'],
  ['.', 'AZN', 'price_invalid'],
])('refuses "%s" in %s with %s', (typed, currency, problem) => {
  expect(parsePrice(typed, currency)).toEqual({ problem });
});

describe.each([
  ['JPY', 0],
  ['AZN', 2],
  ['KWD', 3],
])('any price in %s', (currency, decimals) => {
  const seeded = { seed: 1999, numRuns: 500 };
  const amounts = fc.integer({ min: 0, max: menuLimits.price });
  const separators = fc.constantFrom(',', '.');

  function write(amount, separator) {
    const digits = String(amount).padStart(decimals + 1, '0');
    const wholeLength = digits.length - decimals;
    return `${digits.slice(0, wholeLength)}${separator}${digits.slice(wholeLength)}`;
  }

  it('is read back exactly, with a comma or a point', () => {
    const property = fc.property(amounts, separators, (amount, separator) => {
      expect(parsePrice(write(amount, separator), currency)).toEqual({ amount });
    });
    fc.assert(property, seeded);
  });

  it('is refused, not rounded, with one decimal too many', () => {
    const spareDigits = fc.integer({ min: 1, max: 9 });
    const property = fc.property(amounts, separators, spareDigits, (amount, separator, spare) => {
      expect(parsePrice(write(amount, separator) + spare, currency)).toEqual({
        problem: `price_decimals:${decimals}`,
      });
    });
    fc.assert(property, seeded);
  });
});
