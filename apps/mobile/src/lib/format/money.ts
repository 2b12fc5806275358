import { currencyDecimals } from '@mohur/contract';
import { i18n } from '../../i18n';
import { formatNumber } from './numbers';

const symbols: Record<string, string> = { AZN: '₼', EUR: '€', GBP: '£', TRY: '₺', USD: '$' };

export const currencySymbol = (currency: string) => symbols[currency] ?? currency;

function formatAmount(minorUnits: number, currency: string): string {
  const decimals = currencyDecimals(currency);
  return formatNumber(minorUnits / 10 ** decimals, decimals);
}

export const formatMoney = (minorUnits: number, currency: string) =>
  `${formatAmount(minorUnits, currency)}\u00a0${currencySymbol(currency)}`;

/** For a price field: without thousands separators, which `parsePrice` might take for a decimal one. */
export const formatEditableAmount = (minorUnits: number, currency: string) =>
  formatAmount(minorUnits, currency).replaceAll(i18n.t('common.thousandsSeparator'), '');

export const formatPriceDifference = (minorUnits: number, currency: string) =>
  `${minorUnits < 0 ? '−' : '+'}${formatMoney(Math.abs(minorUnits), currency)}`;

/** `Large +1.00 ₼`, or the name alone where the price doesn't change. */
export function withPriceDifference(name: string, minorUnits: number, currency: string): string {
  return minorUnits === 0 ? name : `${name}\u00a0${formatPriceDifference(minorUnits, currency)}`;
}
