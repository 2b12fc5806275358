import { createReservationInput, type CreateReservationInput, type Reservation } from '@mohur/contract';
import { useTranslation } from 'react-i18next';
import { useSchemaForm } from '../../hooks/forms';
import { useBranchName } from '../../hooks/membership';
import { useSaveReservation } from '../../hooks/reservations';
import { announceSuccess } from '../../lib/announcements';
import { dotted, formatDateTime } from '../../lib/format';
import { goBack } from '../../lib/navigation';
import { ChoiceField, FormScreen, TextField } from '../forms';
import { GuestFields } from './GuestFields';
import { PartySizeField } from './PartySizeField';
import { SlotFields } from './SlotFields';

const firstStatuses = ['confirmed', 'requested'] as const;

export function ReservationForm({ id, values }: { id?: string; values: CreateReservationInput }) {
  const { t } = useTranslation();
  const branchName = useBranchName(values.branchId);
  const form = useSchemaForm(createReservationInput, values);
  const save = useSaveReservation(id);

  function leave({ guestName, localStart }: Reservation) {
    announceSuccess(dotted(t('common.saved'), guestName, formatDateTime(localStart)));
    goBack();
  }

  return (
    <FormScreen
      title={t(id ? 'reservations.edit' : 'reservations.add')}
      subtitle={branchName}
      form={form}
      save={save}
      onSaved={leave}
    >
      <GuestFields form={form} />
      <PartySizeField form={form} name="partySize" label={t('reservations.partySize')} />
      <SlotFields form={form} reservationId={id} />
      <TextField form={form} name="note" label={t('reservations.note')} multiline />
      {!id && (
        <ChoiceField
          form={form}
          name="status"
          label={t('common.status')}
          choices={firstStatuses.map((value) => ({ value, label: t(`reservations.statuses.${value}`) }))}
        />
      )}
    </FormScreen>
  );
}
