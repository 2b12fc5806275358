import { stampCountRange, type Card, type StampResult } from '@mohur/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentBranch } from '../../hooks/membership';
import { useAddStamps } from '../../hooks/stamps';
import { haptics } from '../../lib/announcements';
import { useIsOffline } from '../../stores/offline';
import { Button, Inline, Notice, Stepper } from '../ui';

export function StampControls({ card, onStamped }: { card: Card; onStamped: (result: StampResult) => void }) {
  const { t } = useTranslation();
  const [count, setCount] = useState(1);
  const branch = useCurrentBranch();
  const isOffline = useIsOffline();
  const { addStamps, isPending, isUnanswered } = useAddStamps(card.id);

  if (!branch) return <Notice message={t('navigation.noBranchMessage')} />;
  if (card.program.status !== 'active')
    return <Notice icon="archive-outline" message={t('errors.program_not_active')} />;

  function onSuccess(result: StampResult) {
    haptics.success();
    setCount(1);
    onStamped(result);
  }

  return (
    <>
      {isUnanswered && <Notice tone="danger" icon="help-circle-outline" message={t('stamps.unanswered')} />}
      {isOffline && !isUnanswered && <Notice icon="cloud-offline-outline" message={t('scan.offline')} />}
      <Inline gap="small">
        <Stepper
          label={t('stamps.count')}
          value={count}
          {...stampCountRange}
          disabled={isOffline || isUnanswered || isPending}
          onChange={setCount}
        />
        <Button
          fill
          label={isUnanswered ? t('stamps.tryAgain') : t('stamps.add', { count })}
          disabled={isOffline}
          busy={isPending}
          onPress={() => addStamps({ branchId: branch.id, count }, onSuccess)}
        />
      </Inline>
    </>
  );
}
