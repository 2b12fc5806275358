import { expect, it } from 'vitest';
import { parsePrice } from '../src';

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
