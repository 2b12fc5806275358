import { longestFeedbackPeriod } from '@mohur/contract';
import { i18n } from '../../i18n';

export const kindIcons = {
  rating: 'star-outline',
  comment: 'chatbubble-outline',
  vote: 'radio-button-on-outline',
} as const;

export const periodLabel = (days: number) =>
  days === longestFeedbackPeriod ? i18n.t('feedback.allTime') : i18n.t('common.dayCount', { count: days });
