import { currencyDecimals, type Figures } from '@mohur/contract';
import { useMembership } from '../../hooks/membership';
import { currencySymbol, formatMoney, formatNumber, formatPercent, formatRating } from '../../lib/format';

export type FigureName = keyof Figures;

export const figureNames: FigureName[] = [
  'stamps',
  'newCustomers',
  'orders',
  'revenue',
  'completedCards',
  'redemptions',
  'expiredRewards',
  'averageRating',
  'reservations',
  'noShowRate',
];

/** How one figure is worded and drawn. */
export interface FigureLook {
  format: (value: number) => string;
  /** For a tile or a table's cell. */
  formatShort: (value: number) => string;
  formatAxis: (value: number) => string;
  /** The axis reaches at least this high, so that a quiet period gets whole steps. */
  lowestTop: number;
  color: 'navy' | 'gold';
  isLowerBetter?: boolean;
}

export const noValue = '–';

const wordedBy = (format: FigureLook['format']) => ({ format, formatShort: format, formatAxis: format });

export const countLook: FigureLook = {
  ...wordedBy((value) => formatNumber(value)),
  lowestTop: 5,
  color: 'navy',
};
export const loyaltyLook: FigureLook = { ...countLook, color: 'gold' };

function moneyLook(currency: string): FigureLook {
  const unit = 10 ** currencyDecimals(currency);
  const wholeUnits = (value: number) => formatNumber(value / unit);
  return {
    format: (value) => formatMoney(value, currency),
    formatShort: (value) => `${wholeUnits(value)}\u00a0${currencySymbol(currency)}`,
    formatAxis: wholeUnits,
    lowestTop: 5 * unit,
    color: 'navy',
  };
}

export function useFigureLooks(): Record<FigureName, FigureLook> {
  const { currency } = useMembership().business;
  return {
    stamps: loyaltyLook,
    newCustomers: countLook,
    orders: countLook,
    revenue: moneyLook(currency),
    completedCards: loyaltyLook,
    redemptions: loyaltyLook,
    expiredRewards: { ...loyaltyLook, isLowerBetter: true },
    averageRating: { ...countLook, format: formatRating, formatShort: formatRating },
    reservations: countLook,
    noShowRate: { ...wordedBy(formatPercent), lowestTop: 0.1, color: 'navy', isLowerBetter: true },
  };
}
