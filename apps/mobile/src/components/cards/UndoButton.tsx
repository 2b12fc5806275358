import type { CardEvent } from '@mohur/contract';
import { useTranslation } from 'react-i18next';
import { useUndo } from '../../hooks/cards';
import { announceSuccess } from '../../lib/announcements';
import { confirm } from '../../stores/confirmation';
import { useIsOffline } from '../../stores/offline';
import { Button } from '../ui';

export function UndoButton({
  onUndone,
  ...event
}: Pick<CardEvent, 'kind' | 'subjectId'> & { onUndone?: () => void }) {
  const { t } = useTranslation();
  const undo = useUndo();
  const isOffline = useIsOffline();
  const wording = event.kind === 'stamp' ? 'stamps' : 'rewards';

  async function askAndUndo() {
    const agreed = await confirm({
      title: t(`${wording}.undoTitle`),
      message: t(`${wording}.undoMessage`),
      action: t(`${wording}.undo`),
      dismissal: t('cards.keep'),
      destructive: true,
    });
    if (!agreed) return;
    undo.mutate(event, {
      onSuccess() {
        announceSuccess(t(`${wording}.undone`));
        onUndone?.();
      },
    });
  }

  return (
    <Button
      compact
      variant="secondary"
      label={t('cards.undo')}
      disabled={isOffline}
      busy={undo.isPending}
      onPress={askAndUndo}
    />
  );
}
