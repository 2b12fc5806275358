import { usualEnd, type CreateReservationInput, type ResourceType, type WallTime } from '@mohur/contract';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { addDays, endAfterMove, nightsOf } from '../../lib/reservations/schedule';
import { DateTimeField } from '../forms';
import { TypeChips } from '../resources/TypeChips';
import { Inline, Stepper, Text } from '../ui';
import { ResourceField } from './ResourceField';

interface Props {
  form: UseFormReturn<CreateReservationInput>;
  reservationId?: string;
}

/** What is booked and when. The end follows the type and the start. */
export function SlotFields({ form, reservationId }: Props) {
  const { t } = useTranslation();
  const [branchId, resourceType, localStart, localEnd, partySize] = useWatch({
    control: form.control,
    name: ['branchId', 'resourceType', 'localStart', 'localEnd', 'partySize'],
  });
  const period = { resourceType, localStart, localEnd };
  const nights = nightsOf(period);
  const setEnd = (end: WallTime) =>
    form.setValue('localEnd', end, { shouldDirty: true, shouldValidate: true });

  function changeType(type: ResourceType) {
    form.setValue('resourceType', type, { shouldDirty: true });
    form.setValue('resourceLabel', '', { shouldDirty: true });
    setEnd(usualEnd(type, localStart));
  }

  return (
    <>
      <TypeChips value={resourceType} onChange={changeType} />
      <DateTimeField
        form={form}
        name="localStart"
        label={t('reservations.start')}
        onMoved={(start) => setEnd(endAfterMove(period, start))}
      />
      {resourceType === 'room' && nights >= 0 && (
        <Inline>
          <Text variant="label" fill>
            {t('reservations.nightCount')}
          </Text>
          <Stepper
            label={t('reservations.nightCount')}
            value={nights}
            min={1}
            max={365}
            onChange={(count) => setEnd(addDays(localEnd, count - nights))}
          />
        </Inline>
      )}
      <DateTimeField form={form} name="localEnd" label={t('reservations.end')} />
      <ResourceField
        form={form}
        name="resourceLabel"
        slot={{ branchId, ...period, exceptId: reservationId }}
        partySize={partySize}
      />
    </>
  );
}
