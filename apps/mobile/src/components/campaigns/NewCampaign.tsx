import type { GroupRule, ListedGroup } from '@mohur/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useGroupWithRule } from '../../hooks/groups';
import { useActiveBranches, useMembership } from '../../hooks/membership';
import { valuesFrom, type TemplateName } from '../../lib/campaigns/templates';
import { QueryScreen } from '../ui';
import { CampaignForm } from './editor/CampaignForm';

function FilledForm({ template, group }: { template: TemplateName; group?: ListedGroup }) {
  const { languages } = useMembership().business;
  const branchIds = useActiveBranches().map((branch) => branch.id);
  const [values] = useState(() => valuesFrom(template, { languages, branchIds, group }));
  return <CampaignForm values={values} />;
}

function FormForRule({ template, rule }: { template: TemplateName; rule: GroupRule }) {
  const { t } = useTranslation();
  const name = t(rule.inactiveDays ? 'campaignIdeas.absentGroup' : 'campaignIdeas.regularsGroup');
  const query = useGroupWithRule({ name, rule });
  return (
    <QueryScreen title={t('campaigns.add')} query={query}>
      {(group) => <FilledForm template={template} group={group} />}
    </QueryScreen>
  );
}

/** The editor, filled in from a template. One with a `rule` first finds or makes that group. */
export function NewCampaign({ template, rule }: { template: TemplateName; rule: GroupRule | null }) {
  return rule ? <FormForRule template={template} rule={rule} /> : <FilledForm template={template} />;
}
