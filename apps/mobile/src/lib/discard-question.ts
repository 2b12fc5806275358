import { i18n } from '../i18n';
import type { Question } from '../stores/confirmation';

export const discardQuestion = (): Question => ({
  title: i18n.t('common.discardTitle'),
  message: i18n.t('common.discardMessage'),
  action: i18n.t('common.discard'),
  dismissal: i18n.t('common.keepEditing'),
  destructive: true,
});
