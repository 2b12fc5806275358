import { mayHaveBeenSeen, type Campaign } from '@mohur/contract';
import { router } from 'expo-router';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSaveCampaign } from '../../../hooks/campaigns';
import { useSchemaForm } from '../../../hooks/forms';
import { useLocalize } from '../../../hooks/wording';
import { announceSuccess } from '../../../lib/announcements';
import {
  campaignFormSchema,
  type CampaignFormState,
  type CampaignValues,
} from '../../../lib/campaigns/form-values';
import { FormScreen, ImageField, LocalizedTextField, ToggleField } from '../../forms';
import { Notice, Section } from '../../ui';
import { CampaignPoster } from '../CampaignPoster';
import { AudienceFields } from './AudienceFields';
import { EffectFields } from './EffectFields';
import { LiveReach } from './LiveReach';
import { TimeFields } from './TimeFields';

function LivePoster({ form }: { form: CampaignFormState }) {
  const localize = useLocalize();
  const [type, multiplier, percentOff, title, body, coverUrl] = useWatch({
    control: form.control,
    name: ['type', 'multiplier', 'percentOff', 'title', 'body', 'coverUrl'],
  });
  return (
    <CampaignPoster campaign={{ type, multiplier, percentOff, title, coverUrl }} caption={localize(body)} />
  );
}

export function CampaignForm({ campaign, values }: { campaign?: Campaign; values: CampaignValues }) {
  const { t } = useTranslation();
  const form = useSchemaForm(campaignFormSchema(campaign), values);
  const save = useSaveCampaign(campaign?.id);
  const isPublished = useWatch({ control: form.control, name: 'isPublished' });
  const hasStarted = campaign?.status === 'active';
  const wasPublished = campaign !== undefined && campaign.status !== 'draft';
  const labelIfPublished = t(wasPublished ? 'common.save' : 'campaigns.publish');

  function openCreated({ id, status }: Campaign) {
    announceSuccess(t(status === 'draft' ? 'common.saved' : 'campaigns.published'));
    router.replace(`/campaigns/${id}`);
  }

  return (
    <FormScreen
      title={t(campaign ? 'campaigns.edit' : 'campaigns.add')}
      form={form}
      save={save}
      footer={!hasStarted && <LiveReach form={form} />}
      submitLabel={isPublished ? labelIfPublished : t('campaigns.saveDraft')}
      onSaved={campaign ? undefined : openCreated}
    >
      <LivePoster form={form} />
      {hasStarted && <Notice icon="lock-closed-outline" message={t('errors.campaign_started')} />}
      <EffectFields form={form} hasStarted={hasStarted} />

      <Section title={t('campaigns.sections.words')} />
      <LocalizedTextField form={form} name="title" label={t('campaigns.titleField')} />
      <LocalizedTextField
        form={form}
        name="body"
        label={t('campaigns.body')}
        hint={t('campaigns.bodyHint')}
        multiline
      />
      <ImageField form={form} name="coverUrl" label={t('campaigns.cover')} />

      <Section title={t('campaigns.sections.time')} />
      <TimeFields form={form} hasStarted={hasStarted} />

      <Section title={t('campaigns.sections.audience')} />
      <AudienceFields form={form} hasStarted={hasStarted} />

      {!(campaign && mayHaveBeenSeen(campaign)) && (
        <ToggleField
          form={form}
          name="isPublished"
          label={t('campaigns.isPublished')}
          hint={t('campaigns.isPublishedHint')}
        />
      )}
    </FormScreen>
  );
}
