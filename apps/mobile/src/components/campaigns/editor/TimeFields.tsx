import { everyWeekday } from '@mohur/contract';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { CampaignFormState } from '../../../lib/campaigns/form-values';
import { afternoonLull } from '../../../lib/campaigns/templates';
import { formatWeekday } from '../../../lib/format';
import { DateTimeField, MultipleChoiceField } from '../../forms';
import { Column, TimeRangeInput, Toggle } from '../../ui';

export function TimeFields({ form, hasStarted }: { form: CampaignFormState; hasStarted: boolean }) {
  const { t } = useTranslation();
  const { value: hours, onChange: setHours } = useController({ control: form.control, name: 'hours' }).field;

  return (
    <>
      {!hasStarted && <DateTimeField form={form} name="startAt" label={t('campaigns.start')} />}
      <DateTimeField form={form} name="endAt" label={t('campaigns.end')} />
      <MultipleChoiceField
        form={form}
        name="weekdays"
        label={t('campaigns.weekdays')}
        choices={everyWeekday.map((day) => ({ value: day, label: formatWeekday(day, 'short') }))}
      />
      <Column gap="small">
        <Toggle
          label={t('campaigns.limitHours')}
          hint={t('campaigns.limitHoursHint')}
          value={hours !== null}
          onChange={(isLimited) => setHours(isLimited ? afternoonLull : null)}
        />
        {hours && <TimeRangeInput label={t('campaigns.hours')} value={hours} onChange={setHours} />}
      </Column>
    </>
  );
}
