import { currencyDecimals } from '@mohur/contract';
import { formatNumber } from './numbers';

const symbols: Record<string, string> = { AZN: '₼', EUR: '€', GBP: '£', TRY: '₺', USD: '$' };

export const currencySymbol = (currency: string) => symbols[currency] ?? currency;

export function formatAmount(minorUnits: number, currency: string): string {
  const decimals = currencyDecimals(currency);
  return formatNumber(minorUnits / 10 ** decimals, decimals);
}

export const formatMoney = (minorUnits: number, currency: string) =>
  `${formatAmount(minorUnits, currency)}\u00a0${currencySymbol(currency)}`;
