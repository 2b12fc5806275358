import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { NoBranch } from '../../../src/components/branches/NoBranch';
import { NewCampaign } from '../../../src/components/campaigns/NewCampaign';
import { TemplateChooser } from '../../../src/components/campaigns/TemplateChooser';
import { withPermission } from '../../../src/components/navigation/withPermission';
import { useCurrentBranch } from '../../../src/hooks/membership';
import { ruleFor, templateNames } from '../../../src/lib/campaigns/templates';

function NewCampaignScreen() {
  const { t } = useTranslation();
  const branch = useCurrentBranch();
  const link = useLocalSearchParams<{ template?: string; inactiveDays?: string; branchId?: string }>();
  const template = templateNames.find((name) => name === link.template);

  if (!branch) return <NoBranch title={t('campaigns.add')} />;
  if (!template) return <TemplateChooser onChoose={(chosen) => router.setParams({ template: chosen })} />;
  return <NewCampaign template={template} rule={ruleFor(template, link)} branchId={link.branchId} />;
}

export default withPermission('campaigns.manage', NewCampaignScreen);
