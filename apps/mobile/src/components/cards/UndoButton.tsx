import type { CardEvent } from '@mohur/contract';
import { useTranslation } from 'react-i18next';
import { useUndo } from '../../hooks/cards';
import { announceSuccess } from '../../lib/announcements';
import { useIsOffline } from '../../stores/offline';
import { ConfirmButton } from '../ui';

export function UndoButton({
  onUndone,
  ...event
}: Pick<CardEvent, 'kind' | 'subjectId'> & { onUndone?: () => void }) {
  const { t } = useTranslation();
  const undo = useUndo();
  const isOffline = useIsOffline();
  const wording = event.kind === 'stamp' ? 'stamps' : 'rewards';

  function onSuccess() {
    announceSuccess(t(`${wording}.undone`));
    onUndone?.();
  }

  return (
    <ConfirmButton
      compact
      variant="secondary"
      label={t('cards.undo')}
      disabled={isOffline}
      busy={undo.isPending}
      question={{
        title: t(`${wording}.undoTitle`),
        message: t(`${wording}.undoMessage`),
        action: t(`${wording}.undo`),
        dismissal: t('cards.keep'),
        destructive: true,
      }}
      onAgreed={() => undo.mutate(event, { onSuccess })}
    />
  );
}
