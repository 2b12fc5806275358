import { i18n } from '../../i18n';
import { formatPercent } from '../../lib/format';
import type { Tone } from '../../theme';
import type { IconName } from '../ui';
import type { FigureLook } from './figures';

interface Change {
  label: string;
  /** The label with its arrow put into words. */
  spoken: string;
  tone: Tone;
  icon?: IconName;
}

/** Null when either period has no value to compare, as a rating without responses hasn't. */
export function describeChange(
  value: number | null,
  previous: number | null,
  look: FigureLook,
): Change | null {
  if (value === null || previous === null) return null;
  const inWords = (label: string, tone: Tone) => ({ label, spoken: label, tone });
  if (value === previous) return inWords(i18n.t('analytics.change.none'), 'neutral');

  const hasRisen = value > previous;
  const isBetter = look.isLowerBetter ? !hasRisen : hasRisen;
  const tone = isBetter ? 'success' : 'danger';
  if (previous === 0) return inWords(i18n.t('analytics.change.fromZero'), tone);

  const share = Math.abs(value - previous) / previous;
  const label = share < 0.01 ? `<${formatPercent(0.01)}` : formatPercent(share);
  const direction = hasRisen ? 'up' : 'down';
  return {
    label,
    spoken: i18n.t(`analytics.change.${direction}`, { percent: label }),
    tone,
    icon: `arrow-${direction}`,
  };
}
