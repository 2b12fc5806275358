import { campaignTypes, stampMultipliers } from '@mohur/contract';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { CampaignFormState } from '../../../lib/campaigns/form-values';
import { ChoiceField, NumberField } from '../../forms';

export function EffectFields({ form, hasStarted }: { form: CampaignFormState; hasStarted: boolean }) {
  const { t } = useTranslation();
  const type = useWatch({ control: form.control, name: 'type' });

  return (
    <>
      {!hasStarted && (
        <ChoiceField
          form={form}
          name="type"
          label={t('campaigns.type')}
          hint={t(`campaigns.typeHints.${type}`)}
          choices={campaignTypes.map((value) => ({ value, label: t(`campaigns.types.${value}`) }))}
        />
      )}
      {type === 'bonus' && (
        <ChoiceField
          form={form}
          name="multiplier"
          label={t('campaigns.multiplier')}
          choices={stampMultipliers.map((value) => ({
            value,
            label: t('campaigns.timesStamps', { multiplier: value }),
          }))}
        />
      )}
      {type === 'discount' && (
        <NumberField
          form={form}
          name="percentOff"
          label={t('campaigns.percentField')}
          hint={t('campaigns.percentHint')}
          maxLength={3}
        />
      )}
    </>
  );
}
