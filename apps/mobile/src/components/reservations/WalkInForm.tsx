import { walkInInput, type Reservation, type ResourceType } from '@mohur/contract';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSchemaForm } from '../../hooks/forms';
import { useSeatWalkIn } from '../../hooks/reservations';
import { announceSuccess } from '../../lib/announcements';
import { goBack } from '../../lib/navigation';
import { describeMove, describeOutcome } from '../../lib/reservations/wording';
import { FormScreen, TextField } from '../forms';
import { TypeChips } from '../resources/TypeChips';
import { PartySizeField } from './PartySizeField';
import { ResourceField } from './ResourceField';

export function WalkInForm({ branchId, usualType }: { branchId: string; usualType: ResourceType }) {
  const { t } = useTranslation();
  const form = useSchemaForm(walkInInput, {
    branchId,
    guestName: t('reservations.walkInGuest'),
    resourceType: usualType,
    resourceLabel: '',
    partySize: usualType === 'service' ? 1 : 2,
  });
  const seat = useSeatWalkIn();
  const [resourceType, partySize] = useWatch({ control: form.control, name: ['resourceType', 'partySize'] });

  function changeType(type: ResourceType) {
    form.setValue('resourceType', type, { shouldDirty: true });
    form.setValue('resourceLabel', '', { shouldDirty: true });
  }

  function leave(seated: Reservation) {
    announceSuccess(describeOutcome(seated));
    goBack();
  }

  return (
    <FormScreen
      title={t('reservations.walkInGuest')}
      form={form}
      save={seat}
      submitLabel={describeMove('checked_in', resourceType)}
      onSaved={leave}
    >
      <PartySizeField form={form} name="partySize" label={t('reservations.partySize')} />
      <TypeChips value={resourceType} onChange={changeType} />
      <ResourceField
        form={form}
        name="resourceLabel"
        slot={{ branchId, resourceType }}
        partySize={partySize}
      />
      <TextField
        form={form}
        name="guestName"
        label={t('reservations.guestName')}
        keyboard="name"
        selectTextOnFocus
      />
    </FormScreen>
  );
}
