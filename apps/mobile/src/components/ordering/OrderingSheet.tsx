import { orderingPauses, type BranchSummary, type OnlineOrdering, type OrderingPause } from '@mohur/contract';
import { useTranslation } from 'react-i18next';
import { useChangeOrdering } from '../../hooks/ordering';
import { formatTime } from '../../lib/format';
import { Field } from '../forms';
import { Button, Chip, ChipGroup, Inline, Notice, RowGroup, Sheet, Toggle } from '../ui';

const preparationTimes = [5, 10, 15, 20, 30, 45, 60, 90];

interface Props {
  branch: BranchSummary;
  ordering: OnlineOrdering;
  isOpen: boolean;
  onClose: () => void;
}

export function OrderingSheet({ branch, ordering, isOpen, onClose }: Props) {
  const { t } = useTranslation();
  const change = useChangeOrdering(branch.id);
  const setPause = (pause: OrderingPause | null) => change.mutate({ pause }, { onSuccess: onClose });

  return (
    <Sheet title={t('ordering.title')} isOpen={isOpen} onClose={onClose}>
      <RowGroup>
        <Toggle
          label={t('ordering.enabled')}
          hint={t('ordering.enabledHint', { branch: branch.name })}
          value={ordering.enabled}
          disabled={change.isPending}
          onChange={(enabled) => change.mutate({ enabled, pause: null })}
        />
      </RowGroup>
      {ordering.localPausedUntil ? (
        <Notice
          tone="danger"
          icon="pause-circle-outline"
          message={t('ordering.states.paused', { time: formatTime(ordering.localPausedUntil) })}
        >
          <Button compact icon="play" label={t('ordering.resume')} onPress={() => setPause(null)} />
        </Notice>
      ) : null}
      {ordering.enabled && (
        <>
          <Field label={t('ordering.pause')}>
            <Inline gap="small" wrap>
              {orderingPauses.map((pause) => (
                <Chip
                  key={pause}
                  role="button"
                  label={t(`ordering.pauses.${pause}`)}
                  onPress={() => setPause(pause)}
                />
              ))}
            </Inline>
          </Field>
          <Field label={t('ordering.preparation')} hint={t('ordering.preparationHint')}>
            <ChipGroup
              choices={preparationTimes.map((value) => ({ value, label: String(value) }))}
              value={ordering.preparationMinutes}
              onChange={(preparationMinutes) => change.mutate({ preparationMinutes })}
            />
          </Field>
        </>
      )}
    </Sheet>
  );
}
