import { i18n } from '../../i18n';

/** Separators come from the catalogue, because Intl's locale data differs from phone to phone. */
export function formatNumber(value: number, decimals = 0): string {
  const [whole = '', fraction] = value.toFixed(decimals).split('.');
  const grouped = whole.replace(/\B(?=(\d{3})+$)/g, i18n.t('common.thousandsSeparator'));
  return fraction ? `${grouped}${i18n.t('common.decimalSeparator')}${fraction}` : grouped;
}

export const formatPercent = (share: number) => `${formatNumber(share * 100)}%`;

export const formatRating = (rating: number) => formatNumber(rating, 1);
