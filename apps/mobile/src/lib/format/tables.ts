import { i18n } from '../../i18n';

/** A bare number reads as a table. Any other label, such as "Terrace" or a name, stands as it was typed. */
export function formatTableLabel(label: string | null): string | null {
  return label && /^\d+$/.test(label) ? i18n.t('orders.table', { label }) : label;
}
